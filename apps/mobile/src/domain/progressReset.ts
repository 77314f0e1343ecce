import type {
  EntryChanges,
  LearnerChange,
  LearnerCollections,
  LearnerData,
} from '../types/learner';
import { normalizeText, removeSpaces } from './search/normalizeText';
import { INITIAL_TIMING_ESTIMATES } from './session/timingEstimates';
import { EMPTY_STREAK } from './streak';

export const RESET_CONFIRMATION_WORD = 'RESET';

/** The learner's data without the settings, the entitlement and the recent searches. */
export type ProgressData = LearnerCollections & Pick<LearnerData, 'streak' | 'timingEstimates'>;

/** Ignores letter case, character width, accents, spaces, punctuation and direction marks. */
export function isResetConfirmation(text: string): boolean {
  return removeSpaces(normalizeText(text)) === normalizeText(RESET_CONFIRMATION_WORD);
}

function replaceEntries<Value>(
  currentEntries: ReadonlyMap<string, Value>,
  newEntries: ReadonlyMap<string, Value>,
): EntryChanges<Value> {
  const ids = new Set([...currentEntries.keys(), ...newEntries.keys()]);
  return [...ids].map((id) => [id, newEntries.get(id) ?? null]);
}

/** Creates the change that writes `replacement` and deletes every other entry of `current`. */
export function createReplacementChange(
  current: LearnerCollections,
  replacement: ProgressData,
): LearnerChange {
  return {
    cards: replaceEntries(current.cards, replacement.cards),
    logs: replaceEntries(current.logs, replacement.logs),
    gameResults: replaceEntries(current.gameResults, replacement.gameResults),
    streak: replacement.streak,
    timingEstimates: replacement.timingEstimates,
  };
}

export function createResetChange(learner: LearnerData): LearnerChange {
  return createReplacementChange(learner, {
    cards: new Map(),
    logs: new Map(),
    gameResults: new Map(),
    streak: EMPTY_STREAK,
    timingEstimates: INITIAL_TIMING_ESTIMATES,
  });
}
