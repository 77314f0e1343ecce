import {
  createContext,
  createLearnedCards,
  createReviewCard,
  createTerm,
  YESTERDAY,
} from '../../../test/factories';
import type { Term } from '../../types/catalog';
import { createRandom } from './random';
import { areInterchangeable, createPuzzleSource } from './termSelection';

test.each([{ lapses: 1 }, { easeFactor: 2 }, { learnedOn: YESTERDAY }])(
  'a card with %j is drawn first over twice as often as by chance',
  (overrides) => {
    const cards = createLearnedCards(10).map((card) =>
      card.termId === 'pulse' ? { ...card, ...overrides } : card,
    );
    const context = createContext({ cards });

    const firstTermIds = Array.from(
      { length: 500 },
      (_, seed) => createPuzzleSource(context, createRandom(String(seed))).candidateTerms[0]?.id,
    );

    expect(firstTermIds.filter((id) => id === 'pulse').length).toBeGreaterThan(100);
  },
);

test.each<[Partial<Term>, boolean]>([
  [{ synonymIds: ['fever'] }, true],
  [{ translations: { es: 'Fiebre' } }, true],
  [{ translations: { es: 'pirexia, fiebre' } }, true],
  [{ variants: [{ kind: 'fullForm', text: 'fever' }] }, true],
  [{ layTerm: 'a fever' }, true],
  [{ translations: { es: 'pirexia', de: 'Fieber' } }, false],
])('in Spanish, a term with %j is interchangeable with "fever": %s', (overrides, expected) => {
  const fever = createTerm('fever', { translations: { es: 'fiebre', de: 'Fieber' } });
  const other = createTerm('pyrexia', overrides);

  expect(areInterchangeable(fever, other, 'es')).toBe(expected);
  expect(areInterchangeable(other, fever, 'es')).toBe(expected);
});

test('terms that are still in learning or were removed from the catalog are not candidates', () => {
  const cards = [
    createReviewCard('pulse'),
    createReviewCard('rash', { state: 'learning', learnedOn: undefined }),
    createReviewCard('removed-term'),
  ];

  const { candidateTerms } = createPuzzleSource(createContext({ cards }), createRandom('seed'));

  expect(candidateTerms.map(({ id }) => id)).toEqual(['pulse']);
});
