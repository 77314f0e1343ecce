import fs from 'node:fs';

import { parse, YAMLParseError } from 'yaml';

/** Parses a UTF-8 YAML file to NFC. Every scalar is a string, so `de: null` stays a word. */
export function readYamlFile(filePath: string): unknown {
  const text = new TextDecoder('utf-8', { fatal: true }).decode(fs.readFileSync(filePath));
  try {
    return parse(text.normalize('NFC'), { schema: 'failsafe', logLevel: 'error' });
  } catch (error) {
    if (!(error instanceof YAMLParseError)) throw error;
    // The first line holds the cause and its position; the rest is a source excerpt.
    throw new Error(`invalid YAML: ${error.message.replace(/:\n.*/s, '')}`, { cause: error });
  }
}
