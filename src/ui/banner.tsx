import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { RADII, SPACING } from '@/theme/metrics';

import { Button } from './button';
import { Icon } from './icon';
import { Text } from './text';
import { createThemedStyles } from './theme';

interface BannerProps {
  icon: LucideIcon;
  title: string;
  message: string;
  tone?: 'info' | 'error';
  action?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
}

/** A notice that stays until its cause is gone. */
export function Banner({
  icon,
  title,
  message,
  tone = 'info',
  action,
  style,
}: BannerProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.banner, styles[tone], style]}>
      <Icon icon={icon} color={tone === 'error' ? 'error' : 'accentText'} />
      <View accessible role="alert" aria-live="polite" style={styles.labels}>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="caption" color="textSecondary">
          {message}
        </Text>
      </View>
      {action && <Button variant="text" size="small" style={styles.action} {...action} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADII.button,
  },
  info: { backgroundColor: colors.surfaceRaised },
  error: { backgroundColor: colors.errorSurface },
  labels: { flex: 1 },
  action: { maxWidth: '35%' },
}));
