import { AlphaType, type ImageInfo, Skia, type SkImage } from '@shopify/react-native-skia';
import { noop } from 'es-toolkit';

import type { Size } from '../geometry';
import { runInDisposalScope } from './disposal-scope';
import { encodePng } from './encode-png';
import { createData, createRasterImage, createRgbaInfo, getImageSize, isOpaque, rasterize, readPixels } from './raster';

function openEncodedImage(bytes: Uint8Array): SkImage | null {
  return runInDisposalScope((track) => Skia.Image.MakeImageFromEncoded(track(createData(bytes))));
}

/**
 * Native readPixels converts colors only if the info object carries a color space, and only an object returned by
 * getImageInfo() does. An untagged PNG decodes as sRGB, so its info is the target. It must not be copied or spread.
 */
function createSrgbInfo(size: Size): ImageInfo {
  return runInDisposalScope((track) => {
    const blankImage = openEncodedImage(encodePng(track(rasterize(size, noop))));
    if (!blankImage) throw new Error(`Blank PNG did not decode: width=${size.width}, height=${size.height}`);
    const info = track(blankImage).getImageInfo();
    // CanvasKit decodes unpremultiplied, and converts to sRGB with any info object.
    return info.alphaType === AlphaType.Unpremul ? createRgbaInfo(size, AlphaType.Premul) : info;
  });
}

/** Skia draws an image of alphaType Opaque without blending. */
function getRasterAlphaType(image: SkImage): AlphaType {
  return isOpaque(image) ? AlphaType.Opaque : AlphaType.Premul;
}

/**
 * Returns a premultiplied sRGB raster image, or null if Skia cannot decode `bytes`. A raster copy is made even
 * without a color profile, because native Skia decodes lazily and would decode a large image again for each draw.
 */
export function decodeImage(bytes: Uint8Array, hasColorProfile: boolean): SkImage | null {
  const image = openEncodedImage(bytes);
  if (!image) return null;

  // The decoder's own copy of the pixels is released before the raster copy is made.
  const { pixels, info } = runInDisposalScope((track) => {
    const size = getImageSize(track(image));
    const targetInfo = hasColorProfile ? createSrgbInfo(size) : createRgbaInfo(size, getRasterAlphaType(image));
    return { pixels: readPixels(image, targetInfo), info: targetInfo };
  });
  return createRasterImage(pixels, info);
}

export function decodeImageOrThrow(bytes: Uint8Array, hasColorProfile: boolean): SkImage {
  const image = decodeImage(bytes, hasColorProfile);
  if (!image) throw new Error(`MakeImageFromEncoded failed: byteCount=${bytes.length}`);
  return image;
}
