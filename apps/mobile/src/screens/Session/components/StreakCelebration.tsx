import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { AppText } from '../../../components/common/AppText';
import { Icon } from '../../../components/common/Icon';
import { PageTitle } from '../../../components/common/PageTitle';
import { RADII, SPACING } from '../../../constants/theme';
import { useLearnerStore } from '../../../context/storeHooks';
import { getDailyLog } from '../../../domain/learnerData';
import { listWeekDates } from '../../../domain/localDate';
import { getStreakLength } from '../../../domain/streak';
import { createStyles } from '../../../hooks/createStyles';
import { useFormatters } from '../../../hooks/useFormatters';
import { useIsShortWindow } from '../../../hooks/useIsShortWindow';
import { useMountProgress } from '../../../hooks/useMountProgress';
import { useToday } from '../../../hooks/useStudyContext';

interface StreakCelebrationProps {
  sessionMinutes: number;
}

export function StreakCelebration({ sessionMinutes }: StreakCelebrationProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDate } = useFormatters();
  const { streak, logs } = useLearnerStore((state) => state.learner);
  const today = useToday();
  const diameter = useIsShortWindow() ? 72 : 112;
  const mountProgress = useMountProgress(600);
  const flameStyle = useAnimatedStyle(() => ({
    transform: [{ scale: 0.5 + mountProgress.get() / 2 }],
  }));

  return (
    <View style={styles.container}>
      <Animated.View style={[styles.flame, { width: diameter, height: diameter }, flameStyle]}>
        <Icon name="flame" size={diameter * 0.56} color="flame" />
      </Animated.View>
      <PageTitle
        align="center"
        title={t('common.streak', { count: getStreakLength(streak, today) })}
        subtitle={t('summary.completeIn', { count: sessionMinutes })}
      />
      <View style={styles.week}>
        {listWeekDates(today).map((date) => {
          const { isStudyDay } = getDailyLog(logs, date);
          const day = formatDate(date, { weekday: 'long' });
          return (
            <View
              key={date}
              accessible
              role="img"
              aria-label={t(isStudyDay ? 'summary.dayStudied' : 'summary.dayNotStudied', { day })}
              style={styles.day}
            >
              <AppText
                variant="caption"
                weight={date === today ? '700' : '400'}
                color={date === today ? 'text' : 'textSecondary'}
              >
                {formatDate(date, { weekday: 'narrow' })}
              </AppText>
              <View style={[styles.dayCircle, isStudyDay && styles.studiedCircle]}>
                {isStudyDay && <Icon name="checkmark" size={20} color="onHero" />}
              </View>
            </View>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  container: { alignItems: 'center', gap: SPACING.lg, paddingTop: SPACING.md },
  flame: {
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.warningTint,
    boxShadow: `0 0 0 10px ${colors.warningTint}66`,
  },
  week: { alignSelf: 'stretch', flexDirection: 'row' },
  day: { flex: 1, alignItems: 'center', gap: SPACING.xs },
  dayCircle: {
    width: 34,
    height: 34,
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.border,
  },
  studiedCircle: { backgroundColor: colors.flame },
}));
