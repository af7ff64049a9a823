import type { FileStore } from '@/services/file-store';

import type { RenderSession } from '../image-renderer';
import { listImages } from '../scene-images';
import type { FontLibrary } from './font-library';
import type { ImagePyramid } from './image-pyramid';
import { loadOriginal } from './load-image';
import { renderPng } from './render-png';

export function openRenderSession(fileStore: FileStore, fonts: FontLibrary): RenderSession {
  const pyramids = new Map<string, ImagePyramid>();

  function disposePyramids(retainedPaths: string[]): void {
    for (const [path, pyramid] of pyramids) {
      if (retainedPaths.includes(path)) continue;
      pyramid.dispose();
      pyramids.delete(path);
    }
  }

  return {
    async renderPng(request) {
      const images = listImages(request.scene.layers);
      disposePyramids(images.map((image) => image.path));
      for (const image of images) {
        if (!pyramids.has(image.path)) pyramids.set(image.path, await loadOriginal(fileStore, image));
      }
      return renderPng(request, { fonts, pyramids });
    },

    dispose: () => disposePyramids([]),
  };
}
