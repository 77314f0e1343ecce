import type * as Translator from './translator';

const { PluralRules } = Intl;

/** Loads the module as Hermes does, where Intl.PluralRules is undefined. */
function loadWithoutPluralRules(): typeof Translator {
  Reflect.deleteProperty(Intl, 'PluralRules');
  jest.resetModules();
  return jest.requireActual('./translator');
}

afterEach(() => void Reflect.set(Intl, 'PluralRules', PluralRules));

test.each([
  { language: 'ru', counts: [1, 2, 5, 21], expected: ['one', 'few', 'many', 'one'] },
  {
    language: 'ar',
    counts: [0, 1, 2, 3, 11, 100],
    expected: ['zero', 'one', 'two', 'few', 'many', 'other'],
  },
] as const)(
  'without Intl.PluralRules, $language selects $expected',
  ({ language, counts, expected }) => {
    const t = loadWithoutPluralRules().getTranslator(language);

    const usedKeys = counts.map(
      (count) => t('reminders.reviewsDue', { count, returnDetails: true }).exactUsedKey,
    );

    expect(usedKeys).toEqual(expected.map((category) => `reminders.reviewsDue_${category}`));
  },
);

test('numbers use the separators of the language', () => {
  expect(
    loadWithoutPluralRules().getTranslator('de')('reminders.reviewsDue', { count: 2600 }),
  ).toContain('2.600');
});
