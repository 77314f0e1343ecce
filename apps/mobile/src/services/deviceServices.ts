import AsyncStorage from '@react-native-async-storage/async-storage';
import { fetch } from 'expo/fetch';

import type { Services } from '../types/services';
import { createAudioPlayer } from './audioPlayer';
import { createCatalogClient } from './catalogClient';
import { createDevice } from './device';
import { createFileExchange } from './fileExchange';
import { createFileStore } from './fileStore';
import { createHaptics } from './haptics';
import { createLifecycle } from './lifecycle';
import { createNetwork } from './network';
import { createNotifications } from './notifications';
import { createSpeech } from './speech';

export function createDeviceServices(apiUrl: string): Omit<Services, 'billing'> {
  return {
    audioPlayer: createAudioPlayer(),
    catalogClient: createCatalogClient(apiUrl, fetch),
    clock: { getCurrentTime: () => new Date() },
    device: createDevice(),
    fileExchange: createFileExchange(),
    fileStore: createFileStore(),
    haptics: createHaptics(),
    lifecycle: createLifecycle(),
    network: createNetwork(),
    notifications: createNotifications(),
    speech: createSpeech(),
    storage: AsyncStorage,
  };
}
