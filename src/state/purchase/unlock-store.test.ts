import { launchStores } from '@test/launch-stores';

let unlock;
let checkout;

beforeEach(async () => {
  jest.useFakeTimers();
  ({ unlock, checkout } = await launchStores());
});

test('usage within the limits is allowed without the sheet', async () => {
  await expect(unlock.requestAccess({ objectCount: 5, maxThrow: 9 })).resolves.toBe(true);
  expect(unlock.getState().isOpen).toBe(false);
});

test('usage over a limit opens the sheet with that limit', () => {
  void unlock.requestAccess({ objectCount: 3, maxThrow: 11 });

  expect(unlock.getState()).toEqual({
    isOpen: true,
    limit: { name: 'maxThrow', requestedValue: 11 },
  });
});

test('closing the sheet refuses the request', async () => {
  const request = unlock.requestAccess({ favoriteCount: 6 });
  unlock.closeSheet();

  await expect(request).resolves.toBe(false);
});

test('a purchase closes the sheet', async () => {
  unlock.openSheet();
  await checkout.purchasePro();

  expect(unlock.getState().isOpen).toBe(false);
});

test('a purchase continues only the latest of two requests', async () => {
  const requests = [
    unlock.requestAccess({ objectCount: 6 }),
    unlock.requestAccess({ objectCount: 6 }),
  ];
  await checkout.purchasePro();

  await expect(Promise.all(requests)).resolves.toEqual([false, true]);
});

test('Pro is allowed over every limit', async () => {
  await checkout.purchasePro();

  await expect(unlock.requestAccess({ objectCount: 15, favoriteCount: 1000 })).resolves.toBe(true);
});
