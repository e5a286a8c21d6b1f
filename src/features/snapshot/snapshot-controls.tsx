import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme/metrics';
import { Button } from '@/ui/button';
import { navigateBack } from '@/ui/navigate-back';

import { SnapshotNotice } from './snapshot-notice';
import type { SnapshotActions } from './use-snapshot-actions';

export function SnapshotControls({
  status,
  saveSnapshot,
  shareSnapshot,
}: SnapshotActions): ReactNode {
  return (
    <>
      <SnapshotNotice status={status} />
      <View style={styles.row}>
        <Button
          label="Save to Photos"
          isBusy={status === 'saving'}
          onPress={saveSnapshot}
          style={styles.button}
        />
        <Button
          variant="secondary"
          icon={Share}
          label="Share"
          isBusy={status === 'sharing'}
          onPress={shareSnapshot}
          style={styles.button}
        />
      </View>
      {status === 'shared' ? (
        <Button variant="text" label="Done" onPress={navigateBack} />
      ) : (
        <Button variant="destructiveText" label="Discard" onPress={navigateBack} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The equal widths of `ButtonRow` would stack these buttons on a 320 pt screen.
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1, flexShrink: 1 },
});
