import type { CatalogIndex, Topic } from '../types/catalog';
import type { LearnerData } from '../types/learner';
import { filterLearnedTerms } from './cardQueries';
import { listTopicTerms } from './catalogIndex';

export interface TopicProgress {
  topic: Topic;
  learnedCount: number;
  termCount: number;
}

export function getTopicProgress(
  catalog: CatalogIndex,
  cards: LearnerData['cards'],
  topic: Topic,
): TopicProgress {
  const terms = listTopicTerms(catalog, topic.id);
  return { topic, learnedCount: filterLearnedTerms(terms, cards).length, termCount: terms.length };
}

export function isTopicFinished({ learnedCount, termCount }: TopicProgress): boolean {
  return learnedCount === termCount;
}

/** Lists the topics that have terms, in intake order. */
export function listTopicProgress(
  catalog: CatalogIndex,
  cards: LearnerData['cards'],
): TopicProgress[] {
  return catalog.topics
    .map((topic) => getTopicProgress(catalog, cards, topic))
    .filter(({ termCount }) => termCount > 0);
}

function getRelevanceRank(progress: TopicProgress): number {
  if (isTopicFinished(progress)) return 2;
  return progress.learnedCount === 0 ? 1 : 0;
}

/** Lists started topics, then topics not yet started, then finished topics, each in intake order. */
export function listTopicsByRelevance(
  catalog: CatalogIndex,
  cards: LearnerData['cards'],
): TopicProgress[] {
  return listTopicProgress(catalog, cards).sort(
    (first, second) =>
      getRelevanceRank(first) - getRelevanceRank(second) || first.topic.order - second.topic.order,
  );
}

/** Returns the first unfinished topic after `currentTopic`, wrapping around to the start. */
export function findNextTopic(
  topics: readonly TopicProgress[],
  currentTopic: Topic,
): Topic | undefined {
  const unfinishedTopics = topics
    .filter((progress) => !isTopicFinished(progress))
    .map(({ topic }) => topic);
  return unfinishedTopics.find((topic) => topic.order > currentTopic.order) ?? unfinishedTopics[0];
}
