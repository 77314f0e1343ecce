import fs from 'node:fs';
import path from 'node:path';
import { writeFileAtomically } from '../fileSystem';
import { hashContent, hashPaths } from '../hashing';

/** Everything that a picture can depend on besides its spec, term id and scene file. */
const SHARED_INPUT_PATHS = ['src', 'drawings', 'figure', 'marks', '../../package-lock.json'];
const CACHE_DIRECTORY = 'node_modules/.cache/picture-hashes';

interface PictureComposer {
  composePicture(spec: string, termId: string): string;
  listScenePaths(spec: string): string[];
}

/**
 * Returns a function that hashes a picture's SVG. Composition is the main cost of a check, so
 * each hash is cached on disk until an input of that picture changes.
 */
export function createPictureHasher(
  contentDirectory: string,
  composer: PictureComposer,
): (spec: string, termId: string) => string {
  const sharedInputHash = hashPaths(
    SHARED_INPUT_PATHS.map((inputPath) => path.join(contentDirectory, inputPath)),
  );
  return (spec, termId) => {
    const sceneHash = hashPaths(composer.listScenePaths(spec));
    const inputHash = hashContent(JSON.stringify([sharedInputHash, sceneHash, spec]));
    const entryPath = path.join(contentDirectory, CACHE_DIRECTORY, termId);
    if (fs.existsSync(entryPath)) {
      const [cachedInputHash, cachedSvgHash] = fs.readFileSync(entryPath, 'utf8').split(' ');
      if (cachedInputHash === inputHash && cachedSvgHash) return cachedSvgHash;
    }
    const svgHash = hashContent(composer.composePicture(spec, termId));
    writeFileAtomically(entryPath, `${inputHash} ${svgHash}`);
    return svgHash;
  };
}
