import { z } from 'zod';

import { getErrorMessage } from '../findings';
import { readYamlFile } from './readYamlFile';

/** Meanings by word part, such as "tachy-" to "fast". */
export type WordParts = ReadonlyMap<string, string>;

const wordPartsSchema = z.record(z.string(), z.string().min(1));

export function loadWordParts(filePath: string): WordParts {
  try {
    return new Map(Object.entries(wordPartsSchema.parse(readYamlFile(filePath))));
  } catch (error) {
    const message = error instanceof z.ZodError ? z.prettifyError(error) : getErrorMessage(error);
    throw new Error(`${filePath}: ${message}`, { cause: error });
  }
}
