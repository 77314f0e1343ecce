import type { Term } from '../../types/catalog';
import { listLineCells, WORD_STEPS } from './gridLines';
import { type GridSize, type GridWord, listGridWords, type PositionedWord } from './gridWords';
import { type Random, shuffleItems } from './random';
import type { PuzzleSource } from './termSelection';
import { fillEmptyCells } from './wordSearchFiller';

const WORD_COUNT = 6;
const CANDIDATE_WORD_COUNT = 12;
const ROW_COUNT = 10;
/** A word longer than `ROW_COUNT` can only be horizontal, which is the easiest to find. */
const PREFERRED_LONG_WORD_LIMIT = 1;
const MINIMUM_COLUMN_COUNT = 10;

export interface WordSearchPuzzle extends GridSize {
  gameType: 'wordsearch';
  terms: Term[];
  words: PositionedWord[];
  /** By cell index. */
  letters: string[];
}

function findFreeLine(
  size: GridSize,
  gridLetters: readonly string[],
  letters: string,
  random: Random,
): number[] | undefined {
  const startIndexes = shuffleItems([...gridLetters.keys()], random);
  const isCompatible = (cellIndex: number, letterIndex: number): boolean =>
    gridLetters[cellIndex] === '' || gridLetters[cellIndex] === letters[letterIndex];
  for (const step of shuffleItems(WORD_STEPS, random)) {
    for (const startIndex of startIndexes) {
      const cellIndexes = listLineCells(size, startIndex, step, letters.length);
      if (cellIndexes.length === letters.length && cellIndexes.every(isCompatible))
        return cellIndexes;
    }
  }
  return undefined;
}

/** Sorted by descending length, since a longer word has fewer valid positions. */
function selectWords(source: PuzzleSource): GridWord[] {
  const words = listGridWords(source, CANDIDATE_WORD_COUNT);
  const excessWords = words
    .filter(({ letters }) => letters.length > ROW_COUNT)
    .slice(PREFERRED_LONG_WORD_LIMIT);
  return [...words.filter((word) => !excessWords.includes(word)), ...excessWords]
    .slice(0, WORD_COUNT)
    .sort((first, second) => second.letters.length - first.letters.length);
}

export function createWordSearchPuzzle(source: PuzzleSource): WordSearchPuzzle {
  const { random } = source;
  const gridWords = selectWords(source);
  const columnCount = Math.max(MINIMUM_COLUMN_COUNT, gridWords[0]?.letters.length ?? 0);
  const size = { rowCount: ROW_COUNT, columnCount };
  const gridLetters = new Array<string>(ROW_COUNT * columnCount).fill('');
  const words: PositionedWord[] = [];

  for (const word of gridWords) {
    const cellIndexes = findFreeLine(size, gridLetters, word.letters, random);
    if (!cellIndexes) continue;
    cellIndexes.forEach(
      (cellIndex, letterIndex) => (gridLetters[cellIndex] = word.letters.charAt(letterIndex)),
    );
    words.unshift({ ...word, cellIndexes });
  }
  const letters = fillEmptyCells(size, gridLetters, random);
  return { gameType: 'wordsearch', terms: words.map(({ term }) => term), ...size, words, letters };
}
