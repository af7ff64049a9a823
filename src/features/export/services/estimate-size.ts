import { sumBy, uniqBy } from 'es-toolkit';

import type { Size } from '@/rendering/geometry';
import type { PngRequest } from '@/rendering/image-renderer';
import type { Layer } from '@/rendering/scene';
import { getPreviewSize, type ImageDraw, listImageDraws } from '@/rendering/scene-images';

import { listPngRequests, type Output } from '../export-plan';

// The constants are fitted to exports of logos, illustrations, screenshots and photos, so that the estimate errs high.
const ZIP_ENTRY_BYTE_COUNT = 120;
const PNG_HEADER_BYTE_COUNT = 200;
const FLAT_BYTES_PER_PIXEL = 0.02;
const GRADIENT_BYTES_PER_PIXEL = 0.15;
const TEXT_BYTES_PER_EM_PIXEL = 24;
/** A shadow of this sigma or more doubles the size of what casts it. */
const SOFT_SHADOW_SIGMA_PX = 12;
/** Rotation defeats the PNG row filters. */
const ROTATION_BYTES_PER_PIXEL = 0.2;
const RESAMPLING_FACTOR = 1.6;
/** A PNG's size grows more slowly than its pixel count. A photo above its preview's size gains detail faster. */
const AREA_EXPONENT = 0.65;
const PHOTO_AREA_EXPONENT = 0.85;
const MIN_PHOTO_BYTES_PER_PIXEL = 0.5;

function getArea({ width, height }: Size): number {
  return width * height;
}

/** Extrapolates from the PNG size of the source's preview copy. */
function estimateImageByteCount({ image, size, isRotated }: ImageDraw, sceneArea: number): number {
  const drawnArea = getArea(size);
  const previewArea = getArea(getPreviewSize(image));
  const areaRatio = drawnArea / previewArea;
  const isPhoto = image.previewByteCount / previewArea >= MIN_PHOTO_BYTES_PER_PIXEL;
  const exponent = isPhoto && areaRatio > 1 ? PHOTO_AREA_EXPONENT : AREA_EXPONENT;
  const rotationByteCount = isRotated ? ROTATION_BYTES_PER_PIXEL * Math.min(drawnArea, sceneArea) : 0;
  // A crop keeps the center, which usually has more than its share of the detail.
  const visibleShare = Math.min(1, sceneArea / drawnArea) ** 0.5;
  return RESAMPLING_FACTOR * image.previewByteCount * areaRatio ** exponent * visibleShare + rotationByteCount;
}

function estimateVectorByteCount(layer: Layer, scale: number): number {
  switch (layer.type) {
    case 'image':
      return 0;
    case 'shape':
      return typeof layer.paint === 'string' ? 0 : getArea(layer.shape.rect) * scale ** 2 * GRADIENT_BYTES_PER_PIXEL;
    case 'text':
      return layer.text.length * layer.fontSize * scale * TEXT_BYTES_PER_EM_PIXEL;
    case 'group': {
      const shadowFactor = 1 + Math.min(1, (layer.shadow?.sigma ?? 0) / SOFT_SHADOW_SIGMA_PX);
      const childScale = scale * (layer.transform?.scale ?? 1);
      return shadowFactor * sumBy(layer.layers, (child) => estimateVectorByteCount(child, childScale));
    }
  }
}

function estimatePngByteCount({ scene, hasAlpha }: PngRequest): number {
  const area = getArea(scene);
  const draws = uniqBy(listImageDraws(scene.layers), (draw) => draw.image.path);
  const contentByteCount =
    area * FLAT_BYTES_PER_PIXEL +
    sumBy(draws, (draw) => estimateImageByteCount(draw, area)) +
    sumBy(scene.layers, (layer) => estimateVectorByteCount(layer, 1));
  const uncompressedByteCount = area * (hasAlpha ? 4 : 3) + scene.height;
  return PNG_HEADER_BYTE_COUNT + Math.min(contentByteCount, uncompressedByteCount);
}

function estimateOutputByteCount(output: Output): number {
  const contentByteCount =
    output.type === 'text' ? output.content.length : sumBy(listPngRequests(output), estimatePngByteCount);
  return ZIP_ENTRY_BYTE_COUNT + 2 * output.path.length + contentByteCount;
}

export function estimateZipByteCount(outputs: Output[]): number {
  return Math.ceil(sumBy(outputs, estimateOutputByteCount));
}
