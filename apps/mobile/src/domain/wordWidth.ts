/** Upper estimates of the advance widths of Inter Bold, in ems. The first match applies. */
const GLYPH_WIDTHS: readonly { pattern: RegExp; widthEm: number }[] = [
  { pattern: /[ijlIıłíìîï.,:;!'’]/, widthEm: 0.32 },
  { pattern: /[frt()/]/, widthEm: 0.42 },
  { pattern: /[mwMWœæжмфшщыюЖМФШЩЫЮ%\uac00-\ud7af]/, widthEm: 0.98 },
  { pattern: /[A-ZÀ-ÞА-Я]/, widthEm: 0.76 },
];
const DEFAULT_GLYPH_WIDTH_EM = 0.64;

function estimateWordWidthEm(word: string): number {
  return [...word].reduce((sum, glyph) => {
    const glyphWidth = GLYPH_WIDTHS.find(({ pattern }) => pattern.test(glyph));
    return sum + (glyphWidth?.widthEm ?? DEFAULT_GLYPH_WIDTH_EM);
  }, 0);
}

/** Estimates the narrowest line, in ems, that breaks `text` only at spaces and after hyphens. */
export function estimateLongestWordEm(text: string): number {
  const words = text.match(/[^ \n-]+-?/g) ?? [];
  return Math.max(0, ...words.map(estimateWordWidthEm));
}
