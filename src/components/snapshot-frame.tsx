import { type ReactNode, type Ref, useImperativeHandle, useRef, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useServices } from '@/services/services-context';
import type { Snapshot } from '@/state/snapshot-store';
import { SPACING } from '@/theme/metrics';
import { Text } from '@/ui/text';

import { useTakeSnapshot } from './use-take-snapshot';

/** The UI thread mounts the caption after React commits it, and reports no event for that. */
const CAPTION_MOUNT_DELAY_MS = 80;

export interface SnapshotFrameHandle {
  takeSnapshot(): void;
}

interface SnapshotFrameProps {
  ref: Ref<SnapshotFrameHandle>;
  notation: string;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The view that a snapshot captures. It shows `notation` as a caption during the capture. */
export function SnapshotFrame({ ref, notation, style, children }: SnapshotFrameProps): ReactNode {
  const { viewCapture } = useServices();
  const viewRef = useRef<View>(null);
  const [isCapturing, setIsCapturing] = useState(false);

  async function captureImage(): Promise<Snapshot> {
    setIsCapturing(true);
    try {
      await new Promise((resolve) => setTimeout(resolve, CAPTION_MOUNT_DELAY_MS));
      return { fileUri: await viewCapture.captureView(viewRef), format: 'png' };
    } finally {
      setIsCapturing(false);
    }
  }

  const takeSnapshot = useTakeSnapshot(captureImage, notation);
  useImperativeHandle(ref, () => ({ takeSnapshot }));

  return (
    <View ref={viewRef} collapsable={false} style={style}>
      {children}
      {isCapturing && (
        <Text
          testID="snapshot-caption"
          variant="largeTitle"
          allowFontScaling={false}
          numberOfLines={2}
          style={styles.caption}
        >
          {notation}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { position: 'absolute', top: SPACING.lg, left: SPACING.xl, right: SPACING.xl },
});
