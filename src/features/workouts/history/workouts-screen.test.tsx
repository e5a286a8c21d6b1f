import { screen } from '@testing-library/react-native';

import { createFakeServices } from '@test/fakes/services';
import { buildWorkout } from '@test/fixtures/workout';
import { renderWorkouts } from '@test/flows/workout';
import { advanceTime, pressControl } from '@test/render-app';

const FIVE_WORKOUTS = [5, 6, 7, 8, 9].map((hour) => buildWorkout(`2027-01-08T0${hour}:00`));

function getRows() {
  return screen.queryAllByRole('button', { name: /kcal/ });
}

function renderWithHealthStatus(status) {
  const services = createFakeServices();
  services.health.status = status;
  return renderWorkouts([], services);
}

describe('free tier', () => {
  it('lists three workouts', async () => {
    await renderWorkouts(FIVE_WORKOUTS);

    expect(getRows()).toHaveLength(3);
  });

  it('includes the hidden workouts in the total', async () => {
    await renderWorkouts(FIVE_WORKOUTS);

    expect(screen.getByLabelText('Today: 50 min')).toBeOnTheScreen();
  });

  it('shows the hidden workouts after a purchase', async () => {
    await renderWorkouts(FIVE_WORKOUTS);
    await pressControl(/^2 earlier workouts/);
    await pressControl(/^Unlock for/);

    expect(getRows()).toHaveLength(5);
  });
});

it('shows a streak that extends into an old month', async () => {
  const days = Array.from({ length: 45 }, (_, index) => new Date(2027, 0, 8 - index, 9));
  await renderWorkouts(days.map((day) => buildWorkout(day.toISOString())));

  expect(screen.getByText('45-day streak')).toBeOnTheScreen();
});

it('marks only the workout with the personal best', async () => {
  await renderWorkouts([
    buildWorkout('2027-01-08T09:00', { patternNotation: '531', bestRunCatches: 20 }),
    buildWorkout('2027-01-07T09:00', { patternNotation: '315', bestRunCatches: 86 }),
  ]);

  expect(screen.getByRole('button', { name: /personal best/ })).toHaveAccessibleName(/86 catches/);
});

it('resets the total at midnight', async () => {
  await renderWorkouts(FIVE_WORKOUTS);
  await advanceTime(12 * 60 * 60 * 1000);

  expect(screen.getByLabelText('Today: 0 min')).toBeOnTheScreen();
  expect(
    screen.getByRole('img', { name: /Friday 50 minutes, Saturday 0 minutes$/ }),
  ).toBeOnTheScreen();
});

describe('health banner', () => {
  it('is shown when the health store is unavailable', async () => {
    await renderWithHealthStatus('unavailable');

    expect(screen.getByText('Workouts stay in this app')).toBeOnTheScreen();
  });

  it('offers the system settings after a refusal', async () => {
    const { services } = await renderWithHealthStatus('undetermined');
    services.health.promptResult = 'denied';
    await pressControl('Connect');

    expect(screen.getByRole('button', { name: 'Turn on' })).toBeOnTheScreen();
  });

  it('disappears when Connect is granted', async () => {
    await renderWithHealthStatus('undetermined');
    await pressControl('Connect');

    expect(screen.queryByRole('alert')).toBeNull();
  });
});
