import { Directory, File, Paths } from 'expo-file-system';

import type { FileStore } from '../types/services';

const TEMPORARY_SUFFIX = '.partial';

function listFilesRecursively(directory: Directory, directoryPath: string): string[] {
  return directory.list().flatMap((entry) => {
    const path = `${directoryPath}/${entry.name}`;
    return entry instanceof Directory ? listFilesRecursively(entry, path) : [path];
  });
}

export function createFileStore(): FileStore {
  return {
    async readText(path) {
      const file = new File(Paths.document, path);
      return file.exists ? file.text() : undefined;
    },
    async writeFile(path, content) {
      const temporaryFile = new File(Paths.document, path + TEMPORARY_SUFFIX);
      temporaryFile.create({ intermediates: true, overwrite: true });
      try {
        temporaryFile.write(content);
      } catch (error) {
        // The partial file would otherwise hold the last free space.
        temporaryFile.delete();
        throw error;
      }
      await temporaryFile.move(new File(Paths.document, path), { overwrite: true });
    },
    findUri(path) {
      const file = new File(Paths.document, path);
      return file.exists ? file.uri : undefined;
    },
    async listFiles(directoryPath) {
      const directory = new Directory(Paths.document, directoryPath);
      return directory.exists ? listFilesRecursively(directory, directoryPath) : [];
    },
    async measureDirectoryBytes(directoryPath) {
      // One native call: `list` parses URLs and creates a native object for each file.
      const directory = new Directory(Paths.document, directoryPath);
      return directory.exists ? (directory.size ?? 0) : 0;
    },
    async deletePath(path) {
      const entries = [new File(Paths.document, path), new Directory(Paths.document, path)];
      entries.find((entry) => entry.exists)?.delete();
    },
  };
}
