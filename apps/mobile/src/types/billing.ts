import type { Entitlement } from './learner';

export type ProductType = NonNullable<Entitlement['productType']>;

export interface Product {
  id: string;
  type: ProductType;
  /** The price as formatted by the store. */
  displayPrice: string;
  /** The price in units of the store's currency. */
  price: number;
}

export type PurchaseResult =
  | { status: 'purchased'; entitlement: Entitlement }
  | { status: 'pending' }
  | { status: 'cancelled' };

/** Each asynchronous method rejects when the store gives no successful answer. */
export interface Billing {
  getProducts(): Promise<Product[]>;
  purchase(productId: string): Promise<PurchaseResult>;
  restore(): Promise<Entitlement>;
  getEntitlement(): Promise<Entitlement>;
  /** Reports changes made in the store. Returns the unsubscribe function. */
  subscribe(listener: (entitlement: Entitlement) => void): () => void;
}
