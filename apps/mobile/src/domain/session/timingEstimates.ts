import { TIMING_ESTIMATE_BOUNDS } from '../../constants/study';
import type { CardProgress, TimingEstimates } from '../../types/learner';
import type { SessionAnswer } from '../../types/session';
import { LEARNING_STEPS_MINUTES } from '../scheduler';
import { calculateAccuracy } from './answerStatistics';

export const INITIAL_TIMING_ESTIMATES: TimingEstimates = {
  gradeSeconds: 8,
  newTermSeconds: 40,
  accuracy: 0.85,
};

const SMOOTHING_FACTOR = 0.2;
const EXTRA_GRADES_PER_LAPSE = 2.5;
const OVERRUN_STANDARD_DEVIATIONS = 3;

export function estimateReviewSeconds({ gradeSeconds, accuracy }: TimingEstimates): number {
  return gradeSeconds * (1 + EXTRA_GRADES_PER_LAPSE * (1 - accuracy));
}

/** Estimates the extra time that `cardCount` cards take when unusually many of them are missed. */
export function estimateOverrunSeconds(
  { gradeSeconds, accuracy }: TimingEstimates,
  cardCount: number,
): number {
  const lapseCountDeviation = Math.sqrt(cardCount * accuracy * (1 - accuracy));
  // A missed card returns until it is recalled twice in a row.
  const gradesPerLapse = 1 / accuracy + 1 / accuracy ** 2;
  return OVERRUN_STANDARD_DEVIATIONS * lapseCountDeviation * gradesPerLapse * gradeSeconds;
}

/** Estimates the time until the card leaves the session. `card` is undefined for a new term. */
export function estimateDurationSeconds(
  card: CardProgress | undefined,
  estimates: TimingEstimates,
): number {
  if (!card || card.state === 'new') return estimates.newTermSeconds;
  if (card.state === 'review') return estimateReviewSeconds(estimates);
  const remainingStepCount = LEARNING_STEPS_MINUTES.length - card.learningStepIndex;
  return (remainingStepCount * estimates.gradeSeconds) / estimates.accuracy;
}

/** Adds one session's answers to the exponential moving averages. */
export function updateTimingEstimates(
  estimates: TimingEstimates,
  answers: readonly SessionAnswer[],
): TimingEstimates {
  function smoothEstimate(name: keyof TimingEstimates, sample: number | undefined): number {
    if (sample === undefined) return estimates[name];
    const average = estimates[name] + SMOOTHING_FACTOR * (sample - estimates[name]);
    const { minimum, maximum } = TIMING_ESTIMATE_BOUNDS[name];
    return Math.min(maximum, Math.max(minimum, average));
  }

  const introducedIds = collectTermIds(answers.filter((answer) => answer.previousState === 'new'));
  // Unfinished terms and terms marked "I know this" would understate the cost of a new term.
  const studiedIds = collectTermIds(
    answers.filter(
      (answer) =>
        answer.isNewlyLearned && answer.action !== 'know' && introducedIds.has(answer.termId),
    ),
  );
  const reviewAnswers = answers.filter((answer) => !introducedIds.has(answer.termId));
  const newTermAnswers = answers.filter((answer) => studiedIds.has(answer.termId));

  return {
    gradeSeconds: smoothEstimate(
      'gradeSeconds',
      calculateMeanSeconds(reviewAnswers, reviewAnswers.length),
    ),
    newTermSeconds: smoothEstimate(
      'newTermSeconds',
      calculateMeanSeconds(newTermAnswers, studiedIds.size),
    ),
    accuracy: smoothEstimate('accuracy', calculateAccuracy(answers)),
  };
}

function collectTermIds(answers: readonly SessionAnswer[]): Set<string> {
  return new Set(answers.map((answer) => answer.termId));
}

function calculateMeanSeconds(
  answers: readonly SessionAnswer[],
  sampleCount: number,
): number | undefined {
  if (sampleCount === 0) return undefined;
  return answers.reduce((sum, answer) => sum + answer.durationSeconds, 0) / sampleCount;
}
