import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { RADII, SPACING } from '@/theme/metrics';
import { SegmentedControl } from '@/ui/segmented-control';
import { Text } from '@/ui/text';
import { createThemedStyles } from '@/ui/theme';

import { formatHeight, HEIGHTS_METERS } from './juggler-height';
import type { JugglerSize } from './use-juggler-size';

/** In points at 100% text size. */
const SWITCH_WIDTH = 248;

/** Between the two sizes neither is selected, and the height shows above the switch. */
export function SizeSwitch({ size }: { size: JugglerSize }): ReactNode {
  const { heightMeters, isLocked, requestHeight } = size;
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const isBetweenSizes = !Object.values(HEIGHTS_METERS).includes(heightMeters);
  const options = [
    { value: String(HEIGHTS_METERS.figurine), label: 'Figurine' },
    { value: String(HEIGHTS_METERS.fullSize), label: isLocked ? 'Full size · Pro' : 'Full size' },
  ];
  return (
    <View style={[styles.container, { width: SWITCH_WIDTH * fontScale }]}>
      {isBetweenSizes && (
        <View style={styles.height}>
          <Text variant="figure" color="accentText" isTabular>
            {`${formatHeight(heightMeters)} tall`}
          </Text>
        </View>
      )}
      <SegmentedControl
        label="Size"
        options={options}
        value={String(heightMeters)}
        onChange={(value) => requestHeight(Number(value))}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    maxWidth: '100%',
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
