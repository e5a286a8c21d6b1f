import { Color } from 'three';

import { COLORS } from './colors';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_ICON_CONTRAST = 3;

/** WCAG 2 relative luminance. `Color` converts sRGB to linear components. */
function computeLuminance(hexColor) {
  const { r, g, b } = new Color(hexColor);
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}

function computeContrast(...hexColors) {
  const luminances = hexColors.map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_PAIRS = [
  ...['textPrimary', 'textSecondary', 'accentText', 'success', 'error'].flatMap((text) =>
    ['background', 'surface', 'surfaceRaised', 'accentSurface', 'errorSurface'].map((surface) => [
      text,
      surface,
    ]),
  ),
  ['textPrimary', 'surfaceSelected'],
  ['onAccent', 'accent'],
  ...['destructive', 'neutralAction', 'infoAction'].map((surface) => ['onDestructive', surface]),
];

describe.each(['dark', 'light'])('%s scheme', (scheme) => {
  const colors = COLORS[scheme];

  it.each(TEXT_PAIRS)('%s on %s meets WCAG AA', (text, surface) => {
    expect(computeContrast(colors[text], colors[surface])).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });

  it('draws the favorite icon with the contrast that WCAG AA requires of graphics', () => {
    expect(computeContrast(colors.favorite, colors.surface)).toBeGreaterThanOrEqual(
      MIN_ICON_CONTRAST,
    );
  });
});
