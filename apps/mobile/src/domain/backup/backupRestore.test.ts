import fc from 'fast-check';

import { createLearner, createReviewCard, NOW, TODAY, YESTERDAY } from '../../../test/factories';
import { LANGUAGE_CODES } from '../../constants/languages';
import {
  CARD_STYLES,
  DAILY_GOALS_MIN,
  EXAMS,
  GAME_TYPES,
  ROLES,
  SPEECH_ACCENTS,
  THEME_PREFERENCES,
} from '../../constants/study';
import type { LearnerData } from '../../types/learner';
import { applyChange } from '../learnerData';
import { parseBackup, serializeBackup } from './backupFile';
import { createRestoreChange, hasNewerProgress } from './backupRestore';

const timestampArbitrary = fc
  .date({ min: new Date('2026-01-01'), max: new Date('2127-01-01'), noInvalidDate: true })
  .map((time) => time.toISOString());
const dateArbitrary = timestampArbitrary.map((timestamp) => timestamp.slice(0, 10));
const idArbitrary = fc.oneof(
  fc.constantFrom('pulse', 'cough', '__proto__'),
  fc.string({ unit: 'binary', minLength: 1 }),
);

function createFloatArbitrary(min: number, max: number): fc.Arbitrary<number> {
  return fc.double({ min, max, noNaN: true });
}

const cardArbitrary = fc.record({
  termId: idArbitrary,
  state: fc.constantFrom('new', 'learning', 'review', 'relearning'),
  learningStepIndex: fc.nat(1),
  easeFactor: createFloatArbitrary(1.3, 10),
  intervalDays: createFloatArbitrary(0, 36_500),
  dueAt: timestampArbitrary,
  reps: fc.nat(),
  lapses: fc.nat(),
  lastGradedAt: fc.option(timestampArbitrary, { nil: undefined }),
  learnedOn: fc.option(dateArbitrary, { nil: undefined }),
});

const logArbitrary = fc.record({
  date: dateArbitrary,
  newLearned: fc.nat(),
  reviewsDone: fc.nat(),
  minutesStudied: createFloatArbitrary(0, 1440),
  gameOfDayPlayed: fc.boolean(),
  isStudyDay: fc.boolean(),
});

const gameResultArbitrary = fc.record({
  id: idArbitrary,
  gameType: fc.constantFrom(...GAME_TYPES),
  date: dateArbitrary,
  score: fc.nat(),
  termIds: fc.array(idArbitrary),
  isGameOfDay: fc.boolean(),
});

const settingsArbitrary = fc.record({
  uiLanguage: fc.constantFrom(...LANGUAGE_CODES),
  translationLanguage: fc.constantFrom(...LANGUAGE_CODES),
  role: fc.constantFrom(...ROLES),
  exams: fc.shuffledSubarray([...EXAMS]),
  reminderTime: timestampArbitrary.map((timestamp) => timestamp.slice(11, 16)),
  remindersOn: fc.boolean(),
  dailyGoalMin: fc.constantFrom(...DAILY_GOALS_MIN),
  theme: fc.constantFrom(...THEME_PREFERENCES),
  autoplayAudio: fc.boolean(),
  speechAccent: fc.constantFrom(...SPEECH_ACCENTS),
  cardStyle: fc.constantFrom(...CARD_STYLES),
  mixedStyleOffered: fc.boolean(),
});

const learnerArbitrary = fc
  .record({
    cards: fc.array(cardArbitrary),
    logs: fc.array(logArbitrary),
    gameResults: fc.array(gameResultArbitrary),
    streak: fc.record({
      current: fc.nat(),
      longest: fc.nat(),
      lastActiveDate: fc.option(dateArbitrary, { nil: undefined }),
    }),
    timingEstimates: fc.record({
      gradeSeconds: createFloatArbitrary(3, 30),
      newTermSeconds: createFloatArbitrary(15, 120),
      accuracy: createFloatArbitrary(0.5, 1),
    }),
    settings: settingsArbitrary,
    isPremium: fc.boolean(),
  })
  .map(createLearner);

function exportAndRestore(source: LearnerData, target: LearnerData, canNotify = true): LearnerData {
  const { backup } = parseBackup(serializeBackup(source, NOW));
  return applyChange(target, createRestoreChange(target, backup!, { canNotify }));
}

test('export then restore reproduces any learner over any other, except for the entitlement', () => {
  fc.assert(
    fc.property(learnerArbitrary, learnerArbitrary, (source, target) => {
      expect(exportAndRestore(source, target)).toEqual({
        ...source,
        entitlement: target.entitlement,
      });
    }),
  );
});

test('a restore keeps the disclaimer accepted', () => {
  const source = createLearner({ settings: { disclaimerAccepted: false } });

  expect(exportAndRestore(source, createLearner()).settings.disclaimerAccepted).toBe(true);
});

test('a restore without the notification permission stores reminders as off', () => {
  const source = createLearner({ settings: { remindersOn: true } });

  expect(exportAndRestore(source, createLearner(), false).settings.remindersOn).toBe(false);
});

describe('hasNewerProgress', () => {
  function createActiveLearner(lastActiveDate: string, gradeTime: string): LearnerData {
    return createLearner({
      streak: { current: 1, longest: 1, lastActiveDate },
      cards: [createReviewCard('pulse', { lastGradedAt: `${YESTERDAY}T${gradeTime}:00.000Z` })],
    });
  }

  test.each([
    ['a later study day', createActiveLearner(TODAY, '09:00'), true],
    ['a later grade on the same day', createActiveLearner(YESTERDAY, '18:00'), true],
    ['the same progress', createActiveLearner(YESTERDAY, '09:00'), false],
    ['no progress', createLearner(), false],
  ])('compares a learner with %s', (_description, learner, expectedResult) => {
    expect(hasNewerProgress(learner, createActiveLearner(YESTERDAY, '09:00'))).toBe(expectedResult);
  });
});
