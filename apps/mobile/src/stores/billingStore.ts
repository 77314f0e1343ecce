import { createStore, type StoreApi } from 'zustand/vanilla';

import { isSameEntitlement } from '../domain/billing/entitlement';
import { createResponseSequencer } from '../domain/billing/responseSequencer';
import type { BillingStatus, Product, ReportedBillingStatus } from '../types/billing';
import type { Entitlement } from '../types/learner';
import type { Services, Unsubscribe } from '../types/services';
import type { LearnerStore } from './learnerStore';
import type { Notice, NoticeStore } from './noticeStore';

type BillingOperation = 'purchase' | 'restore';

export interface BillingState {
  /** While this is set, another purchase or restore resolves to `cancelled`. */
  activeOperation?: BillingOperation;
  purchaseProduct: (product: Product) => Promise<BillingStatus>;
  restorePurchases: () => Promise<BillingStatus>;
  /** Queries the store for the entitlement. A failure keeps the cached value. */
  refreshEntitlement: () => Promise<void>;
  observeEntitlement: () => Unsubscribe;
}

export type BillingStore = StoreApi<BillingState>;

const TONES_BY_STATUS: Record<ReportedBillingStatus, Notice['tone']> = {
  purchased: 'success',
  planChangeScheduled: 'success',
  restored: 'success',
  pending: 'neutral',
  nothingToRestore: 'neutral',
  purchaseFailed: 'danger',
  restoreFailed: 'danger',
  saveFailed: 'danger',
};

export function createBillingNotice(status: ReportedBillingStatus): Notice {
  return { messageKey: `billingStatuses.${status}`, tone: TONES_BY_STATUS[status] };
}

export function createBillingStore(
  { billing }: Services,
  learnerStore: LearnerStore,
  noticeStore: NoticeStore,
): BillingStore {
  const resolveLatest = createResponseSequencer<Entitlement>();

  /** Resolves to false when the write fails and the cached entitlement is out of date. */
  async function cacheEntitlement(response: Entitlement | Promise<Entitlement>): Promise<boolean> {
    const entitlement = await resolveLatest(response);
    try {
      await learnerStore.getState().commitChange(() => ({ entitlement }));
      return true;
    } catch {
      return isSameEntitlement(learnerStore.getState().learner.entitlement, entitlement);
    }
  }

  async function applyStoreUpdate(response: Entitlement | Promise<Entitlement>): Promise<void> {
    if (await cacheEntitlement(response)) return;
    noticeStore.getState().showNotice({ messageKey: 'errors.saveFailed', tone: 'danger' });
  }

  async function purchaseProduct(product: Product): Promise<BillingStatus> {
    const result = await billing.purchase(product.id);
    if (result.status !== 'purchased') return result.status;
    if (!(await cacheEntitlement(result.entitlement))) return 'saveFailed';
    // The App Store defers a downgrade to the next renewal and reports the current plan.
    return result.entitlement.productType === product.type ? 'purchased' : 'planChangeScheduled';
  }

  async function restorePurchases(): Promise<BillingStatus> {
    const entitlement = await billing.restore();
    const isCached = await cacheEntitlement(entitlement);
    if (!entitlement.premium) return 'nothingToRestore';
    return isCached ? 'restored' : 'saveFailed';
  }

  return createStore<BillingState>((set, get) => {
    async function runOperation(
      operation: BillingOperation,
      sendRequest: () => Promise<BillingStatus>,
    ): Promise<BillingStatus> {
      if (get().activeOperation) return 'cancelled';
      set({ activeOperation: operation });
      try {
        return await sendRequest();
      } catch {
        return `${operation}Failed`;
      } finally {
        set({ activeOperation: undefined });
      }
    }

    return {
      purchaseProduct: (product) => runOperation('purchase', () => purchaseProduct(product)),
      restorePurchases: () => runOperation('restore', restorePurchases),
      refreshEntitlement: () => applyStoreUpdate(billing.getEntitlement()).catch(() => undefined),
      observeEntitlement: () =>
        billing.subscribe((entitlement) => void applyStoreUpdate(entitlement)),
    };
  });
}
