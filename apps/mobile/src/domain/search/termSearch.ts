import type { LanguageCode } from '../../constants/languages';
import type { Term } from '../../types/catalog';
import { findNearSpellings } from './nearSpellings';
import { isSearchableQuery, normalizeText, removeSpaces } from './normalizeText';
import {
  listSearchFields,
  removeDuplicateTerms,
  type SearchField,
  type SearchFieldKind,
  type SearchMatch,
} from './searchFields';
import { buildVocabulary, type Vocabulary } from './vocabulary';

const EXAMPLE_FIELD_KINDS: SearchFieldKind[] = ['abbreviation', 'us', 'layTerm', 'translation'];
const MAXIMUM_EXAMPLE_LENGTH = 18;

export interface SearchIndex {
  /** Sorted by the `frequencyRank` of their terms, so that results need no sorting. */
  fields: readonly SearchField[];
  vocabulary: Vocabulary;
}

export interface SearchResult {
  status: 'tooShort' | 'matched' | 'nearSpellings' | 'noMatch';
  matches: SearchMatch[];
}

export function buildSearchIndex(terms: readonly Term[], language: LanguageCode): SearchIndex {
  const fields = [...terms]
    .sort((first, second) => first.frequencyRank - second.frequencyRank)
    .flatMap((term) => listSearchFields(term, language));
  return { fields, vocabulary: buildVocabulary(fields) };
}

function findMatches(fields: readonly SearchField[], normalizedQuery: string): SearchMatch[] {
  const compactQuery = removeSpaces(normalizedQuery);
  const wordPrefix = ` ${normalizedQuery}`;
  const exactMatches: SearchMatch[] = [];
  const prefixMatches: SearchMatch[] = [];
  const wordPrefixMatches: SearchMatch[] = [];
  const substringMatches: SearchMatch[] = [];
  const compactPrefixMatches: SearchMatch[] = [];

  fields.forEach((field) => {
    if (!field.compactText.includes(compactQuery)) return;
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

export function searchTerms({ fields, vocabulary }: SearchIndex, query: string): SearchResult {
  if (!isSearchableQuery(query)) return { status: 'tooShort', matches: [] };
  const normalizedQuery = normalizeText(query);
  const matches = findMatches(fields, normalizedQuery);
  if (matches.length > 0) return { status: 'matched', matches };
  const suggestions = findNearSpellings(vocabulary, removeSpaces(normalizedQuery));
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
