import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLearnerStore, useSetting } from '../../context/storeHooks';
import { Button } from '../common/Button';
import { SettingSheet } from './SettingSheet';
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
    <SettingSheet
      title={t('profile.exams')}
      hint={t('profile.examsHint')}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      <ExamPicker value={selectedExams} onChange={(exams) => void updateSettings({ exams })} />
    </SettingSheet>
  );
}
