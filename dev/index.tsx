import '@expo/metro-runtime';

import { Platform } from 'react-native';

import { registerApp } from '@/register-app';

import { redirectBrowserLink } from './browser-link';
import { preventClippedViewScrolling } from './browser-scrolling';
import { DevControls } from './dev-controls';
import { createDevServices } from './dev-services';

if (Platform.OS === 'web') {
  preventClippedViewScrolling();
  redirectBrowserLink();
}

const devServices = createDevServices();

// End-to-end tests and the debugger's console reach the fakes through this global.
Object.assign(globalThis, { devServices });

registerApp(devServices, ({ children }) => (
  <DevControls services={devServices}>{children}</DevControls>
));
