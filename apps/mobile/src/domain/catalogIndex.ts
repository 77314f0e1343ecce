import type { Catalog, CatalogIndex, Term, Topic } from '../types/catalog';

function compareByRank(first: Term, second: Term): number {
  return first.frequencyRank - second.frequencyRank || (first.id < second.id ? -1 : 1);
}

export function indexCatalog(catalog: Catalog): CatalogIndex {
  const topics = [...catalog.topics].sort((first, second) => first.order - second.order);
  const termsByTopicId = new Map<string, Term[]>(topics.map((topic) => [topic.id, []]));
  const termsById = new Map<string, Term>();
  for (const term of catalog.terms) {
    termsById.set(term.id, term);
    termsByTopicId.get(term.topicId)?.push(term);
  }
  termsByTopicId.forEach((topicTerms) => topicTerms.sort(compareByRank));

  return {
    version: catalog.version,
    publishedAt: catalog.publishedAt,
    topics,
    terms: [...termsByTopicId.values()].flat(),
    topicsById: new Map(topics.map((topic) => [topic.id, topic])),
    termsById,
    termsByTopicId,
  };
}

export function listTopicTerms(catalog: CatalogIndex, topicId: string): readonly Term[] {
  return catalog.termsByTopicId.get(topicId) ?? [];
}

/** Skips the ids that are not in the catalog. */
export function listTermsByIds(catalog: CatalogIndex, termIds: readonly string[]): Term[] {
  return termIds.flatMap((termId) => catalog.termsById.get(termId) ?? []);
}

export function findCoverTerm(catalog: CatalogIndex, topic: Topic): Term | undefined {
  return catalog.termsById.get(topic.coverTermId ?? '') ?? listTopicTerms(catalog, topic.id)[0];
}
