import type { SearchEntry } from '../../types/learner';
import { normalizeText } from './normalizeText';

const MAXIMUM_RECENT_SEARCH_COUNT = 20;

/**
 * Prepends `newEntry`. It replaces an equal entry, and those of its prefixes that are in
 * `typedEntryIds`: the entries saved since the search field was last empty.
 */
export function addRecentSearch(
  entries: readonly SearchEntry[],
  newEntry: SearchEntry,
  typedEntryIds: readonly string[],
): SearchEntry[] {
  const newQuery = normalizeText(newEntry.query);
  const remainingEntries = entries.filter((entry) => {
    const query = normalizeText(entry.query);
    return typedEntryIds.includes(entry.id) ? !newQuery.startsWith(query) : query !== newQuery;
  });
  return [newEntry, ...remainingEntries].slice(0, MAXIMUM_RECENT_SEARCH_COUNT);
}
