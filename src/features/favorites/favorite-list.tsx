import { useScrollToTop } from 'expo-router';
import { memo, type ReactNode, useCallback, useMemo, useRef } from 'react';
import { type FlatList, StyleSheet } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import type { SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { LinearTransition } from 'react-native-reanimated';
import ReorderableList from 'react-native-reorderable-list';

import type { Favorite } from '@/domain/favorites';
import { SPACING } from '@/theme/metrics';
import { CONTENT_COLUMN_STYLE } from '@/ui/screen';
import { Text } from '@/ui/text';

import { FavoriteCell } from './favorite-cell';
import { FavoriteRow, type FavoriteRowHandlers } from './favorite-row';

/** The list's pan starts only on a vertical movement, which leaves horizontal ones to the rows. */
const DRAG_THRESHOLDS: [number, number] = [-8, 8];

/** Replaces the library's default, which makes the dragged row translucent. */
const CELL_ANIMATIONS = { opacity: 1 };

interface FavoriteListProps extends FavoriteRowHandlers {
  favorites: readonly Favorite[];
  /** The favorite whose deletion awaits confirmation. */
  favoriteToDelete: Favorite | null;
  isReorderable: boolean;
  onMove: (id: string, targetIndex: number) => void;
}

export const FavoriteList = memo(function FavoriteList({
  favorites,
  favoriteToDelete,
  isReorderable,
  onMove,
  ...rowHandlers
}: FavoriteListProps): ReactNode {
  // The library's `data` prop does not accept a readonly array.
  const data = useMemo(() => [...favorites], [favorites]);
  const panGesture = useMemo(() => Gesture.Pan().activeOffsetY(DRAG_THRESHOLDS), []);
  const openSwipeableRef = useRef<SwipeableMethods | null>(null);
  const lastIndex = data.length - 1;
  const listRef = useRef<FlatList<Favorite>>(null);
  useScrollToTop(listRef);

  const replaceOpenSwipeable = useCallback((swipeable: SwipeableMethods | null) => {
    if (openSwipeableRef.current !== swipeable) openSwipeableRef.current?.close();
    openSwipeableRef.current = swipeable;
  }, []);

  return (
    <ReorderableList
      // A drag is tracked by index, so it must not continue into search results.
      key={String(isReorderable)}
      ref={listRef}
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
      ListFooterComponent={isReorderable && data.length > 1 ? GestureHint : null}
      renderItem={({ item, index }) => (
        <FavoriteCell
          createdAt={item.createdAt}
          isDeletionPending={item.id === favoriteToDelete?.id}
          isFirst={index === 0}
          isLast={index === lastIndex}
        >
          <FavoriteRow
            favorite={item}
            canMoveUp={isReorderable && index > 0}
            canMoveDown={isReorderable && index < lastIndex}
            replaceOpenSwipeable={replaceOpenSwipeable}
            {...rowHandlers}
          />
        </FavoriteCell>
      )}
    />
  );
});

function GestureHint(): ReactNode {
  return (
    <Text variant="caption" color="textSecondary" align="center" style={styles.hint}>
      Hold to reorder. Swipe left for more.
    </Text>
  );
}

const styles = StyleSheet.create({
  content: { ...CONTENT_COLUMN_STYLE, paddingBottom: SPACING.xl },
  hint: { paddingTop: SPACING.md },
});
