import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { DEFAULT_EXTRA_OPTIONS, type GeneratorQuery, listAllowedThrows } from '@/domain/generator';
import { formatCount } from '@/domain/text';
import type { ResultCountStore } from '@/state/result-count-store';
import { useStores } from '@/state/stores-context';
import { SPACING } from '@/theme/metrics';
import { Button } from '@/ui/button';
import { SegmentedControl } from '@/ui/segmented-control';
import { Sheet } from '@/ui/sheet';
import { SwitchRow } from '@/ui/switch-row';
import { Text } from '@/ui/text';

import { describeExtraOptions } from './generator-text';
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
}

export function MoreOptionsSheet({ query, isOpen, onClose }: MoreOptionsSheetProps): ReactNode {
  const { changeQuery, getResultCountStore } = useStores().generator;
  const throwValues = listAllowedThrows({ ...query, excludedThrows: [] });
  const resetButton = (
    <Button
      label="Reset"
      variant="text"
      size="small"
      isDisabled={describeExtraOptions(query).length === 0}
      onPress={() => changeQuery(DEFAULT_EXTRA_OPTIONS)}
    />
  );
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title="More options" accessory={resetButton}>
      <SegmentedControl
        label="Rhythm"
        options={RHYTHM_OPTIONS}
        value={query.rhythm}
        onChange={(rhythm) => changeQuery({ rhythm })}
      />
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
      <OptionGroup title="Leave out">
        <ThrowPicker
          label="Leave out"
          values={throwValues}
          selectedValues={query.excludedThrows}
          onChange={(excludedThrows) => changeQuery({ excludedThrows })}
        />
      </OptionGroup>
      <SheetFooter countStore={getResultCountStore(query)} onDone={onClose} />
    </Sheet>
  );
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

interface SheetFooterProps {
  countStore: ResultCountStore;
  onDone: () => void;
}

function SheetFooter({ countStore, onDone }: SheetFooterProps): ReactNode {
  const { count, isComplete } = useStore(countStore);
  return (
    <View style={styles.footer}>
      <View style={styles.footerColumn}>
        <Text variant="figure" isTabular={!isComplete}>
          {formatCount(count, 'pattern')}
        </Text>
        {!isComplete && (
          <Text variant="caption" color="textSecondary">
            Still counting
          </Text>
        )}
      </View>
      <Button label="Done" onPress={onDone} style={styles.footerColumn} />
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.sm },
  footer: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingTop: SPACING.sm },
  footerColumn: { flex: 1 },
});
