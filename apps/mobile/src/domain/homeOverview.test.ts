import {
  CATALOG,
  type ContextOptions,
  createContext,
  createDueCards,
  createLearnedCards,
  createLog,
  createReviewCard,
  LIMIT_REACHED_LOG,
  TODAY,
  YESTERDAY,
} from '../../test/factories';
import type { Streak } from '../types/learner';
import { getHomeOverview, type HomeState } from './homeOverview';

const createStreak = (lastActiveDate: string): Streak => ({
  current: 3,
  longest: 3,
  lastActiveDate,
});

test.each<[HomeState, ContextOptions]>([
  ['firstDay', {}],
  ['ready', { streak: createStreak(YESTERDAY) }],
  ['inProgress', { streak: createStreak(TODAY), logs: [createLog(TODAY, { minutesStudied: 2 })] }],
  ['allDone', { streak: createStreak(TODAY), logs: [LIMIT_REACHED_LOG] }],
  ['brokenStreak', { streak: createStreak('2027-01-07') }],
  ['afterGap', { streak: createStreak('2026-12-19') }],
])('selects the state %s', (expected, options) => {
  expect(getHomeOverview(createContext(options)).state).toBe(expected);
});

test('a review of a term that left the catalog is not counted', () => {
  const cards = [...createDueCards(2), createReviewCard('removed-term')];

  expect(getHomeOverview(createContext({ cards })).plan.dueReviewCount).toBe(2);
});

test('a started topic comes before a finished one', () => {
  const { topics } = getHomeOverview(createContext({ cards: createLearnedCards(9) }));

  expect(topics.map(({ topic }) => topic.id)).toEqual(['symptoms', 'vital-signs']);
});

test('a topic without terms is not listed', () => {
  const catalog = {
    ...CATALOG,
    terms: CATALOG.terms.filter(({ topicId }) => topicId === 'symptoms'),
  };

  const { topics } = getHomeOverview(createContext({ catalog }));

  expect(topics.map(({ topic }) => topic.id)).toEqual(['symptoms']);
});
