import { clampValue } from '@/domain/simulation';

import { COLORS, STAGE_COLORS } from './colors';

/** A longer value shrinks, down to `MIN_VALUE_SCALE`, and is then truncated. */
const FULL_SIZE_VALUE_LENGTH = 7;
const MIN_VALUE_SCALE = 0.6;

/** Home-screen widgets are dark in both colour schemes, like the scene. Sizes are in points. */
export const WIDGET_STYLE = {
  topColor: STAGE_COLORS.center,
  bottomColor: STAGE_COLORS.edge,
  primaryColor: COLORS.dark.textPrimary,
  secondaryColor: COLORS.dark.textSecondary,
  cornerRadius: 22,
  columnGap: 8,
  unitGap: 4,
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
  circular: { padding: 6, smallIconSize: 11, largeIconSize: 22, valueSize: 19, unitSize: 10 },
  rectangular: { headingSize: 12, valueSize: 20, captionSize: 13 },
} as const;

export function computeValueFontSize(value: string, fullSize: number): number {
  const scale = clampValue(FULL_SIZE_VALUE_LENGTH / value.length, MIN_VALUE_SCALE, 1);
  return Math.round(fullSize * scale);
}
