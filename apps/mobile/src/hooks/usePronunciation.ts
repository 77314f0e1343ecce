import { useCallback } from 'react';

import { useServices } from '../context/AppContext';
import { useMediaStore, useNoticeStore } from '../context/storeHooks';
import { getMediaReference } from '../domain/mediaReferences';
import type { Term } from '../types/catalog';

type PlayPronunciation = (term: Term, playbackRate?: number) => void;

/** Returns a function that plays a term's clip. It does nothing when the clip is not cached. */
export function usePronunciation(): PlayPronunciation {
  const { audioPlayer, speech } = useServices();
  const getEntry = useMediaStore((state) => state.getEntry);
  const showNotice = useNoticeStore((state) => state.showNotice);

  return useCallback(
    (term, playbackRate = 1) => {
      const { uri } = getEntry(getMediaReference(term, 'audio'));
      if (!uri) return;
      speech.stopSpeaking();
      audioPlayer
        .playClip(uri, playbackRate)
        .catch(() => showNotice({ messageKey: 'errors.playbackFailed', tone: 'danger' }));
    },
    [audioPlayer, speech, getEntry, showNotice],
  );
}
