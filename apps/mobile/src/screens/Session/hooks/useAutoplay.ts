import { useEffect } from 'react';

import { usePronunciation } from '../../../hooks/usePronunciation';
import { useTermMedia } from '../../../hooks/useTermMedia';
import type { Term } from '../../../types/catalog';

/** Plays the term's clip once, as soon as `isEnabled` is true and the clip is cached. */
export function useAutoplay(term: Term, isEnabled: boolean): void {
  const playPronunciation = usePronunciation();
  const { uri } = useTermMedia(term, 'audio');
  useEffect(() => {
    if (isEnabled && uri) playPronunciation(term);
  }, [isEnabled, uri, term, playPronunciation]);
}
