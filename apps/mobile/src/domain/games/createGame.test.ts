import fc from 'fast-check';

import { readBuiltCatalog } from '../../../benchmarks/catalogs';
import { createLearner, createReviewCard, NOW } from '../../../test/factories';
import { LANGUAGE_CODES, type LanguageCode } from '../../constants/languages';
import { GAME_TYPES } from '../../constants/study';
import type { Term } from '../../types/catalog';
import type { GameType } from '../../types/learner';
import type { StudyContext } from '../../types/session';
import { indexCatalog } from '../catalogIndex';
import { getMeaning } from '../termText';
import { checkSentence, INITIAL_SENTENCE_STATE, toggleTile } from './buildSentence';
import { createGame, type Puzzle } from './createGame';
import { type CrosswordPuzzle, MAXIMUM_ROW_COUNT } from './crossword';
import { startCrossword, typeLetter } from './crosswordState';
import { selectMatchTile, startMatchRound } from './matchPairs';
import { selectCells, startWordSearch } from './wordSearchState';

const RUN_COUNT = 200;
const catalog = indexCatalog(readBuiltCatalog());
const lastIndex = catalog.terms.length - 1;

const termIndexesArbitrary = fc.oneof(
  fc.uniqueArray(fc.nat(lastIndex), { minLength: 6, maxLength: 6 }),
  fc.uniqueArray(fc.nat(lastIndex), { minLength: 6, maxLength: 80, size: 'max' }),
  // Consecutive terms share a topic, and with it synonyms and words.
  fc
    .nat(lastIndex - 5)
    .map((startIndex) => Array.from({ length: 6 }, (_, offset) => startIndex + offset)),
);

const contextArbitrary = fc.record({
  termIndexes: termIndexesArbitrary,
  language: fc.constantFrom(...LANGUAGE_CODES),
});

function createContext(termIndexes: number[], translationLanguage: LanguageCode): StudyContext {
  const cards = termIndexes
    .flatMap((index) => catalog.terms[index] ?? [])
    .map(({ id }) => createReviewCard(id));
  return {
    catalog,
    now: NOW,
    learner: createLearner({ cards, settings: { translationLanguage } }),
  };
}

function assertProperty<Type extends GameType>(
  gameType: Type,
  assertPuzzle: (puzzle: Extract<Puzzle, { gameType: Type }>, context: StudyContext) => void,
): void {
  const property = fc.property(contextArbitrary, fc.uuid(), ({ termIndexes, language }, seed) => {
    const context = createContext(termIndexes, language);
    assertPuzzle(
      createGame(gameType, context, seed).puzzle as Extract<Puzzle, { gameType: Type }>,
      context,
    );
  });
  fc.assert(property, { numRuns: RUN_COUNT });
}

function listValidAnswers(term: Term, options: readonly Term[], { learner }: StudyContext): Term[] {
  const language = learner.settings.translationLanguage;
  return options.filter(
    (option) =>
      option.synonymIds?.includes(term.id) ||
      term.synonymIds?.includes(option.id) ||
      getMeaning(option, language).text === getMeaning(term, language).text,
  );
}

/** Lists every horizontal and vertical run of two or more letters. */
function listLetterRuns({ rowCount, columnCount, solution }: CrosswordPuzzle): string[] {
  const rows = Array.from({ length: rowCount }, (_, row) =>
    Array.from(
      { length: columnCount },
      (_, column) => solution.get(row * columnCount + column) ?? ' ',
    ),
  );
  const columns = Array.from({ length: columnCount }, (_, column) =>
    rows.map((row) => row[column]),
  );
  return [...rows, ...columns].flatMap((line) => line.join('').match(/\S{2,}/g) ?? []);
}

describe.each(GAME_TYPES)('%s', (gameType) => {
  test('has questions, about learned terms only', () => {
    assertProperty(gameType, ({ terms }, { learner }) => {
      expect(terms.length).toBeGreaterThan(0);
      expect(terms.filter((term) => !learner.cards.has(term.id))).toEqual([]);
    });
  });

  test('is determined by its seed', () => {
    const context = createContext([...Array(50).keys()], 'es');
    const { puzzle } = createGame(gameType, context, 'first');

    expect(createGame(gameType, context, 'first').puzzle).toEqual(puzzle);
    expect(createGame(gameType, context, 'second').puzzle).not.toEqual(puzzle);
  });
});

