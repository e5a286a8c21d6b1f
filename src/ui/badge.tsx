import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADII, SPACING } from '@/theme/metrics';

import { Text } from './text';
import { createThemedStyles } from './theme';

interface BadgeProps {
  label: string;
  tone?: 'accent' | 'neutral';
}

export function Badge({ label, tone = 'accent' }: BadgeProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.badge, styles[tone]]}>
      <Text variant="micro" color={tone === 'accent' ? 'accentText' : 'textSecondary'}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: { paddingHorizontal: SPACING.sm, paddingVertical: 3, borderRadius: RADII.pill },
  accent: { backgroundColor: colors.accentSurface },
  neutral: { backgroundColor: colors.surfaceRaised },
}));
