import type {
  PlayBillingModule,
  PlayOffer,
  PlayPurchase,
  PlayPurchaseRequest,
} from '../../modules/store-billing';
import { findProductType, isSubscription, PRODUCT_IDS } from '../domain/billing/products';
import type { ActivePurchase, StoreGateway } from '../types/billing';

const MICROS_PER_UNIT = 1_000_000;

function isActive({ state, isSuspended }: PlayPurchase): boolean {
  return state === 'purchased' && !isSuspended;
}

/** Play Billing reports no expiry date on the device. */
function toActivePurchases(purchases: PlayPurchase[]): ActivePurchase[] {
  return purchases.filter(isActive).map(({ productId }) => ({ productId }));
}

export function createPlayGateway(playBilling: PlayBillingModule): StoreGateway {
  const unacknowledgedTokens = new Set<string>();

  function trackUnacknowledgedPurchases(purchases: PlayPurchase[]): void {
    for (const { state, isAcknowledged, purchaseToken } of purchases) {
      if (state === 'purchased' && !isAcknowledged) unacknowledgedTokens.add(purchaseToken);
    }
  }

  async function queryPurchases(): Promise<PlayPurchase[]> {
    const purchasesByType = await Promise.all([
      playBilling.getPurchases('subs'),
      playBilling.getPurchases('inapp'),
    ]);
    const purchases = purchasesByType.flat();
    trackUnacknowledgedPurchases(purchases);
    return purchases;
  }

  /** Discounted offers are excluded, because the Paywall shows only the base plan's terms. */
  async function queryBaseOffers(): Promise<PlayOffer[]> {
    const offersByType = await Promise.all([
      playBilling.getOffers('subs', [PRODUCT_IDS.monthly, PRODUCT_IDS.yearly]),
      playBilling.getOffers('inapp', [PRODUCT_IDS.lifetime]),
    ]);
    return offersByType.flat().filter((offer) => !offer.offerId);
  }

  async function createPurchaseRequest(productId: string): Promise<PlayPurchaseRequest> {
    const offer = (await queryBaseOffers()).find((candidate) => candidate.productId === productId);
    if (!offer) throw new Error(`Google Play returned no base offer for productId "${productId}".`);
    const productType = isSubscription(findProductType(productId)) ? 'subs' : 'inapp';
    const subscriptions = productType === 'subs' ? await playBilling.getPurchases('subs') : [];
    const oldPurchase = subscriptions.find(
      (purchase) => isActive(purchase) && purchase.productId !== productId,
    );
    return {
      productId,
      productType,
      offerToken: offer.offerToken,
      oldProductId: oldPurchase?.productId ?? null,
      oldPurchaseToken: oldPurchase?.purchaseToken ?? null,
    };
  }

  return {
    subscriptionManagementUrl: 'https://play.google.com/store/account/subscriptions',
    async queryProducts() {
      return (await queryBaseOffers()).map((offer) => ({
        id: offer.productId,
        displayPrice: offer.formattedPrice,
        price: offer.priceAmountMicros / MICROS_PER_UNIT,
      }));
    },
    queryActivePurchases: async () => toActivePurchases(await queryPurchases()),
    async requestPurchase(productId) {
      const result = await playBilling.purchaseProduct(await createPurchaseRequest(productId));
      if (result.status === 'cancelled') return { status: 'cancelled' };
      trackUnacknowledgedPurchases(result.purchases);
      // The response to ITEM_ALREADY_OWNED contains no purchases.
      const purchases = (
        result.purchases.length > 0 ? result.purchases : await queryPurchases()
      ).filter((purchase) => purchase.productId === productId);
      if (purchases.some(({ state }) => state === 'pending')) return { status: 'pending' };
      return { status: 'purchased', purchases: toActivePurchases(purchases) };
    },
    async finishPurchases() {
      // After a failed acknowledgement, the next query adds the token again.
      const tokens = [...unacknowledgedTokens];
      unacknowledgedTokens.clear();
      await Promise.all(tokens.map((token) => playBilling.acknowledgePurchase(token)));
    },
    subscribe(listener) {
      const subscription = playBilling.addListener('onPurchasesUpdated', listener);
      return () => subscription.remove();
    },
  };
}
