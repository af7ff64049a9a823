const { kebabCase, mapValues } = require('es-toolkit');

const { COLORS, FONT_FAMILIES, HEIGHTS, RADII, TYPE_SCALE } = require('./src/theme/tokens');

const formatPixels = (value) => `${value}px`;
const colorNames = Object.keys(COLORS.light).map(kebabCase);

module.exports = {
  content: { relative: true, files: ['./src/**/*.{ts,tsx}'] },
  presets: [require('nativewind/preset')],
  // ThemeProvider sets the color variables, so no class uses `dark:`. The default, 'media', throws in the preview.
  darkMode: 'class',
  theme: {
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(colorNames.map((name) => [name, `var(--color-${name})`])),
    },
    borderRadius: mapValues(RADII, formatPixels),
    fontFamily: FONT_FAMILIES,
    fontSize: mapValues(TYPE_SCALE, ({ fontSize, letterSpacing }) => [
      formatPixels(fontSize),
      { letterSpacing: formatPixels(letterSpacing) },
    ]),
    lineHeight: mapValues(TYPE_SCALE, ({ lineHeight }) => formatPixels(lineHeight)),
    extend: { spacing: mapValues(HEIGHTS, formatPixels) },
  },
  // Each weight is its own font family, and a font-weight would make Android synthesize a second bold.
  corePlugins: { fontWeight: false },
};
