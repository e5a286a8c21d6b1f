import { SpaceGrotesk_700Bold } from '@expo-google-fonts/space-grotesk/700Bold';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { applyOrientationLock } from '@/components/player/screen-orientation';
import { StoresContext } from '@/state/stores-context';
import { DISPLAY_FONT_FAMILY } from '@/theme/typography';
import { SheetHost } from '@/ui/sheet-host';
import { ColorSchemeContext } from '@/ui/theme';

import { RootStack } from './root-stack';
import { ToastHost } from './toast-host';
import { useLoadedStores } from './use-loaded-stores';
import { useRouteColorScheme } from './use-route-color-scheme';

/** `children` are the sheets that any screen can open. */
export function RootLayout({ children }: { children: ReactNode }): ReactNode {
  const routeColorScheme = useRouteColorScheme();
  const contrastingScheme = routeColorScheme === 'dark' ? 'light' : 'dark';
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
        <StatusBar style={contrastingScheme} />
        <SheetHost>
          <RootStack />
          <ColorSchemeContext value={routeColorScheme}>{children}</ColorSchemeContext>
        </SheetHost>
        <ColorSchemeContext value={contrastingScheme}>
          <ToastHost />
        </ColorSchemeContext>
      </StoresContext>
    </GestureHandlerRootView>
  );
}
