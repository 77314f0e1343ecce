import path from 'node:path';
import { fileURLToPath } from 'node:url';

export interface ContentPaths {
  topicsDirectory: string;
  mediaDirectory: string;
  customDirectory: string;
  wordPartsFile: string;
}

export const PACKAGE_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));

export function getContentPaths(contentDirectory: string = PACKAGE_DIRECTORY): ContentPaths {
  return {
    topicsDirectory: path.join(contentDirectory, 'topics'),
    mediaDirectory: path.join(contentDirectory, 'media'),
    customDirectory: path.join(contentDirectory, 'custom'),
    wordPartsFile: path.join(contentDirectory, 'word-parts.yaml'),
  };
}
