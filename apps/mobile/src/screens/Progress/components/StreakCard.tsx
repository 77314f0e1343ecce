import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { FittedText } from '../../../components/common/FittedText';
import { HeroCard } from '../../../components/common/HeroCard';
import { Icon } from '../../../components/common/Icon';
import { StatisticRow } from '../../../components/common/StatisticRow';
import { RADII, SPACING } from '../../../constants/theme';
import { useIsNarrowWindow } from '../../../hooks/useIsNarrowWindow';
import { useLearnerStore } from '../../../context/storeHooks';
import type { ProgressTotals } from '../../../domain/progress/progressTotals';
import { countDaysSinceActivity, getStreakLength } from '../../../domain/streak';
import { createStyles } from '../../../hooks/createStyles';
import { useFormatters } from '../../../hooks/useFormatters';
import { useToday } from '../../../hooks/useStudyContext';

const HOURS_FORMAT_MINIMUM_MINUTES = 120;

interface StreakCardProps {
  totals: ProgressTotals;
}

export function StreakCard({
  totals: { longestStreak, studyDayCount, studyMinutes },
}: StreakCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isRow = !useIsNarrowWindow();
  const align = isRow ? 'layout' : 'center';
  const { formatNumber } = useFormatters();
  const streak = useLearnerStore((state) => state.learner.streak);
  const today = useToday();
  const streakLength = getStreakLength(streak, today);
  const hasStreak = streakLength > 0;
  const studyTime =
    studyMinutes < HOURS_FORMAT_MINIMUM_MINUTES
      ? t('common.minutesShort', { minutes: Math.ceil(studyMinutes) })
      : t('progress.hoursShort', { hours: Math.round(studyMinutes / 60) });

  function getMessage(): string {
    if (!hasStreak) return t('progress.startStreak');
    return countDaysSinceActivity(streak, today) > 0
      ? t('progress.keepStreak')
      : t('progress.studiedToday');
  }

  return (
    <HeroCard testID="progress-streak">
      <View style={[styles.header, isRow && styles.row]}>
        <View style={styles.iconCircle}>
          <Icon name={hasStreak ? 'flame' : 'flame-outline'} size={32} color="flame" />
        </View>
        <View style={isRow ? styles.rowTitles : styles.stackedTitles}>
          <FittedText role="heading" variant="heading" color="onHero" align={align}>
            {hasStreak ? t('common.streak', { count: streakLength }) : t('progress.noStreak')}
          </FittedText>
          <AppText variant="small" color="onHero" align={align}>
            {getMessage()}
          </AppText>
        </View>
      </View>
      <View style={styles.statistics}>
        <StatisticRow
          isOnHero
          statistics={[
            { value: formatNumber(longestStreak), label: t('progress.longestStreak') },
            { value: formatNumber(studyDayCount), label: t('progress.studyDays') },
            { value: studyTime, label: t('progress.studyTime') },
          ]}
        />
      </View>
    </HeroCard>
  );
}

const useStyles = createStyles((colors) => ({
  header: { alignItems: 'center', gap: SPACING.lg },
  row: { flexDirection: 'row' },
  iconCircle: {
    width: 56,
    height: 56,
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.onHero,
    boxShadow: `0 0 0 4px ${colors.onHeroFaint}`,
  },
  rowTitles: { flex: 1 },
  stackedTitles: { alignSelf: 'stretch' },
  statistics: { marginHorizontal: -SPACING.md },
}));
