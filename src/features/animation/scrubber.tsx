import type { ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { FadeIn, useAnimatedStyle } from 'react-native-reanimated';

import type { Playback } from '@/components/player/use-playback';
import { useScrubGesture } from '@/components/player/use-scrub-gesture';
import { STAGE_COLORS } from '@/theme/colors';
import { MIN_TOUCH_SIZE, RADII } from '@/theme/metrics';
import { createThemedStyles } from '@/ui/theme';

const MAX_WIDTH = 280;
const BEAT_WIDTH = 72;
const TICKS_PER_BEAT = 6;
const TICK_WIDTH = 2;
/** Even, so that a whole beat is in the middle; covers `MAX_WIDTH` while shifted by one beat. */
const RULER_BEAT_COUNT = 6;
const TICK_INDEXES = Array.from(
  { length: RULER_BEAT_COUNT * TICKS_PER_BEAT + 1 },
  (_, index) => index,
);
const STEP_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** A repeating ruler with a long tick on each beat. Dragging it moves a paused pattern. */
export function Scrubber({ playback }: { playback: Playback }): ReactNode {
  const styles = useStyles();
  const { startScrub, stepThrow } = playback;
  const { beat } = playback.clock;

  const drag = useScrubGesture(beat, BEAT_WIDTH, startScrub);
  const rulerStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (Math.floor(beat.get()) - beat.get()) * BEAT_WIDTH }],
  }));

  return (
    <GestureDetector gesture={drag}>
      <Animated.View
        accessible
        // iOS has no trait for `role="slider"`.
        accessibilityRole="adjustable"
        aria-label="Position in the pattern"
        accessibilityActions={STEP_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          stepThrow(nativeEvent.actionName === 'increment' ? 1 : -1)
        }
        entering={FadeIn}
        style={styles.track}
      >
        <Animated.View style={[styles.ruler, rulerStyle]}>
          {TICK_INDEXES.map((index) => (
            <View
              key={index}
              style={[styles.tick, index % TICKS_PER_BEAT === 0 && styles.beatTick]}
            />
          ))}
        </Animated.View>
        <View style={styles.playhead} />
      </Animated.View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    flex: 1,
    maxWidth: MAX_WIDTH,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADII.pill,
    backgroundColor: STAGE_COLORS.control,
  },
  ruler: {
    position: 'absolute',
    width: RULER_BEAT_COUNT * BEAT_WIDTH + TICK_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  tick: {
    width: TICK_WIDTH,
    height: 8,
    borderRadius: RADII.pill,
    backgroundColor: colors.textSecondary,
    opacity: 0.55,
  },
  beatTick: { height: 18, backgroundColor: colors.textPrimary, opacity: 0.9 },
  playhead: { width: 4, height: 28, borderRadius: RADII.pill, backgroundColor: colors.accent },
}));
