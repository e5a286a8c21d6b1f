import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/theme/metrics';

const MAX_CONTROLS_WIDTH = { portrait: 420, landscape: 280 };

interface ArOverlayProps {
  header: ReactNode;
  /** Centred above the controls. It takes no touches. */
  illustration: ReactNode;
  /** The controls, from top to bottom. */
  children: ReactNode;
}

/** Positions the controls over the camera: below the juggler, or beside it in landscape. */
export function ArOverlay({ header, illustration, children }: ArOverlayProps): ReactNode {
  const safeArea = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  return (
    <View style={[styles.overlay, safeArea, { top: Math.max(safeArea.top, SPACING.sm) }]}>
      {header}
      <View style={styles.body}>
        <View style={[styles.illustration, isLandscape && styles.landscapeIllustration]}>
          {illustration}
        </View>
        <View style={[styles.controls, isLandscape && styles.landscapeControls]}>{children}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    padding: SPACING.lg,
    paddingTop: SPACING.sm,
    pointerEvents: 'box-none',
  },
  body: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  illustration: { flex: 1, alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  landscapeIllustration: { position: 'absolute', top: 0, width: '100%' },
  controls: {
    width: '100%',
    maxWidth: MAX_CONTROLS_WIDTH.portrait,
    alignSelf: 'center',
    gap: SPACING.lg,
    pointerEvents: 'box-none',
  },
  landscapeControls: { maxWidth: MAX_CONTROLS_WIDTH.landscape, alignSelf: 'flex-end' },
});
