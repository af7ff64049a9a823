import { colord, extend } from 'colord';
import accessibilityPlugin from 'colord/plugins/a11y';

import { COLORS } from '@/theme/tokens';

extend([accessibilityPlugin]);

describe.each(['light', 'dark'])('the %s theme', (themeName) => {
  it.each([
    ['secondary', 'background'],
    ['secondary', 'sheet'],
    ['secondary', 'warningBackground'],
    ['secondary', 'dangerBackground'],
    ['accentText', 'card'],
    ['onAccent', 'accent'],
    ['inverse', 'primary'],
    ['warning', 'warningBackground'],
    ['danger', 'dangerBackground'],
    ['danger', 'sheet'],
  ])('gives %s text on %s a contrast of 4.5', (textColor, surfaceColor) => {
    const colors = COLORS[themeName];

    expect(colord(colors[textColor]).contrast(colors[surfaceColor])).toBeGreaterThanOrEqual(4.5);
  });
});
