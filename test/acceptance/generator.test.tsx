import { screen } from '@testing-library/react-native';

import { listResultRows } from '@test/flows/generator';
import { advanceTime, pressControl, renderApp } from '@test/render-app';

const SHEET_CLOSE_MS = 400;

async function pressRepeatedly(name, pressCount) {
  for (let index = 0; index < pressCount; index++) await pressControl(name);
}

test('acceptance 5: generating with 6 objects in the free tier opens the unlock sheet and runs no search', async () => {
  await renderApp({ initialUrl: '/generator' });
  await pressRepeatedly('Increase objects', 3);

  await pressControl('Generate');
  expect(screen.getByRole('heading', { name: 'Unlock all features' })).toBeOnTheScreen();

  await pressControl('Close sheet');
  await advanceTime(SHEET_CLOSE_MS);
  expect(
    screen.getByText('The free version goes up to 5 objects. This needs 6.'),
  ).toBeOnTheScreen();
  expect(listResultRows()).toEqual([]);
});

test('acceptance 6: 3 objects, throws up to 5 and periods 1 to 3 list each pattern in one rotation', async () => {
  await renderApp({ initialUrl: '/generator' });
  await pressRepeatedly('Decrease highest throw', 2);
  await pressRepeatedly('Decrease longest period', 2);

  await pressControl('Generate');

  expect(listResultRows()).toEqual(['3', '42', '51', '423', '441', '450', '522', '531']);
});
