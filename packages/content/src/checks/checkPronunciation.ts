import { dictionary } from 'cmu-pronouncing-dictionary';

import { parseIpa, type Syllable } from '../audio/parseIpa';
import { createFinding, type Finding, getErrorMessage } from '../findings';
import type { Card } from '../topics/topicSchema';

const CMU_VARIANT_SUFFIXES = ['', '(1)', '(2)', '(3)', '(4)'];
/** A vowel after the stressed syllable that speakers may omit, as in "wobbly". */
const ELIDED_VOWEL_PATTERN = /(?<=1.* )(AH0(?= [LNR] \w+\d)|ER0(?= \w+\d))/;

function getCmuPronunciations(word: string): string[] {
  return CMU_VARIANT_SUFFIXES.map((suffix) => word + suffix)
    .filter((key) => Object.hasOwn(dictionary, key))
    .flatMap((key) => dictionary[key] ?? []);
}

function hasSameStress(syllables: Syllable[], cmuPronunciation: string): boolean {
  const stressDigits = cmuPronunciation.match(/\d/g) ?? [];
  return (
    stressDigits.length === syllables.length &&
    syllables.some(({ stress }, index) => stress === 'primary' && stressDigits[index] === '1')
  );
}

export function checkPronunciation(card: Card): Finding[] {
  let syllables: Syllable[];
  try {
    syllables = parseIpa(card.ipa).flat();
  } catch (error) {
    return [createFinding(card, 'invalid-ipa', getErrorMessage(error))];
  }
  if (card.partOfSpeech === 'abbreviation' || !/^[A-Za-z][a-z]+$/.test(card.term)) return [];

  const references = getCmuPronunciations(card.term.toLowerCase());
  if (references.length === 0) return [];
  const spokenForms = references.flatMap((form) => [form, form.replace(ELIDED_VOWEL_PATTERN, '')]);
  if (spokenForms.some((form) => hasSameStress(syllables, form))) return [];
  const primaryIndex = syllables.findIndex(({ stress }) => stress === 'primary');
  const message = `"${card.ipa}" stresses syllable ${primaryIndex + 1} of ${syllables.length}; CMUdict has ${references.join(' or ')}`;
  return [createFinding(card, 'wrong-stress', message)];
}
