import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TermRow } from '../../../components/cards/TermRow';
import { AppText } from '../../../components/common/AppText';
import { Banner } from '../../../components/common/Banner';
import { Button } from '../../../components/common/Button';
import { Card, ListCard } from '../../../components/common/Card';
import { Screen } from '../../../components/common/Screen';
import { SectionTitle } from '../../../components/common/SectionTitle';
import { type Statistic, StatisticRow } from '../../../components/common/StatisticRow';
import { TextLink } from '../../../components/common/TextLink';
import { SPACING } from '../../../constants/theme';
import { listTermsByIds } from '../../../domain/catalogIndex';
import {
  listMissedTermIds,
  POINTS_BY_OUTCOME,
  summarizeAnswers,
} from '../../../domain/games/scoring';
import { useFormatters } from '../../../hooks/useFormatters';
import { useIsShortWindow } from '../../../hooks/useIsShortWindow';
import { useCatalog } from '../../../hooks/useStudyContext';
import type { TapGuard } from '../../../hooks/useTapGuard';
import type { GameCompletion } from '../hooks/useGame';
import { ScoreCard } from './ScoreCard';

interface GameResultViewProps {
  completion: GameCompletion;
  hasSaveFailed: boolean;
  tapGuard: TapGuard;
  onRetrySave: () => void;
  onPlayAgain: () => void;
  onExit: () => void;
}

export function GameResultView({
  completion,
  hasSaveFailed,
  tapGuard: { isActive, runGuarded },
  onRetrySave,
  onPlayAgain,
  onExit,
}: GameResultViewProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber, formatPercent } = useFormatters();
  const isShortWindow = useIsShortWindow();
  const { answers, previousBestScore = 0 } = completion;
  const { score, correctCount, longestComboLength } = summarizeAnswers(answers);
  const missedTerms = listTermsByIds(useCatalog(), listMissedTermIds(answers));

  const statistics: Statistic[] = [
    {
      value: formatPercent(correctCount / answers.length),
      label: t('gameResult.firstTry'),
      color: 'success',
    },
    { value: formatNumber(longestComboLength), label: t('gameResult.longestCombo') },
    {
      value: formatNumber(Math.max(score, previousBestScore)),
      label: t('gameResult.best'),
      color: 'primary',
    },
  ];

  const footer = (
    <View style={styles.buttons}>
      <Button
        variant="secondary"
        label={isShortWindow ? t('common.done') : t('game.backToGames')}
        onPress={() => runGuarded(onExit)}
        style={styles.button}
        testID="result-back"
      />
      <Button
        label={t('games.playAgain')}
        onPress={() => runGuarded(onPlayAgain)}
        style={styles.button}
        testID="result-play-again"
      />
    </View>
  );

  return (
    <Screen footer={footer} isInert={isActive} testID="game-result">
      {hasSaveFailed && (
        <Banner icon="alert-circle" tone="danger" message={t('gameResult.saveFailed')}>
          <TextLink label={t('common.retry')} onPress={onRetrySave} testID="result-retry" />
        </Banner>
      )}
      <ScoreCard {...completion} />
      <Card>
        <StatisticRow statistics={statistics} />
      </Card>
      {missedTerms.length > 0 ? (
        <View>
          <SectionTitle title={t('common.worthAnotherLook')} />
          <ListCard>
            {missedTerms.map((term) => (
              <TermRow key={term.id} term={term} />
            ))}
          </ListCard>
        </View>
      ) : (
        <Banner icon="checkmark-circle" tone="success" message={t('gameResult.nothingMissed')} />
      )}
      <AppText variant="caption" weight="400" color="textSecondary" align="center">
        {t('gameResult.scoring', POINTS_BY_OUTCOME)}
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1, maxWidth: '100%' },
});
