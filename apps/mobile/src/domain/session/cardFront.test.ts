import {
  createLearner,
  createLog,
  createReviewCard,
  createTerm,
  TODAY,
} from '../../../test/factories';
import type { CardProgress } from '../../types/learner';
import {
  type CardFront,
  createFirstLetterHint,
  getRecallMeaning,
  selectCardFront,
  shouldOfferMixedStyle,
} from './cardFront';

const term = createTerm('pulse');
const MIXED = { cardStyle: 'mixed', canListen: true } as const;

function listFronts(reviewCount: number, canListen = true, frontTerm = term): CardFront[] {
  return Array.from({ length: reviewCount }, (_, reps) =>
    selectCardFront(frontTerm, createReviewCard(term.id, { reps }), { ...MIXED, canListen }),
  );
}

test('the standard style keeps the standard front', () => {
  expect(
    selectCardFront(term, createReviewCard(term.id), { ...MIXED, cardStyle: 'standard' }).kind,
  ).toBe('standard');
});

test.each<Partial<CardProgress>>([{ intervalDays: 3.9 }, { state: 'relearning' }])(
  'a card with %j keeps the standard front',
  (overrides) => {
    expect(selectCardFront(term, createReviewCard(term.id, overrides), MIXED).kind).toBe(
      'standard',
    );
  },
);

test('three reviews in a row use the three mixed fronts', () => {
  expect(
    listFronts(3)
      .map((front) => front.kind)
      .sort(),
  ).toEqual(['context', 'listen', 'recall']);
});

test('each context front uses a different example', () => {
  const texts = listFronts(9).flatMap((front) =>
    front.kind === 'context' ? front.example.text : [],
  );

  expect(texts.sort()).toEqual([...term.examples].sort());
});

test('there is no listening front without a playable clip', () => {
  expect(listFronts(3, false)).not.toContainEqual({ kind: 'listen' });
});

test('there is no context front when no example has a span', () => {
  expect(
    listFronts(3, true, { ...term, exampleDetails: undefined }).map((front) => front.kind),
  ).not.toContain('context');
});

test.each([
  ['nil by mouth', 'n__ b_ m____'],
  ['light-headed', 'l____-h_____'],
  ['c/o', 'c/_'],
  ['I&O', 'I&_'],
])('the hint for "%s" is "%s"', (text, expected) => {
  expect(createFirstLetterHint(text)).toBe(expected);
});

test.each([
  ['2027-01-02', true],
  ['2027-01-03', false],
])('with the first study day on %s, the offer is %s', (date, expected) => {
  expect(
    shouldOfferMixedStyle(createLearner({ logs: [createLog(date, { isStudyDay: true })] }), TODAY),
  ).toBe(expected);
});

test.each([
  ['lesion', 'Lesion', 'en'],
  ['lesion', 'lesión', 'en'],
  ['Doppler', 'ecografía Doppler', 'en'],
  ['ear', 'pelear', 'es'],
])(
  'the recall prompt of "%s" with the translation "%s" has the language %s',
  (text, es, expectedLanguage) => {
    expect(getRecallMeaning(createTerm(text, { translations: { es } }), 'es').language).toBe(
      expectedLanguage,
    );
  },
);
