export const GRADES = ['again', 'hard', 'good', 'easy'] as const;
export const ROLES = ['doctor', 'nurse', 'student', 'other'] as const;
export const EXAMS = ['OET', 'NCLEX', 'USMLE', 'PLAB', 'IELTS'] as const;
export const DAILY_GOALS_MIN = [10, 20, 30] as const;
export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;
export const SPEECH_ACCENTS = ['en-GB', 'en-US', 'en-CA', 'en-AU'] as const;
export const CARD_STYLES = ['standard', 'mixed'] as const;
export const PRODUCT_TYPES = ['monthly', 'yearly', 'lifetime'] as const;

/** The order is part of the Game of the Day rule. */
export const GAME_TYPES = ['match', 'blank', 'crossword', 'wordsearch', 'build'] as const;

export const FREE_DAILY_NEW_TERM_LIMIT = 5;
export const SLOW_PLAYBACK_RATE = 0.7;

export const MINIMUM_EASE_FACTOR = 1.3;

export const TIMING_ESTIMATE_BOUNDS = {
  gradeSeconds: { minimum: 3, maximum: 30 },
  newTermSeconds: { minimum: 15, maximum: 120 },
  accuracy: { minimum: 0.5, maximum: 1 },
};
