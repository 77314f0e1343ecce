import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { useStores } from '../../../context/AppContext';

/** A measurement lists every cached file, so it waits until a series of downloads has ended. */
const MEASUREMENT_DEBOUNCE_MS = 250;

/** Returns the size in bytes. It is measured on focus and after changes while focused. */
export function useMediaCacheSize(): number | 'measuring' | 'failed' {
  const { mediaStore } = useStores();
  const [size, setSize] = useState<number | 'measuring' | 'failed'>('measuring');

  useFocusEffect(
    useCallback(() => {
      let debounceTimer: ReturnType<typeof setTimeout> | undefined;

      function measureSize(): void {
        mediaStore
          .getState()
          .measureCacheBytes()
          .then(setSize, () => setSize('failed'));
      }

      measureSize();
      const unsubscribe = mediaStore.subscribe(() => {
        clearTimeout(debounceTimer);
        debounceTimer = setTimeout(measureSize, MEASUREMENT_DEBOUNCE_MS);
      });
      return () => {
        clearTimeout(debounceTimer);
        unsubscribe();
      };
    }, [mediaStore]),
  );

  return size;
}
