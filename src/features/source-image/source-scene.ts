import { createRect, type Rect } from '@/rendering/geometry';
import { createScene } from '@/rendering/layers';
import type { ImageLayer, Scene } from '@/rendering/scene';

import { getSourcePath, type SourceImage } from './source-image';

export function createSourceLayer(source: SourceImage, rect: Rect): ImageLayer {
  const { displayName, isSample, width, height, hasColorProfile, previewByteCount } = source;
  const path = getSourcePath(source.storedFilename);
  const previewPath = getSourcePath(source.previewFilename);
  return {
    type: 'image',
    rect,
    image: { displayName, isSample, width, height, hasColorProfile, path, previewPath, previewByteCount },
  };
}

export function createSourceScene(source: SourceImage): Scene {
  return createScene(source, [createSourceLayer(source, createRect(source))]);
}
