import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { HeroCard } from '../../../components/common/HeroCard';
import { RADII, SPACING } from '../../../constants/theme';
import { type GamesOverview, MINIMUM_LEARNED_TERM_COUNT } from '../../../domain/games/gameAccess';
import { createStyles } from '../../../hooks/createStyles';
import { useStartSession } from '../../../hooks/useStartSession';

interface LearnMoreHeroProps {
  overview: GamesOverview;
}

export function LearnMoreHero({
  overview: { learnedTermCount, missingTermCount },
}: LearnMoreHeroProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const startSession = useStartSession();
  const progressLabel = t('common.termsLearned', {
    learned: learnedTermCount,
    count: MINIMUM_LEARNED_TERM_COUNT,
  });

  return (
    <HeroCard>
      <AppText role="heading" variant="subheading" fontSize={20} color="onHero">
        {t('games.learnMore', { count: missingTermCount })}
      </AppText>
      <View
        accessible
        role="progressbar"
        aria-label={progressLabel}
        aria-valuemin={0}
        aria-valuemax={MINIMUM_LEARNED_TERM_COUNT}
        aria-valuenow={learnedTermCount}
        style={styles.progress}
      >
        <View style={styles.segments}>
          {Array.from({ length: MINIMUM_LEARNED_TERM_COUNT }, (_, index) => (
            <View
              key={index}
              style={[styles.segment, index < learnedTermCount && styles.filledSegment]}
            />
          ))}
        </View>
        <AppText variant="small" color="onHero">
          {progressLabel}
        </AppText>
      </View>
      <Button
        variant="onHero"
        icon="play"
        label={t('common.startSession')}
        onPress={startSession}
        testID="games-start-session"
      />
    </HeroCard>
  );
}

const useStyles = createStyles((colors) => ({
  progress: { gap: SPACING.sm },
  segments: { flexDirection: 'row', gap: SPACING.xs },
  segment: { flex: 1, height: 8, borderRadius: RADII.pill, backgroundColor: colors.onHeroFaint },
  filledSegment: { backgroundColor: colors.onHero },
}));
