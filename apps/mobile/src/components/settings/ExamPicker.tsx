import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EXAMS } from '../../constants/study';
import { SPACING } from '../../constants/theme';
import type { Exam } from '../../types/learner';
import { OptionTile } from '../common/OptionTile';

interface ExamPickerProps {
  value: Exam[];
  onChange: (exams: Exam[]) => void;
}

export function ExamPicker({ value, onChange }: ExamPickerProps): ReactElement {
  const { t } = useTranslation();

  function toggleExam(exam: Exam): void {
    onChange(
      value.includes(exam)
        ? value.filter((selectedExam) => selectedExam !== exam)
        : [...value, exam],
    );
  }

  return (
    <View style={styles.list}>
      {EXAMS.map((exam) => (
        <OptionTile
          key={exam}
          role="checkbox"
          label={exam}
          labelLanguage="en"
          description={t(`examDescriptions.${exam}`)}
          isSelected={value.includes(exam)}
          onPress={() => toggleExam(exam)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: SPACING.sm } });
