import { BlendMode, MipmapMode, Skia, type SkImage, type SkShader } from '@shopify/react-native-skia';
import { isEqual } from 'es-toolkit';

import { getLongSide, roundSize, scaleSize, type Size } from '../geometry';
import type { Track } from './disposal-scope';
import { type ImagePyramid, resizeLinear } from './image-pyramid';
import { getImageSize, rasterize } from './raster';
import { createCatmullRomShader, createLanczosHalvingShader, createLinearShader } from './shaders';

/** A shader and the pixel size of the image that it samples. */
interface ImageShader extends Size {
  shader: SkShader;
}

export type SampleImage = (pyramid: ImagePyramid, drawnSize: Size, track: Track) => ImageShader;

/** Up to the size of a home screen icon, a copy of twice the size is cheap and its gain is visible. */
const MAX_DOUBLED_SIDE_PX = 180;

/** Most screenshots and launch images have a long side of at least this size. */
const MIN_SCREEN_SIDE_PX = 2048;

/**
 * At the size of a screen, bilinear sampling stays above 40 dB against Lanczos3 and reads a quarter of the pixels that
 * Catmull-Rom does. Beyond a 2:1 enlargement it would show the source's pixel grid.
 */
function isBilinearSufficient(levelSize: Size, drawnSize: Size): boolean {
  const drawnSide = getLongSide(drawnSize);
  return drawnSide >= MIN_SCREEN_SIDE_PX && drawnSide <= 2 * getLongSide(levelSize);
}

/** Brings the image to twice `drawnSize`, from where one bilinear sample averages four pixels. */
function sampleDoubledCopy(pyramid: ImagePyramid, drawnSize: Size, track: Track): ImageShader {
  const doubleSize = roundSize(scaleSize(drawnSize, 2));
  const copy = track(resizeLinear(pyramid.getLevel(doubleSize), doubleSize));
  return { ...doubleSize, shader: track(createLinearShader(copy)) };
}

/** No single filter step reduces by more than 2:1, beyond which it would alias. */
export const sampleForRaster: SampleImage = (pyramid, drawnSize, track) => {
  const level = pyramid.getLevel(roundSize(drawnSize));
  const levelSize = getImageSize(level);
  // At 1:1 on whole pixels Skia skips linear filtering and copies the pixels.
  if (isEqual(levelSize, drawnSize) || isBilinearSufficient(levelSize, drawnSize))
    return { ...levelSize, shader: track(createLinearShader(level)) };

  const isSmallReduction = level !== pyramid.image && getLongSide(drawnSize) <= MAX_DOUBLED_SIDE_PX;
  if (isSmallReduction) return sampleDoubledCopy(pyramid, drawnSize, track);
  return { ...levelSize, shader: track(createCatmullRomShader(level)) };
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
