import { screen } from '@testing-library/react-native';

import { buildWorkout } from '@test/fixtures/workout';
import { fillField } from '@test/flows/text-field';
import { renderWorkouts } from '@test/flows/workout';
import { pressControl } from '@test/render-app';

let services;

beforeEach(async () => {
  const workout = buildWorkout('2026-03-01T09:00', { patternNotation: '531' });
  ({ services } = await renderWorkouts([workout]));
  await pressControl(/^531/);
});

it('shows a corrected pattern in the history', async () => {
  await pressControl(/^Pattern,/);
  await fillField('Siteswap or name', '432');
  await pressControl('423', 'radio');
  await pressControl('Back');

  expect(screen.getByRole('button', { name: /^423, 10 minutes/ })).toBeOnTheScreen();
});

it('keeps typed notes when the sheet is dismissed', async () => {
  await pressControl(/^Notes/);
  await fillField('How did it go?', ' Windy ');
  await pressControl('Close sheet');

  expect(screen.getByRole('button', { name: 'Notes, Windy' })).toBeOnTheScreen();
});

it('discards typed notes on Cancel', async () => {
  await pressControl(/^Notes/);
  await fillField('How did it go?', 'Windy');
  await pressControl('Cancel');
  await pressControl('Notes, Add a note');

  expect(screen.getByLabelText('How did it go?')).toHaveDisplayValue('');
});

it('keeps the sheet open when it is dismissed with notes over the length limit', async () => {
  await pressControl(/^Notes/);
  await fillField('How did it go?', 'a'.repeat(201));
  await pressControl('Close sheet');

  expect(screen.getByText('Use 200 characters or fewer.')).toBeOnTheScreen();
});

it('explains an invalid catch count', async () => {
  await pressControl(/^Best run/);
  await fillField('Catches', '12.5');

  expect(screen.getByText('Enter a whole number from 1 to 99,999.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Done' })).toBeDisabled();
});

it('keeps the workout when the deletion is cancelled', async () => {
  await pressControl('Delete workout');
  await pressControl('Cancel');
  await pressControl('Back');

  expect(screen.getByRole('button', { name: /^531/ })).toBeOnTheScreen();
});

it('reports a deletion that cannot be stored', async () => {
  services.storage.failingOperation = 'write';
  await pressControl('Delete workout');
  await pressControl('Delete workout');

  expect(screen.getByText('The workout could not be deleted. Try again.')).toBeOnTheScreen();
});
