import type { SessionAnswer } from '../../types/session';
import { INITIAL_TIMING_ESTIMATES, updateTimingEstimates } from './timingEstimates';

const review: SessionAnswer = {
  termId: 'pulse',
  action: 'good',
  durationSeconds: 18,
  previousState: 'review',
  isNewlyLearned: false,
};

test('gradeSeconds moves a fifth of the way to the session mean', () => {
  expect(updateTimingEstimates(INITIAL_TIMING_ESTIMATES, [review]).gradeSeconds).toBe(10);
});

test('newTermSeconds covers the introduction and the quizzes', () => {
  const answers: SessionAnswer[] = [
    { ...review, action: 'continue', previousState: 'new', durationSeconds: 50 },
    {
      ...review,
      action: 'easy',
      previousState: 'learning',
      durationSeconds: 15,
      isNewlyLearned: true,
    },
  ];

  expect(updateTimingEstimates(INITIAL_TIMING_ESTIMATES, answers).newTermSeconds).toBe(45);
});

test('"I know this" changes no estimate', () => {
  const answer: SessionAnswer = {
    ...review,
    action: 'know',
    previousState: 'new',
    isNewlyLearned: true,
  };

  expect(updateTimingEstimates(INITIAL_TIMING_ESTIMATES, [answer])).toEqual(
    INITIAL_TIMING_ESTIMATES,
  );
});

test('accuracy stays at or above its lower bound', () => {
  const estimates = { ...INITIAL_TIMING_ESTIMATES, accuracy: 0.5 };

  expect(updateTimingEstimates(estimates, [{ ...review, action: 'again' }]).accuracy).toBe(0.5);
});
