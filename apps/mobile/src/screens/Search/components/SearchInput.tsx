import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { Icon } from '../../../components/common/Icon';
import { IconButton } from '../../../components/common/IconButton';
import { RADII, SIZES, SPACING } from '../../../constants/theme';
import {
  DEFAULT_TYPEFACE,
  MAXIMUM_FONT_SCALE,
  TEXT_VARIANTS,
  TYPEFACES_BY_LANGUAGE,
} from '../../../constants/typography';
import { useLayoutDirection, useTheme, useUiLanguage } from '../../../context/AppearanceContext';
import { getQueryLanguage } from '../../../domain/search/queryLanguage';
import { createStyles } from '../../../hooks/createStyles';
import { useIsNarrowWindow } from '../../../hooks/useIsNarrowWindow';

const MAXIMUM_QUERY_LENGTH = 100;
const BORDER_WIDTH = 2;

interface SearchInputProps {
  query: string;
  onChange: (query: string) => void;
  onSubmit: () => void;
}

export function SearchInput({ query, onChange, onSubmit }: SearchInputProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isNarrowWindow = useIsNarrowWindow();
  const { colors, isDark } = useTheme();
  const uiLanguage = useUiLanguage();
  const textAlign = useLayoutDirection() === 'rtl' ? 'right' : 'left';
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const language = query === '' ? uiLanguage : getQueryLanguage(query);
  const fontFamily = (TYPEFACES_BY_LANGUAGE[language] ?? DEFAULT_TYPEFACE).families?.[400];

  function clearQuery(): void {
    onChange('');
    inputRef.current?.focus();
  }

  return (
    <View style={[styles.field, isFocused && styles.focusedField]}>
      <Icon name="search" size={20} color={isFocused ? 'primary' : 'textSecondary'} />
      <TextInput
        ref={inputRef}
        role="searchbox"
        aria-label={t('search.inputLabel')}
        value={query}
        placeholder={isNarrowWindow ? t('tabs.search') : t('search.placeholder')}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.primary}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        enterKeyHint="search"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        maxLength={MAXIMUM_QUERY_LENGTH}
        maxFontSizeMultiplier={MAXIMUM_FONT_SCALE}
        onChangeText={onChange}
        onSubmitEditing={() => onSubmit()}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, { fontFamily, textAlign }]}
        testID="search-input"
      />
      {query !== '' && (
        <IconButton
          icon="close-circle"
          label={t('search.clearInput')}
          onPress={clearQuery}
          style={styles.clearButton}
          testID="search-clear"
        />
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg - BORDER_WIDTH,
    borderRadius: RADII.card,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  focusedField: { borderColor: colors.primary },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZES.buttonHeight - 2 * BORDER_WIDTH,
    padding: 0,
    fontSize: TEXT_VARIANTS.body.fontSize,
    color: colors.text,
  },
  clearButton: { marginHorizontal: -SPACING.md },
}));
