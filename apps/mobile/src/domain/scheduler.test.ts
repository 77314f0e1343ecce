import fc from 'fast-check';

import { createReviewCard, NOW, TODAY } from '../../test/factories';
import { GRADES } from '../constants/study';
import { type CardProgress, cardProgressSchema, type Grade } from '../types/learner';
import { createKnownCard, createLearningCard, gradeCard, MAXIMUM_INTERVAL_DAYS } from './scheduler';

function applyGrades(card: CardProgress, grades: readonly Grade[]): CardProgress {
  return grades.reduce((currentCard, grade) => gradeCard(currentCard, grade, NOW), card);
}

const learningCard = createLearningCard('pulse', NOW);
const reviewCard = createReviewCard('pulse', { intervalDays: 10, easeFactor: 2.5 });

describe('a learning card', () => {
  test.each<[Grade[], Partial<CardProgress>]>([
    [['good'], { state: 'learning', learningStepIndex: 1 }],
    [['good', 'again'], { state: 'learning', learningStepIndex: 0, lapses: 0 }],
    [['good', 'hard'], { state: 'learning', learningStepIndex: 1 }],
    [['good', 'good'], { state: 'review', intervalDays: 1, learnedOn: TODAY }],
    [['easy'], { state: 'review', intervalDays: 4, easeFactor: 2.5 }],
  ])('graded %j becomes %j', (grades, expected) => {
    expect(applyGrades(learningCard, grades)).toMatchObject(expected);
  });

  test.each<[Grade, number]>([
    ['again', 1],
    ['good', 10],
  ])('graded %s is due in %i minutes', (grade, minutes) => {
    expect(Date.parse(gradeCard(learningCard, grade, NOW).dueAt) - NOW.getTime()).toBe(
      minutes * 60_000,
    );
  });
});

describe('a review card with interval 10 and ease 2.5', () => {
  test.each<[Grade[], Partial<CardProgress>]>([
    [['hard'], { intervalDays: 12, easeFactor: 2.35 }],
    [['good'], { intervalDays: 25, easeFactor: 2.5 }],
    [['easy'], { intervalDays: 32.5, easeFactor: 2.65 }],
    [['again'], { state: 'relearning', intervalDays: 5, easeFactor: 2.3, lapses: 1 }],
    [
      ['again', 'again', 'again'],
      { state: 'relearning', intervalDays: 5, easeFactor: 2.3, lapses: 1 },
    ],
    [['again', 'good', 'good'], { state: 'review', intervalDays: 5 }],
    [['again', 'easy'], { state: 'review', intervalDays: 5 }],
  ])('graded %j becomes %j', (grades, expected) => {
    expect(applyGrades(reviewCard, grades)).toMatchObject(expected);
  });
});

test('"I know this" creates a review card with a 4-day interval', () => {
  expect(createKnownCard('pulse', NOW)).toMatchObject({
    state: 'review',
    intervalDays: 4,
    learnedOn: TODAY,
  });
});

test('the fraction of an interval is added as hours', () => {
  expect(gradeCard(reviewCard, 'easy', new Date('2027-01-09T10:00Z')).dueAt).toBe(
    '2027-02-10T22:00:00.000Z',
  );
});

test('whole days keep the local time across the end of daylight saving time', () => {
  setTimeZone('Europe/Berlin');

  const { dueAt } = createKnownCard('pulse', new Date('2027-10-29T00:30+02:00'));

  expect(dueAt).toBe(new Date('2027-11-02T00:30+01:00').toISOString());
});

describe('for any sequence of grades', () => {
  function assertForAnyGrades(assertCard: (grades: Grade[]) => void): void {
    fc.assert(
      fc.property(fc.array(fc.constantFrom(...GRADES), { maxLength: 60, size: 'max' }), assertCard),
    );
  }

  test('the card is valid for storage', () => {
    assertForAnyGrades((grades) =>
      expect(cardProgressSchema.safeParse(applyGrades(learningCard, grades)).error).toBeUndefined(),
    );
  });

  test('the interval stays within its cap', () => {
    assertForAnyGrades((grades) =>
      expect(applyGrades(reviewCard, grades).intervalDays).toBeLessThanOrEqual(
        MAXIMUM_INTERVAL_DAYS,
      ),
    );
  });

  test('a learned term keeps its learnedOn date', () => {
    assertForAnyGrades((grades) =>
      expect(applyGrades(reviewCard, grades).learnedOn).toBe(reviewCard.learnedOn),
    );
  });

  test('a better grade is never due earlier', () => {
    assertForAnyGrades((grades) => {
      const dueTimes = GRADES.map((grade) => applyGrades(learningCard, [...grades, grade]).dueAt);
      expect(dueTimes).toEqual([...dueTimes].sort());
    });
  });
});
