import { expect, it } from 'vitest';

import { parseIpa } from './parseIpa';
import { createPitchContour, createSegments, type Segment } from './prosody';

/** Returns the segments of ipa when every phone is predicted to last 100 ms. */
function createUniformSegments(ipa: string): Segment[] {
  const words = parseIpa(ipa);
  const phones = ['pau', ...words.flat().flatMap((syllable) => syllable.phones), 'pau'];
  const lines = phones.map((phone, index) => `${index * 1e6} ${(index + 1) * 1e6} ${phone}`);
  return createSegments(lines.join('\n'), words);
}

it('lengthens the primary vowel and shortens the others', () => {
  const phones = createUniformSegments('ˈfivər').slice(1, -1);
  expect(phones.map(({ start, end }) => Math.round((end - start) * 1000))).toEqual([
    108, 135, 108, 97,
  ]);
});

it('rejects labels that do not match the phones', () => {
  expect(() => createSegments('0 1 pau', parseIpa('ˈaɪ'))).toThrow('1 segments, expected 3');
});

const PRONUNCIATIONS = ['ˌtækɪˈkɑrdiə', 'ˈɪliəs', 'ˌaɪ ˈvi', 'ˈwund dɪˈhɪsəns', 'ˈaɪ', 'ˈaɪ ˈoʊ'];

it.each(PRONUNCIATIONS)('puts the pitch peak of %s in its last primary vowel', (ipa) => {
  const segments = createUniformSegments(ipa);
  const peak = createPitchContour(segments).reduce((a, b) =>
    b.frequencyHz > a.frequencyHz ? b : a,
  );
  expect(segments.find(({ end }) => peak.time < end)).toBe(
    segments.findLast(({ kind }) => kind === 'primaryVowel'),
  );
});

it.each(PRONUNCIATIONS)('gives %s strictly increasing pitch point times', (ipa) => {
  const times = createPitchContour(createUniformSegments(ipa)).map(({ time }) => time);
  expect(times).toEqual([...new Set(times)].sort((a, b) => a - b));
});
