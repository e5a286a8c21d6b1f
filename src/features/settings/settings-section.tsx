import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme/metrics';
import { SectionHeader } from '@/ui/section-header';

interface SettingsSectionProps {
  title: string;
  children: ReactNode;
}

export function SettingsSection({ title, children }: SettingsSectionProps): ReactNode {
  return (
    <View style={styles.section}>
      <SectionHeader title={title} />
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: SPACING.sm },
  content: { gap: SPACING.md },
});
