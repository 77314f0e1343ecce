type Stress = 'primary' | 'secondary' | 'none';

export interface Syllable {
  /** Festival phone names; exactly one is a vowel. */
  phones: string[];
  stress: Stress;
}

// prettier-ignore
const VOWELS: Record<string, string> = {
  eɪ: 'ey', aɪ: 'ay', ɔɪ: 'oy', aʊ: 'aw', oʊ: 'ow', ər: 'er', ɜr: 'er', ɚ: 'er', ɝ: 'er',
  i: 'iy', ɪ: 'ih', ɛ: 'eh', æ: 'ae', ɑ: 'aa', ɔ: 'ao', ʊ: 'uh', u: 'uw', ʌ: 'ah', ə: 'ax',
};
// prettier-ignore
const CONSONANTS: Record<string, string> = {
  tʃ: 'ch', dʒ: 'jh', p: 'p', b: 'b', t: 't', d: 'd', k: 'k', g: 'g', ɡ: 'g', f: 'f', v: 'v',
  θ: 'th', ð: 'dh', s: 's', z: 'z', ʃ: 'sh', ʒ: 'zh', h: 'hh', m: 'm', n: 'n', ŋ: 'ng', l: 'l',
  r: 'r', w: 'w', j: 'y',
};
const STRESS_MARKS: Record<string, Stress> = { ˈ: 'primary', ˌ: 'secondary' };
const BRITISH_DIPHTHONGS = ['əʊ', 'ɪə', 'eə'];
const DIGRAPHS = [...Object.keys(VOWELS), ...Object.keys(CONSONANTS), ...BRITISH_DIPHTHONGS].filter(
  (symbol) => symbol.length === 2,
);
// "ɔɪŋ", as in "gnawing", is two syllables: no diphthong precedes ŋ.
const SYMBOL_PATTERN = new RegExp(`ɔ(?=ɪŋ)|${DIGRAPHS.join('|')}|.`, 'gu');
/** Space-separated phone sequences that can begin an English syllable. */
const ONSET_PATTERN =
  /^((?!ng)\w+|([pbtdkgf]|th|sh) r|[pbkgfs] l|([tdkgs]|th) w|([pbkgfvm]|hh) y|s [ptkmnf]|s [ptk] r|s p [ly]|s k [wy])$/;
const VOWEL_PHONES = new Set(Object.values(VOWELS));

export function isVowelPhone(phone: string): boolean {
  return VOWEL_PHONES.has(phone);
}

/** Applies the maximal onset principle to the consonants between two vowels. */
function countCodaPhones(consonants: string[]): number {
  const onsetIndex = consonants.findIndex((_, index) =>
    ONSET_PATTERN.test(consonants.slice(index).join(' ')),
  );
  return onsetIndex === -1 ? consonants.length : onsetIndex;
}

function parseWord(word: string): Syllable[] {
  const syllables: Syllable[] = [];
  const consonants: string[] = [];
  let stress: Stress = 'none';
  for (const symbol of word.match(SYMBOL_PATTERN) ?? []) {
    const [markedStress, consonant, vowel] = [
      STRESS_MARKS[symbol],
      CONSONANTS[symbol],
      VOWELS[symbol],
    ];
    const previousPhones = syllables.at(-1)?.phones;
    if (markedStress) {
      if (stress !== 'none') throw new Error(`"${word}" has two stress marks on one syllable`);
      stress = markedStress;
      previousPhones?.push(...consonants.splice(0));
    } else if (consonant) {
      consonants.push(consonant);
    } else if (vowel) {
      if (stress === 'none') {
        previousPhones?.push(...consonants.splice(0, countCodaPhones(consonants)));
      }
      // The voice has no stressed schwa.
      const nucleus = vowel === 'ax' && stress !== 'none' ? 'ah' : vowel;
      syllables.push({ phones: [...consonants.splice(0), nucleus], stress });
      stress = 'none';
    } else {
      throw new Error(`symbol "${symbol}" in "${word}" is not in the General American IPA set`);
    }
  }
  const lastSyllable = syllables.at(-1);
  if (!lastSyllable) throw new Error(`"${word}" has no vowel`);
  if (stress !== 'none') throw new Error(`"${word}" has a stress mark with no vowel after it`);
  lastSyllable.phones.push(...consonants);
  return syllables;
}

/** Returns the syllables of each space-separated word. Throws an error that names the fault. */
export function parseIpa(ipa: string): Syllable[][] {
  const words = ipa.trim().split(/\s+/).map(parseWord);
  if (!words.flat().some(({ stress }) => stress === 'primary')) {
    throw new Error(`"${ipa}" has no primary stress mark (ˈ)`);
  }
  return words;
}
