import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  listMediaReferences,
  MEDIA_DIRECTORY,
  type MediaReference,
} from '../domain/mediaReferences';
import type { CatalogIndex, MediaFile } from '../types/catalog';
import type { Services } from '../types/services';
import { createDownloadQueue, type DownloadPriority } from './downloadQueue';
import type { NoticeStore } from './noticeStore';

const DOWNLOAD_CONCURRENCY = 6;
const FAILURE_NOTICE_INTERVAL_MS = 5 * 60_000;

export type MediaStatus = 'cached' | 'absent' | 'downloading' | 'failed';

interface MediaEntry {
  status: MediaStatus;
  /** Defined when the status is `cached`. */
  uri?: string;
}

export interface MediaState {
  /** Increases whenever an entry changes, which re-runs the selectors that call `getEntry`. */
  revision: number;
  getEntry: (reference: MediaReference) => MediaEntry;
  /** Starts to download the files that are not cached, including those that failed earlier. */
  requestFiles: (references: readonly MediaReference[], priority: DownloadPriority) => void;
  retryFailedFiles: () => void;
  fetchTopicFiles: (topicId: string) => Promise<MediaFile[]>;
  measureCacheBytes: () => Promise<number>;
  clearCache: () => Promise<void>;
  /** Deletes the cached files to which `catalog` does not refer. */
  pruneCache: (catalog: CatalogIndex) => Promise<void>;
}

export type MediaStore = StoreApi<MediaState>;

export function createMediaStore(
  { catalogClient, clock, fileStore }: Services,
  noticeStore: NoticeStore,
): MediaStore {
  // Filled on demand, so that a launch does not list thousands of files.
  const entriesByPath = new Map<string, MediaEntry>();
  const failedReferences = new Map<string, MediaReference>();
  const manifestsByTopicId = new Map<string, Promise<MediaFile[]>>();
  let failureNoticeTimeMs = -Infinity;

  /** Full storage fails every write, and one notice covers them all. */
  function reportWriteFailure(): void {
    const timeMs = clock.getCurrentTime().getTime();
    if (timeMs - failureNoticeTimeMs < FAILURE_NOTICE_INTERVAL_MS) return;
    failureNoticeTimeMs = timeMs;
    noticeStore.getState().showNotice({ messageKey: 'errors.mediaNotSaved', tone: 'danger' });
  }

  return createStore<MediaState>((set, get) => {
    const queue = createDownloadQueue({
      concurrency: DOWNLOAD_CONCURRENCY,
      getKey: (reference: MediaReference) => reference.cachePath,
      downloadItem: downloadFile,
    });

    function notifySubscribers(): void {
      set({ revision: get().revision + 1 });
    }

    async function fetchBytes({
      topicId,
      termId,
      kind,
    }: MediaReference): Promise<Uint8Array<ArrayBuffer>> {
      // Matched by term instead of path, because the server may already be on a newer release.
      const files = await get().fetchTopicFiles(topicId);
      const file = files.find(
        (candidate) => candidate.termId === termId && candidate.kind === kind,
      );
      if (!file) throw new Error(`Topic "${topicId}" has no ${kind} file for term "${termId}".`);
      return catalogClient.fetchMediaFile(file);
    }

    async function downloadFile(reference: MediaReference): Promise<void> {
      const { cachePath } = reference;
      const bytes = await fetchBytes(reference).catch(() => undefined);
      if (bytes) await fileStore.writeFile(cachePath, bytes).catch(reportWriteFailure);
      const uri = fileStore.findUri(cachePath);
      entriesByPath.set(cachePath, { status: uri ? 'cached' : 'failed', uri });
      if (!uri) failedReferences.set(cachePath, reference);
      notifySubscribers();
    }

    return {
      revision: 0,

      getEntry({ cachePath }) {
        let entry = entriesByPath.get(cachePath);
        if (!entry) {
          const uri = fileStore.findUri(cachePath);
          entry = { status: uri ? 'cached' : 'absent', uri };
          entriesByPath.set(cachePath, entry);
        }
        return entry;
      },

      requestFiles(references, priority) {
        const uncachedReferences = references.filter((reference) => !get().getEntry(reference).uri);
        if (uncachedReferences.length === 0) return;
        for (const { cachePath } of uncachedReferences) {
          entriesByPath.set(cachePath, { status: 'downloading' });
          failedReferences.delete(cachePath);
        }
        notifySubscribers();
        queue.enqueueItems(uncachedReferences, priority);
      },

      retryFailedFiles: () => get().requestFiles([...failedReferences.values()], 'low'),

      fetchTopicFiles(topicId) {
        let manifest = manifestsByTopicId.get(topicId);
        if (!manifest) {
          manifest = catalogClient.fetchTopicMedia(topicId);
          manifestsByTopicId.set(topicId, manifest);
          manifest.catch(() => manifestsByTopicId.delete(topicId));
        }
        return manifest;
      },

      measureCacheBytes: () => fileStore.measureDirectoryBytes(MEDIA_DIRECTORY),

      async clearCache() {
        await fileStore.deletePath(MEDIA_DIRECTORY);
        queue.clearWaitingItems();
        entriesByPath.clear();
        failedReferences.clear();
        notifySubscribers();
      },

      async pruneCache(catalog) {
        manifestsByTopicId.clear();
        const currentPaths = new Set(
          listMediaReferences(catalog.terms).map(({ cachePath }) => cachePath),
        );
        for (const path of await fileStore.listFiles(MEDIA_DIRECTORY)) {
          if (currentPaths.has(path)) continue;
          entriesByPath.delete(path);
          await fileStore.deletePath(path);
        }
      },
    };
  });
}
