import type { CardProgress, LocalDate } from '../types/learner';
import { countDaysBetween, toLocalDate } from './localDate';

export type ReviewTiming = 'pending' | 'nextSession' | 'dueToday' | 'dueTomorrow' | 'dueLater';

/** Classifies when `card` is shown next. An overdue review is due today. */
export function getReviewTiming(card: CardProgress, today: LocalDate): ReviewTiming {
  if (card.state === 'new') return 'pending';
  if (card.state !== 'review') return 'nextSession';
  const daysUntilDue = countDaysBetween(today, toLocalDate(card.dueAt));
  if (daysUntilDue <= 0) return 'dueToday';
  return daysUntilDue === 1 ? 'dueTomorrow' : 'dueLater';
}
