import Lock from 'lucide-react-native/icons/lock';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { type GeneratorQuery, QUERY_RANGES } from '@/domain/generator';
import { useIsLocked } from '@/state/purchase/use-is-locked';
import { useStores } from '@/state/stores-context';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme/metrics';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { RowChevron } from '@/ui/row-chevron';
import { Stepper } from '@/ui/stepper';
import { SwitchRow } from '@/ui/switch-row';
import { Text } from '@/ui/text';
import { Touchable } from '@/ui/touchable';

import { describeExtraOptions } from './generator-text';
import { MoreOptionsSheet } from './more-options-sheet';

const STEPPERS = [
  { field: 'objectCount', label: 'Objects', range: QUERY_RANGES.objectCount },
  { field: 'maxThrow', label: 'Highest throw', range: QUERY_RANGES.maxThrow },
  { field: 'periodMin', label: 'Shortest period', range: QUERY_RANGES.period },
  { field: 'periodMax', label: 'Longest period', range: QUERY_RANGES.period },
] as const;

/** In a narrower window, a stepper needs tighter padding to fit two digits. */
const MIN_REGULAR_WIDTH = 360;

interface QueryFormProps {
  query: GeneratorQuery;
  onGenerate: () => void;
}

export function QueryForm({ query, onGenerate }: QueryFormProps): ReactNode {
  const { changeQuery } = useStores().generator;
  const isLocked = useIsLocked(query);
  const isNarrow = useWindowDimensions().width < MIN_REGULAR_WIDTH;
  return (
    <Card style={[styles.card, isNarrow && styles.narrowCard]}>
      <View style={styles.steppers}>
        {STEPPERS.map(({ field, label, range }) => (
          <Stepper
            key={field}
            label={label}
            value={query[field]}
            {...range}
            onChange={(value) => changeQuery({ [field]: value })}
            style={[styles.stepper, isNarrow && styles.narrowStepper]}
          />
        ))}
      </View>
      <View style={styles.options}>
        <SwitchRow
          label="Exclude 0 and 2"
          description="No empty hands or holds"
          value={query.excludeZeroTwo}
          onChange={(excludeZeroTwo) => changeQuery({ excludeZeroTwo })}
        />
        <SwitchRow
          label="Ground state only"
          description="No entry throws needed"
          value={query.groundOnly}
          onChange={(groundOnly) => changeQuery({ groundOnly })}
        />
        <MoreOptionsRow query={query} onGenerate={onGenerate} />
      </View>
      <Button label="Generate" icon={isLocked ? Lock : Sparkles} onPress={onGenerate} />
    </Card>
  );
}

function MoreOptionsRow({ query, onGenerate }: QueryFormProps): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const phrases = describeExtraOptions(query);

  function showResults(): void {
    setIsSheetOpen(false);
    onGenerate();
  }

  return (
    <>
      <Touchable
        label={['More options', ...phrases].join(', ')}
        pressEffect="opacity"
        onPress={() => setIsSheetOpen(true)}
        style={styles.moreOptions}
      >
        <View style={styles.moreOptionsLabels}>
          <Text>More options</Text>
          {phrases.length > 0 && (
            <Text variant="caption" color="textSecondary">
              {phrases.join(' · ')}
            </Text>
          )}
        </View>
        <RowChevron />
      </Touchable>
      <MoreOptionsSheet
        query={query}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        onShowResults={showResults}
      />
    </>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.md, gap: SPACING.sm },
  narrowCard: { padding: SPACING.sm },
  steppers: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  stepper: { flexBasis: '40%', flexGrow: 1, justifyContent: 'space-between' },
  narrowStepper: { paddingHorizontal: SPACING.xs, paddingBottom: SPACING.xs },
  options: { gap: SPACING.xs, paddingHorizontal: SPACING.xs },
  moreOptions: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  moreOptionsLabels: { flex: 1 },
});
