import { useStore } from 'zustand';

import type { BillingState } from '../stores/billingStore';
import type { CatalogState } from '../stores/catalogStore';
import type { EnvironmentState } from '../stores/environmentStore';
import type { LearnerState } from '../stores/learnerStore';
import type { MediaState } from '../stores/mediaStore';
import type { NoticeState } from '../stores/noticeStore';
import type { ReminderState } from '../stores/reminderStore';
import type { SessionState } from '../stores/sessionStore';
import type { Settings } from '../types/learner';
import { useStores } from './AppContext';

export function useBillingStore<Value>(select: (state: BillingState) => Value): Value {
  return useStore(useStores().billingStore, select);
}

export function useCatalogStore<Value>(select: (state: CatalogState) => Value): Value {
  return useStore(useStores().catalogStore, select);
}

export function useEnvironmentStore<Value>(select: (state: EnvironmentState) => Value): Value {
  return useStore(useStores().environmentStore, select);
}

export function useLearnerStore<Value>(select: (state: LearnerState) => Value): Value {
  return useStore(useStores().learnerStore, select);
}

export function useMediaStore<Value>(select: (state: MediaState) => Value): Value {
  return useStore(useStores().mediaStore, select);
}

export function useNoticeStore<Value>(select: (state: NoticeState) => Value): Value {
  return useStore(useStores().noticeStore, select);
}

export function useReminderStore<Value>(select: (state: ReminderState) => Value): Value {
  return useStore(useStores().reminderStore, select);
}

export function useSessionStore<Value>(select: (state: SessionState) => Value): Value {
  return useStore(useStores().sessionStore, select);
}

export function useSetting<Name extends keyof Settings>(name: Name): Settings[Name] {
  return useLearnerStore((state) => state.learner.settings[name]);
}
