import { type ReactNode, useMemo, useState, useSyncExternalStore } from 'react';
import { View } from 'react-native';

import { getTokenIndex, type Simulation } from '@/domain/simulation';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/theme/metrics';
import { Text } from '@/ui/text';
import { createThemedStyles } from '@/ui/theme';

import { estimateTokenWidth, paginateTokens, TOKEN_GAP } from './token-pages';
import type { BeatClock } from './use-beat-clock';

/** Assumed until the first layout. */
const INITIAL_WIDTH = 200;
/** A token grows by up to this much where there is room. */
const TOKEN_GROWTH = 18;
const PAGE_TRACK_WIDTH = 64;
const PAGE_TRACK_HEIGHT = 2;

interface NotationStripProps {
  /** Tokens of the pattern that `simulation` is playing. */
  tokens: readonly string[];
  simulation: Simulation;
  clock: BeatClock;
}

/**
 * Shows the notation with the current throw highlighted, and fills the rest of its row. A long
 * pattern is paged, because text that scrolls at four throws a second cannot be read.
 */
export function NotationStrip({ tokens, simulation, clock }: NotationStripProps): ReactNode {
  const styles = useStyles();
  const [width, setWidth] = useState(INITIAL_WIDTH);
  const currentIndex = useSyncExternalStore(clock.subscribe, () =>
    getTokenIndex(simulation, clock.getBeat()),
  );
  const pages = useMemo(() => paginateTokens(tokens, width), [tokens, width]);
  const pageIndex = Math.max(
    pages.findIndex(({ endIndex }) => currentIndex < endIndex),
    0,
  );
  const { startIndex, endIndex } = pages[pageIndex];
  const pageMarkerWidth = PAGE_TRACK_WIDTH / pages.length;

  return (
    <View
      accessible
      aria-label={`Throws: ${tokens.join(' ')}`}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={styles.strip}
    >
      {tokens.slice(startIndex, endIndex).map((token, offset) => {
        const isCurrent = startIndex + offset === currentIndex;
        const flexBasis = estimateTokenWidth(token);
        return (
          <View
            key={offset}
            testID={isCurrent ? 'current-throw' : undefined}
            style={[
              styles.token,
              { flexBasis, maxWidth: flexBasis + TOKEN_GROWTH },
              isCurrent && styles.currentToken,
            ]}
          >
            <Text
              variant="notation"
              color={isCurrent ? 'onAccent' : 'textPrimary'}
              numberOfLines={1}
              maxFontSizeMultiplier={1}
            >
              {token}
            </Text>
          </View>
        );
      })}
      {pages.length > 1 && (
        <View style={styles.pageTrack}>
          <View
            style={[
              styles.pageMarker,
              { width: pageMarkerWidth, left: pageIndex * pageMarkerWidth },
            ]}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  strip: {
    flex: 1,
    flexDirection: 'row',
    justifyContent: 'center',
    gap: TOKEN_GAP,
    minHeight: MIN_TOUCH_SIZE,
  },
  token: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
    backgroundColor: colors.surfaceRaised,
  },
  currentToken: { backgroundColor: colors.accent },
  pageTrack: {
    position: 'absolute',
    width: PAGE_TRACK_WIDTH,
    bottom: -(SPACING.xs + PAGE_TRACK_HEIGHT),
    borderRadius: RADII.pill,
    backgroundColor: colors.surfaceRaised,
  },
  pageMarker: {
    height: PAGE_TRACK_HEIGHT,
    borderRadius: RADII.pill,
    backgroundColor: colors.textSecondary,
  },
}));
