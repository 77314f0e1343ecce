import { GAME_TYPES } from '../../constants/study';
import type { GameType, LocalDate } from '../../types/learner';
import type { StudyContext } from '../../types/session';
import { filterLearnedTerms } from '../cardQueries';
import { hashText } from '../hash';
import { getDailyLog } from '../learnerData';
import { toLocalDate } from '../localDate';

export const MINIMUM_LEARNED_TERM_COUNT = 6;

export type GameAccess = 'open' | 'tooFewTerms' | 'premiumRequired';

export interface GamesOverview {
  gameOfDay: GameType;
  isGameOfDayPlayed: boolean;
  isPremium: boolean;
  learnedTermCount: number;
  /** The number of terms to learn before any game opens. */
  missingTermCount: number;
}

export function getGameOfDay(date: LocalDate): GameType {
  return GAME_TYPES[hashText(date) % GAME_TYPES.length] ?? GAME_TYPES[0];
}

export function getGamesOverview({ catalog, learner, now }: StudyContext): GamesOverview {
  const today = toLocalDate(now);
  const learnedTermCount = filterLearnedTerms(catalog.terms, learner.cards).length;
  return {
    gameOfDay: getGameOfDay(today),
    isGameOfDayPlayed: getDailyLog(learner.logs, today).gameOfDayPlayed,
    isPremium: learner.entitlement.premium,
    learnedTermCount,
    missingTermCount: Math.max(0, MINIMUM_LEARNED_TERM_COUNT - learnedTermCount),
  };
}

export function getGameAccess(overview: GamesOverview, gameType: GameType): GameAccess {
  if (overview.missingTermCount > 0) return 'tooFewTerms';
  return overview.isPremium || gameType === overview.gameOfDay ? 'open' : 'premiumRequired';
}
