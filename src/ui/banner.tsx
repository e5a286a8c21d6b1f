import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { type StyleProp, useWindowDimensions, View, type ViewStyle } from 'react-native';

import { RADII, SPACING } from '@/theme/metrics';

import { Button } from './button';
import { Icon } from './icon';
import { Text } from './text';
import { createThemedStyles } from './theme';
import { useAnnouncement } from './use-announcement';

/** At 100% text size. With less width for the labels, the action moves below them. */
const MIN_LABELS_WIDTH = 180;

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
  const { fontScale } = useWindowDimensions();
  useAnnouncement(tone === 'error' ? `${title}. ${message}` : undefined);
  return (
    <View style={[styles.banner, styles[tone], style]}>
      <Icon icon={icon} color={tone === 'error' ? 'error' : 'accentText'} />
      <View style={styles.content}>
        <View
          accessible
          role="alert"
          style={[styles.labels, { flexBasis: MIN_LABELS_WIDTH * fontScale }]}
        >
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="caption" color="textSecondary">
            {message}
          </Text>
        </View>
        {action && <Button variant="text" size="small" {...action} />}
      </View>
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
    borderRadius: RADII.card,
  },
  info: { backgroundColor: colors.surfaceRaised },
  error: { backgroundColor: colors.errorSurface },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
  },
  labels: { flexGrow: 1, flexShrink: 1 },
}));
