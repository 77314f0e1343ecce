import type { LanguageCode } from '../../constants/languages';
import type { Term } from '../../types/catalog';
import type { CardProgress, LocalDate } from '../../types/learner';
import type { StudyContext } from '../../types/session';
import { filterLearnedTerms } from '../cardQueries';
import { addDays, toLocalDate } from '../localDate';
import { findTranslation } from '../termText';
import { type Random, sampleItems } from './random';

const CANDIDATE_COUNT = 40;
const RECENT_DAY_COUNT = 7;
const LOW_EASE_FACTOR = 2.4;
const BASE_WEIGHT = 0.1;
const WEIGHT_PER_CRITERION = 0.3;

/** The input of every puzzle generator. */
export interface PuzzleSource {
  learnedTerms: readonly Term[];
  /** A weighted sample of `learnedTerms`. Generators take terms from its start. */
  candidateTerms: readonly Term[];
  language: LanguageCode;
  random: Random;
}

function getCardWeight(card: CardProgress | undefined, recentDate: LocalDate): number {
  if (!card?.learnedOn) return BASE_WEIGHT;
  const criteria = [
    card.lapses > 0,
    card.easeFactor < LOW_EASE_FACTOR,
    card.learnedOn >= recentDate,
  ];
  return BASE_WEIGHT + WEIGHT_PER_CRITERION * criteria.filter(Boolean).length;
}

export function createPuzzleSource(
  { catalog, learner, now }: StudyContext,
  random: Random,
): PuzzleSource {
  const learnedTerms = filterLearnedTerms(catalog.terms, learner.cards);
  const recentDate = addDays(toLocalDate(now), -RECENT_DAY_COUNT);
  const candidateTerms = sampleItems(learnedTerms, CANDIDATE_COUNT, random, (term) =>
    getCardWeight(learner.cards.get(term.id), recentDate),
  );
  return { learnedTerms, candidateTerms, language: learner.settings.translationLanguage, random };
}

function listSpellings(term: Term): string[] {
  return [term.term, ...(term.variants ?? []).map((variant) => variant.text)];
}

/** A translation can list alternatives, separated by commas, semicolons or slashes. */
function listMeanings(term: Term, language: LanguageCode): string[] {
  return [term.definition, ...(findTranslation(term, language)?.split(/\s*[,;/،]\s*/) ?? [])];
}

function hasCommonText(firstTexts: string[], secondTexts: string[]): boolean {
  const lowerCaseTexts = firstTexts.map((text) => text.toLowerCase());
  return secondTexts.some((text) => lowerCaseTexts.includes(text.toLowerCase()));
}

/** True when both terms could answer one question. A term is interchangeable with itself. */
export function areInterchangeable(first: Term, second: Term, language: LanguageCode): boolean {
  return (
    first.synonymIds?.includes(second.id) ||
    second.synonymIds?.includes(first.id) ||
    hasCommonText(listSpellings(first), listSpellings(second)) ||
    hasCommonText(listMeanings(first, language), listMeanings(second, language))
  );
}

/** Takes up to `count` terms in order, skipping each that is interchangeable with an earlier one. */
export function takeDistinctTerms(
  terms: readonly Term[],
  count: number,
  language: LanguageCode,
): Term[] {
  const distinctTerms: Term[] = [];
  for (const term of terms) {
    if (distinctTerms.length === count) break;
    if (!distinctTerms.some((other) => areInterchangeable(term, other, language)))
      distinctTerms.push(term);
  }
  return distinctTerms;
}
