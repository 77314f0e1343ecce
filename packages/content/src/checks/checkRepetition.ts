import { createFinding, type Finding } from '../findings';
import { groupBy } from '../groupBy';
import type { Card } from '../topics/topicSchema';
import { normalizeText } from './words';

export interface CardValue {
  card: Card;
  value: string;
}

const MIN_TEMPLATE_COUNT = 3;
const MAX_OPENING_SHARE = 0.02;
/** Below this count, a share says more about the catalog's size than about its style. */
const MIN_OPENING_COUNT = 20;
const MAX_LISTED_CARD_COUNT = 3;

function findRepeatedValues(entries: CardValue[], minimumCount: number): CardValue[][] {
  const groups = groupBy(entries, ({ value }) => value).values();
  return [...groups].filter((group) => group.length >= minimumCount);
}

function listOtherCards(group: CardValue[], entry: CardValue): string {
  return group
    .filter((other) => other !== entry)
    .slice(0, MAX_LISTED_CARD_COUNT)
    .map(({ card }) => `${card.topicId}/${card.id}`)
    .join(', ');
}

export function findDuplicates(fieldName: string, entries: CardValue[]): Finding[] {
  return findRepeatedValues(entries, 2).flatMap((group) =>
    group.map((entry) =>
      createFinding(
        entry.card,
        'duplicate',
        `same ${fieldName} as ${listOtherCards(group, entry)}`,
      ),
    ),
  );
}

function collectValues(cards: Card[], getValues: (card: Card) => string[]): CardValue[] {
  return cards.flatMap((card) => getValues(card).map((value) => ({ card, value })));
}

function getSentenceFrame(example: string): string {
  return example
    .split(/\[.*\]/)
    .map((context) => normalizeText(context.replace(/\d+([.,/:]\d+)*/g, '0')))
    .join(' _ ')
    .trim();
}

function findTemplates(frames: CardValue[]): Finding[] {
  return findRepeatedValues(frames, MIN_TEMPLATE_COUNT).flatMap((group) =>
    group.map((entry) => {
      const message = `sentence frame "${entry.value}" is also used by ${listOtherCards(group, entry)}`;
      return createFinding(entry.card, 'template', message);
    }),
  );
}

function findRepeatedOpenings(frames: CardValue[]): Finding[] {
  const openings = frames.map(({ card, value }) => ({
    card,
    value: value.split(' ', 3).join(' '),
  }));
  const minimumCount = Math.max(
    MIN_OPENING_COUNT,
    Math.floor(frames.length * MAX_OPENING_SHARE) + 1,
  );
  return findRepeatedValues(openings, minimumCount).flatMap((group) =>
    group.map(({ card, value }) => {
      const message = `"${value}" opens ${group.length} of ${frames.length} examples`;
      return createFinding(card, 'repeated-opening', message);
    }),
  );
}

export function checkRepetition(cards: Card[]): Finding[] {
  const uniqueFields: Record<string, (card: Card) => string[]> = {
    headword: (card) => [card.term.toLowerCase()],
    definition: (card) => [normalizeText(card.definition)],
    example: (card) => card.examples.map(({ text }) => normalizeText(text)),
  };
  const frames = collectValues(cards, (card) =>
    card.examples.map(({ text }) => getSentenceFrame(text)),
  );
  return [
    ...Object.entries(uniqueFields).flatMap(([fieldName, getValues]) =>
      findDuplicates(fieldName, collectValues(cards, getValues)),
    ),
    ...findTemplates(frames),
    ...findRepeatedOpenings(frames),
  ];
}
