import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { ExamSheet } from '../../../components/settings/ExamSheet';
import { SPACING } from '../../../constants/theme';
import { useLearnerStore, useSetting } from '../../../context/storeHooks';
import { getExamProgress } from '../../../domain/progress/examProgress';
import { useCatalog } from '../../../hooks/useStudyContext';
import { ProgressRing } from './ProgressRing';
import { StatisticsCard } from './StatisticsCard';

export function ExamsCard(): ReactElement {
  const { t } = useTranslation();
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
        return (
          <View key={exam} accessible style={styles.exam} testID={`exam-progress-${exam}`}>
            <ProgressRing ratio={ratio} />
            <View style={styles.text}>
              <AppText variant="label" language="en">
                {exam}
              </AppText>
              <AppText variant="small" color="textSecondary">
                {t('common.termsLearned', { learned: learnedCount, count: termCount })}
              </AppText>
            </View>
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
  exam: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1, alignItems: 'flex-start' },
});
