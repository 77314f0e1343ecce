import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MediaCacheRow } from './MediaCacheRow';
import { ResetSheet } from './ResetSheet';
import { SettingsGroup } from './SettingsGroup';
import { ButtonRow, SheetRow } from './SettingsRows';

export function DataSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <SettingsGroup title={t('profile.dataGroup')}>
      <ButtonRow
        icon="archive"
        tone="success"
        label={t('backup.title')}
        description={t('backup.rowHint')}
        onPress={() => navigation.navigate('Backup')}
        testID="open-backup"
      />
      <MediaCacheRow />
      <SheetRow
        icon="trash"
        tone="danger"
        label={t('reset.title')}
        labelColor="danger"
        renderSheet={(closeSheet) => (
          <ResetSheet
            onClose={closeSheet}
            onOpenBackup={() => {
              closeSheet();
              navigation.navigate('Backup');
            }}
          />
        )}
        testID="open-reset"
      />
    </SettingsGroup>
  );
}
