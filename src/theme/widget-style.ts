/** Values of more characters shrink, down to `MIN_VALUE_SCALE`, and are then truncated. */
const FULL_SIZE_VALUE_LENGTH = 7;
const MIN_VALUE_SCALE = 0.6;

/** Home-screen widgets are dark in both colour schemes, like the scene. Sizes are in points. */
export const WIDGET_STYLE = {
  topColor: '#2F2862',
  bottomColor: '#16132F',
  primaryColor: '#F5F3FF',
  secondaryColor: '#A6A2C6',
  cornerRadius: 22,
  small: {
    paddingVertical: 12,
    paddingHorizontal: 14,
    headingSize: 12,
    valueSize: 24,
    captionSize: 13,
    pictureHeight: 66,
  },
  wide: {
    paddingVertical: 16,
    paddingHorizontal: 18,
    headingSize: 13,
    valueSize: 34,
    captionSize: 15,
    pictureHeight: 140,
  },
} as const;

export function computeValueFontSize(value: string, fullSize: number): number {
  const scale = Math.min(1, Math.max(MIN_VALUE_SCALE, FULL_SIZE_VALUE_LENGTH / value.length));
  return Math.round(fullSize * scale);
}
