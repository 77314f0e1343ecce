import { z } from 'zod';

import { LANGUAGE_CODES } from '../constants/languages';
import {
  CARD_STYLES,
  DAILY_GOALS_MIN,
  EXAMS,
  GAME_TYPES,
  type GRADES,
  MINIMUM_EASE_FACTOR,
  PRODUCT_TYPES,
  ROLES,
  SPEECH_ACCENTS,
  THEME_PREFERENCES,
  TIMING_ESTIMATE_BOUNDS,
} from '../constants/study';

const countSchema = z.int().nonnegative();
const localDateSchema = z.iso.date();
const timestampSchema = z.iso.datetime();

function createRangeSchema(bounds: { minimum: number; maximum: number }): z.ZodNumber {
  return z.number().min(bounds.minimum).max(bounds.maximum);
}

export const cardProgressSchema = z.object({
  termId: z.string().min(1),
  state: z.enum(['new', 'learning', 'review', 'relearning']),
  learningStepIndex: countSchema.max(1),
  easeFactor: z.number().min(MINIMUM_EASE_FACTOR),
  intervalDays: z.number().nonnegative(),
  dueAt: timestampSchema,
  reps: countSchema,
  lapses: countSchema,
  lastGradedAt: timestampSchema.optional(),
  learnedOn: localDateSchema.optional(),
});

export const dailyLogSchema = z.object({
  date: localDateSchema,
  newLearned: countSchema,
  reviewsDone: countSchema,
  minutesStudied: z.number().nonnegative(),
  gameOfDayPlayed: z.boolean(),
  /** True once a card was graded or a game was completed on this date. */
  isStudyDay: z.boolean(),
});

export const streakSchema = z.object({
  current: countSchema,
  longest: countSchema,
  lastActiveDate: localDateSchema.optional(),
});

export const timingEstimatesSchema = z.object({
  gradeSeconds: createRangeSchema(TIMING_ESTIMATE_BOUNDS.gradeSeconds),
  newTermSeconds: createRangeSchema(TIMING_ESTIMATE_BOUNDS.newTermSeconds),
  accuracy: createRangeSchema(TIMING_ESTIMATE_BOUNDS.accuracy),
});

export const settingsSchema = z.object({
  uiLanguage: z.enum(LANGUAGE_CODES),
  translationLanguage: z.enum(LANGUAGE_CODES),
  role: z.enum(ROLES),
  exams: z.array(z.enum(EXAMS)),
  reminderTime: z.iso.time({ precision: -1 }),
  remindersOn: z.boolean(),
  dailyGoalMin: z.literal(DAILY_GOALS_MIN),
  disclaimerAccepted: z.boolean(),
  theme: z.enum(THEME_PREFERENCES),
  autoplayAudio: z.boolean(),
  speechAccent: z.enum(SPEECH_ACCENTS),
  cardStyle: z.enum(CARD_STYLES),
  mixedStyleOffered: z.boolean(),
});

export const entitlementSchema = z.object({
  premium: z.boolean(),
  productType: z.enum(PRODUCT_TYPES).optional(),
  expiresAt: timestampSchema.optional(),
  checkedAt: timestampSchema,
});

export const searchEntrySchema = z.object({
  id: z.string().min(1),
  query: z.string(),
  at: timestampSchema,
});

export const gameResultSchema = z.object({
  id: z.string().min(1),
  gameType: z.enum(GAME_TYPES),
  date: localDateSchema,
  score: countSchema,
  termIds: z.array(z.string()),
  isGameOfDay: z.boolean(),
});

/** A calendar date in the device's time zone, formatted YYYY-MM-DD. */
export type LocalDate = string;
export type Grade = (typeof GRADES)[number];
export type CardProgress = z.infer<typeof cardProgressSchema>;
export type DailyLog = z.infer<typeof dailyLogSchema>;
export type Streak = z.infer<typeof streakSchema>;
export type TimingEstimates = z.infer<typeof timingEstimatesSchema>;
export type Settings = z.infer<typeof settingsSchema>;
export type Entitlement = z.infer<typeof entitlementSchema>;
export type SearchEntry = z.infer<typeof searchEntrySchema>;
export type GameResult = z.infer<typeof gameResultSchema>;
export type GameType = GameResult['gameType'];
export type Role = Settings['role'];
export type Exam = Settings['exams'][number];

/** Records that are stored as one row per id. */
export interface LearnerCollections {
  /** By term id. */
  cards: ReadonlyMap<string, CardProgress>;
  logs: ReadonlyMap<LocalDate, DailyLog>;
  gameResults: ReadonlyMap<string, GameResult>;
}

/** Records that are stored as one row each. */
export interface LearnerRecords {
  streak: Streak;
  timingEstimates: TimingEstimates;
  settings: Settings;
  entitlement: Entitlement;
  searches: SearchEntry[];
}

export type LearnerData = LearnerCollections & LearnerRecords;

/** Collection entries to write. A null value deletes the entry. */
export type EntryChanges<Value> = readonly (readonly [id: string, value: Value | null])[];

/** One atomic update of the learner's data. */
export interface LearnerChange extends Partial<LearnerRecords> {
  cards?: EntryChanges<CardProgress>;
  logs?: EntryChanges<DailyLog>;
  gameResults?: EntryChanges<GameResult>;
}
