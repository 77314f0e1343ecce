const IGNORED_CHARACTER_PATTERN = new RegExp(
  [
    '[\\u0300-\\u036f]', // Latin and Cyrillic accents, Vietnamese tones
    '[\\u0610-\\u061a\\u064b-\\u065f\\u0670\\u06d6-\\u06ed]', // Arabic vowels, shadda, hamza marks
    '\\u0640', // Arabic tatweel
    '\\u093c', // Devanagari nukta
    '[\\u119e\\u11a2]', // Unfinished vowel strokes of the Korean 10-key keyboard
    '[\\u00ad\\u061c\\u200b-\\u200f\\u202a-\\u202e\\u2060-\\u2069\\ufeff]', // Joiners, direction marks
    '[\\ufe00-\\ufe0f]', // Variation selectors
  ].join('|'),
);

const APOSTROPHE_PATTERN = /['`´‘’‛ʻʼ′＇]/;

/** White space and punctuation: ASCII, Latin-1, Arabic, Devanagari, general and CJK. */
const SEPARATOR_PATTERN = /[\s!-/:-@[-`{-~¡-¿،؛؟۔।॥॰\u2010-\u205e\u2212\u3001-\u301f]/;

/** The keystrokes of the Hangul final consonants U+11A8 to U+11C2. */
const HANGUL_FINAL_KEYS =
  'ㄱ ㄲ ㄱㅅ ㄴ ㄴㅈ ㄴㅎ ㄷ ㄹ ㄹㄱ ㄹㅁ ㄹㅂ ㄹㅅ ㄹㅌ ㄹㅍ ㄹㅎ ㅁ ㅂ ㅂㅅ ㅅ ㅆ ㅇ ㅈ ㅊ ㅋ ㅌ ㅍ ㅎ';

const HANGUL_COMPOUND_KEYS = {
  ㅘ: 'ㅗㅏ',
  ㅙ: 'ㅗㅐ',
  ㅚ: 'ㅗㅣ',
  ㅝ: 'ㅜㅓ',
  ㅞ: 'ㅜㅔ',
  ㅟ: 'ㅜㅣ',
  ㅢ: 'ㅡㅣ',
  ㅀ: 'ㄹㅎ',
  ㅄ: 'ㅂㅅ',
};

/** Letters that NFKD does not decompose, and spellings that writers interchange. */
const LETTER_REPLACEMENTS = {
  ı: 'i',
  đ: 'd',
  ð: 'd',
  ß: 'ss',
  ł: 'l',
  œ: 'oe',
  æ: 'ae',
  ø: 'o',
  '\u0671': '\u0627', // Alef wasla to alef
  '\u0649': '\u064a', // Alef maksura to yeh
  '\u06cc': '\u064a', // Farsi yeh to yeh
  '\u06a9': '\u0643', // Keheh to kaf
  '\u0629': '\u0647', // Teh marbuta to heh
  '\u0901': '\u0902', // Candrabindu to anusvara
};

/** Arabic-Indic, Eastern Arabic-Indic and Devanagari. */
const ZERO_DIGIT_CODES = [0x660, 0x6f0, 0x966];

type Replacement = readonly [character: string, replacement: string];

function mapCodeRange(firstCode: number, replacements: string[]): Replacement[] {
  return replacements.map((text, offset) => [String.fromCharCode(firstCode + offset), text]);
}

// Hangul is reduced to keystrokes, because a keyboard shows 둩 between 두 and 두토.
const HANGUL_REPLACEMENTS = [
  ...mapCodeRange(0x11a8, HANGUL_FINAL_KEYS.split(' ')),
  ...Object.entries(HANGUL_COMPOUND_KEYS),
].map(([jamo, keys]): Replacement => [jamo.normalize('NFKD'), keys.normalize('NFKD')]);

const REPLACEMENTS = new Map([
  ...Object.entries(LETTER_REPLACEMENTS),
  ...ZERO_DIGIT_CODES.flatMap((zeroCode) => mapCodeRange(zeroCode, [...'0123456789'])),
  ...HANGUL_REPLACEMENTS,
]);

/** Characters that fold to themselves. Skipping them only saves time. */
const UNCHANGED_CHARACTERS = [
  'a-z0-9 ',
  'а-ик-я',
  '\\u0627\\u0628\\u062a-\\u063a\\u0641-\\u0648\\u064a', // Arabic
  '\\u0902-\\u0928\\u092a-\\u0930\\u0932\\u0935-\\u0939\\u093e-\\u094d', // Devanagari
].join('');

/** Matches every other code point except a line break, keeping surrogate pairs together. */
const FOLDABLE_CHARACTER_PATTERN = new RegExp(
  `[^${UNCHANGED_CHARACTERS}\\n][\\udc00-\\udfff]?`,
  'g',
);

// String.normalize is slow on Hermes, so it runs once per distinct character.
const foldedCharacterCache = new Map<string, string>();

function foldDecomposedCharacter(character: string): string {
  if (IGNORED_CHARACTER_PATTERN.test(character)) return '';
  if (SEPARATOR_PATTERN.test(character)) return ' ';
  return REPLACEMENTS.get(character) ?? character;
}

/** Returns the search form of one code point: empty when it is ignored, a space for a separator. */
export function foldCharacter(character: string): string {
  let foldedText = foldedCharacterCache.get(character);
  if (foldedText === undefined) {
    foldedText = APOSTROPHE_PATTERN.test(character)
      ? ''
      : Array.from(character.normalize('NFKD').toLowerCase(), foldDecomposedCharacter).join('');
    foldedCharacterCache.set(character, foldedText);
  }
  return foldedText;
}

/** Applies `normalizeText` to each line of `lines`. */
export function normalizeLines(lines: string): string {
  return `\n${lines}\n`
    .replace(FOLDABLE_CHARACTER_PATTERN, foldCharacter)
    .replace(/ {2,}/g, ' ')
    .replaceAll(' \n', '\n')
    .replaceAll('\n ', '\n')
    .slice(1, -1);
}

export function replaceLineBreaks(text: string): string {
  return text.includes('\n') ? text.replaceAll('\n', ' ') : text;
}

/** Returns the folded words of `text`, joined by single spaces. */
export function normalizeText(text: string): string {
  return normalizeLines(replaceLineBreaks(text));
}

export function removeSpaces(text: string): string {
  return text.replaceAll(' ', '');
}

const MINIMUM_QUERY_LENGTH = 2;

/** Counts code points after normalisation: one Hangul syllable is searchable, one emoji is not. */
export function isSearchableQuery(query: string): boolean {
  return Array.from(normalizeText(query)).length >= MINIMUM_QUERY_LENGTH;
}
