import { useMemo } from 'react';

import { useUiLanguage } from '../context/AppearanceContext';
import { createFormatters, type Formatters } from '../i18n/formatters';

export function useFormatters(): Formatters {
  const language = useUiLanguage();
  return useMemo(() => createFormatters(language), [language]);
}
