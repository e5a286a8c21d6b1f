import type { ErrorBoundaryProps } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useEffect } from 'react';

import { Button } from '@/ui/button';
import { EmptyState, EmptyStateIcon } from '@/ui/empty-state';
import { Screen, ScreenFooter, ScreenScrollView } from '@/ui/screen';
import { Text } from '@/ui/text';

import { useDisplayFont } from './use-display-font';

export function ErrorScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  const isFontReady = useDisplayFont();
  useEffect(() => hideSplashScreen(), []);
  if (!isFontReady) return null;
  return (
    <Screen>
      <ScreenScrollView>
        <EmptyState
          illustration={<EmptyStateIcon icon={TriangleAlert} />}
          title="That was a drop"
          message="Something went wrong in the app. Everything you saved is still there."
        >
          <Text selectable variant="caption" color="textSecondary" align="center" numberOfLines={4}>
            {error.message}
          </Text>
        </EmptyState>
      </ScreenScrollView>
      <ScreenFooter>
        <Button label="Try again" icon={RotateCcw} onPress={retry} />
      </ScreenFooter>
    </Screen>
  );
}
