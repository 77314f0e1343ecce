import type { Card, Topic } from '../topics/topicSchema';

export interface MediaPaths {
  imagePath: string;
  audioPath: string;
}

export interface ExampleDetail {
  speaker: Card['examples'][number]['kind'];
  /** In UTF-16 code units; endIndex is exclusive. */
  startIndex: number;
  endIndex: number;
}

type CopiedCardKey =
  'id' | 'topicId' | 'term' | 'ipa' | 'partOfSpeech' | 'definition' | 'layTerm' | 'translations';

export interface CatalogTerm extends Pick<Card, CopiedCardKey>, MediaPaths {
  variants?: Card['variants'];
  wordParts?: { text: string; meaning: string }[];
  synonymIds?: string[];
  examples: string[];
  exampleDetails: ExampleDetail[];
  frequencyRank: number;
}

interface CatalogTopic extends Pick<
  Topic,
  'id' | 'group' | 'titles' | 'order' | 'roles' | 'exams'
> {
  termIds: string[];
  coverTermId?: string;
}

export interface Catalog {
  version: number;
  publishedAt: string;
  topics: CatalogTopic[];
  terms: CatalogTerm[];
}
