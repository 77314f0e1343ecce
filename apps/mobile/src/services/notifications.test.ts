import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { Reminder } from '../types/services';
import { createNotifications } from './notifications';

const mockRequests = new Map<string, { identifier: string }>();
const mockEvents: string[] = [];

jest.mock('expo-notifications', () => ({
  PermissionStatus: { UNDETERMINED: 'undetermined' },
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: async () => {
    mockEvents.push('permission');
    return { granted: true };
  },
  setNotificationChannelAsync: async () => mockEvents.push('channel'),
  getAllScheduledNotificationsAsync: async () => [...mockRequests.values()],
  cancelScheduledNotificationAsync: async (identifier: string) => mockRequests.delete(identifier),
  scheduleNotificationAsync: async (request: { identifier: string }) =>
    mockRequests.set(request.identifier, request),
}));

function createReminder(date: string, time: string): Reminder {
  return { date, triggerAt: new Date(`${date}T${time}`), title: 'Title', body: 'Body' };
}

beforeEach(() => {
  mockRequests.clear();
  mockEvents.length = 0;
});

test('replacing reminders leaves exactly the new date triggers', async () => {
  const notifications = createNotifications();

  await notifications.replaceReminders(
    [createReminder('2027-01-09', '19:00'), createReminder('2027-01-10', '19:00')],
    'Channel',
  );
  await notifications.replaceReminders([createReminder('2027-01-10', '20:00')], 'Channel');

  expect([...mockRequests.values()]).toMatchObject([
    { identifier: '2027-01-10', trigger: { type: 'date', date: new Date('2027-01-10T20:00') } },
  ]);
});

test('only Android creates a channel, before the permission request', async () => {
  await createNotifications().requestPermission('Channel');

  expect(mockEvents).toEqual(
    Platform.OS === 'android' ? ['channel', 'permission'] : ['permission'],
  );
});

test.each(['granted', 'denied', 'undetermined'])(
  'the system status %s is reported',
  async (status) => {
    jest
      .mocked(ExpoNotifications.getPermissionsAsync)
      .mockResolvedValue({
        status,
        granted: status === 'granted',
      } as ExpoNotifications.NotificationPermissionsStatus);

    expect(await createNotifications().getPermission()).toBe(status);
  },
);
