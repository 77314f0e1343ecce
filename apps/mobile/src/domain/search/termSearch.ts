import { findNearSpellings } from './nearSpellings';
import { isSearchableQuery, normalizeText, removeSpaces } from './normalizeText';
import {
  removeDuplicateTerms,
  type SearchField,
  type SearchFieldKind,
  type SearchMatch,
} from './searchFields';
import { findFields, type SearchIndex } from './searchIndex';

const EXAMPLE_FIELD_KINDS: SearchFieldKind[] = ['abbreviation', 'us', 'layTerm', 'translation'];
const MAXIMUM_EXAMPLE_LENGTH = 18;

export interface SearchResult {
  status: 'tooShort' | 'matched' | 'nearSpellings' | 'noMatch';
  matches: SearchMatch[];
}

function findMatches(index: SearchIndex, normalizedQuery: string): SearchMatch[] {
  const compactQuery = removeSpaces(normalizedQuery);
  const wordPrefix = ` ${normalizedQuery}`;
  const exactMatches: SearchMatch[] = [];
  const prefixMatches: SearchMatch[] = [];
  const wordPrefixMatches: SearchMatch[] = [];
  const substringMatches: SearchMatch[] = [];
  const compactPrefixMatches: SearchMatch[] = [];

  findFields(index, compactQuery).forEach((field) => {
    const { normalizedText, compactText } = field;
    const match = { field, matchedText: normalizedQuery };
    if (compactText === compactQuery) exactMatches.push(match);
    else if (normalizedText.startsWith(normalizedQuery)) prefixMatches.push(match);
    else if (normalizedText.includes(wordPrefix)) wordPrefixMatches.push(match);
    else if (normalizedText.includes(normalizedQuery)) substringMatches.push(match);
    else if (compactText.startsWith(compactQuery)) compactPrefixMatches.push(match);
  });

  // A prefix with different spacing is only a fallback: "ache" also starts "a chest infection".
  const matches = exactMatches.concat(prefixMatches, wordPrefixMatches, substringMatches);
  return removeDuplicateTerms(matches.length > 0 ? matches : compactPrefixMatches);
}

export function searchTerms(index: SearchIndex, query: string): SearchResult {
  if (!isSearchableQuery(query)) return { status: 'tooShort', matches: [] };
  const normalizedQuery = normalizeText(query);
  const matches = findMatches(index, normalizedQuery);
  if (matches.length > 0) return { status: 'matched', matches };
  const suggestions = findNearSpellings(index, removeSpaces(normalizedQuery));
  return { status: suggestions.length > 0 ? 'nearSpellings' : 'noMatch', matches: suggestions };
}

/** Lists one short field of each kind by which a term can be found besides its own spelling. */
export function listExampleFields({ fields }: SearchIndex): SearchField[] {
  return EXAMPLE_FIELD_KINDS.flatMap(
    (kind) =>
      fields.find((field) => field.kind === kind && field.text.length <= MAXIMUM_EXAMPLE_LENGTH) ??
      [],
  );
}
