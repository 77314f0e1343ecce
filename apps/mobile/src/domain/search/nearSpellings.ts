import { listPrefixDistances } from './editDistance';
import { removeDuplicateTerms, type SearchField, type SearchMatch } from './searchFields';

/** In a shorter query, one edit usually gives an unrelated word. */
const MINIMUM_QUERY_LENGTH = 4;
const CHARACTERS_PER_EDIT = 3;
const MAXIMUM_EDIT_COUNT = 3;
const MAXIMUM_SUGGESTION_COUNT = 8;
/** An unfinished query is compared only with entries that share this many leading characters. */
const COMPLETION_PREFIX_LENGTH = 2;
/** In edits. Ranks a completion after a whole word at the same distance. */
const COMPLETION_PENALTY = 0.5;
/** Entries whose error rate exceeds the lowest by more than this are not suggested. */
const ERROR_RATE_TOLERANCE = 0.1;

/** A distinct word, or a whole field without its spaces. */
export interface VocabularyEntry {
  text: string;
  characterMask: number;
  /** Fields that equal `text` precede fields that contain it as a word. */
  fields: SearchField[];
}

/** Sets one of 30 bits per character, which keeps the mask a small integer. */
function createCharacterMask(text: string): number {
  let mask = 0;
  for (let index = 0; index < text.length; index += 1) mask |= 1 << (text.charCodeAt(index) % 30);
  return mask;
}

function countBits(mask: number): number {
  let bitCount = 0;
  for (let bits = mask; bits !== 0; bits &= bits - 1) bitCount += 1;
  return bitCount;
}

export function buildVocabulary(fields: readonly SearchField[]): VocabularyEntry[] {
  const entriesByText = new Map<string, VocabularyEntry>();

  function addEntry(text: string, field: SearchField): void {
    if (text.length < CHARACTERS_PER_EDIT) return;
    const entry = entriesByText.get(text);
    if (entry) entry.fields.push(field);
    else
      entriesByText.set(text, { text, characterMask: createCharacterMask(text), fields: [field] });
  }

  for (const field of fields) addEntry(field.compactText, field);
  for (const field of fields) {
    if (field.normalizedText === field.compactText) continue;
    for (const word of field.normalizedText.split(' ')) addEntry(word, field);
  }
  return [...entriesByText.values()];
}

/** Returns a function that gives an entry's edits per character, or Infinity for a distant entry. */
function createEntryScorer(query: string): (entry: VocabularyEntry) => number {
  const editLimit = Math.min(MAXIMUM_EDIT_COUNT, Math.floor(query.length / CHARACTERS_PER_EDIT));
  const minimumLength = query.length - editLimit;
  const maximumLength = query.length + editLimit;
  const queryMask = createCharacterMask(query);
  const completionPrefix = query.slice(0, COMPLETION_PREFIX_LENGTH);

  return ({ text, characterMask }) => {
    // Each character that occurs in only one of the two texts costs at least one edit.
    if (text.length < minimumLength || countBits(queryMask & ~characterMask) > editLimit) {
      return Infinity;
    }
    const canComplete = text.startsWith(completionPrefix);
    const canEqual =
      text.length <= maximumLength && countBits(characterMask & ~queryMask) <= editLimit;
    if (!canComplete && !canEqual) return Infinity;

    const distances = listPrefixDistances(query, text.slice(0, maximumLength), editLimit);
    const wholeDistance = distances[text.length] ?? Infinity;
    return Math.min(
      wholeDistance <= editLimit ? wholeDistance / Math.max(query.length, text.length) : Infinity,
      canComplete ? (Math.min(...distances) + COMPLETION_PENALTY) / query.length : Infinity,
    );
  };
}

/** Lists the terms spelled most like `compactQuery`, closest first. */
export function findNearSpellings(
  vocabulary: readonly VocabularyEntry[],
  compactQuery: string,
): SearchMatch[] {
  if (compactQuery.length < MINIMUM_QUERY_LENGTH) return [];
  const getErrorRate = createEntryScorer(compactQuery);
  const candidates: { entry: VocabularyEntry; errorRate: number }[] = [];
  vocabulary.forEach((entry) => {
    const errorRate = getErrorRate(entry);
    if (errorRate <= 1 / CHARACTERS_PER_EDIT) candidates.push({ entry, errorRate });
  });
  candidates.sort((first, second) => first.errorRate - second.errorRate);

  const errorRateLimit = (candidates[0]?.errorRate ?? 0) + ERROR_RATE_TOLERANCE;
  const matches = candidates
    .filter(({ errorRate }) => errorRate <= errorRateLimit)
    .flatMap(({ entry }) => entry.fields.map((field) => ({ field, matchedText: entry.text })));
  return removeDuplicateTerms(matches).slice(0, MAXIMUM_SUGGESTION_COUNT);
}
