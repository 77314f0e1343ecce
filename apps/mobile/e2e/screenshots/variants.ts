import type { LanguageCode } from '../../src/constants/languages';

export const VIEWPORTS = { large: { width: 390, height: 844 }, small: { width: 320, height: 568 } };

export interface Variant {
  size: keyof typeof VIEWPORTS;
  language: LanguageCode;
  colorScheme?: 'dark';
  fontScale?: number;
  /** Labels and contrast do not depend on the size or language, so one variant a theme checks them. */
  checksLabelsAndContrast?: boolean;
}

export const VARIANTS: Record<string, Variant> = {
  'large-light': { size: 'large', language: 'en', checksLabelsAndContrast: true },
  'large-dark': {
    size: 'large',
    language: 'es',
    colorScheme: 'dark',
    checksLabelsAndContrast: true,
  },
  'large-arabic': { size: 'large', language: 'ar' },
  'large-german': { size: 'large', language: 'de' },
  'small-light': { size: 'small', language: 'en' },
  'small-dark': { size: 'small', language: 'es', colorScheme: 'dark' },
  'small-arabic': { size: 'small', language: 'ar' },
  'small-german': { size: 'small', language: 'de' },
  'small-hindi': { size: 'small', language: 'hi' },
  'large-200-arabic': { size: 'large', language: 'ar', fontScale: 2 },
  'small-200-german': { size: 'small', language: 'de', fontScale: 2 },
};
