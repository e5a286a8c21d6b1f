import X from 'lucide-react-native/icons/x';
import { memo, type ReactNode } from 'react';

import { describePattern } from '@/components/pattern-summary';
import { PatternThumbnail } from '@/components/pattern-thumbnail';
import { useOpenPattern } from '@/components/player/use-open-pattern';
import { findEqualFavorite } from '@/domain/favorites';
import { useStores } from '@/state/stores-context';
import type { RecentPattern } from '@/storage/recents-format';
import { IconButton } from '@/ui/icon-button';
import { ListRow } from '@/ui/list-row';

const THUMBNAIL_SIZE = 48;

interface RecentRowProps {
  recent: RecentPattern;
  timeText: string;
}

export const RecentRow = memo(function RecentRow({ recent, timeText }: RecentRowProps): ReactNode {
  const { notation, name, settings } = recent;
  const { favorites, recents, toasts } = useStores();
  const openPattern = useOpenPattern();

  function openRecent(): void {
    const favoriteId = findEqualFavorite(favorites.getState().value, recent)?.id;
    void openPattern({ notation, name, settings, favoriteId });
  }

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
      titleVariant={name === undefined ? 'notation' : 'bodyStrong'}
      subtitle={`${describePattern(recent)} · ${timeText}`}
      leading={<PatternThumbnail notation={notation} settings={settings} size={THUMBNAIL_SIZE} />}
      action={
        <IconButton
          variant="plain"
          icon={X}
          color="textSecondary"
          label={`Remove ${name ?? notation} from Recent`}
          onPress={removeRecent}
        />
      }
      onPress={openRecent}
    />
  );
});
