import {
  FilterMode,
  MipmapMode,
  Skia,
  type SkImage,
  type SkRuntimeEffect,
  type SkShader,
  TileMode,
} from '@shopify/react-native-skia';
import { memoize } from 'es-toolkit';

import type { ImageLayer } from '../scene';

// A pixel is the logo's color composited over the key, so subtracting the key's share leaves no fringe.
const COLOR_KEY_SKSL = `
uniform shader image;
uniform float4 key;
uniform float opaqueDistance;
const float NOISE_DISTANCE = 0.04;

half4 main(float2 position) {
  float4 pixel = image.eval(position);
  float3 color = pixel.rgb + key.rgb * (1 - pixel.a);
  float3 difference = abs(color - key.rgb);
  float keyDistance = max(difference.r, max(difference.g, difference.b));
  float alpha = saturate((keyDistance - NOISE_DISTANCE) / (opaqueDistance - NOISE_DISTANCE));
  return half4(clamp(color - key.rgb * (1 - alpha), 0, alpha), alpha);
}`;

// The central 8 taps of Lanczos3 at 2:1. Each bilinear sample sits between two taps and reads their weighted sum.
const LANCZOS_HALVING_SKSL = `
uniform shader image;

float4 sampleRow(float2 center) {
  return 0.596 * (image.eval(center - float2(0.733, 0)) + image.eval(center + float2(0.733, 0)))
       - 0.096 * (image.eval(center - float2(2.75, 0)) + image.eval(center + float2(2.75, 0)));
}

half4 main(float2 position) {
  float2 center = position * 2;
  float4 color = saturate(
      0.596 * (sampleRow(center - float2(0, 0.733)) + sampleRow(center + float2(0, 0.733)))
    - 0.096 * (sampleRow(center - float2(0, 2.75)) + sampleRow(center + float2(0, 2.75))));
  return half4(min(color.rgb, color.a), color.a);
}`;

const compileEffect = memoize((source: string): SkRuntimeEffect => {
  const effect = Skia.RuntimeEffect.Make(source);
  if (!effect) throw new Error(`RuntimeEffect.Make failed: source=${source}`);
  return effect;
});

export function createLinearShader(image: SkImage, mipmapMode = MipmapMode.None): SkShader {
  return image.makeShaderOptions(TileMode.Clamp, TileMode.Clamp, FilterMode.Linear, mipmapMode);
}

export function createCatmullRomShader(image: SkImage): SkShader {
  return image.makeShaderCubic(TileMode.Clamp, TileMode.Clamp, 0, 0.5);
}

export function createLanczosHalvingShader(linearShader: SkShader): SkShader {
  return compileEffect(LANCZOS_HALVING_SKSL).makeShaderWithChildren([], [linearShader]);
}

export function createColorKeyShader(imageShader: SkShader, colorKey: NonNullable<ImageLayer['colorKey']>): SkShader {
  const uniforms = [...Skia.Color(colorKey.color), colorKey.opaqueDistance];
  return compileEffect(COLOR_KEY_SKSL).makeShaderWithChildren(uniforms, [imageShader]);
}
