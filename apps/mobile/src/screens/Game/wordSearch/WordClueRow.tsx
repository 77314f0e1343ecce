import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { Icon } from '../../../components/common/Icon';
import { IconButton } from '../../../components/common/IconButton';
import { LiveRegion } from '../../../components/common/LiveRegion';
import { RADII, SIZES, SPACING } from '../../../constants/theme';
import { useTheme } from '../../../context/AppearanceContext';
import { useSetting } from '../../../context/storeHooks';
import {
  formatSolvedWord,
  formatWordPattern,
  type GridWord,
} from '../../../domain/games/gridWords';
import { getMeaning } from '../../../domain/termText';

interface WordClueRowProps {
  word: GridWord;
  /** Defined once the word is found. */
  bandColor: string | undefined;
  isHinted: boolean;
  onHint: () => void;
}

export function WordClueRow({ word, bandColor, isHinted, onHint }: WordClueRowProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const meaning = getMeaning(word.term, useSetting('translationLanguage'));
  const isFound = bandColor !== undefined;
  const patternColor = isHinted ? 'primary' : 'textSecondary';

  return (
    <View style={styles.row} testID={isFound ? 'word-clue-found' : 'word-clue'}>
      <View style={[styles.marker, { backgroundColor: bandColor ?? colors.border }]} />
      <LiveRegion accessible style={styles.texts}>
        <AppText
          variant="small"
          weight={meaning.language === 'en' ? '400' : '600'}
          color={isFound ? 'textSecondary' : 'text'}
          language={meaning.language}
          style={styles.text}
          testID="word-meaning"
        >
          {meaning.text}
        </AppText>
        <AppText
          variant="caption"
          color={isFound ? 'success' : patternColor}
          language="en"
          align="language"
          style={styles.text}
          testID="word-pattern"
        >
          {isFound || isHinted ? formatSolvedWord(word) : formatWordPattern(word)}
        </AppText>
      </LiveRegion>
      <View style={styles.trailing}>
        {isFound ? (
          <View accessible role="img" aria-label={t('game.correct')}>
            <Icon name="checkmark-circle" color="success" />
          </View>
        ) : (
          <IconButton
            icon="bulb-outline"
            color="primary"
            label={t('wordSearch.showWord')}
            isDisabled={isHinted}
            onPress={onHint}
            testID="word-hint"
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: SPACING.md,
    paddingEnd: SPACING.xs,
  },
  marker: {
    alignSelf: 'stretch',
    width: 5,
    marginVertical: SPACING.sm,
    marginEnd: SPACING.md,
    borderRadius: RADII.pill,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    paddingVertical: 6,
  },
  text: { maxWidth: '100%' },
  trailing: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
