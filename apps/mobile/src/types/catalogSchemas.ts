import { z } from 'zod';

import { EXAMS, ROLES } from '../constants/study';
import type { Catalog, Term, Topic, TopicMedia } from './catalog';

const textSchema = z.string().min(1);

/** Relative segments that do not start with a dot, so that a path stays inside the media cache. */
const mediaPathSchema = z.string().regex(/^[\w-][\w.-]*(\/[\w-][\w.-]*)*$/);

const topicSchema = z.object({
  id: textSchema,
  group: textSchema,
  titles: z.record(z.string(), z.string()),
  order: z.int(),
  termIds: z.array(textSchema),
  roles: z.array(z.enum(ROLES)).optional(),
  exams: z.array(z.enum(EXAMS)).optional(),
  coverTermId: textSchema.optional(),
}) satisfies z.ZodType<Topic>;

const exampleDetailSchema = z.object({
  speaker: z.enum(['fromPatient', 'toPatient', 'toColleague', 'inNotes']).optional(),
  startIndex: z.int().nonnegative().optional(),
  endIndex: z.int().nonnegative().optional(),
});

const termSchema = z.object({
  id: textSchema,
  topicId: textSchema,
  term: textSchema,
  ipa: z.string().optional(),
  partOfSpeech: z
    .enum(['noun', 'verb', 'adjective', 'adverb', 'phrase', 'abbreviation'])
    .optional(),
  definition: textSchema,
  variants: z
    .array(
      z.object({
        kind: z.enum(['us', 'abbreviation', 'fullForm', 'medicalName']),
        text: textSchema,
      }),
    )
    .optional(),
  layTerm: z.string().optional(),
  wordParts: z.array(z.object({ text: textSchema, meaning: textSchema })).optional(),
  synonymIds: z.array(textSchema).optional(),
  translations: z.record(z.string(), z.string()),
  examples: z.array(textSchema).length(3),
  exampleDetails: z.array(exampleDetailSchema).optional(),
  imagePath: mediaPathSchema,
  audioPath: mediaPathSchema,
  frequencyRank: z.int(),
}) satisfies z.ZodType<Term>;

export const catalogVersionSchema = z.object({ version: z.int() });

export const catalogSchema = catalogVersionSchema
  .extend({
    publishedAt: textSchema,
    topics: z.array(topicSchema).min(1),
    terms: z.array(termSchema).min(1),
  })
  .refine(({ topics, terms }) => {
    const topicIds = new Set(topics.map((topic) => topic.id));
    return terms.every((term) => topicIds.has(term.topicId));
  }, 'A term has a topicId that is not in topics.') satisfies z.ZodType<Catalog>;

export const topicMediaSchema = z.object({
  topicId: textSchema,
  files: z.array(
    z.object({
      termId: textSchema,
      kind: z.enum(['image', 'audio']),
      path: mediaPathSchema,
      url: textSchema,
      sizeBytes: z.int(),
    }),
  ),
}) satisfies z.ZodType<TopicMedia>;
