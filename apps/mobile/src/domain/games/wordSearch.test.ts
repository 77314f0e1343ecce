import { createTerm } from '../../../test/factories';
import { createSource, createTerms } from '../../../test/gameFactories';
import { snapToLine } from './gridLines';
import { getCellPosition } from './gridWords';
import { createRandom } from './random';
import { createWordSearchPuzzle, type WordSearchPuzzle } from './wordSearch';
import { revealWord, selectCells, startWordSearch } from './wordSearchState';

const SIZE = { rowCount: 4, columnCount: 4 };
const term = createTerm('vein');
const INITIAL_STATE = startWordSearch({
  ...SIZE,
  gameType: 'wordsearch',
  terms: [term],
  words: [{ term, letters: 'VEIN', wordLengths: [4], cellIndexes: [4, 5, 6, 7] }],
  letters: [...'TKOR', ...'VEIN', ...'ALPS', ...'VEIN'],
});

test.each([
  ['a nearly horizontal drag', 0, 7, [0, 1, 2, 3]],
  ['a nearly vertical drag', 0, 13, [0, 4, 8, 12]],
  ['a rising diagonal', 12, 6, [12, 9, 6]],
  ['a diagonal that reaches the edge', 1, 15, [1, 6, 11]],
  ['one cell', 5, 5, [5]],
])('%s snaps to a line inside the grid', (_, startIndex, endIndex, expectedCells) => {
  expect(snapToLine(SIZE, startIndex, endIndex)).toEqual(expectedCells);
});

test.each([
  ['forwards', 4, 7],
  ['backwards', 7, 4],
  ['at its accidental second occurrence', 12, 15],
])('a word can be selected %s', (_, startIndex, endIndex) => {
  expect(selectCells(INITIAL_STATE, startIndex, endIndex).answers).toEqual([
    { termId: 'vein', outcome: 'correct' },
  ]);
});

test('a word scores once', () => {
  expect(selectCells(selectCells(INITIAL_STATE, 4, 7), 4, 7).answers).toHaveLength(1);
});

test('a line that is no word is a miss', () => {
  expect(selectCells(INITIAL_STATE, 0, 3)).toMatchObject({ answers: [], missCount: 1 });
});

test('tapping the anchor again clears it', () => {
  expect(selectCells(selectCells(INITIAL_STATE, 4, 4), 4, 4)).toEqual(INITIAL_STATE);
});

test('a word found after its hint is assisted', () => {
  expect(selectCells(revealWord(INITIAL_STATE, 'vein'), 4, 7).answers[0]?.outcome).toBe('assisted');
});

describe('blocked words', () => {
  function createPuzzles(...texts: string[]): WordSearchPuzzle[] {
    return Array.from({ length: 30 }, (_, seed) =>
      createWordSearchPuzzle({
        ...createSource(createTerms(...texts)),
        random: createRandom(String(seed)),
      }),
    );
  }

  /** Lists the text between each pair of border cells, which covers every line in all eight directions. */
  function listLineTexts(puzzle: WordSearchPuzzle): string[] {
    const borderIndexes = [...puzzle.letters.keys()].filter((cellIndex) => {
      const { row, column } = getCellPosition(puzzle, cellIndex);
      return row % (puzzle.rowCount - 1) === 0 || column % (puzzle.columnCount - 1) === 0;
    });
    return borderIndexes
      .flatMap((startIndex) =>
        borderIndexes.map((endIndex) => snapToLine(puzzle, startIndex, endIndex)),
      )
      .map((cellIndexes) => cellIndexes.map((cellIndex) => puzzle.letters[cellIndex]).join(''));
  }

  test('do not occur in filler drawn from their own letters', () => {
    const lineTexts = createPuzzles('hits', 'this').flatMap(listLineTexts);

    expect(lineTexts.filter((text) => text.includes('SHIT'))).toEqual([]);
  });

  test('inside an answer leave that answer intact', () => {
    for (const puzzle of createPuzzles('assess')) {
      expect(listLineTexts(puzzle)).toContainEqual(expect.stringContaining('ASSESS'));
    }
  });
});
