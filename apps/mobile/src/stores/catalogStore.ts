import { createStore, type StoreApi } from 'zustand/vanilla';

import { indexCatalog } from '../domain/catalogIndex';
import type { CatalogIndex } from '../types/catalog';
import type { Services } from '../types/services';
import { readCachedCatalog, writeCachedCatalog } from './catalogCache';
import type { NoticeStore } from './noticeStore';

export interface CatalogState {
  catalog?: CatalogIndex;
  status: 'readingCache' | 'updating' | 'current' | 'updateFailed';
  /** Reads the cached catalog. Does not use the network. */
  loadCatalog: () => Promise<void>;
  /** Downloads a different published version. Any failure leaves the current catalog in use. */
  updateCatalog: () => Promise<void>;
  /** While the catalog is locked, a downloaded version waits. */
  setCatalogLocked: (isLocked: boolean) => void;
}

export type CatalogStore = StoreApi<CatalogState>;

export function createCatalogStore(
  { catalogClient, fileStore }: Services,
  noticeStore: NoticeStore,
): CatalogStore {
  let latestCatalog: CatalogIndex | undefined;
  let isCatalogLocked = false;

  async function downloadChangedCatalog(): Promise<void> {
    if (latestCatalog && (await catalogClient.fetchVersion()) === latestCatalog.version) return;
    const catalog = await catalogClient.fetchCatalog();
    await writeCachedCatalog(fileStore, catalog).catch(() =>
      noticeStore.getState().showNotice({ messageKey: 'errors.catalogNotSaved', tone: 'danger' }),
    );
    latestCatalog = indexCatalog(catalog);
  }

  return createStore<CatalogState>((set, get) => ({
    status: 'readingCache',

    async loadCatalog() {
      latestCatalog = await readCachedCatalog(fileStore);
      set({ catalog: latestCatalog, status: 'current' });
    },

    async updateCatalog() {
      if (get().status === 'readingCache' || get().status === 'updating') return;
      set({ status: 'updating' });
      try {
        await downloadChangedCatalog();
        set({ status: 'current', catalog: isCatalogLocked ? get().catalog : latestCatalog });
      } catch {
        set({ status: 'updateFailed' });
      }
    },

    setCatalogLocked(isLocked) {
      isCatalogLocked = isLocked;
      if (!isLocked) set({ catalog: latestCatalog });
    },
  }));
}

/** For code that runs only after the first catalog download. */
export function requireCatalog({ catalog }: CatalogState): CatalogIndex {
  if (!catalog) throw new Error('The catalog is required but not loaded.');
  return catalog;
}
