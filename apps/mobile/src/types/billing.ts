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

type PurchaseResult =
  | { status: 'purchased'; entitlement: Entitlement }
  | { status: 'pending' }
  | { status: 'cancelled' };

/** Each asynchronous method rejects when the store gives no successful response. */
export interface Billing {
  /** The store's page for changing or cancelling subscriptions. */
  readonly subscriptionManagementUrl: string;
  getProducts(): Promise<Product[]>;
  purchase(productId: string): Promise<PurchaseResult>;
  restore(): Promise<Entitlement>;
  getEntitlement(): Promise<Entitlement>;
  /** Reports changes made in the store. Returns the unsubscribe function. */
  subscribe(listener: (entitlement: Entitlement) => void): () => void;
}

/** The final status of a purchase or restore operation. */
export type BillingStatus =
  | 'purchased'
  | 'planChangeScheduled'
  | 'restored'
  | 'pending'
  | 'cancelled'
  | 'nothingToRestore'
  | 'purchaseFailed'
  | 'restoreFailed'
  | 'saveFailed';

/** A cancellation shows no message. */
export type ReportedBillingStatus = Exclude<BillingStatus, 'cancelled'>;

type StoreProduct = Omit<Product, 'type'>;

/** A paid purchase that the store reports as valid. */
export interface ActivePurchase {
  productId: string;
  expiresAt?: string;
}

type StorePurchaseResult =
  | { status: 'purchased'; purchases: ActivePurchase[] }
  | { status: 'pending' }
  | { status: 'cancelled' };

/** The operations that differ between the App Store and Google Play. */
export interface StoreGateway {
  readonly subscriptionManagementUrl: string;
  queryProducts(): Promise<StoreProduct[]>;
  queryActivePurchases(): Promise<ActivePurchase[]>;
  requestPurchase(productId: string): Promise<StorePurchaseResult>;
  /** Reloads the account's purchases. May show a sign-in prompt. */
  syncPurchases?(): Promise<void>;
  /** Finishes (App Store) or acknowledges (Google Play) the purchases that require it. */
  finishPurchases(): Promise<void>;
  /** Reports purchase updates that arrive outside `requestPurchase`. */
  subscribe(listener: () => void): () => void;
}
