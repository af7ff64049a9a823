import { AlphaType, type SkImage } from '@shopify/react-native-skia';

import type { Rect } from '../geometry';
import { createRgbaInfo, getImageSize, readPixels } from './raster';

/** Returns the bounding box of the pixels with alpha above 0, or null if there are none. It scans inward. */
export function getOpaqueBounds(image: SkImage): Rect | null {
  const { width, height } = getImageSize(image);
  const bytes = readPixels(image, createRgbaInfo({ width, height }, AlphaType.Premul));
  // A premultiplied pixel is zero exactly when its alpha is.
  const pixels = new Int32Array(bytes.buffer, bytes.byteOffset, width * height);
  const pixelCount = pixels.length;

  let firstIndex = 0;
  while (firstIndex < pixelCount && pixels[firstIndex] === 0) firstIndex++;
  if (firstIndex === pixelCount) return null;
  let lastIndex = pixelCount - 1;
  while (pixels[lastIndex] === 0) lastIndex--;

  const [top, bottom] = [Math.floor(firstIndex / width), Math.floor(lastIndex / width)];
  let [left, right] = [firstIndex % width, firstIndex % width];
  for (let rowOffset = top * width; rowOffset <= lastIndex; rowOffset += width) {
    for (let x = 0; x < left; x++) if (pixels[rowOffset + x] !== 0) left = x;
    for (let x = width - 1; x > right; x--) if (pixels[rowOffset + x] !== 0) right = x;
  }
  return { x: left, y: top, width: right - left + 1, height: bottom - top + 1 };
}
