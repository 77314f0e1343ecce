import type { CardProgress, DailyLog, LearnerChange } from '../../types/learner';
import type {
  Session,
  SessionAction,
  SessionAnswer,
  SessionItem,
  StudyContext,
} from '../../types/session';
import { applyChange, getDailyLog } from '../learnerData';
import { toLocalDate } from '../localDate';
import { createKnownCard, createLearningCard, gradeCard } from '../scheduler';
import { extendStreak } from '../streak';
import { isGrade } from './answerStatistics';
import { estimateRemainingSeconds, refillQueue, removeExcessIntroductions } from './intake';

const MAXIMUM_CARD_SECONDS = 60;

/** The number of other cards before a missed card returns or a new term is first quizzed. */
const REPEAT_DISTANCE = 3;

export interface AnswerResult {
  session: Session;
  change: LearnerChange;
}

/** Applies `action` to the first item of the queue. */
export function answerCard(
  session: Session,
  context: StudyContext,
  action: SessionAction,
  visibleSeconds: number,
): AnswerResult {
  const { learner, now } = context;
  const item = session.queue[0];
  if (!item || isGrade(action) !== (item.kind === 'quiz')) {
    throw new Error(`Action "${action}" does not apply to the queue item kind "${item?.kind}".`);
  }

  const permittedSession = removeExcessIntroductions(session, context);
  if (permittedSession.queue[0] !== item) {
    return { session: refillQueue(permittedSession, context), change: {} };
  }

  const previousCard = learner.cards.get(item.termId);
  const card = getNextCard(item.termId, previousCard, action, now);
  const answer: SessionAnswer = {
    termId: item.termId,
    action,
    durationSeconds: Math.min(MAXIMUM_CARD_SECONDS, Math.max(0, visibleSeconds)),
    previousState: previousCard?.state ?? 'new',
    isNewlyLearned: card.learnedOn !== previousCard?.learnedOn,
  };

  const today = toLocalDate(now);
  const change: LearnerChange = {
    cards: [[card.termId, card]],
    logs: [[today, logAnswer(getDailyLog(learner.logs, today), answer, previousCard)]],
    streak: action === 'continue' ? learner.streak : extendStreak(learner.streak, today),
  };

  const nextContext = { ...context, learner: applyChange(learner, change) };
  const answeredSession: Session = {
    ...permittedSession,
    answers: [...session.answers, answer],
    elapsedSeconds: session.elapsedSeconds + answer.durationSeconds,
    newTermCount: permittedSession.newTermCount - (action === 'know' && !previousCard ? 1 : 0),
  };
  const nextSession = advanceQueue(answeredSession, nextContext, card, action);
  const progress = advanceProgress(
    session.progress,
    estimateRemainingSeconds(session, context),
    estimateRemainingSeconds(nextSession, nextContext),
  );
  return { session: { ...nextSession, progress }, change };
}

function getNextCard(
  termId: string,
  previousCard: CardProgress | undefined,
  action: SessionAction,
  now: Date,
): CardProgress {
  if (previousCard && isGrade(action)) return gradeCard(previousCard, action, now);
  return action === 'know' ? createKnownCard(termId, now) : createLearningCard(termId, now);
}

function logAnswer(
  log: DailyLog,
  answer: SessionAnswer,
  previousCard: CardProgress | undefined,
): DailyLog {
  return {
    ...log,
    // A pending term has a card and was counted when it was added.
    newLearned: log.newLearned + (previousCard ? 0 : 1),
    reviewsDone: log.reviewsDone + (answer.previousState === 'review' ? 1 : 0),
    minutesStudied: log.minutesStudied + answer.durationSeconds / 60,
    isStudyDay: log.isStudyDay || answer.action !== 'continue',
  };
}

/** Removes the first item, refills the queue, and requeues `card` while it is still in learning. */
function advanceQueue(
  session: Session,
  context: StudyContext,
  card: CardProgress,
  action: SessionAction,
): Session {
  if (card.state === 'review')
    return refillQueue({ ...session, queue: session.queue.slice(1) }, context);

  // The returning card stays in the queue during the refill, so that its time is reserved.
  const refilledSession = refillQueue(session, context);
  const queue = refilledSession.queue.slice(1);
  const returningItem: SessionItem = { termId: card.termId, kind: 'quiz' };
  const insertionIndex =
    action === 'again' || action === 'continue' ? REPEAT_DISTANCE : queue.length;
  queue.splice(insertionIndex, 0, returningItem);
  return { ...refilledSession, queue };
}

/** Covers the same share of the remaining progress as the answer removed of the remaining time. */
function advanceProgress(progress: number, secondsBefore: number, secondsAfter: number): number {
  const completedShare = Math.max(0, 1 - secondsAfter / secondsBefore);
  return progress + (1 - progress) * completedShare;
}
