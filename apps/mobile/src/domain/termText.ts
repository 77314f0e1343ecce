import type { LanguageCode } from '../constants/languages';
import type { Speaker, Term, Topic } from '../types/catalog';

export interface Example {
  text: string;
  speaker?: Speaker;
  /** The sentence split around the term. Undefined when the catalog gives no span. */
  parts?: { before: string; term: string; after: string };
}

export function listExamples(term: Term): Example[] {
  return term.examples.map((text, exampleIndex) => {
    const { speaker, startIndex, endIndex } = term.exampleDetails?.[exampleIndex] ?? {};
    const hasSpan = typeof startIndex === 'number' && typeof endIndex === 'number';
    return {
      text,
      speaker: speaker ?? undefined,
      parts: hasSpan
        ? {
            before: text.slice(0, startIndex),
            term: text.slice(startIndex, endIndex),
            after: text.slice(endIndex),
          }
        : undefined,
    };
  });
}

/** Lists the examples whose `parts` is defined. */
export function listExamplesWithSpan(term: Term): Example[] {
  return listExamples(term).filter((example) => example.parts);
}

/** Returns undefined for English and for a missing translation. */
export function findTranslation(term: Term, language: LanguageCode): string | undefined {
  return language === 'en' ? undefined : term.translations[language] || undefined;
}

export interface Meaning {
  text: string;
  language: LanguageCode;
}

/** Returns the translation, or the English definition when there is none. */
export function getMeaning(term: Term, language: LanguageCode): Meaning {
  const translation = findTranslation(term, language);
  return translation ? { text: translation, language } : { text: term.definition, language: 'en' };
}

export function getTopicTitle(topic: Topic, language: LanguageCode): string {
  return topic.titles[language] ?? topic.titles.en ?? topic.id;
}
