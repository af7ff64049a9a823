import { getPixelSize, type SizeSpec } from '@/features/templates/template';
import { getLongSide, getShortSide, type Size } from '@/rendering/geometry';

/** Side of the central square that holds the key artwork, as a share of the source's side. */
export const SAFE_AREA_RATIO = 0.4883;

/** The narrowest current iPhone screen, on which the storyboard aspect-fills its square image. */
const LAUNCH_SCREEN_DISPLAY_SIZE: Size = { width: 1206, height: 2622 };

/** Returns the size at which the user sees the row. */
export function getDisplaySize(size: SizeSpec): Size {
  return size.variant === 'launchScreen' ? LAUNCH_SCREEN_DISPLAY_SIZE : getPixelSize(size);
}

/** Returns the share of the source's side that a center crop shows along the short axis. */
export function getVisibleRatio(size: SizeSpec): number {
  const displaySize = getDisplaySize(size);
  return getShortSide(displaySize) / getLongSide(displaySize);
}

export function cutsSafeArea(size: SizeSpec): boolean {
  return getVisibleRatio(size) < SAFE_AREA_RATIO;
}
