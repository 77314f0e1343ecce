import type { Services } from '../types/services';
import { type BillingStore, createBillingStore } from './billingStore';
import { type CatalogStore, createCatalogStore } from './catalogStore';
import { createEnvironmentStore, type EnvironmentStore } from './environmentStore';
import { createLearnerStore, type LearnerStore } from './learnerStore';
import { createMediaStore, type MediaStore } from './mediaStore';
import { createNoticeStore, type NoticeStore } from './noticeStore';
import { createReminderStore, type ReminderStore } from './reminderStore';
import { createSessionStore, type SessionStore } from './sessionStore';

export interface Stores {
  billingStore: BillingStore;
  catalogStore: CatalogStore;
  environmentStore: EnvironmentStore;
  learnerStore: LearnerStore;
  mediaStore: MediaStore;
  noticeStore: NoticeStore;
  reminderStore: ReminderStore;
  sessionStore: SessionStore;
}

export function createStores(services: Services): Stores {
  const noticeStore = createNoticeStore();
  const learnerStore = createLearnerStore(services, noticeStore);
  const catalogStore = createCatalogStore(services, noticeStore);
  return {
    noticeStore,
    learnerStore,
    catalogStore,
    billingStore: createBillingStore(services, learnerStore, noticeStore),
    environmentStore: createEnvironmentStore(services),
    mediaStore: createMediaStore(services, noticeStore),
    reminderStore: createReminderStore(services, { learnerStore, catalogStore, noticeStore }),
    sessionStore: createSessionStore(services, { learnerStore, catalogStore }),
  };
}
