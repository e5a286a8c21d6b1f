import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADII, SPACING } from '@/theme/metrics';
import { SegmentedControl } from '@/ui/segmented-control';
import { Text } from '@/ui/text';
import { createThemedStyles } from '@/ui/theme';

import { formatHeight, HEIGHTS_METERS } from './juggler-height';

const SWITCH_WIDTH = 232;

const OPTIONS = [
  { value: String(HEIGHTS_METERS.figurine), label: 'Figurine' },
  { value: String(HEIGHTS_METERS.fullSize), label: 'Full size' },
];

interface SizeSwitchProps {
  heightMeters: number;
  onChange: (heightMeters: number) => void;
}

/** Between the two sizes neither is selected, and the height shows above the switch. */
export function SizeSwitch({ heightMeters, onChange }: SizeSwitchProps): ReactNode {
  const styles = useStyles();
  const isBetweenSizes = !Object.values(HEIGHTS_METERS).includes(heightMeters);
  return (
    <View style={styles.container}>
      {isBetweenSizes && (
        <View style={styles.height}>
          <Text variant="figure" color="accentText" isTabular>
            {`${formatHeight(heightMeters)} tall`}
          </Text>
        </View>
      )}
      <SegmentedControl
        label="Size"
        options={OPTIONS}
        value={String(heightMeters)}
        onChange={(value) => onChange(Number(value))}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    width: SWITCH_WIDTH,
    alignSelf: 'center',
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
  height: {
    alignSelf: 'center',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
    backgroundColor: colors.surfaceRaised,
  },
}));
