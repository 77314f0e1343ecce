import { createDueCards, createLog, LIMIT_REACHED_LOG, TODAY } from '../../test/factories';
import { launchSession, launchStores, settlePromises, submitAction } from '../../test/launchStores';
import { createTestDevice, type TestDevice } from '../../test/testDevice';
import { getNewTermAllowance } from '../domain/dailyLimit';
import { toLocalDate } from '../domain/localDate';
import type { Stores } from './createStores';

/** What Home shows. */
function getDayStatus({ learnerStore, environmentStore }: Stores): {
  date: string;
  streak: number;
  newTermsLeft: number;
} {
  const { learner } = learnerStore.getState();
  const date = toLocalDate(environmentStore.getState().now);
  return { date, streak: learner.streak.current, newTermsLeft: getNewTermAllowance(learner, date) };
}

describe('dates', () => {
  test('the limit lasts until midnight on the 25-hour day in Berlin', async () => {
    setTimeZone('Europe/Berlin');
    const stores = await launchStores(
      createTestDevice({
        now: new Date('2027-10-31T23:30+01:00'),
        logs: [createLog('2027-10-31', { newLearned: 5 })],
      }),
    );
    expect(getDayStatus(stores)).toMatchObject({ date: '2027-10-31', newTermsLeft: 0 });

    await jest.advanceTimersByTimeAsync(30 * 60_000);

    expect(getDayStatus(stores)).toMatchObject({ date: '2027-11-01', newTermsLeft: 5 });
  });

  test('travel from Tokyo to Los Angeles keeps the streak and reuses the earlier log', async () => {
    setTimeZone('America/Los_Angeles');
    const streak = { current: 5, longest: 5, lastActiveDate: '2027-01-10' };
    const logs = [createLog('2027-01-09', { newLearned: 5, reviewsDone: 7 })];
    const device = createTestDevice({
      now: new Date('2027-01-09T22:00-08:00'),
      streak,
      logs,
      cards: createDueCards(1),
    });

    await submitAction(await launchSession(device), 'good');

    expect(device.readStoredLearner().streak).toEqual(streak);
    expect(device.readStoredLearner().logs.get('2027-01-09')).toMatchObject({
      newLearned: 5,
      reviewsDone: 8,
    });
  });

  test('travel from Brussels to London changes the day at London midnight', async () => {
    setTimeZone('Europe/London');
    const streak = { current: 5, longest: 5, lastActiveDate: TODAY };
    const stores = await launchSession(
      createTestDevice({
        now: new Date('2027-01-09T23:30Z'),
        streak,
        logs: [LIMIT_REACHED_LOG],
        cards: createDueCards(3),
      }),
    );

    await submitAction(stores, 'good');
    expect(getDayStatus(stores)).toMatchObject({ streak: 5, newTermsLeft: 0 });

    await jest.advanceTimersByTimeAsync(40 * 60_000);
    await submitAction(stores, 'good');
    expect(getDayStatus(stores)).toMatchObject({ streak: 6, newTermsLeft: 5 });
  });

  test('a session across midnight counts each review on its own date', async () => {
    const streak = { current: 4, longest: 4, lastActiveDate: '2027-01-08' };
    const device = createTestDevice({
      now: new Date('2027-01-09T23:59'),
      streak,
      logs: [LIMIT_REACHED_LOG],
      cards: createDueCards(2),
    });
    const stores = await launchSession(device);

    await submitAction(stores, 'good');
    await jest.advanceTimersByTimeAsync(2 * 60_000);
    await submitAction(stores, 'good');

    expect([...device.readStoredLearner().logs.values()]).toMatchObject([
      { date: '2027-01-09', reviewsDone: 1 },
      { date: '2027-01-10', reviewsDone: 1 },
    ]);
    expect(device.readStoredLearner().streak.current).toBe(6);
  });
});

