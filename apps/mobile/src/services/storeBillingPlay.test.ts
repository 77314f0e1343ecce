import type { PlayBillingModule, PlayOffer, PlayPurchase } from '../../modules/store-billing';
import { createTestDevice } from '../../test/testDevice';
import { PRODUCT_IDS } from '../domain/billing/products';
import type { Billing, ProductType } from '../types/billing';
import { createStoreBilling } from './storeBilling';
import { createPlayGateway } from './storeBillingPlay';

function createOffer(type: ProductType, price: number, offerId: string | null = null): PlayOffer {
  return {
    productId: PRODUCT_IDS[type],
    offerId,
    offerToken: `${offerId ?? type}-offer-token`,
    formattedPrice: `₹${price}`,
    priceAmountMicros: price * 1_000_000,
  };
}

function createPurchase(type: ProductType, overrides: Partial<PlayPurchase> = {}): PlayPurchase {
  return {
    productId: PRODUCT_IDS[type],
    purchaseToken: `${type}-purchase-token`,
    state: 'purchased',
    isAcknowledged: false,
    isSuspended: false,
    ...overrides,
  };
}

const OFFERS = [
  createOffer('monthly', 199),
  createOffer('yearly', 499, 'discount'),
  createOffer('yearly', 999),
  createOffer('lifetime', 2499),
];

let playBilling: jest.Mocked<PlayBillingModule>;
let ownedPurchases: PlayPurchase[];
let billing: Billing;

function createBilling(): Billing {
  return createStoreBilling(createPlayGateway(playBilling), createTestDevice().services);
}

function mockPurchase(purchase: PlayPurchase): void {
  playBilling.purchaseProduct.mockResolvedValue({ status: 'ok', purchases: [purchase] });
}

beforeEach(() => {
  ownedPurchases = [];
  playBilling = {
    getOffers: jest.fn(async (_productType, productIds) =>
      OFFERS.filter(({ productId }) => productIds.includes(productId)),
    ),
    getPurchases: jest.fn(async (productType) =>
      ownedPurchases.filter(
        ({ productId }) => productType === (productId === PRODUCT_IDS.lifetime ? 'inapp' : 'subs'),
      ),
    ),
    purchaseProduct: jest.fn(),
    acknowledgePurchase: jest.fn().mockResolvedValue(undefined),
    addListener: jest.fn().mockReturnValue({ remove: jest.fn() }),
  };
  billing = createBilling();
});

test('getProducts returns the base prices of subscriptions and one-time products', async () => {
  expect(await billing.getProducts()).toEqual([
    { id: PRODUCT_IDS.monthly, type: 'monthly', displayPrice: '₹199', price: 199 },
    { id: PRODUCT_IDS.yearly, type: 'yearly', displayPrice: '₹999', price: 999 },
    { id: PRODUCT_IDS.lifetime, type: 'lifetime', displayPrice: '₹2499', price: 2499 },
  ]);
});

