import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { Icon } from '../../../components/common/Icon';
import { RADII, SPACING } from '../../../constants/theme';
import { useTheme } from '../../../context/AppearanceContext';
import { type GameAnswer, summarizeAnswers } from '../../../domain/games/scoring';
import { EntranceView } from './EntranceView';

const MAXIMUM_HEIGHT_RATIO = 0.3;

interface FeedbackPanelProps extends PropsWithChildren {
  answers: readonly GameAnswer[];
  onContinue: () => void;
}

/** The outcome of the last of `answers`, its explanation (`children`) and the Continue button. */
export function FeedbackPanel({ answers, onContinue, children }: FeedbackPanelProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const maxHeight = useWindowDimensions().height * MAXIMUM_HEIGHT_RATIO;
  const { lastPoints, comboLength } = summarizeAnswers(answers);
  const isCorrect = lastPoints > 0;
  const tone = isCorrect ? 'success' : 'danger';

  return (
    <>
      <EntranceView
        style={[styles.panel, { backgroundColor: colors[`${tone}Tint`] }]}
        testID={isCorrect ? 'feedback-correct' : 'feedback-incorrect'}
      >
        <ScrollView style={{ maxHeight }} contentContainerStyle={styles.content}>
          <View style={styles.header}>
            <Icon name={isCorrect ? 'checkmark-circle' : 'close-circle'} color={tone} />
            <AppText variant="label" weight="700" color={tone} style={styles.title}>
              {isCorrect ? t('game.correct') : t('game.incorrect')}
            </AppText>
            {comboLength > 1 && (
              <AppText variant="small" weight="600" color={tone}>
                {t('game.combo', { length: comboLength })}
              </AppText>
            )}
          </View>
          {children}
        </ScrollView>
      </EntranceView>
      <Button label={t('common.continue')} onPress={onContinue} testID="game-continue" />
    </>
  );
}

const styles = StyleSheet.create({
  panel: { borderRadius: RADII.card },
  content: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md, gap: 2 },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  title: { flexGrow: 1 },
});
