import { createSource, createTerms } from '../../../test/gameFactories';
import { createCrosswordPuzzle } from './crossword';
import {
  checkLetters,
  type CrosswordState,
  deleteLetter,
  isEntryIncorrect,
  revealLetter,
  selectAdjacentEntry,
  selectCell,
  startCrossword,
  typeLetter,
} from './crosswordState';

// . . F . .
// P U L S E
// . . Y . .
const INITIAL_STATE = startCrossword(
  createCrosswordPuzzle(createSource(createTerms('pulse', 'fly'))),
);
const [F_CELL_INDEX, L_CELL_INDEX, S_CELL_INDEX] = [2, 7, 8];

function typeLetters(letters: string, state = INITIAL_STATE): CrosswordState {
  return [...letters].reduce(typeLetter, state);
}

test('words without a common letter become separate entries', () => {
  const { entries, solution } = createCrosswordPuzzle(
    createSource(createTerms('rash', 'limb', 'cut')),
  );

  expect(entries).toHaveLength(3);
  expect(solution.size).toBe('rashlimbcut'.length);
});

test('a separate entry that would exceed the row limit is omitted', () => {
  const terms = createTerms(...[...'abcdef'].map((letter) => letter.repeat(12)));

  const { entries, rowCount } = createCrosswordPuzzle(createSource(terms));

  expect(entries).toHaveLength(5);
  expect(rowCount).toBe(9);
});

test('selecting a cell selects its entry', () => {
  expect(selectCell(INITIAL_STATE, S_CELL_INDEX)).toMatchObject({
    entry: { letters: 'PULSE' },
    cursorIndex: 3,
  });
});

test('selecting a crossing cell again changes the direction', () => {
  const state = selectCell(INITIAL_STATE, L_CELL_INDEX);

  expect(state.entry.direction).toBe('down');
  expect(selectCell(state, L_CELL_INDEX).entry.direction).toBe('across');
});

test('a solved entry scores and selects the next entry', () => {
  expect(typeLetters('FLY')).toMatchObject({
    answers: [{ termId: 'fly', outcome: 'correct' }],
    entry: { letters: 'PULSE' },
  });
});

test('stepping through the entries skips solved ones', () => {
  expect(selectAdjacentEntry(typeLetters('FLY'), -1).entry.letters).toBe('PULSE');
});

test.each(['PULSE', 'PUSE'])('typing %s solves an entry whose L is locked', (letters) => {
  expect(typeLetters(letters, typeLetters('FLY')).answers).toHaveLength(2);
});

test('deleting skips locked letters', () => {
  const { inputs } = deleteLetter(deleteLetter(typeLetters('FLYPULS')));

  expect([5, 6, 7, 8].map((cellIndex) => inputs[cellIndex]?.letter)).toEqual([
    'P',
    undefined,
    'L',
    undefined,
  ]);
});

test('an entry is reported as incorrect only once it is filled', () => {
  expect(isEntryIncorrect(typeLetters('XL'))).toBe(false);
  expect(isEntryIncorrect(typeLetters('XLY'))).toBe(true);
});

test('a check marks only the incorrect letters', () => {
  const { inputs } = checkLetters(typeLetters('FX'));

  expect([inputs[F_CELL_INDEX]?.status, inputs[L_CELL_INDEX]?.status]).toEqual([
    'typed',
    'incorrect',
  ]);
});

test('an entry corrected after a failed check is assisted', () => {
  expect(typeLetters('Y', checkLetters(typeLetters('FLX'))).answers[0]?.outcome).toBe('assisted');
});

test('a check that finds no mistake costs no points', () => {
  expect(typeLetters('Y', checkLetters(typeLetters('FL'))).answers[0]?.outcome).toBe('correct');
});

test('an entry with one revealed letter is assisted', () => {
  expect(typeLetters('LY', revealLetter(INITIAL_STATE)).answers[0]?.outcome).toBe('assisted');
});

test('an entry with most letters revealed is incorrect', () => {
  expect(typeLetters('Y', revealLetter(revealLetter(INITIAL_STATE))).answers[0]?.outcome).toBe(
    'incorrect',
  );
});
