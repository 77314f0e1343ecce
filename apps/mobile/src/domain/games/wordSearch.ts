import type { Term } from '../../types/catalog';
import {
  type CellPosition,
  getCellPosition,
  type GridSize,
  type GridWord,
  listGridWords,
  type PositionedWord,
} from './gridWords';
import { getRandomIndex, type Random, shuffleItems } from './random';
import { type GameAnswer, hasAnswer } from './scoring';
import type { PuzzleSource } from './termSelection';

const WORD_COUNT = 6;
const CANDIDATE_WORD_COUNT = 12;
const ROW_COUNT = 10;
/** A word longer than `ROW_COUNT` can only be horizontal, which is the easiest to find. */
const PREFERRED_LONG_WORD_LIMIT = 1;
const MINIMUM_COLUMN_COUNT = 10;
const SNAP_ANGLE = Math.PI / 4;

/** No word runs from right to left. */
const WORD_STEPS: readonly CellPosition[] = [
  { row: 0, column: 1 },
  { row: 1, column: 0 },
  { row: 1, column: 1 },
  { row: -1, column: 1 },
];

export interface WordSearchPuzzle extends GridSize {
  gameType: 'wordsearch';
  terms: Term[];
  words: PositionedWord[];
  /** By cell index. */
  letters: string[];
}

/** Lists up to `length` cell indexes from `startIndex`, stopping at the edge of the grid. */
function listLineCells(
  size: GridSize,
  startIndex: number,
  step: CellPosition,
  length: number,
): number[] {
  const cellIndexes: number[] = [];
  let { row, column } = getCellPosition(size, startIndex);
  while (
    cellIndexes.length < length &&
    row >= 0 &&
    row < size.rowCount &&
    column >= 0 &&
    column < size.columnCount
  ) {
    cellIndexes.push(row * size.columnCount + column);
    row += step.row;
    column += step.column;
  }
  return cellIndexes;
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
  // Filler with the letter frequencies of the words does not stand out from them.
  const fillerLetters = words.map((word) => word.letters).join('');
  const letters = gridLetters.map(
    (letter) => letter || fillerLetters.charAt(getRandomIndex(fillerLetters.length, random)),
  );
  return { gameType: 'wordsearch', terms: words.map(({ term }) => term), ...size, words, letters };
}

/** Returns the cells of the horizontal, vertical or diagonal line from `startIndex` that ends nearest to `endIndex`. */
export function snapToLine(size: GridSize, startIndex: number, endIndex: number): number[] {
  const start = getCellPosition(size, startIndex);
  const end = getCellPosition(size, endIndex);
  const rowOffset = end.row - start.row;
  const columnOffset = end.column - start.column;
  const angle = Math.round(Math.atan2(rowOffset, columnOffset) / SNAP_ANGLE) * SNAP_ANGLE;
  const step = { row: Math.round(Math.sin(angle)), column: Math.round(Math.cos(angle)) };
  const stepCount =
    (rowOffset * step.row + columnOffset * step.column) / (step.row ** 2 + step.column ** 2);
  return listLineCells(size, startIndex, step, Math.round(stepCount) + 1);
}

export interface WordSearchState {
  puzzle: WordSearchPuzzle;
  /** The first of two tapped cells. */
  anchorIndex?: number;
  /** With the cells that were selected, since a word can occur in the grid more than once. */
  foundWords: PositionedWord[];
  hintedTermIds: string[];
  missCount: number;
  answers: GameAnswer[];
}

export function startWordSearch(puzzle: WordSearchPuzzle): WordSearchState {
  return { puzzle, foundWords: [], hintedTermIds: [], missCount: 0, answers: [] };
}

function submitLine(state: WordSearchState, startIndex: number, endIndex: number): WordSearchState {
  const { puzzle, answers } = state;
  const cellIndexes = snapToLine(puzzle, startIndex, endIndex);
  const selectedLetters = cellIndexes.map((cellIndex) => puzzle.letters[cellIndex]);
  const spellings = [selectedLetters.join(''), [...selectedLetters].reverse().join('')];
  const word = puzzle.words.find(
    ({ term, letters }) => spellings.includes(letters) && !hasAnswer(answers, term.id),
  );
  if (!word) return { ...state, anchorIndex: undefined, missCount: state.missCount + 1 };

  const termId = word.term.id;
  const outcome = state.hintedTermIds.includes(termId) ? 'assisted' : 'correct';
  return {
    ...state,
    anchorIndex: undefined,
    foundWords: [...state.foundWords, { ...word, cellIndexes }],
    answers: [...answers, { termId, outcome }],
  };
}

/** Equal indexes are a tap, which sets the anchor, clears it, or ends the line that starts at it. */
export function selectCells(
  state: WordSearchState,
  startIndex: number,
  endIndex: number,
): WordSearchState {
  const { anchorIndex } = state;
  if (startIndex !== endIndex) return submitLine(state, startIndex, endIndex);
  if (anchorIndex === undefined) return { ...state, anchorIndex: endIndex };
  return anchorIndex === endIndex
    ? { ...state, anchorIndex: undefined }
    : submitLine(state, anchorIndex, endIndex);
}

export function revealWord(state: WordSearchState, termId: string): WordSearchState {
  return { ...state, hintedTermIds: [...state.hintedTermIds, termId] };
}
