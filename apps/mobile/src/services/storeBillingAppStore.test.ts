import type { StoreKitModule, StoreKitTransaction } from '../../modules/store-billing';
import { createTestDevice, type TestDevice } from '../../test/testDevice';
import { PRODUCT_IDS } from '../domain/billing/products';
import type { Billing } from '../types/billing';
import { createStoreBilling } from './storeBilling';
import { createAppStoreGateway } from './storeBillingAppStore';

const EXPIRES_AT = '2028-01-09T10:00:00.000Z';
const YEARLY_PRODUCT = { id: PRODUCT_IDS.yearly, displayPrice: '29,99 €', price: 29.99 };
const YEARLY_TRANSACTION = {
  isVerified: true,
  id: '2000000001',
  productId: PRODUCT_IDS.yearly,
  isRevoked: false,
  isUpgraded: false,
  expirationTimeMs: Date.parse(EXPIRES_AT),
} as const;
const UNVERIFIED_TRANSACTION = { isVerified: false, reason: 'invalidSignature' } as const;

let device: TestDevice;
let storeKit: jest.Mocked<StoreKitModule>;
let billing: Billing;

beforeEach(() => {
  device = createTestDevice();
  storeKit = {
    getProducts: jest.fn().mockResolvedValue([YEARLY_PRODUCT]),
    purchaseProduct: jest.fn(),
    getCurrentEntitlements: jest.fn().mockResolvedValue([]),
    getUnfinishedTransactions: jest.fn().mockResolvedValue([]),
    finishTransaction: jest.fn().mockResolvedValue(undefined),
    syncPurchases: jest.fn().mockResolvedValue(undefined),
    addListener: jest.fn().mockReturnValue({ remove: jest.fn() }),
  };
  billing = createStoreBilling(createAppStoreGateway(storeKit), device.services);
});

function mockPurchase(transaction: StoreKitTransaction): void {
  storeKit.purchaseProduct.mockResolvedValue({ status: 'success', transaction });
  storeKit.getUnfinishedTransactions.mockResolvedValue([transaction]);
}

async function emitTransactionUpdate(): Promise<void> {
  storeKit.addListener.mock.lastCall?.[1]();
  await jest.runAllTimersAsync();
}

test('getProducts returns the store price and the product type', async () => {
  expect(await billing.getProducts()).toEqual([{ ...YEARLY_PRODUCT, type: 'yearly' }]);
});

describe('purchase', () => {
  test('grants and finishes a verified transaction', async () => {
    mockPurchase(YEARLY_TRANSACTION);

    expect(await billing.purchase(PRODUCT_IDS.yearly)).toMatchObject({
      status: 'purchased',
      entitlement: { premium: true, productType: 'yearly', expiresAt: EXPIRES_AT },
    });
    expect(storeKit.finishTransaction).toHaveBeenCalledWith(YEARLY_TRANSACTION.id);
  });

  test('rejects an unverified transaction and does not finish it', async () => {
    mockPurchase(UNVERIFIED_TRANSACTION);

    await expect(billing.purchase(PRODUCT_IDS.yearly)).rejects.toThrow('invalidSignature');
    await billing.getEntitlement();

    expect(storeKit.finishTransaction).not.toHaveBeenCalled();
  });

  test.each(['pending', 'cancelled'] as const)('returns the status %s', async (status) => {
    storeKit.purchaseProduct.mockResolvedValue({ status });
    expect(await billing.purchase(PRODUCT_IDS.yearly)).toEqual({ status });
  });
});

describe('getEntitlement', () => {
  test.each(['isRevoked', 'isUpgraded'])('ignores a transaction with %s set', async (fieldName) => {
    storeKit.getCurrentEntitlements.mockResolvedValue([
      { ...YEARLY_TRANSACTION, [fieldName]: true },
    ]);
    expect(await billing.getEntitlement()).toMatchObject({ premium: false });
  });

  test('rejects when the only transaction is unverified', async () => {
    storeKit.getCurrentEntitlements.mockResolvedValue([UNVERIFIED_TRANSACTION]);
    await expect(billing.getEntitlement()).rejects.toThrow('verification failed');
  });

  test('does not call AppStore.sync', async () => {
    await billing.getEntitlement();
    expect(storeKit.syncPurchases).not.toHaveBeenCalled();
  });

  test('grants a cached transaction while offline', async () => {
    device.setOnline(false);
    storeKit.getCurrentEntitlements.mockResolvedValue([YEARLY_TRANSACTION]);
    expect(await billing.getEntitlement()).toMatchObject({ premium: true });
  });

  test('rejects an empty transaction list while offline', async () => {
    device.setOnline(false);
    await expect(billing.getEntitlement()).rejects.toThrow('offline');
  });

  test('rejects an empty transaction list when the store is unreachable', async () => {
    storeKit.getProducts.mockRejectedValue(new Error('networkError'));
    await expect(billing.getEntitlement()).rejects.toThrow('networkError');
  });
});

describe('restore', () => {
  test('reads the entitlements after AppStore.sync', async () => {
    storeKit.syncPurchases.mockImplementation(async () => {
      storeKit.getCurrentEntitlements.mockResolvedValue([YEARLY_TRANSACTION]);
    });
    expect(await billing.restore()).toMatchObject({ premium: true, productType: 'yearly' });
  });

  test('rejects when AppStore.sync fails', async () => {
    storeKit.syncPurchases.mockRejectedValue(new Error('networkError'));
    await expect(billing.restore()).rejects.toThrow('networkError');
  });
});

describe('a transaction update', () => {
  const listener = jest.fn();

  beforeEach(() => void billing.subscribe(listener));

  test('reports and finishes an approved purchase', async () => {
    storeKit.getCurrentEntitlements.mockResolvedValue([YEARLY_TRANSACTION]);
    storeKit.getUnfinishedTransactions.mockResolvedValue([YEARLY_TRANSACTION]);

    await emitTransactionUpdate();

    expect(listener).toHaveBeenCalledWith(expect.objectContaining({ premium: true }));
    expect(storeKit.finishTransaction).toHaveBeenCalledWith(YEARLY_TRANSACTION.id);
  });

  test('reports nothing when the query fails', async () => {
    storeKit.getCurrentEntitlements.mockRejectedValue(new Error('systemError'));
    await emitTransactionUpdate();
    expect(listener).not.toHaveBeenCalled();
  });

  test('does not report a stale response after a newer one', async () => {
    storeKit.getCurrentEntitlements
      .mockImplementationOnce(() => new Promise((resolve) => setTimeout(resolve, 1000, [])))
      .mockResolvedValueOnce([YEARLY_TRANSACTION]);

    await Promise.all([emitTransactionUpdate(), emitTransactionUpdate()]);

    expect(listener.mock.calls.map(([entitlement]) => entitlement.premium)).toEqual([true, true]);
  });
});
