import { NOW } from '../../../test/factories';
import type { SearchEntry } from '../../types/learner';
import { addRecentSearch } from './recentSearches';

function createEntry(query: string): SearchEntry {
  return { id: query, query, at: NOW.toISOString() };
}

function addQuery(queries: string[], newQuery: string, typedQueries: string[] = []): string[] {
  const entries = addRecentSearch(queries.map(createEntry), createEntry(newQuery), typedQueries);
  return entries.map(({ query }) => query);
}

test('replaces an entry that is equal after normalisation', () => {
  expect(addQuery(['rash', 'Náusea'], 'nausea')).toEqual(['nausea', 'rash']);
});

test('replaces the prefixes saved while the query was typed', () => {
  expect(addQuery(['tach', 'tack', 'ta'], 'tachy', ['ta', 'tack', 'tach'])).toEqual([
    'tachy',
    'tack',
  ]);
});

test('keeps a prefix that was a separate search', () => {
  expect(addQuery(['pain'], 'painkiller')).toEqual(['painkiller', 'pain']);
});

test('keeps the latest 20 entries', () => {
  const queries = Array.from({ length: 20 }, (_, index) => `query ${index}`);

  expect(addQuery(queries, 'rash')).toEqual(['rash', ...queries.slice(0, 19)]);
});
