import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/common/Button';
import { useServices } from '../../../context/AppContext';
import { useLearnerStore } from '../../../context/storeHooks';
import { addPendingTerm, getNewTermAllowance } from '../../../domain/dailyLimit';
import { toLocalDate } from '../../../domain/localDate';

interface AddToTodayButtonProps {
  termId: string;
}

export function AddToTodayButton({ termId }: AddToTodayButtonProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { clock, haptics } = useServices();
  const learner = useLearnerStore((state) => state.learner);
  const saveChange = useLearnerStore((state) => state.saveChange);

  async function addTerm(): Promise<void> {
    const now = clock.getCurrentTime();
    if (getNewTermAllowance(learner, toLocalDate(now)) === 0) {
      navigation.navigate('LimitReached');
      return;
    }
    const isSaved = await saveChange((latestLearner) => addPendingTerm(latestLearner, termId, now));
    if (isSaved) haptics.playFeedback('success');
  }

  return (
    <Button
      icon="add-circle"
      label={t('termDetail.addToToday')}
      onPress={() => void addTerm()}
      testID="add-to-today"
    />
  );
}
