import * as ExpoSpeech from 'expo-speech';

import type { Speech } from '../types/services';

const SPEECH_RATE = 0.92;

export function createSpeech(): Speech {
  return {
    async speakText(text, locale) {
      await ExpoSpeech.stop();
      await new Promise<void>((resolve, reject) => {
        ExpoSpeech.speak(text, {
          language: locale,
          rate: SPEECH_RATE,
          onDone: resolve,
          onStopped: resolve,
          onError: reject,
        });
      });
    },
    stopSpeaking() {
      void ExpoSpeech.stop();
    },
  };
}
