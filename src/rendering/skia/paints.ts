import {
  BlendMode,
  BlurStyle,
  PaintStyle,
  Skia,
  type SkImageFilter,
  type SkPaint,
  type SkShader,
  StrokeCap,
  StrokeJoin,
  TileMode,
} from '@shopify/react-native-skia';

import type { GroupLayer, Paint, ShapeLayer, TextLayer } from '../scene';
import type { Track } from './disposal-scope';

const BLEND_MODES = { srcATop: BlendMode.SrcATop, dstOut: BlendMode.DstOut, lighten: BlendMode.Lighten };

function createGradientShader(gradient: Exclude<Paint, string>): SkShader {
  const colors = gradient.colors.map((color) => Skia.Color(color));
  return gradient.type === 'linear'
    ? Skia.Shader.MakeLinearGradient(gradient.start, gradient.end, colors, null, TileMode.Clamp)
    : Skia.Shader.MakeRadialGradient(gradient.center, gradient.radius, colors, null, TileMode.Clamp);
}

export function createLayerPaint(layer: ShapeLayer | TextLayer, track: Track): SkPaint {
  const paint = track(Skia.Paint());
  if (typeof layer.paint === 'string') paint.setColor(Skia.Color(layer.paint));
  else paint.setShader(track(createGradientShader(layer.paint)));

  if (layer.strokeWidth !== undefined) {
    paint.setStyle(PaintStyle.Stroke);
    paint.setStrokeWidth(layer.strokeWidth);
    paint.setStrokeJoin(StrokeJoin.Round);
    paint.setStrokeCap(StrokeCap.Round);
  }
  if (layer.type === 'shape' && layer.blurSigma) {
    paint.setMaskFilter(track(Skia.MaskFilter.MakeBlur(BlurStyle.Normal, layer.blurSigma, true)));
  }
  if (layer.type === 'shape' && layer.dashLength) {
    paint.setPathEffect(track(Skia.PathEffect.MakeDash([layer.dashLength, layer.dashLength], 0)));
  }
  return paint;
}

function createImageFilter({ blurSigma, shadow }: GroupLayer, track: Track): SkImageFilter | null {
  const blur = blurSigma ? track(Skia.ImageFilter.MakeBlur(blurSigma, blurSigma, TileMode.Decal, null)) : null;
  if (!shadow) return blur;
  const { dx, dy, sigma, color } = shadow;
  return track(Skia.ImageFilter.MakeDropShadow(dx, dy, sigma, sigma, Skia.Color(color), blur));
}

/** Returns the paint that composites the group's offscreen layer onto its parent. */
export function createGroupPaint(group: GroupLayer, track: Track): SkPaint {
  const paint = track(Skia.Paint());
  const imageFilter = createImageFilter(group, track);
  if (imageFilter) paint.setImageFilter(imageFilter);
  if (group.colorMatrix) paint.setColorFilter(track(Skia.ColorFilter.MakeMatrix(group.colorMatrix)));
  if (group.blendMode) paint.setBlendMode(BLEND_MODES[group.blendMode]);
  if (group.opacity !== undefined) paint.setAlphaf(group.opacity);
  return paint;
}
