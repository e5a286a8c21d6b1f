import { fireEvent, screen } from '@testing-library/react-native';

import { pressControl } from '@test/render-app';
import { buildWorkout } from '@test/workout-fixtures';
import { renderWorkouts } from '@test/workout-flows';

beforeEach(async () => {
  await renderWorkouts([buildWorkout('2026-03-01T09:00', { patternNotation: '531' })]);
  await pressControl(/^531/);
});

it('shows a corrected pattern in the history', async () => {
  await pressControl(/^Pattern,/);
  fireEvent.changeText(screen.getByLabelText('Siteswap or name'), '432');
  await pressControl('423', 'radio');
  await pressControl('Back');

  expect(screen.getByRole('button', { name: /^423, 10 minutes/ })).toBeOnTheScreen();
});

it('keeps typed notes when the sheet is dismissed', async () => {
  await pressControl(/^Notes/);
  fireEvent.changeText(screen.getByLabelText('How did it go?'), ' Windy ');
  await pressControl('Close sheet');

  expect(screen.getByRole('button', { name: 'Notes, Windy' })).toBeOnTheScreen();
});

it('explains an invalid catch count', async () => {
  await pressControl(/^Best run/);
  fireEvent.changeText(screen.getByLabelText('Catches'), '12.5');

  expect(screen.getByText('Enter a whole number from 1 to 99,999.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Done' })).toBeDisabled();
});

it('keeps the workout when the deletion is cancelled', async () => {
  await pressControl('Delete workout');
  await pressControl('Cancel');
  await pressControl('Back');

  expect(screen.getByRole('button', { name: /^531/ })).toBeOnTheScreen();
});
