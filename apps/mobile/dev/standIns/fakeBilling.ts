import type { Billing, Product, ProductType } from '../../src/types/billing';
import type { Entitlement } from '../../src/types/learner';
import type { Clock } from '../../src/types/services';

export const BILLING_OUTCOMES = [
  'succeed',
  'cancel',
  'pending',
  'network-error',
  'restore-yearly',
  'delay',
] as const;

export type BillingOutcome = (typeof BILLING_OUTCOMES)[number];

export const RESPONSE_DELAY_MS = 8000;

const PRODUCTS: Product[] = [
  { id: 'monthly', type: 'monthly', displayPrice: '$4.99', price: 4.99 },
  { id: 'yearly', type: 'yearly', displayPrice: '$29.99', price: 29.99 },
  { id: 'lifetime', type: 'lifetime', displayPrice: '$69.99', price: 69.99 },
];

export interface FakeBilling extends Billing {
  /** Simulates a change made in the store, such as an approval or a refund. */
  setOwnedProduct(productType: ProductType | undefined): void;
}

interface FakeBillingOptions {
  clock: Clock;
  getOutcome: () => BillingOutcome;
  ownedProductType?: ProductType;
}

export function createFakeBilling({
  clock,
  getOutcome,
  ownedProductType,
}: FakeBillingOptions): FakeBilling {
  const listeners = new Set<(entitlement: Entitlement) => void>();
  let productType = ownedProductType;

  function createEntitlement(): Entitlement {
    return {
      premium: productType !== undefined,
      productType,
      checkedAt: clock.getCurrentTime().toISOString(),
    };
  }

  async function simulateRequest(): Promise<void> {
    if (getOutcome() === 'delay') {
      await new Promise((resolve) => setTimeout(resolve, RESPONSE_DELAY_MS));
    }
    if (getOutcome() === 'network-error') throw new Error('The fake store is unreachable.');
  }

  return {
    subscriptionManagementUrl: 'https://store.example.com/subscriptions',
    async getProducts() {
      await simulateRequest();
      return PRODUCTS;
    },
    async purchase(productId) {
      await simulateRequest();
      if (getOutcome() === 'cancel') return { status: 'cancelled' };
      if (getOutcome() === 'pending') return { status: 'pending' };
      productType = PRODUCTS.find((product) => product.id === productId)?.type;
      return { status: 'purchased', entitlement: createEntitlement() };
    },
    async restore() {
      await simulateRequest();
      if (getOutcome() === 'restore-yearly') productType = 'yearly';
      return createEntitlement();
    },
    async getEntitlement() {
      await simulateRequest();
      return createEntitlement();
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setOwnedProduct(newProductType) {
      productType = newProductType;
      listeners.forEach((listener) => listener(createEntitlement()));
    },
  };
}
