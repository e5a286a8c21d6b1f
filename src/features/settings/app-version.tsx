import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/theme/metrics';
import { Text } from '@/ui/text';

import { version } from '../../../package.json';

export function AppVersion(): ReactNode {
  return (
    <Text variant="caption" color="textSecondary" align="center" style={styles.text}>
      Juggling Patterns {version}
    </Text>
  );
}

const styles = StyleSheet.create({
  text: { marginTop: SPACING.md },
});
