import { createFinding, type Finding } from '../findings';
import { type Card, listTermForms } from '../topics/topicSchema';
import { containsPhrase, countWords, getStem, splitWords } from './words';

const MIN_WORD_COUNT = 5;
const MAX_WORD_COUNT = 20;

function checkLength(card: Card): Finding[] {
  const wordCount = countWords(card.definition);
  if (wordCount >= MIN_WORD_COUNT && wordCount <= MAX_WORD_COUNT) return [];
  const message = `definition has ${wordCount} words, expected ${MIN_WORD_COUNT}-${MAX_WORD_COUNT}`;
  return [createFinding(card, 'word-count', message)];
}

function checkLeak(card: Card): Finding[] {
  const leakedForm = listTermForms(card).find((form) => containsPhrase(card.definition, form));
  if (leakedForm) {
    return [createFinding(card, 'leaking-definition', `definition contains "${leakedForm}"`)];
  }
  const stem = getStem(card.term.toLowerCase());
  const inflection = splitWords(card.definition.toLowerCase()).find(
    (word) => getStem(word) === stem,
  );
  if (!inflection || card.partOfSpeech === 'abbreviation') return [];
  const message = `definition contains "${inflection}", which has the term's stem`;
  return [createFinding(card, 'definition-stem', message)];
}

export function checkDefinition(card: Card): Finding[] {
  return [...checkLength(card), ...checkLeak(card)];
}
