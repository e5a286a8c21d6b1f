import { type ReactNode, useMemo, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  type SharedValue,
  useAnimatedReaction,
  useAnimatedStyle,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Simulation } from '@/domain/simulation';
import { RADII } from '@/theme/metrics';
import { createThemedStyles } from '@/ui/theme';

import { EdgeFade } from './edge-fade';
import { LadderFrame } from './ladder-frame';
import { computeLadderScale, type LadderScale, NODE_SIZE, TILE_BEAT_COUNT } from './ladder-layout';
import { LadderTile } from './ladder-tile';
import { useScrubGesture } from '../player/use-scrub-gesture';

const PLAYHEAD_WIDTH = 2;

interface LiveLadderProps {
  simulation: Simulation;
  colors: readonly string[];
  beat: SharedValue<number>;
  onScrubStart: () => void;
  onTap: () => void;
}

/** Scrolls past a fixed playhead on the UI thread. React renders only when a tile has passed. */
export function LiveLadder({
  simulation,
  colors,
  beat,
  onScrubStart,
  onTap,
}: LiveLadderProps): ReactNode {
  const styles = useStyles();
  const { siteswap } = simulation;
  const scale = useMemo(() => computeLadderScale(siteswap, NODE_SIZE), [siteswap]);
  const [width, setWidth] = useState(0);
  const currentTileIndex = useCurrentTileIndex(beat);
  const scrubGesture = useScrubGesture(beat, scale.beatWidth, onScrubStart);
  const tapGesture = Gesture.Tap().runOnJS(true).onStart(onTap);

  // Half a tile beyond each edge, so that a tile is drawn before it scrolls in from either side.
  const sideTileCount = Math.ceil(width / 2 / (TILE_BEAT_COUNT * scale.beatWidth) + 0.5);
  const tileIndices = Array.from(
    { length: 2 * sideTileCount + 1 },
    (_, offset) => currentTileIndex - sideTileCount + offset,
  );

  return (
    <LadderFrame>
      <GestureDetector gesture={Gesture.Race(scrubGesture, tapGesture)}>
        <View
          accessible
          collapsable={false}
          role="img"
          aria-label={`Ladder diagram of ${siteswap.tokens.join(' ')}`}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          style={styles.viewport}
        >
          <View style={styles.playhead} />
          {tileIndices.map((tileIndex) => (
            <MovingTile key={tileIndex} tileIndex={tileIndex} scale={scale} beat={beat}>
              <LadderTile
                simulation={simulation}
                colors={colors}
                scale={scale}
                tileIndex={tileIndex}
              />
            </MovingTile>
          ))}
          <EdgeFade side="left" />
          <EdgeFade side="right" />
        </View>
      </GestureDetector>
    </LadderFrame>
  );
}

function useCurrentTileIndex(beat: SharedValue<number>): number {
  const [tileIndex, setTileIndex] = useState(0);
  useAnimatedReaction(
    () => Math.floor(beat.get() / TILE_BEAT_COUNT),
    (index, previousIndex) => {
      if (index !== previousIndex) scheduleOnRN(setTileIndex, index);
    },
  );
  return tileIndex;
}

interface MovingTileProps {
  tileIndex: number;
  scale: LadderScale;
  beat: SharedValue<number>;
  children: ReactNode;
}

function MovingTile({ tileIndex, scale, beat, children }: MovingTileProps): ReactNode {
  const styles = useStyles();
  const { beatWidth, originX } = scale;
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (tileIndex * TILE_BEAT_COUNT - beat.get()) * beatWidth - originX }],
  }));
  return (
    <Animated.View testID={`ladder-tile-${tileIndex}`} style={[styles.tile, animatedStyle]}>
      {children}
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  viewport: { flex: 1, overflow: 'hidden' },
  tile: { position: 'absolute', left: '50%' },
  playhead: {
    flex: 1,
    alignSelf: 'center',
    width: PLAYHEAD_WIDTH,
    borderRadius: RADII.pill,
    backgroundColor: colors.textPrimary,
  },
}));
