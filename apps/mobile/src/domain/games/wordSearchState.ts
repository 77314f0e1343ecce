import { snapToLine } from './gridLines';
import type { PositionedWord } from './gridWords';
import { type GameAnswer, hasAnswer } from './scoring';
import type { WordSearchPuzzle } from './wordSearch';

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
