import type { LanguageCode } from '../../constants/languages';
import type { Term } from '../../types/catalog';
import { findTranslation } from '../termText';

type VariantKind = NonNullable<Term['variants']>[number]['kind'];

export type SearchFieldKind = 'term' | 'translation' | 'layTerm' | VariantKind;

/** One text by which a term can be found. */
export interface SearchField {
  term: Term;
  kind: SearchFieldKind;
  text: string;
  normalizedText: string;
  /** `normalizedText` without spaces. */
  compactText: string;
}

export interface SearchMatch {
  field: SearchField;
  /** The normalised text that was found in `field`. */
  matchedText: string;
}

/**
 * The order of a term's fields decides which one is shown when several match equally well.
 * `buildSearchIndex` sets their `normalizedText` and `compactText`.
 */
export function listSearchFields(terms: readonly Term[], language: LanguageCode): SearchField[] {
  const fields: SearchField[] = [];

  function addField(term: Term, kind: SearchFieldKind, text: string | undefined): void {
    if (text) fields.push({ term, kind, text, normalizedText: '', compactText: '' });
  }

  terms.forEach((term) => {
    addField(term, 'term', term.term);
    addField(term, 'translation', findTranslation(term, language));
    term.variants?.forEach(({ kind, text }) => addField(term, kind, text));
    addField(term, 'layTerm', term.layTerm);
  });
  return fields;
}

/** Keeps the first match of each term. */
export function removeDuplicateTerms(matches: readonly SearchMatch[]): SearchMatch[] {
  const listedTerms = new Set<Term>();
  return matches.filter(({ field: { term } }) => {
    if (listedTerms.has(term)) return false;
    listedTerms.add(term);
    return true;
  });
}
