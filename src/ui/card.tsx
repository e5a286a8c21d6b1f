import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { RADII, SPACING } from '@/theme/metrics';

import { createThemedStyles } from './theme';

interface CardProps extends ViewProps {
  /** Turn off for `ListRow`s and pictures, which reach the card's edge. */
  isPadded?: boolean;
}

export function Card({ isPadded = true, style, ...viewProps }: CardProps): ReactNode {
  const styles = useStyles();
  return (
    <View
      style={[styles.surface, styles.first, styles.last, isPadded && styles.padded, style]}
      {...viewProps}
    />
  );
}

export function Divider(): ReactNode {
  return <View style={useStyles().divider} />;
}

interface CardSegmentProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/**
 * One row's part of a card, for lists that render each row separately. The first row keeps the
 * height of its divider, because FlashList ignores a 1 pt change when it measures a row again.
 */
export function CardSegment({ isFirst, isLast, children }: CardSegmentProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.surface, isFirst && styles.first, isLast && styles.last]}>
      <View style={[styles.divider, isFirst && styles.hidden]} />
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  surface: { backgroundColor: colors.surface, overflow: 'hidden' },
  first: { borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  last: { borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card },
  padded: { padding: SPACING.lg, gap: SPACING.md },
  divider: { height: 1, marginHorizontal: SPACING.lg, backgroundColor: colors.border },
  hidden: { opacity: 0 },
}));
