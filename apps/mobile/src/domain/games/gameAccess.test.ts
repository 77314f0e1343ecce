import { createContext, createLearnedCards, createReviewCard } from '../../../test/factories';
import { getGameAccess, getGameOfDay, getGamesOverview } from './gameAccess';

test.each([
  ['2027-01-09', 'blank'],
  ['2027-01-10', 'crossword'],
])('the Game of the Day on %s is %s', (date, expectedGameType) => {
  expect(getGameOfDay(date)).toBe(expectedGameType);
});

test.each([
  { learnedCount: 5, isPremium: false, gameType: 'match', expected: 'tooFewTerms' },
  { learnedCount: 5, isPremium: true, gameType: 'blank', expected: 'tooFewTerms' },
  { learnedCount: 6, isPremium: false, gameType: 'blank', expected: 'open' },
  { learnedCount: 6, isPremium: false, gameType: 'match', expected: 'premiumRequired' },
  { learnedCount: 6, isPremium: true, gameType: 'match', expected: 'open' },
] as const)(
  '$gameType is $expected with $learnedCount learned terms and isPremium $isPremium',
  ({ learnedCount, isPremium, gameType, expected }) => {
    const overview = getGamesOverview(
      createContext({ cards: createLearnedCards(learnedCount), isPremium }),
    );

    expect(getGameAccess(overview, gameType)).toBe(expected);
  },
);

test('a term that was removed from the catalog does not count as learned', () => {
  const cards = [...createLearnedCards(5), createReviewCard('removed-term')];

  expect(getGamesOverview(createContext({ cards })).missingTermCount).toBe(1);
});
