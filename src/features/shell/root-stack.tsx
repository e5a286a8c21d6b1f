import { DefaultTheme, Stack, ThemeProvider, useSegments } from 'expo-router';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { useStores } from '@/state/stores-context';
import type { ColorScheme } from '@/theme/colors';
import { ColorSchemeContext, useColors } from '@/ui/theme';

import { StorageFailureBanner } from './storage-failure-banner';

/** Android detaches the screen under a card, which would end the AR session at each snapshot. */
function getPresentation(routeName: string): 'card' | 'transparentModal' {
  return routeName === 'snapshot' && Platform.OS === 'android' ? 'transparentModal' : 'card';
}

export function RootStack({ routeColorScheme }: { routeColorScheme: ColorScheme }): ReactNode {
  const { background } = useColors();
  const insets = useSafeAreaInsets();
  const hasStorageFailure = useStore(useStores().persistence, ({ failure }) => failure !== null);
  // The tab bar shows the storage banner itself, above the tabs.
  const hasTabBar = useSegments()[0] === '(tabs)';
  const hasBanner = hasStorageFailure && !hasTabBar;
  return (
    <ThemeProvider value={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }}>
      <SafeAreaInsetsContext value={hasBanner ? { ...insets, bottom: 0 } : insets}>
        <Stack
          screenOptions={({ route }) => ({
            headerShown: false,
            presentation: getPresentation(route.name),
            animation: route.name === 'active-workout' ? 'slide_from_bottom' : 'default',
          })}
        />
      </SafeAreaInsetsContext>
      {hasBanner && (
        <ColorSchemeContext value={routeColorScheme}>
          <StorageFailureBanner bottomInset={insets.bottom} />
        </ColorSchemeContext>
      )}
    </ThemeProvider>
  );
}
