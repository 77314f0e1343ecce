import type { GameType } from '../../types/learner';
import type { StudyContext } from '../../types/session';
import { toLocalDate } from '../localDate';
import { createSentencePuzzle, type SentencePuzzle } from './buildSentence';
import { createCrosswordPuzzle, type CrosswordPuzzle } from './crossword';
import { type BlankPuzzle, createBlankPuzzle } from './fillInBlank';
import { getGameOfDay } from './gameAccess';
import { createMatchPuzzle, type MatchPuzzle } from './matchPairs';
import { createRandom } from './random';
import { createPuzzleSource, type PuzzleSource } from './termSelection';
import { createWordSearchPuzzle, type WordSearchPuzzle } from './wordSearch';

/** `terms` has one item per answer. It is empty when no learned term suits the game. */
export type Puzzle =
  MatchPuzzle | BlankPuzzle | CrosswordPuzzle | WordSearchPuzzle | SentencePuzzle;

export interface Game {
  id: string;
  /** As of the date on which the game started. */
  isGameOfDay: boolean;
  puzzle: Puzzle;
}

const PUZZLE_GENERATORS: Record<GameType, (source: PuzzleSource) => Puzzle> = {
  match: createMatchPuzzle,
  blank: createBlankPuzzle,
  crossword: createCrosswordPuzzle,
  wordsearch: createWordSearchPuzzle,
  build: createSentencePuzzle,
};

/** `id` is also the random seed. */
export function createGame(gameType: GameType, context: StudyContext, id: string): Game {
  return {
    id,
    isGameOfDay: gameType === getGameOfDay(toLocalDate(context.now)),
    puzzle: PUZZLE_GENERATORS[gameType](createPuzzleSource(context, createRandom(id))),
  };
}
