import { describe, expect, it } from 'vitest';

import type { ContentPaths } from '../contentPaths';
import { formatFinding } from '../findings';
import { renderMedia } from '../media/renderMedia';
import {
  createContentFixture,
  FAKE_RENDERERS,
  fakePictureRenderer,
  FEVER,
  TACHYCARDIA,
} from '../testing/contentFixture';
import { checkContent, type CheckOptions } from './checkContent';

function getReport(paths: ContentPaths, options?: CheckOptions): string[] {
  return checkContent(paths, options).findings.map(formatFinding);
}

function checkCards(cards: Record<string, unknown>[], options?: CheckOptions): string[] {
  return getReport(createContentFixture(cards).paths, options);
}

function replaceExample(text: string): object {
  return { examples: [{ inNotes: text }, ...FEVER.examples.slice(1)] };
}

function replaceTranslations(changes: Record<string, string | undefined>): object {
  return { translations: { ...FEVER.translations, ...changes } };
}

describe('one card', () => {
  it.each([
    ['error invalid-field: ipa: is missing', { ipa: undefined }],
    ['error invalid-field: translations.ko: is missing', replaceTranslations({ ko: undefined })],
    ['error invalid-field: Unrecognized key: "layterm"', { layterm: 'hot' }],
    [
      'error invalid-field: variants[0]: must be a single "kind: text" pair',
      { variants: [{ uk: 'x' }] },
    ],
    ['error invalid-ipa: symbol "ː"', { ipa: 'ˈfiːvə' }],
    ['error word-count: definition has 2 words', { definition: 'Too hot.' }],
    ['error word-count: example 1 has 3 words', replaceExample('No [fever] overnight.')],
    ['error broken-mark: example 1 must have', replaceExample('He had a fever all night.')],
    [
      'error broken-mark: example 1 must have',
      replaceExample('A [fever] and [chills] all night long.'),
    ],
    [
      'error broken-mark: example 1 also has',
      replaceExample('Fever again, the third [fever] this week.'),
    ],
    [
      'error paraphrase: examples 1 and 2',
      replaceExample('We sent blood cultures when her [fever] reached 39.'),
    ],
    ['error leaking-definition', { definition: 'Fever is a high body temperature.' }],
    ['error leaking-definition', { variants: [{ us: 'body temperature' }] }],
    ['error unknown-reference: wordParts: "pyr-"', { wordParts: ['pyr-'] }],
    ['error unknown-reference: synonymIds: no term has id "pyrexia"', { synonymIds: ['pyrexia'] }],
    ['error unused-acceptance', { acceptedWarnings: { untranslated: 'A loanword.' } }],
    ['warning definition-stem', { definition: 'The high temperature seen in fevers.' }],
    ['warning untranslated: ru "fever" is not in Cyrillic', replaceTranslations({ ru: 'fever' })],
    ['warning untranslated: ko "발熱" is not in Hangul', replaceTranslations({ ko: '발熱' })],
    [
      'warning untranslated: the English term is unchanged in de',
      { term: 'hay fever', ...replaceTranslations({ de: 'Hay fever' }) },
    ],
    ['warning wrong-stress: "fiˈvɜr" stresses syllable 2 of 2', { ipa: 'fiˈvɜr' }],
    ['warning clinical-advice', replaceExample('Give amoxicillin 500 mg for the [fever].')],
  ])('reports %s', (expected, changes) => {
    expect(checkCards([{ ...FEVER, ...changes }])).toEqual([
      expect.stringContaining(`topics/vital-signs.yaml: fever: ${expected}`),
    ]);
  });

  it.each([
    ['a complete card', {}],
    ['a cognate', replaceTranslations({ de: 'Fever' })],
    ['an abbreviation inside a native translation', replaceTranslations({ ru: 'лихорадка Q' })],
    ['a variant that is part of a definition word', { variants: [{ abbreviation: 'temp' }] }],
    ['an abbreviation spelled like a definition word', { variants: [{ abbreviation: 'IS' }] }],
    [
      'a lab value beside a drug',
      replaceExample('Despite insulin and no [fever], glucose is 300 mg/dL.'),
    ],
    ['an accepted warning', { ipa: 'fiˈvɜr', acceptedWarnings: { 'wrong-stress': 'A reason.' } }],
  ])('passes %s', (_description, changes) => {
    expect(checkCards([{ ...FEVER, ...changes }])).toEqual([]);
  });

  it('requires one example of at most ten words', () => {
    const examples = FEVER.examples.map((example) => ({
      inNotes: `${Object.values(example)[0]} It is so for them.`,
    }));
    expect(checkCards([{ ...FEVER, examples }])).toEqual([
      expect.stringContaining('one example must have at most 10 words'),
    ]);
  });
});

