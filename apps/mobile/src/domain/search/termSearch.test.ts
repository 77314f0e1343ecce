import fc from 'fast-check';

import { readBuiltCatalog } from '../../../benchmarks/catalogs';
import { createCatalog, createTerm } from '../../../test/factories';
import { LANGUAGE_CODES, type LanguageCode, LANGUAGES } from '../../constants/languages';
import type { Term } from '../../types/catalog';
import { splitMatchedText } from './matchHighlight';
import { foldCharacter, isSearchableQuery, normalizeText } from './normalizeText';
import { buildSearchIndex } from './searchIndex';
import { listExampleFields, type SearchResult, searchTerms } from './termSearch';

const TERMS = createCatalog([
  createTerm('tachycardia', {
    layTerm: 'a racing heart',
    translations: { es: 'taquicardia', ru: 'тахикардия' },
  }),
  createTerm('bradycardia'),
  createTerm('oedema', { variants: [{ kind: 'us', text: 'edema' }] }),
  createTerm('area'),
  createTerm('diarrhoea', { variants: [{ kind: 'us', text: 'diarrhea' }] }),
  createTerm('blood pressure', { variants: [{ kind: 'abbreviation', text: 'BP' }] }),
  createTerm('c/o', { variants: [{ kind: 'fullForm', text: 'complains of' }] }),
  createTerm('light-headed'),
  createTerm('pneumonia', { layTerm: 'a chest infection' }),
  createTerm('ache'),
  createTerm('pulse'),
]).terms;

function runSearch(
  query: string,
  terms: Term[] = TERMS,
  language: LanguageCode = 'es',
): SearchResult {
  return searchTerms(buildSearchIndex(terms, language), query);
}

function listTermTexts({ matches }: SearchResult): string[] {
  return matches.map(({ field }) => field.term.term);
}

function searchTranslation(language: LanguageCode, text: string, query: string): SearchResult {
  return runSearch(query, [createTerm('x', { translations: { [language]: text } })], language);
}

describe('matching', () => {
  test.each([
    ['tachy', 'tachycardia', 'term'],
    ['edema', 'oedema', 'us'],
    ['bp', 'blood pressure', 'abbreviation'],
    ['complains', 'c/o', 'fullForm'],
    ['racing heart', 'tachycardia', 'layTerm'],
    ['taquicardia', 'tachycardia', 'translation'],
    ['  BLOOD   pres ', 'blood pressure', 'term'],
    ['light headed', 'light-headed', 'term'],
    ['lighthea', 'light-headed', 'term'],
    ['C/O', 'c/o', 'term'],
    ['ache', 'ache', 'term'],
  ])('"%s" finds only %s, by its %s field', (query, term, kind) => {
    expect(runSearch(query)).toMatchObject({
      status: 'matched',
      matches: [{ field: { kind, term: { term } } }],
    });
  });

  test('ignores the translations of other languages', () => {
    expect(runSearch('тахикардия').status).toBe('noMatch');
  });

  test('ranks exact, prefix, word prefix and substring matches, then by frequency rank', () => {
    const texts = ['heart', 'inner ear', 'earwax', 'earache', 'ear'];
    const { terms } = createCatalog(texts.map((text) => createTerm(text)));

    expect(listTermTexts(runSearch('ear', terms.reverse()))).toEqual([
      'ear',
      'earwax',
      'earache',
      'inner ear',
      'heart',
    ]);
  });

  test.each(['', 't', ' t ', 'e\u0301', 'أَ', 'ㅂ', '(', '\\', '.*', '😀', '❤️'])(
    '"%s" is below the minimum length',
    (query) => expect(runSearch(query).status).toBe('tooShort'),
  );

  test.each(['[x-z]+', '\\w\\w', '😀😀', 'constructor', '__proto__', 'q'.repeat(5000)])(
    'treats special input %# as plain text',
    (query) => expect(runSearch(query).status).toBe('noMatch'),
  );

  test.each(['first\nsecond', '\n', '?!', '\r\n\u2028'])(
    'the field text %j does not affect the fields after it',
    (layTerm) => {
      const { terms } = createCatalog([createTerm('ache', { layTerm }), createTerm('pulse')]);

      expect(runSearch('pulse', terms).matches[0]?.field.text).toBe('pulse');
    },
  );

  test('does not match across two fields', () => {
    expect(searchTranslation('es', 'y', 'x\ny').status).toBe('noMatch');
  });

  test('offers one example of each alternative field kind', () => {
    const fields = listExampleFields(buildSearchIndex(TERMS, 'es'));

    expect(fields.map(({ text }) => text)).toEqual([
      'BP',
      'edema',
      'a racing heart',
      'taquicardia',
    ]);
  });
});

