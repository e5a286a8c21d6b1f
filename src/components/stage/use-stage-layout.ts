import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Insets } from '@/scene';
import { SPACING } from '@/theme/metrics';

import type { ScreenMode } from './use-screen-mode';

/** A landscape window lower than this has no room for a panel below the juggler. */
const MAX_SIDE_PANEL_WINDOW_HEIGHT = 600;
const MAX_COMPACT_WINDOW_HEIGHT = 700;
const SIDE_PANEL_CONTENT_WIDTH = 344;
const MAX_SIDE_PANEL_WIDTH_RATIO = 0.55;

export interface StageLayout {
  /** True when the panel and the sheets are beside the scene instead of below it. */
  hasSidePanel: boolean;
  /** True in a low window, where the controls use tighter spacing. */
  isCompact: boolean;
  /** Includes the safe area. */
  sidePanelWidth: number;
  panelHeight: number;
  /** The edges that the visible panel or sheet covers. */
  panelInsets: Pick<Insets, 'right' | 'bottom'>;
  /** The edges that the camera keeps the pattern out of. */
  sceneInsets: Insets;
  setHeaderHeight(height: number): void;
  setPanelHeight(height: number): void;
  setSheetHeight(height: number): void;
}

/** Collects the measured sizes of the controls and derives the area that is left for the juggler. */
export function useStageLayout(mode: ScreenMode): StageLayout {
  const { width, height } = useWindowDimensions();
  const safeArea = useSafeAreaInsets();
  const [headerHeight, setHeaderHeight] = useState(0);
  const [panelHeight, setPanelHeight] = useState(0);
  const [sheetHeight, setSheetHeight] = useState<number | null>(null);

  const hasSidePanel = width > height && height < MAX_SIDE_PANEL_WINDOW_HEIGHT;
  const sidePanelWidth = Math.min(
    SIDE_PANEL_CONTENT_WIDTH + safeArea.right,
    Math.round(width * MAX_SIDE_PANEL_WIDTH_RATIO),
  );

  function computePanelInsets(): StageLayout['panelInsets'] {
    if (mode === 'fullScreen') return { right: 0, bottom: 0 };
    if (hasSidePanel) return { right: sidePanelWidth, bottom: 0 };
    return { right: 0, bottom: mode === 'controls' ? panelHeight : (sheetHeight ?? panelHeight) };
  }

  const panelInsets = computePanelInsets();
  return {
    hasSidePanel,
    isCompact: height < MAX_COMPACT_WINDOW_HEIGHT,
    sidePanelWidth,
    panelHeight,
    panelInsets,
    sceneInsets: {
      top: mode === 'controls' ? headerHeight : safeArea.top + SPACING.sm,
      left: safeArea.left,
      right: Math.max(panelInsets.right, safeArea.right),
      bottom: Math.max(panelInsets.bottom, safeArea.bottom),
    },
    setHeaderHeight,
    setPanelHeight,
    setSheetHeight,
  };
}
