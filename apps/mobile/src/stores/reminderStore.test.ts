import { createDueCards, createReviewCard, LIMIT_REACHED_LOG, TODAY } from '../../test/factories';
import { launchSession, launchStores, settlePromises, submitAction } from '../../test/launchStores';
import { createTestDevice } from '../../test/testDevice';
import { getTranslator } from '../i18n/translator';

const settings = { remindersOn: true, reminderTime: '19:00' };

test('six launches and a change of time leave one reminder per date, at the new time', async () => {
  const device = createTestDevice({ settings });
  for (let launchIndex = 0; launchIndex < 5; launchIndex += 1) await launchStores(device);
  const { learnerStore } = await launchStores(device);

  await learnerStore.getState().updateSettings({ reminderTime: '20:00' });
  await settlePromises();

  expect(new Set(device.reminders.map((reminder) => reminder.date)).size).toBe(30);
  expect(device.reminders.map((reminder) => reminder.triggerAt.getHours())).toEqual(
    Array(30).fill(20),
  );
});

test('after a grade the next reminder is tomorrow, with the count due tomorrow', async () => {
  const cards = [
    ...createDueCards(2),
    createReviewCard('cough', { dueAt: '2027-01-10T21:00:00.000Z' }),
  ];
  const device = createTestDevice({
    settings,
    cards,
    logs: [LIMIT_REACHED_LOG],
    now: new Date(`${TODAY}T08:00`),
  });

  await submitAction(await launchSession(device), 'good');

  expect(device.reminders[0]).toMatchObject({
    triggerAt: new Date('2027-01-10T19:00'),
    body: '2 reviews are due',
  });
});

test('a reminder time that has passed today is skipped', async () => {
  const device = createTestDevice({ settings, now: new Date(`${TODAY}T19:30`) });

  await launchStores(device);

  expect(device.reminders[0]?.date).toBe('2027-01-10');
});

test('reminders keep their local time across a daylight saving change', async () => {
  setTimeZone('Europe/Berlin');
  const device = createTestDevice({ settings, now: new Date('2027-10-30T08:00+02:00') });

  await launchStores(device);

  expect(device.reminders[1]?.triggerAt).toEqual(new Date('2027-10-31T19:00+01:00'));
});

test('a date without due reviews has its own wording', async () => {
  const device = createTestDevice({ settings });

  await launchStores(device);

  expect(device.reminders[0]?.body).toMatch(/^No reviews today/);
});

test('reminders follow a change of the interface language', async () => {
  const device = createTestDevice({ settings });
  const { learnerStore } = await launchStores(device);

  await learnerStore.getState().updateSettings({ uiLanguage: 'de' });
  await settlePromises();

  expect(device.reminders[0]?.title).toBe(getTranslator('de')('reminders.title'));
});

test('turning reminders off cancels them', async () => {
  const device = createTestDevice({ settings });
  const { learnerStore } = await launchStores(device);

  await learnerStore.getState().updateSettings({ remindersOn: false });
  await settlePromises();

  expect(device.reminders).toEqual([]);
});

test('a permission granted in the system settings schedules reminders on foreground', async () => {
  const device = createTestDevice({ settings, permission: 'denied' });
  await launchStores(device);

  device.setForeground(false);
  device.permission = 'granted';
  device.setForeground(true);
  await settlePromises();

  expect(device.reminders).toHaveLength(30);
});

test('a failed permission query at launch keeps the scheduled reminders', async () => {
  const device = createTestDevice({ settings });
  await launchStores(device);
  device.services.notifications.getPermission = () => Promise.reject(new Error('No activity'));

  await launchStores(device);

  expect(device.reminders).toHaveLength(30);
});
