import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { HeroCard } from '../../../components/common/HeroCard';
import { Icon } from '../../../components/common/Icon';
import { type Statistic, StatisticRow } from '../../../components/common/StatisticRow';
import { FREE_DAILY_NEW_TERM_LIMIT } from '../../../constants/study';
import { SPACING } from '../../../constants/theme';
import { useTheme } from '../../../context/AppearanceContext';
import { useLearnerStore } from '../../../context/storeHooks';
import { getNewTermAllowance } from '../../../domain/dailyLimit';
import type { HomeOverview } from '../../../domain/homeOverview';
import { getDailyLog } from '../../../domain/learnerData';
import { useFormatters } from '../../../hooks/useFormatters';
import { useIsNarrowWindow } from '../../../hooks/useIsNarrowWindow';
import { useStartSession } from '../../../hooks/useStartSession';
import { useToday } from '../../../hooks/useStudyContext';

function PulseLine(): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={84} height={44} viewBox="0 0 84 44">
      <Path
        d="M1 25h20l6-9 7 17 9-31 9 40 7-17h24"
        fill="none"
        stroke={colors.onHeroFaint}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}

type TodayCardProps = Pick<HomeOverview, 'state' | 'plan'>;

export function TodayCard({ state, plan }: TodayCardProps): ReactElement {
  const { t } = useTranslation();
  const isNarrowWindow = useIsNarrowWindow();
  const { formatNumber } = useFormatters();
  const startSession = useStartSession();
  const learner = useLearnerStore((store) => store.learner);
  const today = useToday();
  const isDone = state === 'allDone';

  const { newLearned } = getDailyLog(learner.logs, today);
  const reviewStatistic: Statistic = {
    value: formatNumber(plan.dueReviewCount),
    label: t('home.reviewsDue', { count: plan.dueReviewCount }),
  };
  const newTermStatistic: Statistic = learner.entitlement.premium
    ? { value: formatNumber(newLearned), label: t('home.newTermsToday', { count: newLearned }) }
    : {
        value: t('common.partOfTotal', {
          part: getNewTermAllowance(learner, today),
          total: FREE_DAILY_NEW_TERM_LIMIT,
        }),
        label: t('home.newTermsLeft'),
      };
  const statistics = <StatisticRow statistics={[reviewStatistic, newTermStatistic]} isOnHero />;

  function getTitle(): string {
    if (state === 'allDone' || state === 'firstDay' || state === 'inProgress')
      return t(`home.${state}Title`);
    return t('home.sessionTitle');
  }

  return (
    <HeroCard>
      <View style={styles.header}>
        <View style={styles.titles}>
          <AppText role="heading" variant="subheading" fontSize={20} color="onHero">
            {getTitle()}
          </AppText>
          <AppText variant="small" color="onHero">
            {isDone
              ? t('common.reviewsTomorrow', { count: plan.tomorrowReviewCount })
              : t('home.aboutMinutes', { count: plan.estimatedMinutes })}
          </AppText>
        </View>
        {!isNarrowWindow &&
          (isDone ? <Icon name="checkmark-circle" size={40} color="onHero" /> : <PulseLine />)}
      </View>
      {!isNarrowWindow && statistics}
      {plan.hasCards || plan.isLimitReached ? (
        <Button
          variant="onHero"
          icon="play"
          label={t('common.startSession')}
          onPress={startSession}
          testID="start-session"
        />
      ) : (
        <AppText color="onHero" align="center">
          {t('home.everythingLearned')}
        </AppText>
      )}
      {/* Stacked statistics would push the button below the fold. */}
      {isNarrowWindow && statistics}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  titles: { flex: 1 },
});
