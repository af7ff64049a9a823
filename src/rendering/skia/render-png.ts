import { AlphaType, type SkImage } from '@shopify/react-native-skia';

import { getLongSide, scaleSize, type Size } from '../geometry';
import type { PngRequest } from '../image-renderer';
import type { Scene } from '../scene';
import { listImageDraws } from '../scene-images';
import { runInDisposalScope } from './disposal-scope';
import { drawScene, type SceneResources } from './draw-scene';
import { encodeOpaquePng, encodePng } from './encode-png';
import { getOpaqueBounds } from './opaque-bounds';
import { convertImage, createRgbaInfo, premultiplyImage, rasterize } from './raster';
import { halveWithLanczos, sampleForRaster } from './sampling';

/** Lanczos costs 16 samples per pixel, so it is limited to the sizes where its sharpness is visible. */
const MAX_LANCZOS_SIDE_PX = 64;

export function rasterizeScene(scene: Scene, size: Size, resources: SceneResources): SkImage {
  return rasterize(size, (canvas) => drawScene(canvas, scene, size, resources, sampleForRaster));
}

function isSmallReduction(scene: Scene): boolean {
  if (getLongSide(scene) > MAX_LANCZOS_SIDE_PX) return false;
  const draws = listImageDraws(scene.layers);
  return draws.length > 0 && draws.every((draw) => draw.scale <= 0.25);
}

function rasterizeOutput(scene: Scene, resources: SceneResources): SkImage {
  if (!isSmallReduction(scene)) return rasterizeScene(scene, scene, resources);
  const supersampled = premultiplyImage(rasterizeScene(scene, scaleSize(scene, 2), resources));
  return runInDisposalScope((track) => halveWithLanczos(track(supersampled)));
}

function cropToOpaqueBounds(image: SkImage): SkImage {
  const bounds = getOpaqueBounds(image) ?? { x: 0, y: 0, width: 1, height: 1 };
  return convertImage(image, createRgbaInfo(bounds, AlphaType.Unpremul), bounds);
}

export function renderPng({ scene, hasAlpha, cropToOpaque }: PngRequest, resources: SceneResources): Uint8Array {
  return runInDisposalScope((track) => {
    const fullImage = track(rasterizeOutput(scene, resources));
    const image = cropToOpaque ? track(cropToOpaqueBounds(fullImage)) : fullImage;
    return hasAlpha ? encodePng(image) : encodeOpaquePng(image);
  });
}
