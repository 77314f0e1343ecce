import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { NotificationPermission, Notifications } from '../types/services';

const CHANNEL_ID = 'reminders';

/** Ignores `status`, which Android 13 reports as `denied` before the first request. */
function toPermission(
  { granted, canAskAgain }: ExpoNotifications.NotificationPermissionsStatus,
  wasRequested: boolean,
): NotificationPermission {
  if (granted) return 'granted';
  return canAskAgain && !wasRequested ? 'undetermined' : 'denied';
}

/** Android 13 shows the permission prompt only after a channel exists. */
async function createChannel(name: string): Promise<void> {
  if (Platform.OS !== 'android') return;
  await ExpoNotifications.setNotificationChannelAsync(CHANNEL_ID, {
    name,
    importance: ExpoNotifications.AndroidImportance.DEFAULT,
  });
}

export function createNotifications(): Notifications {
  let wasRequested = false;
  return {
    async getPermission() {
      return toPermission(await ExpoNotifications.getPermissionsAsync(), wasRequested);
    },
    async requestPermission(channelName) {
      await createChannel(channelName);
      wasRequested = true;
      return toPermission(await ExpoNotifications.requestPermissionsAsync(), wasRequested);
    },
    async replaceReminders(reminders, channelName) {
      await createChannel(channelName);
      // Scheduling replaces a notification with the same identifier, so only obsolete dates are
      // cancelled and a suspension of the app midway leaves the other reminders scheduled.
      const dates = new Set(reminders.map((reminder) => reminder.date));
      const pendingRequests = await ExpoNotifications.getAllScheduledNotificationsAsync();
      await Promise.all([
        ...pendingRequests
          .filter(({ identifier }) => !dates.has(identifier))
          .map(({ identifier }) => ExpoNotifications.cancelScheduledNotificationAsync(identifier)),
        ...reminders.map(({ date, triggerAt, title, body }) =>
          ExpoNotifications.scheduleNotificationAsync({
            identifier: date,
            content: { title, body },
            trigger: {
              type: ExpoNotifications.SchedulableTriggerInputTypes.DATE,
              date: triggerAt,
              channelId: CHANNEL_ID,
            },
          }),
        ),
      ]);
    },
    subscribeToTaps(listener) {
      const subscription = ExpoNotifications.addNotificationResponseReceivedListener(() =>
        listener(),
      );
      return () => subscription.remove();
    },
  };
}
