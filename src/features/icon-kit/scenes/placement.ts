import type { SourceImage } from '@/features/source-image/source-image';
import {
  getCenter,
  getFillRect,
  getFitRect,
  getFitScale,
  getShortSide,
  type Rect,
  scaleSize,
} from '@/rendering/geometry';
import type { Layer } from '@/rendering/scene';

import type { IconJob, IconPosition } from '../icon-job';

/** Radius of each platform's safe circle, as a share of the visible side. */
export const SAFE_RADIUS_RATIOS = { adaptive: 33 / 72, maskable: 0.4, watch: 0.5 };

/** The share of a safe zone that a fitted logo takes. */
const SAFE_ZONE_FILL = 0.88;
/** The share of the icon that the bounds of a logo take with "Fit artwork". */
const ARTWORK_FILL = 0.72;

export function isLogo(source: SourceImage): boolean {
  return source.artwork.kind !== 'fullBleed';
}

/** Returns the destination of the whole source when its artwork is centered in `frame` at `scale`. */
function centerArtwork(source: SourceImage, frame: Rect, scale: number): Rect {
  const frameCenter = getCenter(frame);
  const artworkCenter = getCenter(source.artwork.bounds);
  return {
    x: frameCenter.x - artworkCenter.x * scale,
    y: frameCenter.y - artworkCenter.y * scale,
    ...scaleSize(source, scale),
  };
}

function getCircleScale(source: SourceImage, frame: Rect, safeRadiusRatio: number): number {
  return (SAFE_ZONE_FILL * safeRadiusRatio * getShortSide(frame)) / source.artwork.radius;
}

export function getCoverRect(job: IconJob, source: SourceImage, frame: Rect): Rect {
  return job.resizeMode === 'stretch' ? frame : getFillRect(source, frame);
}

/** Places the source of a plain icon. */
export function getPlainRect(job: IconJob, source: SourceImage, frame: Rect): Rect {
  if (job.fitsArtwork && isLogo(source)) {
    const boundsScale = ARTWORK_FILL * getFitScale(source.artwork.bounds, frame);
    return centerArtwork(source, frame, Math.min(boundsScale, getCircleScale(source, frame, SAFE_RADIUS_RATIOS.watch)));
  }
  return job.resizeMode === 'fit' ? getFitRect(source, frame) : getCoverRect(job, source, frame);
}

/** Fits a logo's visible pixels inside the safe circle of `frame`. */
export function getSafeCircleRect(source: SourceImage, frame: Rect, safeRadiusRatio: number): Rect {
  return centerArtwork(source, frame, getCircleScale(source, frame, safeRadiusRatio));
}

/** Fits a logo's visible pixels inside `frame` after they are rotated by `rotationDeg`. */
export function getSafeSquareRect(source: SourceImage, frame: Rect, rotationDeg: number): Rect {
  const { bounds, radius } = source.artwork;
  const angle = (rotationDeg * Math.PI) / 180;
  const [cosine, sine] = [Math.abs(Math.cos(angle)), Math.abs(Math.sin(angle))];
  const rotatedSide = Math.max(
    bounds.width * cosine + bounds.height * sine,
    bounds.width * sine + bounds.height * cosine,
  );
  return centerArtwork(source, frame, (SAFE_ZONE_FILL * getShortSide(frame)) / Math.min(rotatedSide, 2 * radius));
}

/** Applies the user's scale, offset and rotation about the center of `frame`. */
export function applyPosition(
  { scale, offsetX, offsetY, rotationDeg }: IconPosition,
  frame: Rect,
  layer: Layer,
): Layer {
  if (scale === 1 && offsetX === 0 && offsetY === 0 && rotationDeg === 0) return layer;
  const translation = { x: offsetX * frame.width, y: offsetY * frame.height };
  return { type: 'group', layers: [layer], transform: { origin: getCenter(frame), translation, scale, rotationDeg } };
}

/** Returns how far from the center of `frame` the artwork reaches when drawn at `rect` and then positioned. */
export function getArtworkReach(position: IconPosition, source: SourceImage, frame: Rect, rect: Rect): number {
  const [scaleX, scaleY] = [rect.width / source.width, rect.height / source.height];
  const artworkCenter = getCenter(source.artwork.bounds);
  const frameCenter = getCenter(frame);
  const dx = position.scale * (rect.x + artworkCenter.x * scaleX - frameCenter.x);
  const dy = position.scale * (rect.y + artworkCenter.y * scaleY - frameCenter.y);
  const angle = (position.rotationDeg * Math.PI) / 180;
  const centerDistance = Math.hypot(
    dx * Math.cos(angle) - dy * Math.sin(angle) + position.offsetX * frame.width,
    dx * Math.sin(angle) + dy * Math.cos(angle) + position.offsetY * frame.height,
  );
  return centerDistance + position.scale * Math.max(scaleX, scaleY) * source.artwork.radius;
}
