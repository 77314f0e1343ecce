import { Platform } from 'react-native';

import { requirePlayBillingModule, requireStoreKitModule } from '../../modules/store-billing';
import { deriveEntitlement } from '../domain/billing/entitlement';
import { findProductType } from '../domain/billing/products';
import { createResponseSequencer } from '../domain/billing/responseSequencer';
import type { Billing, StoreGateway } from '../types/billing';
import type { Entitlement } from '../types/learner';
import type { Services } from '../types/services';
import { createAppStoreGateway } from './storeBillingAppStore';
import { createPlayGateway } from './storeBillingPlay';

export function createPlatformGateway(): StoreGateway {
  return Platform.OS === 'ios'
    ? createAppStoreGateway(requireStoreKitModule())
    : createPlayGateway(requirePlayBillingModule());
}

export function createStoreBilling(
  gateway: StoreGateway,
  { clock, network }: Pick<Services, 'clock' | 'network'>,
): Billing {
  const resolveLatest = createResponseSequencer<Entitlement>();
  let isOnline = true;
  network.subscribe((isNowOnline) => (isOnline = isNowOnline));

  /** A failure does not affect the entitlement, and is retried after the next purchase query. */
  function finishPurchases(): void {
    gateway.finishPurchases().catch(() => undefined);
  }

  async function assertStoreReachable(): Promise<void> {
    await gateway.queryProducts();
    if (!isOnline) throw new Error('Cannot confirm an empty purchase list while offline.');
  }

  async function queryEntitlement(): Promise<Entitlement> {
    const purchases = await gateway.queryActivePurchases();
    const entitlement = deriveEntitlement(purchases, clock.getCurrentTime());
    finishPurchases();
    // Offline, a purchase query succeeds from a device cache that lacks any later renewal.
    if (!entitlement.premium) await assertStoreReachable();
    return entitlement;
  }

  function getEntitlement(): Promise<Entitlement> {
    return resolveLatest(queryEntitlement());
  }

  return {
    subscriptionManagementUrl: gateway.subscriptionManagementUrl,
    getEntitlement,
    async getProducts() {
      return (await gateway.queryProducts()).flatMap((product) => {
        const type = findProductType(product.id);
        return type ? { ...product, type } : [];
      });
    },
    async purchase(productId) {
      const result = await gateway.requestPurchase(productId);
      if (result.status !== 'purchased') return result;
      const entitlement = deriveEntitlement(result.purchases, clock.getCurrentTime());
      finishPurchases();
      if (!entitlement.premium) {
        throw new Error(`The store returned no active purchase for productId "${productId}".`);
      }
      return { status: 'purchased', entitlement: await resolveLatest(entitlement) };
    },
    async restore() {
      await gateway.syncPurchases?.();
      return getEntitlement();
    },
    // A failed query is repeated by the refresh on the next launch or foreground event.
    subscribe: (listener) =>
      gateway.subscribe(() => void getEntitlement().then(listener, () => undefined)),
  };
}
