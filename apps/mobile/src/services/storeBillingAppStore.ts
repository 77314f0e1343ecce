import type { StoreKitModule, StoreKitTransaction } from '../../modules/store-billing';
import { PRODUCT_IDS } from '../domain/billing/products';
import type { ActivePurchase, StoreGateway } from '../types/billing';

/** Throws when only an unverified transaction could be active, so that it neither grants nor revokes. */
function toActivePurchases(transactions: StoreKitTransaction[]): ActivePurchase[] {
  const purchases = transactions
    .filter((transaction) => transaction.isVerified)
    .filter(({ isRevoked, isUpgraded }) => !isRevoked && !isUpgraded)
    .map(({ productId, expirationTimeMs }) => ({
      productId,
      expiresAt: expirationTimeMs ? new Date(expirationTimeMs).toISOString() : undefined,
    }));
  const unverifiedTransaction = transactions.find((transaction) => !transaction.isVerified);
  if (unverifiedTransaction && purchases.length === 0) {
    throw new Error(`StoreKit transaction verification failed: ${unverifiedTransaction.reason}`);
  }
  return purchases;
}

export function createAppStoreGateway(storeKit: StoreKitModule): StoreGateway {
  return {
    subscriptionManagementUrl: 'https://apps.apple.com/account/subscriptions',
    queryProducts: () => storeKit.getProducts(Object.values(PRODUCT_IDS)),
    queryActivePurchases: async () => toActivePurchases(await storeKit.getCurrentEntitlements()),
    async requestPurchase(productId) {
      const result = await storeKit.purchaseProduct(productId);
      if (result.status !== 'success') return result;
      return { status: 'purchased', purchases: toActivePurchases([result.transaction]) };
    },
    syncPurchases: () => storeKit.syncPurchases(),
    async finishPurchases() {
      for (const transaction of await storeKit.getUnfinishedTransactions()) {
        if (transaction.isVerified) await storeKit.finishTransaction(transaction.id);
      }
    },
    subscribe(listener) {
      const subscription = storeKit.addListener('onPurchasesUpdated', listener);
      return () => subscription.remove();
    },
  };
}
