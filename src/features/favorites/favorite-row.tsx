import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { memo, type ReactNode, useRef } from 'react';
import { type AccessibilityActionEvent, StyleSheet } from 'react-native';
import type { SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { useIsActive, useReorderableDrag } from 'react-native-reorderable-list';

import { describePattern, PatternSummary } from '@/components/pattern-summary';
import type { Favorite } from '@/domain/favorites';
import { requireSiteswap } from '@/domain/siteswap';
import { useIsLocked } from '@/state/purchase/use-is-locked';
import { SPACING } from '@/theme/metrics';
import { Badge } from '@/ui/badge';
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

const LONG_PRESS_DELAY_MS = 300;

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
  /** Closes the row that is swiped open, unless it is `swipeable`. */
  replaceOpenSwipeable: (swipeable: SwipeableMethods | null) => void;
}

function useBadgeLabels(favorite: Favorite): string[] {
  const isLocked = useIsLocked(requireSiteswap(favorite.notation));
  return [...(favorite.isWidgetFavorite ? ['Widget'] : []), ...(isLocked ? ['Pro'] : [])];
}

export const FavoriteRow = memo(function FavoriteRow({
  favorite,
  canMoveUp,
  canMoveDown,
  onOpen,
  onOpenMenu,
  onAction,
  replaceOpenSwipeable,
}: FavoriteRowProps): ReactNode {
  const startDrag = useReorderableDrag();
  const isDragged = useIsActive();
  // The release that ends a swipe or closes the swiped row also fires `onPress`.
  const isSwipedRef = useRef(false);
  const badgeLabels = useBadgeLabels(favorite);
  const actionNames = listActionNames(favorite, { canMoveUp, canMoveDown });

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
        pressEffect={isDragged ? 'none' : 'opacity'}
        accessibilityActions={actionNames.map((name) => ({
          name,
          label: FAVORITE_ACTIONS[name].label,
        }))}
        onAccessibilityAction={handleAccessibilityAction}
        onPress={openFavorite}
        delayLongPress={LONG_PRESS_DELAY_MS}
        onLongPress={canMoveUp || canMoveDown ? startDrag : openMenu}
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
        style={styles.menuButton}
      />
    </SwipeableRow>
  );
});

const styles = StyleSheet.create({
  content: { flex: 1, paddingVertical: SPACING.md, paddingLeft: SPACING.lg },
  menuButton: { marginRight: SPACING.sm },
});
