import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useExclusiveAction } from '@/hooks/common/useExclusiveAction';
import { useRuntime } from '@/hooks/common/useRuntime';
import { DocumentError } from '@/services/backup/DocumentError';
import { exportBackup } from '@/services/backup/exportBackup';
import { readBackupFile, restoreBackup } from '@/services/backup/restoreBackup';
import { requestConfirmation } from '@/store/dialogStore';
import { reportFailure, showToast } from '@/store/toastStore';

export type BackupTask = 'export' | 'restore';

export function useBackup() {
  const { t } = useTranslation();
  const { adapters, serviceContext, syncEngine, reloadData } = useRuntime();
  const runExclusively = useExclusiveAction();
  const [activeTask, setActiveTask] = useState<BackupTask | null>(null);
  const [percent, setPercent] = useState(0);
  const reportProgress = (fraction: number) => setPercent(Math.floor(fraction * 100));

  async function exportFile() {
    try {
      await exportBackup(serviceContext, adapters.fileSharing, reportProgress);
      showToast('success', t('backup.exportedToast'));
    } catch (error) {
      reportFailure(error, t('backup.exportFailed'));
    }
  }

  async function restoreFile() {
    const file = await adapters.filePicker.pickFile();
    if (!file) return;
    const backup = await readBackupFile(file, reportProgress);
    const isConfirmed = await requestConfirmation({
      icon: 'history',
      tone: 'accent',
      title: t('backup.restoreTitle'),
      message: t('backup.restoreMessage', backup.recordCounts),
      confirmLabel: t('backup.restoreConfirm'),
    });
    if (!isConfirmed) return;
    await restoreBackup(serviceContext, backup, reportProgress);
    syncEngine.scheduleSync();
    await reloadData();
    showToast('success', t('backup.restoredToast'));
  }

  function showRestoreError(error: unknown) {
    void requestConfirmation({
      icon: 'error-outline',
      tone: 'warning',
      title: t('backup.restoreFailedTitle'),
      message: t(`backup.errors.${error instanceof DocumentError ? error.reason : 'unknown'}`),
      confirmLabel: t('common.ok'),
      cancelLabel: null,
    });
  }

  const runTask = (task: BackupTask) =>
    runExclusively(async () => {
      setPercent(0);
      setActiveTask(task);
      await (task === 'export' ? exportFile() : restoreFile().catch(showRestoreError));
      setActiveTask(null);
    });

  return { activeTask, percent, runTask };
}
