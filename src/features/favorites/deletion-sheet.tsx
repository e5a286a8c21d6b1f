import type { ReactNode } from 'react';

import type { Favorite } from '@/domain/favorites';
import { useStores } from '@/state/stores-context';
import { ConfirmationSheet } from '@/ui/confirmation-sheet';

interface DeletionSheetProps {
  favorite: Favorite | null;
  onClose: () => void;
}

export function DeletionSheet({ favorite, onClose }: DeletionSheetProps): ReactNode {
  const { favorites } = useStores();
  return (
    <ConfirmationSheet
      isOpen={favorite !== null}
      title={`Delete “${favorite?.name}”?`}
      message="Its name and settings will be removed. This cannot be undone."
      confirmLabel="Delete favourite"
      onConfirm={() => {
        if (favorite) favorites.deleteFavorite(favorite);
        onClose();
      }}
      onCancel={onClose}
    />
  );
}
