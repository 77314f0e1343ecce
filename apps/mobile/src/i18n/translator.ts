// Hermes has no Intl.PluralRules, without which i18next silently selects wrong plural forms.
import 'intl-pluralrules';

import { createInstance, type i18n, type ParseKeys, type TFunction } from 'i18next';

import { type LanguageCode, LANGUAGES } from '../constants/languages';
import type { en } from './locales/en';
import { MESSAGES_BY_LANGUAGE } from './messages';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export type MessageKey = ParseKeys;

export function createI18nInstance(language: LanguageCode): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    resources: { [language]: { translation: MESSAGES_BY_LANGUAGE[language] } },
    initAsync: false,
    // React Native renders text without an HTML parser.
    interpolation: { escapeValue: false },
  });
  const numberFormat = new Intl.NumberFormat(LANGUAGES[language].locale);
  instance.services.formatter?.add('number', (value: number) => numberFormat.format(value));
  return instance;
}

/** For text that is created outside the component tree. */
export function getTranslator(language: LanguageCode): TFunction {
  return createI18nInstance(language).t;
}
