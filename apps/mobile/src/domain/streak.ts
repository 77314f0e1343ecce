import type { LocalDate, Streak } from '../types/learner';
import { countDaysBetween } from './localDate';

/** Time zones differ by up to 26 hours; a larger lead comes from a wrong clock. */
const MAXIMUM_DAYS_AHEAD = 2;

export const EMPTY_STREAK: Streak = { current: 0, longest: 0 };

/** Returns Infinity for a learner without any activity. */
export function countDaysSinceActivity(streak: Streak, today: LocalDate): number {
  return streak.lastActiveDate ? countDaysBetween(streak.lastActiveDate, today) : Infinity;
}

export function extendStreak(streak: Streak, today: LocalDate): Streak {
  const dayCount = countDaysSinceActivity(streak, today);
  if (dayCount < -MAXIMUM_DAYS_AHEAD) return { ...streak, lastActiveDate: today };
  if (dayCount <= 0) return streak;

  const current = dayCount === 1 ? streak.current + 1 : 1;
  return { current, longest: Math.max(streak.longest, current), lastActiveDate: today };
}

export function calculateStreak(studyDates: readonly LocalDate[]): Streak {
  return [...studyDates].sort().reduce(extendStreak, EMPTY_STREAK);
}

/** Returns 0 once the last activity is before yesterday. */
export function getStreakLength(streak: Streak, today: LocalDate): number {
  return countDaysSinceActivity(streak, today) > 1 ? 0 : streak.current;
}
