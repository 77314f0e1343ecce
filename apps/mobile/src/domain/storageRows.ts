import { z } from 'zod';

import {
  cardProgressSchema,
  dailyLogSchema,
  entitlementSchema,
  gameResultSchema,
  type LearnerChange,
  type LearnerCollections,
  type LearnerData,
  type LearnerRecords,
  searchEntrySchema,
  settingsSchema,
  streakSchema,
  timingEstimatesSchema,
} from '../types/learner';
import { listStudyDates } from './progress/studyCalendar';
import { calculateStreak } from './streak';

export type StorageRow = [key: string, json: string];

/** Marks a deleted row, so that deletions and writes share one atomic `multiSet`. */
export const TOMBSTONE_JSON = 'null';

export function encodeChange(change: LearnerChange): StorageRow[] {
  const { cards = [], logs = [], gameResults = [], ...records } = change;
  const collectionRows = Object.entries({ cards, logs, gameResults }).flatMap(([name, entries]) =>
    entries.map(([id, value]): StorageRow => [`${name}/${id}`, JSON.stringify(value)]),
  );
  const recordRows = Object.entries(records).map(([name, value]): StorageRow => [
    name,
    JSON.stringify(value),
  ]);
  return [...collectionRows, ...recordRows];
}

interface DecodedRows {
  learner: LearnerData;
  invalidRows: StorageRow[];
}

/** A record whose row is missing or invalid takes its value from `defaults`; the streak from the logs. */
export function decodeRows(
  jsonByKey: ReadonlyMap<string, string>,
  defaults: LearnerRecords,
): DecodedRows {
  const invalidRows: StorageRow[] = [];
  const keys = [...jsonByKey.keys()];

  function decodeRow<Value>(key: string, schema: z.ZodType<Value>): Value | undefined {
    const json = jsonByKey.get(key) ?? TOMBSTONE_JSON;
    if (json === TOMBSTONE_JSON) return undefined;
    try {
      return schema.parse(JSON.parse(json));
    } catch {
      invalidRows.push([key, json]);
      return undefined;
    }
  }

  function decodeCollection<Value>(
    name: keyof LearnerCollections,
    schema: z.ZodType<Value>,
  ): Map<string, Value> {
    const prefix = `${name}/`;
    const compiledSchema = z.compile(schema);
    const collection = new Map<string, Value>();
    for (const key of keys) {
      const value = key.startsWith(prefix) ? decodeRow(key, compiledSchema) : undefined;
      if (value) collection.set(key.slice(prefix.length), value);
    }
    return collection;
  }

  const logs = decodeCollection('logs', dailyLogSchema);
  const learner: LearnerData = {
    cards: decodeCollection('cards', cardProgressSchema),
    logs,
    gameResults: decodeCollection('gameResults', gameResultSchema),
    streak: decodeRow('streak', streakSchema) ?? calculateStreak(listStudyDates(logs)),
    timingEstimates:
      decodeRow('timingEstimates', timingEstimatesSchema) ?? defaults.timingEstimates,
    settings: decodeRow('settings', settingsSchema) ?? defaults.settings,
    entitlement: decodeRow('entitlement', entitlementSchema) ?? defaults.entitlement,
    searches: decodeRow('searches', z.array(searchEntrySchema)) ?? defaults.searches,
  };
  return { learner, invalidRows };
}
