import { Redirect } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import type { Snapshot } from '@/state/snapshot-store';
import { useStores } from '@/state/stores-context';
import { SPACING } from '@/theme/metrics';
import { Screen, ScreenScrollView } from '@/ui/screen';
import { Text } from '@/ui/text';
import { ColorSchemeContext } from '@/ui/theme';

import { FittedImage } from './fitted-image';
import { SnapshotControls } from './snapshot-controls';
import { useSnapshotActions } from './use-snapshot-actions';

const SIDE_COLUMN_WIDTH = 340;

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
  const { width, height } = useWindowDimensions();
  const actions = useSnapshotActions(snapshot);
  const isLandscape = width > height;
  const title = TITLES[snapshot.format];
  const image = <FittedImage uri={snapshot.fileUri} label={`${title} of the juggler`} />;
  return (
    <Screen>
      <View style={styles.columns}>
        {isLandscape && <View style={styles.imageColumn}>{image}</View>}
        <View style={isLandscape ? styles.sideColumn : styles.singleColumn}>
          <ScreenScrollView contentContainerStyle={styles.content}>
            <Text role="heading" variant="heading" align="center" style={styles.title}>
              {title}
            </Text>
            {!isLandscape && image}
            <SnapshotControls {...actions} />
          </ScreenScrollView>
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  singleColumn: { flex: 1 },
  imageColumn: { flex: 1, paddingTop: SPACING.lg, paddingLeft: SPACING.lg },
  sideColumn: { width: SIDE_COLUMN_WIDTH },
  content: { justifyContent: 'center', paddingBottom: SPACING.md },
  title: { paddingVertical: SPACING.xs },
});
