import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TermPicture } from '../../../components/cards/TermPicture';
import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { SPACING } from '../../../constants/theme';
import { useSetting } from '../../../context/storeHooks';
import type { SentenceQuestion } from '../../../domain/games/buildSentence';
import { findTranslation } from '../../../domain/termText';
import { useIsNarrowWindow } from '../../../hooks/useIsNarrowWindow';
import { useIsShortWindow } from '../../../hooks/useIsShortWindow';

interface SentenceTermCardProps {
  question: SentenceQuestion;
}

export function SentenceTermCard({
  question: { term, example },
}: SentenceTermCardProps): ReactElement {
  const { t } = useTranslation();
  const isShortWindow = useIsShortWindow();
  const isNarrowWindow = useIsNarrowWindow();
  const language = useSetting('translationLanguage');
  const translation = findTranslation(term, language);
  return (
    <Card style={[styles.card, isShortWindow && styles.compactCard]}>
      {!isNarrowWindow && <TermPicture term={term} thumbnailWidth={isShortWindow ? 64 : 112} />}
      <View style={styles.texts}>
        {example.speaker && (
          <AppText variant="caption" color="textSecondary">
            {t(`speakers.${example.speaker}`)}
          </AppText>
        )}
        <AppText
          variant={isShortWindow ? 'label' : 'subheading'}
          language="en"
          style={styles.text}
          testID="sentence-term"
        >
          {term.term}
        </AppText>
        {translation !== undefined && (
          <AppText variant="small" color="textSecondary" language={language} style={styles.text}>
            {translation}
          </AppText>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, marginBottom: SPACING.xxl },
  compactCard: { paddingHorizontal: SPACING.sm, paddingVertical: 6, marginBottom: 10 },
  texts: { flex: 1, alignItems: 'flex-start' },
  text: { maxWidth: '100%' },
});
