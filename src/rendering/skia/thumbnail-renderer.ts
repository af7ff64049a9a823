import { LRUCache } from 'lru-cache';

import type { FileStore } from '@/services/file-store';
import { yieldToEventLoop } from '@/utils/yield-to-event-loop';

import type { Size } from '../geometry';
import type { ImageRenderer } from '../image-renderer';
import type { Scene } from '../scene';
import { listImages } from '../scene-images';
import { runInDisposalScope } from './disposal-scope';
import { encodeDataUri } from './encode-png';
import type { FontLibrary } from './font-library';
import type { ImagePyramid } from './image-pyramid';
import { loadPreview } from './load-image';
import { rasterizeScene } from './render-png';

/** Each takes at most 5.6 MB. The count must exceed the number of images in any one scene. */
const MAX_DECODED_PREVIEW_COUNT = 6;
const MAX_CACHED_URI_CHARACTER_COUNT = 16_000_000;

/** Thumbnails render one at a time, so a decoded preview cannot be evicted while another request uses it. */
export function createRenderThumbnail(fileStore: FileStore, fonts: FontLibrary): ImageRenderer['renderThumbnail'] {
  const previews = new LRUCache<string, ImagePyramid>({
    max: MAX_DECODED_PREVIEW_COUNT,
    dispose: (pyramid) => pyramid.dispose(),
  });
  const uris = new LRUCache<string, string>({
    maxSize: MAX_CACHED_URI_CHARACTER_COUNT,
    sizeCalculation: (uri, key) => uri.length + key.length,
  });
  let lastRender: Promise<unknown> = Promise.resolve();

  async function renderUri(scene: Scene, sizePx: Size): Promise<string> {
    const pyramids = new Map<string, ImagePyramid>();
    for (const image of listImages(scene.layers)) {
      const pyramid = previews.get(image.path) ?? (await loadPreview(fileStore, image));
      previews.set(image.path, pyramid);
      pyramids.set(image.path, pyramid);
    }
    return runInDisposalScope((track) => encodeDataUri(track(rasterizeScene(scene, sizePx, { fonts, pyramids }))));
  }

  return async (scene, sizePx, signal) => {
    const key = JSON.stringify([scene, sizePx]);
    const cachedUri = uris.get(key);
    if (cachedUri) return cachedUri;

    const render = lastRender.then(async () => {
      if (signal.aborted) return null;
      await yieldToEventLoop();
      const uri = uris.get(key) ?? (await renderUri(scene, sizePx));
      uris.set(key, uri);
      return uri;
    });
    lastRender = Promise.allSettled([render]);
    return render;
  };
}
