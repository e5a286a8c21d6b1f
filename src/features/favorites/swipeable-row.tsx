import { type ReactNode, useRef } from 'react';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, {
  type SharedValue,
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';

import { SUMMARY_THUMBNAIL_SIZE } from '@/components/pattern-summary';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme/metrics';
import { createThemedStyles } from '@/ui/theme';

import type { FavoriteActionName } from './favorite-actions';
import { SwipeActions } from './swipe-actions';

/** The content moves only until its thumbnail is hidden, so the name stays beside the actions. */
const MAX_CONTENT_OFFSET = SPACING.lg + SUMMARY_THUMBNAIL_SIZE;

interface SwipeableRowProps {
  onSelect: (actionName: FavoriteActionName) => void;
  onSwipeStart: (swipeable: SwipeableMethods | null) => void;
  onClose: () => void;
  children: ReactNode;
}

export function SwipeableRow({
  onSelect,
  onSwipeStart,
  onClose,
  children,
}: SwipeableRowProps): ReactNode {
  const styles = useStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const rowTranslation = useSharedValue(0);
  const contentStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: Math.max(0, -rowTranslation.get() - MAX_CONTENT_OFFSET) }],
  }));

  function handleSelect(actionName: FavoriteActionName): void {
    swipeableRef.current?.close();
    onSelect(actionName);
  }

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      overshootRight={false}
      rightThreshold={MIN_TOUCH_SIZE}
      onSwipeableOpenStartDrag={() => onSwipeStart(swipeableRef.current)}
      onSwipeableClose={onClose}
      renderRightActions={(_, translation) => (
        <>
          <SharedValueBinding source={translation} target={rowTranslation} />
          <SwipeActions onSelect={handleSelect} />
        </>
      )}
      childrenContainerStyle={styles.surface}
    >
      <Animated.View style={[styles.content, contentStyle]}>{children}</Animated.View>
    </ReanimatedSwipeable>
  );
}

/** Copies `source` to `target`; the swipeable exposes its translation only to its actions. */
function SharedValueBinding({
  source,
  target,
}: Record<'source' | 'target', SharedValue<number>>): null {
  useAnimatedReaction(
    () => source.get(),
    (value) => target.set(value),
  );
  return null;
}

const useStyles = createThemedStyles((colors) => ({
  surface: { overflow: 'hidden', backgroundColor: colors.surface },
  content: { flexDirection: 'row', alignItems: 'center' },
}));
