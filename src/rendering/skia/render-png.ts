import { AlphaType, type SkImage } from '@shopify/react-native-skia';
import { isEqual } from 'es-toolkit';

import { createRect, getLongSide, scaleSize, type Size } from '../geometry';
import type { PngRequest } from '../image-renderer';
import type { Scene } from '../scene';
import { listImageDraws } from '../scene-images';
import { runInDisposalScope, type Track } from './disposal-scope';
import { drawScene, type SceneResources } from './draw-scene';
import { encodeOpaquePng, encodePng } from './encode-png';
import { getOpaqueBounds } from './opaque-bounds';
import { convertImage, createRgbaInfo, isOpaque, premultiplyImage, rasterize } from './raster';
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

/** Returns the decoded image or halving that encodes to the requested PNG without drawing, or null if there is none. */
function findIdenticalImage({ scene, hasAlpha }: PngRequest, { pyramids }: SceneResources): SkImage | null {
  const frame = createRect(scene);
  const topLayer = scene.layers.at(-1);
  if (topLayer?.type !== 'image' || topLayer.colorKey || !isEqual(topLayer.rect, frame)) return null;

  const level = pyramids.get(topLayer.image.path)?.getLevel(scene);
  if (level?.width() !== frame.width || level.height() !== frame.height) return null;
  // An opaque image hides the lower layers, but it is encoded without an alpha channel.
  const isIdentical = isOpaque(level) ? !hasAlpha : scene.layers.length === 1;
  return isIdentical ? level : null;
}

function rasterizeOutput(request: PngRequest, resources: SceneResources, track: Track): SkImage {
  const { scene } = request;
  if (isSmallReduction(scene)) {
    const supersampled = track(premultiplyImage(rasterizeScene(scene, scaleSize(scene, 2), resources)));
    return track(halveWithLanczos(supersampled));
  }
  // An identical image belongs to its pyramid, so it is not tracked.
  return findIdenticalImage(request, resources) ?? track(rasterizeScene(scene, scene, resources));
}

function cropToOpaqueBounds(image: SkImage): SkImage {
  const bounds = getOpaqueBounds(image) ?? { x: 0, y: 0, width: 1, height: 1 };
  return convertImage(image, createRgbaInfo(bounds, AlphaType.Unpremul), bounds);
}

export function renderPng(request: PngRequest, resources: SceneResources): Uint8Array {
  const { hasAlpha, cropToOpaque } = request;
  return runInDisposalScope((track) => {
    const fullImage = rasterizeOutput(request, resources, track);
    const image = cropToOpaque ? track(cropToOpaqueBounds(fullImage)) : fullImage;
    return hasAlpha ? encodePng(image) : encodeOpaquePng(image);
  });
}
