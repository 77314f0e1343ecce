import { createDistanceCalculator, MAXIMUM_PATTERN_LENGTH } from './editDistance';
import { removeDuplicateTerms, type SearchMatch } from './searchFields';
import { findFields, type SearchIndex } from './searchIndex';
import { findTextsByBigrams, type TextList } from './textList';

/** In a shorter query, one edit usually gives an unrelated word. */
const MINIMUM_QUERY_LENGTH = 4;
const CHARACTERS_PER_EDIT = 3;
const MAXIMUM_EDIT_COUNT = 3;
const MAXIMUM_SUGGESTION_COUNT = 8;
const BIGRAMS_CHANGED_BY_EDIT = 2;
const BIGRAMS_CHANGED_BY_TRANSPOSITION = 3;
/** An unfinished query is completed only by entries that share this many leading characters. */
const COMPLETION_PREFIX_LENGTH = 2;
/** In edits. Ranks a completion after a whole word at the same distance. */
const COMPLETION_PENALTY = 0.5;
/** Entries whose error rate exceeds the lowest by more than this are not suggested. */
const ERROR_RATE_TOLERANCE = 0.1;

interface ScoredEntry {
  /** A word, or a whole field without its spaces. */
  text: string;
  /** Edits per character. */
  errorRate: number;
}

function scoreCloseEntries(vocabulary: TextList, query: string): ScoredEntry[] {
  const editLimit = Math.min(MAXIMUM_EDIT_COUNT, Math.floor(query.length / CHARACTERS_PER_EDIT));
  const changedBigramLimit = Math.max(
    editLimit * BIGRAMS_CHANGED_BY_EDIT,
    BIGRAMS_CHANGED_BY_TRANSPOSITION,
  );
  const maximumLength = query.length + editLimit;
  const completionPrefix = query.slice(0, COMPLETION_PREFIX_LENGTH);
  const measureDistances = createDistanceCalculator(query);

  function getErrorRate(text: string): number {
    const canEqual = text.length <= maximumLength;
    const canComplete = text.startsWith(completionPrefix);
    if (!canEqual && !canComplete) return Infinity;
    const { wholeDistance, prefixDistance } = measureDistances(text.slice(0, maximumLength));
    const isClose = canEqual && wholeDistance <= editLimit;
    return Math.min(
      isClose ? wholeDistance / Math.max(query.length, text.length) : Infinity,
      canComplete ? (prefixDistance + COMPLETION_PENALTY) / query.length : Infinity,
    );
  }

  return findTextsByBigrams(vocabulary, query, query.length - changedBigramLimit)
    .map((text) => ({ text, errorRate: getErrorRate(text) }))
    .filter(({ errorRate }) => errorRate <= 1 / CHARACTERS_PER_EDIT)
    .sort((first, second) => first.errorRate - second.errorRate);
}

/** Fields that equal `matchedText` precede fields that contain it as a word. */
function listEntryMatches(index: SearchIndex, matchedText: string): SearchMatch[] {
  const fields = findFields(index, matchedText);
  return [
    ...fields.filter(({ compactText }) => compactText === matchedText),
    ...fields.filter(({ normalizedText }) => ` ${normalizedText} `.includes(` ${matchedText} `)),
  ].map((field) => ({ field, matchedText }));
}

/** Lists the terms spelled most like `compactQuery`, closest first. */
export function findNearSpellings(index: SearchIndex, compactQuery: string): SearchMatch[] {
  if (compactQuery.length < MINIMUM_QUERY_LENGTH) return [];
  const scoredEntries = scoreCloseEntries(
    index.vocabulary,
    compactQuery.slice(0, MAXIMUM_PATTERN_LENGTH),
  );
  const errorRateLimit = (scoredEntries[0]?.errorRate ?? 0) + ERROR_RATE_TOLERANCE;
  let matches: SearchMatch[] = [];
  for (const { text, errorRate } of scoredEntries) {
    if (errorRate > errorRateLimit || matches.length >= MAXIMUM_SUGGESTION_COUNT) break;
    matches = removeDuplicateTerms([...matches, ...listEntryMatches(index, text)]);
  }
  return matches.slice(0, MAXIMUM_SUGGESTION_COUNT);
}
