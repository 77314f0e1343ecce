import fs from 'node:fs';
import path from 'node:path';

import type { ContentPaths } from '../contentPaths';
import { listDirectory } from '../fileSystem';
import { listTopicIds } from '../topics/loadTopics';

export const MEDIA_EXTENSIONS = { audio: '.mp3', pictures: '.webp' } as const;

export type MediaKind = keyof typeof MEDIA_EXTENSIONS;

const HASH_LENGTH = 10;
const HASHED_NAME_PATTERN = new RegExp(`^[^.]+\\.[0-9a-f]{${HASH_LENGTH}}\\.\\w+$`);

function listTopicDirectories(mediaDirectory: string): string[] {
  return listDirectory(mediaDirectory).filter((name) =>
    fs.statSync(path.join(mediaDirectory, name)).isDirectory(),
  );
}

/** Returns `<term-id>.<hash>.<extension>`, where inputHash covers the input of the rendering. */
export function getMediaFileName(termId: string, kind: MediaKind, inputHash: string): string {
  return `${termId}.${inputHash.slice(0, HASH_LENGTH)}${MEDIA_EXTENSIONS[kind]}`;
}

export function getFileTermId(fileName: string): string {
  return fileName.replace(/\..*/, '');
}

export function listMediaFiles(paths: ContentPaths, topicId: string, kind: MediaKind): string[] {
  return listDirectory(path.join(paths.mediaDirectory, topicId)).filter((fileName) =>
    fileName.endsWith(MEDIA_EXTENSIONS[kind]),
  );
}

/** Returns the ids of topics that have a media directory but no topic file. */
export function listOrphanedTopicIds(paths: ContentPaths): string[] {
  const topicIds = listTopicIds(paths.topicsDirectory);
  return listTopicDirectories(paths.mediaDirectory).filter((name) => !topicIds.includes(name));
}

/** Returns `<topic-id>/<file name>` for every hashed media file under mediaDirectory. */
export function listMediaPaths(mediaDirectory: string): string[] {
  return listTopicDirectories(mediaDirectory).flatMap((topicId) =>
    listDirectory(path.join(mediaDirectory, topicId))
      .filter((fileName) => HASHED_NAME_PATTERN.test(fileName))
      .map((fileName) => `${topicId}/${fileName}`),
  );
}
