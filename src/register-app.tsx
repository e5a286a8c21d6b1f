import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { type ComponentType, Fragment, type ReactNode } from 'react';

import type { Services } from '@/services/services';
import { ServicesContext } from '@/services/services-context';

/** Starts the app with `services`. `Wrapper` lets an entry point draw its own controls around it. */
export function registerApp(
  services: Services,
  Wrapper: ComponentType<{ children: ReactNode }> = Fragment,
): void {
  const routeContext = require.context('./app');

  function App(): ReactNode {
    return (
      <ServicesContext value={services}>
        <Wrapper>
          <ExpoRoot context={routeContext} />
        </Wrapper>
      </ServicesContext>
    );
  }

  void preventAutoHideAsync();
  registerRootComponent(App);
}
