import { type ReactNode, useMemo, useRef } from 'react';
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
  const scrollRef = useRef<ScrollView>(null);
  const facts = useMemo(
    () => [...listGeneralFacts(siteswap, startHand), ...listTransitionFacts(siteswap)],
    [siteswap, startHand],
  );
  return (
    <ScrollView
      ref={scrollRef}
      nestedScrollEnabled
      persistentScrollbar
      // iOS has no persistent scrollbar to show that the facts overflow.
      onContentSizeChange={() => scrollRef.current?.flashScrollIndicators()}
      contentContainerStyle={styles.grid}
    >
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
  const label = `From ${siteswap.objectCount % 2 === 1 ? 'cascade' : 'fountain'} and back`;
  if (siteswap.isGroundState) {
    const value = rotation === siteswap.notation ? 'Direct' : `Direct, as ${rotation}`;
    return [{ label, value, column: 'double' }];
  }
  const value = `${entry} → ${rotation} → ${exit}`;
  const spokenValue = `${entry} into ${rotation}, then ${exit}`;
  return [{ label, value, spokenValue, column: 'double' }];
}

/** `double` spans `wide` and `medium`, so that the rows align. */
const columnStyles = StyleSheet.create({
  double: { minWidth: '59%' },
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
