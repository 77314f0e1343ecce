import { useEffect, useState } from 'react';

import { useServices } from '../../../context/AppContext';
import { useLearnerStore, useMediaStore } from '../../../context/storeHooks';
import { createGame, type Game } from '../../../domain/games/createGame';
import {
  createGameResult,
  findBestScore,
  recordGameResult,
} from '../../../domain/games/gameResults';
import type { GameAnswer } from '../../../domain/games/scoring';
import { listMediaReferences } from '../../../domain/mediaReferences';
import { useStudyContext } from '../../../hooks/useStudyContext';
import type { GameResult, GameType } from '../../../types/learner';

export interface GameCompletion {
  answers: GameAnswer[];
  result: GameResult;
  previousBestScore: number | undefined;
}

interface GameController {
  game: Game;
  /** Defined once the game is finished. */
  completion: GameCompletion | undefined;
  hasSaveFailed: boolean;
  finishGame: (answers: GameAnswer[]) => void;
  saveResult: (result: GameResult) => void;
  restartGame: () => void;
}

export function useGame(gameType: GameType): GameController {
  const { clock, device } = useServices();
  const context = useStudyContext();
  const commitChange = useLearnerStore((state) => state.commitChange);
  const requestFiles = useMediaStore((state) => state.requestFiles);
  const generateGame = (): Game =>
    createGame(gameType, { ...context, now: clock.getCurrentTime() }, device.createUuid());
  const [game, setGame] = useState(generateGame);
  const [completion, setCompletion] = useState<GameCompletion>();
  const [unsavedResultId, setUnsavedResultId] = useState<string>();

  useEffect(
    () => requestFiles(listMediaReferences(game.puzzle.terms), 'high'),
    [game, requestFiles],
  );

  function saveResult(result: GameResult): void {
    commitChange((learner) => recordGameResult(learner, result)).then(
      () => setUnsavedResultId(undefined),
      () => setUnsavedResultId(result.id),
    );
  }

  function finishGame(answers: GameAnswer[]): void {
    const result = createGameResult(game, answers, clock.getCurrentTime());
    const previousBestScore = findBestScore(context.learner.gameResults, gameType);
    setCompletion({ answers, result, previousBestScore });
    saveResult(result);
  }

  function restartGame(): void {
    setGame(generateGame());
    setCompletion(undefined);
  }

  return {
    game,
    completion,
    hasSaveFailed: unsavedResultId === game.id,
    finishGame,
    saveResult,
    restartGame,
  };
}
