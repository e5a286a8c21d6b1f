import { screen } from '@testing-library/react-native';

import { enterText } from '../flows/patterns';
import { pressControl, renderApp } from '../render-app';

test('acceptance 2: 432 reports its collision and offers 423 first', async () => {
  await renderApp();

  await enterText('432');

  expect(screen.getByText('Collision at beat 2')).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: /^Use / })[0]).toHaveTextContent('423');
});

test('acceptance 2: the first suggestion for 432 plays with 3 objects', async () => {
  await renderApp();
  await enterText('432');

  await pressControl('Use 423');
  await pressControl('Animate');

  expect(screen.getByRole('img', { name: 'Juggler throwing 423' })).toBeOnTheScreen();
  expect(screen.getByText(/3 balls/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
});

test('acceptance 3: 33 4 is invalid with a reason, and Animate is disabled', async () => {
  await renderApp();

  await enterText('33 4');

  expect(screen.getByText('Average is not a whole number')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Animate' })).toBeDisabled();
});
