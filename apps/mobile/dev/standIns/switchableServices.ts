import dayjs from 'dayjs';
import { fetch } from 'expo/fetch';

import type { Fetch } from '../../src/services/httpDownload';
import type {
  Clock,
  KeyValueStorage,
  Lifecycle,
  Network,
  Notifications,
} from '../../src/types/services';
import { devSettingsStore } from '../devSettings';

const RESPONSE_DELAY_MS = 4000;

const { getState: getDevSettings } = devSettingsStore;

export const switchableClock: Clock = {
  getCurrentTime: () => dayjs().add(getDevSettings().dayOffset, 'day').toDate(),
};

export const fetchWithFaults: Fetch = async (url, options) => {
  const { catalog } = getDevSettings();
  if (catalog === 'offline') throw new TypeError('Network request failed');
  if (catalog === '500') return { ok: false, status: 500, body: null };
  if (catalog === 'delay') await new Promise((resolve) => setTimeout(resolve, RESPONSE_DELAY_MS));
  return fetch(url, options);
};

export function createSwitchableNetwork(network: Network): Network {
  return {
    subscribe(listener) {
      let isDeviceOnline = true;
      const notifyListener = (): void =>
        listener(isDeviceOnline && getDevSettings().catalog !== 'offline');
      const unsubscribeFromSettings = devSettingsStore.subscribe(notifyListener);
      const unsubscribeFromDevice = network.subscribe((isOnline) => {
        isDeviceOnline = isOnline;
        notifyListener();
      });
      notifyListener();
      return () => {
        unsubscribeFromSettings();
        unsubscribeFromDevice();
      };
    },
  };
}

/** Reports each change of the dev settings as a return from the background, so the app refreshes. */
export function createSwitchableLifecycle(lifecycle: Lifecycle): Lifecycle {
  return {
    subscribe(listener) {
      const subscriptions = [
        lifecycle.subscribe(listener),
        devSettingsStore.subscribe(() => {
          listener(false);
          listener(true);
        }),
      ];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
  };
}

export function createSwitchableNotifications(notifications: Notifications): Notifications {
  const isDenied = (): boolean => getDevSettings().notifications === 'deny';
  return {
    ...notifications,
    getPermission: async () => (isDenied() ? 'denied' : notifications.getPermission()),
    requestPermission: async (channelName) =>
      isDenied() ? 'denied' : notifications.requestPermission(channelName),
  };
}

export function createSwitchableStorage(storage: KeyValueStorage): KeyValueStorage {
  return {
    async getAllKeys() {
      if (getDevSettings().storage === 'unreadable')
        throw new Error('SQLITE_IOERR: disk I/O error');
      return storage.getAllKeys();
    },
    multiGet: (keys) => storage.multiGet(keys),
    multiRemove: (keys) => storage.multiRemove(keys),
    async multiSet(rows) {
      if (getDevSettings().storage === 'full')
        throw new Error('SQLITE_FULL: database or disk is full');
      await storage.multiSet(rows);
    },
  };
}
