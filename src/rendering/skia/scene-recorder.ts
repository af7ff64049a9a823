import { Skia } from '@shopify/react-native-skia';

import type { FileStore } from '@/services/file-store';

import type { SceneRecorder } from '../image-renderer';
import type { ImageReference } from '../scene';
import { runInDisposalScope } from './disposal-scope';
import { drawScene } from './draw-scene';
import type { FontLibrary } from './font-library';
import type { ImagePyramid } from './image-pyramid';
import { loadPreview } from './load-image';
import { sampleForGpu } from './sampling';

export async function openSceneRecorder(
  fileStore: FileStore,
  fonts: FontLibrary,
  images: ImageReference[],
): Promise<SceneRecorder> {
  const pyramids = new Map<string, ImagePyramid>();
  const dispose = (): void => pyramids.forEach((pyramid) => pyramid.dispose());
  try {
    for (const image of images) pyramids.set(image.path, await loadPreview(fileStore, image));
  } catch (error) {
    dispose();
    throw error;
  }

  return {
    recordPicture: (scene, size) =>
      runInDisposalScope((track) => {
        const recorder = track(Skia.PictureRecorder());
        const canvas = recorder.beginRecording(Skia.XYWHRect(0, 0, size.width, size.height));
        drawScene(canvas, scene, size, { fonts, pyramids }, sampleForGpu);
        return recorder.finishRecordingAsPicture();
      }),
    dispose,
  };
}
