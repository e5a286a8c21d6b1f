import { act, cleanup, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { ServicesContext } from '@/services/services-context';

import { createFakeServices } from './fakes/services';

let isAppMounted = false;

/** `renderRouter` discards pending timers, and with them the job that stops Reanimated's frame loop. */
async function unmountApp() {
  if (!isAppMounted) return;
  isAppMounted = false;
  cleanup();
  await jest.runOnlyPendingTimersAsync();
}

afterEach(unmountApp);

/** Runs the fake timers, animation frames and promises of the next `durationMs`. */
export function advanceTime(durationMs = 0) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders pending updates, then runs the UI jobs of their effects, which fake timers delay by 1 ms. */
async function flushUpdates() {
  await advanceTime(0);
  await advanceTime(1);
}

/** Launches the whole app on fakes, under Jest's fake timers, and waits until storage has loaded. */
export async function renderApp({ services = createFakeServices(), initialUrl = '/' } = {}) {
  const router = renderRouter('src/app', {
    initialUrl,
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  isAppMounted = true;
  await flushUpdates();

  /** Launches again with nothing but what `services` retain, as after a killed process. */
  async function relaunchApp(options = {}) {
    await unmountApp();
    return renderApp({ services, initialUrl, ...options });
  }

  return { services, relaunchApp, getPathname: router.getPathname };
}

/** Presses the control with the accessible `name` and waits for the promises that it starts. */
export async function pressControl(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await flushUpdates();
}
