import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatValue } from '@/domain/siteswap';
import { SPACING } from '@/theme/metrics';
import { Chip } from '@/ui/chip';

interface ThrowPickerProps {
  /** Starts each throw's label for screen readers. */
  label: string;
  values: readonly number[];
  selectedValues: readonly number[];
  onChange: (selectedValues: number[]) => void;
}

export function ThrowPicker({
  label,
  values,
  selectedValues,
  onChange,
}: ThrowPickerProps): ReactNode {
  function toggleValue(toggledValue: number): void {
    onChange(
      selectedValues.includes(toggledValue)
        ? selectedValues.filter((value) => value !== toggledValue)
        : [...selectedValues, toggledValue],
    );
  }

  return (
    <View style={styles.chips}>
      {values.map((value) => (
        <Chip
          key={value}
          role="checkbox"
          label={formatValue(value)}
          accessibilityLabel={`${label} ${value}`}
          isNotation
          isSelected={selectedValues.includes(value)}
          onPress={() => toggleValue(value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
