import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '@/services/services-context';
import { SPACING } from '@/theme/metrics';
import { Card } from '@/ui/card';
import { IconTile } from '@/ui/icon-tile';
import { NavigationBar } from '@/ui/navigation-bar';
import { Screen, ScreenScrollView } from '@/ui/screen';
import { Text } from '@/ui/text';

import { listPrivacyTopics } from './privacy-topics';

export function PrivacyScreen(): ReactNode {
  const { health } = useServices();
  return (
    <Screen>
      <NavigationBar title="Privacy" />
      <ScreenScrollView reachesBottomEdge>
        <View style={styles.introduction}>
          <IconTile icon={ShieldCheck} size={64} isHighlighted />
          <Text variant="title" align="center">
            Your juggling is yours
          </Text>
          <Text color="textSecondary" align="center">
            The app has no account, adverts, analytics or server. It collects nothing about you.
          </Text>
        </View>
        {listPrivacyTopics(health.displayName).map(({ icon, title, paragraphs }) => (
          <Card key={title}>
            <View style={styles.topicHeader}>
              <IconTile icon={icon} />
              <Text role="heading" variant="heading" style={styles.topicTitle}>
                {title}
              </Text>
            </View>
            {paragraphs.map((paragraph) => (
              <Text key={paragraph} color="textSecondary">
                {paragraph}
              </Text>
            ))}
          </Card>
        ))}
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { alignItems: 'center', gap: SPACING.sm, padding: SPACING.md },
  topicHeader: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  topicTitle: { flex: 1 },
});
