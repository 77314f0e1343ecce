import { hash } from 'node:crypto';

import {
  type BillingOutcome,
  createFakeBilling,
  type FakeBilling,
} from '../dev/standIns/fakeBilling';
import { createLearnerData } from '../src/domain/learnerData';
import { decodeRows, encodeChange } from '../src/domain/storageRows';
import { createCatalogClient } from '../src/services/catalogClient';
import type { LearnerData } from '../src/types/learner';
import type {
  NotificationPermission,
  Reminder,
  Services,
  Unsubscribe,
} from '../src/types/services';
import { CATALOG, type ContextOptions, createLearnerChange, NOW } from './factories';
import { API_URL, createFakeServer, type FakeServer } from './fakes/fakeServer';
import { createMemoryFileStore, type MemoryFileStore } from './fakes/memoryFileStore';
import { createMemoryStorage, type MemoryStorage } from './fakes/memoryStorage';

export interface TestDeviceOptions extends ContextOptions {
  /** True for empty storage, which leads to onboarding. */
  isFreshInstall?: boolean;
  permission?: NotificationPermission;
  billingOutcome?: BillingOutcome;
  languageCodes?: string[];
  isOnline?: boolean;
}

/** A phone in memory. It outlives a restart of the app. */
export interface TestDevice {
  services: Services;
  server: FakeServer;
  storage: MemoryStorage;
  fileStore: MemoryFileStore;
  billing: FakeBilling;
  billingOutcome: BillingOutcome;
  permission: NotificationPermission;
  reminders: Reminder[];
  setOnline(isOnline: boolean): void;
  setForeground(isForeground: boolean): void;
  tapNotification(): void;
  readStoredLearner(): LearnerData;
}

function createEmitter<Value>(): {
  subscribe: (listener: (value: Value) => void) => Unsubscribe;
  emit: (value: Value) => void;
} {
  const listeners = new Set<(value: Value) => void>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emit: (value) => listeners.forEach((listener) => listener(value)),
  };
}

/** Also installs Jest's fake timers, which drive the device's clock. */
export function createTestDevice(options: TestDeviceOptions = {}): TestDevice {
  const {
    catalog = CATALOG,
    now = NOW,
    permission = 'granted',
    billingOutcome = 'succeed',
    languageCodes = ['en'],
    isOnline = true,
  } = options;
  jest.useFakeTimers({ now });

  const [network, lifecycle, notificationTaps] = [
    createEmitter<boolean>(),
    createEmitter<boolean>(),
    createEmitter<void>(),
  ];
  const clock = { getCurrentTime: () => new Date() };
  const server = createFakeServer(catalog);
  const storage = createMemoryStorage(
    options.isFreshInstall ? [] : encodeChange(createLearnerChange(options)),
  );
  const fileStore = createMemoryFileStore();
  const billing = createFakeBilling({
    clock,
    getOutcome: () => testDevice.billingOutcome,
    ownedProductType: options.isPremium ? 'yearly' : undefined,
  });
  let uuidCount = 0;
  server.isReachable = isOnline;

  const testDevice: TestDevice = {
    server,
    storage,
    fileStore,
    billing,
    billingOutcome,
    permission,
    reminders: [],
    setOnline(isNowOnline) {
      server.isReachable = isNowOnline;
      network.emit(isNowOnline);
    },
    setForeground: lifecycle.emit,
    tapNotification: notificationTaps.emit,
    readStoredLearner: () => decodeRows(storage.rows, createLearnerData('en')).learner,
    services: {
      clock,
      storage,
      fileStore,
      billing,
      lifecycle,
      catalogClient: createCatalogClient(API_URL, server.fetch),
      audioPlayer: { playClip: jest.fn(async () => undefined), stopPlayback: jest.fn() },
      speech: { speakText: jest.fn(async () => undefined), stopSpeaking: jest.fn() },
      haptics: { playFeedback: jest.fn() },
      fileExchange: {
        shareTextFile: jest.fn(async () => undefined),
        pickFile: jest.fn(async () => undefined),
      },
      network: {
        subscribe(listener) {
          listener(server.isReachable);
          return network.subscribe(listener);
        },
      },
      notifications: {
        getPermission: async () => testDevice.permission,
        requestPermission: jest.fn(async () => testDevice.permission),
        replaceReminders: async (reminders) => void (testDevice.reminders = reminders),
        subscribeToTaps: notificationTaps.subscribe,
      },
      device: {
        getLanguageCodes: () => languageCodes,
        createUuid: () => `uuid-${(uuidCount += 1)}`,
        computeChecksum: async (text) => hash('sha256', text),
        keepScreenAwake: jest.fn(() => jest.fn()),
        openSystemSettings: jest.fn(async () => undefined),
        openUrl: jest.fn(async () => undefined),
        hideSplashScreen: jest.fn(),
        applyTheme: jest.fn(),
        moveScreenReaderFocus: jest.fn(),
      },
    },
  };
  return testDevice;
}
