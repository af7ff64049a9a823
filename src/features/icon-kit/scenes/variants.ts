import type { IconVariant } from '@/features/templates/template';
import { createRect, type Rect, type Size } from '@/rendering/geometry';
import type { PngRequest } from '@/rendering/image-renderer';
import { createScene } from '@/rendering/layers';
import type { Layer } from '@/rendering/scene';
import { WHITE } from '@/utils/color';

import type { IconDesign } from '../icon-job';
import * as android from './android-variants';
import * as apple from './apple-variants';
import { createPlainLayers } from './plain-icon';

interface VariantRule {
  hasAlpha: boolean;
  /** Returns null when the variant cannot be derived from the design. */
  createLayers: (design: IconDesign, frame: Rect) => Layer[] | null;
}

function createOpaqueLayers(design: IconDesign, frame: Rect): Layer[] {
  return createPlainLayers(design, frame, WHITE);
}

const VARIANT_RULES: Record<IconVariant, VariantRule> = {
  opaque: { hasAlpha: false, createLayers: createOpaqueLayers },
  dark: { hasAlpha: true, createLayers: apple.createDarkLayers },
  tinted: { hasAlpha: false, createLayers: apple.createTintedLayers },
  glassLayer: { hasAlpha: true, createLayers: apple.createGlassLayers },
  macRounded: { hasAlpha: true, createLayers: apple.createMacRoundedLayers },
  round: { hasAlpha: true, createLayers: android.createRoundLayers },
  adaptiveForeground: { hasAlpha: true, createLayers: android.createAdaptiveForegroundLayers },
  adaptiveBackground: { hasAlpha: false, createLayers: android.createAdaptiveBackgroundLayers },
  monochrome: { hasAlpha: true, createLayers: android.createMonochromeLayers },
  notification: { hasAlpha: true, createLayers: android.createNotificationLayers },
  // Google Play specifies a 32-bit PNG that fills the square.
  playStore: { hasAlpha: true, createLayers: createOpaqueLayers },
  featureGraphic: { hasAlpha: false, createLayers: android.createFeatureGraphicLayers },
  maskable: { hasAlpha: false, createLayers: android.createMaskableLayers },
};

export function createVariantIcon(design: IconDesign, size: Size, variant: IconVariant): PngRequest | null {
  const { hasAlpha, createLayers } = VARIANT_RULES[variant];
  const layers = createLayers(design, createRect(size));
  return layers && { hasAlpha, scene: createScene(size, layers) };
}
