import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme/metrics';

import { Button } from './button';
import { Sheet } from './sheet';

interface ConfirmationSheetProps {
  isOpen: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Asks before an action that cannot be undone. */
export function ConfirmationSheet({
  confirmLabel,
  onConfirm,
  onCancel,
  ...sheetProps
}: ConfirmationSheetProps): ReactNode {
  return (
    <Sheet onClose={onCancel} {...sheetProps}>
      <View style={styles.actions}>
        <Button variant="destructive" label={confirmLabel} onPress={onConfirm} />
        <Button variant="secondary" label="Cancel" onPress={onCancel} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ actions: { gap: SPACING.sm } });
