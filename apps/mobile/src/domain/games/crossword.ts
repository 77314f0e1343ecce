import type { Term } from '../../types/catalog';
import {
  addCrossingWord,
  addSeparateWord,
  createLayout,
  type CrosswordLayout,
  type EntryDirection,
  getLetterPosition,
} from './crosswordLayout';
import {
  type GridSize,
  type GridWord,
  listGridWords,
  MAXIMUM_LETTER_COUNT,
  type PositionedWord,
} from './gridWords';
import { shuffleItems } from './random';
import type { PuzzleSource } from './termSelection';

const CANDIDATE_WORD_COUNT = 20;
const MAXIMUM_ENTRY_COUNT = 8;
/** Below this count, words that cannot interlock are added as separate entries. */
const MINIMUM_ENTRY_COUNT = 6;
/** Fewer rows than columns leave room for the clue and the keyboard. */
export const MAXIMUM_ROW_COUNT = 10;
const MAXIMUM_ATTEMPT_COUNT = 24;

export interface CrosswordEntry extends PositionedWord {
  number: number;
  direction: EntryDirection;
}

export interface CrosswordPuzzle extends GridSize {
  gameType: 'crossword';
  terms: Term[];
  /** Sorted by number. */
  entries: CrosswordEntry[];
  /** The correct letter by cell index. */
  solution: ReadonlyMap<number, string>;
}

function hasWord(layout: CrosswordLayout, word: GridWord): boolean {
  return layout.placements.some((placement) => placement.word === word);
}

function createConnectedLayout(words: readonly GridWord[], sizeLimit: GridSize): CrosswordLayout {
  const layout = createLayout(sizeLimit);
  // The second pass retries the words that had nothing to cross in the first.
  for (const word of [...words, ...words]) {
    if (layout.placements.length === MAXIMUM_ENTRY_COUNT) break;
    if (layout.placements.length === 0) addSeparateWord(layout, word);
    else if (!hasWord(layout, word)) addCrossingWord(layout, word);
  }
  return layout;
}

/** Fills `layout` up to `MINIMUM_ENTRY_COUNT`, with the words that fit within its size limit. */
function addRemainingWords(layout: CrosswordLayout, words: readonly GridWord[]): void {
  for (const word of words) {
    if (layout.placements.length >= MINIMUM_ENTRY_COUNT) break;
    if (!hasWord(layout, word)) addCrossingWord(layout, word);
    if (!hasWord(layout, word)) addSeparateWord(layout, word);
  }
}

function convertLayout({ bounds, placements }: CrosswordLayout): CrosswordPuzzle {
  const { rowCount, columnCount } = bounds;
  const solution = new Map<number, string>();
  const entries: CrosswordEntry[] = [];
  const sortedPlacements = [...placements].sort(
    (first, second) => first.row - second.row || first.column - second.column,
  );

  for (const placement of sortedPlacements) {
    const { word, direction } = placement;
    const cellIndexes = [...word.letters].map((_, letterIndex) => {
      const { row, column } = getLetterPosition(placement, letterIndex);
      return (row - bounds.row) * columnCount + column - bounds.column;
    });
    cellIndexes.forEach((cellIndex, letterIndex) =>
      solution.set(cellIndex, word.letters.charAt(letterIndex)),
    );
    const previousEntry = entries[entries.length - 1];
    const hasSameStart = previousEntry?.cellIndexes[0] === cellIndexes[0];
    const number = (previousEntry?.number ?? 0) + (hasSameStart ? 0 : 1);
    entries.push({ ...word, cellIndexes, direction, number });
  }
  const terms = entries.map(({ term }) => term);
  return { gameType: 'crossword', terms, rowCount, columnCount, entries, solution };
}

export function createCrosswordPuzzle(source: PuzzleSource): CrosswordPuzzle {
  const words = listGridWords(source, CANDIDATE_WORD_COUNT);
  const columnCount = Math.max(MAXIMUM_LETTER_COUNT, ...words.map(({ letters }) => letters.length));
  const sizeLimit = { columnCount, rowCount: MAXIMUM_ROW_COUNT };
  const targetEntryCount = Math.min(MAXIMUM_ENTRY_COUNT, words.length);

  let bestLayout = createLayout(sizeLimit);
  let bestScore = 0;
  for (let attemptIndex = 0; attemptIndex < MAXIMUM_ATTEMPT_COUNT; attemptIndex += 1) {
    const orderedWords = attemptIndex === 0 ? words : shuffleItems(words, source.random);
    const layout = createConnectedLayout(orderedWords, sizeLimit);
    const connectedCount = layout.placements.length;
    if (connectedCount === targetEntryCount) return convertLayout(layout);
    addRemainingWords(layout, orderedWords);
    // One more entry outranks any difference in `connectedCount`.
    const score = layout.placements.length * MAXIMUM_ENTRY_COUNT + connectedCount;
    if (score > bestScore) {
      bestLayout = layout;
      bestScore = score;
    }
  }
  return convertLayout(bestLayout);
}
