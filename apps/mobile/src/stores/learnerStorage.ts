import { decodeRows, encodeChange, type StorageRow, TOMBSTONE_JSON } from '../domain/storageRows';
import type { LearnerChange, LearnerData, LearnerRecords } from '../types/learner';
import type { KeyValueStorage } from '../types/services';

const STORAGE_FORMAT_VERSION = 1;
const FORMAT_VERSION_KEY = 'formatVersion';
/** AsyncStorage's `multiGet` checks its keys for duplicates in quadratic time. */
export const READ_BATCH_SIZE = 250;

export class NewerStorageFormatError extends Error {}

interface LoadedLearner {
  learner: LearnerData;
  invalidRowCount: number;
}

async function readAllRows(storage: KeyValueStorage): ReturnType<KeyValueStorage['multiGet']> {
  const keys = await storage.getAllKeys();
  const rows = [];
  // Sequential, because AsyncStorage merges concurrent calls into one batch.
  for (let startIndex = 0; startIndex < keys.length; startIndex += READ_BATCH_SIZE) {
    rows.push(...(await storage.multiGet(keys.slice(startIndex, startIndex + READ_BATCH_SIZE))));
  }
  return rows;
}

export async function readLearnerData(
  storage: KeyValueStorage,
  defaults: LearnerRecords,
  now: Date,
): Promise<LoadedLearner> {
  const rows = await readAllRows(storage);
  const jsonByKey = new Map(rows.map(([key, json]) => [key, json ?? TOMBSTONE_JSON]));

  const formatVersion = Number(jsonByKey.get(FORMAT_VERSION_KEY));
  if (formatVersion > STORAGE_FORMAT_VERSION) {
    throw new NewerStorageFormatError(
      `Stored format version ${formatVersion} is newer than ${STORAGE_FORMAT_VERSION}.`,
    );
  }

  const { learner, invalidRows } = decodeRows(jsonByKey, defaults);
  const tombstoneKeys = rows.filter(([, json]) => json === TOMBSTONE_JSON).map(([key]) => key);
  // Full storage must not prevent the launch. The rows stay, and the next launch tries again.
  await cleanUpRows(storage, invalidRows, tombstoneKeys, now).catch(() => undefined);
  return { learner, invalidRowCount: invalidRows.length };
}

/** Moves invalid rows under the `quarantine/` prefix and deletes tombstones. */
async function cleanUpRows(
  storage: KeyValueStorage,
  invalidRows: StorageRow[],
  tombstoneKeys: string[],
  now: Date,
): Promise<void> {
  if (invalidRows.length > 0) {
    await storage.multiSet(
      invalidRows.map(([key, json]) => [`quarantine/${now.toISOString()}/${key}`, json]),
    );
  }
  const obsoleteKeys = [...invalidRows.map(([key]) => key), ...tombstoneKeys];
  if (obsoleteKeys.length > 0) await storage.multiRemove(obsoleteKeys);
}

/** Writes all of `change` or none of it. */
export async function writeLearnerChange(
  storage: KeyValueStorage,
  change: LearnerChange,
): Promise<void> {
  await storage.multiSet([
    [FORMAT_VERSION_KEY, String(STORAGE_FORMAT_VERSION)],
    ...encodeChange(change),
  ]);
}
