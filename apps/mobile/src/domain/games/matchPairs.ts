import type { Term } from '../../types/catalog';
import { findTranslation, getMeaning, type Meaning } from '../termText';
import { reorderItems, shuffleItems } from './random';
import type { GameAnswer } from './scoring';
import { type PuzzleSource, takeDistinctTerms } from './termSelection';

const MAXIMUM_ROUND_COUNT = 3;
const TRANSLATION_PAIR_COUNT = 5;
/** Definitions are longer than translations, so fewer fit on a screen. */
const DEFINITION_PAIR_COUNT = 4;

interface MatchRound {
  terms: Term[];
  /** In a different order from `terms`. */
  meanings: { term: Term; meaning: Meaning }[];
}

export interface MatchPuzzle {
  gameType: 'match';
  /** One term per pair. With few learned terms, a term can recur in a later round. */
  terms: Term[];
  rounds: MatchRound[];
}

export function createMatchPuzzle({ candidateTerms, language, random }: PuzzleSource): MatchPuzzle {
  const hasTranslations = candidateTerms.some((term) => findTranslation(term, language));
  const pairCount = hasTranslations ? TRANSLATION_PAIR_COUNT : DEFINITION_PAIR_COUNT;
  const roundCount = Math.min(MAXIMUM_ROUND_COUNT, Math.ceil(candidateTerms.length / pairCount));
  const usedTerms: Term[] = [];
  const rounds: MatchRound[] = [];

  while (rounds.length < roundCount) {
    const unusedTerms = candidateTerms.filter((term) => !usedTerms.includes(term));
    const orderedTerms = [...unusedTerms, ...shuffleItems(usedTerms, random)];
    let distinctTerms = takeDistinctTerms(orderedTerms, pairCount, language);
    // A first term that is interchangeable with all the others would be alone in its round.
    if (distinctTerms.length === 1)
      distinctTerms = takeDistinctTerms(orderedTerms.reverse(), pairCount, language);
    const terms = shuffleItems(distinctTerms, random);
    const meanings = reorderItems(terms, random).map((term) => ({
      term,
      meaning: getMeaning(term, language),
    }));
    usedTerms.push(...terms);
    rounds.push({ terms, meanings });
  }
  return { gameType: 'match', terms: usedTerms, rounds };
}

export interface MatchTile {
  column: 'term' | 'meaning';
  termId: string;
}

export interface MatchState {
  roundIndex: number;
  answers: GameAnswer[];
  selectedTile?: MatchTile;
  /** The two tiles of the last selection, when it was a mismatch. */
  mismatchedTiles: MatchTile[];
  /** Of the current round. */
  matchedTermIds: string[];
  /** Of the current round. */
  missedTermIds: string[];
}

export function startMatchRound(roundIndex: number, answers: GameAnswer[]): MatchState {
  return { roundIndex, answers, mismatchedTiles: [], matchedTermIds: [], missedTermIds: [] };
}

/** A mismatch counts against the term of the tile that was selected first. */
export function selectMatchTile(state: MatchState, tile: MatchTile): MatchState {
  const { selectedTile, matchedTermIds, missedTermIds } = state;
  const { termId } = tile;
  if (matchedTermIds.includes(termId)) return state;

  const clearedState = { ...state, selectedTile: undefined, mismatchedTiles: [] };
  if (!selectedTile || selectedTile.column === tile.column) {
    return selectedTile?.termId === termId ? clearedState : { ...clearedState, selectedTile: tile };
  }
  if (selectedTile.termId !== termId) {
    return {
      ...clearedState,
      mismatchedTiles: [selectedTile, tile],
      missedTermIds: [...missedTermIds, selectedTile.termId],
    };
  }
  const outcome = missedTermIds.includes(termId) ? 'assisted' : 'correct';
  return {
    ...clearedState,
    matchedTermIds: [...matchedTermIds, termId],
    answers: [...state.answers, { termId, outcome }],
  };
}
