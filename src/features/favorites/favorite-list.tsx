import { type ComponentProps, type ReactNode, useCallback, useMemo, useRef } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import type { SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { LinearTransition } from 'react-native-reanimated';
import ReorderableList, { useIsActive } from 'react-native-reorderable-list';

import type { Favorite } from '@/domain/favorites';
import { COLORS, STAGE_COLORS } from '@/theme/colors';
import { RADII, SPACING } from '@/theme/metrics';
import { CardSegment } from '@/ui/card';
import { CONTENT_COLUMN_STYLE } from '@/ui/screen';

import { FavoriteRow, type FavoriteRowHandlers } from './favorite-row';

/** Below this width, in points at 100% text size, names need the space; a long press still drags. */
const MIN_WIDTH_FOR_DRAG_HANDLE = 350;

/** The list's pan starts only on a vertical movement, which leaves horizontal ones to the rows. */
const DRAG_THRESHOLDS: [number, number] = [-8, 8];

/** Replaces the library's default, which makes the dragged row translucent. */
const CELL_ANIMATIONS = { opacity: 1 };

interface FavoriteListProps extends FavoriteRowHandlers {
  favorites: readonly Favorite[];
  isReorderable: boolean;
  onMove: (id: string, targetIndex: number) => void;
}

export function FavoriteList({
  favorites,
  isReorderable,
  onMove,
  ...rowHandlers
}: FavoriteListProps): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const data = useMemo(() => [...favorites], [favorites]);
  const panGesture = useMemo(() => Gesture.Pan().activeOffsetY(DRAG_THRESHOLDS), []);
  const openSwipeableRef = useRef<SwipeableMethods | null>(null);
  const lastIndex = data.length - 1;

  const replaceOpenSwipeable = useCallback((swipeable: SwipeableMethods | null) => {
    if (openSwipeableRef.current !== swipeable) openSwipeableRef.current?.close();
    openSwipeableRef.current = swipeable;
  }, []);

  return (
    <ReorderableList
      // A drag is tracked by index, so it must not continue into search results.
      key={String(isReorderable)}
      data={data}
      keyExtractor={({ id }) => id}
      panGesture={panGesture}
      cellAnimations={CELL_ANIMATIONS}
      shouldUpdateActiveItem
      itemLayoutAnimation={LinearTransition}
      onReorder={({ from, to }) => onMove(data[from].id, to)}
      windowSize={5}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      renderItem={({ item, index }) => (
        <LiftableSegment isFirst={index === 0} isLast={index === lastIndex}>
          <FavoriteRow
            favorite={item}
            canMoveUp={isReorderable && index > 0}
            canMoveDown={isReorderable && index < lastIndex}
            hasDragHandle={width / fontScale >= MIN_WIDTH_FOR_DRAG_HANDLE}
            replaceOpenSwipeable={replaceOpenSwipeable}
            {...rowHandlers}
          />
        </LiftableSegment>
      )}
    />
  );
}

/** A part of the list's card that becomes a card of its own while it is dragged. */
function LiftableSegment({
  isFirst,
  isLast,
  children,
}: ComponentProps<typeof CardSegment>): ReactNode {
  const isDragged = useIsActive();
  return (
    <View collapsable={false} style={isDragged && styles.dragged}>
      <CardSegment isFirst={isFirst || isDragged} isLast={isLast || isDragged}>
        {children}
      </CardSegment>
    </View>
  );
}

const styles = StyleSheet.create({
  dragged: {
    borderRadius: RADII.card,
    boxShadow: `0 0 0 1.5px ${COLORS.dark.accent}, 0 8px 24px ${STAGE_COLORS.scrim}55`,
  },
  content: { ...CONTENT_COLUMN_STYLE, paddingBottom: SPACING.xl },
});
