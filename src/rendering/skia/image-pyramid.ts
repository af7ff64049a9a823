import { BlendMode, Skia, type SkImage } from '@shopify/react-native-skia';

import type { Size } from '../geometry';
import { getImageSize, premultiplyImage, rasterize } from './raster';
import { createLinearShader } from './shaders';

/** One bilinear step. It reads every source pixel only for a reduction of at most 2:1. */
export function resizeLinear(image: SkImage, size: Size): SkImage {
  const resized = rasterize(size, (canvas, track) => {
    const paint = track(Skia.Paint());
    paint.setBlendMode(BlendMode.Src);
    paint.setShader(track(createLinearShader(image)));
    canvas.scale(size.width / image.width(), size.height / image.height());
    canvas.drawPaint(paint);
  });
  return premultiplyImage(resized);
}

function halveSide(side: number, minSide: number): number {
  return side >= 2 * minSide ? Math.ceil(side / 2) : side;
}

/** A decoded image and its halvings. Each halving is computed on first use and shared by every later output. */
export class ImagePyramid {
  private readonly levels = new Map<string, SkImage>();

  constructor(readonly image: SkImage) {}

  /** Returns the smallest level that is at least `minSize`. The axes are halved independently. */
  getLevel(minSize: Size): SkImage {
    let level = this.image;
    while (true) {
      const { width, height } = getImageSize(level);
      const nextSize = { width: halveSide(width, minSize.width), height: halveSide(height, minSize.height) };
      if (nextSize.width === width && nextSize.height === height) return level;

      const key = `${nextSize.width}x${nextSize.height}`;
      level = this.levels.get(key) ?? resizeLinear(level, nextSize);
      this.levels.set(key, level);
    }
  }

  dispose(): void {
    this.levels.forEach((level) => level.dispose());
    this.image.dispose();
  }
}
