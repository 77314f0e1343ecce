import { useCallback, useEffect, useRef, useState } from 'react';

import { useServices } from '../../../context/AppContext';
import { useLearnerStore } from '../../../context/storeHooks';
import { isSearchableQuery } from '../../../domain/search/normalizeText';
import { addRecentSearch } from '../../../domain/search/recentSearches';

const SAVE_DELAY_MS = 1000;

export interface SearchQuery {
  query: string;
  /** Sets the query, and saves it if it is still unchanged after `SAVE_DELAY_MS`. */
  changeQuery: (query: string) => void;
  /** Saves the current query to the recent searches at once. */
  saveQuery: () => void;
}

export function useSearchQuery(): SearchQuery {
  const { clock, device } = useServices();
  const saveChange = useLearnerStore((state) => state.saveChange);
  const [query, setQuery] = useState('');
  // The callbacks read the query from a ref, so that a keystroke does not change their identity.
  const queryRef = useRef(query);
  const typedEntryIdsRef = useRef<string[]>([]);
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  useEffect(() => () => clearTimeout(timerRef.current), []);

  const saveQuery = useCallback(() => {
    clearTimeout(timerRef.current);
    if (!isSearchableQuery(queryRef.current)) return;
    const entry = {
      id: device.createUuid(),
      query: queryRef.current.trim(),
      at: clock.getCurrentTime().toISOString(),
    };
    const typedEntryIds = typedEntryIdsRef.current;
    typedEntryIdsRef.current = [...typedEntryIds, entry.id];
    void saveChange(({ searches }) => ({
      searches: addRecentSearch(searches, entry, typedEntryIds),
    }));
  }, [clock, device, saveChange]);

  const changeQuery = useCallback(
    (newQuery: string) => {
      setQuery(newQuery);
      queryRef.current = newQuery;
      if (newQuery === '') typedEntryIdsRef.current = [];
      clearTimeout(timerRef.current);
      timerRef.current = setTimeout(saveQuery, SAVE_DELAY_MS);
    },
    [saveQuery],
  );

  return { query, changeQuery, saveQuery };
}
