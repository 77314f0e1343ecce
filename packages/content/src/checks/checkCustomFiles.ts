import path from 'node:path';

import { listDirectory } from '../fileSystem';
import { type Finding, getErrorMessage } from '../findings';
import { CUSTOM_EXTENSIONS } from '../media/mediaSources';
import { assertKnownName } from '../nameLookup';
import type { Topic } from '../topics/topicSchema';

/** Reports each file in customDirectory with an unknown term id or an unsupported extension. */
export function checkCustomFiles(customDirectory: string, topics: Topic[]): Finding[] {
  const termIds = topics.flatMap((topic) => topic.declaredTermIds);
  const extensions = Object.values(CUSTOM_EXTENSIONS).flat();
  return listDirectory(customDirectory).flatMap((fileName): Finding[] => {
    const { name, ext } = path.parse(fileName);
    try {
      assertKnownName('term id', name, termIds);
      assertKnownName('extension', ext.toLowerCase(), extensions);
      return [];
    } catch (error) {
      const message = getErrorMessage(error);
      return [{ filePath: `custom/${fileName}`, checkName: 'media', message }];
    }
  });
}
