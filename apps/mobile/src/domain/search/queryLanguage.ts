import type { LanguageCode } from '../../constants/languages';

const SCRIPT_PATTERNS: [LanguageCode, RegExp][] = [
  ['ar', /[\u0600-\u06ff]/],
  ['hi', /[\u0900-\u097f]/],
  ['ko', /[\u3131-\u318e\uac00-\ud7a3]/],
  ['ru', /[\u0400-\u04ff]/],
];

/** Returns a language whose typeface and direction suit the script of `query`: English for Latin. */
export function getQueryLanguage(query: string): LanguageCode {
  return SCRIPT_PATTERNS.find(([, pattern]) => pattern.test(query))?.[0] ?? 'en';
}
