import {
  createDueCards,
  createLog,
  createReviewCard,
  TODAY,
  YESTERDAY,
} from '../../test/factories';
import storedRows from '../../test/fixtures/device-storage-v1.json';
import { launchStores } from '../../test/launchStores';
import { createTestDevice } from '../../test/testDevice';
import { READ_BATCH_SIZE } from './learnerStorage';

test('storage format 1 opens whole', async () => {
  const device = createTestDevice({ isFreshInstall: true, billingOutcome: 'network-error' });
  for (const [key, value] of Object.entries(storedRows))
    device.storage.rows.set(key, JSON.stringify(value));

  const { learnerStore } = await launchStores(device);

  const { streak, timingEstimates, settings, entitlement, searches } = storedRows;
  const gameResult = storedRows['gameResults/5b0c1c0e-6f0a-4a55-9d53-0d3f0a8a1e11'];
  expect(learnerStore.getState().learner).toEqual({
    cards: new Map([['pulse', storedRows['cards/pulse']]]),
    logs: new Map([['2027-01-09', storedRows['logs/2027-01-09']]]),
    gameResults: new Map([[gameResult.id, gameResult]]),
    streak,
    timingEstimates,
    settings,
    entitlement,
    searches,
  });
});

describe.each(['{"termId":"pul', '{"termId":"pulse","state":"unknown"}', ''])(
  'with the corrupt row %j',
  (json) => {
    function createDamagedDevice(): ReturnType<typeof createTestDevice> {
      const device = createTestDevice({ cards: createDueCards(3) });
      device.storage.rows.set('cards/pulse', json);
      return device;
    }

    test('the other rows load', async () => {
      const { learnerStore } = await launchStores(createDamagedDevice());

      expect([...learnerStore.getState().learner.cards.keys()]).toEqual([
        'blood-pressure',
        'tachycardia',
      ]);
    });

    test('the row is kept in quarantine', async () => {
      const device = createDamagedDevice();

      await launchStores(device);

      expect([...device.storage.rows]).toContainEqual([
        expect.stringMatching(/^quarantine\/.*cards\/pulse$/),
        json,
      ]);
    });

    test('the learner is told', async () => {
      const { noticeStore } = await launchStores(createDamagedDevice());

      expect(noticeStore.getState().notice?.messageKey).toBe('errors.damagedRecords');
    });
  },
);

test('a newer storage format is refused without any write', async () => {
  const device = createTestDevice();
  device.storage.rows.set('formatVersion', '2');

  const { learnerStore } = await launchStores(device);
  await learnerStore.getState().updateSettings({ theme: 'dark' });

  expect(learnerStore.getState().status).toBe('newerFormat');
  expect(device.storage.multiSet).not.toHaveBeenCalled();
});

test('a failed write leaves the data in memory unchanged and shows a notice', async () => {
  const device = createTestDevice();
  const { learnerStore, noticeStore } = await launchStores(device);
  device.storage.multiSet.mockRejectedValueOnce(new Error('SQLITE_FULL'));

  await learnerStore.getState().updateSettings({ theme: 'dark' });

  expect(learnerStore.getState().learner.settings.theme).toBe('system');
  expect(noticeStore.getState().notice?.messageKey).toBe('errors.saveFailed');
});

test('concurrent changes build on each other', async () => {
  const device = createTestDevice();
  const { updateSettings } = (await launchStores(device)).learnerStore.getState();

  await Promise.all([updateSettings({ theme: 'dark' }), updateSettings({ dailyGoalMin: 20 })]);

  expect(device.readStoredLearner().settings).toMatchObject({ theme: 'dark', dailyGoalMin: 20 });
});

test('every row loads, in batches of at most READ_BATCH_SIZE keys', async () => {
  const cards = Array.from({ length: 2 * READ_BATCH_SIZE }, (_, index) =>
    createReviewCard(`term-${index}`),
  );
  const device = createTestDevice({ cards });

  const { learnerStore } = await launchStores(device);

  const batchSizes = device.storage.multiGet.mock.calls.map(([keys]) => keys.length);
  expect(Math.max(...batchSizes)).toBe(READ_BATCH_SIZE);
  expect(learnerStore.getState().learner.cards.size).toBe(cards.length);
});

test('a rejected change is not stored by the next write, although iOS retains its rows', async () => {
  const device = createTestDevice({ cards: [createReviewCard('pulse')] });
  const { saveChange, updateSettings } = (await launchStores(device)).learnerStore.getState();
  async function retainRowsAndReject(rows: [string, string][]): Promise<void> {
    rows.forEach(([key, json]) => device.storage.rows.set(key, json));
    throw new Error('Failed to write manifest file.');
  }
  await device.storage.multiSet.withImplementation(retainRowsAndReject, () =>
    saveChange(() => ({ cards: [['pulse', null]] })),
  );

  await updateSettings({ theme: 'dark' });

  expect(device.readStoredLearner().cards.get('pulse')).toEqual(createReviewCard('pulse'));
});

test.each([`logs/${TODAY}`, 'streak', 'timingEstimates', 'settings', 'entitlement', 'searches'])(
  'a corrupt "%s" row loses no card',
  async (key) => {
    const device = createTestDevice({ cards: createDueCards(3) });
    device.storage.rows.set(key, '{"trunc');

    const { learnerStore } = await launchStores(device);

    expect([...learnerStore.getState().learner.cards.values()]).toEqual(createDueCards(3));
  },
);

test('a corrupt streak row is recalculated from the daily logs', async () => {
  const studyDates = [TODAY, YESTERDAY, '2027-01-01', '2027-01-02', '2027-01-03'];
  const device = createTestDevice({
    logs: studyDates.map((date) => createLog(date, { isStudyDay: true })),
  });
  device.storage.rows.set('streak', '{"trunc');

  const { learnerStore } = await launchStores(device);

  expect(learnerStore.getState().learner.streak).toEqual({
    current: 2,
    longest: 3,
    lastActiveDate: TODAY,
  });
});

test('with full storage a corrupt row stays under its key', async () => {
  const device = createTestDevice();
  device.storage.rows.set('cards/pulse', '{"trunc');
  device.storage.multiSet.mockRejectedValue(new Error('SQLITE_FULL'));

  await launchStores(device);

  expect(device.storage.rows.get('cards/pulse')).toBe('{"trunc');
});
