import { memo, type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { PatternPreview } from '@/components/scene-view/pattern-preview';
import { createInitialSettings } from '@/state/pattern/initial-settings';
import { useIsLocked } from '@/state/purchase/use-is-locked';
import { useStores } from '@/state/stores-context';
import { STAGE_COLORS } from '@/theme/colors';
import { SPACING } from '@/theme/metrics';
import { Badge } from '@/ui/badge';
import { ColorSchemeContext } from '@/ui/theme';

import { CASCADE_ENTRY, type Entry, getPlayableEntry } from './entry';

const SCRIM_OPACITY = 0.7;

interface EntryPreviewProps {
  entry: Entry;
  height: number;
}

/** Plays the entry, or the cascade for an empty field. Other text dims the last pattern. */
export const EntryPreview = memo(function EntryPreview({
  entry,
  height,
}: EntryPreviewProps): ReactNode {
  const preferences = useStore(useStores().preferences, (state) => state.value);
  const [lastPattern, setLastPattern] = useState(CASCADE_ENTRY);
  const currentPattern = getPlayableEntry(entry);
  if (currentPattern && currentPattern !== lastPattern) setLastPattern(currentPattern);

  const { siteswap, trick } = currentPattern ?? lastPattern;
  // Traces show the shape of a typed pattern at this size, also in a still.
  const traceOn = siteswap !== CASCADE_ENTRY.siteswap;
  const isLocked = useIsLocked(siteswap);
  const isDimmed = currentPattern === null;
  const settings = useMemo(() => {
    const initialSettings = createInitialSettings(siteswap, preferences);
    return {
      ...initialSettings,
      handStyle: trick?.handStyle ?? initialSettings.handStyle,
      traceOn,
    };
  }, [siteswap, trick, preferences, traceOn]);
  const scrimStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isDimmed ? SCRIM_OPACITY : 0),
  }));

  return (
    <View>
      <PatternPreview
        siteswap={siteswap}
        settings={settings}
        isPlaying={!isLocked}
        style={{ height }}
      />
      {isLocked && (
        <View style={styles.badge}>
          <ColorSchemeContext value="dark">
            <Badge label="Plays with Pro" />
          </ColorSchemeContext>
        </View>
      )}
      <Animated.View style={[styles.scrim, scrimStyle]} />
    </View>
  );
});

const styles = StyleSheet.create({
  badge: { position: 'absolute', top: SPACING.md, right: SPACING.md },
  scrim: {
    position: 'absolute',
    inset: 0,
    backgroundColor: STAGE_COLORS.edge,
    pointerEvents: 'none',
  },
});
