import type { SourceImage } from '@/features/source-image/source-image';
import { createSourceLayer } from '@/features/source-image/source-scene';
import { getShortSide, insetRect, type Rect } from '@/rendering/geometry';
import { createFillLayer } from '@/rendering/layers';
import type { Layer, Shape } from '@/rendering/scene';
import { BLACK } from '@/utils/color';

import type { IconDesign } from '../icon-job';
import {
  convertToTintable,
  createCutoutLayer,
  dimIllustration,
  getLightenedPeakLuma,
  lightenLogo,
} from './artwork-effects';
import { getBackdropColors } from './backdrop';
import { applyMaskToCutout } from './masks';
import { applyPosition, getPlainRect, isLogo } from './placement';
import { createPlainLayers } from './plain-icon';

/** The macOS icon grid, on a 1024 px canvas. */
const MAC_GRID = { side: 1024, margin: 100, radius: 185.4, shadowOffset: 10, shadowSigma: 5 };

function createPositionedCutout(design: IconDesign, source: SourceImage, frame: Rect): Layer {
  return applyPosition(design, frame, createCutoutLayer(source, getPlainRect(design, source, frame)));
}

export function createGlassLayers(design: IconDesign, frame: Rect): Layer[] {
  return applyMaskToCutout(design.maskId, frame, [createPositionedCutout(design, design.source, frame)]);
}

function createDarkArtwork(design: IconDesign, frame: Rect): Layer {
  const { source, darkSource } = design;
  if (darkSource)
    return applyPosition(design, frame, createSourceLayer(darkSource, getPlainRect(design, darkSource, frame)));
  const cutout = createPositionedCutout(design, source, frame);
  return isLogo(source) ? lightenLogo(source.artwork, cutout) : dimIllustration(source.artwork, cutout);
}

export function createDarkLayers(design: IconDesign, frame: Rect): Layer[] {
  return applyMaskToCutout(design.maskId, frame, [createDarkArtwork(design, frame)]);
}

export function createTintedLayers(design: IconDesign, frame: Rect): Layer[] {
  const source = design.darkSource ?? design.source;
  const { artwork } = source;
  const cutout = createPositionedCutout(design, source, frame);
  const layers = applyMaskToCutout(design.maskId, frame, [isLogo(source) ? lightenLogo(artwork, cutout) : cutout]);
  const grayscale = isLogo(source)
    ? convertToTintable(layers, 0, getLightenedPeakLuma(artwork))
    : convertToTintable(layers, artwork.luma.low, artwork.luma.high);
  return [createFillLayer(frame, BLACK), grayscale];
}

export function createMacRoundedLayers(design: IconDesign, frame: Rect): Layer[] {
  const unit = getShortSide(frame) / MAC_GRID.side;
  // A margin of whole pixels keeps the body's edges sharp at small sizes.
  const body = insetRect(frame, Math.floor(MAC_GRID.margin * unit));
  const clip: Shape = { type: 'continuousRect', rect: body, radius: MAC_GRID.radius * unit };
  const shadow = { color: '#0000004D', dx: 0, dy: MAC_GRID.shadowOffset * unit, sigma: MAC_GRID.shadowSigma * unit };
  const bodyDesign: IconDesign = {
    ...design,
    fitsArtwork: true,
    resizeMode: design.resizeMode === 'stretch' ? 'stretch' : 'fill',
  };
  const layers = createPlainLayers(bodyDesign, body, getBackdropColors(design)[0]);
  return [{ type: 'group', shadow, layers: [{ type: 'group', clip, layers }] }];
}
