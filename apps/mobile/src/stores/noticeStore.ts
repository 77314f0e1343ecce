import { createStore, type StoreApi } from 'zustand/vanilla';

import type { MessageKey } from '../i18n/translator';

export interface Notice {
  messageKey: MessageKey;
  tone: 'success' | 'danger' | 'neutral';
  /** A persistent notice stays, or returns after another notice, until the learner dismisses it. */
  isPersistent?: boolean;
}

export interface NoticeState {
  notice?: Notice;
  showNotice: (notice: Notice) => void;
  dismissNotice: () => void;
}

export type NoticeStore = StoreApi<NoticeState>;

export function createNoticeStore(): NoticeStore {
  let persistentNotice: Notice | undefined;
  return createStore<NoticeState>((set, get) => ({
    showNotice(notice) {
      if (notice.isPersistent) persistentNotice = notice;
      set({ notice });
    },
    dismissNotice() {
      if (get().notice === persistentNotice) persistentNotice = undefined;
      set({ notice: persistentNotice });
    },
  }));
}
