import { createFinding, type Finding } from '../findings';
import { parseMarkedExample } from '../topics/parseMarkedExample';
import type { Card } from '../topics/topicSchema';
import { containsPhrase, countWords, splitWords } from './words';

const MIN_WORD_COUNT = 6;
const MAX_WORD_COUNT = 16;
const MAX_SENTENCE_GAME_WORD_COUNT = 10;
const FUNCTION_WORDS = new Set(
  `a an the this that these those i me my you your he him his she her it its we us our they them
   their i'm i've i'll i'd you're you've you'll we're we've we'll they're is are was were be been am
   has have had do does did don't can can't could will would may should not no and or but so if
   when while as than then of to in on at for with by from about after before any some there what
   how please just very now`.split(/\s+/),
);

/** Reports examples that lack exactly one bracketed span, without which no catalog is built. */
export function checkSpans(card: Card): Finding[] {
  return card.examples.flatMap(({ text }, index) => {
    if (parseMarkedExample(text)) return [];
    const message = `example ${index + 1} must have exactly one [bracketed] span: "${text}"`;
    return [createFinding(card, 'broken-mark', message)];
  });
}

function checkUnmarkedTerm(card: Card): Finding[] {
  return card.examples.flatMap(({ text }, index) => {
    const example = parseMarkedExample(text);
    const contexts = example ? [example.before, example.after] : [];
    if (!contexts.some((context) => containsPhrase(context, card.term))) return [];
    const message = `example ${index + 1} also has the term outside the brackets: "${text}"`;
    return [createFinding(card, 'broken-mark', message)];
  });
}

function checkLengths(card: Card): Finding[] {
  const messages = card.examples.flatMap(({ text }, index) => {
    const wordCount = countWords(text);
    if (wordCount >= MIN_WORD_COUNT && wordCount <= MAX_WORD_COUNT) return [];
    const range = `${MIN_WORD_COUNT}-${MAX_WORD_COUNT}`;
    return [`example ${index + 1} has ${wordCount} words, expected ${range}: "${text}"`];
  });
  const wordCounts = card.examples.map(({ text }) => countWords(text));
  if (Math.min(...wordCounts) > MAX_SENTENCE_GAME_WORD_COUNT) {
    messages.push(
      `one example must have at most ${MAX_SENTENCE_GAME_WORD_COUNT} words; they have ${wordCounts.join(', ')}`,
    );
  }
  return messages.map((message) => createFinding(card, 'word-count', message));
}

function getContentWords(text: string): Set<string> {
  const words = splitWords(text.replace(/\[.*\]/, ' ').toLowerCase());
  return new Set(words.filter((word) => !FUNCTION_WORDS.has(word)));
}

function checkParaphrases(card: Card): Finding[] {
  const wordSets = card.examples.map(({ text }) => getContentWords(text));
  return wordSets.flatMap((second, secondIndex) =>
    wordSets.slice(0, secondIndex).flatMap((first, firstIndex) => {
      const sharedWords = [...first].filter((word) => second.has(word));
      const meanSize = (first.size + second.size) / 2;
      if (sharedWords.length < 2 || sharedWords.length <= meanSize / 2) return [];
      const message = `examples ${firstIndex + 1} and ${secondIndex + 1} share over half of their content words: ${sharedWords.join(', ')}`;
      return [createFinding(card, 'paraphrase', message)];
    }),
  );
}

export function checkExamples(card: Card): Finding[] {
  return [checkSpans, checkUnmarkedTerm, checkLengths, checkParaphrases].flatMap((check) =>
    check(card),
  );
}
