import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { LANGUAGE_CODES, type LanguageCode, LANGUAGES } from '../../constants/languages';
import { SPACING } from '../../constants/theme';
import { OptionTile } from '../common/OptionTile';

const TILE_MINIMUM_WIDTH = 130;

interface LanguagePickerProps {
  value: LanguageCode;
  onChange: (language: LanguageCode) => void;
}

export function LanguagePicker({ value, onChange }: LanguagePickerProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <View role="radiogroup" style={styles.grid}>
      {LANGUAGE_CODES.map((code) => (
        <OptionTile
          key={code}
          label={LANGUAGES[code].nativeName}
          labelLanguage={code}
          isSelected={code === value}
          onPress={() => onChange(code)}
          style={[styles.tile, { flexBasis: TILE_MINIMUM_WIDTH * fontScale }]}
          testID={`language-option-${code}`}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: { flexGrow: 1, flexShrink: 1, minWidth: '40%' },
});
