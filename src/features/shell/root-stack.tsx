import { DefaultTheme, Stack, ThemeProvider, useSegments } from 'expo-router';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useColors } from '@/ui/theme';

import { StorageFailureBanner } from './storage-failure-banner';

/** Android detaches the screen under a card, which would end the AR session at each snapshot. */
function getPresentation(routeName: string): 'card' | 'transparentModal' {
  return routeName === 'snapshot' && Platform.OS === 'android' ? 'transparentModal' : 'card';
}

export function RootStack(): ReactNode {
  const { background } = useColors();
  const insets = useSafeAreaInsets();
  // The tab bar shows the storage banner itself, above the tabs.
  const hasTabBar = useSegments()[0] === '(tabs)';
  return (
    <ThemeProvider value={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }}>
      <Stack
        screenOptions={({ route }) => ({
          headerShown: false,
          presentation: getPresentation(route.name),
          animation: route.name === 'active-workout' ? 'slide_from_bottom' : 'default',
        })}
      />
      {!hasTabBar && <StorageFailureBanner bottomInset={insets.bottom} />}
    </ThemeProvider>
  );
}
