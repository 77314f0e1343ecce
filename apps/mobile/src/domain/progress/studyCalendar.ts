import dayjs from 'dayjs';

import type { LearnerData, LocalDate } from '../../types/learner';
import { getDailyLog } from '../learnerData';
import { addDays, listWeekDates, toLocalDate } from '../localDate';

const MAXIMUM_WEEKS_PER_MONTH = 6;

interface CalendarDay {
  date: LocalDate;
  dayOfMonth: number;
  isStudyDay: boolean;
}

/** Monday to Sunday. A day of an adjacent month is undefined. */
export type CalendarWeek = (CalendarDay | undefined)[];

interface CalendarMonth {
  firstDate: LocalDate;
  weeks: CalendarWeek[];
  studyDayCount: number;
  hasEarlierStudyDays: boolean;
}

export function listStudyDates(logs: LearnerData['logs']): LocalDate[] {
  return [...logs.values()].filter((log) => log.isStudyDay).map((log) => log.date);
}

/** `monthOffset` is 0 for the month of `today` and negative for earlier months. */
export function getCalendarMonth(
  logs: LearnerData['logs'],
  today: LocalDate,
  monthOffset: number,
): CalendarMonth {
  const monthStart = dayjs(today).startOf('month').add(monthOffset, 'month');
  const firstDate = toLocalDate(monthStart.toDate());
  const monthPrefix = monthStart.format('YYYY-MM');
  const studyDates = listStudyDates(logs);

  function createDay(date: LocalDate): CalendarDay | undefined {
    if (!date.startsWith(monthPrefix)) return undefined;
    return { date, dayOfMonth: dayjs(date).date(), isStudyDay: getDailyLog(logs, date).isStudyDay };
  }

  const weeks = Array.from({ length: MAXIMUM_WEEKS_PER_MONTH }, (_, weekIndex) =>
    listWeekDates(addDays(firstDate, weekIndex * 7)).map(createDay),
  );
  return {
    firstDate,
    weeks: weeks.filter((week) => week.some(Boolean)),
    studyDayCount: studyDates.filter((date) => date.startsWith(monthPrefix)).length,
    hasEarlierStudyDays: studyDates.some((date) => date < firstDate),
  };
}
