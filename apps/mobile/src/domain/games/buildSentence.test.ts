import { createTerm } from '../../../test/factories';
import {
  checkSentence,
  INITIAL_SENTENCE_STATE,
  moveTile,
  type SentenceQuestion,
  toggleTile,
} from './buildSentence';

const QUESTION: SentenceQuestion = {
  term: createTerm('tablet'),
  example: { text: 'Give the patient the tablet.' },
  tiles: ['Give', 'the', 'patient', 'the', 'tablet.'],
};
/** "Give patient the the tablet." */
const INCORRECT_STATE = [0, 2, 1, 3, 4].reduce(toggleTile, INITIAL_SENTENCE_STATE);

test('a sentence dragged into order with its two "the" tiles swapped is correct', () => {
  const state = moveTile(INCORRECT_STATE, 3, 1);

  expect(state.tileIndexes).toEqual([0, 3, 2, 1, 4]);
  expect(checkSentence(state, QUESTION).outcome).toBe('correct');
});

test('the first failed check marks the incorrect tiles and allows another attempt', () => {
  expect(checkSentence(INCORRECT_STATE, QUESTION)).toMatchObject({
    incorrectTileIndexes: [2, 1],
    outcome: undefined,
  });
});

test('a correct second attempt is assisted', () => {
  expect(
    checkSentence(moveTile(checkSentence(INCORRECT_STATE, QUESTION), 1, 1), QUESTION).outcome,
  ).toBe('assisted');
});

test('the second failed check ends the question and locks the tiles', () => {
  const state = checkSentence(checkSentence(INCORRECT_STATE, QUESTION), QUESTION);

  expect(state.outcome).toBe('incorrect');
  expect(toggleTile(state, 0)).toBe(state);
});
