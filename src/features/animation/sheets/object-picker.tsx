import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ColorSwatch } from '@/ui/color-swatch';

import { getColorName } from './color-names';
import { FieldRow } from './field-row';

interface ObjectPickerProps {
  label: string;
  colors: readonly string[];
  selectedIndex: number | null;
  /** Receives `null` when the selected object is tapped again. */
  onSelect: (objectIndex: number | null) => void;
}

/** One swatch per object, of which at most one is selected. */
export function ObjectPicker({
  label,
  colors,
  selectedIndex,
  onSelect,
}: ObjectPickerProps): ReactNode {
  return (
    <FieldRow label={label}>
      <View role="radiogroup" aria-label={label} style={styles.swatches}>
        {colors.map((color, index) => (
          <ColorSwatch
            key={index}
            label={`Object ${index + 1}, ${getColorName(color)}`}
            color={color}
            isSelected={index === selectedIndex}
            onPress={() => onSelect(index === selectedIndex ? null : index)}
          />
        ))}
      </View>
    </FieldRow>
  );
}

const styles = StyleSheet.create({
  swatches: { flexDirection: 'row', flexWrap: 'wrap' },
});
