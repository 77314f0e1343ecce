import { z } from 'zod';

import { loadYamlFile } from '../yamlFiles';

/** Meanings by word part, such as "tachy-" to "fast". */
export type WordParts = ReadonlyMap<string, string>;

const wordPartsSchema = z.record(z.string(), z.string().min(1));

export function loadWordParts(filePath: string): WordParts {
  return new Map(Object.entries(loadYamlFile(filePath, wordPartsSchema)));
}
