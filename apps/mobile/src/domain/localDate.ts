import dayjs from 'dayjs';

import type { LocalDate } from '../types/learner';

const LOCAL_DATE_FORMAT = 'YYYY-MM-DD';

export function toLocalDate(time: Date | string): LocalDate {
  return dayjs(time).format(LOCAL_DATE_FORMAT);
}

export function getStartOfDate(date: LocalDate): Date {
  return dayjs(date).toDate();
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return dayjs(date).add(dayCount, 'day').format(LOCAL_DATE_FORMAT);
}

/** Negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  // Rounding absorbs the missing hour where daylight saving time starts at midnight.
  return Math.round(dayjs(endDate).diff(startDate, 'day', true));
}

export function listDates(startDate: LocalDate, dayCount: number): LocalDate[] {
  return Array.from({ length: dayCount }, (_, dayIndex) => addDays(startDate, dayIndex));
}

/** Lists Monday to Sunday of the week that contains `date`. */
export function listWeekDates(date: LocalDate): LocalDate[] {
  const daysSinceMonday = (dayjs(date).day() + 6) % 7;
  return listDates(addDays(date, -daysSinceMonday), 7);
}

/** `time` is formatted HH:mm. */
export function combineDateAndTime(date: LocalDate, time: string): Date {
  return dayjs(`${date}T${time}`).toDate();
}
