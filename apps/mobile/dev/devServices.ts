import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { fetch } from 'expo/fetch';
import { Platform } from 'react-native';

import { indexCatalog } from '../src/domain/catalogIndex';
import { createLearnerData } from '../src/domain/learnerData';
import { MEDIA_DIRECTORY } from '../src/domain/mediaReferences';
import { createCatalogClient } from '../src/services/catalogClient';
import { createDeviceServices } from '../src/services/deviceServices';
import { CATALOG_CACHE_PATH, writeCachedCatalog } from '../src/stores/catalogCache';
import { readLearnerData, writeLearnerChange } from '../src/stores/learnerStorage';
import type { Settings } from '../src/types/learner';
import type { Services } from '../src/types/services';
import { createBrowserServices } from './browser/browserServices';
import { DEV_SETTINGS_KEY, devSettingsStore } from './devSettings';
import { createFakeBilling, type FakeBilling } from './standIns/fakeBilling';
import {
  createSwitchableLifecycle,
  createSwitchableNetwork,
  createSwitchableNotifications,
  createSwitchableStorage,
  fetchWithFaults,
  switchableClock,
} from './standIns/switchableServices';
import { createTestLearner, type TestLearnerName } from './testLearners';

const DEFAULT_API_PORT = '8000';

export interface DevServices extends Services {
  billing: FakeBilling;
}

/** The API runs on the same host as the bundler. */
function getApiUrl(): string {
  const hostname =
    Platform.OS === 'web' ? location.hostname : Constants.expoConfig?.hostUri?.split(':')[0];
  return `http://${hostname}:${process.env.EXPO_PUBLIC_API_PORT ?? DEFAULT_API_PORT}`;
}

export async function createDevServices(): Promise<DevServices> {
  const apiUrl = getApiUrl();
  const deviceServices = createDeviceServices(apiUrl);
  const services = {
    ...deviceServices,
    ...(Platform.OS === 'web' && (await createBrowserServices(deviceServices.device))),
  };
  // The fake store starts from the cached entitlement, so that a test purchase survives a reload.
  const { learner } = await readLearnerData(AsyncStorage, createLearnerData('en'), new Date());

  return {
    ...services,
    billing: createFakeBilling({
      clock: switchableClock,
      getOutcome: () => devSettingsStore.getState().billing,
      ownedProductType: learner.entitlement.productType,
    }),
    catalogClient: createCatalogClient(apiUrl, fetchWithFaults),
    clock: switchableClock,
    lifecycle: createSwitchableLifecycle(services.lifecycle),
    network: createSwitchableNetwork(services.network),
    notifications: createSwitchableNotifications(services.notifications),
    storage: createSwitchableStorage(services.storage),
  };
}

async function deleteLearnerRows(): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key !== DEV_SETTINGS_KEY));
}

/** Call only while the app is unmounted. */
export async function simulateFreshInstall({ fileStore, billing }: DevServices): Promise<void> {
  await Promise.all([
    deleteLearnerRows(),
    fileStore.deletePath(CATALOG_CACHE_PATH),
    fileStore.deletePath(MEDIA_DIRECTORY),
  ]);
  billing.setOwnedProduct(undefined);
}

/** Call only while the app is unmounted. */
export async function installTestLearner(
  { fileStore, device, billing, clock }: DevServices,
  name: TestLearnerName,
  settings: Partial<Settings>,
): Promise<void> {
  const catalog = await createCatalogClient(getApiUrl(), fetch).fetchCatalog();
  const change = createTestLearner(name, indexCatalog(catalog), clock.getCurrentTime(), settings);
  await writeCachedCatalog({ fileStore, device }, catalog);
  await deleteLearnerRows();
  await writeLearnerChange(AsyncStorage, change);
  billing.setOwnedProduct(change.entitlement?.productType);
}
