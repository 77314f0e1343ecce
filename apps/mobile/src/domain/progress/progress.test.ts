import fc from 'fast-check';

import {
  CATALOG,
  createLearnedCards,
  createLearner,
  createLog,
  createNumberedCatalog,
  createReviewCard,
  TODAY,
  YESTERDAY,
} from '../../../test/factories';
import type { CardProgress, LearnerData } from '../../types/learner';
import { indexCatalog } from '../catalogIndex';
import { getAxisTicks } from './axisTicks';
import { getExamProgress } from './examProgress';
import { getLearnedHistory } from './learnedHistory';
import { listMostMissedTerms } from './missedTerms';
import { getProgressTotals } from './progressTotals';
import { getReviewForecast } from './reviewForecast';
import { getCalendarMonth } from './studyCalendar';

const CATALOG_INDEX = indexCatalog(CATALOG);

/** Creates a card for each of the first terms, and one for a removed term that no count includes. */
function createCards(overridesList: Partial<CardProgress>[]): LearnerData['cards'] {
  const cards = overridesList.map((overrides, termIndex) =>
    createReviewCard(CATALOG.terms[termIndex]!.id, overrides),
  );
  return createLearner({ cards: [...cards, createReviewCard('removed', { lapses: 99 })] }).cards;
}

function createStudyLogs(dates: string[]): LearnerData['logs'] {
  return createLearner({ logs: dates.map((date) => createLog(date, { isStudyDay: true })) }).logs;
}

test('getProgressTotals counts only learned terms and study days', () => {
  const learner = createLearner({
    logs: [
      createLog(YESTERDAY, { isStudyDay: true, minutesStudied: 9.5 }),
      createLog(TODAY, { minutesStudied: 0.5 }),
    ],
    streak: { current: 1, longest: 7, lastActiveDate: YESTERDAY },
  });
  const cards = createCards([
    {},
    { state: 'relearning' },
    { state: 'learning', learnedOn: undefined },
  ]);

  expect(getProgressTotals(CATALOG_INDEX, { ...learner, cards })).toEqual({
    learnedCount: 2,
    studyDayCount: 1,
    studyMinutes: 10,
    longestStreak: 7,
    gameCount: 0,
  });
});

describe('getCalendarMonth', () => {
  test('starts each week on Monday', () => {
    const { weeks } = getCalendarMonth(new Map(), TODAY, 0);

    expect(weeks[0]?.map((day) => day?.dayOfMonth)).toEqual([
      undefined,
      undefined,
      undefined,
      undefined,
      1,
      2,
      3,
    ]);
  });

  test.each([
    { timeZone: 'UTC', today: '2027-03-31', monthOffset: -1, weekCount: 4, dayCount: 28 },
    { timeZone: 'UTC', today: '2028-02-10', monthOffset: 0, weekCount: 5, dayCount: 29 },
    { timeZone: 'UTC', today: '2027-05-01', monthOffset: 0, weekCount: 6, dayCount: 31 },
    { timeZone: 'Europe/Berlin', today: '2027-10-31', monthOffset: 0, weekCount: 5, dayCount: 31 },
    {
      timeZone: 'America/Santiago',
      today: '2027-09-05',
      monthOffset: 0,
      weekCount: 5,
      dayCount: 30,
    },
  ])(
    'lists $dayCount days at offset $monthOffset from $today in $timeZone',
    ({ timeZone, today, monthOffset, weekCount, dayCount }) => {
      setTimeZone(timeZone);

      const { weeks } = getCalendarMonth(new Map(), today, monthOffset);

      expect(weeks).toHaveLength(weekCount);
      expect(weeks.flat().flatMap((day) => day?.dayOfMonth ?? [])).toEqual(
        Array.from({ length: dayCount }, (_, dayIndex) => dayIndex + 1),
      );
    },
  );

  test.each([
    [0, { studyDayCount: 2, hasEarlierStudyDays: true }],
    [-1, { studyDayCount: 0, hasEarlierStudyDays: true }],
    [-2, { studyDayCount: 1, hasEarlierStudyDays: false }],
  ])('counts the study days at offset %i', (monthOffset, expectedMonth) => {
    const logs = createStudyLogs(['2026-11-01', '2027-01-01', TODAY]);

    expect(getCalendarMonth(logs, TODAY, monthOffset)).toMatchObject(expectedMonth);
  });
});

