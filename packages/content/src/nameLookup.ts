import { closest } from 'fastest-levenshtein';

const MAX_LISTED_NAMES = 16;
const MAX_RELATED_NAMES = 6;

function formatAlternatives(name: string, validNames: readonly string[]): string {
  if (validNames.length <= MAX_LISTED_NAMES) return ` Valid: ${validNames.join(', ')}.`;
  const relatedNames = validNames
    .filter((other) => `-${other}-`.includes(`-${name}-`) || `-${name}-`.includes(`-${other}-`))
    .slice(0, MAX_RELATED_NAMES);
  return relatedNames.length > 0 ? ` Related: ${relatedNames.join(', ')}.` : '';
}

/** Creates an error that suggests the entry of `validNames` nearest to `name`. */
export function createUnknownNameError(
  kind: string,
  name: string,
  validNames: readonly string[],
): Error {
  if (validNames.length === 0) return new Error(`Unknown ${kind} "${name}": none is defined.`);
  const suggestion = closest(name, validNames);
  return new Error(
    `Unknown ${kind} "${name}". Did you mean "${suggestion}"?${formatAlternatives(name, validNames)}`,
  );
}

export function assertKnownName(kind: string, name: string, validNames: readonly string[]): void {
  if (!validNames.includes(name)) throw createUnknownNameError(kind, name, validNames);
}

export function getByName<Value>(
  kind: string,
  name: string,
  table: Readonly<Record<string, Value>>,
): Value {
  const value = Object.hasOwn(table, name) ? table[name] : undefined;
  if (value === undefined) throw createUnknownNameError(kind, name, Object.keys(table));
  return value;
}
