import {
  createDueCards,
  createNumberedCatalog,
  createReviewCard,
  LIMIT_REACHED_LOG,
  NOW,
} from '../../../test/factories';
import { createSessionDriver } from '../../../test/sessionDriver';
import { createLearningCard, createPendingCard } from '../scheduler';

test('new terms come in topic order, then by rank', () => {
  expect(createSessionDriver().listQueuedIds()).toEqual([
    'blood-pressure',
    'tachycardia',
    'pulse',
    'temperature',
    'weight',
  ]);
});

test('the queue starts with learning cards, pending terms, one new term, then reviews', () => {
  const cards = [
    createReviewCard('cough'),
    createReviewCard('fever'),
    createPendingCard('rash', NOW),
    createLearningCard('nausea', NOW),
  ];

  expect(createSessionDriver({ cards }).listQueuedIds()).toEqual([
    'nausea',
    'rash',
    'blood-pressure',
    'cough',
    'fever',
  ]);
});

test('reviews come shortest interval first', () => {
  const cards = [
    createReviewCard('cough', { intervalDays: 30 }),
    createReviewCard('rash', { intervalDays: 2 }),
  ];

  expect(createSessionDriver({ cards, logs: [LIMIT_REACHED_LOG] }).listQueuedIds()).toEqual([
    'rash',
    'cough',
  ]);
});

test('a review is offered from the start of its local date', () => {
  const cards = [
    createReviewCard('cough', { dueAt: '2027-01-09T21:00:00.000Z' }),
    createReviewCard('rash', { dueAt: '2027-01-10T00:00:00.000Z' }),
  ];

  expect(createSessionDriver({ cards, logs: [LIMIT_REACHED_LOG] }).listQueuedIds()).toEqual([
    'cough',
  ]);
});

test('a pending term is introduced at the limit', () => {
  const { session } = createSessionDriver({
    cards: [createPendingCard('rash', NOW)],
    logs: [LIMIT_REACHED_LOG],
  });

  expect(session.queue).toEqual([{ termId: 'rash', kind: 'introduction' }]);
});

test('a backlog of reviews leaves room for exactly one new term', () => {
  const catalog = createNumberedCatalog(400);
  const driver = createSessionDriver({ catalog, cards: createDueCards(300, catalog) });

  driver.finishSession(8);

  expect(driver.session.newTermCount).toBe(1);
});

describe('a topic session', () => {
  test('starts with five new terms of that topic', () => {
    expect(createSessionDriver({ cards: createDueCards(3) }, 'symptoms').listQueuedIds()).toEqual([
      'cough',
      'rash',
      'nausea',
      'headache',
      'fever',
    ]);
  });

  test('leaves out the pending terms of other topics', () => {
    expect(
      createSessionDriver({ cards: [createPendingCard('pulse', NOW)] }, 'symptoms').listQueuedIds(),
    ).not.toContain('pulse');
  });
});
