import { millisecondsInDay } from 'date-fns/constants';

import { createFakeServices } from '@test/fakes/services';
import { enterForeground, launchStores } from '@test/launch-stores';

import { selectCheckoutNotice } from './checkout-store';

let services;
let stores;

function isPro() {
  return stores.entitlement.getState().value.pro;
}

function getProgress() {
  const state = stores.checkout.getState();
  return { isPro: isPro(), operation: state.operation, notice: selectCheckoutNotice(state) };
}

beforeEach(async () => {
  jest.useFakeTimers();
  services = createFakeServices();
  stores = await launchStores(services);
});

describe('a purchase', () => {
  test('grants Pro', async () => {
    await stores.checkout.purchasePro();

    expect(isPro()).toBe(true);
  });

  test('shows one toast, although both the event and the call report it', async () => {
    const showToast = jest.spyOn(stores.toasts, 'showToast');
    await stores.checkout.purchasePro();

    expect(showToast.mock.calls).toEqual([[{ message: 'All features unlocked' }]]);
  });

  test('is in storage before it is acknowledged', async () => {
    const storedTexts = [];
    services.purchase.acknowledgePurchase = async () => {
      storedTexts.push(await services.storage.getItem('entitlement'));
    };
    await stores.checkout.purchasePro();

    expect(JSON.parse(storedTexts[0]).records).toContainEqual({ name: 'pro', value: true });
  });

  test('grants Pro when storage cannot be written', async () => {
    services.storage.failingOperation = 'write';
    await stores.checkout.purchasePro();

    expect(isPro()).toBe(true);
  });

  test('opens one payment dialog on a double tap', async () => {
    await Promise.all([stores.checkout.purchasePro(), stores.checkout.purchasePro()]);

    expect(services.purchase.paymentDialogCount).toBe(1);
  });

  test.each([
    [{ paymentOutcome: 'cancelled' }, 'cancelled'],
    [{ paymentOutcome: 'failed' }, 'failed'],
    [{ paymentOutcome: 'pending' }, 'pending'],
    [{ connection: 'offline' }, 'network'],
    [{ connection: 'unavailable' }, 'unavailable'],
  ])('with %j ends without Pro and with the notice %s', async (conditions, notice) => {
    Object.assign(services.purchase, conditions);
    await stores.checkout.purchasePro();

    expect(getProgress()).toEqual({ isPro: false, operation: null, notice });
  });
});

describe('a pending payment', () => {
  beforeEach(() => {
    services.purchase.paymentOutcome = 'pending';
    return stores.checkout.purchasePro();
  });

  test('is not acknowledged', () => {
    expect(services.purchase.isAcknowledged).toBe(false);
  });

  test('keeps its notice after a relaunch', async () => {
    stores = await launchStores(services);

    expect(getProgress().notice).toBe('pending');
  });

  test('keeps its notice when the store does not list it, as with Ask to Buy', async () => {
    services.purchase.ownershipStatus = 'unknown';
    await enterForeground(stores);

    expect(getProgress().notice).toBe('pending');
  });

  test('grants Pro on approval', () => {
    services.purchase.emitOwnership('owned');

    expect(getProgress()).toEqual({ isPro: true, operation: null, notice: null });
  });

  test('grants Pro in the foreground after an approval without an event', async () => {
    services.purchase.ownershipStatus = 'owned';
    await enterForeground(stores);

    expect(isPro()).toBe(true);
  });
});

describe('an unresponsive store', () => {
  beforeEach(() => {
    services.purchase.connection = 'unresponsive';
  });

  test('is awaited for 15 seconds', async () => {
    void stores.checkout.purchasePro();
    await jest.advanceTimersByTimeAsync(14_999);

    expect(getProgress().operation).toBe('purchase');
  });

  test.each([
    ['loadPrice', 'network'],
    ['purchasePro', 'purchase-timeout'],
    ['restorePurchases', 'network'],
  ])('ends %s with the notice %s', async (methodName, notice) => {
    void stores.checkout[methodName]();
    await jest.advanceTimersByTimeAsync(15_000);

    expect(getProgress()).toMatchObject({ operation: null, notice });
  });

  test('still grants Pro when the payment completes after the timeout', async () => {
    void stores.checkout.purchasePro();
    await jest.advanceTimersByTimeAsync(60_000);
    services.purchase.emitOwnership('owned');

    expect(isPro()).toBe(true);
  });

  test('does not block a restore behind the price query', async () => {
    void stores.checkout.loadPrice();
    Object.assign(services.purchase, { connection: 'online', ownershipStatus: 'owned' });
    await stores.checkout.restorePurchases();

    expect(isPro()).toBe(true);
  });
});

test('a restore without a purchase ends with the notice not-found', async () => {
  await stores.checkout.restorePurchases();

  expect(getProgress().notice).toBe('not-found');
});

describe('the ownership check', () => {
  test('acknowledges a purchase that an earlier run did not', async () => {
    services.purchase.ownershipStatus = 'owned';
    await launchStores(services);

    expect(services.purchase.isAcknowledged).toBe(true);
  });

  test("keeps a notice when Android's payment dialog returns to the app", async () => {
    Object.assign(services.purchase, { paymentOutcome: 'cancelled', ownershipStatus: 'absent' });
    await stores.checkout.purchasePro();
    await enterForeground(stores);

    expect(getProgress().notice).toBe('cancelled');
  });

  test.each([
    [{ connection: 'offline' }, true],
    [{ connection: 'unavailable' }, true],
    [{ connection: 'unresponsive' }, true],
    [{ ownershipStatus: 'unknown' }, true],
    [{ ownershipStatus: 'absent' }, true],
    [{ ownershipStatus: 'revoked' }, false],
  ])('with %j at launch leaves pro %s', async (conditions, expectedPro) => {
    await stores.checkout.purchasePro();
    Object.assign(services.purchase, conditions);
    stores = await launchStores(services);

    expect(isPro()).toBe(expectedPro);
  });

  test('removes Pro when the purchase is absent on two launches 24 hours apart', async () => {
    await stores.checkout.purchasePro();
    services.purchase.ownershipStatus = 'absent';
    await launchStores(services);
    services.clock.offsetMs += millisecondsInDay;
    stores = await launchStores(services);

    expect(isPro()).toBe(false);
  });
});
