import { Platform } from 'react-native';
import { createStore } from 'zustand/vanilla';

import { emulateFontScale } from './browser/fontScale';
import { applyPhoneFrame } from './browser/phoneFrame';
import { consumeUrlOptions } from './browser/urlOptions';
import { createDevServices, type DevServices, installTestLearner } from './devServices';
import { devSettingsStore } from './devSettings';

/** The app is mounted while `services` is defined. */
export const devRuntimeStore = createStore<{ services?: DevServices }>(() => ({}));

async function applyUrlOptions(services: DevServices): Promise<void> {
  const {
    learner,
    language = 'en',
    cardStyle = 'standard',
    fontScale = 1,
    ...devSettings
  } = consumeUrlOptions();
  if (fontScale !== 1) emulateFontScale(fontScale);
  devSettingsStore.setState(devSettings);
  if (learner)
    await installTestLearner(services, learner, {
      uiLanguage: language,
      translationLanguage: language,
      cardStyle,
    });
}

export async function launchApp(): Promise<void> {
  await devSettingsStore.persist.rehydrate();
  const services = await createDevServices();
  if (Platform.OS === 'web') {
    applyPhoneFrame();
    await applyUrlOptions(services);
  }
  devRuntimeStore.setState({ services });
}

/** Unmounts the app, runs `changeStoredData`, and mounts the app again as after a restart. */
export async function relaunchApp(
  changeStoredData: (services: DevServices) => Promise<void>,
): Promise<void> {
  const { services } = devRuntimeStore.getState();
  if (!services) return;
  devRuntimeStore.setState({ services: undefined });
  try {
    await changeStoredData(services);
  } finally {
    devRuntimeStore.setState({ services });
  }
}
