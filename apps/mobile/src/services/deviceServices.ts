import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Services } from '../types/services';
import { createAudioPlayer } from './audioPlayer';
import { createDevice } from './device';
import { createFileExchange } from './fileExchange';
import { createFileStore } from './fileStore';
import { createHaptics } from './haptics';
import { createLifecycle } from './lifecycle';
import { createNetwork } from './network';
import { createNotifications } from './notifications';
import { createSpeech } from './speech';

export function createDeviceServices(apiUrl: string): Omit<Services, 'billing' | 'catalogClient'> {
  return {
    audioPlayer: createAudioPlayer(),
    clock: { getCurrentTime: () => new Date() },
    device: createDevice(),
    fileExchange: createFileExchange(),
    fileStore: createFileStore(),
    haptics: createHaptics(),
    lifecycle: createLifecycle(),
    network: createNetwork(apiUrl),
    notifications: createNotifications(),
    speech: createSpeech(),
    storage: AsyncStorage,
  };
}
