import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useIsActive } from 'react-native-reorderable-list';

import { useServices } from '@/services/services-context';
import { COLORS, STAGE_COLORS } from '@/theme/colors';
import { RADII } from '@/theme/metrics';
import { CardSegment } from '@/ui/card';

const MAX_NEW_FAVORITE_AGE_MS = 1000;

interface FavoriteCellProps extends ComponentProps<typeof CardSegment> {
  createdAt: string;
  isDeletionPending: boolean;
}

/**
 * One row's segment of the list's card, and a separate card while it is dragged. Only a new or
 * deleted favorite fades, because scrolling and reordering also remount cells.
 */
export function FavoriteCell({
  createdAt,
  isDeletionPending,
  isFirst,
  isLast,
  children,
}: FavoriteCellProps): ReactNode {
  const { clock } = useServices();
  const isDragged = useIsActive();
  const ageMs = clock.getCurrentDate().getTime() - Date.parse(createdAt);
  return (
    <Animated.View
      collapsable={false}
      entering={ageMs < MAX_NEW_FAVORITE_AGE_MS ? FadeIn : undefined}
      exiting={isDeletionPending ? FadeOut : undefined}
      style={isDragged && styles.dragged}
    >
      <CardSegment isFirst={isFirst || isDragged} isLast={isLast || isDragged}>
        {children}
      </CardSegment>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  dragged: {
    borderRadius: RADII.card,
    boxShadow: `0 0 0 1.5px ${COLORS.dark.accent}, 0 8px 24px ${STAGE_COLORS.scrim}55`,
  },
});
