import { createStore, type StoreApi } from 'zustand/vanilla';

import { indexCatalog } from '../domain/catalogIndex';
import type { Catalog, CatalogIndex } from '../types/catalog';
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

export function createCatalogStore(services: Services, noticeStore: NoticeStore): CatalogStore {
  const { catalogClient } = services;
  let cachedVersion: number | undefined;
  let unsavedCatalog: Catalog | undefined;
  let latestCatalog: CatalogIndex | undefined;
  let isCatalogLocked = false;

  async function downloadChangedCatalog(): Promise<void> {
    const version = latestCatalog && (await catalogClient.fetchVersion());
    if (latestCatalog && version === cachedVersion) return;
    const catalog =
      unsavedCatalog && unsavedCatalog.version === version
        ? unsavedCatalog
        : await catalogClient.fetchCatalog();
    await saveCatalog(catalog);
    // The next launch opens the cached version, so an unsaved one must not replace it and its media.
    if (!unsavedCatalog || cachedVersion === undefined) latestCatalog = indexCatalog(catalog);
  }

  /** After a failure, the next update repeats the write without a download or a second notice. */
  async function saveCatalog(catalog: Catalog): Promise<void> {
    try {
      await writeCachedCatalog(services, catalog);
      cachedVersion = catalog.version;
      unsavedCatalog = undefined;
    } catch {
      if (unsavedCatalog === catalog) return;
      unsavedCatalog = catalog;
      noticeStore.getState().showNotice({ messageKey: 'errors.catalogNotSaved', tone: 'danger' });
    }
  }

  return createStore<CatalogState>((set, get) => ({
    status: 'readingCache',

    async loadCatalog() {
      latestCatalog = await readCachedCatalog(services);
      cachedVersion = latestCatalog?.version;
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
