import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TermRow } from '../../../components/cards/TermRow';
import { Badge } from '../../../components/common/Badge';
import { SPACING } from '../../../constants/theme';
import { useLearnerStore } from '../../../context/storeHooks';
import { listMostMissedTerms } from '../../../domain/progress/missedTerms';
import { useCatalog } from '../../../hooks/useStudyContext';
import { StatisticsCard } from './StatisticsCard';

export function MissedTermsCard(): ReactElement {
  const { t } = useTranslation();
  const catalog = useCatalog();
  const cards = useLearnerStore((state) => state.learner.cards);
  const missedTerms = useMemo(() => listMostMissedTerms(catalog, cards), [catalog, cards]);

  if (missedTerms.length === 0)
    return <StatisticsCard section="missed" summary={t('progress.missedEmpty')} />;
  return (
    <StatisticsCard section="missed" summary={t('progress.missedSummary')}>
      <View style={styles.list}>
        {missedTerms.map(({ term, card: { lapses } }) => (
          <TermRow
            key={term.id}
            term={term}
            badge={
              <View role="img" aria-label={t('progress.missedTimes', { count: lapses })}>
                <Badge tone="danger" label={`${lapses}×`} />
              </View>
            }
          />
        ))}
      </View>
    </StatisticsCard>
  );
}

const styles = StyleSheet.create({
  // The rows have their own padding.
  list: { marginHorizontal: -SPACING.lg, marginTop: -SPACING.xs, marginBottom: -SPACING.sm },
});
