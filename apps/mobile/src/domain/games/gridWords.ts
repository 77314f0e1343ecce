import type { Term } from '../../types/catalog';
import { type PuzzleSource, takeDistinctTerms } from './termSelection';

const MINIMUM_LETTER_COUNT = 3;
export const MAXIMUM_LETTER_COUNT = 12;
/** With fewer words than this, `MAXIMUM_LETTER_COUNT` does not apply. */
const MINIMUM_WORD_COUNT = 3;
const WORD_PATTERN = /[A-Za-z\d'’]+/g;
const COMBINING_MARK_PATTERN = /[\u0300-\u036f]/g;
const BLANK = '____';

/** An answer of the crossword or the word search. */
export interface GridWord {
  term: Term;
  /** A–Z only. */
  letters: string;
  /** The letter count of each word in `letters`. */
  wordLengths: number[];
  /** When `letters` is not the whole term: its context, with a blank in place of `letters`. */
  phrase?: string;
}

/** A word in a grid. A cell index is `row * columnCount + column`. */
export interface PositionedWord extends GridWord {
  cellIndexes: number[];
}

export interface GridSize {
  rowCount: number;
  columnCount: number;
}

export interface CellPosition {
  row: number;
  column: number;
}

export function getCellPosition({ columnCount }: GridSize, cellIndex: number): CellPosition {
  return { row: Math.floor(cellIndex / columnCount), column: cellIndex % columnCount };
}

function toLetters(word: string): string {
  return word.replace(/['’]/g, '').toUpperCase();
}

function createGridWord(term: Term, text: string, maximumLength: number): GridWord | undefined {
  const plainText = text.normalize('NFD').replace(COMBINING_MARK_PATTERN, '');
  const words = (plainText.match(WORD_PATTERN) ?? []).map(toLetters);
  const isValid = (letters: string): boolean =>
    letters.length >= MINIMUM_LETTER_COUNT &&
    letters.length <= maximumLength &&
    !/\d/.test(letters);

  if (isValid(words.join(''))) {
    return { term, letters: words.join(''), wordLengths: words.map((word) => word.length) };
  }
  const [letters] = words.filter(isValid).sort((first, second) => second.length - first.length);
  if (!letters) return undefined;
  const phrase = plainText.replace(WORD_PATTERN, (word) =>
    toLetters(word) === letters ? BLANK : word,
  );
  return { term, letters, wordLengths: [letters.length], phrase };
}

/** Uses the whole term, else its longest word that fits, else its full form in the same way. */
export function findGridWord(
  term: Term,
  maximumLength = MAXIMUM_LETTER_COUNT,
): GridWord | undefined {
  const termWord = createGridWord(term, term.term, maximumLength);
  if (termWord) return termWord;
  // The catalog lists a Latin full form before the English one.
  const fullForm = term.variants?.filter((variant) => variant.kind === 'fullForm').pop();
  const word = fullForm && createGridWord(term, fullForm.text, maximumLength);
  return word && { ...word, phrase: `${term.term} = ${word.phrase ?? BLANK}` };
}

function listWordsUpToLength(
  { candidateTerms, language }: PuzzleSource,
  count: number,
  maximumLength: number,
): GridWord[] {
  const wordsByLetters = new Map<string, GridWord>();
  for (const term of candidateTerms) {
    const word = findGridWord(term, maximumLength);
    if (word && !wordsByLetters.has(word.letters)) wordsByLetters.set(word.letters, word);
  }
  const words = [...wordsByLetters.values()];
  const distinctTerms = takeDistinctTerms(
    words.map(({ term }) => term),
    count,
    language,
  );
  return words.filter(({ term }) => distinctTerms.includes(term));
}

/** Lists up to `count` words with distinct letters and distinct meanings. */
export function listGridWords(source: PuzzleSource, count: number): GridWord[] {
  const words = listWordsUpToLength(source, count, MAXIMUM_LETTER_COUNT);
  return words.length >= MINIMUM_WORD_COUNT ? words : listWordsUpToLength(source, count, Infinity);
}

/** For example "(5, 4)" for "heart rate", and "blood ____ (8)" for "blood pressure". */
export function formatWordPattern({ phrase, wordLengths }: GridWord): string {
  const lengths = `(${wordLengths.join(', ')})`;
  return phrase ? `${phrase} ${lengths}` : lengths;
}

/** For example "HEART RATE", and "blood PRESSURE". */
export function formatSolvedWord({ phrase, letters, wordLengths }: GridWord): string {
  const remainingLetters = [...letters];
  const text = wordLengths.map((length) => remainingLetters.splice(0, length).join('')).join(' ');
  return phrase ? phrase.replaceAll(BLANK, text) : text;
}
