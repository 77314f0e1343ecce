import type { StudyContext } from '../../types/session';
import { filterDueReviews, listActiveCards } from '../cardQueries';
import { getNewTermAllowance } from '../dailyLimit';
import { addDays, toLocalDate } from '../localDate';
import { createSession } from './createSession';
import { countAdmissibleNewTerms, estimateRemainingSeconds } from './intake';

/** What a session would hold if it started now. */
export interface StudyPlan {
  hasCards: boolean;
  estimatedMinutes: number;
  dueReviewCount: number;
  /** Includes the reviews that are due today. */
  tomorrowReviewCount: number;
  /** New terms that exist and that the limit of the day, or of a premium session, permits. */
  availableNewTermCount: number;
  /** True when new terms exist but the daily limit permits none. */
  isLimitReached: boolean;
}

export function toWholeMinutes(seconds: number): number {
  return Math.max(1, Math.round(seconds / 60));
}

export function getStudyPlan(context: StudyContext, topicId?: string): StudyPlan {
  const { catalog, learner, now } = context;
  const today = toLocalDate(now);
  const cards = listActiveCards(catalog, learner.cards);
  const session = createSession(context, topicId);
  const newTermCount = session.newTermCount + session.newCandidateIds.length;
  const allowance = getNewTermAllowance(learner, today);
  return {
    hasCards: session.queue.length > 0,
    estimatedMinutes: toWholeMinutes(estimateRemainingSeconds(session, context)),
    dueReviewCount: filterDueReviews(cards, today).length,
    tomorrowReviewCount: filterDueReviews(cards, addDays(today, 1)).length,
    availableNewTermCount: session.newTermCount + countAdmissibleNewTerms(session, context),
    isLimitReached: newTermCount > 0 && allowance === 0,
  };
}
