import type { LanguageCode } from '../../constants/languages';
import type { Term } from '../../types/catalog';
import { normalizeLines, removeSpaces, replaceLineBreaks } from './normalizeText';
import { listSearchFields, type SearchField } from './searchFields';
import { findTextOffsets, type TextList } from './textList';

export interface SearchIndex {
  /** Sorted by the `frequencyRank` of their terms, so that results need no sorting. */
  fields: readonly SearchField[];
  /** The `compactText` of each field. */
  fieldTexts: TextList;
  /** Keyed by the offset in `fieldTexts`. */
  fieldsByOffset: ReadonlyMap<number, SearchField>;
  /** Each distinct `compactText`, followed by each other distinct word. */
  vocabulary: TextList;
}

export function buildSearchIndex(terms: readonly Term[], language: LanguageCode): SearchIndex {
  const fields = listSearchFields(
    [...terms].sort((first, second) => first.frequencyRank - second.frequencyRank),
    language,
  );
  // Without a JIT, one string operation on all the fields is faster than one call per field.
  const lines = normalizeLines(fields.map(({ text }) => replaceLineBreaks(text)).join('\n'));
  const compactLines = removeSpaces(lines);
  const normalizedTexts = lines.split('\n');
  const compactTexts = compactLines.split('\n');
  const words = lines.replaceAll(' ', '\n').split('\n');

  const fieldsByOffset = new Map<number, SearchField>();
  let offset = 0;
  fields.forEach((field, index) => {
    field.normalizedText = normalizedTexts[index] ?? '';
    field.compactText = compactTexts[index] ?? '';
    fieldsByOffset.set(offset, field);
    offset += field.compactText.length + 1;
  });

  return {
    fields,
    fieldTexts: `\n${compactLines}\n`,
    fieldsByOffset,
    vocabulary: `\n${[...new Set(compactTexts.concat(words))].join('\n')}\n`,
  };
}

/** Lists a field once for each occurrence of `compactQuery` in its `compactText`. */
export function findFields(
  { fieldTexts, fieldsByOffset }: SearchIndex,
  compactQuery: string,
): SearchField[] {
  return findTextOffsets(fieldTexts, compactQuery)
    .map((offset) => fieldsByOffset.get(offset))
    .filter((field) => field !== undefined);
}
