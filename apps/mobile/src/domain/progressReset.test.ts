import { createDueCards, createLearner, createLog, TODAY } from '../../test/factories';
import { applyChange } from './learnerData';
import { createResetChange, isResetConfirmation } from './progressReset';

test.each([
  'RESET',
  'reset',
  'Reset',
  '  reset ',
  'RE SET',
  'ＲＥＳＥＴ\u3000',
  'ｒｅｓｅｔ',
  'REŞET',
  '\u200fRESET\u00a0',
  'Reset. ',
])('accepts the confirmation %j', (text) => expect(isResetConfirmation(text)).toBe(true));

test.each(['', ' ', 'RESE', 'RESETS', 'PRESET', 'do not reset', 'сброс'])(
  'rejects the confirmation %j',
  (text) => expect(isResetConfirmation(text)).toBe(false),
);

test('a reset deletes all progress and keeps the settings and the entitlement', () => {
  const keptOptions = { isPremium: true, settings: { dailyGoalMin: 30 } } as const;
  const learner = createLearner({
    ...keptOptions,
    cards: createDueCards(3),
    logs: [createLog(TODAY, { newLearned: 3 })],
    gameResults: [
      { id: 'result', gameType: 'match', date: TODAY, score: 1, termIds: [], isGameOfDay: true },
    ],
    streak: { current: 4, longest: 9, lastActiveDate: TODAY },
    timingEstimates: { gradeSeconds: 20, newTermSeconds: 90, accuracy: 0.6 },
  });

  expect(applyChange(learner, createResetChange(learner))).toEqual(createLearner(keptOptions));
});
