import '@expo/metro-runtime';

import { registerApp } from '@/register-app';

import { DevControls } from './dev-controls';
import { createDevServices } from './dev-services';

const devServices = createDevServices();

// End-to-end tests and the debugger's console reach the fakes through this global.
Object.assign(globalThis, { devServices });

registerApp(devServices, ({ children }) => (
  <DevControls services={devServices}>{children}</DevControls>
));
