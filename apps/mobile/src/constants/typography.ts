import type { LanguageCode } from './languages';

export type FontWeight = '400' | '600' | '700';

export const TEXT_VARIANTS = {
  display: { fontSize: 36, weight: '700' },
  title: { fontSize: 28, weight: '700' },
  heading: { fontSize: 22, weight: '700' },
  subheading: { fontSize: 18, weight: '700' },
  label: { fontSize: 16, weight: '600' },
  body: { fontSize: 16, weight: '400' },
  small: { fontSize: 14, weight: '400' },
  caption: { fontSize: 12, weight: '600' },
} as const satisfies Record<string, { fontSize: number; weight: FontWeight }>;

export type TextVariant = keyof typeof TEXT_VARIANTS;

export interface Typeface {
  /** Font family by weight. Undefined selects the system font. */
  families?: Record<FontWeight, string>;
  bodyLineHeightRatio: number;
  headingLineHeightRatio: number;
  /** The ascent plus descent in the font file, where that exceeds the ratios above. */
  naturalLineHeightRatio?: number;
}

export const DEFAULT_TYPEFACE = {
  families: { 400: 'Inter_400Regular', 600: 'Inter_600SemiBold', 700: 'Inter_700Bold' },
  bodyLineHeightRatio: 1.4,
  headingLineHeightRatio: 1.25,
} as const satisfies Typeface;

export const TYPEFACES_BY_LANGUAGE: Partial<Record<LanguageCode, Typeface>> = {
  ar: {
    families: {
      400: 'NotoSansArabic_400Regular',
      600: 'NotoSansArabic_600SemiBold',
      700: 'NotoSansArabic_700Bold',
    },
    bodyLineHeightRatio: 1.7,
    headingLineHeightRatio: 1.65,
    naturalLineHeightRatio: 2.112,
  },
  hi: {
    families: {
      400: 'NotoSansDevanagari_400Regular',
      600: 'NotoSansDevanagari_600SemiBold',
      700: 'NotoSansDevanagari_700Bold',
    },
    bodyLineHeightRatio: 1.55,
    headingLineHeightRatio: 1.5,
  },
  ko: { bodyLineHeightRatio: 1.45, headingLineHeightRatio: 1.35 },
};

export const MAXIMUM_FONT_SCALE = 2;

/** A header or footer does not scroll, so above this font scale it leaves too little room. */
export const MAXIMUM_FIXED_AREA_FONT_SCALE = 1.3;
