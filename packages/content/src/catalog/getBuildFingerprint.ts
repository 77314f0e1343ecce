import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';

import { type ContentPaths, PACKAGE_DIRECTORY } from '../contentPaths';
import { listDirectory } from '../fileSystem';
import { listMediaPaths } from '../media/mediaFiles';

const BUILDER_DIRECTORIES = ['catalog', 'topics'].map((name) =>
  path.join(PACKAGE_DIRECTORY, 'src', name),
);

function listFilePaths(directory: string): string[] {
  return listDirectory(directory).map((name) => path.join(directory, name));
}

/**
 * Hashes a build's inputs, the builder's source and its outputs, so a change to any of them
 * invalidates the build. Media file names carry a hash, so their content is not read.
 */
export function getBuildFingerprint(paths: ContentPaths, catalogPath: string): string {
  const hash = createHash('sha256');
  const directories = [paths.topicsDirectory, ...BUILDER_DIRECTORIES];
  for (const filePath of [
    paths.wordPartsFile,
    catalogPath,
    ...directories.flatMap(listFilePaths),
  ]) {
    if (fs.statSync(filePath, { throwIfNoEntry: false })?.isFile()) {
      hash.update(filePath).update(fs.readFileSync(filePath));
    }
  }
  for (const mediaDirectory of [paths.mediaDirectory, path.join(catalogPath, '..', 'media')]) {
    hash.update(JSON.stringify(listMediaPaths(mediaDirectory)));
  }
  return hash.digest('hex');
}
