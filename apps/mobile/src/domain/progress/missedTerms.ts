import type { CatalogIndex, Term } from '../../types/catalog';
import type { CardProgress, LearnerData } from '../../types/learner';

const MISSED_TERM_LIMIT = 5;

interface MissedTerm {
  term: Term;
  card: CardProgress;
}

/** Lists the terms with the most lapses. Equal counts are ordered by the lowest ease factor. */
export function listMostMissedTerms(
  catalog: CatalogIndex,
  cards: LearnerData['cards'],
): MissedTerm[] {
  return catalog.terms
    .flatMap((term) => {
      const card = cards.get(term.id);
      return card && card.lapses > 0 ? { term, card } : [];
    })
    .sort(
      ({ card: first }, { card: second }) =>
        second.lapses - first.lapses || first.easeFactor - second.easeFactor,
    )
    .slice(0, MISSED_TERM_LIMIT);
}
