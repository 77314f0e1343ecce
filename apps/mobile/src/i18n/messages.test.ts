import { LANGUAGE_CODES, type LanguageCode } from '../constants/languages';
import { MESSAGES_BY_LANGUAGE } from './messages';

const PLURAL_SUFFIX = /_[a-z]+$/;
const SAMPLE_COUNTS = [0, 1, 1.5, 2, 3, 5, 11, 21, 22, 100, 101, 2600];

function flattenMessages(language: LanguageCode): Map<string, string> {
  return new Map(
    Object.entries(MESSAGES_BY_LANGUAGE[language]).flatMap(([namespace, messages]) =>
      Object.entries<string>(messages).map(([key, text]) => [`${namespace}.${key}`, text] as const),
    ),
  );
}

function listPlaceholders(text = ''): string[] {
  return [...new Set(text.match(/{{(?!count).*?}}/g))].sort();
}

const englishMessages = flattenMessages('en');
const pluralKeys = [...englishMessages.keys()].filter((key) => key.endsWith('_other'));

describe.each(LANGUAGE_CODES)('%s', (language) => {
  const messages = flattenMessages(language);
  const categories = SAMPLE_COUNTS.map((count) => new Intl.PluralRules(language).select(count));

  test('has a form of each plural message for every count', () => {
    const requiredKeys = pluralKeys.flatMap((key) =>
      categories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`)),
    );

    expect(requiredKeys.filter((key) => !messages.get(key))).toEqual([]);
  });

  test('uses the placeholders of the English message', () => {
    const mismatches = [...messages].filter(
      ([key, text]) =>
        listPlaceholders(text).join() !==
        listPlaceholders(englishMessages.get(key.replace(PLURAL_SUFFIX, '_other'))).join(),
    );

    expect(mismatches).toEqual([]);
  });

  test('shows the count in each form that serves several counts', () => {
    const sharedCategories = categories.filter(
      (category, index) => categories.indexOf(category) !== index,
    );
    const countingKeys = pluralKeys
      .filter((key) => englishMessages.get(key)?.includes('{{count'))
      .flatMap((key) =>
        sharedCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`)),
      );

    expect(countingKeys.filter((key) => !messages.get(key)?.includes('{{count, number}}'))).toEqual(
      [],
    );
  });
});

test.each(LANGUAGE_CODES.filter((language) => language !== 'en'))(
  '%s has no sentence left in English',
  (language) => {
    const untranslatedMessages = [...flattenMessages(language)].filter(
      ([key, text]) => text === englishMessages.get(key) && /[a-z]+ [a-z]+ [a-z]+/.test(text),
    );

    expect(untranslatedMessages).toEqual([]);
  },
);
