import dayjs from 'dayjs';

import { type LanguageCode, LANGUAGES } from '../constants/languages';
import type { LocalDate } from '../types/learner';

export interface Formatters {
  formatNumber: (value: number, options?: Intl.NumberFormatOptions) => string;
  /** `ratio` is from 0 to 1. */
  formatPercent: (ratio: number) => string;
  formatDate: (date: LocalDate, options: Intl.DateTimeFormatOptions) => string;
}

export function createFormatters(language: LanguageCode): Formatters {
  const { locale } = LANGUAGES[language];
  return {
    formatNumber: (value, options) => value.toLocaleString(locale, options),
    formatPercent: (ratio) => ratio.toLocaleString(locale, { style: 'percent' }),
    formatDate: (date, options) => dayjs(date).toDate().toLocaleDateString(locale, options),
  };
}
