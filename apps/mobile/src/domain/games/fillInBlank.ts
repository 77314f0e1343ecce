import type { Term } from '../../types/catalog';
import { type Example, listExamplesWithSpan } from '../termText';
import { type Random, shuffleItems } from './random';
import type { GameAnswer } from './scoring';
import { areInterchangeable, type PuzzleSource } from './termSelection';

const QUESTION_COUNT = 8;
const DISTRACTOR_COUNT = 3;
/** Large enough to leave `DISTRACTOR_COUNT` terms after the interchangeable ones are removed. */
const DISTRACTOR_SAMPLE_SIZE = 16;
const TRAILING_ARTICLE_PATTERN = /(^An?|[.?!] An?|\ban?) $/;

export interface BlankQuestion {
  term: Term;
  example: Example;
  /** `example` with "a/an" instead of an indefinite article before the term. */
  prompt: Example;
  /** Shown in dictionary form, so that neither a capital nor an inflection identifies the answer. */
  choices: Term[];
}

export interface BlankPuzzle {
  gameType: 'blank';
  terms: Term[];
  questions: BlankQuestion[];
}

/** Prefers an example that contains the term once, uninflected. */
function findExample(term: Term, random: Random): Example | undefined {
  const termText = term.term.toLowerCase();
  const examples = shuffleItems(listExamplesWithSpan(term), random);
  const isPreferred = ({ text, parts }: Example): boolean =>
    parts?.term.toLowerCase() === termText && text.toLowerCase().split(termText).length === 2;
  return examples.find(isPreferred) ?? examples[0];
}

function maskArticle(example: Example): Example {
  if (!example.parts) return example;
  const before = example.parts.before.replace(TRAILING_ARTICLE_PATTERN, (article) =>
    article.replace(/n? $/, '/an '),
  );
  return { ...example, parts: { ...example.parts, before } };
}

function selectDistractors(
  term: Term,
  { sampleLearnedTerms, candidateTerms, language, random }: PuzzleSource,
): Term[] {
  const samePartOfSpeechTerms = sampleLearnedTerms(
    DISTRACTOR_SAMPLE_SIZE,
    (other) => other.partOfSpeech === term.partOfSpeech,
  );
  const distractors: Term[] = [];
  for (const other of [...samePartOfSpeechTerms, ...shuffleItems(candidateTerms, random)]) {
    if (distractors.length === DISTRACTOR_COUNT) break;
    const isDuplicate = distractors.some((distractor) => distractor.term === other.term);
    if (!isDuplicate && !areInterchangeable(term, other, language)) distractors.push(other);
  }
  return distractors;
}

export function createBlankPuzzle(source: PuzzleSource): BlankPuzzle {
  const allQuestions: BlankQuestion[] = [];
  for (const term of source.candidateTerms) {
    if (allQuestions.length === QUESTION_COUNT) break;
    const example = findExample(term, source.random);
    if (!example) continue;
    const choices = shuffleItems([term, ...selectDistractors(term, source)], source.random);
    allQuestions.push({ term, example, prompt: maskArticle(example), choices });
  }
  // A term lacks distractors when most of the other learned terms are its synonyms.
  const choiceCount = Math.max(...allQuestions.map(({ choices }) => choices.length));
  const questions = allQuestions.filter(({ choices }) => choices.length === choiceCount);
  return { gameType: 'blank', terms: questions.map(({ term }) => term), questions };
}

export function gradeChoice({ term }: BlankQuestion, choice: Term): GameAnswer {
  return { termId: term.id, outcome: choice.id === term.id ? 'correct' : 'incorrect' };
}
