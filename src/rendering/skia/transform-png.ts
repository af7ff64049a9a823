import { FilterMode, MipmapMode } from '@shopify/react-native-skia';
import { fromByteArray } from 'base64-js';

import { scaleSize } from '../geometry';
import { decodeImageOrThrow } from './decode-image';
import { runInDisposalScope } from './disposal-scope';
import { encodeDataUri, encodePng } from './encode-png';
import { getImageSize, rasterize } from './raster';

/** An EXIF orientation is corrected by an optional horizontal mirror and then a clockwise rotation. */
const MIRRORED_ORIENTATIONS = [2, 4, 5, 7];
const ROTATION_DEG_BY_ORIENTATION: Record<number, number> = { 3: 180, 4: 180, 5: 270, 6: 90, 7: 90, 8: 270 };

export function orientPng(bytes: Uint8Array, orientation: number): Uint8Array {
  return runInDisposalScope((track) => {
    const image = track(decodeImageOrThrow(bytes, true));
    const { width, height } = getImageSize(image);
    const rotationDeg = ROTATION_DEG_BY_ORIENTATION[orientation] ?? 0;
    const size = rotationDeg % 180 === 0 ? { width, height } : { width: height, height: width };
    const upright = rasterize(size, (canvas) => {
      canvas.translate(size.width / 2, size.height / 2);
      canvas.rotate(rotationDeg, 0, 0);
      canvas.scale(MIRRORED_ORIENTATIONS.includes(orientation) ? -1 : 1, 1);
      canvas.drawImage(image, -width / 2, -height / 2);
    });
    return encodePng(track(upright));
  });
}

export function magnifyPng(png: Uint8Array, factor: number): string {
  if (factor === 1) return `data:image/png;base64,${fromByteArray(png)}`;
  return runInDisposalScope((track) => {
    const image = track(decodeImageOrThrow(png, false));

    const magnified = rasterize(scaleSize(getImageSize(image), factor), (canvas) => {
      canvas.scale(factor, factor);
      canvas.drawImageOptions(image, 0, 0, FilterMode.Nearest, MipmapMode.None);
    });
    return encodeDataUri(track(magnified));
  });
}
