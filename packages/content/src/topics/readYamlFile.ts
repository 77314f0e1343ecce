import fs from 'node:fs';

import { FAILSAFE_SCHEMA, load, YAMLException } from 'js-yaml';

const NO_BREAK_SPACE = '\u00A0';

/** Parses a UTF-8 YAML file to NFC. Every scalar is a string, so `de: null` stays a word. */
export function readYamlFile(filePath: string): unknown {
  const text = new TextDecoder('utf-8', { fatal: true }).decode(fs.readFileSync(filePath));
  if (text.trim() === '') throw new Error('the file is empty');
  try {
    return load(text.normalize('NFC').replaceAll(NO_BREAK_SPACE, ' '), { schema: FAILSAFE_SCHEMA });
  } catch (error) {
    if (!(error instanceof YAMLException) || !error.mark) throw error;
    const position = `line ${error.mark.line + 1}, column ${error.mark.column + 1}`;
    throw new Error(`invalid YAML: ${error.reason} at ${position}`, { cause: error });
  }
}
