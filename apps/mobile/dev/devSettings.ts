import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

import { BILLING_OUTCOMES } from './standIns/fakeBilling';

export const DEV_SETTINGS_KEY = 'dev/settings';

export const devSettingsSchema = z.object({
  catalog: z.enum(['normal', 'delay', '500', 'offline']),
  billing: z.enum(BILLING_OUTCOMES),
  notifications: z.enum(['allow', 'deny']),
  storage: z.enum(['normal', 'full', 'unreadable']),
  dayOffset: z.coerce.number().int(),
});

export type DevSettings = z.infer<typeof devSettingsSchema>;

const DEFAULT_DEV_SETTINGS: DevSettings = {
  catalog: 'normal',
  billing: 'succeed',
  notifications: 'allow',
  storage: 'normal',
  dayOffset: 0,
};

export const devSettingsStore = createStore<DevSettings>()(
  persist(() => DEFAULT_DEV_SETTINGS, {
    name: DEV_SETTINGS_KEY,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);
