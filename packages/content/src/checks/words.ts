const WORD_PATTERN = /[\p{L}\p{N}]+(?:['&/][\p{L}\p{N}]+)*/gu;

/** Splits at spaces and punctuation, keeping "c/o" and "I'm" whole and dropping a final 's. */
export function splitWords(text: string): string[] {
  const words = text.replaceAll('’', "'").match(WORD_PATTERN) ?? [];
  return words.map((word) => word.replace(/'s$/, ''));
}

/** Returns a comparison key that ignores case and punctuation. */
export function normalizeText(text: string): string {
  return splitWords(text.toLowerCase()).join(' ');
}

/** Counts space-separated words, so "x-ray" and "120/80" are one each. */
export function countWords(text: string): number {
  return text.split(/\s+/).filter((token) => /[\p{L}\p{N}]/u.test(token)).length;
}

/** Matches whole words. Abbreviations such as "OR" and "Fe" are case-sensitive. */
export function containsPhrase(text: string, phrase: string): boolean {
  const isAbbreviation = /^(\p{Lu}\p{Ll}?|\P{Ll}+)$/u.test(phrase);
  const getKey = (value: string): string =>
    ` ${isAbbreviation ? splitWords(value).join(' ') : normalizeText(value)} `;
  return getKey(text).includes(getKey(phrase));
}

/** Removes regular inflections from a lower-case word: "throbbing" and "throbs" give "throb". */
export function getStem(word: string): string {
  return word
    .replace(/(?<=.{3})(ing|ed|ness|(?<!s)s)$/, '')
    .replace(/(?<=.{3})e$/, '')
    .replace(/(?<=.{2})([^aeiou])\1$/, '$1')
    .replace(/y$/, 'i');
}
