import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getLocales } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { AccessibilityInfo, Appearance, Linking } from 'react-native';

import type { Device } from '../types/services';

/** Android before version 15 reports Indonesian under its former ISO 639 code. */
const FORMER_INDONESIAN_CODE = 'in';

export function createDevice(): Device {
  void SplashScreen.preventAutoHideAsync();
  return {
    getLanguageCodes: () =>
      getLocales().flatMap(({ languageCode }) =>
        languageCode === FORMER_INDONESIAN_CODE ? 'id' : (languageCode ?? []),
      ),
    createUuid: () => randomUUID(),
    computeChecksum: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
    keepScreenAwake() {
      const tag = randomUUID();
      // Both calls reject while Android has no current activity; the screen lock is optional.
      const activation = activateKeepAwakeAsync(tag).catch(() => undefined);
      return () => void activation.then(() => deactivateKeepAwake(tag)).catch(() => undefined);
    },
    openSystemSettings: () => Linking.openSettings(),
    openUrl: (url) => Linking.openURL(url),
    hideSplashScreen: () => SplashScreen.hide(),
    applyTheme(preference, backgroundColor) {
      Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference);
      // Rejects while Android has no current activity.
      setBackgroundColorAsync(backgroundColor).catch(() => undefined);
    },
    moveScreenReaderFocus: (element) => AccessibilityInfo.sendAccessibilityEvent(element, 'focus'),
  };
}
