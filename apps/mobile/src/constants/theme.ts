const LIGHT_COLORS = {
  page: '#F8FAFC',
  card: '#FFFFFF',
  border: '#E2E8F0',
  /** Outlines of unselected controls: 3:1 against `card`. */
  outline: '#8291A7',
  text: '#1E293B',
  textSecondary: '#475569',
  primary: '#1565C0',
  primaryTint: '#E3F2FD',
  onPrimary: '#FFFFFF',
  success: '#006D59',
  successTint: '#E6FCF7',
  warning: '#92400E',
  warningTint: '#FFEFC3',
  danger: '#B91C1C',
  dangerTint: '#FFECEC',
  neutral: '#475569',
  neutralTint: '#EEF2F7',
  complete: '#00A98F',
  flame: '#F97316',
  heroStart: '#1976D2',
  heroEnd: '#0D47A1',
  onHero: '#FFFFFF',
  onHeroFaint: 'rgba(255, 255, 255, 0.35)',
  backdrop: 'rgba(15, 23, 42, 0.55)',
};

export type ThemeColors = typeof LIGHT_COLORS;
export type ColorName = keyof ThemeColors;

/** A foreground colour that has a matching `<tone>Tint` background. */
export type Tone = 'primary' | 'success' | 'warning' | 'danger' | 'neutral';

const DARK_COLORS: ThemeColors = {
  ...LIGHT_COLORS,
  page: '#0F172A',
  card: '#1E293B',
  border: '#334155',
  text: '#F1F5F9',
  textSecondary: '#B6C2D4',
  primary: '#90CAF9',
  primaryTint: '#16365C',
  onPrimary: '#0F172A',
  success: '#7CF2D6',
  successTint: '#0C3F3A',
  warning: '#FFDF87',
  warningTint: '#453413',
  danger: '#FFA3A3',
  dangerTint: '#4C1D24',
  neutral: '#B6C2D4',
  neutralTint: '#2A374B',
  complete: '#3DD9BA',
  backdrop: 'rgba(2, 6, 23, 0.72)',
};

export interface Theme {
  isDark: boolean;
  colors: ThemeColors;
  pictureOpacity: number;
}

export const LIGHT_THEME: Theme = { isDark: false, colors: LIGHT_COLORS, pictureOpacity: 1 };
export const DARK_THEME: Theme = { isDark: true, colors: DARK_COLORS, pictureOpacity: 0.88 };

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, gutter: 20 } as const;

export const RADII = {
  chip: 8,
  group: 12,
  card: 16,
  flashcard: 20,
  tabBar: 28,
  pill: 999,
} as const;

export const SHADOWS = {
  card: '0 2px 8px rgba(15, 23, 42, 0.06)',
  tabBar: '0 4px 18px rgba(15, 23, 42, 0.15)',
  flashcard: '0 8px 20px rgba(15, 23, 42, 0.11)',
} as const;

export const SIZES = {
  touchTarget: 44,
  buttonHeight: 52,
  tabBarHeight: 66,
  /** Bottom padding, above the safe area, that keeps scrolled content clear of the tab bar. */
  tabBarClearance: 112,
  pictureAspectRatio: 4 / 3,
} as const;
