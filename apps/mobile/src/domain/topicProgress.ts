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

/** Lists started topics, then topics not yet started, then finished topics, each in intake order. */
export function listTopicsByRelevance(
  catalog: CatalogIndex,
  cards: LearnerData['cards'],
): TopicProgress[] {
  const getRank = ({ learnedCount, termCount }: TopicProgress): number => {
    if (learnedCount === termCount) return 2;
    return learnedCount === 0 ? 1 : 0;
  };
  return catalog.topics
    .map((topic) => getTopicProgress(catalog, cards, topic))
    .sort(
      (first, second) => getRank(first) - getRank(second) || first.topic.order - second.topic.order,
    );
}
