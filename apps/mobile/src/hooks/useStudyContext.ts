import { useMemo } from 'react';

import { useCatalogStore, useEnvironmentStore, useLearnerStore } from '../context/storeHooks';
import { toLocalDate } from '../domain/localDate';
import { requireCatalog } from '../stores/catalogStore';
import type { CatalogIndex } from '../types/catalog';
import type { LocalDate } from '../types/learner';
import type { StudyContext } from '../types/session';

export function useCatalog(): CatalogIndex {
  return useCatalogStore(requireCatalog);
}

/** Refreshes at midnight and on foreground. */
export function useToday(): LocalDate {
  return useEnvironmentStore((state) => toLocalDate(state.now));
}

/** For display only: an action takes its time from the clock service. */
export function useStudyContext(): StudyContext {
  const catalog = useCatalog();
  const learner = useLearnerStore((state) => state.learner);
  const now = useEnvironmentStore((state) => state.now);
  return useMemo(() => ({ catalog, learner, now }), [catalog, learner, now]);
}
