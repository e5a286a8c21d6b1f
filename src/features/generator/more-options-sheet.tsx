import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { DEFAULT_EXTRA_OPTIONS, type GeneratorQuery, listAllowedThrows } from '@/domain/generator';
import { useStores } from '@/state/stores-context';
import { SPACING } from '@/theme/metrics';
import { Button } from '@/ui/button';
import { SegmentedControl } from '@/ui/segmented-control';
import { Sheet } from '@/ui/sheet';
import { SwitchRow } from '@/ui/switch-row';
import { Text } from '@/ui/text';

import { describeExtraOptions, formatShowResultsLabel } from './generator-text';
import { ThrowPicker } from './throw-picker';

const RHYTHM_OPTIONS = [
  { value: 'async', label: 'Alternating' },
  { value: 'sync', label: 'Synchronous' },
] as const;

const MULTIPLEX_OPTIONS = [
  { value: '1', label: 'Off' },
  { value: '2', label: 'Up to 2' },
  { value: '3', label: 'Up to 3' },
];

interface MoreOptionsSheetProps {
  query: GeneratorQuery;
  isOpen: boolean;
  onClose: () => void;
  onShowResults: () => void;
}

export function MoreOptionsSheet(props: MoreOptionsSheetProps): ReactNode {
  const { query, isOpen, onClose, onShowResults } = props;
  const { changeQuery } = useStores().generator;
  const throwValues = listAllowedThrows({ ...query, excludedThrows: [] });
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title="More options"
      accessory={<ShowResultsButton query={query} onPress={onShowResults} />}
    >
      <OptionGroup title="Rhythm">
        <SegmentedControl
          label="Rhythm"
          options={RHYTHM_OPTIONS}
          value={query.rhythm}
          onChange={(rhythm) => changeQuery({ rhythm })}
        />
      </OptionGroup>
      <OptionGroup title="Multiplex" description="Objects thrown from one hand at once">
        <SegmentedControl
          label="Multiplex"
          options={MULTIPLEX_OPTIONS}
          value={String(query.maxMultiplexSize)}
          onChange={(size) => changeQuery({ maxMultiplexSize: Number(size) })}
        />
      </OptionGroup>
      <SwitchRow
        label="Prime only"
        description="Not made up of shorter patterns"
        value={query.primeOnly}
        onChange={(primeOnly) => changeQuery({ primeOnly })}
      />
      <OptionGroup title="Must include">
        <ThrowPicker
          label="Must include"
          values={throwValues}
          selectedValues={query.requiredThrows}
          onChange={(requiredThrows) => changeQuery({ requiredThrows })}
        />
      </OptionGroup>
      <OptionGroup title="Exclude">
        <ThrowPicker
          label="Exclude"
          values={throwValues}
          selectedValues={query.excludedThrows}
          onChange={(excludedThrows) => changeQuery({ excludedThrows })}
        />
      </OptionGroup>
      <Button
        label="Reset these options"
        variant="text"
        size="small"
        isDisabled={describeExtraOptions(query).length === 0}
        onPress={() => changeQuery(DEFAULT_EXTRA_OPTIONS)}
      />
    </Sheet>
  );
}

interface ShowResultsButtonProps {
  query: GeneratorQuery;
  onPress: () => void;
}

/** A separate component, so that a running count does not render the whole sheet. */
function ShowResultsButton({ query, onPress }: ShowResultsButtonProps): ReactNode {
  const label = useStore(useStores().generator.getResultCountStore(query), formatShowResultsLabel);
  return <Button label={label} size="small" onPress={onPress} />;
}

interface OptionGroupProps {
  title: string;
  description?: string;
  children: ReactNode;
}

function OptionGroup({ title, description, children }: OptionGroupProps): ReactNode {
  return (
    <View style={styles.group}>
      <View>
        <Text>{title}</Text>
        {description ? (
          <Text variant="caption" color="textSecondary">
            {description}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.sm, paddingTop: SPACING.xs },
});
