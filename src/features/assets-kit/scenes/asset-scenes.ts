import type { SourceImage } from '@/features/source-image/source-image';
import { createSourceLayer } from '@/features/source-image/source-scene';
import { createRect, createSquare, getFitRect, insetRect, type Size } from '@/rendering/geometry';
import { clipScene, createFillLayer, createIos7Shape, createScene } from '@/rendering/layers';
import type { Scene } from '@/rendering/scene';

import type { SourceField } from '../assets-job';

const TILE_FRAME = createRect(createSquare(256));
const TILE_PADDING = 48;

export const TILE_COLORS: Record<SourceField, string> = { lightSource: '#FFF3E0', darkSource: '#1B1A52' };

export function createAssetScene(source: SourceImage, size: Size): Scene {
  return createScene(size, [createSourceLayer(source, getFitRect(source, createRect(size)))]);
}

export function createCoverScene(source: SourceImage): Scene {
  const layers = [
    createFillLayer(TILE_FRAME, TILE_COLORS.lightSource),
    createSourceLayer(source, getFitRect(source, insetRect(TILE_FRAME, TILE_PADDING))),
  ];
  return clipScene(createScene(TILE_FRAME, layers), createIos7Shape);
}
