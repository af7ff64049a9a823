import { colord } from 'colord';

import { formatXcodeJson } from './contents-json';
import { removeExtension } from './file-names';

interface IconComposerDocument {
  /** The layer's file in `Assets/`. */
  imageFilename: string;
  /** One color for a solid fill, or two for a gradient. */
  fillColors: string[];
  /** Keeps the fill in the dark appearance, for artwork that the system's dark fill would hide. */
  keepsFillWhenDark: boolean;
  hasGlassEffect: boolean;
}

function formatColor(color: string): string {
  const { r, g, b } = colord(color).toRgb();
  return `srgb:${[r, g, b, 255].map((component) => (component / 255).toFixed(5)).join(',')}`;
}

export function createIconComposerJson(document: IconComposerDocument): string {
  const colors = document.fillColors.map(formatColor);
  const fill = colors.length === 1 ? { solid: colors[0] } : { 'linear-gradient': colors };
  const layer = {
    'blend-mode': 'normal',
    glass: document.hasGlassEffect,
    hidden: false,
    'image-name': document.imageFilename,
    name: removeExtension(document.imageFilename),
    position: { scale: 1, 'translation-in-points': [0, 0] },
  };
  return formatXcodeJson({
    'fill-specializations': [
      { value: fill },
      { appearance: 'dark', value: document.keepsFillWhenDark ? fill : 'system-dark' },
    ],
    groups: [
      { layers: [layer], shadow: { kind: 'neutral', opacity: 0.5 }, translucency: { enabled: false, value: 0.5 } },
    ],
    'supported-platforms': { squares: 'shared' },
  });
}
