import { z } from 'zod';

import { settingsSchema } from '../../src/types/learner';
import { devSettingsSchema } from '../devSettings';
import { TEST_LEARNER_NAMES } from '../testLearners';

const urlOptionsSchema = devSettingsSchema
  .extend({
    learner: z.enum(TEST_LEARNER_NAMES),
    language: settingsSchema.shape.uiLanguage,
    cardStyle: settingsSchema.shape.cardStyle,
    fontScale: z.coerce.number().positive(),
  })
  .partial();

export type UrlOptions = z.infer<typeof urlOptionsSchema>;

/** Parses the query string and removes it from the address, so that a reload keeps the progress. */
export function consumeUrlOptions(): UrlOptions {
  const options = urlOptionsSchema.parse(Object.fromEntries(new URLSearchParams(location.search)));
  history.replaceState(null, '', location.pathname);
  return options;
}
