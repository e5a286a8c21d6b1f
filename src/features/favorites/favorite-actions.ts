import type { LucideIcon } from 'lucide-react-native';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Pin from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';

import type { Favorite } from '@/domain/favorites';

export const FAVORITE_ACTIONS = {
  rename: { label: 'Rename', icon: Pencil },
  duplicate: { label: 'Duplicate', icon: Copy },
  share: { label: 'Share', icon: Share },
  markForWidget: { label: 'Show in widget', icon: Pin },
  unmarkForWidget: { label: 'Remove from widget', icon: PinOff },
  moveUp: { label: 'Move up', icon: ArrowUp },
  moveDown: { label: 'Move down', icon: ArrowDown },
  delete: { label: 'Delete', icon: Trash },
} satisfies Record<string, { label: string; icon: LucideIcon }>;

export type FavoriteActionName = keyof typeof FAVORITE_ACTIONS;

/** Both are false in search results, whose order is not the stored order. */
export interface AllowedMoves {
  readonly canMoveUp: boolean;
  readonly canMoveDown: boolean;
}

/** Returns the actions of a row's menu, which are also its screen-reader actions. */
export function listActionNames(
  favorite: Favorite,
  { canMoveUp, canMoveDown }: AllowedMoves,
): FavoriteActionName[] {
  const actionNames: FavoriteActionName[] = ['rename', 'duplicate', 'share'];
  actionNames.push(favorite.isWidgetFavorite ? 'unmarkForWidget' : 'markForWidget');
  if (canMoveUp) actionNames.push('moveUp');
  if (canMoveDown) actionNames.push('moveDown');
  return [...actionNames, 'delete'];
}
