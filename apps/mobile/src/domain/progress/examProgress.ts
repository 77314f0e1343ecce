import type { CatalogIndex } from '../../types/catalog';
import type { Exam, LearnerData } from '../../types/learner';
import { filterLearnedTerms } from '../cardQueries';
import { listTopicTerms } from '../catalogIndex';

interface ExamProgress {
  learnedCount: number;
  termCount: number;
  /** From 0 to 1, rounded down to a whole percentage, so that 1 means every term. */
  ratio: number;
}

/** Counts the terms of the topics that list `exam`. */
export function getExamProgress(
  catalog: CatalogIndex,
  cards: LearnerData['cards'],
  exam: Exam,
): ExamProgress {
  const examTerms = catalog.topics
    .filter((topic) => topic.exams?.includes(exam))
    .flatMap((topic) => listTopicTerms(catalog, topic.id));
  // `Topic.exams` is optional: when no topic lists `exam`, every term counts.
  const terms = examTerms.length > 0 ? examTerms : catalog.terms;
  const learnedCount = filterLearnedTerms(terms, cards).length;
  return {
    learnedCount,
    termCount: terms.length,
    ratio: Math.floor((learnedCount * 100) / terms.length) / 100,
  };
}
