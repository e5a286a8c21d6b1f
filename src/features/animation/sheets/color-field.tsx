import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { OBJECT_PALETTE } from '@/domain/simulation';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/theme/metrics';
import { ColorSwatch } from '@/ui/color-swatch';
import { Text } from '@/ui/text';
import { createThemedStyles } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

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

interface PaletteProps extends ColorFieldProps {
  objectIndex: number;
}

function Palette({ colors, objectIndex, onChange }: PaletteProps): ReactNode {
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
      <Touchable
        label="Use for all objects"
        onPress={() => onChange(colors.map(() => objectColor))}
        style={styles.cell}
      >
        <Text variant="label" color="accentText" align="center" maxFontSizeMultiplier={1.3}>
          {'Use\nfor all'}
        </Text>
      </Touchable>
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
  cell: { width: '20%', minHeight: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
}));
