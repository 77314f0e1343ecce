import fs from 'node:fs';

import { FAILSAFE_SCHEMA, load, type Schema, YAMLException } from 'js-yaml';
import { z } from 'zod';

import { getErrorMessage } from './findings';

const NO_BREAK_SPACE = '\u00A0';

/** Parses a UTF-8 YAML file to NFC. By default every scalar is a string, even `de: null`. */
export function readYamlFile(filePath: string, yamlSchema: Schema = FAILSAFE_SCHEMA): unknown {
  const text = new TextDecoder('utf-8', { fatal: true }).decode(fs.readFileSync(filePath));
  if (text.trim() === '') throw new Error('the file is empty');
  try {
    return load(text.normalize('NFC').replaceAll(NO_BREAK_SPACE, ' '), { schema: yamlSchema });
  } catch (error) {
    if (!(error instanceof YAMLException) || !error.mark) throw error;
    const position = `line ${error.mark.line + 1}, column ${error.mark.column + 1}`;
    throw new Error(`invalid YAML: ${error.reason} at ${position}`, { cause: error });
  }
}

/** Reads filePath and validates it with dataSchema. Any error names the file. */
export function loadYamlFile<Data>(
  filePath: string,
  dataSchema: z.ZodType<Data>,
  yamlSchema?: Schema,
): Data {
  try {
    return dataSchema.parse(readYamlFile(filePath, yamlSchema));
  } catch (error) {
    const message = error instanceof z.ZodError ? z.prettifyError(error) : getErrorMessage(error);
    throw new Error(`${filePath}: ${message}`, { cause: error });
  }
}
