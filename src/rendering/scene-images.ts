import { uniqBy } from 'es-toolkit';

import { limitSize, scaleSize, type Size } from './geometry';
import type { ImageReference, Layer } from './scene';

const PREVIEW_MAX_SIDE_PX = 1024;

export interface ImageDraw {
  image: ImageReference;
  /** Size of the whole image in scene pixels. */
  size: Size;
  /** Scene pixels per source pixel on the more enlarged axis. */
  scale: number;
  isRotated: boolean;
}

export function listImageDraws(layers: Layer[], parentScale = 1, isRotated = false): ImageDraw[] {
  const draws: ImageDraw[] = [];
  for (const layer of layers) {
    if (layer.type === 'group') {
      const { scale = 1, rotationDeg = 0 } = layer.transform ?? {};
      draws.push(...listImageDraws(layer.layers, parentScale * scale, isRotated || rotationDeg !== 0));
    } else if (layer.type === 'image') {
      const { image } = layer;
      const size = scaleSize(layer.rect, parentScale);
      draws.push({ image, size, isRotated, scale: Math.max(size.width / image.width, size.height / image.height) });
    }
  }
  return draws;
}

export function listImages(layers: Layer[]): ImageReference[] {
  const images = listImageDraws(layers).map((draw) => draw.image);
  return uniqBy(images, (image) => image.path);
}

export function getPreviewSize(originalSize: Size): Size {
  return limitSize(originalSize, PREVIEW_MAX_SIDE_PX);
}
