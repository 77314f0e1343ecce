import { z } from 'zod';

import {
  cardProgressSchema,
  dailyLogSchema,
  gameResultSchema,
  type LearnerData,
  settingsSchema,
  streakSchema,
  timingEstimatesSchema,
} from '../../types/learner';
import { toLocalDate } from '../localDate';

export const MAXIMUM_BACKUP_BYTES = 20_000_000;

const FORMAT_NAME = 'wardspeak-backup';
const FORMAT_VERSION = 1;
const DATA_KEYS = [
  'settings',
  'streak',
  'timingEstimates',
  'cards',
  'logs',
  'gameResults',
] as const;

/** Each record becomes a storage row, and Android cannot read a row of more than about 2 MB. */
const MAXIMUM_RECORD_LENGTH = 100_000;

function hasUniqueValues(values: readonly string[]): boolean {
  return new Set(values).size === values.length;
}

/** Parses an array of records into a map by id. */
function createCollectionSchema<Value>(
  recordSchema: z.ZodType<Value, Value>,
  getId: (record: Value) => string,
): z.ZodType<Map<string, Value>, Value[]> {
  return z
    .array(recordSchema.refine((record) => JSON.stringify(record).length <= MAXIMUM_RECORD_LENGTH))
    .refine((records) => hasUniqueValues(records.map(getId)))
    .transform((records) => new Map(records.map((record) => [getId(record), record])));
}

/** Converts any RFC 3339 timestamp to UTC, because stored timestamps are compared as strings. */
const timestampSchema = z
  .string()
  .transform((text) => text.replace(' ', 'T'))
  .pipe(z.iso.datetime({ offset: true }))
  .transform((text) => new Date(text).toISOString())
  .pipe(z.iso.datetime());

const cardSchema = cardProgressSchema.extend({
  dueAt: timestampSchema,
  lastGradedAt: timestampSchema.optional(),
});

const formatSchema = z.object({ format: z.literal(FORMAT_NAME) });
const newerFormatSchema = formatSchema.extend({ formatVersion: z.int().gt(FORMAT_VERSION) });

const backupSchema = formatSchema.extend({
  formatVersion: z.literal(FORMAT_VERSION),
  exportedAt: timestampSchema,
  settings: settingsSchema.refine((settings) => hasUniqueValues(settings.exams)),
  streak: streakSchema,
  timingEstimates: timingEstimatesSchema,
  cards: createCollectionSchema(cardSchema, (card) => card.termId),
  logs: createCollectionSchema(dailyLogSchema, (log) => log.date),
  gameResults: createCollectionSchema(gameResultSchema, (result) => result.id),
});

export type Backup = z.output<typeof backupSchema>;

export type BackupError = 'damaged' | 'foreign' | 'newerFormat' | 'oversized' | 'unreadable';

export interface BackupFailure {
  error: BackupError;
  /** Defined when `error` is `damaged`. `structure` is the JSON syntax, `formatVersion` or `exportedAt`. */
  damagedPart?: 'structure' | (typeof DATA_KEYS)[number];
}

export type BackupReadResult =
  { backup: Backup; error?: undefined } | (BackupFailure & { backup?: undefined });

export function createBackupFileName(now: Date): string {
  return `${FORMAT_NAME}-${toLocalDate(now)}.json`;
}

export function serializeBackup(learner: LearnerData, now: Date): string {
  return JSON.stringify({
    // The first key, so that a truncated file is still identified as a backup.
    format: FORMAT_NAME,
    formatVersion: FORMAT_VERSION,
    exportedAt: now.toISOString(),
    settings: learner.settings,
    streak: learner.streak,
    timingEstimates: learner.timingEstimates,
    cards: [...learner.cards.values()],
    logs: [...learner.logs.values()],
    gameResults: [...learner.gameResults.values()],
  } satisfies z.input<typeof backupSchema>);
}

export function parseBackup(text: string): BackupReadResult {
  // `trim` also removes a byte order mark.
  const json = text.trim();
  let document: unknown;
  try {
    document = JSON.parse(json);
  } catch {
    const isBackup = json === '' || json.includes(`"${FORMAT_NAME}"`);
    return isBackup ? { error: 'damaged', damagedPart: 'structure' } : { error: 'foreign' };
  }

  if (!formatSchema.safeParse(document).success) return { error: 'foreign' };
  if (newerFormatSchema.safeParse(document).success) return { error: 'newerFormat' };
  const result = backupSchema.safeParse(document);
  if (result.success) return { backup: result.data };

  const invalidKey = result.error.issues[0]?.path[0];
  return {
    error: 'damaged',
    damagedPart: DATA_KEYS.find((key) => key === invalidKey) ?? 'structure',
  };
}
