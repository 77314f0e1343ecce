import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Entitlement } from '../types/learner';
import type { Services, Unsubscribe } from '../types/services';
import type { LearnerStore } from './learnerStore';

export interface BillingState {
  /** Asks the store for the entitlement. A failure keeps the cached value. */
  refreshEntitlement: () => Promise<void>;
  observeEntitlement: () => Unsubscribe;
}

export type BillingStore = StoreApi<BillingState>;

export function createBillingStore(
  { billing }: Services,
  learnerStore: LearnerStore,
): BillingStore {
  async function saveEntitlement(entitlement: Entitlement): Promise<void> {
    await learnerStore.getState().saveChange(() => ({ entitlement }));
  }

  return createStore<BillingState>(() => ({
    refreshEntitlement: () => billing.getEntitlement().then(saveEntitlement, () => undefined),
    observeEntitlement: () => billing.subscribe((entitlement) => void saveEntitlement(entitlement)),
  }));
}
