import { LANGUAGE_CODES } from '../constants/languages';
import { en } from './locales/en';

export const MESSAGES_BY_LANGUAGE = Object.fromEntries(
  LANGUAGE_CODES.map((code) => [code, en]),
) as Record<(typeof LANGUAGE_CODES)[number], typeof en>;
