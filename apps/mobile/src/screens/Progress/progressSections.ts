/** The icon, title and first-day description of each statistics card, in display order. */
export const PROGRESS_SECTIONS = {
  calendar: {
    icon: 'calendar',
    tone: 'warning',
    titleKey: 'progress.calendarTitle',
    previewKey: 'progressPreviews.calendar',
  },
  learned: {
    icon: 'albums',
    tone: 'primary',
    titleKey: 'progress.termsLearned',
    previewKey: 'progressPreviews.learned',
  },
  forecast: {
    icon: 'time',
    tone: 'success',
    titleKey: 'progress.forecastTitle',
    previewKey: 'progressPreviews.forecast',
  },
  exams: {
    icon: 'school',
    tone: 'primary',
    titleKey: 'progress.examsTitle',
    previewKey: 'progressPreviews.exams',
  },
  missed: {
    icon: 'repeat',
    tone: 'danger',
    titleKey: 'progress.missedTitle',
    previewKey: 'progressPreviews.missed',
  },
} as const;
