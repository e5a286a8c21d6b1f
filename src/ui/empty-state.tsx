import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme/metrics';

import { IconTile } from './icon-tile';
import { Text } from './text';

const ICON_TILE_SIZE = 88;

interface EmptyStateProps {
  /** A pattern thumbnail or an `EmptyStateIcon`. */
  illustration: ReactNode;
  title: string;
  message: string;
  /** Buttons for what to do next. */
  children?: ReactNode;
}

export function EmptyState({ illustration, title, message, children }: EmptyStateProps): ReactNode {
  return (
    <View style={styles.container}>
      {illustration}
      <View style={styles.labels}>
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </View>
      {children}
    </View>
  );
}

export function EmptyStateIcon({ icon }: { icon: LucideIcon }): ReactNode {
  return <IconTile icon={icon} size={ICON_TILE_SIZE} />;
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    padding: SPACING.lg,
  },
  labels: { maxWidth: 320, gap: SPACING.xs },
});