describe('several cards', () => {
  it.each([
    ['duplicate: same id', { id: 'tachycardia' }],
    ['duplicate: same headword', { term: 'Tachycardia' }],
    ['duplicate: same definition', { definition: TACHYCARDIA.definition }],
    ['duplicate: same example', { examples: TACHYCARDIA.examples }],
    ['warning hidden-synonym', { translations: TACHYCARDIA.translations }],
  ])('reports %s', (expected, changes) => {
    expect(checkCards([TACHYCARDIA, { ...FEVER, ...changes }])).toContainEqual(
      expect.stringContaining(expected),
    );
  });

  it.each([
    { synonymIds: ['tachycardia'] },
    { acceptedWarnings: { 'hidden-synonym': 'A reason.' } },
  ])('passes shared translations when one card has %j', (changes) => {
    const card = { ...FEVER, translations: TACHYCARDIA.translations, ...changes };
    expect(checkCards([TACHYCARDIA, card])).toEqual([]);
  });

  it('reports a hypo- and hyper- pair that shares a translation', () => {
    const report = checkCards([
      { ...TACHYCARDIA, term: 'hypothermia' },
      { ...FEVER, term: 'hyperthermia', ...replaceTranslations({ ko: '빈맥' }) },
    ]);
    expect(report).toContainEqual(expect.stringContaining('reversed-meaning: shares its ko'));
  });

  it.each([
    ['template', 2, 0],
    ['template', 3, 3],
    ['repeated-opening', 19, 0],
    ['repeated-opening', 20, 20],
  ])('%s: a frame on %i cards gives %i findings', (checkName, cardCount, expectedCount) => {
    const cards = Array.from({ length: cardCount }, (_, index) => ({
      ...FEVER,
      id: `term-${index}`,
      ...replaceExample(`The man in bed ${index} has [term ${index}].`),
    }));
    const lines = checkCards(cards).filter(
      (line) => line.includes(checkName) && line.includes('"the man in'),
    );
    expect(lines).toHaveLength(expectedCount);
  });
});

describe('topic files', () => {
  it('reports a cover that is not in the topic', () => {
    const { paths, writeTopic } = createContentFixture();
    writeTopic([FEVER], { coverTermId: 'pulse' });
    expect(getReport(paths)).toEqual([expect.stringContaining('coverTermId "pulse"')]);
  });

  it.each([
    [/broken\.yaml: .*invalid YAML: .* at line 2/, 'id: broken\norder: [term] first\n'],
    [/broken\.yaml: .*not valid for encoding utf-8/, Buffer.from('id: fièvre', 'latin1')],
  ])('reports an unreadable file as %s', (expected, content) => {
    const { paths, writeFile } = createContentFixture();
    writeFile('topics/broken.yaml', content);
    expect(getReport(paths)).toEqual([expect.stringMatching(expected)]);
  });

  it('reports only on selected topics, comparing them with the others', () => {
    const { paths, writeFile, writeTopic } = createContentFixture([TACHYCARDIA]);
    const card = { ...FEVER, definition: TACHYCARDIA.definition, synonymIds: ['pyrexia'] };
    writeTopic([card], { id: 'symptoms', order: 2 });
    writeFile('topics/broken.yaml', '[');
    expect(getReport(paths, { topicIds: ['symptoms'] })).toEqual([
      'topics/symptoms.yaml: fever: error duplicate: same definition as vital-signs/tachycardia',
    ]);
  });

  it('reads an unquoted YAML keyword as a word', () => {
    const { paths, writeFile, writeTopic } = createContentFixture();
    writeFile('topics/vital-signs.yaml', writeTopic([FEVER]).replaceAll('Fieber', 'Null'));
    expect(getReport(paths)).toEqual([]);
  });

  it('rejects an unknown topic id', () => {
    expect(() => checkCards([FEVER], { topicIds: ['vitals'] })).toThrow(
      'Unknown topic id "vitals"',
    );
  });
});

describe('pictures and media', () => {
  const pictureRenderer = fakePictureRenderer;

  it.each([
    [undefined, 'picture is missing'],
    ['unknown', 'Unknown drawing'],
    [TACHYCARDIA.picture, 'same picture as vital-signs/tachycardia'],
  ])('reports the picture %s', (picture, expected) => {
    const report = checkCards([TACHYCARDIA, { ...FEVER, picture }], {
      pictureRenderer,
      skipMedia: true,
    });
    expect(report).toContainEqual(expect.stringContaining(expected));
  });

  it('passes without rendered files when skipMedia is set', () => {
    expect(checkCards([FEVER], { pictureRenderer, skipMedia: true })).toEqual([]);
  });

  it('reports a clip whose IPA changed after rendering', async () => {
    const { paths, writeTopic } = createContentFixture([FEVER]);
    await renderMedia(paths, FAKE_RENDERERS);
    writeTopic([{ ...FEVER, ipa: 'ˈfivɚ' }]);
    expect(getReport(paths, { pictureRenderer })).toEqual([
      expect.stringMatching(/fever\.\w+\.mp3 is missing/),
      expect.stringMatching(/fever\.\w+\.mp3 is stale/),
    ]);
  });
});
