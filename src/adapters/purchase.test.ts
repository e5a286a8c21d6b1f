import { EventEmitter } from 'node:events';
import { setImmediate } from 'node:timers/promises';

import { Platform } from 'react-native';

import { createPurchaseService } from './purchase';

// Only the native module is replaced, so expo-iap's own validation and de-duplication run.
jest.mock('expo-iap/build/ExpoIapModule', () => {
  const module = {};
  return {
    __esModule: true,
    default: module,
    getNativeModule: () => module,
    NATIVE_ERROR_CODES: {},
  };
});
const nativeModule = jest.requireMock('expo-iap/build/ExpoIapModule').default;

const isIos = Platform.OS === 'ios';
const OWNED = { status: 'owned', purchasedAt: '2026-03-14T12:00:00.000Z' };

let events;
let service;
let finishTransaction;
let transactionCount = 0;

function createPurchase(fields = {}) {
  const id = `transaction-${++transactionCount}`;
  return {
    id,
    transactionId: id,
    productId: 'pro',
    purchaseState: 'purchased',
    purchaseToken: `token-${id}`,
    transactionDate: Date.parse(OWNED.purchasedAt),
    quantity: 1,
    isAutoRenewing: false,
    ...(isIos ? { store: 'apple' } : { store: 'google', isAcknowledgedAndroid: false }),
    ...fields,
  };
}

function createNativeError(code) {
  return Object.assign(new Error(`Native call rejected with ${code}`), { code });
}

function emitOnRequest(eventName, payload) {
  nativeModule.requestPurchase.mockImplementation(async () => {
    events.emit(eventName, payload);
    return [];
  });
}

beforeEach(() => {
  events = new EventEmitter();
  finishTransaction = jest.fn(async () => true);
  Object.assign(nativeModule, {
    addListener(eventName, listener) {
      events.on(eventName, listener);
      return { remove: () => events.off(eventName, listener) };
    },
    initConnection: jest.fn(async () => true),
    fetchProducts: jest.fn(async () => [
      { id: 'pro', displayPrice: '5,49 €', platform: Platform.OS, type: 'in-app' },
    ]),
    getAvailableItems: jest.fn(async () => []),
    latestTransactionIOS: jest.fn(async () => null),
    syncIOS: jest.fn(async () => true),
    requestPurchase: jest.fn(),
    [isIos ? 'finishTransaction' : 'acknowledgePurchaseAndroid']: finishTransaction,
  });
  service = createPurchaseService();
});

describe('fetchPrice', () => {
  test("returns the store's localized price", async () => {
    await expect(service.fetchPrice()).resolves.toBe('5,49 €');
  });

  test('reports an empty product list as unavailable', async () => {
    nativeModule.fetchProducts.mockResolvedValue([]);

    await expect(service.fetchPrice()).rejects.toMatchObject({ code: 'unavailable' });
  });

  test('reports a refused connection as unavailable', async () => {
    nativeModule.initConnection.mockResolvedValue(false);

    await expect(service.fetchPrice()).rejects.toMatchObject({ code: 'unavailable' });
  });

  test('connects once for concurrent calls', async () => {
    await Promise.all([service.fetchPrice(), service.fetchPrice()]);

    expect(nativeModule.initConnection).toHaveBeenCalledTimes(1);
  });

  test('connects again after a failed connection', async () => {
    nativeModule.initConnection.mockRejectedValueOnce(createNativeError('init-connection'));
    await service.fetchPrice().catch(() => {});

    await expect(service.fetchPrice()).resolves.toBe('5,49 €');
  });
});

describe('purchaseProduct', () => {
  test('resolves from a purchase event', async () => {
    emitOnRequest('purchase-updated', createPurchase());

    await expect(service.purchaseProduct()).resolves.toEqual(OWNED);
  });

  test("resolves from the call's result when no event arrives", async () => {
    nativeModule.requestPurchase.mockResolvedValue(isIos ? createPurchase() : [createPurchase()]);

    await expect(service.purchaseProduct()).resolves.toEqual(OWNED);
  });

  test('removes its listeners after settling', async () => {
    emitOnRequest('purchase-updated', createPurchase());
    await service.purchaseProduct();

    expect(events.eventNames()).toEqual([]);
  });

  describe.each([
    ['user-cancelled', 'cancelled'],
    ['network-error', 'network'],
    ['service-timeout', 'network'],
    ['service-disconnected', 'network'],
    ['service-error', 'network'],
    ['billing-unavailable', 'unavailable'],
    ['iap-not-available', 'unavailable'],
    ['sku-not-found', 'unavailable'],
    ['developer-error', 'failed'],
  ])('%s becomes %s', (nativeCode, code) => {
    test('as an event', async () => {
      emitOnRequest('purchase-error', { code: nativeCode, message: nativeCode });

      await expect(service.purchaseProduct()).rejects.toMatchObject({ code });
    });

    test('as a rejection', async () => {
      nativeModule.requestPurchase.mockRejectedValue(createNativeError(nativeCode));

      await expect(service.purchaseProduct()).rejects.toMatchObject({ code });
    });
  });

  test.each(['deferred-payment', 'pending'])('reports the code %s as pending', async (code) => {
    emitOnRequest('purchase-error', { code, message: code });

    await expect(service.purchaseProduct()).resolves.toEqual({ status: 'pending' });
  });

  test('reports the pending purchase state as pending', async () => {
    emitOnRequest('purchase-updated', createPurchase({ purchaseState: 'pending' }));

    await expect(service.purchaseProduct()).resolves.toEqual({ status: 'pending' });
  });

  test('returns the earlier purchase after already-owned', async () => {
    emitOnRequest('purchase-error', { code: 'already-owned', message: 'Already owned' });
    nativeModule.getAvailableItems.mockResolvedValue([createPurchase()]);

    await expect(service.purchaseProduct()).resolves.toEqual(OWNED);
  });

  test('fails after already-owned when the store lists no purchase', async () => {
    emitOnRequest('purchase-error', { code: 'already-owned', message: 'Already owned' });

    await expect(service.purchaseProduct()).rejects.toMatchObject({ code: 'failed' });
  });
});

