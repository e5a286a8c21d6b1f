import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { OBJECT_PALETTE } from '@/domain/simulation';
import { RADII, SPACING } from '@/theme/metrics';
import { Button } from '@/ui/button';
import { ColorSwatch } from '@/ui/color-swatch';
import { createThemedStyles } from '@/ui/theme';

import { getColorName } from './color-names';
import { ObjectPicker } from './object-picker';

interface ColorFieldProps {
  colors: readonly string[];
  onChange: (colors: string[]) => void;
}

/** Shows each object's color. Tapping one opens the palette for that object. */
export function ColorField({ colors, onChange }: ColorFieldProps): ReactNode {
  const [objectIndex, setObjectIndex] = useState<number | null>(null);
  return (
    <>
      <ObjectPicker
        label="Colours"
        colors={colors}
        selectedIndex={objectIndex}
        onSelect={setObjectIndex}
      />
      {objectIndex !== null && objectIndex < colors.length && (
        <Palette colors={colors} objectIndex={objectIndex} onChange={onChange} />
      )}
    </>
  );
}

function Palette({
  colors,
  objectIndex,
  onChange,
}: ColorFieldProps & { objectIndex: number }): ReactNode {
  const styles = useStyles();
  const objectColor = colors[objectIndex];
  return (
    <View
      role="radiogroup"
      aria-label={`Colour of object ${objectIndex + 1}`}
      style={styles.palette}
    >
      {OBJECT_PALETTE.map((paletteColor) => (
        <View key={paletteColor} style={styles.cell}>
          <ColorSwatch
            label={getColorName(paletteColor)}
            color={paletteColor}
            isSelected={paletteColor === objectColor.toUpperCase()}
            onPress={() =>
              onChange(colors.map((color, index) => (index === objectIndex ? paletteColor : color)))
            }
          />
        </View>
      ))}
      <View style={styles.cell}>
        <Button
          label="All"
          accessibilityLabel="Use this colour for all objects"
          variant="text"
          size="small"
          onPress={() => onChange(colors.map(() => objectColor))}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  palette: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: SPACING.xs,
    padding: SPACING.sm,
    borderRadius: RADII.card,
    backgroundColor: colors.background,
  },
  cell: { width: '20%', alignItems: 'center' },
}));
