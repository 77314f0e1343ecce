import * as ExpoSpeech from 'expo-speech';
import { Platform } from 'react-native';

import type { Speech } from '../types/services';

const SPEECH_RATE = 0.92;

/** On Android, expo-speech passes `language` to `Locale(String)`, which does not parse a region. */
async function findVoiceId(locale: string): Promise<string | undefined> {
  if (Platform.OS !== 'android') return undefined;
  const voices = await ExpoSpeech.getAvailableVoicesAsync().catch(() => []);
  return voices.find(
    ({ language, identifier }) => language === locale && !identifier.endsWith('-network'),
  )?.identifier;
}

export function createSpeech(): Speech {
  let requestCount = 0;
  return {
    async speakText(text, locale) {
      requestCount += 1;
      const requestNumber = requestCount;
      const [voice] = await Promise.all([findVoiceId(locale), ExpoSpeech.stop()]);
      if (requestNumber !== requestCount) return;
      await new Promise<void>((resolve, reject) => {
        ExpoSpeech.speak(text, {
          language: locale,
          voice,
          rate: SPEECH_RATE,
          // expo-audio deactivates the app's iOS audio session 100 ms after a clip is paused.
          useApplicationAudioSession: false,
          onDone: resolve,
          onStopped: resolve,
          onError: reject,
        });
      });
    },
    stopSpeaking() {
      requestCount += 1;
      void ExpoSpeech.stop();
    },
  };
}
