import type { CatalogIndex } from '../../types/catalog';
import type { LearnerData, LocalDate } from '../../types/learner';
import { listActiveCards } from '../cardQueries';
import { addDays, countDaysBetween } from '../localDate';

export const HISTORY_PERIODS = ['week', 'month', 'all'] as const;

export type HistoryPeriod = (typeof HISTORY_PERIODS)[number];

const PERIOD_DAY_COUNTS = { week: 7, month: 30 };
const MAXIMUM_INTERVAL_COUNT = 60;

interface LearnedHistory {
  startDate: LocalDate;
  /** The number of terms learned before `startDate`. */
  startCount: number;
  endCount: number;
  /** Cumulative counts at evenly spaced dates, from `startCount` to `endCount`. */
  counts: number[];
}

/** The period `all` starts with the first learned term and is at least a week long. */
export function getLearnedHistory(
  catalog: CatalogIndex,
  cards: LearnerData['cards'],
  today: LocalDate,
  period: HistoryPeriod,
): LearnedHistory {
  const learnedDates = listActiveCards(catalog, cards)
    .flatMap((card) => card.learnedOn ?? [])
    // `learnedOn` is after `today` following travel west or a clock correction.
    .map((date) => (date > today ? today : date))
    .sort();
  const dayCount =
    period === 'all'
      ? Math.max(PERIOD_DAY_COUNTS.week, countDaysBetween(learnedDates[0] ?? today, today) + 1)
      : PERIOD_DAY_COUNTS[period];
  const startDate = addDays(today, 1 - dayCount);
  const intervalCount = Math.min(dayCount, MAXIMUM_INTERVAL_COUNT);

  function countLearnedBefore(date: LocalDate): number {
    const index = learnedDates.findIndex((learnedDate) => learnedDate >= date);
    return index === -1 ? learnedDates.length : index;
  }

  return {
    startDate,
    startCount: countLearnedBefore(startDate),
    endCount: learnedDates.length,
    counts: Array.from({ length: intervalCount + 1 }, (_, pointIndex) =>
      countLearnedBefore(addDays(startDate, Math.round((pointIndex * dayCount) / intervalCount))),
    ),
  };
}
