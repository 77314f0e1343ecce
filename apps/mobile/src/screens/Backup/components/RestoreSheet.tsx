import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/common/AppText';
import { Banner } from '../../../components/common/Banner';
import { Button } from '../../../components/common/Button';
import { Sheet } from '../../../components/common/Sheet';
import { useLearnerStore, useNoticeStore, useReminderStore } from '../../../context/storeHooks';
import type { Backup } from '../../../domain/backup/backupFile';
import { createRestoreChange, hasNewerProgress } from '../../../domain/backup/backupRestore';
import { toLocalDate } from '../../../domain/localDate';
import { useFormatters } from '../../../hooks/useFormatters';
import { TotalsTable } from './TotalsTable';

interface RestoreSheetProps {
  backup: Backup;
  onClose: () => void;
}

export function RestoreSheet({ backup, onClose }: RestoreSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const learner = useLearnerStore((state) => state.learner);
  const saveChange = useLearnerStore((state) => state.saveChange);
  const requestPermission = useReminderStore((state) => state.requestPermission);
  const showNotice = useNoticeStore((state) => state.showNotice);
  const [isRestoring, setIsRestoring] = useState(false);
  const exportDate = formatDate(toLocalDate(backup.exportedAt), { dateStyle: 'long' });

  async function restoreBackup(): Promise<void> {
    setIsRestoring(true);
    const canNotify = backup.settings.remindersOn && (await requestPermission());
    const isSaved = await saveChange((current) =>
      createRestoreChange(current, backup, { canNotify }),
    );
    setIsRestoring(false);
    if (!isSaved) return;
    showNotice({ messageKey: 'backup.restored', tone: 'success' });
    onClose();
  }

  const footer = (
    <>
      <Button
        variant="danger"
        label={t('backup.confirm')}
        isLoading={isRestoring}
        onPress={() => void restoreBackup()}
        testID="backup-confirm"
      />
      <Button
        variant="text"
        label={t('common.cancel')}
        isDisabled={isRestoring}
        onPress={onClose}
      />
    </>
  );

  return (
    <Sheet title={t('backup.confirmTitle')} onClose={onClose} footer={footer}>
      <AppText variant="small" color="textSecondary">
        {t('backup.savedOn', { date: exportDate })}
      </AppText>
      <Banner
        icon="warning"
        tone="warning"
        title={hasNewerProgress(learner, backup) ? t('backup.newerProgress') : undefined}
        message={t('backup.replaceWarning')}
      />
      <TotalsTable
        columns={[
          { title: t('backup.onThisPhone'), progress: learner, color: 'textSecondary' },
          { title: t('backup.inBackup'), progress: backup, color: 'primary' },
        ]}
      />
    </Sheet>
  );
}
