import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { ServicesContext } from '@/services/services-context';

import { createFakeServices } from './fakes/services';

/** Runs the fake timers, animation frames and promises of the next `durationMs`. */
export function advanceTime(durationMs = 0) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Launches the whole app on fakes, under Jest's fake timers, and waits until storage has loaded. */
export async function renderApp({ services = createFakeServices(), initialUrl = '/' } = {}) {
  const router = renderRouter('src/app', {
    initialUrl,
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  await advanceTime();

  /** Launches again with nothing but what `services` retain, as after a killed process. */
  function relaunchApp(options = {}) {
    router.unmount();
    return renderApp({ services, initialUrl, ...options });
  }

  return { services, relaunchApp, getPathname: router.getPathname };
}

/** Presses the control with the accessible `name` and waits for the promises that it starts. */
export async function pressControl(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}