describe('normalisation and highlights', () => {
  // The brackets mark the expected highlight in the translation.
  test.each<[LanguageCode, string, string]>([
    ['tr', '[İlaç]', 'ilac'],
    ['tr', '[ağrı]', 'AGRI'],
    ['tr', 'baş [ağrıs]ı', 'AĞRİS'],
    ['vi', '[đau đầu]', 'dau dau'],
    ['vi', '[Đườ]ng huyết', 'duo'],
    ['es', 'ri[ñón]', 'non'],
    ['es', '¿[dónde] duele?', 'donde'],
    ['es', '[presio\u0301]n', 'presió'],
    ['pt', 'cora[ção]', 'cao'],
    ['fr', '[cœu]r', 'coeu'],
    ['fr', 'blanc de [l’œil]', "l'oeil"],
    ['fr', '[cæ]cum', 'cae'],
    ['it', "mal [d'or]ecchio", 'd’or'],
    ['it', "mal [d'or]ecchio", 'd´or'],
    ['de', 'großer [Fuß]nagel', 'fuss'],
    ['de', '[Ausfluss]', 'AUSFLUẞ'],
    ['de', '[Übel]keit', 'ubel'],
    ['de', 'Kopfschmerz, [Schmerz]', 'schmerz'],
    ['pl', '[ból gło]wy', 'bol glo'],
    ['pl', '[Żołąd]ek', 'zolad'],
    ['ru', '[отёк] лёгких', 'ОТЕК'],
    ['ru', 'отек [лег]ких', 'лёг'],
    ['id', '[paru-paru]', 'paru paru'],
    ['id', '[SpO₂]', 'ｓｐｏ2'],
    ['ar', '[أَلَم]', 'الم'],
    ['ar', '[ألم]!', 'أَلَـــمٌ'],
    ['ar', '[إسهال] حاد', 'اسه'],
    ['ar', '[آلام]', 'ٱلام'],
    ['ar', '[رئة]', 'ريه'],
    ['ar', '[مؤلم]', 'مولم'],
    ['ar', '[حمّى]', 'حمي'],
    ['ar', '[كلية]', 'کلیه'],
    ['ar', 'تسرّع [القلب]', '\u200fقلب'],
    ['ar', 'كل [12] ساعة', '١٢'],
    ['hi', '[बुख़ार]', 'बुखार'],
    ['hi', '[तेज] दर्द', 'ते\u095b'],
    ['hi', '[रक्\u200dत]', 'रक्\u200cत'],
    ['hi', 'सूखी [खाँसी]', 'खांस'],
    ['ko', '편[두]통', '두'],
    ['ko', '[두통]', '둩'],
    ['ko', '[혈압 측]정', '혈압측'],
    ['ko', '[호흡곤란]', '호흡 곤란'],
  ])('%s: %s is found by "%s"', (language, expectedText, query) => {
    const { status, matches } = searchTranslation(
      language,
      expectedText.replace(/[[\]]/g, ''),
      query,
    );

    expect(status).toBe('matched');
    const { before, highlighted, after } = splitMatchedText(matches[0]!);
    expect(`${before}[${highlighted}]${after}`).toBe(expectedText);
  });

  test('normalizeText agrees with foldCharacter on each code point up to U+1200', () => {
    const differingCharacters = Array.from({ length: 0x1200 }, (_, code) =>
      String.fromCharCode(code),
    ).filter((character) => normalizeText(character) !== foldCharacter(character).trim());

    expect(differingCharacters).toEqual([]);
  });

  test('Hindi vowel signs are significant', () => {
    expect(searchTranslation('hi', 'दाल', 'दिल').matches).toEqual([]);
  });

  test.each([
    ['두통', '두 둩 두토 두통'],
    ['환자', '호 화 환 홙 환자'],
    ['혈관', '혀 혈 혉 혈고 혈과 혈관'],
    ['의사', '으 의 읫 의사'],
    ['긁다', '그 글 긁 긁ㄷ 긁다'],
    ['빈혈', '비 빈 빊 빈ㅎㆍ 빈ㅎᆢ 빈혀'],
  ])('%s matches at every keystroke of its composition', (text, queries) => {
    const statuses = queries.split(' ').map((query) => searchTranslation('ko', text, query).status);

    expect(new Set(statuses)).toEqual(new Set(['matched']));
  });

  test('any searchable part of a text finds it, with a highlight that covers the query', () => {
    const textArbitrary = fc.string({ unit: 'grapheme', maxLength: 6 });
    fc.assert(
      fc.property(
        textArbitrary,
        textArbitrary.filter(isSearchableQuery),
        textArbitrary,
        (prefix, query, suffix) => {
          const text = prefix + query + suffix;
          const { matches } = searchTranslation('es', text, query);
          const { before, highlighted, after } = splitMatchedText(matches[0]!);

          expect(before + highlighted + after).toBe(text);
          expect(normalizeText(highlighted)).toContain(normalizeText(query));
        },
      ),
    );
  });
});

