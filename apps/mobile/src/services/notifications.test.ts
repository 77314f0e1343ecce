import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { Reminder } from '../types/services';
import { createNotifications } from './notifications';

const mockRequests = new Map<string, { identifier: string }>();
const mockEvents: string[] = [];

jest.mock('expo-notifications', () => ({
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

function setSystemPermission(permission: { status: string; canAskAgain: boolean }): void {
  jest.mocked(ExpoNotifications.getPermissionsAsync).mockResolvedValue({
    ...permission,
    granted: permission.status === 'granted',
  } as ExpoNotifications.NotificationPermissionsStatus);
}

test.each([
  ['granted', true, 'granted'],
  ['undetermined', true, 'undetermined'],
  ['denied', true, 'undetermined'],
  ['denied', false, 'denied'],
])(
  'before a request, status %s with canAskAgain %s is reported as %s',
  async (status, canAskAgain, expected) => {
    setSystemPermission({ status, canAskAgain });

    expect(await createNotifications().getPermission()).toBe(expected);
  },
);

test('after a request, a refusal is reported as denied although Android can ask again', async () => {
  const notifications = createNotifications();
  await notifications.requestPermission('Channel');
  setSystemPermission({ status: 'denied', canAskAgain: true });

  expect(await notifications.getPermission()).toBe('denied');
});
