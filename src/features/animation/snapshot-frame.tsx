import { type ReactNode, type Ref, useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';

import { useTakeSnapshot } from '@/components/use-take-snapshot';
import type { Insets } from '@/scene';
import { useServices } from '@/services/services-context';
import type { Snapshot } from '@/state/snapshot-store';
import { SPACING } from '@/theme/metrics';
import { Text } from '@/ui/text';
import { createThemedStyles } from '@/ui/theme';

const CAPTION_HEIGHT = 60;
const MIN_CAPTION_FONT_SCALE = 0.5;

export interface SnapshotFrameHandle {
  takeSnapshot(): void;
}

interface SnapshotFrameProps {
  ref: Ref<SnapshotFrameHandle>;
  notation: string;
  /** The edges of the window that the snapshot omits. */
  cropInsets: Omit<Insets, 'top'>;
  children: ReactNode;
}

/**
 * The view that a snapshot captures: `children`, and a caption above the window's top edge. The
 * caption must not overlap the scene, because on Android react-native-view-shot draws the GL view
 * over every other view.
 */
export function SnapshotFrame({
  ref,
  notation,
  cropInsets,
  children,
}: SnapshotFrameProps): ReactNode {
  const styles = useStyles();
  const { viewCapture } = useServices();
  const viewRef = useRef<View>(null);

  async function captureImage(): Promise<Snapshot> {
    return { fileUri: await viewCapture.captureView(viewRef), format: 'png' };
  }

  const takeSnapshot = useTakeSnapshot(captureImage, notation);
  useImperativeHandle(ref, () => ({ takeSnapshot }));

  return (
    <View ref={viewRef} collapsable={false} style={[styles.frame, cropInsets]}>
      <View aria-hidden testID="snapshot-caption" style={styles.caption}>
        <Text
          variant="largeTitle"
          align="center"
          allowFontScaling={false}
          numberOfLines={1}
          adjustsFontSizeToFit
          minimumFontScale={MIN_CAPTION_FONT_SCALE}
        >
          {notation}
        </Text>
      </View>
      <View style={styles.scene}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { position: 'absolute', top: -CAPTION_HEIGHT },
  caption: {
    height: CAPTION_HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xl,
    borderBottomWidth: 2,
    borderBottomColor: colors.accent,
    backgroundColor: colors.surface,
  },
  scene: { flex: 1 },
}));
