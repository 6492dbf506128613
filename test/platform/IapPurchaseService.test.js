import { readFileSync } from 'node:fs';
import path from 'node:path';
import { Platform } from 'react-native';
import { resetListenerState } from 'react-native-iap';

import { IapPurchaseService } from '../../src/platform/IapPurchaseService';
import { NativeStore } from '../support/NativeStore';

const mockStore = new NativeStore();

jest.mock('react-native-nitro-modules', () => ({ NitroModules: { createHybridObject: () => mockStore } }));

function createPurchase(fields = {}) {
  return {
    id: '1001',
    productId: 'pro_unlock',
    transactionId: '1001',
    transactionDate: 1_800_000_000_000,
    purchaseToken: 'token',
    purchaseState: 'purchased',
    store: Platform.OS === 'ios' ? 'apple' : 'google',
    quantity: 1,
    isAutoRenewing: false,
    ...fields,
  };
}

function createProduct(id) {
  return {
    id,
    title: 'Pro',
    description: 'Pro',
    type: 'in-app',
    platform: Platform.OS,
    displayPrice: '9,99 €',
  };
}

function createService(platform) {
  jest.replaceProperty(Platform, 'OS', platform);
  return new IapPurchaseService();
}

beforeEach(() => {
  mockStore.reset();
  resetListenerState();
  // The library logs each store error.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  jest.spyOn(console, 'warn').mockImplementation(() => {});
});

afterEach(() => jest.restoreAllMocks());

describe.each(['ios', 'android'])('on %s', (platform) => {
  let service;

  beforeEach(() => {
    service = createService(platform);
  });

  it("returns the store's localized price", async () => {
    mockStore.products = [createProduct('pro_unlock')];

    expect(await service.loadProduct()).toEqual({ displayPrice: '9,99 €' });
  });

  it('returns no product if the store does not offer it', async () => {
    expect(await service.loadProduct()).toBeNull();
  });

  it.each(['initConnection', 'fetchProducts'])('returns no product if %s fails', async (methodName) => {
    mockStore.products = [createProduct('pro_unlock')];
    mockStore.errorCodeByMethod[methodName] = 'network-error';

    expect(await service.loadProduct()).toBeNull();
  });

  it('requests the one-time product and succeeds on the purchase event', async () => {
    mockStore.onRequest = () => mockStore.emitPurchase(createPurchase());

    expect(await service.purchase()).toBe('success');
    const request =
      platform === 'ios' ? { apple: { sku: 'pro_unlock' } } : { google: { skus: ['pro_unlock'] } };
    expect(mockStore.requests).toEqual([{ type: 'in-app', ...request }]);
  });

  it('finishes a purchase as non-consumable, after notifying the subscriber', async () => {
    const finishedCounts = [];
    service.subscribeToPurchases(() => finishedCounts.push(mockStore.finishedTransactions.length));

    mockStore.emitPurchase(createPurchase());

    expect(finishedCounts).toEqual([0]);
    expect(mockStore.finishedTransactions).toEqual([
      platform === 'ios'
        ? { ios: { transactionId: '1001' } }
        : { android: { purchaseToken: 'token', isConsumable: false } },
    ]);
  });

  it('succeeds even if finishing the transaction fails', async () => {
    mockStore.errorCodeByMethod.finishTransaction = 'network-error';
    mockStore.onRequest = () => mockStore.emitPurchase(createPurchase());

    expect(await service.purchase()).toBe('success');
  });

  it.each([
    ['user-cancelled', 'cancelled'],
    ['deferred-payment', 'pending'],
    ['pending', 'pending'],
    ['network-error', 'unavailable'],
    ['service-error', 'unavailable'],
    ['service-disconnected', 'unavailable'],
    ['service-timeout', 'unavailable'],
    ['billing-unavailable', 'unavailable'],
    ['init-connection', 'unavailable'],
    ['not-prepared', 'unavailable'],
    ['iap-not-available', 'unavailable'],
    ['item-unavailable', 'unavailable'],
    ['sku-not-found', 'unavailable'],
    ['purchase-error', 'refused'],
    ['transaction-validation-failed', 'refused'],
    ['developer-error', 'refused'],
    ['unknown', 'refused'],
  ])('maps the error event %s to %s', async (code, expectedResult) => {
    mockStore.onRequest = () => mockStore.emitError(code);

    expect(await service.purchase()).toBe(expectedResult);
  });

  it('maps a rejected request by its error code', async () => {
    mockStore.errorCodeByMethod.requestPurchase = 'user-cancelled';

    expect(await service.purchase()).toBe('cancelled');
  });

  it('sends no request without a connection', async () => {
    mockStore.errorCodeByMethod.initConnection = 'init-connection';

    expect(await service.purchase()).toBe('unavailable');
    expect(mockStore.requests).toEqual([]);
  });

  it.each(['already-owned', 'duplicate-purchase'])(
    'succeeds on %s if the store confirms ownership',
    async (code) => {
      mockStore.purchases = [createPurchase()];
      mockStore.onRequest = () => mockStore.emitError(code);

      expect(await service.purchase()).toBe('success');
    },
  );

  it('does not succeed on already-owned if the store lists no purchase', async () => {
    mockStore.onRequest = () => mockStore.emitError('already-owned');

    expect(await service.purchase()).toBe('refused');
  });

  it('does not take an earlier error for the outcome of a purchase', async () => {
    mockStore.emitError('init-connection');
    mockStore.onRequest = () => mockStore.emitPurchase(createPurchase());

    expect(await service.purchase()).toBe('success');
  });

  it('ignores a purchase of another product', () => {
    const listener = jest.fn();
    service.subscribeToPurchases(listener);

    mockStore.emitPurchase(createPurchase({ productId: 'other' }));

    expect(listener).not.toHaveBeenCalled();
  });

  it('stops notifying after unsubscribe', () => {
    const listener = jest.fn();
    service.subscribeToPurchases(listener)();

    mockStore.emitPurchase(createPurchase());

    expect(listener).not.toHaveBeenCalled();
  });

  it.each([
    ['owned', [{}]],
    ['pending', [{ purchaseState: 'pending' }]],
    ['notOwned', []],
    ['notOwned', [{ productId: 'other' }]],
  ])('reports %s for the purchases %j', async (expectedEntitlement, purchases) => {
    mockStore.purchases = purchases.map(createPurchase);

    expect(await service.getEntitlement()).toBe(expectedEntitlement);
  });

  it.each(['initConnection', 'getAvailablePurchases'])(
    'reports unavailable, not notOwned, if %s fails',
    async (methodName) => {
      mockStore.errorCodeByMethod[methodName] = 'service-error';

      expect(await service.getEntitlement()).toBe('unavailable');
    },
  );

  it('restores an owned product', async () => {
    mockStore.purchases = [createPurchase()];

    expect(await service.restore()).toBe('owned');
  });

  it('reports a failed restore as unavailable', async () => {
    mockStore.errorCodeByMethod.getAvailablePurchases = 'network-error';

    expect(await service.restore()).toBe('unavailable');
  });
});

