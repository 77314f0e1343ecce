import { z } from 'zod';

import { WARNING_NAMES } from '../findings';

// prettier-ignore
export const TRANSLATION_LANGUAGES = [
  'es', 'pt', 'fr', 'de', 'ru', 'it', 'tr', 'pl', 'hi', 'ko', 'vi', 'id', 'ar',
] as const;

export type TranslationLanguage = (typeof TRANSLATION_LANGUAGES)[number];

const textSchema = z.string().trim().min(1, 'must not be empty');
const idSchema = z
  .string()
  .regex(/^[a-z0-9]+(-[a-z0-9]+)*$/, 'must be lower-case ASCII words joined by hyphens');

/** Parses a list item written as `kind: text`. */
function createLabelledTextSchema<const Kind extends string>(
  kinds: readonly [Kind, ...Kind[]],
): z.ZodType<{ kind: Kind; text: string }> {
  const message = `must be a single "kind: text" pair, where kind is one of ${kinds.join(', ')}`;
  return z.record(z.string(), textSchema, message).transform((mapping, context) => {
    const [entry, ...otherEntries] = Object.entries(mapping);
    const kind = kinds.find((candidate) => candidate === entry?.[0]);
    if (entry && kind && otherEntries.length === 0) return { kind, text: entry[1] };
    context.addIssue(`${message}; got ${JSON.stringify(mapping)}`);
    return z.NEVER;
  });
}

export const cardSchema = z.strictObject({
  id: idSchema,
  term: textSchema,
  ipa: textSchema,
  partOfSpeech: z.enum(['noun', 'verb', 'adjective', 'adverb', 'phrase', 'abbreviation']),
  definition: textSchema,
  variants: z
    .array(createLabelledTextSchema(['us', 'abbreviation', 'fullForm', 'medicalName']))
    .default([]),
  layTerm: textSchema.optional(),
  wordParts: z.array(textSchema).default([]),
  synonymIds: z.array(idSchema).default([]),
  examples: z
    .array(createLabelledTextSchema(['fromPatient', 'toPatient', 'toColleague', 'inNotes']))
    .length(3, 'must have exactly 3 items'),
  translations: z.record(z.enum(TRANSLATION_LANGUAGES), textSchema),
  acceptedWarnings: z.partialRecord(z.enum(WARNING_NAMES), textSchema).default({}),
  // Optional, so text and audio can precede the picture. planPictures reports its absence.
  picture: textSchema.optional(),
});

export const topicSchema = z.strictObject({
  id: idSchema,
  order: z
    .string()
    .regex(/^[1-9]\d*$/, 'must be a positive integer')
    .transform(Number),
  group: z.enum(['core', 'history', 'treatment', 'anatomy', 'ward', 'team']),
  roles: z.array(z.enum(['doctor', 'nurse', 'student', 'other'])),
  exams: z.array(z.enum(['OET', 'NCLEX', 'USMLE', 'PLAB', 'IELTS'])),
  coverTermId: idSchema,
  titles: z.record(z.enum(['en', ...TRANSLATION_LANGUAGES]), textSchema),
  // Cards are validated individually, so one invalid card does not hide the others.
  terms: z.array(z.unknown()).min(1, 'must have at least 1 card'),
});

export type Card = z.output<typeof cardSchema> & { topicId: string };

/** Returns the headword and its variants. */
export function listTermForms(card: Card): string[] {
  return [card.term, ...card.variants.map(({ text }) => text)];
}

export type Topic = Omit<z.output<typeof topicSchema>, 'terms'> & {
  cards: Card[];
  /** Ids of all cards in the file, including those that failed validation. */
  declaredTermIds: string[];
};
