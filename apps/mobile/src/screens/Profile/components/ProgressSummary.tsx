import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListCard } from '../../../components/common/Card';
import { type Statistic, StatisticRow } from '../../../components/common/StatisticRow';
import { SPACING } from '../../../constants/theme';
import { getProgressTotals } from '../../../domain/progress/progressTotals';
import { getStreakLength } from '../../../domain/streak';
import { createStyles } from '../../../hooks/createStyles';
import { useFormatters } from '../../../hooks/useFormatters';
import { useStudyContext, useToday } from '../../../hooks/useStudyContext';
import { ButtonRow } from './SettingsRows';

export function ProgressSummary(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { formatNumber } = useFormatters();
  const { catalog, learner } = useStudyContext();
  const streakLength = getStreakLength(learner.streak, useToday());
  const { learnedCount, studyDayCount } = useMemo(
    () => getProgressTotals(catalog, learner),
    [catalog, learner],
  );

  const statistics: Statistic[] = [
    { value: formatNumber(streakLength), label: t('progress.currentStreak'), color: 'warning' },
    { value: formatNumber(learnedCount), label: t('progress.termsLearned'), color: 'primary' },
    { value: formatNumber(studyDayCount), label: t('progress.studyDays'), color: 'success' },
  ];

  return (
    <ListCard style={styles.card}>
      <View style={styles.statistics}>
        <StatisticRow statistics={statistics} />
      </View>
      <ButtonRow
        icon="stats-chart"
        label={t('progress.open')}
        onPress={() => navigation.navigate('Progress')}
        testID="open-progress"
      />
    </ListCard>
  );
}

const useStyles = createStyles((colors) => ({
  card: { paddingVertical: 2 },
  statistics: {
    paddingHorizontal: SPACING.xs,
    paddingVertical: 14,
    borderBottomWidth: 1,
    borderBottomColor: colors.neutralTint,
  },
}));
