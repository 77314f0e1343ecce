import type { Grade } from '../../types/learner';
import type { SessionAction, SessionAnswer } from '../../types/session';

export function isGrade(action: SessionAction): action is Grade {
  return action !== 'continue' && action !== 'know';
}

/** Returns the share of first grades other than Again, or undefined when nothing was graded. */
export function calculateAccuracy(answers: readonly SessionAnswer[]): number | undefined {
  const firstGrades = new Map<string, Grade>();
  for (const { termId, action } of answers) {
    if (isGrade(action) && !firstGrades.has(termId)) firstGrades.set(termId, action);
  }
  if (firstGrades.size === 0) return undefined;
  return [...firstGrades.values()].filter((grade) => grade !== 'again').length / firstGrades.size;
}

export function listMissedTermIds(answers: readonly SessionAnswer[]): string[] {
  const missedAnswers = answers.filter((answer) => answer.action === 'again');
  return [...new Set(missedAnswers.map((answer) => answer.termId))];
}
