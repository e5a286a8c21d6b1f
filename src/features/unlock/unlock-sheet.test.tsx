import { act, screen } from '@testing-library/react-native';

import { animatePattern } from '@test/flows/patterns';
import { advanceTime, pressControl, renderApp } from '@test/render-app';

async function animateInFreeTier(notation, storeConditions = {}) {
  const app = await renderApp();
  Object.assign(app.services.purchase, storeConditions);
  await animatePattern(notation);
  return app;
}

test.each([
  ['7', 'The free version goes up to 5 objects. This needs 7.'],
  ['a0', 'The free version throws up to 9. This needs 10, written “a”.'],
])('the sheet names the limit that %s exceeds', async (notation, expectedText) => {
  await animateInFreeTier(notation);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test("a purchase at the store's price continues the interrupted action", async () => {
  const { getPathname } = await animateInFreeTier('7');

  await pressControl('Unlock for £4.99');

  expect(getPathname()).toBe('/animation');
});

test.each(['Not now', 'Close sheet'])('%s cancels the interrupted action', async (buttonName) => {
  const { services, getPathname } = await animateInFreeTier('7');

  await pressControl(buttonName);
  await act(async () => services.purchase.emitOwnership('owned'));

  expect(getPathname()).toBe('/');
});

test.each([
  ['cancelled', /You have not been charged/],
  ['failed', /That did not go through/],
  ['pending', /Payment pending/],
])('a %s payment is explained in the open sheet', async (paymentOutcome, expectedText) => {
  await animateInFreeTier('7', { paymentOutcome });

  await pressControl('Unlock for £4.99');

  expect(screen.getByRole('alert')).toHaveTextContent(expectedText);
});

test('no purchase is offered without a price', async () => {
  await animateInFreeTier('7', { connection: 'offline' });

  expect(screen.getByRole('alert')).toHaveTextContent(/The store cannot be reached/);
  expect(screen.queryByRole('button', { name: /Unlock for/ })).toBeNull();
});

test('Try again loads the price once the store is reachable', async () => {
  const { services } = await animateInFreeTier('7', { connection: 'offline' });
  services.purchase.connection = 'online';

  await pressControl('Try again');

  expect(screen.getByRole('button', { name: 'Unlock for £4.99' })).toBeEnabled();
});

test('an approval that arrives while the sheet is open continues the action', async () => {
  const { services, getPathname } = await animateInFreeTier('7', { paymentOutcome: 'pending' });
  await pressControl('Unlock for £4.99');

  act(() => services.purchase.emitOwnership('owned'));
  await advanceTime();

  expect(getPathname()).toBe('/animation');
});
