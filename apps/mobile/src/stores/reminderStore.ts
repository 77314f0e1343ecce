import { createStore, type StoreApi } from 'zustand/vanilla';

import { planReminders } from '../domain/reminderPlan';
import { getTranslator } from '../i18n/translator';
import type { NotificationPermission, Services } from '../types/services';
import type { CatalogStore } from './catalogStore';
import type { LearnerStore } from './learnerStore';
import type { NoticeStore } from './noticeStore';
import { createTaskQueue } from './taskQueue';

export interface ReminderState {
  /** Undefined until the system has answered once. */
  permission?: NotificationPermission;
  refreshPermission: () => Promise<void>;
  /** Resolves to true when notifications are permitted. */
  requestPermission: () => Promise<boolean>;
  rescheduleReminders: () => Promise<void>;
}

export type ReminderStore = StoreApi<ReminderState>;

interface Dependencies {
  learnerStore: LearnerStore;
  catalogStore: CatalogStore;
  noticeStore: NoticeStore;
}

export function createReminderStore(
  { notifications, clock }: Services,
  { learnerStore, catalogStore, noticeStore }: Dependencies,
): ReminderStore {
  const enqueueTask = createTaskQueue();

  function reportFailure(): void {
    noticeStore.getState().showNotice({ messageKey: 'errors.remindersFailed', tone: 'danger' });
  }

  async function replaceReminders(permission?: NotificationPermission): Promise<void> {
    const { learner, status } = learnerStore.getState();
    const { catalog } = catalogStore.getState();
    if (!permission || !catalog || status !== 'ready') return;

    const t = getTranslator(learner.settings.uiLanguage);
    const plan =
      permission === 'granted' ? planReminders(catalog, learner, clock.getCurrentTime()) : [];
    const reminders = plan.map(({ date, triggerAt, dueReviewCount }) => ({
      date,
      triggerAt,
      title: t('reminders.title'),
      body:
        dueReviewCount > 0
          ? t('reminders.reviewsDue', { count: dueReviewCount })
          : t('reminders.nothingDue'),
    }));
    await notifications.replaceReminders(reminders, t('reminders.channel'));
  }

  return createStore<ReminderState>((set, get) => ({
    refreshPermission: () =>
      enqueueTask(() =>
        notifications.getPermission().then((permission) => set({ permission }), reportFailure),
      ),

    async requestPermission() {
      const t = getTranslator(learnerStore.getState().learner.settings.uiLanguage);
      await notifications
        .requestPermission(t('reminders.channel'))
        .then((permission) => set({ permission }), reportFailure);
      return get().permission === 'granted';
    },

    rescheduleReminders: () =>
      enqueueTask(() => replaceReminders(get().permission).catch(reportFailure)),
  }));
}
