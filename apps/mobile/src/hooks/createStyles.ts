import { StyleSheet } from 'react-native';

import { DARK_THEME, LIGHT_THEME, type ThemeColors } from '../constants/theme';
import { useTheme } from '../context/AppearanceContext';

/** Creates a hook that returns the style sheet of the current theme. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: ThemeColors) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(LIGHT_THEME.colors));
  const darkStyles = StyleSheet.create(buildStyles(DARK_THEME.colors));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
