import type { CatalogIndex, Term } from '../types/catalog';
import type { CardProgress, LearnerData, LocalDate } from '../types/learner';
import { addDays, getStartOfDate } from './localDate';

type Cards = LearnerData['cards'];

export type TermStatus = 'new' | 'pending' | 'learning' | 'learned';

export function getTermStatus(card: CardProgress | undefined): TermStatus {
  if (!card) return 'new';
  if (card.learnedOn) return 'learned';
  return card.state === 'new' ? 'pending' : 'learning';
}

/** Lists the cards whose term is in the catalog. Cards of removed terms stay stored. */
export function listActiveCards(catalog: CatalogIndex, cards: Cards): CardProgress[] {
  return [...cards.values()].filter((card) => catalog.termsById.has(card.termId));
}

/** A review is due from the start of the local date of its `dueAt`. Includes overdue reviews. */
export function filterDueReviews(cards: readonly CardProgress[], date: LocalDate): CardProgress[] {
  // UTC timestamps in ISO 8601 sort chronologically as strings.
  const endOfDate = getStartOfDate(addDays(date, 1)).toISOString();
  return cards.filter((card) => card.state === 'review' && card.dueAt < endOfDate);
}

export function filterLearnedTerms(terms: readonly Term[], cards: Cards): Term[] {
  return terms.filter((term) => cards.get(term.id)?.learnedOn !== undefined);
}

export function filterNewTerms(terms: readonly Term[], cards: Cards): Term[] {
  return terms.filter((term) => !cards.has(term.id));
}
