import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Insets } from '@/scene';
import { SPACING } from '@/theme/metrics';
import { Button } from '@/ui/button';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { ColorSchemeContext } from '@/ui/theme';
import { useAnnouncement } from '@/ui/use-announcement';

const MESSAGE = 'The juggler could not be drawn';

interface SceneFailureProps {
  insets: Insets;
  onRetry: () => void;
}

export function SceneFailure({ insets, onRetry }: SceneFailureProps): ReactNode {
  useAnnouncement(MESSAGE);
  return (
    <ColorSchemeContext value="dark">
      <View style={[styles.container, insets]}>
        <Icon icon={CircleAlert} color="textSecondary" size={28} />
        <Text variant="bodyStrong" align="center" maxFontSizeMultiplier={1.4}>
          {MESSAGE}
        </Text>
        <Button
          label="Try again"
          icon={RotateCw}
          variant="secondary"
          size="small"
          onPress={onRetry}
        />
      </View>
    </ColorSchemeContext>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
  },
});
