import { useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { useServices } from '../../../context/AppContext';
import { useLearnerStore } from '../../../context/storeHooks';
import { isSearchableQuery } from '../../../domain/search/normalizeText';
import { addRecentSearch } from '../../../domain/search/recentSearches';

const SAVE_DELAY_MS = 1000;

interface SearchQuery {
  query: string;
  /** Sets a typed query, and saves it if it is still unchanged after `SAVE_DELAY_MS`. */
  changeQuery: (query: string) => void;
  /** Saves the current query and dismisses the keyboard. */
  submitQuery: () => void;
  /** Sets and submits a query that was not typed. */
  selectQuery: (query: string) => void;
}

export function useSearchQuery(): SearchQuery {
  const { clock, device } = useServices();
  const saveChange = useLearnerStore((state) => state.saveChange);
  const [query, setQuery] = useState('');
  const typedEntryIdsRef = useRef<string[]>([]);
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  useEffect(() => () => clearTimeout(timerRef.current), []);

  function saveQuery(text: string): void {
    clearTimeout(timerRef.current);
    if (!isSearchableQuery(text)) return;
    const entry = {
      id: device.createUuid(),
      query: text.trim(),
      at: clock.getCurrentTime().toISOString(),
    };
    const typedEntryIds = typedEntryIdsRef.current;
    typedEntryIdsRef.current = [...typedEntryIds, entry.id];
    void saveChange(({ searches }) => ({
      searches: addRecentSearch(searches, entry, typedEntryIds),
    }));
  }

  return {
    query,
    changeQuery(text) {
      if (text === '') typedEntryIdsRef.current = [];
      setQuery(text);
      clearTimeout(timerRef.current);
      timerRef.current = setTimeout(() => saveQuery(text), SAVE_DELAY_MS);
    },
    submitQuery() {
      saveQuery(query);
      Keyboard.dismiss();
    },
    selectQuery(text) {
      typedEntryIdsRef.current = [];
      setQuery(text);
      saveQuery(text);
      Keyboard.dismiss();
    },
  };
}
