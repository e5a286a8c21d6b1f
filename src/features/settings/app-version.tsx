import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/theme/metrics';
import { Text } from '@/ui/text';

export function AppVersion(): ReactNode {
  return (
    <Text variant="caption" color="textSecondary" align="center" style={styles.text}>
      Juggling Patterns {Constants.expoConfig?.version}
    </Text>
  );
}

const styles = StyleSheet.create({
  text: { marginTop: SPACING.md },
});
