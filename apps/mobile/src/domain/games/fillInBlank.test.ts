import { createTerm } from '../../../test/factories';
import { createSource, createTerms, createTermWithExamples } from '../../../test/gameFactories';
import type { Term } from '../../types/catalog';
import { type BlankQuestion, createBlankPuzzle } from './fillInBlank';

const NOUNS = createTerms('rash', 'cough', 'fever', 'pulse', 'wound');

function findQuestion(term: Term, otherTerms = NOUNS): BlankQuestion | undefined {
  return createBlankPuzzle(createSource([term, ...otherTerms])).questions.find(
    (question) => question.term === term,
  );
}

test.each([
  ['She has an [ulcer].', 'She has a/an '],
  ['She has a [sore].', 'She has a/an '],
  ['An [ulcer] formed.', 'A/an '],
  ['It is no more than [ulcer] pain.', 'It is no more than '],
  ['Hepatitis A [vaccine] given.', 'Hepatitis A '],
])('the prompt of "%s" starts with "%s"', (sentence, expectedText) => {
  expect(findQuestion(createTermWithExamples('ulcer', sentence))?.prompt.parts?.before).toBe(
    expectedText,
  );
});

test('an example that has the term once and uninflected is preferred', () => {
  const term = createTermWithExamples(
    'ulcer',
    'Two [ulcers] formed.',
    'This [ulcer] is a leg ulcer.',
    'The [ulcer] healed.',
  );

  expect(findQuestion(term)?.example.text).toBe('The ulcer healed.');
});

test('distractors share the part of speech when enough learned terms do', () => {
  const verbs = ['refer', 'inject', 'swallow'].map((text) =>
    createTerm(text, { partOfSpeech: 'verb' }),
  );

  const question = findQuestion(createTerm('admit', { partOfSpeech: 'verb' }), [
    ...NOUNS,
    ...verbs,
  ]);

  expect(question?.choices.map(({ term }) => term).sort()).toEqual([
    'admit',
    'inject',
    'refer',
    'swallow',
  ]);
});

test('a term without an example span has no question', () => {
  expect(findQuestion(createTerm('ulcer', { exampleDetails: undefined }))).toBeUndefined();
});

test('a term with too few distractors that are not its synonyms has no question', () => {
  expect(
    findQuestion(createTerm('ulcer', { synonymIds: ['rash', 'cough', 'wound'] })),
  ).toBeUndefined();
});