describe('near spellings', () => {
  test.each([
    ['tachicardia', 'tachycardia'],
    ['tachic', 'tachycardia'],
    ['diarea', 'diarrhoea'],
    ['numonia', 'pneumonia'],
    ['pluse', 'pulse'],
    ['presure', 'blood pressure'],
    ['blod presure', 'blood pressure'],
    ['takicardia', 'tachycardia'],
  ])('"%s" suggests %s first', (query, expectedTerm) => {
    const result = runSearch(query);

    expect(result.status).toBe('nearSpellings');
    expect(listTermTexts(result)[0]).toBe(expectedTerm);
  });

  test('omits spellings that are much more distant than the closest', () => {
    const terms = [createTerm('hypertension'), createTerm('hypotension')];

    expect(listTermTexts(runSearch('hypertensoin', terms))).toEqual(['hypertension']);
  });
});

describe('the built catalog', () => {
  const { terms } = readBuiltCatalog();

  test.each(LANGUAGE_CODES)(
    '%s: upper case and decomposed text normalise identically',
    (language) => {
      const { locale } = LANGUAGES[language];
      const differingFields = buildSearchIndex(terms, language).fields.filter(
        ({ text, normalizedText }) =>
          normalizeText(text.toLocaleUpperCase(locale).normalize('NFD')) !== normalizedText,
      );

      expect(differingFields.map(({ text }) => text)).toEqual([]);
    },
  );

  test.each(LANGUAGE_CODES)('%s: every Latin letter normalises to ASCII', (language) => {
    const nonAsciiFields = buildSearchIndex(terms, language).fields.filter(({ normalizedText }) =>
      /(?![a-z])\p{Script=Latin}/u.test(normalizedText),
    );

    expect(nonAsciiFields.map(({ text }) => text)).toEqual([]);
  });
});

test('a first term of punctuation alone does not shift the matches of later terms', () => {
  const index = buildSearchIndex([createTerm('#'), createTerm('pulse')], 'en');

  expect(searchTerms(index, 'pulse').matches.map(({ field }) => field.term.term)).toEqual([
    'pulse',
  ]);
});
