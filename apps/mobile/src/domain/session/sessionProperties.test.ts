import fc from 'fast-check';

import { createDueCards, createLog, createNumberedCatalog, TODAY } from '../../../test/factories';
import { createSessionDriver, type SessionDriver } from '../../../test/sessionDriver';
import { GRADES } from '../../constants/study';
import type { SessionAction } from '../../types/session';
import { applyChange, getDailyLog, invertChange } from '../learnerData';
import { answerCard } from './answerCard';

const catalog = createNumberedCatalog(150);

const scenarioArbitrary = fc.record({
  dueCount: fc.nat(80),
  newLearned: fc.nat(5),
  steps: fc.array(
    fc.record({ grade: fc.constantFrom(...GRADES), isKnown: fc.boolean(), seconds: fc.nat(90) }),
    { maxLength: 80, size: 'max' },
  ),
});

interface Step {
  driver: SessionDriver;
  action: SessionAction;
  /** Applies `action` to the driver. Each property calls it once. */
  submitAction: () => void;
}

function assertForAnyStep(assertStep: (step: Step) => void, premiumArbitrary = fc.boolean()): void {
  const property = fc.property(scenarioArbitrary, premiumArbitrary, (scenario, isPremium) => {
    const { dueCount, newLearned, steps } = scenario;
    const driver = createSessionDriver({
      catalog,
      isPremium,
      cards: createDueCards(dueCount, catalog),
      logs: [createLog(TODAY, { newLearned })],
    });
    for (const { grade, isKnown, seconds } of steps) {
      const item = driver.session.queue[0];
      if (!item) return;
      const introductionAction = isKnown ? 'know' : 'continue';
      const action = item.kind === 'quiz' ? grade : introductionAction;
      assertStep({ driver, action, submitAction: () => driver.submitAction(action, seconds) });
    }
  });
  fc.assert(property, { numRuns: 60 });
}

test('a free learner never exceeds five new terms a day', () => {
  assertForAnyStep(({ driver, submitAction }) => {
    submitAction();
    expect(getDailyLog(driver.context.learner.logs, TODAY).newLearned).toBeLessThanOrEqual(5);
  }, fc.constant(false));
});

test('a term is never queued twice', () => {
  assertForAnyStep(({ driver, submitAction }) => {
    submitAction();
    expect(new Set(driver.listQueuedIds()).size).toBe(driver.session.queue.length);
  });
});

test('every card in learning is in the queue', () => {
  assertForAnyStep(({ driver, submitAction }) => {
    submitAction();
    const unfinishedCards = [...driver.context.learner.cards.values()].filter(
      (card) => card.state !== 'review',
    );
    expect(driver.listQueuedIds()).toEqual(
      expect.arrayContaining(unfinishedCards.map((card) => card.termId)),
    );
  });
});

test('progress never decreases', () => {
  assertForAnyStep(({ driver, submitAction }) => {
    const previousProgress = driver.session.progress;
    submitAction();
    expect(driver.session.progress).toBeGreaterThanOrEqual(previousProgress);
  });
});

test('the inverse of an answer’s change restores the learner data', () => {
  assertForAnyStep(({ driver, action, submitAction }) => {
    const { learner } = driver.context;
    const { change } = answerCard(driver.session, driver.context, action, 5);
    submitAction();
    expect(applyChange(driver.context.learner, invertChange(learner, change))).toEqual(learner);
  });
});