describe('subscribeToOwnership', () => {
  async function collectReports(purchase) {
    const reports = [];
    service.subscribeToOwnership((ownership) => reports.push(ownership));
    events.emit('purchase-updated', purchase);
    await setImmediate();
    return reports;
  }

  test('reports a purchase that no call is waiting for', async () => {
    expect(await collectReports(createPurchase())).toEqual([OWNED]);
  });

  test('reports a refund as the store confirms it', async () => {
    const refundedPurchase = createPurchase({ revocationDateIOS: 1 });
    nativeModule.latestTransactionIOS.mockResolvedValue(refundedPurchase);

    expect(await collectReports(refundedPurchase)).toEqual([
      { status: isIos ? 'revoked' : 'absent' },
    ]);
  });

  test('keeps a newer purchase when the refund of an older one is delivered', async () => {
    nativeModule.getAvailableItems.mockResolvedValue([createPurchase()]);

    expect(await collectReports(createPurchase({ revocationDateIOS: 1 }))).toEqual([OWNED]);
  });

  test('ignores another product', async () => {
    expect(await collectReports(createPurchase({ productId: 'other' }))).toEqual([]);
  });
});

describe('acknowledgePurchase', () => {
  test('is not implied by a purchase', async () => {
    emitOnRequest('purchase-updated', createPurchase());
    await service.purchaseProduct();

    expect(finishTransaction).not.toHaveBeenCalled();
  });

  test('finishes a new purchase once, without consuming it', async () => {
    const purchase = createPurchase();
    emitOnRequest('purchase-updated', purchase);
    await service.purchaseProduct();
    await Promise.all([service.acknowledgePurchase(), service.acknowledgePurchase()]);

    expect(finishTransaction.mock.calls).toEqual([
      isIos ? [purchase, false] : [purchase.purchaseToken],
    ]);
  });

  test.each([
    { state: 'unacknowledged', fields: {}, callCount: 1 },
    { state: 'acknowledged', fields: { isAcknowledgedAndroid: true }, callCount: 0 },
    { state: 'pending', fields: { purchaseState: 'pending' }, callCount: 0 },
  ])('finishes a listed $state purchase $callCount times', async ({ fields, callCount }) => {
    nativeModule.getAvailableItems.mockResolvedValue([createPurchase(fields)]);
    await service.fetchOwnership();
    await service.acknowledgePurchase();

    expect(finishTransaction).toHaveBeenCalledTimes(callCount);
  });
});

describe('fetchOwnership', () => {
  test('reports a listed purchase', async () => {
    nativeModule.getAvailableItems.mockResolvedValue([createPurchase()]);

    await expect(service.fetchOwnership()).resolves.toEqual(OWNED);
  });

  test('never prompts for sign-in', async () => {
    await service.fetchOwnership();

    expect(nativeModule.syncIOS).not.toHaveBeenCalled();
  });

  test('rejects when the query fails', async () => {
    nativeModule.getAvailableItems.mockRejectedValue(createNativeError('service-error'));

    await expect(service.fetchOwnership()).rejects.toMatchObject({ code: 'network' });
  });

  test('treats an empty list as unknown while offline', async () => {
    nativeModule.fetchProducts.mockRejectedValue(createNativeError('network-error'));
    nativeModule.latestTransactionIOS.mockRejectedValue(createNativeError('sku-not-found'));

    await expect(service.fetchOwnership()).resolves.toEqual({ status: 'unknown' });
  });

  test('treats an empty list from a reachable store as absent on Android only', async () => {
    await expect(service.fetchOwnership()).resolves.toEqual({
      status: isIos ? 'unknown' : 'absent',
    });
  });

  test('reads a refund from the latest transaction on iOS only', async () => {
    nativeModule.latestTransactionIOS.mockResolvedValue(createPurchase({ revocationDateIOS: 1 }));

    await expect(service.fetchOwnership()).resolves.toEqual({
      status: isIos ? 'revoked' : 'absent',
    });
  });
});

describe('restorePurchases', () => {
  test('returns the listed purchase', async () => {
    nativeModule.getAvailableItems.mockResolvedValue([createPurchase()]);

    await expect(service.restorePurchases()).resolves.toEqual(OWNED);
  });

  test('reports a rejection without a store code as a network error', async () => {
    const nativeMethod = isIos ? nativeModule.syncIOS : nativeModule.getAvailableItems;
    nativeMethod.mockRejectedValue(createNativeError('ERR_UNEXPECTED'));

    await expect(service.restorePurchases()).rejects.toMatchObject({ code: 'network' });
  });

  test('synchronizes with the App Store on iOS only', async () => {
    await service.restorePurchases();

    expect(nativeModule.syncIOS).toHaveBeenCalledTimes(isIos ? 1 : 0);
  });
});
