import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/common/Button';
import { Screen } from '../../components/common/Screen';
import { StateView } from '../../components/common/StateView';
import { useLearnerStore } from '../../context/storeHooks';

interface StorageErrorScreenProps {
  cause: 'unreadable' | 'newerFormat';
}

export function StorageErrorScreen({ cause }: StorageErrorScreenProps): ReactElement {
  const { t } = useTranslation();
  const loadLearner = useLearnerStore((state) => state.loadLearner);
  return (
    <Screen
      footer={
        <Button icon="refresh" label={t('common.retry')} onPress={() => void loadLearner()} />
      }
    >
      <StateView
        icon="server"
        tone="danger"
        title={t('errors.storageTitle')}
        message={t(`errors.${cause}`)}
      />
    </Screen>
  );
}
