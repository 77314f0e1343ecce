import { hashContent } from '../hashing';

/** Returns an unsigned 32-bit hash of `key`. */
export function createSeed(key: string): number {
  return parseInt(hashContent(key).slice(0, 8), 16);
}

export function selectBySeed<Value>(values: readonly Value[], seed: number): Value {
  const value = values[seed % values.length];
  if (value === undefined) throw new Error('selectBySeed requires a non-empty values array.');
  return value;
}
