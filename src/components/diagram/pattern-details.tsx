import { type ReactNode, useMemo } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import {
  countStartingObjects,
  findGroundTransitions,
  type Hand,
  isPrime,
  removeRepetitions,
  type Siteswap,
} from '@/domain/siteswap';
import { SPACING } from '@/theme/metrics';
import { Figure } from '@/ui/figure';

import { OrbitList } from './orbit-list';
import { MAX_PANEL_FONT_SCALE } from './panel-layout';

interface PatternDetailsProps {
  siteswap: Siteswap;
  startHand: Hand;
  colors: readonly string[];
}

export function PatternDetails({ siteswap, startHand, colors }: PatternDetailsProps): ReactNode {
  const facts = useMemo(
    () => [...listGeneralFacts(siteswap, startHand), ...listTransitionFacts(siteswap)],
    [siteswap, startHand],
  );
  return (
    <ScrollView nestedScrollEnabled persistentScrollbar contentContainerStyle={styles.grid}>
      {facts.map(({ label, value, spokenValue, column }) => (
        <Figure
          key={label}
          variant="figure"
          label={label}
          value={value}
          spokenValue={spokenValue}
          maxFontSizeMultiplier={MAX_PANEL_FONT_SCALE}
          style={[styles.cell, columnStyles[column]]}
        />
      ))}
      <OrbitList siteswap={siteswap} colors={colors} />
    </ScrollView>
  );
}

interface PatternFact {
  readonly label: string;
  readonly value: string;
  readonly spokenValue?: string;
  readonly column: keyof typeof columnStyles;
}

function listGeneralFacts(siteswap: Siteswap, startHand: Hand): PatternFact[] {
  return [
    createStartFact(siteswap, startHand),
    { label: 'State', value: siteswap.isGroundState ? 'Ground' : 'Excited', column: 'medium' },
    { label: 'Period', value: String(siteswap.period), column: 'narrow' },
    {
      label: 'Prime',
      value: isPrime(removeRepetitions(siteswap)) ? 'Yes' : 'No',
      column: 'narrow',
    },
  ];
}

function createStartFact(siteswap: Siteswap, startHand: Hand): PatternFact {
  const counts = countStartingObjects(siteswap);
  // A left-hand start mirrors the pattern.
  const rightCount = startHand === 'right' ? counts.right : counts.left;
  const leftCount = siteswap.objectCount - rightCount;
  return {
    label: 'Start with',
    value: `${rightCount} R · ${leftCount} L`,
    spokenValue: `${rightCount} right, ${leftCount} left`,
    column: 'wide',
  };
}

function listTransitionFacts(siteswap: Siteswap): PatternFact[] {
  const transitions = findGroundTransitions(siteswap);
  if (!transitions) return [];
  const { entry, rotation, exit } = transitions;
  const baseName = siteswap.objectCount % 2 === 1 ? 'cascade' : 'fountain';
  const rotationText = rotation === siteswap.notation ? '' : ` into ${rotation}`;
  return [
    { label: `From ${baseName}`, value: (entry || 'Direct') + rotationText, column: 'wide' },
    { label: `To ${baseName}`, value: exit || 'Direct', column: 'medium' },
  ];
}

/** Each row starts with a wide and a medium column, so that the rows align. */
const columnStyles = StyleSheet.create({
  wide: { minWidth: '32%' },
  medium: { minWidth: '27%' },
  narrow: { minWidth: '20%' },
});

const styles = StyleSheet.create({
  grid: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'space-evenly',
    rowGap: 2,
  },
  cell: { maxWidth: '100%', paddingRight: SPACING.sm },
});
