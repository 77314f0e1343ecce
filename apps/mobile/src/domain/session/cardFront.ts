import type { LanguageCode } from '../../constants/languages';
import type { Term } from '../../types/catalog';
import type { CardProgress, LearnerData, LocalDate, Settings } from '../../types/learner';
import { hashText } from '../hash';
import { addDays } from '../localDate';
import { normalizeText } from '../search/normalizeText';
import { type Example, getMeaning, listExamplesWithSpan, type Meaning } from '../termText';

const MIXED_MINIMUM_INTERVAL_DAYS = 4;
const MIXED_OFFER_DELAY_DAYS = 7;
const MIXED_ROTATION = ['recall', 'listen', 'context'] as const;

export type CardFront =
  { kind: 'standard' | 'recall' | 'listen' } | { kind: 'context'; example: Example };

interface FrontOptions {
  cardStyle: Settings['cardStyle'];
  canListen: boolean;
}

/** A front that cannot be shown for this term is replaced with `recall`. */
export function selectCardFront(
  term: Term,
  card: CardProgress,
  { cardStyle, canListen }: FrontOptions,
): CardFront {
  const isMature = card.state === 'review' && card.intervalDays >= MIXED_MINIMUM_INTERVAL_DAYS;
  if (cardStyle === 'standard' || !isMature) return { kind: 'standard' };

  // The hash offsets the rotation, so that terms learned on the same day get different fronts.
  const rotationIndex = card.reps + hashText(term.id);
  const kind = MIXED_ROTATION[rotationIndex % MIXED_ROTATION.length];
  if (kind === 'listen' && canListen) return { kind };
  if (kind === 'context') {
    const examples = listExamplesWithSpan(term);
    const example = examples[Math.floor(rotationIndex / MIXED_ROTATION.length) % examples.length];
    if (example) return { kind, example };
  }
  return { kind: 'recall' };
}

/** Masks all but the first letter of each word: "nil by mouth" becomes "n__ b_ m____". */
export function createFirstLetterHint(termText: string): string {
  return termText.replace(
    /[^\s-]+/g,
    (word) => word.charAt(0) + word.slice(1).replace(/[^/&]/g, '_'),
  );
}

/** Returns the definition instead of a translation that contains the term, ignoring accents. */
export function getRecallMeaning(term: Term, language: LanguageCode): Meaning {
  const meaning = getMeaning(term, language);
  const containsTerm = ` ${normalizeText(meaning.text)} `.includes(` ${normalizeText(term.term)} `);
  return containsTerm ? getMeaning(term, 'en') : meaning;
}

export function shouldOfferMixedStyle({ settings, logs }: LearnerData, today: LocalDate): boolean {
  if (settings.mixedStyleOffered || settings.cardStyle === 'mixed') return false;
  const latestStartDate = addDays(today, -MIXED_OFFER_DELAY_DAYS);
  return [...logs.values()].some((log) => log.isStudyDay && log.date <= latestStartDate);
}
