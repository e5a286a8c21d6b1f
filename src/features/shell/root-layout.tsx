import { SpaceGrotesk_700Bold } from '@expo-google-fonts/space-grotesk/700Bold';
import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect } from 'react';
import { Platform } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { applyOrientationLock } from '@/components/player/screen-orientation';
import { StoresContext } from '@/state/stores-context';
import { DISPLAY_FONT_FAMILY } from '@/theme/typography';
import { SheetHost } from '@/ui/sheet-host';
import { ColorSchemeContext, useColors } from '@/ui/theme';

import { ToastHost } from './toast-host';
import { useLoadedStores } from './use-loaded-stores';
import { useRouteColorScheme } from './use-route-color-scheme';

/** Android detaches the screen under a card, which would end the AR session at each snapshot. */
function getPresentation(routeName: string): 'card' | 'transparentModal' {
  return routeName === 'snapshot' && Platform.OS === 'android' ? 'transparentModal' : 'card';
}

/** `children` are the sheets that any screen can open. */
export function RootLayout({ children }: { children: ReactNode }): ReactNode {
  const colors = useColors();
  const routeColorScheme = useRouteColorScheme();
  const stores = useLoadedStores();
  const [isFontLoaded, fontError] = useFonts({ [DISPLAY_FONT_FAMILY]: SpaceGrotesk_700Bold });
  const isReady = stores !== null && (isFontLoaded || fontError !== null);

  useEffect(() => applyOrientationLock(), []);
  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <StoresContext value={stores}>
        <StatusBar style={routeColorScheme === 'dark' ? 'light' : 'dark'} />
        <SheetHost>
          <Stack
            screenOptions={({ route }) => ({
              headerShown: false,
              contentStyle: { backgroundColor: colors.background },
              presentation: getPresentation(route.name),
            })}
          />
          <ColorSchemeContext value={routeColorScheme}>{children}</ColorSchemeContext>
        </SheetHost>
        <ColorSchemeContext value="dark">
          <ToastHost />
        </ColorSchemeContext>
      </StoresContext>
    </GestureHandlerRootView>
  );
}
