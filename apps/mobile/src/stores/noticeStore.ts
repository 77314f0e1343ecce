import { createStore, type StoreApi } from 'zustand/vanilla';

import type { MessageKey } from '../i18n/translator';

export interface Notice {
  messageKey: MessageKey;
  tone: 'success' | 'danger' | 'neutral';
  /** A persistent notice stays until the learner dismisses it. */
  isPersistent?: boolean;
}

export interface NoticeState {
  notice?: Notice;
  showNotice: (notice: Notice) => void;
  dismissNotice: () => void;
}

export type NoticeStore = StoreApi<NoticeState>;

export function createNoticeStore(): NoticeStore {
  return createStore<NoticeState>((set) => ({
    showNotice: (notice) => set({ notice }),
    dismissNotice: () => set({ notice: undefined }),
  }));
}
