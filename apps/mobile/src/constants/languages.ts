export const LANGUAGE_CODES = [
  'en',
  'es',
  'pt',
  'fr',
  'de',
  'ru',
  'it',
  'tr',
  'pl',
  'hi',
  'ko',
  'vi',
  'id',
  'ar',
] as const;

export type LanguageCode = (typeof LANGUAGE_CODES)[number];

export type TextDirection = 'ltr' | 'rtl';

interface Language {
  nativeName: string;
  /** BCP 47 tag for number and date formatting. */
  locale: string;
  direction: TextDirection;
}

export const LANGUAGES: Record<LanguageCode, Language> = {
  en: { nativeName: 'English', locale: 'en-GB', direction: 'ltr' },
  es: { nativeName: 'Español', locale: 'es', direction: 'ltr' },
  pt: { nativeName: 'Português', locale: 'pt-BR', direction: 'ltr' },
  fr: { nativeName: 'Français', locale: 'fr', direction: 'ltr' },
  de: { nativeName: 'Deutsch', locale: 'de', direction: 'ltr' },
  ru: { nativeName: 'Русский', locale: 'ru', direction: 'ltr' },
  it: { nativeName: 'Italiano', locale: 'it', direction: 'ltr' },
  tr: { nativeName: 'Türkçe', locale: 'tr', direction: 'ltr' },
  pl: { nativeName: 'Polski', locale: 'pl', direction: 'ltr' },
  hi: { nativeName: 'हिन्दी', locale: 'hi', direction: 'ltr' },
  ko: { nativeName: '한국어', locale: 'ko', direction: 'ltr' },
  vi: { nativeName: 'Tiếng Việt', locale: 'vi', direction: 'ltr' },
  id: { nativeName: 'Indonesia', locale: 'id', direction: 'ltr' },
  // Latin digits match the readings in the English example sentences.
  ar: { nativeName: 'العربية', locale: 'ar-u-ca-gregory-nu-latn', direction: 'rtl' },
};