describe('purchase', () => {
  test('grants without expiresAt and acknowledges in state PURCHASED', async () => {
    mockPurchase(createPurchase('yearly'));

    expect(await billing.purchase(PRODUCT_IDS.yearly)).toEqual({
      status: 'purchased',
      entitlement: { premium: true, productType: 'yearly', checkedAt: new Date().toISOString() },
    });
    expect(playBilling.acknowledgePurchase).toHaveBeenCalledWith('yearly-purchase-token');
  });

  test('neither grants nor acknowledges in state PENDING', async () => {
    mockPurchase(createPurchase('lifetime', { state: 'pending' }));

    expect(await billing.purchase(PRODUCT_IDS.lifetime)).toEqual({ status: 'pending' });
    expect(playBilling.acknowledgePurchase).not.toHaveBeenCalled();
  });

  test('rejects in state UNSPECIFIED_STATE', async () => {
    mockPurchase(createPurchase('yearly', { state: 'unspecified' }));
    await expect(billing.purchase(PRODUCT_IDS.yearly)).rejects.toThrow('no active purchase');
  });

  test('returns cancelled for USER_CANCELED', async () => {
    playBilling.purchaseProduct.mockResolvedValue({ status: 'cancelled', purchases: [] });
    expect(await billing.purchase(PRODUCT_IDS.yearly)).toEqual({ status: 'cancelled' });
  });

  test.each(['purchased', 'pending'] as const)(
    'returns the existing %s purchase for ITEM_ALREADY_OWNED',
    async (state) => {
      ownedPurchases = [createPurchase('lifetime', { state })];
      playBilling.purchaseProduct.mockResolvedValue({ status: 'alreadyOwned', purchases: [] });
      expect(await billing.purchase(PRODUCT_IDS.lifetime)).toMatchObject({ status: state });
    },
  );

  test('rejects a productId without an offer', async () => {
    await expect(billing.purchase('unknown')).rejects.toThrow('productId "unknown"');
  });

  test('requests a plan change as a replacement of the current subscription', async () => {
    ownedPurchases = [createPurchase('monthly', { isAcknowledged: true })];
    mockPurchase(createPurchase('yearly'));

    await billing.purchase(PRODUCT_IDS.yearly);

    expect(playBilling.purchaseProduct).toHaveBeenCalledWith({
      productId: PRODUCT_IDS.yearly,
      productType: 'subs',
      offerToken: 'yearly-offer-token',
      oldProductId: PRODUCT_IDS.monthly,
      oldPurchaseToken: 'monthly-purchase-token',
    });
  });

  test('sends no replacement parameters for lifetime', async () => {
    ownedPurchases = [createPurchase('monthly', { isAcknowledged: true })];
    mockPurchase(createPurchase('lifetime'));

    await billing.purchase(PRODUCT_IDS.lifetime);

    expect(playBilling.purchaseProduct).toHaveBeenCalledWith(
      expect.objectContaining({ productType: 'inapp', oldProductId: null, oldPurchaseToken: null }),
    );
  });

  test('grants the purchase when the acknowledgement fails', async () => {
    mockPurchase(createPurchase('lifetime'));
    playBilling.acknowledgePurchase.mockRejectedValueOnce(new Error('responseCode 12'));
    expect(await billing.purchase(PRODUCT_IDS.lifetime)).toMatchObject({ status: 'purchased' });
  });

  test('retries a failed acknowledgement on the next launch', async () => {
    mockPurchase(createPurchase('lifetime'));
    playBilling.acknowledgePurchase.mockRejectedValueOnce(new Error('responseCode 12'));
    await billing.purchase(PRODUCT_IDS.lifetime);
    ownedPurchases = [createPurchase('lifetime')];

    await createBilling().getEntitlement();

    expect(playBilling.acknowledgePurchase).toHaveBeenNthCalledWith(2, 'lifetime-purchase-token');
  });
});

describe('getEntitlement', () => {
  test.each([
    [{ isAcknowledged: true }, true],
    [{ isAcknowledged: true, isSuspended: true }, false],
    [{ state: 'pending' }, false],
  ] as const)('for %j returns premium %s and acknowledges nothing', async (overrides, premium) => {
    ownedPurchases = [createPurchase('monthly', overrides)];

    expect(await billing.getEntitlement()).toMatchObject({ premium });
    expect(playBilling.acknowledgePurchase).not.toHaveBeenCalled();
  });

  test('returns premium false when Play lists no purchase, as after an expiry', async () => {
    expect(await billing.getEntitlement()).toMatchObject({ premium: false });
  });

  test('rejects when one of the two purchase queries fails', async () => {
    playBilling.getPurchases.mockRejectedValueOnce(new Error('responseCode 2'));
    await expect(billing.getEntitlement()).rejects.toThrow('responseCode 2');
  });
});

test('restore returns the purchase of the Google account', async () => {
  ownedPurchases = [createPurchase('yearly', { isAcknowledged: true })];
  expect(await billing.restore()).toMatchObject({ premium: true, productType: 'yearly' });
});

test('a purchase update reports and acknowledges a completed pending payment', async () => {
  const listener = jest.fn();
  billing.subscribe(listener);
  ownedPurchases = [createPurchase('lifetime')];

  playBilling.addListener.mock.lastCall?.[1]();
  await jest.runAllTimersAsync();

  expect(listener).toHaveBeenCalledWith(expect.objectContaining({ productType: 'lifetime' }));
  expect(playBilling.acknowledgePurchase).toHaveBeenCalledWith('lifetime-purchase-token');
});
