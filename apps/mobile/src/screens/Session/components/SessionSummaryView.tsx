import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TermRow } from '../../../components/cards/TermRow';
import { AppText } from '../../../components/common/AppText';
import { Banner } from '../../../components/common/Banner';
import { Button } from '../../../components/common/Button';
import { Card, ListCard } from '../../../components/common/Card';
import { Icon } from '../../../components/common/Icon';
import { Screen } from '../../../components/common/Screen';
import { SectionTitle } from '../../../components/common/SectionTitle';
import { type Statistic, StatisticRow } from '../../../components/common/StatisticRow';
import { SPACING } from '../../../constants/theme';
import { useServices } from '../../../context/AppContext';
import { useSessionStore } from '../../../context/storeHooks';
import { listTermsByIds } from '../../../domain/catalogIndex';
import { summarizeSession } from '../../../domain/session/sessionSummary';
import { useFormatters } from '../../../hooks/useFormatters';
import { useIsNarrowWindow } from '../../../hooks/useIsNarrowWindow';
import { useStudyContext } from '../../../hooks/useStudyContext';
import type { TapGuard } from '../../../hooks/useTapGuard';
import type { Session } from '../../../types/session';
import { MixedStyleOffer } from './MixedStyleOffer';
import { StreakCelebration } from './StreakCelebration';
import { UndoButton } from './UndoButton';

interface SessionSummaryViewProps {
  session: Session;
  tapGuard: TapGuard;
}

export function SessionSummaryView({
  session,
  tapGuard: { isActive, runGuarded },
}: SessionSummaryViewProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { haptics } = useServices();
  const { formatNumber, formatPercent } = useFormatters();
  const isNarrowWindow = useIsNarrowWindow();
  const context = useStudyContext();
  const startSession = useSessionStore((state) => state.startSession);
  const undoAction = useSessionStore((state) => state.undoAction);
  const { learnedCount, reviewedCount, accuracy, minutes, missedTermIds, nextPlan } =
    summarizeSession(session, context);
  const goal = context.learner.settings.dailyGoalMin;

  useEffect(() => haptics.playFeedback('success'), [haptics]);

  const statistics: Statistic[] = [
    { value: formatNumber(learnedCount), label: t('summary.learned'), color: 'primary' },
    { value: formatNumber(reviewedCount), label: t('summary.reviewed') },
  ];
  if (accuracy !== undefined)
    statistics.push({
      value: formatPercent(accuracy),
      label: t('summary.accuracy'),
      color: 'success',
    });

  const waitingLines = [
    nextPlan.dueReviewCount > 0 && t('summary.reviewsWaiting', { count: nextPlan.dueReviewCount }),
    nextPlan.availableNewTermCount > 0 &&
      t('summary.newTermsWaiting', { count: nextPlan.availableNewTermCount }),
  ].filter(Boolean);

  const footer = (
    <>
      {nextPlan.hasCards && (
        <Button
          variant="secondary"
          label={t('summary.keepGoing')}
          onPress={() => runGuarded(() => startSession(session.topicId))}
        />
      )}
      <Button
        label={t('common.done')}
        onPress={() => runGuarded(() => navigation.goBack())}
        testID="summary-done"
      />
    </>
  );

  return (
    <Screen footer={footer} isInert={isActive} testID="session-summary">
      <StreakCelebration sessionMinutes={minutes} />
      <View style={styles.undo}>
        <UndoButton onPress={() => runGuarded(() => void undoAction())} />
      </View>
      <Card>
        <StatisticRow statistics={statistics} />
      </Card>
      {waitingLines.length > 0 && (
        <Banner
          icon="time"
          tone="primary"
          title={waitingLines.join('\n')}
          message={t('summary.waitingReason', { goal })}
        />
      )}
      <MixedStyleOffer />
      {missedTermIds.length > 0 && (
        <View>
          <SectionTitle title={t('common.worthAnotherLook')} />
          <ListCard>
            {listTermsByIds(context.catalog, missedTermIds).map((term) => (
              <TermRow key={term.id} term={term} />
            ))}
          </ListCard>
        </View>
      )}
      <View style={styles.forecast}>
        {!isNarrowWindow && <Icon name="calendar-outline" size={16} />}
        <AppText variant="small" color="textSecondary" align="center" style={styles.forecastText}>
          {t('common.reviewsTomorrow', { count: nextPlan.tomorrowReviewCount })}
        </AppText>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  undo: { position: 'absolute', top: 0, end: SPACING.gutter },
  forecast: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  forecastText: { flexShrink: 1 },
});
