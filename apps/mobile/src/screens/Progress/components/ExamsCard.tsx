import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { ExamSheet } from '../../../components/settings/ExamSheet';
import { SPACING } from '../../../constants/theme';
import { useIsNarrowWindow } from '../../../hooks/useIsNarrowWindow';
import { useLearnerStore, useSetting } from '../../../context/storeHooks';
import { getExamProgress } from '../../../domain/progress/examProgress';
import { useCatalog } from '../../../hooks/useStudyContext';
import { ProgressRing } from './ProgressRing';
import { StatisticsCard } from './StatisticsCard';

export function ExamsCard(): ReactElement {
  const { t } = useTranslation();
  const isNarrowWindow = useIsNarrowWindow();
  const catalog = useCatalog();
  const cards = useLearnerStore((state) => state.learner.cards);
  const exams = useSetting('exams');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const hasExams = exams.length > 0;

  return (
    <StatisticsCard
      section="exams"
      summary={hasExams ? t('progress.examsSummary') : t('progress.examsEmpty')}
    >
      {exams.map((exam) => {
        const { learnedCount, termCount, ratio } = getExamProgress(catalog, cards, exam);
        const countText = (
          <AppText variant="small" color="textSecondary">
            {t('common.termsLearned', { learned: learnedCount, count: termCount })}
          </AppText>
        );
        return (
          <View key={exam} accessible style={styles.exam} testID={`exam-progress-${exam}`}>
            <View style={styles.row}>
              <ProgressRing ratio={ratio} />
              <View style={styles.text}>
                <AppText variant="label" language="en">
                  {exam}
                </AppText>
                {!isNarrowWindow && countText}
              </View>
            </View>
            {isNarrowWindow && countText}
          </View>
        );
      })}
      {!hasExams && (
        <Button
          variant="secondary"
          label={t('progress.chooseExams')}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {isSheetOpen && <ExamSheet onClose={() => setIsSheetOpen(false)} />}
    </StatisticsCard>
  );
}

const styles = StyleSheet.create({
  exam: { gap: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1, alignItems: 'flex-start' },
});
