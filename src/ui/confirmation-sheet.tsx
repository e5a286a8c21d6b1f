import type { ReactNode } from 'react';

import { Button } from './button';
import { Sheet } from './sheet';
import { Text } from './text';

interface ConfirmationSheetProps {
  isOpen: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Asks before an action that cannot be undone. */
export function ConfirmationSheet({
  isOpen,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  onCancel,
}: ConfirmationSheetProps): ReactNode {
  return (
    <Sheet isOpen={isOpen} onClose={onCancel} title={title}>
      <Text color="textSecondary">{message}</Text>
      <Button variant="destructive" label={confirmLabel} onPress={onConfirm} />
      <Button variant="secondary" label={cancelLabel} onPress={onCancel} />
    </Sheet>
  );
}
