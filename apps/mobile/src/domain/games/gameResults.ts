import type { GameResult, GameType, LearnerChange, LearnerData } from '../../types/learner';
import { getDailyLog } from '../learnerData';
import { toLocalDate } from '../localDate';
import { extendStreak } from '../streak';
import type { Game } from './createGame';
import { getGameOfDay } from './gameAccess';
import { type GameAnswer, summarizeAnswers } from './scoring';

export function createGameResult(
  game: Game,
  answers: readonly GameAnswer[],
  finishedAt: Date,
): GameResult {
  return {
    id: game.id,
    gameType: game.puzzle.gameType,
    date: toLocalDate(finishedAt),
    score: summarizeAnswers(answers).score,
    termIds: [...new Set(answers.map((answer) => answer.termId))],
    isGameOfDay: game.isGameOfDay,
  };
}

/** Idempotent: the result is keyed by its id, and a date extends the streak once. */
export function recordGameResult(learner: LearnerData, result: GameResult): LearnerChange {
  const { id, date, gameType } = result;
  const log = getDailyLog(learner.logs, date);
  // Not `result.isGameOfDay`, which refers to the start date of a game finished after midnight.
  const gameOfDayPlayed = log.gameOfDayPlayed || gameType === getGameOfDay(date);
  return {
    gameResults: [[id, result]],
    logs: [[date, { ...log, gameOfDayPlayed, isStudyDay: true }]],
    streak: extendStreak(learner.streak, date),
  };
}

/** Returns undefined when no game of `gameType` has been finished. */
export function findBestScore(
  results: LearnerData['gameResults'],
  gameType: GameType,
): number | undefined {
  let bestScore: number | undefined;
  for (const result of results.values()) {
    if (result.gameType === gameType) bestScore = Math.max(bestScore ?? 0, result.score);
  }
  return bestScore;
}
