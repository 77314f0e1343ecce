import type { LanguageCode } from '../../constants/languages';
import type { Term } from '../../types/catalog';
import { findTranslation } from '../termText';
import { normalizeText, removeSpaces } from './normalizeText';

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

/** The order of the fields decides which one is shown when several match equally well. */
export function listSearchFields(term: Term, language: LanguageCode): SearchField[] {
  const fields: SearchField[] = [];

  function addField(kind: SearchFieldKind, text: string | undefined): void {
    if (!text) return;
    const normalizedText = normalizeText(text);
    fields.push({ term, kind, text, normalizedText, compactText: removeSpaces(normalizedText) });
  }

  addField('term', term.term);
  addField('translation', findTranslation(term, language));
  term.variants?.forEach(({ kind, text }) => addField(kind, text));
  addField('layTerm', term.layTerm);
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
