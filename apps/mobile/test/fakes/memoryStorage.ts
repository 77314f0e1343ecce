import type { KeyValueStorage } from '../../src/types/services';

/** Android cannot read a larger row. */
const MAXIMUM_ROW_LENGTH = 2 * 1024 * 1024;

export interface MemoryStorage extends jest.Mocked<KeyValueStorage> {
  rows: Map<string, string>;
}

export function createMemoryStorage(initialRows: Iterable<[string, string]> = []): MemoryStorage {
  const rows = new Map(initialRows);

  function readRow(key: string): [string, string | null] {
    const value = rows.get(key) ?? null;
    if (value && value.length > MAXIMUM_ROW_LENGTH)
      throw new Error('Row too big to fit into CursorWindow');
    return [key, value];
  }

  return {
    rows,
    getAllKeys: jest.fn(async () => [...rows.keys()]),
    multiGet: jest.fn(async (keys) => keys.map(readRow)),
    multiSet: jest.fn(async (newRows) => newRows.forEach(([key, value]) => rows.set(key, value))),
    multiRemove: jest.fn(async (keys) => keys.forEach((key) => rows.delete(key))),
  };
}
