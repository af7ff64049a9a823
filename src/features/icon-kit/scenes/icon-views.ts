import { hasPlatform, hasVariant, type IconVariant, type Template } from '@/features/templates/template';
import { createSolidColorMatrix, createTintMatrix } from '@/rendering/color-matrices';
import { createRect, createSquare, getShortSide, insetRect, type Size } from '@/rendering/geometry';
import {
  addCheckerboard,
  clipScene,
  createFillLayer,
  createIos7Shape,
  createOvalShape,
  createScene,
  createVerticalPaint,
} from '@/rendering/layers';
import type { Layer, Scene } from '@/rendering/scene';

import type { IconDesign } from '../icon-job';
import { createMonochromeLayers, getSilhouetteSource } from './android-variants';
import { createBackdropLayer } from './backdrop';
import { createBrowserScene, createDockScene, createHomeScreenScene, createSizeRowScene } from './context-scenes';
import { createPlainIcon, flattensOnWhite } from './plain-icon';
import { createVariantIcon } from './variants';

const SIZE = createSquare(1024);
const FRAME = createRect(SIZE);
const TINT_MATRIX = createTintMatrix('#FFC94D');
const THEMED_BACKGROUND_COLOR = '#D8E2FF';
const THEMED_FOREGROUND_MATRIX = createSolidColorMatrix('#1B3A78');

/** One way that a platform shows the icon. */
export interface IconView {
  label: string;
  /** True when the scene is a whole panel of `size` with the icon at its real size, and not the icon alone. */
  isInContext?: boolean;
  isAvailable: (templates: Template[], design: IconDesign) => boolean;
  createScene: (design: IconDesign, templates: Template[], size: Size) => Scene;
}

function getVariantLayers(design: IconDesign, variant: IconVariant): Layer[] {
  return createVariantIcon(design, SIZE, variant)?.scene.layers ?? [];
}

/** The icon as an iPhone shows it. */
export function createRoundedIconScene(design: IconDesign): Scene {
  return clipScene(createPlainIcon(design, SIZE, 'ios').scene, createIos7Shape);
}

/** A row without a variant, with the corners that iOS will crop dimmed. */
function createDefaultScene(design: IconDesign, templates: Template[], size: Size): Scene {
  const isStoreIcon = flattensOnWhite(templates);
  const { scene, hasAlpha } = createPlainIcon(design, SIZE, isStoreIcon ? 'ios' : 'custom');
  if (hasAlpha) return addCheckerboard(scene, getShortSide(size));
  if (!isStoreIcon) return scene;

  const shape = createIos7Shape(FRAME);
  return createScene(SIZE, [
    { type: 'group', layers: scene.layers, opacity: 0.3 },
    { type: 'group', layers: scene.layers, clip: shape },
    { type: 'shape', shape, paint: '#9A9EAA66', strokeWidth: 5 },
  ]);
}

function createDarkScene(design: IconDesign): Scene {
  const backdrop = createFillLayer(FRAME, createVerticalPaint(FRAME, '#313131', '#141414'));
  return clipScene(createScene(SIZE, [backdrop, ...getVariantLayers(design, 'dark')]), createIos7Shape);
}

function createTintedScene(design: IconDesign): Scene {
  const layer: Layer = { type: 'group', layers: getVariantLayers(design, 'tinted'), colorMatrix: TINT_MATRIX };
  return clipScene(createScene(SIZE, [layer]), createIos7Shape);
}

/** The Icon Composer layer on its fill, without the system's glass effect. */
function createGlassScene(design: IconDesign): Scene {
  return clipScene(
    createScene(SIZE, [createBackdropLayer(design, FRAME), ...getVariantLayers(design, 'glassLayer')]),
    createIos7Shape,
  );
}

function createThemedScene(design: IconDesign): Scene {
  // The 108 dp layer overflows the scene, so that its visible 72 dp fill it.
  const layers = createMonochromeLayers(design, insetRect(FRAME, -SIZE.width / 4)) ?? [];
  const foreground: Layer = { type: 'group', layers, colorMatrix: THEMED_FOREGROUND_MATRIX };
  return clipScene(createScene(SIZE, [createFillLayer(FRAME, THEMED_BACKGROUND_COLOR), foreground]), createOvalShape);
}

function createMacScene(design: IconDesign, templates: Template[]): Scene {
  return hasVariant(templates, 'macRounded')
    ? createScene(SIZE, getVariantLayers(design, 'macRounded'))
    : createPlainIcon(design, SIZE, 'macos').scene;
}

export const DEFAULT_VIEW: IconView = { label: 'Default', isAvailable: () => true, createScene: createDefaultScene };

export const ICON_VIEWS: IconView[] = [
  DEFAULT_VIEW,
  { label: 'Dark', isAvailable: (templates) => hasVariant(templates, 'dark'), createScene: createDarkScene },
  { label: 'Tinted', isAvailable: (templates) => hasVariant(templates, 'tinted'), createScene: createTintedScene },
  { label: 'Glass', isAvailable: (templates) => hasVariant(templates, 'glassLayer'), createScene: createGlassScene },
  {
    label: 'Android',
    isAvailable: (templates) => hasVariant(templates, 'adaptiveForeground'),
    createScene: (design) => createScene(SIZE, getVariantLayers(design, 'round')),
  },
  {
    label: 'Themed',
    isAvailable: (templates, design) => hasVariant(templates, 'monochrome') && getSilhouetteSource(design) !== null,
    createScene: createThemedScene,
  },
  {
    label: 'Watch',
    isAvailable: (templates) => hasPlatform(templates, 'watchos'),
    createScene: (design) => clipScene(createPlainIcon(design, SIZE, 'watchos').scene, createOvalShape),
  },
  {
    label: 'Dock',
    isInContext: true,
    isAvailable: (templates) => hasPlatform(templates, 'macos'),
    createScene: (design, templates, size) => createDockScene(createMacScene(design, templates), size),
  },
  {
    label: 'Favicon',
    isInContext: true,
    isAvailable: (templates) => hasPlatform(templates, 'web', 'expo'),
    createScene: (design, _templates, size) => createBrowserScene(createPlainIcon(design, SIZE, 'web').scene, size),
  },
  {
    label: 'Sizes',
    isInContext: true,
    isAvailable: () => true,
    createScene: (design, _templates, size) => createSizeRowScene(createRoundedIconScene(design), size),
  },
  {
    label: 'Home',
    isInContext: true,
    isAvailable: () => true,
    createScene: (design, _templates, size) => createHomeScreenScene(createRoundedIconScene(design), size),
  },
];
