import { createFinding, type Finding } from '../findings';
import { type Card, listTermForms } from '../topics/topicSchema';
import { containsPhrase } from './words';

/** The topic whose headwords and variants are drug names. */
const MEDICINES_TOPIC_ID = 'common-medicines';
/** Stems of international nonproprietary names, for drugs that have no card. */
const DRUG_STEM_PATTERN =
  /\binsulin\b|\w(cillin|m[iy]cin|cycline|floxacin|olol|pril|sartan|statin|azole|azepam|parin|dipine|caine|profen|codone|sone|semide)\b/i;
/** A number with a dose unit, except in a concentration such as "90 mg/dL". */
const DOSE_PATTERN =
  /\b(\d+(\.\d+)?|one|two|three|four|five|six|eight|ten|twenty|forty|fifty|hundred) ?(mg|mcg|µg|g|ml|iu|units?|(milli|micro)?grams?)\b(?!\/d?l\b| per (deci)?lit)/i;

export function checkClinicalAdvice(cards: Card[]): Finding[] {
  const drugNames = cards
    .filter((card) => card.topicId === MEDICINES_TOPIC_ID)
    .flatMap(listTermForms);
  const hasDrugName = (text: string): boolean =>
    DRUG_STEM_PATTERN.test(text) || drugNames.some((name) => containsPhrase(text, name));

  return cards.flatMap((card) =>
    [card.definition, ...card.examples.map(({ text }) => text.replace(/[[\]]/g, ''))]
      .filter((text) => DOSE_PATTERN.test(text) && hasDrugName(text))
      .map((text) => createFinding(card, 'clinical-advice', `names a drug and a dose: "${text}"`)),
  );
}
