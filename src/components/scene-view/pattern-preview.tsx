import { type ReactNode, useEffect, useMemo } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { createSimulation, type PatternSettings } from '@/domain/simulation';
import type { Siteswap } from '@/domain/siteswap';

import { SceneView } from './scene-view';
import { useBeatClock } from '../player/use-beat-clock';
import { useIsScreenVisible } from '../player/use-is-screen-visible';

/** Between two releases and after the first throws, so a still has objects in the air. */
const INITIAL_BEAT = 2.2;

interface PatternPreviewProps {
  siteswap: Siteswap;
  settings: PatternSettings;
  /** When false, and under reduced motion, the preview is a still. */
  isPlaying?: boolean;
  /** Must give the preview its size. */
  style: StyleProp<ViewStyle>;
}

/** A silent 3D view of a pattern, without controls or gestures. */
export function PatternPreview({
  siteswap,
  settings,
  isPlaying = true,
  style,
}: PatternPreviewProps): ReactNode {
  const simulation = useMemo(() => createSimulation(siteswap, settings), [siteswap, settings]);
  const clock = useBeatClock(INITIAL_BEAT);
  const isVisible = useIsScreenVisible();
  const isMotionReduced = useReducedMotion();
  const isRunning = isPlaying && isVisible && !isMotionReduced;

  useEffect(() => clock.setRate(settings.bpm / 60), [clock, settings.bpm]);
  useEffect(() => {
    if (!isRunning) return undefined;
    clock.startClock();
    return clock.stopClock;
  }, [clock, isRunning]);

  return (
    <SceneView
      label={`Preview of ${siteswap.notation}`}
      simulation={simulation}
      clock={clock}
      isInteractive={false}
      style={style}
    />
  );
}