describe('getLearnedHistory', () => {
  const cards = createCards(
    ['2025-06-01', '2027-01-03', '2027-01-05', TODAY].map((learnedOn) => ({ learnedOn })),
  );

  test('a week starts from the terms learned before it', () => {
    expect(getLearnedHistory(CATALOG_INDEX, cards, TODAY, 'week')).toEqual({
      startDate: '2027-01-03',
      startCount: 1,
      endCount: 4,
      counts: [1, 2, 2, 3, 3, 3, 3, 4],
    });
  });

  test('a long history is sampled from zero to the total', () => {
    const { startDate, counts } = getLearnedHistory(CATALOG_INDEX, cards, TODAY, 'all');

    expect(startDate).toBe('2025-06-01');
    expect(counts).toHaveLength(61);
    expect([counts[0], counts[60]]).toEqual([0, 4]);
  });

  test('a term learned after today counts today', () => {
    const futureCards = createCards([{ learnedOn: '2027-01-10' }]);

    expect(getLearnedHistory(CATALOG_INDEX, futureCards, TODAY, 'all').counts).toEqual([
      0, 0, 0, 0, 0, 0, 0, 1,
    ]);
  });
});

test('getAxisTicks returns distinct ticks that span any range', () => {
  fc.assert(
    fc.property(fc.nat(3000), fc.nat(3000), (minimum, rangeSize) => {
      const ticks = getAxisTicks(minimum, minimum + rangeSize);

      expect(new Set(ticks).size).toBe(3);
      expect(ticks[0]).toBeLessThanOrEqual(minimum);
      expect(ticks[2]).toBeGreaterThanOrEqual(minimum + rangeSize);
    }),
  );
});

test('getReviewForecast counts overdue reviews today and other reviews on their local date', () => {
  setTimeZone('Asia/Tokyo');
  const dueTimes = [
    '2027-01-01T00:00',
    '2027-01-09T14:59',
    '2027-01-09T15:00',
    '2027-01-15T14:59',
    '2027-01-15T15:00',
  ];
  const cards = createCards(dueTimes.map((time) => ({ dueAt: `${time}:00.000Z` })));

  const forecast = getReviewForecast(CATALOG_INDEX, cards, TODAY);

  expect(forecast.map((day) => day.reviewCount)).toEqual([2, 1, 0, 0, 0, 0, 1]);
});

describe('getExamProgress', () => {
  const catalog = indexCatalog({
    ...CATALOG,
    topics: CATALOG.topics.map((topic) =>
      topic.id === 'symptoms' ? { ...topic, exams: ['OET'] } : topic,
    ),
  });
  const { cards } = createLearner({ cards: createLearnedCards(12) });

  test('counts the topics that list the exam', () => {
    expect(getExamProgress(catalog, cards, 'OET')).toEqual({
      learnedCount: 4,
      termCount: 8,
      ratio: 0.5,
    });
  });

  test('counts every term when no topic lists the exam', () => {
    expect(getExamProgress(catalog, cards, 'PLAB')).toEqual({
      learnedCount: 12,
      termCount: 16,
      ratio: 0.75,
    });
  });

  test('stays below 100% while a term is not learned', () => {
    const largeCatalog = createNumberedCatalog(300);
    const learner = createLearner({ cards: createLearnedCards(299, largeCatalog) });

    expect(getExamProgress(indexCatalog(largeCatalog), learner.cards, 'OET').ratio).toBe(0.99);
  });
});

describe('listMostMissedTerms', () => {
  test('sorts terms with lapses by lapse count, then by ease factor', () => {
    const cards = createCards([{ lapses: 1 }, { lapses: 1, easeFactor: 1.5 }, { lapses: 3 }, {}]);

    expect(listMostMissedTerms(CATALOG_INDEX, cards).map(({ term }) => term.id)).toEqual([
      'pulse',
      'tachycardia',
      'blood-pressure',
    ]);
  });

  test('lists at most five terms', () => {
    const cards = createCards(CATALOG.terms.map(() => ({ lapses: 1 })));

    expect(listMostMissedTerms(CATALOG_INDEX, cards)).toHaveLength(5);
  });
});
