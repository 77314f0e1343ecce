import { useEffect } from 'react';

import { useServices } from '../context/AppContext';
import { useNoticeStore, useSetting } from '../context/storeHooks';

/** Returns a function that speaks `text` and resolves when speech ends. Unmounting stops it. */
export function useReadAloud(): (text: string) => Promise<void> {
  const { speech, audioPlayer } = useServices();
  const speechAccent = useSetting('speechAccent');
  const showNotice = useNoticeStore((state) => state.showNotice);

  useEffect(() => () => speech.stopSpeaking(), [speech]);

  return (text) => {
    audioPlayer.stopPlayback();
    return speech
      .speakText(text, speechAccent)
      .catch(() => showNotice({ messageKey: 'errors.speechFailed', tone: 'danger' }));
  };
}
