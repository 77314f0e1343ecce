import { createStore, del, entries, set } from 'idb-keyval';

import type { FileStore } from '../../src/types/services';

const MIME_TYPES_BY_EXTENSION: Record<string, string> = { mp3: 'audio/mpeg', webp: 'image/webp' };

/** Stores files in IndexedDB, because expo-file-system has no browser implementation. */
export async function createBrowserFileStore(): Promise<FileStore> {
  const database = createStore('wardspeak-files', 'files');
  const blobsByPath = new Map(await entries<string, Blob>(database));
  const listPaths = (prefix: string): string[] =>
    [...blobsByPath.keys()].filter((path) => `${path}/`.startsWith(`${prefix}/`));

  return {
    readText: async (path) => blobsByPath.get(path)?.text(),
    async writeFile(path, content) {
      const blob = new Blob([content], {
        type: MIME_TYPES_BY_EXTENSION[path.split('.').pop() ?? ''],
      });
      await set(path, blob, database);
      blobsByPath.set(path, blob);
    },
    findUri(path) {
      const blob = blobsByPath.get(path);
      return blob && URL.createObjectURL(blob);
    },
    listFiles: async (directoryPath) => listPaths(directoryPath),
    measureDirectoryBytes: async (directoryPath) =>
      listPaths(directoryPath).reduce((sum, path) => sum + (blobsByPath.get(path)?.size ?? 0), 0),
    async deletePath(deletedPath) {
      for (const path of listPaths(deletedPath)) {
        await del(path, database);
        blobsByPath.delete(path);
      }
    },
  };
}
