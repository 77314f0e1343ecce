import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/common/Banner';
import { Button } from '../../../components/common/Button';
import type { IconName } from '../../../components/common/Icon';
import { Sheet } from '../../../components/common/Sheet';
import { StateView } from '../../../components/common/StateView';
import {
  type BackupError,
  type BackupFailure,
  MAXIMUM_BACKUP_BYTES,
} from '../../../domain/backup/backupFile';
import { useFormatBytes } from '../../../hooks/useFormatBytes';

const ERROR_ICONS: Record<BackupError, IconName> = {
  damaged: 'bandage',
  foreign: 'help',
  newerFormat: 'arrow-up-circle',
  oversized: 'scale',
  unreadable: 'document-lock',
};

interface BackupErrorSheetProps {
  failure: BackupFailure;
  onClose: () => void;
}

export function BackupErrorSheet({
  failure: { error, damagedPart },
  onClose,
}: BackupErrorSheetProps): ReactElement {
  const { t } = useTranslation();
  const formatBytes = useFormatBytes();
  return (
    <Sheet
      title={t('backup.restore')}
      onClose={onClose}
      footer={<Button label={t('common.close')} onPress={onClose} testID="backup-error-dismiss" />}
    >
      <StateView
        icon={ERROR_ICONS[error]}
        tone="danger"
        title={t(`backupErrorTitles.${error}`)}
        message={t(`backupErrors.${error}`, { size: formatBytes(MAXIMUM_BACKUP_BYTES) })}
      >
        {damagedPart && (
          <Banner
            icon="alert-circle"
            tone="danger"
            isAnnounced={false}
            title={t('backup.damagedPart')}
            message={t(`backupParts.${damagedPart}`)}
          />
        )}
        <Banner icon="shield-checkmark" tone="success" message={t('backup.unchanged')} />
      </StateView>
    </Sheet>
  );
}
