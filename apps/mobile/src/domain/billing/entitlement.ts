import type { ActivePurchase, ProductType } from '../../types/billing';
import type { Entitlement } from '../../types/learner';
import { isSubscription, PRODUCT_IDS } from './products';

const PRECEDENCE_ORDER: ProductType[] = ['lifetime', 'yearly', 'monthly'];

/** `expiresAt` is not compared with `now`: a subscription stays active in its billing grace period. */
export function deriveEntitlement(purchases: ActivePurchase[], now: Date): Entitlement {
  const checkedAt = now.toISOString();
  for (const productType of PRECEDENCE_ORDER) {
    const purchase = purchases.find(({ productId }) => productId === PRODUCT_IDS[productType]);
    if (!purchase) continue;
    const expiresAt = isSubscription(productType) ? purchase.expiresAt : undefined;
    return { premium: true, productType, expiresAt, checkedAt };
  }
  return { premium: false, checkedAt };
}

/** Compares every field except `checkedAt`. */
export function isSameEntitlement(first: Entitlement, second: Entitlement): boolean {
  return (
    first.premium === second.premium &&
    first.productType === second.productType &&
    first.expiresAt === second.expiresAt
  );
}
