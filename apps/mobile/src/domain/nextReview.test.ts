import { createReviewCard, TODAY } from '../../test/factories';
import { getReviewTiming } from './nextReview';

test.each([
  ['new', '2027-01-09T10:00', 'pending'],
  ['learning', '2027-01-10T00:05', 'nextSession'],
  ['relearning', '2027-01-09T10:00', 'nextSession'],
  ['review', '2026-12-01T10:00', 'dueToday'],
  ['review', '2027-01-09T23:59', 'dueToday'],
  ['review', '2027-01-10T00:00', 'dueTomorrow'],
  ['review', '2027-01-11T00:00', 'dueLater'],
] as const)(
  'a card in state %s that is due at %s has timing %s',
  (state, dueTime, expectedTiming) => {
    const card = createReviewCard('pulse', { state, dueAt: new Date(dueTime).toISOString() });

    expect(getReviewTiming(card, TODAY)).toBe(expectedTiming);
  },
);
