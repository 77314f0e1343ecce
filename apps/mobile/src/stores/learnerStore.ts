import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  applyChange,
  createLearnerData,
  invertChange,
  selectLanguage,
} from '../domain/learnerData';
import type { LearnerChange, LearnerData, Settings } from '../types/learner';
import type { Services } from '../types/services';
import { NewerStorageFormatError, readLearnerData, writeLearnerChange } from './learnerStorage';
import type { NoticeStore } from './noticeStore';
import { createTaskQueue } from './taskQueue';

/** Receives the data as it is after all earlier changes. */
type CreateChange = (learner: LearnerData) => LearnerChange;

export interface LearnerState {
  status: 'loading' | 'ready' | 'unreadable' | 'newerFormat';
  learner: LearnerData;
  loadLearner: () => Promise<void>;
  /** Writes a change to storage, then applies it in memory. Rejects when the write fails. */
  commitChange: (createChange: CreateChange) => Promise<void>;
  /** Like `commitChange`, but a failure shows a notice and resolves to false. */
  saveChange: (createChange: CreateChange) => Promise<boolean>;
  updateSettings: (settings: Partial<Settings>) => Promise<boolean>;
}

export type LearnerStore = StoreApi<LearnerState>;

export function createLearnerStore(
  { storage, device, clock }: Services,
  noticeStore: NoticeStore,
): LearnerStore {
  const enqueueTask = createTaskQueue();
  const initialLearner = createLearnerData(selectLanguage(device.getLanguageCodes()));

  return createStore<LearnerState>((set, get) => ({
    status: 'loading',
    learner: initialLearner,

    loadLearner: () =>
      enqueueTask(async () => {
        try {
          const { learner, invalidRowCount } = await readLearnerData(
            storage,
            initialLearner,
            clock.getCurrentTime(),
          );
          set({ status: 'ready', learner });
          if (invalidRowCount > 0) {
            noticeStore.getState().showNotice({
              messageKey: 'errors.damagedRecords',
              tone: 'danger',
              isPersistent: true,
            });
          }
        } catch (error) {
          set({ status: error instanceof NewerStorageFormatError ? 'newerFormat' : 'unreadable' });
        }
      }),

    commitChange: (createChange) =>
      enqueueTask(async () => {
        const { status, learner } = get();
        if (status !== 'ready') throw new Error(`Cannot write learner data in status "${status}".`);
        const change = createChange(learner);
        try {
          await writeLearnerChange(storage, change);
        } catch (error) {
          // On iOS, AsyncStorage keeps rejected rows in memory and stores them with its next write.
          // The inverse change replaces them there, even when it is rejected too.
          await writeLearnerChange(storage, invertChange(learner, change)).catch(() => undefined);
          throw error;
        }
        set({ learner: applyChange(learner, change) });
      }),

    async saveChange(createChange) {
      try {
        await get().commitChange(createChange);
        return true;
      } catch {
        noticeStore.getState().showNotice({ messageKey: 'errors.saveFailed', tone: 'danger' });
        return false;
      }
    },

    updateSettings: (settings) =>
      get().saveChange((learner) => ({ settings: { ...learner.settings, ...settings } })),
  }));
}
