import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/common/Button';
import { NavigationBar } from '../../components/common/NavigationBar';
import { Screen } from '../../components/common/Screen';
import { getProgressTotals, hasProgress } from '../../domain/progress/progressTotals';
import { useStartSession } from '../../hooks/useStartSession';
import { useStudyContext } from '../../hooks/useStudyContext';
import { CalendarCard } from './components/CalendarCard';
import { ExamsCard } from './components/ExamsCard';
import { FirstDayView } from './components/FirstDayView';
import { ForecastCard } from './components/ForecastCard';
import { LearnedCard } from './components/LearnedCard';
import { MissedTermsCard } from './components/MissedTermsCard';
import { StreakCard } from './components/StreakCard';

export function ProgressScreen(): ReactElement {
  const { t } = useTranslation();
  const startSession = useStartSession();
  const { catalog, learner } = useStudyContext();
  const totals = useMemo(() => getProgressTotals(catalog, learner), [catalog, learner]);
  const header = <NavigationBar title={t('progress.title')} />;

  if (!hasProgress(totals)) {
    const footer = (
      <Button
        icon="play"
        label={t('common.startSession')}
        onPress={startSession}
        testID="progress-start-session"
      />
    );
    return (
      <Screen header={header} footer={footer} testID="progress-screen">
        <FirstDayView />
      </Screen>
    );
  }

  return (
    <Screen header={header} testID="progress-screen">
      <StreakCard totals={totals} />
      <CalendarCard />
      <LearnedCard />
      <ForecastCard />
      <ExamsCard />
      <MissedTermsCard />
    </Screen>
  );
}
