import type { Puzzle } from '../../domain/games/createGame';
import type { GameAnswer } from '../../domain/games/scoring';
import type { TapGuard } from '../../hooks/useTapGuard';

export interface GameProps<GamePuzzle extends Puzzle> {
  puzzle: GamePuzzle;
  /** Shared with the result view, whose buttons replace those of the game. */
  tapGuard: TapGuard;
  onFinish: (answers: GameAnswer[]) => void;
}
