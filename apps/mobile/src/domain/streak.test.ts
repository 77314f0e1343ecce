import { EMPTY_STREAK, extendStreak, getStreakLength } from './streak';

const streak = { current: 4, longest: 4, lastActiveDate: '2027-01-09' };

test.each([
  ['the same day', '2027-01-09', streak],
  ['the next day', '2027-01-10', { current: 5, longest: 5, lastActiveDate: '2027-01-10' }],
  ['after a missed day', '2027-01-11', { current: 1, longest: 4, lastActiveDate: '2027-01-11' }],
  ['two days earlier', '2027-01-07', streak],
  ['three days earlier', '2027-01-06', { ...streak, lastActiveDate: '2027-01-06' }],
])('extendStreak: %s', (_, today, expected) => {
  expect(extendStreak(streak, today)).toEqual(expected);
});

test('the first activity starts a streak of 1', () => {
  expect(extendStreak(EMPTY_STREAK, '2027-01-09')).toMatchObject({ current: 1, longest: 1 });
});

test('a day that starts at 01:00 because of daylight saving time counts as one day', () => {
  setTimeZone('America/Santiago');

  expect(extendStreak({ ...streak, lastActiveDate: '2027-09-05' }, '2027-09-06').current).toBe(5);
});

test.each([
  ['2027-01-10', 4],
  ['2027-01-11', 0],
])('on %s the streak shows %i', (today, expected) => {
  expect(getStreakLength(streak, today)).toBe(expected);
});
