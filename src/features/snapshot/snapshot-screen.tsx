import { Redirect } from 'expo-router';
import Share from 'lucide-react-native/icons/share';
import { type ReactNode, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import type { Snapshot } from '@/state/snapshot-store';
import { useStores } from '@/state/stores-context';
import { SPACING } from '@/theme/metrics';
import { Button } from '@/ui/button';
import { ButtonRow } from '@/ui/button-row';
import { navigateBack } from '@/ui/navigate-back';
import { Screen, ScreenScrollView } from '@/ui/screen';
import { Text } from '@/ui/text';
import { ColorSchemeContext } from '@/ui/theme';

import { FittedImage } from './fitted-image';
import { SnapshotNotice } from './snapshot-notice';
import { useSnapshotActions } from './use-snapshot-actions';

const TITLES: Record<Snapshot['format'], string> = {
  png: 'Snapshot',
  jpeg: 'Snapshot',
  gif: 'Looping GIF',
};

export function SnapshotScreen(): ReactNode {
  const { snapshots } = useStores();
  const snapshot = useStore(snapshots, (state) => state.snapshot);

  // Every exit releases the file, including the back gesture.
  useEffect(() => () => snapshots.replaceSnapshot(null), [snapshots]);

  if (!snapshot) return <Redirect href="/" />;
  return (
    <ColorSchemeContext value="dark">
      <SnapshotPreview snapshot={snapshot} />
    </ColorSchemeContext>
  );
}

function SnapshotPreview({ snapshot }: { snapshot: Snapshot }): ReactNode {
  const { status, saveSnapshot, shareSnapshot } = useSnapshotActions(snapshot);
  const title = TITLES[snapshot.format];
  return (
    <Screen>
      <ScreenScrollView contentContainerStyle={styles.content}>
        <Text role="heading" variant="heading" align="center" style={styles.title}>
          {title}
        </Text>
        <FittedImage uri={snapshot.fileUri} label={`${title} of the juggler`} />
        <SnapshotNotice status={status} />
        <ButtonRow minButtonWidth={156}>
          <Button label="Save to Photos" isBusy={status === 'saving'} onPress={saveSnapshot} />
          <Button
            variant="secondary"
            icon={Share}
            label="Share"
            isBusy={status === 'sharing'}
            onPress={shareSnapshot}
          />
        </ButtonRow>
        {status === 'shared' ? (
          <Button variant="text" label="Done" onPress={navigateBack} />
        ) : (
          <Button variant="destructiveText" label="Discard" onPress={navigateBack} />
        )}
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: SPACING.md },
  title: { paddingVertical: SPACING.xs },
});
