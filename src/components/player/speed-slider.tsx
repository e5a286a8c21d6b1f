import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { MAX_SPEED, MIN_SPEED } from '@/state/playback/playback-machine';
import { Slider } from '@/ui/slider';

/** The slider's stops: closer together in slow motion, and few enough that 1× is easy to select. */
const SPEEDS = [
  MIN_SPEED,
  0.15,
  0.2,
  0.25,
  0.3,
  0.4,
  0.5,
  0.6,
  0.75,
  0.9,
  1,
  1.25,
  1.5,
  1.75,
  MAX_SPEED,
];
const INDEX_RANGE = { min: 0, max: SPEEDS.length - 1, step: 1 };

interface SpeedSliderProps {
  speed: number;
  onChange: (speed: number) => void;
}

/** Fills the rest of its row. */
export function SpeedSlider({ speed, onChange }: SpeedSliderProps): ReactNode {
  return (
    <Slider
      label={speed < 1 ? 'Slow motion' : 'Speed'}
      valueText={`${speed}×`}
      value={SPEEDS.findIndex((stop) => stop >= speed)}
      range={INDEX_RANGE}
      onChange={(index) => onChange(SPEEDS[index])}
      isCompact
      style={styles.slider}
    />
  );
}

const styles = StyleSheet.create({ slider: { flex: 1 } });
