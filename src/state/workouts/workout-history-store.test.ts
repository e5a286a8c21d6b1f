import { createFakeServices } from '@test/fakes/services';
import { buildWorkout, launchWorkoutStores, seedWorkouts } from '@test/fixtures/workout';

const START_TIMES = [
  '2027-01-03T18:00',
  '2027-01-03T09:00',
  '2026-12-30T09:00',
  '2025-06-01T09:00',
];

let services;
let history;

beforeEach(async () => {
  services = createFakeServices();
  services.clock.setCurrentDate(new Date('2027-01-03T20:00'));
  const savedWorkouts = START_TIMES.map((startTime) => buildWorkout(startTime)).reverse();
  await seedWorkouts(services, savedWorkouts);
  history = (await launchWorkoutStores(services)).workouts;
});

function getWorkoutIds() {
  return history.getState().workouts.map(({ id }) => id);
}

it('loads only the months of the last seven days at launch', () => {
  expect(getWorkoutIds()).toEqual(START_TIMES.slice(0, 3));
});

it('lists every month, newest first, after loadAllMonths', async () => {
  await history.loadAllMonths();

  expect(getWorkoutIds()).toEqual(START_TIMES);
});

it('loads older months on a second call after a read failure', async () => {
  const getItem = jest
    .spyOn(services.storage, 'getItem')
    .mockRejectedValue(new Error('read failed'));
  expect(await history.loadAllMonths()).toBe(false);

  getItem.mockRestore();

  expect(await history.loadAllMonths()).toBe(true);
});

it('keeps the stored workouts when adding to a month that is not loaded', async () => {
  await history.addWorkouts([buildWorkout('2025-06-02T09:00')]);

  expect(getWorkoutIds().slice(-2)).toEqual(['2025-06-02T09:00', '2025-06-01T09:00']);
});

it('keeps an edit after a relaunch', async () => {
  await history.updateWorkout(history.getState().workouts[0], { notes: 'Windy' });

  expect((await launchWorkoutStores(services)).workouts.getState().workouts[0].notes).toBe('Windy');
});
