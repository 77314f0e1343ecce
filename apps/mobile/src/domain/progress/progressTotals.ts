import type { CatalogIndex } from '../../types/catalog';
import { filterLearnedTerms } from '../cardQueries';
import type { ProgressData } from '../progressReset';
import { listStudyDates } from './studyCalendar';

export interface ProgressTotals {
  learnedCount: number;
  studyDayCount: number;
  studyMinutes: number;
  longestStreak: number;
  gameCount: number;
}

export function getProgressTotals(
  catalog: CatalogIndex,
  { cards, logs, streak, gameResults }: ProgressData,
): ProgressTotals {
  return {
    learnedCount: filterLearnedTerms(catalog.terms, cards).length,
    studyDayCount: listStudyDates(logs).length,
    studyMinutes: [...logs.values()].reduce((sum, log) => sum + log.minutesStudied, 0),
    longestStreak: streak.longest,
    gameCount: gameResults.size,
  };
}

export function hasProgress({
  learnedCount,
  studyDayCount,
  longestStreak,
}: ProgressTotals): boolean {
  return learnedCount > 0 || studyDayCount > 0 || longestStreak > 0;
}
