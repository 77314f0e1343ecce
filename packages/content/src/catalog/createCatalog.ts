import { groupBy } from '../groupBy';
import type { WordParts } from '../topics/loadWordParts';
import { parseMarkedExample } from '../topics/parseMarkedExample';
import type { Card, Topic } from '../topics/topicSchema';
import type { Catalog, CatalogTerm, ExampleDetail, MediaPaths } from './catalogTypes';

export type CardWithMedia = Card & MediaPaths;

/** The server's publish command raises this above the live release's version. */
const INITIAL_VERSION = 1;

function omitEmptyList<Item>(items: Item[]): Item[] | undefined {
  return items.length > 0 ? items : undefined;
}

function convertExample({ kind, text }: Card['examples'][number]): {
  text: string;
  details: ExampleDetail;
} {
  const example = parseMarkedExample(text);
  if (!example) throw new Error(`Example "${text}" must have exactly one bracketed span`);
  const { before, span, after } = example;
  return {
    text: before + span + after,
    details: { speaker: kind, startIndex: before.length, endIndex: before.length + span.length },
  };
}

/** Returns the sorted synonym ids of each card, counting a link in either direction. */
function getSymmetricSynonyms(cards: Card[]): Map<string, string[]> {
  const synonyms = new Map(cards.map((card) => [card.id, new Set<string>()]));
  for (const card of cards) {
    for (const synonymId of card.synonymIds.filter((id) => synonyms.has(id))) {
      synonyms.get(card.id)?.add(synonymId);
      synonyms.get(synonymId)?.add(card.id);
    }
  }
  return new Map([...synonyms].map(([id, synonymIds]) => [id, [...synonymIds].sort()]));
}

function createTerm(
  card: CardWithMedia,
  index: number,
  synonymIds: string[],
  wordParts: WordParts,
): CatalogTerm {
  const examples = card.examples.map(convertExample);
  return {
    id: card.id,
    topicId: card.topicId,
    term: card.term,
    ipa: card.ipa,
    partOfSpeech: card.partOfSpeech,
    definition: card.definition,
    variants: omitEmptyList(card.variants),
    layTerm: card.layTerm,
    wordParts: omitEmptyList(
      card.wordParts.flatMap((text) => {
        const meaning = wordParts.get(text);
        return meaning ? [{ text, meaning }] : [];
      }),
    ),
    synonymIds: omitEmptyList(synonymIds),
    translations: card.translations,
    examples: examples.map(({ text }) => text),
    exampleDetails: examples.map(({ details }) => details),
    imagePath: card.imagePath,
    audioPath: card.audioPath,
    frequencyRank: index + 1,
  };
}

/** Returns the catalog of cards. A topic with no entry in cards is omitted. */
export function createCatalog(
  topics: Topic[],
  cards: CardWithMedia[],
  wordParts: WordParts,
  publishedAt: Date,
): Catalog {
  const cardsByTopicId = groupBy(cards, (card) => card.topicId);
  const synonyms = getSymmetricSynonyms(cards);
  return {
    version: INITIAL_VERSION,
    publishedAt: publishedAt.toISOString().slice(0, 'YYYY-MM-DD'.length),
    topics: topics.flatMap(({ id, group, titles, order, roles, exams, coverTermId }) => {
      const termIds = cardsByTopicId.get(id)?.map((card) => card.id);
      if (!termIds) return [];
      const coverId = termIds.includes(coverTermId) ? coverTermId : undefined;
      return [{ id, group, titles, order, termIds, roles, exams, coverTermId: coverId }];
    }),
    terms: [...cardsByTopicId.values()].flatMap((topicCards) =>
      topicCards.map((card, index) =>
        createTerm(card, index, synonyms.get(card.id) ?? [], wordParts),
      ),
    ),
  };
}
