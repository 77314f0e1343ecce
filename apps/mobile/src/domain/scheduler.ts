import dayjs from 'dayjs';

import { MINIMUM_EASE_FACTOR } from '../constants/study';
import type { CardProgress, Grade } from '../types/learner';
import { toLocalDate } from './localDate';

export const LEARNING_STEPS_MINUTES: readonly number[] = [1, 10];
export const MAXIMUM_INTERVAL_DAYS = 36_500;

const INITIAL_EASE_FACTOR = 2.5;
const GRADUATING_INTERVAL_DAYS = 1;
const EASY_INTERVAL_DAYS = 4;
const HARD_INTERVAL_FACTOR = 1.2;
const EASY_BONUS_FACTOR = 1.3;
const LAPSE_INTERVAL_FACTOR = 0.5;
const EASE_CHANGES: Record<Grade, number> = { again: -0.2, hard: -0.15, good: 0, easy: 0.15 };

/** Creates the card of a term that is counted for the daily limit but not yet introduced. */
export function createPendingCard(termId: string, now: Date): CardProgress {
  return {
    termId,
    state: 'new',
    learningStepIndex: 0,
    easeFactor: INITIAL_EASE_FACTOR,
    intervalDays: 0,
    dueAt: now.toISOString(),
    reps: 0,
    lapses: 0,
  };
}

export function createLearningCard(termId: string, now: Date): CardProgress {
  return { ...createPendingCard(termId, now), state: 'learning' };
}

/** Creates the card of a term marked "I know this". */
export function createKnownCard(termId: string, now: Date): CardProgress {
  return gradeCard(createLearningCard(termId, now), 'easy', now);
}

export function gradeCard(card: CardProgress, grade: Grade, now: Date): CardProgress {
  const gradedCard = { ...card, reps: card.reps + 1, lastGradedAt: now.toISOString() };
  return card.state === 'review'
    ? gradeReviewCard(gradedCard, grade, now)
    : gradeLearningCard(gradedCard, grade, now);
}

function gradeReviewCard(card: CardProgress, grade: Grade, now: Date): CardProgress {
  const intervalFactors: Record<Grade, number> = {
    again: LAPSE_INTERVAL_FACTOR,
    hard: HARD_INTERVAL_FACTOR,
    good: card.easeFactor,
    easy: card.easeFactor * EASY_BONUS_FACTOR,
  };
  const intervalDays = Math.max(1, card.intervalDays * intervalFactors[grade]);
  const roundedEase = Math.round((card.easeFactor + EASE_CHANGES[grade]) * 100) / 100;
  const easeFactor = Math.max(MINIMUM_EASE_FACTOR, roundedEase);

  if (grade === 'again') {
    const lapses = card.lapses + 1;
    return scheduleStep({ ...card, state: 'relearning', easeFactor, intervalDays, lapses }, 0, now);
  }
  return scheduleReview({ ...card, easeFactor }, intervalDays, now);
}

function gradeLearningCard(card: CardProgress, grade: Grade, now: Date): CardProgress {
  switch (grade) {
    case 'again':
      return scheduleStep(card, 0, now);
    case 'hard':
      return scheduleStep(card, card.learningStepIndex, now);
    case 'good':
      return scheduleStep(card, card.learningStepIndex + 1, now);
    case 'easy':
      return graduateCard(card, EASY_INTERVAL_DAYS, now);
  }
}

/** Graduates the card when `learningStepIndex` is past the last step. */
function scheduleStep(card: CardProgress, learningStepIndex: number, now: Date): CardProgress {
  const stepMinutes = LEARNING_STEPS_MINUTES[learningStepIndex];
  if (stepMinutes === undefined) return graduateCard(card, GRADUATING_INTERVAL_DAYS, now);
  return {
    ...card,
    state: card.state === 'relearning' ? 'relearning' : 'learning',
    learningStepIndex,
    dueAt: dayjs(now).add(stepMinutes, 'minute').toISOString(),
  };
}

/** A relearning card returns to its halved interval instead of `firstIntervalDays`. */
function graduateCard(card: CardProgress, firstIntervalDays: number, now: Date): CardProgress {
  const intervalDays = card.state === 'relearning' ? card.intervalDays : firstIntervalDays;
  return scheduleReview(card, intervalDays, now);
}

function scheduleReview(card: CardProgress, uncappedIntervalDays: number, now: Date): CardProgress {
  const intervalDays = Math.min(uncappedIntervalDays, MAXIMUM_INTERVAL_DAYS);
  const wholeDays = Math.floor(intervalDays);
  const dueAt = dayjs(now)
    .add(wholeDays, 'day')
    .add((intervalDays - wholeDays) * 24, 'hour');
  return {
    ...card,
    state: 'review',
    learningStepIndex: 0,
    intervalDays,
    dueAt: dueAt.toISOString(),
    learnedOn: card.learnedOn ?? toLocalDate(now),
  };
}
