import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type Text, View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { Badge } from '../../../components/common/Badge';
import { FittedText } from '../../../components/common/FittedText';
import { HeroCard } from '../../../components/common/HeroCard';
import { SPACING } from '../../../constants/theme';
import { useLearnerStore } from '../../../context/storeHooks';
import { countStars } from '../../../domain/games/scoring';
import { getStreakLength } from '../../../domain/streak';
import { useFormatters } from '../../../hooks/useFormatters';
import { useIsShortWindow } from '../../../hooks/useIsShortWindow';
import { useScreenReaderFocus } from '../../../hooks/useScreenReaderFocus';
import type { GameCompletion } from '../hooks/useGame';
import { Confetti } from './Confetti';
import { StarRating } from './StarRating';

export function ScoreCard({ answers, result, previousBestScore }: GameCompletion): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const isShortWindow = useIsShortWindow();
  const focusRef = useScreenReaderFocus<Text>();
  const streakLength = useLearnerStore((state) =>
    getStreakLength(state.learner.streak, result.date),
  );
  const starCount = countStars(answers);
  const isNewBest = previousBestScore !== undefined && result.score > previousBestScore;

  return (
    <HeroCard style={styles.card}>
      {(starCount === 3 || isNewBest) && <Confetti />}
      <AppText variant="small" weight="600" color="onHero" align="center">
        {t(`gameNames.${result.gameType}`)}
      </AppText>
      <StarRating starCount={starCount} size={isShortWindow ? 48 : 76} />
      <FittedText ref={focusRef} role="heading" variant="heading" color="onHero" align="center">
        {t(`gameResult.title${starCount}`)}
      </FittedText>
      <View accessible>
        <AppText
          variant="display"
          fontSize={isShortWindow ? undefined : 48}
          color="onHero"
          language="en"
          align="center"
          testID="result-score"
        >
          {formatNumber(result.score)}
        </AppText>
        <AppText variant="small" color="onHero" align="center">
          {t('gameResult.points', { count: result.score })}
        </AppText>
      </View>
      <View style={styles.badges}>
        {isNewBest && <Badge tone="success" icon="trophy" label={t('gameResult.newBest')} />}
        {streakLength > 0 && (
          <Badge tone="warning" icon="flame" label={t('common.streak', { count: streakLength })} />
        )}
      </View>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: SPACING.xs },
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: SPACING.sm,
    marginTop: SPACING.sm,
  },
});
