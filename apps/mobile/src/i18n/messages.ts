import type { LanguageCode } from '../constants/languages';
import { ar } from './locales/ar';
import { de } from './locales/de';
import { en } from './locales/en';
import { es } from './locales/es';
import { fr } from './locales/fr';
import { hi } from './locales/hi';
import { id } from './locales/id';
import { it } from './locales/it';
import { ko } from './locales/ko';
import { pl } from './locales/pl';
import { pt } from './locales/pt';
import { ru } from './locales/ru';
import { tr } from './locales/tr';
import { vi } from './locales/vi';
import type { Messages } from './messageTypes';

export const MESSAGES_BY_LANGUAGE: Record<LanguageCode, Messages<'other'>> = {
  ar,
  de,
  en,
  es,
  fr,
  hi,
  id,
  it,
  ko,
  pl,
  pt,
  ru,
  tr,
  vi,
};
