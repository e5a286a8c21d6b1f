import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, RADII, SPACING } from '@/theme/metrics';
import { createThemedStyles } from '@/ui/theme';

import { SidePanel } from './side-panel';
import { TransitionView } from './transition-view';
import type { ScreenMode } from './use-screen-mode';
import type { StageLayout } from './use-stage-layout';

interface ControlsOverlayProps {
  mode: ScreenMode;
  layout: StageLayout;
  header: ReactNode;
  /** Stays on the lower edge of the scene, in full screen too. */
  buttons: ReactNode;
  panel: ReactNode;
}

/** Positions the controls around the scene and reports their sizes to `layout`. */
export function ControlsOverlay({
  mode,
  layout,
  header,
  buttons,
  panel,
}: ControlsOverlayProps): ReactNode {
  const styles = useStyles();
  const safeArea = useSafeAreaInsets();
  const hasControls = mode === 'controls';
  const isFullScreen = mode === 'fullScreen';
  const { left, right, bottom } = layout.sceneInsets;
  const headerRight = layout.hasSidePanel ? layout.sidePanelWidth : right;
  const paddingTop = Math.max(safeArea.top + SPACING.sm, SPACING.lg);

  return (
    <>
      <TransitionView
        isVisible={hasControls}
        onLayout={({ nativeEvent }) => layout.setHeaderHeight(nativeEvent.layout.height)}
        style={[styles.header, { left, right: headerRight, paddingTop }]}
      >
        {header}
      </TransitionView>
      <TransitionView
        isVisible={hasControls || isFullScreen}
        offsetY={-bottom}
        style={[styles.buttonContainer, { left, right }]}
      >
        <View style={[styles.buttons, !isFullScreen && styles.column]}>{buttons}</View>
      </TransitionView>
      {layout.hasSidePanel ? (
        <SidePanel isVisible={hasControls} width={layout.sidePanelWidth}>
          {panel}
        </SidePanel>
      ) : (
        <TransitionView
          isVisible={hasControls}
          offsetY={hasControls ? 0 : layout.panelHeight}
          onLayout={({ nativeEvent }) =>
            layout.setPanelHeight(Math.round(nativeEvent.layout.height))
          }
          style={styles.panelContainer}
        >
          <View style={[styles.column, styles.panel, { paddingBottom: safeArea.bottom }]}>
            {panel}
          </View>
        </TransitionView>
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: { position: 'absolute', top: 0, paddingHorizontal: SPACING.lg },
  buttonContainer: { position: 'absolute', bottom: SPACING.md },
  buttons: { paddingHorizontal: SPACING.lg, pointerEvents: 'box-none' },
  panelContainer: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  column: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  panel: {
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
  },
}));
