import { CATALOG, createTerm } from '../../../test/factories';
import { createSource } from '../../../test/gameFactories';
import {
  createMatchPuzzle,
  type MatchState,
  type MatchTile,
  selectMatchTile,
  startMatchRound,
} from './matchPairs';

const PULSE_TERM: MatchTile = { column: 'term', termId: 'pulse' };
const PULSE_MEANING: MatchTile = { column: 'meaning', termId: 'pulse' };
const RASH_MEANING: MatchTile = { column: 'meaning', termId: 'rash' };

function selectTiles(...tiles: MatchTile[]): MatchState {
  return tiles.reduce(selectMatchTile, startMatchRound(0, []));
}

test.each(['en', 'de'] as const)(
  'meanings are definitions when there is no %s translation',
  (language) => {
    const meanings = createMatchPuzzle(createSource(CATALOG.terms, language)).rounds.flatMap(
      (round) => round.meanings,
    );

    expect(meanings).toHaveLength(12);
    expect(meanings.map(({ meaning }) => meaning.text)).toEqual(
      meanings.map(({ term }) => term.definition),
    );
  },
);

test('six terms fill two rounds that use all of them', () => {
  const { rounds, terms } = createMatchPuzzle(createSource(CATALOG.terms.slice(0, 6)));

  expect(rounds.map((round) => round.terms.length)).toEqual([5, 5]);
  expect(new Set(terms).size).toBe(6);
});

test('a pair matched after a mismatch is assisted', () => {
  expect(selectTiles(PULSE_TERM, RASH_MEANING, PULSE_MEANING, PULSE_TERM).answers).toEqual([
    { termId: 'pulse', outcome: 'assisted' },
  ]);
});

test('selecting a tile twice clears the selection', () => {
  expect(selectTiles(PULSE_TERM, PULSE_TERM).selectedTile).toBeUndefined();
});

test('another tile of the same column replaces the selection', () => {
  expect(selectTiles(PULSE_MEANING, RASH_MEANING)).toMatchObject({
    selectedTile: RASH_MEANING,
    missedTermIds: [],
  });
});

test('a matched pair scores once', () => {
  expect(selectTiles(PULSE_TERM, PULSE_MEANING, PULSE_TERM, PULSE_MEANING).answers).toHaveLength(1);
});

test('a synonym of every other learned term does not get a round of one pair', () => {
  const otherTerms = CATALOG.terms.slice(0, 5);
  const synonym = createTerm('observations', { synonymIds: otherTerms.map(({ id }) => id) });

  const { rounds } = createMatchPuzzle(createSource([synonym, ...otherTerms], 'es'));

  expect(rounds.map(({ terms }) => terms.length)).toEqual([5, 5]);
});
