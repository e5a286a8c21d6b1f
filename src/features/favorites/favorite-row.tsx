import Ellipsis from 'lucide-react-native/icons/ellipsis';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { memo, type ReactNode, useRef } from 'react';
import { type AccessibilityActionEvent, Pressable } from 'react-native';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import { useReorderableDrag } from 'react-native-reorderable-list';

import { describePattern, PatternSummary } from '@/components/pattern-summary';
import { findExceededLimit } from '@/domain/entitlement';
import type { Favorite } from '@/domain/favorites';
import { requireSiteswap } from '@/domain/siteswap';
import { useIsPro } from '@/state/use-is-pro';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme/metrics';
import { Badge } from '@/ui/badge';
import { Icon } from '@/ui/icon';
import { IconButton } from '@/ui/icon-button';
import { createThemedStyles } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

import {
  type AllowedMoves,
  FAVORITE_ACTIONS,
  type FavoriteActionName,
  listActionNames,
} from './favorite-actions';
import { SwipeActions } from './swipe-actions';
import type { PerformAction } from './use-favorite-action';

export interface FavoriteMenu {
  readonly favorite: Favorite;
  readonly actionNames: readonly FavoriteActionName[];
}

/** Each is stable, so that a row renders only when its favorite or position changes. */
export interface FavoriteRowHandlers {
  onOpen: (favorite: Favorite) => void;
  onOpenMenu: (menu: FavoriteMenu) => void;
  onAction: PerformAction;
}

interface FavoriteRowProps extends AllowedMoves, FavoriteRowHandlers {
  favorite: Favorite;
  hasDragHandle: boolean;
  onSwipeStart: (swipeable: SwipeableMethods | null) => void;
}

function listBadgeLabels(favorite: Favorite, isPro: boolean): string[] {
  const isLocked = findExceededLimit(requireSiteswap(favorite.notation), isPro) !== null;
  return [...(favorite.isWidgetFavorite ? ['Widget'] : []), ...(isLocked ? ['Pro'] : [])];
}

export const FavoriteRow = memo(function FavoriteRow({
  favorite,
  canMoveUp,
  canMoveDown,
  hasDragHandle,
  onOpen,
  onOpenMenu,
  onAction,
  onSwipeStart,
}: FavoriteRowProps): ReactNode {
  const styles = useStyles();
  const startDrag = useReorderableDrag();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const badgeLabels = listBadgeLabels(favorite, useIsPro());
  const actionNames = listActionNames(favorite, { canMoveUp, canMoveDown });
  const isMovable = canMoveUp || canMoveDown;

  function handleSwipeAction(actionName: FavoriteActionName): void {
    swipeableRef.current?.close();
    onAction(actionName, favorite);
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const actionName = actionNames.find((name) => name === nativeEvent.actionName);
    if (actionName) onAction(actionName, favorite);
  }

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => onSwipeStart(swipeableRef.current)}
      renderRightActions={() => <SwipeActions onSelect={handleSwipeAction} />}
      childrenContainerStyle={styles.row}
    >
      <Touchable
        label={[favorite.name, describePattern(favorite), ...badgeLabels].join(', ')}
        pressEffect="opacity"
        accessibilityActions={actionNames.map((name) => ({
          name,
          label: FAVORITE_ACTIONS[name].label,
        }))}
        onAccessibilityAction={handleAccessibilityAction}
        onPress={() => onOpen(favorite)}
        onLongPress={isMovable ? startDrag : () => onOpenMenu({ favorite, actionNames })}
        style={styles.content}
      >
        <PatternSummary pattern={favorite}>
          {badgeLabels.map((label) => (
            <Badge key={label} label={label} />
          ))}
        </PatternSummary>
      </Touchable>
      <IconButton
        variant="plain"
        icon={Ellipsis}
        color="textSecondary"
        label={`More actions for ${favorite.name}`}
        onPress={() => onOpenMenu({ favorite, actionNames })}
      />
      {hasDragHandle && isMovable && (
        // Unlike `onPressIn`, a long press cannot fire after the release and leave the row lifted.
        <Pressable
          aria-hidden
          aria-label={`Reorder ${favorite.name}`}
          focusable={false}
          delayLongPress={0}
          onLongPress={startDrag}
          style={styles.dragHandle}
        >
          <Icon icon={GripVertical} color="textSecondary" size={20} />
        </Pressable>
      )}
    </ReanimatedSwipeable>
  );
});

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', backgroundColor: colors.surface },
  content: { flex: 1, paddingVertical: SPACING.md, paddingLeft: SPACING.lg },
  dragHandle: {
    width: MIN_TOUCH_SIZE,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
