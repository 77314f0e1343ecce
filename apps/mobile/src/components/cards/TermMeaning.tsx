import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSetting } from '../../context/storeHooks';
import { findTranslation } from '../../domain/termText';
import type { Term } from '../../types/catalog';
import { AppText } from '../common/AppText';
import { FittedText } from '../common/FittedText';

const LONG_TRANSLATION_LENGTH = 26;

interface TermMeaningProps {
  term: Term;
}

/** The translation and the English definition. */
export function TermMeaning({ term }: TermMeaningProps): ReactElement {
  const { t } = useTranslation();
  const language = useSetting('translationLanguage');
  const translation = findTranslation(term, language);
  return (
    <View style={styles.meaning}>
      {translation !== undefined && (
        <FittedText
          variant={translation.length > LONG_TRANSLATION_LENGTH ? 'subheading' : 'heading'}
          color="primary"
          language={language}
          align="language"
        >
          {translation}
        </FittedText>
      )}
      <AppText language="en" align="language">
        {term.definition}
      </AppText>
      {translation === undefined && language !== 'en' && (
        <AppText variant="small" color="warning">
          {t('card.translationMissing')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ meaning: { gap: 2 } });
