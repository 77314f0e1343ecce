import { createTerm } from '../../../test/factories';
import { createSource, createTerms } from '../../../test/gameFactories';
import { findGridWord, formatSolvedWord, formatWordPattern, listGridWords } from './gridWords';

function listLetters(...texts: string[]): string[] {
  return listGridWords(createSource(createTerms(...texts)), 6).map(({ letters }) => letters);
}

test.each([
  ['heart rate', 'HEARTRATE', '(5, 4)', 'HEART RATE'],
  ['check-up', 'CHECKUP', '(5, 2)', 'CHECK UP'],
  ['puréed', 'PUREED', '(6)', 'PUREED'],
  ['blood pressure', 'PRESSURE', 'blood ____ (8)', 'blood PRESSURE'],
  ['vitamin B12', 'VITAMIN', '____ B12 (7)', 'VITAMIN B12'],
  ['multidisciplinary team', 'TEAM', 'multidisciplinary ____ (4)', 'multidisciplinary TEAM'],
])('"%s" becomes %s', (text, ...expected) => {
  const word = findGridWord(createTerm(text));

  expect(word && [word.letters, formatWordPattern(word), formatSolvedWord(word)]).toEqual(expected);
});

test('a short abbreviation contributes its full form', () => {
  const term = createTerm('Hx', { variants: [{ kind: 'fullForm', text: 'history' }] });

  expect(findGridWord(term)).toMatchObject({ letters: 'HISTORY', phrase: 'Hx = ____' });
});

test('a word with a digit is not an answer', () => {
  expect(findGridWord(createTerm('HbA1c'))).toBeUndefined();
});

test('answers never repeat', () => {
  expect(listLetters('blood pressure', 'pulse pressure', 'rash', 'cough')).toEqual([
    'PRESSURE',
    'RASH',
    'COUGH',
  ]);
});

test('a word of over 12 letters is left out when three answers fit', () => {
  expect(listLetters('gastrointestinal', 'rash', 'cough', 'fever')).toEqual([
    'RASH',
    'COUGH',
    'FEVER',
  ]);
});

test('a word of over 12 letters is used when fewer than three answers fit', () => {
  expect(listLetters('gastrointestinal', 'rash', 'cough')).toContain('GASTROINTESTINAL');
});