test('time in the background does not count', async () => {
  const device = createTestDevice();
  const stores = await launchSession(device);

  await jest.advanceTimersByTimeAsync(4000);
  device.setForeground(false);
  await jest.advanceTimersByTimeAsync(30_000);
  device.setForeground(true);
  await jest.advanceTimersByTimeAsync(2000);
  await submitAction(stores, 'continue');

  expect(stores.sessionStore.getState().session?.elapsedSeconds).toBe(6);
});

test('a grade writes its card, log and streak in one call', async () => {
  const device = createTestDevice({ cards: createDueCards(10), logs: [LIMIT_REACHED_LOG] });
  const stores = await launchSession(device);
  device.storage.multiSet.mockClear();

  await submitAction(stores, 'good');

  const writtenKeys = device.storage.multiSet.mock.calls.map(([rows]) => rows.map(([key]) => key));
  expect(writtenKeys).toEqual([
    ['formatVersion', 'cards/blood-pressure', `logs/${TODAY}`, 'streak'],
  ]);
});

test('undo of the first action restores the stored data', async () => {
  const device = createTestDevice();
  const stores = await launchSession(device);
  const learnerBefore = device.readStoredLearner();

  await submitAction(stores, 'know');
  await stores.sessionStore.getState().undoAction();

  expect(device.readStoredLearner()).toEqual(learnerBefore);
});

test('closing a session midway stores the timing estimates', async () => {
  const device = createTestDevice({ cards: createDueCards(2), logs: [LIMIT_REACHED_LOG] });
  const stores = await launchSession(device);
  await jest.advanceTimersByTimeAsync(18_000);
  await submitAction(stores, 'good');

  stores.sessionStore.getState().closeSession();
  await settlePromises();

  expect(device.readStoredLearner().timingEstimates.gradeSeconds).toBe(10);
});

describe('the timing estimates of a finished session', () => {
  async function finishSlowSession(): Promise<{ device: TestDevice; stores: Stores }> {
    const device = createTestDevice({ cards: createDueCards(1), logs: [LIMIT_REACHED_LOG] });
    const stores = await launchSession(device);
    await jest.advanceTimersByTimeAsync(18_000);
    await submitAction(stores, 'good');
    return { device, stores };
  }

  test('are stored before the summary closes', async () => {
    const { device } = await finishSlowSession();

    expect(device.readStoredLearner().timingEstimates.gradeSeconds).toBe(10);
  });

  test('are not updated again when the summary closes', async () => {
    const { device, stores } = await finishSlowSession();

    stores.sessionStore.getState().closeSession();
    await settlePromises();

    expect(device.readStoredLearner().timingEstimates.gradeSeconds).toBe(10);
  });
});

test('a refund at the limit replaces the introduction on screen with the started card', async () => {
  const device = createTestDevice({ isPremium: true, logs: [LIMIT_REACHED_LOG] });
  const stores = await launchSession(device);
  await submitAction(stores, 'continue');

  device.billing.setOwnedProduct(undefined);
  await settlePromises();

  expect(stores.sessionStore.getState().session?.queue).toEqual([
    { termId: 'blood-pressure', kind: 'quiz' },
  ]);
});

test('a session that starts during a slow write does not repeat the graded card', async () => {
  const device = createTestDevice({ cards: createDueCards(2), logs: [LIMIT_REACHED_LOG] });
  const { sessionStore } = await launchSession(device);

  const write = sessionStore.getState().submitAction('good');
  sessionStore.getState().closeSession();
  sessionStore.getState().startSession();
  await write;

  expect(sessionStore.getState().session?.queue).toEqual([{ termId: 'tachycardia', kind: 'quiz' }]);
});

test('a failed undo keeps the grade and can be repeated', async () => {
  const device = createTestDevice();
  const stores = await launchSession(device);
  await submitAction(stores, 'know');
  const expectedLearner = device.readStoredLearner();
  device.storage.multiSet.mockRejectedValue(new Error('SQLITE_FULL'));

  await stores.sessionStore.getState().undoAction();

  expect(stores.learnerStore.getState().learner).toEqual(expectedLearner);
  expect(stores.sessionStore.getState().undoStack).toHaveLength(1);
});
