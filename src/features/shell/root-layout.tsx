import { usePathname } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { StoresContext } from '@/state/stores-context';
import { SheetHost } from '@/ui/sheet-host';
import { ColorSchemeContext, useActiveColorScheme } from '@/ui/theme';
import { useOrientationLock } from '@/ui/use-orientation-lock';

import { RootStack } from './root-stack';
import { ToastHost } from './toast-host';
import { useDisplayFont } from './use-display-font';
import { useLoadedStores } from './use-loaded-stores';

/** Screens that are always dark and that rotate on a phone. */
const STAGE_PATHS = ['/animation', '/autoplay', '/ar', '/snapshot'];

/** `children` are the sheets that any screen can open. */
export function RootLayout({ children }: { children: ReactNode }): ReactNode {
  const isStagePath = STAGE_PATHS.includes(usePathname());
  const systemScheme = useActiveColorScheme();
  const routeColorScheme = isStagePath ? 'dark' : systemScheme;
  const contrastingScheme = routeColorScheme === 'dark' ? 'light' : 'dark';
  const stores = useLoadedStores();
  const isFontReady = useDisplayFont();
  const isReady = stores !== null && isFontReady;

  useOrientationLock(isStagePath);
  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <StoresContext value={stores}>
        <StatusBar style={contrastingScheme} />
        <SheetHost>
          <RootStack routeColorScheme={routeColorScheme} />
          <ColorSchemeContext value={routeColorScheme}>{children}</ColorSchemeContext>
        </SheetHost>
        <ColorSchemeContext value={contrastingScheme}>
          <ToastHost />
        </ColorSchemeContext>
      </StoresContext>
    </GestureHandlerRootView>
  );
}
