import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADII, SPACING } from '@/theme/metrics';

import { Text } from './text';
import { createThemedStyles } from './theme';

export function Badge({ label }: { label: string }): ReactNode {
  return (
    <View style={useStyles().badge}>
      <Text variant="micro" color="accentText">
        {label}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: {
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
    borderRadius: RADII.pill,
    backgroundColor: colors.accentSurface,
  },
}));
