import { launchPurchaseStores } from '@test/launch-purchase-stores';

let app;

beforeEach(async () => {
  jest.useFakeTimers();
  app = await launchPurchaseStores();
});

describe('a purchase', () => {
  test('grants Pro', async () => {
    await app.checkout.purchasePro();

    expect(app.isPro()).toBe(true);
  });

  test('is announced once, although both the event and the call report it', async () => {
    await app.checkout.purchasePro();

    expect(app.toasts.getState().toast).toMatchObject({ id: 0 });
  });

  test('is in storage before it is acknowledged', async () => {
    const storedTexts = [];
    app.purchase.acknowledgePurchase = async () => {
      storedTexts.push(await app.storage.getItem('entitlement'));
    };
    await app.checkout.purchasePro();

    expect(JSON.parse(storedTexts[0]).records).toContainEqual({ name: 'pro', value: true });
  });

  test('grants Pro when storage cannot be written', async () => {
    app.storage.failingOperation = 'write';
    await app.checkout.purchasePro();

    expect(app.isPro()).toBe(true);
  });

  test('opens one payment dialog on a double tap', async () => {
    await Promise.all([app.checkout.purchasePro(), app.checkout.purchasePro()]);

    expect(app.purchase.paymentDialogCount).toBe(1);
  });

  test.each([
    [{ paymentOutcome: 'cancelled' }, 'cancelled'],
    [{ paymentOutcome: 'failed' }, 'failed'],
    [{ paymentOutcome: 'pending' }, 'pending'],
    [{ connection: 'offline' }, 'network'],
    [{ connection: 'unavailable' }, 'unavailable'],
  ])('with %j ends without Pro and with the notice %s', async (conditions, notice) => {
    Object.assign(app.purchase, conditions);
    await app.checkout.purchasePro();

    expect(app.isPro()).toBe(false);
    expect(app.checkout.getState()).toMatchObject({ operation: null, notice });
  });
});

describe('a pending payment', () => {
  beforeEach(() => {
    app.purchase.paymentOutcome = 'pending';
    return app.checkout.purchasePro();
  });

  test('is not acknowledged', () => {
    expect(app.purchase.isAcknowledged).toBe(false);
  });

  test('is still shown after a relaunch', async () => {
    const { checkout } = await launchPurchaseStores(app);

    expect(checkout.getState().notice).toBe('pending');
  });

  test('grants Pro on approval', () => {
    app.purchase.emitOwnership('owned');

    expect(app.isPro()).toBe(true);
  });
});

describe('an unresponsive store', () => {
  beforeEach(() => {
    app.purchase.connection = 'unresponsive';
  });

  test('is awaited for 15 seconds', async () => {
    void app.checkout.purchasePro();
    await jest.advanceTimersByTimeAsync(14_999);

    expect(app.checkout.getState().operation).toBe('purchase');
  });

  test.each([
    ['loadPrice', 'network'],
    ['purchasePro', 'purchase-timeout'],
    ['restorePurchases', 'network'],
  ])('ends %s with the notice %s', async (methodName, notice) => {
    void app.checkout[methodName]();
    await jest.advanceTimersByTimeAsync(15_000);

    expect(app.checkout.getState()).toMatchObject({ operation: null, notice });
  });

  test('still grants Pro when the payment completes after the timeout', async () => {
    void app.checkout.purchasePro();
    await jest.advanceTimersByTimeAsync(60_000);
    app.purchase.emitOwnership('owned');

    expect(app.isPro()).toBe(true);
  });

  test('does not block a restore behind the price query', async () => {
    void app.checkout.loadPrice();
    Object.assign(app.purchase, { connection: 'online', ownershipStatus: 'owned' });
    await app.checkout.restorePurchases();

    expect(app.isPro()).toBe(true);
  });
});

test('a restore without a purchase says that none was found', async () => {
  await app.checkout.restorePurchases();

  expect(app.checkout.getState().notice).toBe('not-found');
});

describe('the launch check', () => {
  test('acknowledges a purchase that an earlier run did not', async () => {
    app.purchase.ownershipStatus = 'owned';
    await launchPurchaseStores(app);

    expect(app.purchase.isAcknowledged).toBe(true);
  });

  test.each([
    [{ connection: 'offline' }, true],
    [{ connection: 'unavailable' }, true],
    [{ connection: 'unresponsive' }, true],
    [{ ownershipStatus: 'unknown' }, true],
    [{ ownershipStatus: 'absent' }, true],
    [{ ownershipStatus: 'revoked' }, false],
  ])('with %j leaves pro %s', async (conditions, expectedPro) => {
    await app.checkout.purchasePro();
    Object.assign(app.purchase, conditions);
    const { isPro } = await launchPurchaseStores(app);

    expect(isPro()).toBe(expectedPro);
  });

  test('removes Pro when the purchase is absent on two launches 24 hours apart', async () => {
    await app.checkout.purchasePro();
    app.purchase.ownershipStatus = 'absent';
    await launchPurchaseStores(app);
    app.clock.offsetMs += 24 * 3_600_000;
    const { isPro } = await launchPurchaseStores(app);

    expect(isPro()).toBe(false);
  });
});
