import dayjs from 'dayjs';

import { createLearnerData, getDailyLog } from '../src/domain/learnerData';
import { hashText } from '../src/domain/hash';
import { addDays, toLocalDate } from '../src/domain/localDate';
import { createLearningCard, gradeCard } from '../src/domain/scheduler';
import type { CatalogIndex, Term } from '../src/types/catalog';
import type { CardProgress, DailyLog, LearnerChange, Settings } from '../src/types/learner';

export const TEST_LEARNER_NAMES = [
  'first-day',
  '3-learned',
  '10-learned',
  'limit-reached',
  'broken-streak',
  'six-months',
  'back-after-three-weeks',
  'premium',
  'everything-learned',
  'longest-texts',
] as const;

export type TestLearnerName = (typeof TEST_LEARNER_NAMES)[number];

interface History {
  learnedCount: number;
  studyDayCount: number;
  daysSinceStudy: number;
  isPremium?: boolean;
  /** Replaces the intake order. */
  selectTerms?: (terms: readonly Term[]) => Term[];
}

function selectLongestTerms(terms: readonly Term[]): Term[] {
  const lengthGetters: ((term: Term) => number)[] = [
    (term) => term.term.length,
    (term) => Math.max(...term.term.split(/[ -]/).map((word) => word.length)),
    (term) => Object.values(term.translations).join('').length,
    (term) => [term.definition, term.layTerm, ...term.examples].join('').length,
  ];
  const longestTerms = lengthGetters.flatMap((getLength) =>
    [...terms].sort((first, second) => getLength(second) - getLength(first)).slice(0, 2),
  );
  return [...new Set(longestTerms)];
}

const HISTORIES: Record<TestLearnerName, History> = {
  'first-day': { learnedCount: 0, studyDayCount: 0, daysSinceStudy: 0 },
  '3-learned': { learnedCount: 3, studyDayCount: 1, daysSinceStudy: 1 },
  '10-learned': { learnedCount: 10, studyDayCount: 2, daysSinceStudy: 1 },
  'limit-reached': { learnedCount: 15, studyDayCount: 3, daysSinceStudy: 0 },
  'broken-streak': { learnedCount: 30, studyDayCount: 6, daysSinceStudy: 3 },
  'six-months': { learnedCount: 720, studyDayCount: 182, daysSinceStudy: 1 },
  'back-after-three-weeks': { learnedCount: 300, studyDayCount: 60, daysSinceStudy: 22 },
  premium: { learnedCount: 62, studyDayCount: 12, daysSinceStudy: 1, isPremium: true },
  'everything-learned': {
    learnedCount: Infinity,
    studyDayCount: 400,
    daysSinceStudy: 0,
    isPremium: true,
  },
  'longest-texts': {
    learnedCount: Infinity,
    studyDayCount: 1,
    daysSinceStudy: 8,
    selectTerms: selectLongestTerms,
  },
};

/** One review in this many is a lapse. */
const LAPSE_PERIOD = 9;

function passLearningSteps(card: CardProgress, time: Date): CardProgress {
  return gradeCard(gradeCard(card, 'good', time), 'good', time);
}

/** Builds a learner's records by running the real scheduler over consecutive study days. */
export function createTestLearner(
  name: TestLearnerName,
  catalog: CatalogIndex,
  now: Date,
  settings: Partial<Settings>,
): LearnerChange {
  const {
    learnedCount,
    studyDayCount,
    daysSinceStudy,
    isPremium = false,
    selectTerms,
  } = HISTORIES[name];
  const lastDate = addDays(toLocalDate(now), -daysSinceStudy);
  const firstStudyTime = dayjs(addDays(lastDate, 1 - studyDayCount));
  const terms = (selectTerms?.(catalog.terms) ?? catalog.terms).slice(0, learnedCount);
  const logs = new Map<string, DailyLog>();

  function logStudy(time: Date, counter: 'newLearned' | 'reviewsDone', minutes: number): void {
    const log = getDailyLog(logs, toLocalDate(time));
    logs.set(log.date, {
      ...log,
      [counter]: log[counter] + 1,
      minutesStudied: log.minutesStudied + minutes,
      isStudyDay: true,
    });
  }

  const cards = terms.map((term, termIndex) => {
    const learnedTime = firstStudyTime
      .add(Math.floor((termIndex * studyDayCount) / terms.length), 'day')
      .toDate();
    let card = passLearningSteps(createLearningCard(term.id, learnedTime), learnedTime);
    logStudy(learnedTime, 'newLearned', 0.7);
    while (toLocalDate(card.dueAt) <= lastDate) {
      const reviewTime = new Date(card.dueAt);
      const isLapse = hashText(`${term.id}/${card.reps}`) % LAPSE_PERIOD === 0;
      card = isLapse
        ? passLearningSteps(gradeCard(card, 'again', reviewTime), reviewTime)
        : gradeCard(card, 'good', reviewTime);
      logStudy(reviewTime, 'reviewsDone', 0.2);
    }
    return [term.id, card] as const;
  });

  return {
    cards,
    logs: [...logs],
    streak: {
      current: studyDayCount,
      longest: studyDayCount,
      lastActiveDate: studyDayCount > 0 ? lastDate : undefined,
    },
    settings: {
      ...createLearnerData('en').settings,
      role: 'nurse',
      exams: ['OET'],
      disclaimerAccepted: true,
      ...settings,
    },
    entitlement: {
      premium: isPremium,
      productType: isPremium ? 'yearly' : undefined,
      checkedAt: now.toISOString(),
    },
  };
}
