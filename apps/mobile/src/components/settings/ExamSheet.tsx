import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLearnerStore, useSetting } from '../../context/storeHooks';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';
import { ExamPicker } from './ExamPicker';

interface ExamSheetProps {
  onClose: () => void;
}

/** Saves each change of the exams setting at once. */
export function ExamSheet({ onClose }: ExamSheetProps): ReactElement {
  const { t } = useTranslation();
  const selectedExams = useSetting('exams');
  const updateSettings = useLearnerStore((state) => state.updateSettings);
  return (
    <Sheet
      title={t('profile.exams')}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      <AppText variant="small" color="textSecondary">
        {t('profile.examsHint')}
      </AppText>
      <ExamPicker value={selectedExams} onChange={(exams) => void updateSettings({ exams })} />
    </Sheet>
  );
}
