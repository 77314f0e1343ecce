import type { LanguageCode } from '../../constants/languages';
import type { Term } from '../../types/catalog';
import type { CardProgress, LocalDate } from '../../types/learner';
import type { StudyContext } from '../../types/session';
import { listTermsByIds } from '../catalogIndex';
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
  /** Returns a uniform sample of the learned terms that satisfy `isEligible`. */
  sampleLearnedTerms: (count: number, isEligible: (term: Term) => boolean) => Term[];
  /** A weighted sample of the learned terms. Generators take terms from its start. */
  candidateTerms: readonly Term[];
  language: LanguageCode;
  random: Random;
}

function getCardWeight(card: CardProgress, recentDate: LocalDate): number {
  const criteria = [
    card.lapses > 0,
    card.easeFactor < LOW_EASE_FACTOR,
    card.learnedOn !== undefined && card.learnedOn >= recentDate,
  ];
  return BASE_WEIGHT + WEIGHT_PER_CRITERION * criteria.filter(Boolean).length;
}

export function createPuzzleSource(
  { catalog, learner, now }: StudyContext,
  random: Random,
): PuzzleSource {
  const cards = [...learner.cards.values()];
  const recentDate = addDays(toLocalDate(now), -RECENT_DAY_COUNT);

  function sampleTerms(
    count: number,
    getWeight: (card: CardProgress, term: Term) => number,
  ): Term[] {
    const sampledCards = sampleItems(cards, count, random, (card) => {
      const term = catalog.termsById.get(card.termId);
      return term && card.learnedOn ? getWeight(card, term) : 0;
    });
    return listTermsByIds(
      catalog,
      sampledCards.map(({ termId }) => termId),
    );
  }

  return {
    sampleLearnedTerms: (count, isEligible) =>
      sampleTerms(count, (_, term) => Number(isEligible(term))),
    candidateTerms: sampleTerms(CANDIDATE_COUNT, (card) => getCardWeight(card, recentDate)),
    language: learner.settings.translationLanguage,
    random,
  };
}

function listEnglishNames(term: Term): string[] {
  const layTerms = term.layTerm ? [term.layTerm.replace(/^(an?|the) /, '')] : [];
  return [term.term, ...layTerms, ...(term.variants ?? []).map((variant) => variant.text)];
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
    hasCommonText(listEnglishNames(first), listEnglishNames(second)) ||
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
