import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { NavigationBar } from '../../components/common/NavigationBar';
import { PageTitle } from '../../components/common/PageTitle';
import { Screen } from '../../components/common/Screen';
import { StateIllustration } from '../../components/common/StateIllustration';
import { useLearnerStore } from '../../context/storeHooks';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { BackupErrorSheet } from './components/BackupErrorSheet';
import { RestoreSheet } from './components/RestoreSheet';
import { TotalsTable } from './components/TotalsTable';
import { useBackupFiles } from './hooks/useBackupFiles';

export function BackupScreen(): ReactElement {
  const { t } = useTranslation();
  const isShortWindow = useIsShortWindow();
  const learner = useLearnerStore((state) => state.learner);
  const { activeOperation, readResult, exportBackup, openBackup, clearReadResult } =
    useBackupFiles();

  const footer = (
    <>
      <Button
        variant="secondary"
        icon="folder-open"
        label={t('backup.restore')}
        isDisabled={activeOperation !== undefined}
        isLoading={activeOperation === 'open'}
        onPress={() => void openBackup()}
        testID="backup-restore"
      />
      <Button
        icon="share-outline"
        label={t('backup.export')}
        isDisabled={activeOperation !== undefined}
        isLoading={activeOperation === 'export'}
        onPress={() => void exportBackup()}
        testID="backup-export"
      />
    </>
  );

  return (
    <Screen
      header={<NavigationBar title={t('backup.title')} />}
      footer={footer}
      testID="backup-screen"
    >
      {!isShortWindow && <StateIllustration icon="archive" />}
      <PageTitle align="center" title={t('backup.headline')} subtitle={t('backup.message')} />
      <Card style={styles.card}>
        <TotalsTable
          columns={[{ title: t('backup.onThisPhone'), progress: learner, color: 'primary' }]}
        />
      </Card>
      <Banner icon="information-circle" tone="neutral" message={t('backup.contentsNote')} />
      {readResult?.backup && <RestoreSheet backup={readResult.backup} onClose={clearReadResult} />}
      {readResult?.error && <BackupErrorSheet failure={readResult} onClose={clearReadResult} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: 6 } });
