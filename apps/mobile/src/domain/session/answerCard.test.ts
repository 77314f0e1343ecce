import {
  createDueCards,
  createLog,
  createNumberedCatalog,
  LIMIT_REACHED_LOG,
  NOW,
  TODAY,
} from '../../../test/factories';
import { createSessionDriver, type SessionDriver } from '../../../test/sessionDriver';
import type { DailyLog } from '../../types/learner';
import { getDailyLog } from '../learnerData';
import { createLearningCard, createPendingCard } from '../scheduler';
import { summarizeSession } from './sessionSummary';

const largeCatalog = createNumberedCatalog(400);

function getTodayLog({ context }: SessionDriver): DailyLog {
  return getDailyLog(context.learner.logs, TODAY);
}

describe('the queue', () => {
  test.each([
    { dueCount: 10, expectedIndex: 3 },
    { dueCount: 3, expectedIndex: 2 },
    { dueCount: 1, expectedIndex: 0 },
  ])(
    'with $dueCount cards, Again moves the card to index $expectedIndex',
    ({ dueCount, expectedIndex }) => {
      const driver = createSessionDriver({
        cards: createDueCards(dueCount),
        logs: [LIMIT_REACHED_LOG],
      });

      driver.submitAction('again');

      expect(driver.listQueuedIds().indexOf('blood-pressure')).toBe(expectedIndex);
    },
  );

  test('a new term is first quizzed after three other cards', () => {
    const driver = createSessionDriver();

    driver.submitAction('continue');

    expect(driver.session.queue[3]).toEqual({ termId: 'blood-pressure', kind: 'quiz' });
  });

  test('a card still in learning after Good goes to the back', () => {
    const driver = createSessionDriver({ cards: [createLearningCard('cough', NOW)] });

    driver.submitAction('good');

    expect(driver.listQueuedIds().indexOf('cough')).toBe(4);
  });

  test('a grade for an introduction is an error', () => {
    expect(() => createSessionDriver().submitAction('good')).toThrow('does not apply');
  });
});

describe('the daily log', () => {
  test('counts a review once, however often it is repeated', () => {
    const driver = createSessionDriver({ cards: createDueCards(1), logs: [LIMIT_REACHED_LOG] });

    driver.submitAction('again');
    driver.finishSession();

    expect(getTodayLog(driver).reviewsDone).toBe(1);
  });

  test('does not count a pending term again', () => {
    const driver = createSessionDriver({
      cards: [createPendingCard('rash', NOW)],
      logs: [LIMIT_REACHED_LOG],
    });

    driver.finishSession();

    expect(getTodayLog(driver).newLearned).toBe(5);
  });

  test('counts a card for at most 60 seconds', () => {
    const driver = createSessionDriver();

    driver.submitAction('continue', 900);

    expect(getTodayLog(driver).minutesStudied).toBe(1);
  });
});

test.each([
  { action: 'know', expected: 1 },
  { action: 'continue', expected: 0 },
] as const)('after $action the streak is $expected', ({ action, expected }) => {
  const driver = createSessionDriver();

  driver.submitAction(action);

  expect(driver.context.learner.streak.current).toBe(expected);
});

describe('adaptive intake', () => {
  test.each([10, 20, 30] as const)(
    'a backlog fills a %i-minute goal to within 10%%',
    (dailyGoalMin) => {
      const driver = createSessionDriver({
        catalog: largeCatalog,
        cards: createDueCards(300, largeCatalog),
        settings: { dailyGoalMin },
      });

      driver.finishSession(12);

      expect(Math.abs(driver.session.elapsedSeconds / 60 / dailyGoalMin - 1)).toBeLessThan(0.1);
    },
  );

  test.each([
    { accuracy: 1, expectedMinutes: 10.3 },
    { accuracy: 0.7, expectedMinutes: 7.7 },
  ])(
    'at accuracy $accuracy a slow learner is admitted $expectedMinutes minutes of cards',
    ({ accuracy, expectedMinutes }) => {
      const driver = createSessionDriver({
        catalog: largeCatalog,
        cards: createDueCards(300, largeCatalog),
        timingEstimates: { gradeSeconds: 20, newTermSeconds: 60, accuracy },
      });

      driver.finishSession(20);

      expect(driver.session.elapsedSeconds / 60).toBeCloseTo(expectedMinutes, 0);
    },
  );

  test('a fast premium learner gets 1.5 new terms per goal minute', () => {
    const driver = createSessionDriver({ catalog: largeCatalog, isPremium: true });

    driver.finishSession(3);

    expect(getTodayLog(driver).newLearned).toBe(15);
  });

  test('a slow premium learner gets only the new terms that fit', () => {
    const driver = createSessionDriver({
      catalog: largeCatalog,
      isPremium: true,
      timingEstimates: { gradeSeconds: 30, newTermSeconds: 90, accuracy: 1 },
    });

    driver.finishSession(30);

    expect(getTodayLog(driver).newLearned).toBe(7);
  });

  test('"I know this" does not use up the premium allowance of a session', () => {
    const driver = createSessionDriver({ catalog: largeCatalog, isPremium: true });

    for (let index = 0; index < 20; index += 1) driver.submitAction('know', 1);
    driver.finishSession(3);

    expect(getTodayLog(driver).newLearned).toBe(35);
  });

  test('after premium ends, only the started term is finished', () => {
    const driver = createSessionDriver({
      isPremium: true,
      logs: [createLog(TODAY, { newLearned: 8 })],
    });
    driver.submitAction('continue');

    driver.context.learner.entitlement = { premium: false, checkedAt: NOW.toISOString() };
    driver.finishSession();

    expect([...driver.context.learner.cards.values()]).toMatchObject([
      { termId: 'blood-pressure', state: 'review' },
    ]);
  });
});

describe('the summary', () => {
  test('counts only the first grade of each card for accuracy', () => {
    const driver = createSessionDriver({ cards: createDueCards(4), logs: [LIMIT_REACHED_LOG] });

    driver.submitAction('again');
    driver.submitAction('hard');
    driver.finishSession();

    expect(summarizeSession(driver.session, driver.context).accuracy).toBe(0.75);
  });

  test('has no accuracy when nothing was graded', () => {
    const driver = createSessionDriver();

    driver.submitAction('know');

    expect(summarizeSession(driver.session, driver.context).accuracy).toBeUndefined();
  });

  test('counts new terms as learned and due cards as reviewed', () => {
    const driver = createSessionDriver({ cards: createDueCards(3) });

    driver.finishSession();

    expect(summarizeSession(driver.session, driver.context)).toMatchObject({
      learnedCount: 5,
      reviewedCount: 3,
    });
  });

  test('offers a premium learner the new terms of one more session, not the whole catalog', () => {
    const driver = createSessionDriver({ catalog: largeCatalog, isPremium: true });

    driver.finishSession();

    expect(summarizeSession(driver.session, driver.context).nextPlan.availableNewTermCount).toBe(
      15,
    );
  });
});
