/** The bundled typeface for titles, notation and figures. It has one weight: set no `fontWeight`. */
export const DISPLAY_FONT_FAMILY = 'SpaceGrotesk_700Bold';

export const TEXT_STYLES = {
  display: { fontFamily: DISPLAY_FONT_FAMILY, fontSize: 48, lineHeight: 56, letterSpacing: -1 },
  largeTitle: {
    fontFamily: DISPLAY_FONT_FAMILY,
    fontSize: 32,
    lineHeight: 40,
    letterSpacing: -0.6,
  },
  title: { fontFamily: DISPLAY_FONT_FAMILY, fontSize: 26, lineHeight: 32, letterSpacing: -0.4 },
  heading: { fontFamily: DISPLAY_FONT_FAMILY, fontSize: 20, lineHeight: 26, letterSpacing: -0.2 },
  notation: { fontFamily: DISPLAY_FONT_FAMILY, fontSize: 20, lineHeight: 26, letterSpacing: 0.4 },
  figure: { fontFamily: DISPLAY_FONT_FAMILY, fontSize: 16, lineHeight: 22 },
  button: { fontSize: 17, lineHeight: 22, fontWeight: '700' },
  bodyStrong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 22 },
  label: { fontSize: 14, lineHeight: 19, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 18 },
  micro: { fontSize: 11, lineHeight: 14, fontWeight: '600' },
} as const;

export type TextVariant = keyof typeof TEXT_STYLES;

/** Small text doubles with the system setting; text that starts large grows less, as on iOS. */
export function getMaxFontScale(variant: TextVariant): number {
  const { fontSize } = TEXT_STYLES[variant];
  if (fontSize >= TEXT_STYLES.title.fontSize) return 1.3;
  return fontSize >= TEXT_STYLES.heading.fontSize ? 1.7 : 2;
}
