import type { LanguageCode } from '../src/constants/languages';
import { createRandom } from '../src/domain/games/random';
import type { PuzzleSource } from '../src/domain/games/termSelection';
import type { Term } from '../src/types/catalog';
import { createTerm } from './factories';

/** Creates a source whose candidates are `terms`, in their order. */
export function createSource(terms: Term[], language: LanguageCode = 'es'): PuzzleSource {
  return {
    sampleLearnedTerms: (count, isEligible) => terms.filter(isEligible).slice(0, count),
    candidateTerms: terms,
    language,
    random: createRandom('seed'),
  };
}

export function createTerms(...texts: string[]): Term[] {
  return texts.map((text) => createTerm(text));
}

/** Square brackets in `sentences` mark the term's span. The sentences repeat to make three examples. */
export function createTermWithExamples(text: string, ...sentences: string[]): Term {
  const examples = [...sentences, ...sentences, ...sentences].slice(0, 3);
  return createTerm(text, {
    examples: examples.map((sentence) => sentence.replace(/[[\]]/g, '')),
    exampleDetails: examples.map((sentence) => ({
      speaker: 'toColleague',
      startIndex: sentence.indexOf('['),
      endIndex: sentence.indexOf(']') - 1,
    })),
  });
}
