import X from 'lucide-react-native/icons/x';
import { memo, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { getNotationVariant } from '@/components/pattern-text';
import { PatternThumbnail } from '@/components/pattern-thumbnail';
import { useOpenPattern } from '@/components/player/use-open-pattern';
import { describeObjects, findMatchingFavorite, getCustomName } from '@/domain/favorites';
import { useStores } from '@/state/stores-context';
import type { RecentPattern } from '@/storage/recents-format';
import { IconButton } from '@/ui/icon-button';
import { ListRow, ROW_THUMBNAIL_SIZE } from '@/ui/list-row';

interface RecentRowProps {
  recent: RecentPattern;
  timeText: string;
}

export const RecentRow = memo(function RecentRow({ recent, timeText }: RecentRowProps): ReactNode {
  const { notation, settings } = recent;
  const { favorites, recents, toasts } = useStores();
  const favorite = useStore(favorites, (state) => findMatchingFavorite(state.value, recent));
  const name = getCustomName(favorite ?? recent);
  const openPattern = useOpenPattern();

  function removeRecent(): void {
    const undoRemoval = recents.removePattern(recent);
    toasts.showToast({
      message: 'Removed from Recent',
      tone: 'info',
      action: { label: 'Undo', onPress: undoRemoval },
    });
  }

  return (
    <ListRow
      title={name ?? notation}
      titleVariant={name === null ? getNotationVariant(notation) : 'bodyStrong'}
      subtitle={`${describeObjects(recent)} · ${timeText}`}
      leading={
        <PatternThumbnail notation={notation} settings={settings} size={ROW_THUMBNAIL_SIZE} />
      }
      action={
        <IconButton
          variant="plain"
          icon={X}
          iconSize={16}
          color="textSecondary"
          label={`Remove ${name ?? notation} from Recent`}
          onPress={removeRecent}
        />
      }
      onPress={() => openPattern(favorite ? { ...favorite, favoriteId: favorite.id } : recent)}
    />
  );
});
