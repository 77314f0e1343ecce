import type { CatalogIndex } from '../types/catalog';
import type { LearnerData, LocalDate } from '../types/learner';
import { filterDueReviews, listActiveCards } from './cardQueries';
import { getDailyLog } from './learnerData';
import { combineDateAndTime, listDates, toLocalDate } from './localDate';

/** Below the 64 pending notifications that iOS keeps. */
const REMINDER_COUNT = 30;

interface PlannedReminder {
  date: LocalDate;
  triggerAt: Date;
  dueReviewCount: number;
}

/** Plans one reminder for each upcoming date that does not yet count for the streak. */
export function planReminders(
  catalog: CatalogIndex,
  learner: LearnerData,
  now: Date,
): PlannedReminder[] {
  const { remindersOn, reminderTime } = learner.settings;
  if (!remindersOn) return [];

  const cards = listActiveCards(catalog, learner.cards);
  return listDates(toLocalDate(now), REMINDER_COUNT + 1)
    .map((date) => ({
      date,
      triggerAt: combineDateAndTime(date, reminderTime),
      dueReviewCount: filterDueReviews(cards, date).length,
    }))
    .filter(({ date, triggerAt }) => triggerAt > now && !getDailyLog(learner.logs, date).isStudyDay)
    .slice(0, REMINDER_COUNT);
}
