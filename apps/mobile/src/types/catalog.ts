import type { components } from './api.generated';

type Schemas = components['schemas'];

export type Catalog = Schemas['Catalog'];
export type Topic = Schemas['Topic'];
export type Term = Schemas['Term'];
export type MediaFile = Schemas['MediaFile'];
export type TopicMedia = Schemas['TopicMedia'];
export type MediaKind = MediaFile['kind'];
export type Speaker = NonNullable<Schemas['ExampleDetail']['speaker']>;

/** The catalog with its lookup tables. */
export interface CatalogIndex {
  version: number;
  publishedAt: string;
  /** Sorted by `order`. */
  topics: readonly Topic[];
  /** Sorted in intake order: topic order, frequency rank, id. */
  terms: readonly Term[];
  topicsById: ReadonlyMap<string, Topic>;
  termsById: ReadonlyMap<string, Term>;
  termsByTopicId: ReadonlyMap<string, readonly Term[]>;
}
