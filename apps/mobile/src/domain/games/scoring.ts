/** `assisted` is correct after a mistake or a hint. */
export type AnswerOutcome = 'correct' | 'assisted' | 'incorrect';

export interface GameAnswer {
  termId: string;
  outcome: AnswerOutcome;
}

export const POINTS_BY_OUTCOME: Record<AnswerOutcome, number> = {
  correct: 100,
  assisted: 50,
  incorrect: 0,
};
const COMBO_BONUS_STEP = 10;
const MAXIMUM_COMBO_BONUS = 50;
const TWO_STAR_RATIO = 0.6;
const THREE_STAR_RATIO = 0.9;

interface ScoreSummary {
  score: number;
  /** The points of the last answer, including its combo bonus. */
  lastPoints: number;
  /** The number of consecutive `correct` outcomes at the end of the answers. */
  comboLength: number;
  longestComboLength: number;
  correctCount: number;
}

export function summarizeAnswers(answers: readonly GameAnswer[]): ScoreSummary {
  const summary = {
    score: 0,
    lastPoints: 0,
    comboLength: 0,
    longestComboLength: 0,
    correctCount: 0,
  };
  for (const { outcome } of answers) {
    const isCorrect = outcome === 'correct';
    const bonus = Math.min(MAXIMUM_COMBO_BONUS, summary.comboLength * COMBO_BONUS_STEP);
    summary.lastPoints = POINTS_BY_OUTCOME[outcome] + (isCorrect ? bonus : 0);
    summary.score += summary.lastPoints;
    summary.comboLength = isCorrect ? summary.comboLength + 1 : 0;
    summary.longestComboLength = Math.max(summary.longestComboLength, summary.comboLength);
    if (isCorrect) summary.correctCount += 1;
  }
  return summary;
}

/** Rates the share of the available points, without combo bonuses. */
export function countStars(answers: readonly GameAnswer[]): 1 | 2 | 3 {
  const points = answers.reduce((sum, { outcome }) => sum + POINTS_BY_OUTCOME[outcome], 0);
  const ratio = points / (answers.length * POINTS_BY_OUTCOME.correct);
  if (ratio >= THREE_STAR_RATIO) return 3;
  return ratio >= TWO_STAR_RATIO ? 2 : 1;
}

export function listMissedTermIds(answers: readonly GameAnswer[]): string[] {
  const missedAnswers = answers.filter((answer) => answer.outcome !== 'correct');
  return [...new Set(missedAnswers.map((answer) => answer.termId))];
}

export function hasAnswer(answers: readonly GameAnswer[], termId: string): boolean {
  return answers.some((answer) => answer.termId === termId);
}
