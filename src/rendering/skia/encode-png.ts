import { AlphaType, type SkImage } from '@shopify/react-native-skia';

import { getPngColorType, PNG_COLOR_TYPES } from '@/formats/png';

import { runInDisposalScope } from './disposal-scope';
import { convertImage, createRgbaInfo, getImageSize } from './raster';

export function encodePng(image: SkImage): Uint8Array {
  // Native Skia returns null on failure, although the type excludes it.
  const bytes: Uint8Array | null = image.encodeToBytes();
  if (!bytes) throw new Error(`encodeToBytes failed: width=${image.width()}, height=${image.height()}`);
  return bytes;
}

export function encodeOpaquePng(image: SkImage): Uint8Array {
  // Opaque alphaType makes the encoder write PNG color type 2.
  const info = createRgbaInfo(getImageSize(image), AlphaType.Opaque);
  const bytes = runInDisposalScope((track) => encodePng(track(convertImage(image, info))));

  const colorType = getPngColorType(bytes);
  if (colorType !== PNG_COLOR_TYPES.rgb) throw new Error(`Opaque PNG has an alpha channel: colorType=${colorType}`);
  return bytes;
}

export function encodeDataUri(image: SkImage): string {
  return `data:image/png;base64,${image.encodeToBase64()}`;
}
