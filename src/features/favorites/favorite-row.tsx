import Ellipsis from 'lucide-react-native/icons/ellipsis';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { memo, type ReactNode, useRef } from 'react';
import { type AccessibilityActionEvent, Pressable, StyleSheet } from 'react-native';
import type { SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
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
import { Touchable } from '@/ui/touchable';

import {
  type AllowedMoves,
  FAVORITE_ACTIONS,
  type FavoriteActionName,
  listActionNames,
} from './favorite-actions';
import { SwipeableRow } from './swipeable-row';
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
  /** Closes the row that is swiped open, unless it is `swipeable`. */
  replaceOpenSwipeable: (swipeable: SwipeableMethods | null) => void;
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
  replaceOpenSwipeable,
}: FavoriteRowProps): ReactNode {
  const startDrag = useReorderableDrag();
  const isSwipedRef = useRef(false);
  const badgeLabels = listBadgeLabels(favorite, useIsPro());
  const actionNames = listActionNames(favorite, { canMoveUp, canMoveDown });
  const isMovable = canMoveUp || canMoveDown;

  function handleSwipeStart(swipeable: SwipeableMethods | null): void {
    isSwipedRef.current = true;
    replaceOpenSwipeable(swipeable);
  }

  function handleSwipeClose(): void {
    isSwipedRef.current = false;
  }

  function openFavorite(): void {
    if (isSwipedRef.current) return;
    replaceOpenSwipeable(null);
    onOpen(favorite);
  }

  function openMenu(): void {
    replaceOpenSwipeable(null);
    onOpenMenu({ favorite, actionNames });
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const actionName = actionNames.find((name) => name === nativeEvent.actionName);
    if (actionName) onAction(actionName, favorite);
  }

  return (
    <SwipeableRow
      onSelect={(actionName) => onAction(actionName, favorite)}
      onSwipeStart={handleSwipeStart}
      onClose={handleSwipeClose}
    >
      <Touchable
        label={[favorite.name, describePattern(favorite), ...badgeLabels].join(', ')}
        pressEffect="opacity"
        accessibilityActions={actionNames.map((name) => ({
          name,
          label: FAVORITE_ACTIONS[name].label,
        }))}
        onAccessibilityAction={handleAccessibilityAction}
        onPress={openFavorite}
        onLongPress={isMovable ? startDrag : openMenu}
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
        onPress={openMenu}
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
    </SwipeableRow>
  );
});

const styles = StyleSheet.create({
  content: { flex: 1, paddingVertical: SPACING.md, paddingLeft: SPACING.lg },
  dragHandle: {
    width: MIN_TOUCH_SIZE,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
