import type { LearnerData } from '../../types/learner';
import type { Session, SessionItem, StudyContext } from '../../types/session';
import { getNewTermAllowance } from '../dailyLimit';
import { toLocalDate } from '../localDate';
import {
  estimateDurationSeconds,
  estimateOverrunSeconds,
  estimateReviewSeconds,
} from './timingEstimates';

const QUEUE_TARGET_LENGTH = 5;
const MINIMUM_GOAL_FACTOR = 0.8;
const PLANNED_GOAL_FACTOR = 1.05;
const MAXIMUM_GOAL_FACTOR = 1.15;
const PREMIUM_NEW_TERMS_PER_GOAL_MINUTE = 1.5;

/** Lists the queued introductions that are not yet counted in the daily log. */
function listUncountedItems(session: Session, { learner }: StudyContext): SessionItem[] {
  return session.queue.filter((item) => !learner.cards.has(item.termId));
}

/** Counts the new terms that the session may still admit, regardless of time. */
export function countAdmissibleNewTerms(session: Session, context: StudyContext): number {
  const { learner, now } = context;
  const allowance = learner.entitlement.premium
    ? PREMIUM_NEW_TERMS_PER_GOAL_MINUTE * learner.settings.dailyGoalMin - session.newTermCount
    : getNewTermAllowance(learner, toLocalDate(now)) - listUncountedItems(session, context).length;
  return Math.max(0, Math.min(allowance, session.newCandidateIds.length));
}

function estimateQueueSeconds(session: Session, { learner }: StudyContext): number {
  return session.queue.reduce(
    (sum, item) =>
      sum + estimateDurationSeconds(learner.cards.get(item.termId), learner.timingEstimates),
    0,
  );
}

/** Admitted cards are always finished, so the budget reserves time for an overrun of the last ones. */
function getBudgetSeconds({ settings, timingEstimates }: LearnerData): number {
  const goalSeconds = settings.dailyGoalMin * 60;
  const reservedShare = estimateOverrunSeconds(timingEstimates, QUEUE_TARGET_LENGTH) / goalSeconds;
  const goalFactor = Math.min(PLANNED_GOAL_FACTOR, MAXIMUM_GOAL_FACTOR - reservedShare);
  return Math.max(MINIMUM_GOAL_FACTOR, goalFactor) * goalSeconds;
}

interface Intake {
  reviewCount: number;
  newTermCount: number;
}

/** Counts the candidates that fit in the remaining time. New terms wait for all due reviews. */
function planIntake(session: Session, context: StudyContext): Intake {
  const { timingEstimates } = context.learner;
  const reviewSeconds = estimateReviewSeconds(timingEstimates);
  const budgetSeconds = getBudgetSeconds(context.learner);
  const freeSeconds = Math.max(
    0,
    budgetSeconds - session.elapsedSeconds - estimateQueueSeconds(session, context),
  );

  const dueCount = session.reviewCandidateIds.length;
  const secondsAfterReviews = Math.max(0, freeSeconds - dueCount * reviewSeconds);
  return {
    reviewCount: Math.min(dueCount, Math.floor(freeSeconds / reviewSeconds)),
    newTermCount: Math.min(
      countAdmissibleNewTerms(session, context),
      Math.floor(secondsAfterReviews / timingEstimates.newTermSeconds),
    ),
  };
}

/** Estimates the time for the queue and for the candidates that the session is going to admit. */
export function estimateRemainingSeconds(session: Session, context: StudyContext): number {
  const { timingEstimates } = context.learner;
  const { reviewCount, newTermCount } = planIntake(session, context);
  return (
    estimateQueueSeconds(session, context) +
    reviewCount * estimateReviewSeconds(timingEstimates) +
    newTermCount * timingEstimates.newTermSeconds
  );
}

function admitReviews(session: Session, reviewCount: number): Session {
  const items = session.reviewCandidateIds
    .slice(0, reviewCount)
    .map((termId): SessionItem => ({ termId, kind: 'quiz' }));
  return {
    ...session,
    queue: [...session.queue, ...items],
    reviewCandidateIds: session.reviewCandidateIds.slice(reviewCount),
  };
}

/** Admits up to `maximumCount` new terms within the learner's limit, regardless of time. */
export function admitNewTerms(
  session: Session,
  context: StudyContext,
  maximumCount: number,
): Session {
  const termCount = Math.min(maximumCount, countAdmissibleNewTerms(session, context));
  if (termCount === 0) return session;
  const items = session.newCandidateIds
    .slice(0, termCount)
    .map((termId): SessionItem => ({ termId, kind: 'introduction' }));
  return {
    ...session,
    queue: [...session.queue, ...items],
    newCandidateIds: session.newCandidateIds.slice(termCount),
    newTermCount: session.newTermCount + termCount,
  };
}

export function refillQueue(session: Session, context: StudyContext): Session {
  const freeSlotCount = Math.max(0, QUEUE_TARGET_LENGTH - session.queue.length);
  const intake = planIntake(session, context);
  const reviewCount = Math.min(intake.reviewCount, freeSlotCount);
  const newTermCount = Math.min(intake.newTermCount, freeSlotCount - reviewCount);
  return admitNewTerms(admitReviews(session, reviewCount), context, newTermCount);
}

/** Removes the queued introductions that exceed the daily limit, as after premium has ended. */
export function removeExcessIntroductions(session: Session, context: StudyContext): Session {
  const allowance = getNewTermAllowance(context.learner, toLocalDate(context.now));
  const excessItems = listUncountedItems(session, context).slice(allowance);
  if (excessItems.length === 0) return session;
  return {
    ...session,
    queue: session.queue.filter((item) => !excessItems.includes(item)),
    newCandidateIds: [...excessItems.map((item) => item.termId), ...session.newCandidateIds],
    newTermCount: session.newTermCount - excessItems.length,
  };
}
