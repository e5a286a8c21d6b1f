import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { listObjectOrbits } from '@/domain/simulation';
import { formatOrbit, listOrbits, type Siteswap } from '@/domain/siteswap';
import { formatCount } from '@/domain/text';
import { RADII, SPACING } from '@/theme/metrics';
import { Text } from '@/ui/text';

import { MAX_PANEL_FONT_SCALE } from './panel-layout';

interface OrbitListProps {
  siteswap: Siteswap;
  /** One color per object. */
  colors: readonly string[];
}

/** Shows each orbit after a dot for each of its objects. Fills the rest of its row. */
export function OrbitList({ siteswap, colors }: OrbitListProps): ReactNode {
  const orbits = useMemo(() => {
    const orbitIndices = listObjectOrbits(siteswap);
    return listOrbits(siteswap).map((orbit, orbitIndex) => ({
      notation: formatOrbit(siteswap, orbit),
      objectColors: colors.filter((_, objectIndex) => orbitIndices[objectIndex] === orbitIndex),
    }));
  }, [siteswap, colors]);
  const descriptions = orbits.map(
    ({ notation, objectColors }) =>
      `${notation} with ${formatCount(objectColors.length, 'object')}`,
  );

  return (
    <View accessible aria-label={`Orbits: ${descriptions.join(', ')}`} style={styles.list}>
      <Text maxFontSizeMultiplier={MAX_PANEL_FONT_SCALE} variant="caption" color="textSecondary">
        {formatCount(orbits.length, 'orbit')}
      </Text>
      <View style={styles.orbits}>
        {orbits.map(({ notation, objectColors }, orbitIndex) => (
          <View key={orbitIndex} style={styles.orbit}>
            {objectColors.map((backgroundColor, index) => (
              <View key={index} style={[styles.dot, { backgroundColor }]} />
            ))}
            <Text
              maxFontSizeMultiplier={MAX_PANEL_FONT_SCALE}
              variant="figure"
              style={styles.notation}
            >
              {notation}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, width: '30%' },
  orbits: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md },
  orbit: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 2 },
  notation: { flexShrink: 1, marginLeft: 2 },
  dot: { width: SPACING.sm, height: SPACING.sm, borderRadius: RADII.pill },
});
