import { createFakeServices } from '@test/fakes/services';
import { buildWorkout, seedWorkouts } from '@test/fixtures/workout';
import { advanceTime, renderApp } from '@test/render-app';

/** Longer than the debounce of the first widget update. */
const LAUNCH_DURATION_MS = 500;

const mockEvaluatedModules = [];
jest.mock('gifenc', () => mockEvaluatedModules.push('gifenc'));
jest.mock('react-native-qrcode-svg', () => mockEvaluatedModules.push('react-native-qrcode-svg'));
jest.mock('@/scene/glb/build-glb', () => mockEvaluatedModules.push('build-glb'));

test('a launch evaluates neither the GIF encoder, the QR library nor the GLB exporter', async () => {
  await renderApp();
  await advanceTime(LAUNCH_DURATION_MS);

  expect(mockEvaluatedModules).toEqual([]);
});

test('a launch reads only the recent month of the workout history', async () => {
  const services = createFakeServices();
  services.clock.setCurrentDate(new Date('2027-03-20T18:00'));
  services.health.status = 'granted';
  const workouts = ['2027-03-19T09:00', '2027-02-19T09:00'].map((startTime) =>
    buildWorkout(startTime, { healthSampleId: 'sample' }),
  );
  await seedWorkouts(services, workouts);
  const getItem = jest.spyOn(services.storage, 'getItem');

  await renderApp({ services });
  await advanceTime(LAUNCH_DURATION_MS);

  const monthKeys = getItem.mock.calls.flat().filter((key) => key.startsWith('workouts/'));
  expect(monthKeys).toEqual(['workouts/2027-03']);
});
