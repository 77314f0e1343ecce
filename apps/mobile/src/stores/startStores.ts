import { shallow } from 'zustand/vanilla/shallow';
import type { StoreApi } from 'zustand/vanilla';

import { listTermsByIds, listTopicTerms } from '../domain/catalogIndex';
import { listMediaReferences } from '../domain/mediaReferences';
import type { Unsubscribe } from '../types/services';
import { requireCatalog } from './catalogStore';
import type { Stores } from './createStores';

/** Calls `listener` when the shallow value of `select` changes. */
function observeStore<State>(
  store: StoreApi<State>,
  select: (state: State) => unknown,
  listener: (state: State, previousState: State) => void,
): Unsubscribe {
  return store.subscribe((state, previousState) => {
    if (!shallow(select(state), select(previousState))) listener(state, previousState);
  });
}

function connectReminders({
  reminderStore,
  learnerStore,
  catalogStore,
  environmentStore,
  sessionStore,
}: Stores): Unsubscribe[] {
  const { refreshPermission, rescheduleReminders } = reminderStore.getState();
  const triggerReschedule = (): void => void rescheduleReminders();
  void refreshPermission();
  return [
    observeStore(
      learnerStore,
      ({ status, learner: { settings, streak } }) => [
        status,
        streak,
        settings.remindersOn,
        settings.reminderTime,
        settings.uiLanguage,
      ],
      triggerReschedule,
    ),
    observeStore(reminderStore, (state) => state.permission, triggerReschedule),
    observeStore(catalogStore, (state) => state.catalog?.version, triggerReschedule),
    observeStore(sessionStore, (state) => state.session?.queue.length === 0, triggerReschedule),
    observeStore(
      environmentStore,
      (state) => state.isForeground,
      ({ isForeground }) => void (isForeground ? refreshPermission() : rescheduleReminders()),
    ),
  ];
}

function connectBilling({
  billingStore,
  learnerStore,
  environmentStore,
  sessionStore,
}: Stores): Unsubscribe[] {
  function refreshEntitlement(): void {
    const canRefresh =
      learnerStore.getState().status === 'ready' && environmentStore.getState().isForeground;
    if (canRefresh) void billingStore.getState().refreshEntitlement();
  }
  return [
    billingStore.getState().observeEntitlement(),
    observeStore(learnerStore, (state) => state.status, refreshEntitlement),
    observeStore(environmentStore, (state) => state.isForeground, refreshEntitlement),
    observeStore(
      learnerStore,
      (state) => state.learner.entitlement.premium,
      () => sessionStore.getState().applyDailyLimit(),
    ),
  ];
}

/**
 * Requests the media of the queued cards first, then the rest of their topics. Only the start of a
 * session retries the files that failed.
 */
function connectSessionMedia({ sessionStore, catalogStore, mediaStore }: Stores): Unsubscribe {
  const { getEntry, requestFiles } = mediaStore.getState();
  const requestedTopicIds = new Set<string>();

  return observeStore(
    sessionStore,
    (state) => state.session?.queue,
    ({ session }) => {
      if (!session) return;
      const isSessionStart = session.answers.length === 0;
      if (isSessionStart) requestedTopicIds.clear();
      const catalog = requireCatalog(catalogStore.getState());
      const terms = listTermsByIds(
        catalog,
        session.queue.map((item) => item.termId),
      );
      const references = listMediaReferences(terms).filter(
        (reference) => isSessionStart || getEntry(reference).status !== 'failed',
      );
      requestFiles(references, 'high');
      for (const { topicId } of terms) {
        if (requestedTopicIds.has(topicId)) continue;
        requestedTopicIds.add(topicId);
        requestFiles(listMediaReferences(listTopicTerms(catalog, topicId)), 'low');
      }
    },
  );
}

function connectCatalog({ catalogStore, environmentStore, mediaStore }: Stores): Unsubscribe[] {
  const { loadCatalog, updateCatalog } = catalogStore.getState();
  void loadCatalog().then(updateCatalog);
  return [
    observeStore(
      environmentStore,
      (state) => state.isOnline && state.isForeground,
      ({ isOnline, isForeground }) => {
        if (!isOnline || !isForeground) return;
        void updateCatalog();
        mediaStore.getState().retryFailedFiles();
      },
    ),
    observeStore(
      catalogStore,
      (state) => state.catalog?.version,
      ({ catalog }, previousState) => {
        // A failure only leaves unused files until the next catalog version.
        if (catalog && previousState.catalog)
          mediaStore
            .getState()
            .pruneCache(catalog)
            .catch(() => undefined);
      },
    ),
  ];
}

/** Loads the stored data and connects the stores to each other and to the device. */
export function startStores(stores: Stores): Unsubscribe {
  const { environmentStore, learnerStore, sessionStore } = stores;
  void learnerStore.getState().loadLearner();
  const subscriptions = [
    ...connectCatalog(stores),
    ...connectReminders(stores),
    ...connectBilling(stores),
    connectSessionMedia(stores),
    observeStore(
      environmentStore,
      (state) => state.isForeground,
      ({ isForeground }) => sessionStore.getState().setTimerRunning(isForeground),
    ),
    environmentStore.getState().observeEnvironment(),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
