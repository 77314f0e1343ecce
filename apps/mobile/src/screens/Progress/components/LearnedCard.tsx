import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge } from '../../../components/common/Badge';
import { useLearnerStore } from '../../../context/storeHooks';
import { getLearnedHistory, type HistoryPeriod } from '../../../domain/progress/learnedHistory';
import { useFormatters } from '../../../hooks/useFormatters';
import { useCatalog, useToday } from '../../../hooks/useStudyContext';
import { AreaChart } from './AreaChart';
import { PeriodPicker } from './PeriodPicker';
import { StatisticsCard } from './StatisticsCard';

export function LearnedCard(): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const catalog = useCatalog();
  const cards = useLearnerStore((state) => state.learner.cards);
  const today = useToday();
  const [selectedPeriod, setSelectedPeriod] = useState<HistoryPeriod>('all');
  const history = useMemo(
    () => getLearnedHistory(catalog, cards, today, selectedPeriod),
    [catalog, cards, today, selectedPeriod],
  );
  const { startCount, endCount, counts } = history;
  const startDate = formatDate(history.startDate, { dateStyle: 'medium' });
  const hasIncreased = endCount > startCount;

  return (
    <StatisticsCard
      section="learned"
      summary={t('common.partOfTotal', { part: endCount, total: catalog.terms.length })}
    >
      <Badge
        tone={hasIncreased ? 'success' : 'neutral'}
        icon={hasIncreased ? 'arrow-up' : undefined}
        label={t('progress.learnedSince', { count: endCount - startCount, date: startDate })}
        style={styles.badge}
      />
      <AreaChart
        values={counts}
        startLabel={startDate}
        endLabel={t('progress.today')}
        description={t('progress.learnedChart', { startCount, startDate, endCount })}
      />
      <PeriodPicker value={selectedPeriod} onChange={setSelectedPeriod} />
    </StatisticsCard>
  );
}

const styles = StyleSheet.create({
  badge: { alignSelf: 'flex-start', maxWidth: '100%' },
});
