import type { Session, StudyContext } from '../../types/session';
import { calculateAccuracy, listMissedTermIds } from './answerStatistics';
import { getStudyPlan, type StudyPlan, toWholeMinutes } from './studyPlan';

interface SessionSummary {
  learnedCount: number;
  reviewedCount: number;
  /** From 0 to 1. Undefined when nothing was graded. */
  accuracy?: number;
  minutes: number;
  missedTermIds: string[];
  /** What a further session with the same topic would hold. */
  nextPlan: StudyPlan;
}

export function summarizeSession(session: Session, context: StudyContext): SessionSummary {
  const { answers } = session;
  return {
    learnedCount: answers.filter((answer) => answer.isNewlyLearned).length,
    reviewedCount: answers.filter((answer) => answer.previousState === 'review').length,
    accuracy: calculateAccuracy(answers),
    minutes: toWholeMinutes(session.elapsedSeconds),
    missedTermIds: listMissedTermIds(answers),
    nextPlan: getStudyPlan(context, session.topicId),
  };
}
