import type { FileStore } from '../../src/types/services';

export interface MemoryFileStore extends jest.Mocked<FileStore> {
  files: Map<string, string | Uint8Array>;
  documentDirectory: string;
}

export function createMemoryFileStore(): MemoryFileStore {
  const files = new Map<string, string | Uint8Array>();
  const listEntries = (prefix: string): [string, string | Uint8Array][] =>
    [...files].filter(([path]) => `${path}/`.startsWith(`${prefix}/`));

  const fileStore: MemoryFileStore = {
    files,
    documentDirectory: '/A/Documents',
    readText: jest.fn(async (path) => files.get(path)?.toString()),
    writeFile: jest.fn(async (path, content) => void files.set(path, content)),
    findUri: jest.fn((path) =>
      files.has(path) ? `file://${fileStore.documentDirectory}/${path}` : undefined,
    ),
    listFiles: jest.fn(async (directoryPath) => listEntries(directoryPath).map(([path]) => path)),
    measureDirectoryBytes: jest.fn(async (directoryPath) =>
      listEntries(directoryPath).reduce((sum, [, content]) => sum + content.length, 0),
    ),
    deletePath: jest.fn(async (deletedPath) =>
      listEntries(deletedPath).forEach(([path]) => files.delete(path)),
    ),
  };
  return fileStore;
}
