import path from 'node:path';

import { type ContentPaths, PACKAGE_DIRECTORY } from '../contentPaths';
import { hashContent, hashPaths } from '../hashing';
import { listMediaPaths } from '../media/mediaFiles';

/**
 * Hashes a build's inputs, the builder's source and its outputs, so a change to any of them
 * invalidates the build. Media file names carry a hash, so their content is not read.
 */
export function getBuildFingerprint(paths: ContentPaths, catalogPath: string): string {
  const sourceDirectory = path.join(PACKAGE_DIRECTORY, 'src');
  return hashContent(
    JSON.stringify([
      hashPaths([paths.topicsDirectory, paths.wordPartsFile, sourceDirectory, catalogPath]),
      listMediaPaths(paths.mediaDirectory),
      listMediaPaths(path.join(catalogPath, '..', 'media')),
    ]),
  );
}
