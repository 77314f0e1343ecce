import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/common/Button';
import { Screen } from '../../components/common/Screen';
import { StateView } from '../../components/common/StateView';
import { useCatalogStore } from '../../context/storeHooks';

/** Follows onboarding while no catalog is cached. */
export function CatalogDownloadScreen(): ReactElement {
  const { t } = useTranslation();
  const hasFailed = useCatalogStore((state) => state.status === 'updateFailed');
  const updateCatalog = useCatalogStore((state) => state.updateCatalog);

  if (!hasFailed) {
    return (
      <Screen>
        <StateView
          icon="cloud-download"
          title={t('catalog.loadingTitle')}
          message={t('catalog.loadingMessage')}
          isLoading
        />
      </Screen>
    );
  }
  return (
    <Screen
      footer={
        <Button
          icon="refresh"
          label={t('common.retry')}
          onPress={() => void updateCatalog()}
          testID="catalog-retry"
        />
      }
    >
      <StateView
        icon="cloud-offline"
        title={t('catalog.offlineTitle')}
        message={t('catalog.offlineMessage')}
      />
    </Screen>
  );
}