test('each term of a match round has exactly one valid meaning', () => {
  assertProperty('match', ({ rounds }, context) => {
    for (const { terms, meanings } of rounds) {
      const options = meanings.map(({ term }) => term);
      expect(terms.flatMap((term) => listValidAnswers(term, options, context))).toEqual(terms);
    }
  });
});

test('a match round is solved by selecting each pair', () => {
  assertProperty('match', ({ rounds }) => {
    for (const { terms } of rounds) {
      const tiles = terms.flatMap(({ id }) =>
        (['term', 'meaning'] as const).map((column) => ({ column, termId: id })),
      );
      expect(tiles.reduce(selectMatchTile, startMatchRound(0, [])).answers).toHaveLength(
        terms.length,
      );
    }
  });
});

test('a blank has four distinct learned choices, of which exactly one is valid', () => {
  assertProperty('blank', ({ questions }, context) => {
    for (const { term, choices } of questions) {
      const learnedChoices = choices.filter(({ id }) => context.learner.cards.has(id));
      expect(new Set(learnedChoices.map((choice) => choice.term)).size).toBe(4);
      expect(listValidAnswers(term, choices, context)).toEqual([term]);
    }
  });
});

test.each(['crossword', 'wordsearch'] as const)(
  '%s answers are unique and use A–Z only',
  (gameType) => {
    assertProperty(gameType, (puzzle) => {
      const answers = ('entries' in puzzle ? puzzle.entries : puzzle.words).map(
        ({ letters }) => letters,
      );
      expect([...new Set(answers)].filter((letters) => /^[A-Z]{3,}$/.test(letters))).toEqual(
        answers,
      );
    });
  },
);

test('every run of adjacent letters in a crossword is an entry', () => {
  assertProperty('crossword', (puzzle) => {
    expect(listLetterRuns(puzzle).sort()).toEqual(
      puzzle.entries.map(({ letters }) => letters).sort(),
    );
  });
});

test('a crossword has at most MAXIMUM_ROW_COUNT rows', () => {
  assertProperty('crossword', ({ rowCount }) => {
    expect(rowCount).toBeLessThanOrEqual(MAXIMUM_ROW_COUNT);
  });
});

test('crossword entries are numbered by start cell in reading order', () => {
  assertProperty('crossword', ({ entries }) => {
    const startIndexes = entries.map(({ cellIndexes }) => Math.min(...cellIndexes));
    const sortedIndexes = [...new Set(startIndexes)].sort((first, second) => first - second);
    expect(entries.map(({ number }) => number)).toEqual(
      startIndexes.map((index) => sortedIndexes.indexOf(index) + 1),
    );
  });
});

test('a crossword is solved by typing the letter at the cursor', () => {
  assertProperty('crossword', (puzzle) => {
    const { answers } = puzzle.entries
      .flatMap(({ cellIndexes }) => cellIndexes)
      .reduce(
        (state) => typeLetter(state, state.entry.letters.charAt(state.cursorIndex)),
        startCrossword(puzzle),
      );
    expect(answers).toHaveLength(puzzle.entries.length);
  });
});

test('a word search is solved by selecting the line of each word', () => {
  assertProperty('wordsearch', (puzzle) => {
    const { answers } = puzzle.words.reduce(
      (state, { cellIndexes }) =>
        selectCells(state, Math.min(...cellIndexes), Math.max(...cellIndexes)),
      startWordSearch(puzzle),
    );
    expect(answers).toHaveLength(puzzle.words.length);
  });
});

test('no word of a word search runs from right to left', () => {
  assertProperty('wordsearch', ({ words, columnCount }) => {
    for (const { cellIndexes } of words) {
      const columns = cellIndexes.map((cellIndex) => cellIndex % columnCount);
      expect(columns).toEqual([...columns].sort((first, second) => first - second));
    }
  });
});

test('the tiles of a sentence start out of order and can be put in order', () => {
  assertProperty('build', ({ questions }) => {
    for (const question of questions) {
      const { example, tiles } = question;
      const orderedState = example.text.split(' ').reduce((state, word) => {
        return toggleTile(
          state,
          tiles.findIndex((tile, index) => tile === word && !state.tileIndexes.includes(index)),
        );
      }, INITIAL_SENTENCE_STATE);
      expect(tiles.join(' ')).not.toBe(example.text);
      expect(checkSentence(orderedState, question).outcome).toBe('correct');
    }
  });
});
