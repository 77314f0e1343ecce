import { createDueCards, TODAY } from '../../test/factories';
import { launchSession, launchStores, settlePromises, submitAction } from '../../test/launchStores';
import { createTestDevice, type TestDevice } from '../../test/testDevice';
import type { SessionAction } from '../types/session';
import type { Stores } from './createStores';

type Step = SessionAction | 'undo';

/** Every write of a session with two reviews and five new terms. */
const STEPS: readonly Step[] = [
  'continue',
  'again',
  'good',
  'undo',
  'easy',
  'know',
  'hard',
  'good',
  'continue',
  'continue',
  'continue',
  'good',
  'easy',
  'easy',
  'easy',
  'easy',
  'good',
];

function createDevice(): TestDevice {
  return createTestDevice({ cards: createDueCards(2) });
}

async function runSteps(stores: Stores, steps: readonly Step[]): Promise<void> {
  for (const step of steps) {
    await (step === 'undo'
      ? stores.sessionStore.getState().undoAction()
      : submitAction(stores, step));
  }
}

async function finishSession(stores: Stores): Promise<void> {
  for (;;) {
    const item = stores.sessionStore.getState().session?.queue[0];
    if (!item) return;
    await submitAction(stores, item.kind === 'quiz' ? 'good' : 'continue');
  }
}

/** The write of the step at `stepIndex` never returns. */
async function killDuringStep(stepIndex: number, isWriteApplied: boolean): Promise<TestDevice> {
  const device = createDevice();
  const stores = await launchSession(device);
  await runSteps(stores, STEPS.slice(0, stepIndex));
  device.storage.multiSet.mockImplementationOnce((rows) => {
    if (isWriteApplied) rows.forEach(([key, value]) => device.storage.rows.set(key, value));
    return new Promise(() => undefined);
  });
  void runSteps(stores, STEPS.slice(stepIndex));
  await settlePromises();
  return device;
}

test('the steps cover a whole session', async () => {
  const stores = await launchSession(createDevice());

  await runSteps(stores, STEPS);

  expect(stores.sessionStore.getState().session?.queue).toEqual([]);
});

describe.each([true, false])('a kill during a write (write applied: %s)', (isWriteApplied) => {
  test.each([...STEPS.keys()])('at write %i loses no completed write', async (stepIndex) => {
    const uninterruptedStores = await launchSession(createDevice());
    await runSteps(uninterruptedStores, STEPS.slice(0, stepIndex + Number(isWriteApplied)));

    const { learnerStore } = await launchStores(await killDuringStep(stepIndex, isWriteApplied));

    expect(learnerStore.getState().learner).toEqual(
      uninterruptedStores.learnerStore.getState().learner,
    );
  });

  test.each([...STEPS.keys()])('at write %i counts nothing twice afterwards', async (stepIndex) => {
    const device = await killDuringStep(stepIndex, isWriteApplied);

    await finishSession(await launchSession(device));

    expect(device.readStoredLearner().logs.get(TODAY)).toMatchObject({
      newLearned: 5,
      reviewsDone: 2,
    });
  });
});
