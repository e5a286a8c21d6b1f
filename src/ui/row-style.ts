import type { ViewStyle } from 'react-native';

import { SPACING } from '@/theme/metrics';

/** The layout of a row inside an unpadded `Card`. */
export const CARD_ROW_STYLE = {
  flexDirection: 'row',
  alignItems: 'center',
  gap: SPACING.md,
  paddingHorizontal: SPACING.lg,
  paddingVertical: SPACING.md,
} as const satisfies ViewStyle;
