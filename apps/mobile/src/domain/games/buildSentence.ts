import type { Term } from '../../types/catalog';
import { type Example, listExamplesWithSpan } from '../termText';
import { type Random, reorderItems, shuffleItems } from './random';
import type { AnswerOutcome } from './scoring';
import type { PuzzleSource } from './termSelection';

const QUESTION_COUNT = 6;
/** The number of tiles that fits a small screen without scrolling. */
const PREFERRED_WORD_LIMIT = 8;
const ATTEMPT_LIMIT = 2;

export interface SentenceQuestion {
  term: Term;
  example: Example;
  /** The words of the example, shuffled. */
  tiles: string[];
}

export interface SentencePuzzle {
  gameType: 'build';
  terms: Term[];
  questions: SentenceQuestion[];
}

function splitWords({ text }: Example): string[] {
  return text.trim().split(/\s+/);
}

/** Returns a random example within `PREFERRED_WORD_LIMIT`, else the shortest. */
function findExample(term: Term, random: Random): Example | undefined {
  const examples = shuffleItems(listExamplesWithSpan(term), random);
  const shortestLength = Math.min(...examples.map((example) => splitWords(example).length));
  const wordLimit = Math.max(PREFERRED_WORD_LIMIT, shortestLength);
  return examples.find((example) => splitWords(example).length <= wordLimit);
}

export function createSentencePuzzle({ candidateTerms, random }: PuzzleSource): SentencePuzzle {
  const allQuestions = candidateTerms.flatMap((term) => {
    const example = findExample(term, random);
    return example ? { term, example, tiles: reorderItems(splitWords(example), random) } : [];
  });
  const questions = [
    ...allQuestions.filter(({ tiles }) => tiles.length <= PREFERRED_WORD_LIMIT),
    ...allQuestions.filter(({ tiles }) => tiles.length > PREFERRED_WORD_LIMIT),
  ].slice(0, QUESTION_COUNT);
  return { gameType: 'build', terms: questions.map(({ term }) => term), questions };
}

export interface SentenceState {
  /** Indexes into the question's `tiles`, in sentence order. The other tiles are in the word bank. */
  tileIndexes: number[];
  /** The tiles that the last check found at an incorrect position. */
  incorrectTileIndexes: number[];
  failedCheckCount: number;
  /** Defined once the question is finished. */
  outcome?: AnswerOutcome;
}

export const INITIAL_SENTENCE_STATE: SentenceState = {
  tileIndexes: [],
  incorrectTileIndexes: [],
  failedCheckCount: 0,
};

/** Moves a tile to `wordIndex` in the sentence, or to the word bank when `wordIndex` is undefined. */
export function moveTile(
  state: SentenceState,
  tileIndex: number,
  wordIndex: number | undefined,
): SentenceState {
  if (state.outcome || state.tileIndexes.indexOf(tileIndex) === (wordIndex ?? -1)) return state;
  const isOtherTile = (index: number): boolean => index !== tileIndex;
  const tileIndexes = state.tileIndexes.filter(isOtherTile);
  if (wordIndex !== undefined) tileIndexes.splice(wordIndex, 0, tileIndex);
  return {
    ...state,
    tileIndexes,
    incorrectTileIndexes: state.incorrectTileIndexes.filter(isOtherTile),
  };
}

/** Appends a tile of the word bank to the sentence, or returns a tile of the sentence to the bank. */
export function toggleTile(state: SentenceState, tileIndex: number): SentenceState {
  const { tileIndexes } = state;
  return moveTile(
    state,
    tileIndex,
    tileIndexes.includes(tileIndex) ? undefined : tileIndexes.length,
  );
}

/** Requires every tile in the sentence. Compares text, so tiles with equal words are interchangeable. */
export function checkSentence(
  state: SentenceState,
  { example, tiles }: SentenceQuestion,
): SentenceState {
  const words = splitWords(example);
  const incorrectTileIndexes = state.tileIndexes.filter(
    (tileIndex, wordIndex) => tiles[tileIndex] !== words[wordIndex],
  );
  if (incorrectTileIndexes.length === 0) {
    return {
      ...state,
      incorrectTileIndexes,
      outcome: state.failedCheckCount === 0 ? 'correct' : 'assisted',
    };
  }
  const failedCheckCount = state.failedCheckCount + 1;
  const outcome = failedCheckCount === ATTEMPT_LIMIT ? 'incorrect' : undefined;
  return { ...state, incorrectTileIndexes, failedCheckCount, outcome };
}
