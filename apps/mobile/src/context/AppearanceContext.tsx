import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useContext,
  useEffect,
  useMemo,
} from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme, useWindowDimensions } from 'react-native';

import { type LanguageCode, LANGUAGES, type TextDirection } from '../constants/languages';
import { DARK_THEME, LIGHT_THEME, type Theme } from '../constants/theme';
import { createI18nInstance } from '../i18n/translator';
import { useServices } from './AppContext';
import { useSetting } from './storeHooks';

const ThemeContext = createContext<Theme>(LIGHT_THEME);
const LanguageContext = createContext<LanguageCode>('en');
const FontScaleContext = createContext(1);

/** Provides the theme and interface language of the settings, and the system's font scale. */
export function AppearanceProvider({ children }: PropsWithChildren): ReactElement {
  const { device } = useServices();
  const language = useSetting('uiLanguage');
  const themePreference = useSetting('theme');
  const systemScheme = useColorScheme();
  const { fontScale } = useWindowDimensions();
  const scheme = themePreference === 'system' ? systemScheme : themePreference;
  const theme = scheme === 'dark' ? DARK_THEME : LIGHT_THEME;
  const i18n = useMemo(() => createI18nInstance(language), [language]);

  useEffect(
    () => device.applyTheme(themePreference, theme.colors.page),
    [device, themePreference, theme],
  );

  return (
    <ThemeContext value={theme}>
      <LanguageContext value={language}>
        <FontScaleContext value={fontScale}>
          <I18nextProvider i18n={i18n}>{children}</I18nextProvider>
        </FontScaleContext>
      </LanguageContext>
    </ThemeContext>
  );
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

export function useUiLanguage(): LanguageCode {
  return useContext(LanguageContext);
}

export function useFontScale(): number {
  return useContext(FontScaleContext);
}

export function useLayoutDirection(): TextDirection {
  return LANGUAGES[useUiLanguage()].direction;
}
