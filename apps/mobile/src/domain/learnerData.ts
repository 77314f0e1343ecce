import { LANGUAGE_CODES, type LanguageCode } from '../constants/languages';
import type {
  DailyLog,
  EntryChanges,
  LearnerChange,
  LearnerData,
  LocalDate,
} from '../types/learner';
import { INITIAL_TIMING_ESTIMATES } from './session/timingEstimates';
import { EMPTY_STREAK } from './streak';

export function selectLanguage(preferredCodes: readonly string[]): LanguageCode {
  const isSupported = (code: string): code is LanguageCode =>
    LANGUAGE_CODES.some((supportedCode) => supportedCode === code);
  return preferredCodes.find(isSupported) ?? 'en';
}

export function createLearnerData(language: LanguageCode): LearnerData {
  return {
    cards: new Map(),
    logs: new Map(),
    gameResults: new Map(),
    streak: EMPTY_STREAK,
    timingEstimates: INITIAL_TIMING_ESTIMATES,
    entitlement: { premium: false, checkedAt: new Date(0).toISOString() },
    searches: [],
    settings: {
      uiLanguage: language,
      translationLanguage: language,
      role: 'other',
      exams: [],
      reminderTime: '19:00',
      remindersOn: false,
      dailyGoalMin: 10,
      disclaimerAccepted: false,
      theme: 'system',
      autoplayAudio: true,
      speechAccent: 'en-GB',
      cardStyle: 'standard',
      mixedStyleOffered: false,
    },
  };
}

/** Returns the stored log of `date`, or an empty one. */
export function getDailyLog(logs: LearnerData['logs'], date: LocalDate): DailyLog {
  return (
    logs.get(date) ?? {
      date,
      newLearned: 0,
      reviewsDone: 0,
      minutesStudied: 0,
      gameOfDayPlayed: false,
      isStudyDay: false,
    }
  );
}

export function applyChange(learner: LearnerData, change: LearnerChange): LearnerData {
  return {
    ...learner,
    ...change,
    cards: applyEntryChanges(learner.cards, change.cards),
    logs: applyEntryChanges(learner.logs, change.logs),
    gameResults: applyEntryChanges(learner.gameResults, change.gameResults),
  };
}

function applyEntryChanges<Value>(
  collection: ReadonlyMap<string, Value>,
  changes: EntryChanges<Value> = [],
): ReadonlyMap<string, Value> {
  if (changes.length === 0) return collection;
  const updatedCollection = new Map(collection);
  for (const [id, value] of changes) {
    if (value === null) updatedCollection.delete(id);
    else updatedCollection.set(id, value);
  }
  return updatedCollection;
}

/** Returns the change that restores what `change` overwrites in `learner`. */
export function invertChange(learner: LearnerData, change: LearnerChange): LearnerChange {
  const { cards, logs, gameResults, ...records } = learner;
  return {
    ...Object.fromEntries(Object.entries(records).filter(([name]) => name in change)),
    cards: invertEntryChanges(cards, change.cards),
    logs: invertEntryChanges(logs, change.logs),
    gameResults: invertEntryChanges(gameResults, change.gameResults),
  };
}

function invertEntryChanges<Value>(
  collection: ReadonlyMap<string, Value>,
  changes: EntryChanges<Value> = [],
): EntryChanges<Value> {
  return changes.map(([id]) => [id, collection.get(id) ?? null]);
}
