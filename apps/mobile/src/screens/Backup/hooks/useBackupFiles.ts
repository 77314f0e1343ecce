import { useState } from 'react';

import { useServices } from '../../../context/AppContext';
import { useLearnerStore, useNoticeStore } from '../../../context/storeHooks';
import {
  type BackupReadResult,
  createBackupFileName,
  MAXIMUM_BACKUP_BYTES,
  parseBackup,
  serializeBackup,
} from '../../../domain/backup/backupFile';
import type { FileExchange } from '../../../types/services';

interface BackupFiles {
  activeOperation?: 'export' | 'open';
  /** The content or the error of the file that was picked last. */
  readResult?: BackupReadResult;
  exportBackup: () => Promise<void>;
  openBackup: () => Promise<void>;
  clearReadResult: () => void;
}

/** Resolves to undefined when the picker is cancelled. An oversized file is not read. */
async function pickBackup(fileExchange: FileExchange): Promise<BackupReadResult | undefined> {
  try {
    const file = await fileExchange.pickFile();
    if (!file) return undefined;
    if (file.sizeBytes > MAXIMUM_BACKUP_BYTES) return { error: 'oversized' };
    return parseBackup(await file.readText());
  } catch {
    return { error: 'unreadable' };
  }
}

export function useBackupFiles(): BackupFiles {
  const { clock, fileExchange } = useServices();
  const learner = useLearnerStore((state) => state.learner);
  const showNotice = useNoticeStore((state) => state.showNotice);
  const [activeOperation, setActiveOperation] = useState<BackupFiles['activeOperation']>();
  const [readResult, setReadResult] = useState<BackupReadResult>();

  return {
    activeOperation,
    readResult,

    async exportBackup() {
      setActiveOperation('export');
      const now = clock.getCurrentTime();
      // No success notice: the share sheet resolves in the same way when it is cancelled.
      await fileExchange
        .shareTextFile(createBackupFileName(now), serializeBackup(learner, now))
        .catch(() => showNotice({ messageKey: 'backup.exportFailed', tone: 'danger' }));
      setActiveOperation(undefined);
    },

    async openBackup() {
      setActiveOperation('open');
      setReadResult(await pickBackup(fileExchange));
      setActiveOperation(undefined);
    },

    clearReadResult: () => setReadResult(undefined),
  };
}
