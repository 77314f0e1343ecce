import type { en } from './locales/en';

type English = typeof en;

type LocalizedKey<
  Key,
  Category extends Intl.LDMLPluralRule,
> = Key extends `${infer Name}_${'one' | 'other'}` ? `${Name}_${Category}` : Key;

/** Every English key, with one form of each plural message per plural category of the language. */
export type Messages<Category extends Intl.LDMLPluralRule> = {
  [Namespace in keyof English]: Record<LocalizedKey<keyof English[Namespace], Category>, string>;
};
