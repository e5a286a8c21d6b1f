import { screen } from '@testing-library/react-native';

import { createFakeServices } from '@test/fakes/services';
import { renderWorkouts, startAndEndWorkout } from '@test/flows/workout';
import { pressControl } from '@test/render-app';

const START_DATE = new Date('2027-01-08T12:00');
const WORKOUT_ROW_NAME = /^Free practice, 2 minutes, Today, 12:00/;

async function saveTwoMinuteWorkout() {
  const services = createFakeServices();
  services.health.status = 'granted';
  await renderWorkouts([], services);
  services.clock.setCurrentDate(START_DATE);
  await startAndEndWorkout(services, 120);
  await pressControl('Save');
  return services;
}

it('acceptance 10: a saved 2-minute workout is in the history, the health store and the total', async () => {
  const services = await saveTwoMinuteWorkout();

  expect(screen.getByRole('button', { name: WORKOUT_ROW_NAME })).toBeOnTheScreen();
  expect(screen.getByLabelText('Today: 2 min')).toBeOnTheScreen();
  expect(services.health.workouts).toMatchObject([
    { startDate: START_DATE, endDate: new Date('2027-01-08T12:02'), kcal: 9.3 },
  ]);
});

it('acceptance 11: deleting the workout removes it from the app and the health store', async () => {
  const services = await saveTwoMinuteWorkout();

  await pressControl(WORKOUT_ROW_NAME);
  await pressControl('Delete workout');
  await pressControl('Delete workout');

  expect(screen.getByText('No workouts yet')).toBeOnTheScreen();
  expect(screen.getByLabelText('Today: 0 min')).toBeOnTheScreen();
  expect(services.health.workouts).toEqual([]);
});
