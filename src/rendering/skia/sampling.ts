import { BlendMode, MipmapMode, Skia, type SkImage, type SkShader } from '@shopify/react-native-skia';
import { isEqual } from 'es-toolkit';

import { roundSize, scaleSize, type Size } from '../geometry';
import type { Track } from './disposal-scope';
import { type ImagePyramid, resizeLinear } from './image-pyramid';
import { getImageSize, rasterize } from './raster';
import { createCatmullRomShader, createLanczosHalvingShader, createLinearShader } from './shaders';

/** A shader and the pixel size of the image that it samples. */
export interface ImageShader extends Size {
  shader: SkShader;
}

export type SampleImage = (pyramid: ImagePyramid, drawnSize: Size, track: Track) => ImageShader;

/**
 * Catmull-Rom enlarges, and reduces by less than 2:1. A stronger reduction would alias, so the image is first brought
 * to twice `drawnSize`, from where one bilinear sample averages four pixels.
 */
export const sampleForRaster: SampleImage = (pyramid, drawnSize, track) => {
  const size = getImageSize(pyramid.image);
  const doubleSize = roundSize(scaleSize(drawnSize, 2));

  if (doubleSize.width > size.width && doubleSize.height > size.height) {
    // At 1:1 on whole pixels Skia skips linear filtering and copies the pixels.
    const createShader = isEqual(drawnSize, size) ? createLinearShader : createCatmullRomShader;
    return { ...size, shader: track(createShader(pyramid.image)) };
  }

  const reducedSize = {
    width: Math.min(size.width, doubleSize.width),
    height: Math.min(size.height, doubleSize.height),
  };
  const level = pyramid.getLevel(reducedSize);
  const reduced = isEqual(getImageSize(level), reducedSize) ? level : track(resizeLinear(level, reducedSize));
  return { ...reducedSize, shader: track(createLinearShader(reduced)) };
};

/** Leaves the reduction to the GPU's mipmaps, so that a frame of the live canvas does no resampling on the CPU. */
export const sampleForGpu: SampleImage = ({ image }, _drawnSize, track) => ({
  ...getImageSize(image),
  shader: track(createLinearShader(image, MipmapMode.Linear)),
});

/** `image` must be premultiplied and have even sides. */
export function halveWithLanczos(image: SkImage): SkImage {
  return rasterize(scaleSize(getImageSize(image), 0.5), (canvas, track) => {
    const paint = track(Skia.Paint());
    paint.setBlendMode(BlendMode.Src);
    paint.setShader(track(createLanczosHalvingShader(track(createLinearShader(image)))));
    canvas.drawPaint(paint);
  });
}
