import { Platform } from 'react-native';

import { createFakeServices } from '../fakes/services';
import { seedWorkouts } from '../fixtures/workout';
import { advanceTime, pressControl, renderApp } from '../render-app';

/** Opens the Workouts tab at noon on Friday 8 January 2027. */
export async function renderWorkouts(workouts = [], services = createFakeServices()) {
  jest.useFakeTimers();
  if (Platform.OS === 'android') services.health.displayName = 'Health Connect';
  services.clock.setCurrentDate(new Date('2027-01-08T12:00'));
  await seedWorkouts(services, workouts);
  return renderApp({ services, initialUrl: '/workouts' });
}

/** Moves the clock by `seconds`, running only the timers of the last second. */
export async function advanceClock(services, seconds) {
  services.clock.offsetMs += (seconds - 1) * 1000;
  await advanceTime(1000);
}

export async function startAndEndWorkout(services, activeSeconds) {
  await pressControl('Start');
  services.clock.offsetMs += activeSeconds * 1000;
  await pressControl('End');
}
