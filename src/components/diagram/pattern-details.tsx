import { type ReactNode, useMemo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { listObjectOrbits } from '@/domain/simulation';
import { formatOrbit, type Hand, listOrbits, type Siteswap } from '@/domain/siteswap';
import { formatCount } from '@/domain/text';
import { RADII, SPACING } from '@/theme/metrics';
import { Text } from '@/ui/text';

import { listPatternFacts } from './pattern-facts';

interface PatternDetailsProps {
  siteswap: Siteswap;
  startHand: Hand;
  colors: readonly string[];
}

export function PatternDetails({ siteswap, startHand, colors }: PatternDetailsProps): ReactNode {
  const facts = useMemo(() => listPatternFacts(siteswap, startHand), [siteswap, startHand]);
  return (
    <ScrollView nestedScrollEnabled persistentScrollbar contentContainerStyle={styles.facts}>
      {facts.map(({ label, value }) => (
        <View key={label} accessible aria-label={`${label}: ${value}`} style={styles.fact}>
          <Text variant="caption" color="textSecondary">
            {label}
          </Text>
          <Text variant="figure">{value}</Text>
        </View>
      ))}
      <OrbitList siteswap={siteswap} colors={colors} />
    </ScrollView>
  );
}

/** Shows each orbit after a dot for each of its objects. */
function OrbitList({ siteswap, colors }: Omit<PatternDetailsProps, 'startHand'>): ReactNode {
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
    <View accessible aria-label={`Orbits: ${descriptions.join(', ')}`} style={styles.fact}>
      <Text variant="caption" color="textSecondary">
        {formatCount(orbits.length, 'orbit')}
      </Text>
      <View style={styles.orbits}>
        {orbits.map(({ notation, objectColors }, orbitIndex) => (
          <View key={orbitIndex} style={styles.orbit}>
            {objectColors.map((backgroundColor, index) => (
              <View key={index} style={[styles.dot, { backgroundColor }]} />
            ))}
            <Text variant="figure" style={styles.orbitNotation}>
              {notation}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  facts: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'space-evenly',
    columnGap: SPACING.md,
    rowGap: SPACING.xs,
  },
  fact: { flexGrow: 1, maxWidth: '100%' },
  orbits: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md },
  orbit: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 2 },
  orbitNotation: { flexShrink: 1, marginLeft: 2 },
  dot: { width: SPACING.sm, height: SPACING.sm, borderRadius: RADII.pill },
});
