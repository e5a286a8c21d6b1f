import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/theme/metrics';
import { CONTENT_COLUMN_STYLE } from '@/ui/screen';
import { Text } from '@/ui/text';
import { createThemedStyles } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

const SYMBOL_KEYS = [
  { symbol: '(', label: 'Open pair' },
  { symbol: ',', label: 'Comma' },
  { symbol: 'x', label: 'Crossing x' },
  { symbol: ')', label: 'Close pair' },
  { symbol: '[', label: 'Open multiplex' },
  { symbol: ']', label: 'Close multiplex' },
  { symbol: '*', label: 'Mirror star' },
];

/** A row of the symbols that phone keyboards hide on other pages. Place it last in a `Screen`. */
export function SymbolKeys({ onPress }: { onPress: (symbol: string) => void }): ReactNode {
  const styles = useStyles();
  return (
    // The default action of a pointer would take the focus from the field.
    <View
      role="toolbar"
      aria-label="Notation symbols"
      onPointerDown={(event) => event.preventDefault()}
      style={styles.bar}
    >
      <View style={styles.keys}>
        {SYMBOL_KEYS.map(({ symbol, label }) => (
          <Touchable
            key={symbol}
            label={label}
            onPress={() => onPress(symbol)}
            style={styles.target}
          >
            <View style={styles.key}>
              <Text variant="notation" maxFontSizeMultiplier={1.3}>
                {symbol}
              </Text>
            </View>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  keys: {
    ...CONTENT_COLUMN_STYLE,
    flexDirection: 'row',
    paddingHorizontal: SPACING.xs,
  },
  target: {
    flex: 1,
    height: MIN_TOUCH_SIZE + SPACING.sm,
    paddingHorizontal: 3,
    paddingVertical: 6,
  },
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control - 2,
    backgroundColor: colors.surfaceRaised,
  },
}));
