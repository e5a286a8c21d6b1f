import { screen } from '@testing-library/react-native';

import { buildWorkout } from '@test/fixtures/workout';
import { fillField } from '@test/flows/text-field';
import { advanceClock, renderWorkouts, startAndEndWorkout } from '@test/flows/workout';
import { pressControl, renderApp } from '@test/render-app';

it('shows the elapsed time and the energy', async () => {
  const { services } = await renderWorkouts();
  await pressControl('Start');
  await advanceClock(services, 900);

  expect(screen.getByRole('timer')).toHaveTextContent('15:00');
  expect(screen.getByLabelText('Estimated energy: 70 kcal')).toBeOnTheScreen();
});

it('stops the timer between Pause and Resume', async () => {
  const { services } = await renderWorkouts();
  await pressControl('Start');
  await pressControl('Pause');
  await advanceClock(services, 600);
  await pressControl('Resume');
  await advanceClock(services, 5);

  expect(screen.getByRole('timer')).toHaveTextContent('0:05');
});

it('starts with the pattern of the previous workout', async () => {
  await renderWorkouts([buildWorkout('2027-01-07T09:00', { patternNotation: '441' })]);
  await pressControl('Start');

  expect(screen.getByRole('img', { name: 'Preview of 441' })).toBeOnTheScreen();
});

it('is reachable from another tab after a relaunch', async () => {
  const { relaunchApp } = await renderWorkouts();
  await pressControl('Start');
  await relaunchApp({ initialUrl: '/favorites' });
  await pressControl('Open workout, running');

  expect(screen.getByRole('button', { name: 'End' })).toBeOnTheScreen();
});

it('explains why a workout under 30 seconds cannot be saved', async () => {
  const { services } = await renderWorkouts();
  await startAndEndWorkout(services, 18);

  expect(screen.getByText(/at least 30 seconds.*12 more seconds/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

it('saves the shortened duration of a workout that was left running', async () => {
  const { services } = await renderWorkouts();
  await startAndEndWorkout(services, 9 * 3600);
  await pressControl('Shorten');
  await fillField('Minutes', '25');
  await pressControl('Done');
  await pressControl('Save');

  expect(screen.getByLabelText('Today: 25 min')).toBeOnTheScreen();
});

it('marks a best run that exceeds the personal best', async () => {
  const { services } = await renderWorkouts([
    buildWorkout('2025-01-07T09:00', { patternNotation: '441', bestRunCatches: 40 }),
  ]);
  await startAndEndWorkout(services, 60);
  await pressControl(/^Best run/);
  await fillField('Catches', '41');
  await pressControl('Done');

  expect(
    screen.getByRole('button', { name: 'Best run, 41 catches, personal best' }),
  ).toBeOnTheScreen();
});

it('records nothing after a confirmed Discard', async () => {
  const { services } = await renderWorkouts();
  await startAndEndWorkout(services, 60);
  await pressControl('Discard');
  await pressControl('Discard workout');

  expect(screen.getByText('No workouts yet')).toBeOnTheScreen();
  expect(services.health.workouts).toEqual([]);
});

describe('a save that cannot be stored', () => {
  let services;

  beforeEach(async () => {
    ({ services } = await renderWorkouts());
    await startAndEndWorkout(services, 60);
    services.storage.failingOperation = 'write';
    await pressControl('Save');
  });

  it('is reported', () => {
    expect(screen.getByText(/The workout could not be saved/)).toBeOnTheScreen();
  });

  it('succeeds on a second attempt', async () => {
    services.storage.failingOperation = 'none';
    await pressControl('Save');

    expect(screen.getByLabelText('Today: 1 min')).toBeOnTheScreen();
  });
});

it('navigates to the Workouts tab when no workout is active', async () => {
  const { getPathname } = await renderApp({ initialUrl: '/active-workout' });

  expect(getPathname()).toBe('/workouts');
});
