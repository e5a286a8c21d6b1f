import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { MAX_NAME_LENGTH } from '@/domain/favorites';
import { useStores } from '@/state/stores-context';
import { getLengthLimitProps, TextEntrySheet } from '@/ui/text-entry-sheet';

export function RenameSheet(): ReactNode {
  const { favorites, renameSheet } = useStores();
  const favorite = useStore(renameSheet, (state) => state.content);

  function renameFavorite(text: string): void {
    if (favorite) favorites.renameFavorite(favorite.id, text);
  }

  return (
    <TextEntrySheet
      isOpen={favorite !== null}
      title="Rename favourite"
      initialText={favorite?.name ?? ''}
      getFieldProps={(text) => ({
        label: 'Name',
        placeholder: favorite?.notation,
        selectTextOnFocus: true,
        ...getLengthLimitProps(text, MAX_NAME_LENGTH),
      })}
      onCommit={renameFavorite}
      onClose={renameSheet.closeSheet}
    />
  );
}
