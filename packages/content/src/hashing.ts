import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';

import { listDirectory } from './fileSystem';

export function hashContent(content: string | Buffer): string {
  return createHash('sha256').update(content).digest('hex');
}

function hashPath(entryPath: string): string | undefined {
  const status = fs.statSync(entryPath, { throwIfNoEntry: false });
  if (!status) return undefined;
  if (!status.isDirectory()) return hashContent(fs.readFileSync(entryPath));
  return hashPaths(listDirectory(entryPath).map((name) => path.join(entryPath, name)));
}

/** Hashes the names and content of entryPaths, each a file, a directory tree or absent. */
export function hashPaths(entryPaths: string[]): string {
  return hashContent(JSON.stringify([entryPaths, entryPaths.map(hashPath)]));
}
