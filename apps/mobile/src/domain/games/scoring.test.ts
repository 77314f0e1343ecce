import {
  type AnswerOutcome,
  countStars,
  type GameAnswer,
  listMissedTermIds,
  summarizeAnswers,
} from './scoring';

function createAnswers(outcomes: AnswerOutcome[]): GameAnswer[] {
  return outcomes.map((outcome, index) => ({ termId: `term-${index}`, outcome }));
}

test.each<[AnswerOutcome[], number]>([
  [['correct', 'correct', 'correct'], 330],
  [['correct', 'assisted', 'correct'], 250],
  [['incorrect'], 0],
])('%j scores %i', (outcomes, expectedScore) => {
  expect(summarizeAnswers(createAnswers(outcomes)).score).toBe(expectedScore);
});

test('the combo bonus is capped at 50 points', () => {
  expect(summarizeAnswers(createAnswers(Array(9).fill('correct'))).lastPoints).toBe(150);
});

test.each<[AnswerOutcome[], number]>([
  [['correct', 'correct'], 3],
  [['correct', 'assisted'], 2],
  [['correct', 'incorrect'], 1],
])('%j earns %i stars', (outcomes, expectedCount) => {
  expect(countStars(createAnswers(outcomes))).toBe(expectedCount);
});

test('assisted and incorrect answers are missed terms', () => {
  expect(listMissedTermIds(createAnswers(['correct', 'assisted', 'incorrect']))).toEqual([
    'term-1',
    'term-2',
  ]);
});