describe('App Store', () => {
  it('prompts for credentials on restore, but not on an entitlement check', async () => {
    const service = createService('ios');

    await service.getEntitlement();
    expect(mockStore.syncCount).toBe(0);
    await service.restore();
    expect(mockStore.syncCount).toBe(1);
  });

  it('reports a dismissed credentials prompt as cancelled', async () => {
    mockStore.errorCodeByMethod.syncIOS = 'user-cancelled';

    expect(await createService('ios').restore()).toBe('cancelled');
  });

  it('finds the product of the StoreKit configuration file', async () => {
    const filePath = path.join(__dirname, '../../ios/ColorBlocks/Products.storekit');
    const { products } = JSON.parse(readFileSync(filePath, 'utf8'));
    const service = createService('ios');
    mockStore.products = products
      .filter(({ type }) => type === 'NonConsumable')
      .map(({ productID }) => createProduct(productID));

    expect(await service.loadProduct()).not.toBeNull();
  });
});

describe('Google Play', () => {
  it('neither announces nor acknowledges a pending purchase', async () => {
    const service = createService('android');
    const listener = jest.fn();
    service.subscribeToPurchases(listener);
    mockStore.onRequest = () => mockStore.emitPurchase(createPurchase({ purchaseState: 'pending' }));

    expect(await service.purchase()).toBe('pending');
    expect(listener).not.toHaveBeenCalled();
    expect(mockStore.finishedTransactions).toEqual([]);
  });

  it.each([
    [false, 1],
    [true, 0],
  ])(
    'with isAcknowledgedAndroid %s, a check acknowledges %i purchases',
    async (isAcknowledgedAndroid, expectedCount) => {
      const service = createService('android');
      mockStore.purchases = [createPurchase({ isAcknowledgedAndroid })];

      await service.getEntitlement();

      expect(mockStore.finishedTransactions).toHaveLength(expectedCount);
    },
  );
});
