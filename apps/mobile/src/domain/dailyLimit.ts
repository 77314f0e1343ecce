import { FREE_DAILY_NEW_TERM_LIMIT } from '../constants/study';
import type { LearnerChange, LearnerData, LocalDate } from '../types/learner';
import { getDailyLog } from './learnerData';
import { toLocalDate } from './localDate';
import { createPendingCard } from './scheduler';

/** Returns the number of new terms left on `date`: Infinity for a premium learner. */
export function getNewTermAllowance(learner: LearnerData, date: LocalDate): number {
  if (learner.entitlement.premium) return Infinity;
  return Math.max(0, FREE_DAILY_NEW_TERM_LIMIT - getDailyLog(learner.logs, date).newLearned);
}

/** "Add to today". The change is empty at the limit and for a term that already has a card. */
export function addPendingTerm(learner: LearnerData, termId: string, now: Date): LearnerChange {
  const today = toLocalDate(now);
  if (learner.cards.has(termId) || getNewTermAllowance(learner, today) === 0) return {};
  const log = getDailyLog(learner.logs, today);
  return {
    cards: [[termId, createPendingCard(termId, now)]],
    logs: [[today, { ...log, newLearned: log.newLearned + 1 }]],
  };
}
