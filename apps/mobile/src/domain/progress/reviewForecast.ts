import type { CatalogIndex } from '../../types/catalog';
import type { LearnerData, LocalDate } from '../../types/learner';
import { filterDueReviews, listActiveCards } from '../cardQueries';
import { listDates } from '../localDate';

const FORECAST_DAY_COUNT = 7;

interface ForecastDay {
  date: LocalDate;
  reviewCount: number;
}

/** Counts each review once, on its due date. Overdue reviews count on `today`. */
export function getReviewForecast(
  catalog: CatalogIndex,
  cards: LearnerData['cards'],
  today: LocalDate,
): ForecastDay[] {
  const activeCards = listActiveCards(catalog, cards);
  return listDates(today, FORECAST_DAY_COUNT)
    .map((date) => ({ date, cumulativeCount: filterDueReviews(activeCards, date).length }))
    .map(({ date, cumulativeCount }, dayIndex, days) => ({
      date,
      reviewCount: cumulativeCount - (days[dayIndex - 1]?.cumulativeCount ?? 0),
    }));
}
