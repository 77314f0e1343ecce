import { expect, it } from 'vitest';

import { parseIpa } from './parseIpa';

function formatSyllables(ipa: string): string {
  return parseIpa(ipa)
    .map((word) => word.map(({ phones }) => phones.join(' ')).join(' . '))
    .join(' | ');
}

it.each([
  ['ˌtækɪˈkɑrdiə', 't ae . k ih . k aa r . d iy . ax'],
  ['ˈsɪŋkəpi', 's ih ng . k ax . p iy'],
  ['ˈrɪŋɪŋ', 'r ih ng . ih ng'],
  ['dɪsˈfeɪdʒə', 'd ih s . f ey . jh ax'],
  ['ˌdaɪəˈriə', 'd ay . ax . r iy . ax'],
  ['ˈnɔɪŋ', 'n ao . ih ng'],
  ['ˈɡɑrgəl', 'g aa r . g ax l'],
  ['ˈbləd ˌprɛʃər', 'b l ah d | p r eh . sh er'],
])('splits %s into %s', (ipa, expected) => {
  expect(formatSyllables(ipa)).toBe(expected);
});

it('assigns each stress mark to the next vowel', () => {
  const stresses = parseIpa('ˌɛrəˈθimə')
    .flat()
    .map(({ stress }) => stress);
  expect(stresses).toEqual(['secondary', 'none', 'primary', 'none']);
});

it.each([
  ['ˈkɒf', 'symbol "ɒ"'],
  ['ˈnəʊz', 'symbol "əʊ"'],
  ['ˈɪə', 'symbol "ɪə"'],
  ['ˈkeə', 'symbol "eə"'],
  ['pʌls', 'no primary stress'],
  ['ˈˌpʌls', 'two stress marks'],
  ['ˈpʌlˌs', 'no vowel after it'],
  ['ˈpʌls s', 'has no vowel'],
])('rejects %s', (ipa, expected) => {
  expect(() => parseIpa(ipa)).toThrow(expected);
});
