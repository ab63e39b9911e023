import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useExclusiveAction } from '@/hooks/common/useExclusiveAction';
import { useRuntime } from '@/hooks/common/useRuntime';
import { DocumentError } from '@/services/backup/DocumentError';
import { exportBackup } from '@/services/backup/exportBackup';
import { readBackupFile, restoreBackup } from '@/services/backup/restoreBackup';
import { requestConfirmation } from '@/store/dialogStore';
import { reportFailure, showToast } from '@/store/toastStore';

import { useFailureDialog } from './useFailureDialog';

type BackupTask = 'export' | 'restore';

export type BackupControl = ReturnType<typeof useBackup>;

export function useBackup() {
  const { t } = useTranslation();
  const { adapters, serviceContext, syncEngine, reloadData } = useRuntime();
  const { fileSharing, filePicker } = adapters;
  const showFailureDialog = useFailureDialog();
  const runExclusively = useExclusiveAction();
  const [activeTask, setActiveTask] = useState<BackupTask | null>(null);
  const [percent, setPercent] = useState(0);
  const reportProgress = (fraction: number) => setPercent(Math.floor(fraction * 100));

  async function shareExport() {
    const { fileName, json } = await exportBackup(serviceContext, reportProgress);
    await fileSharing.shareJsonFile(fileName, json);
    showToast('success', t('backup.exportedToast'));
  }

  async function saveExport() {
    const { fileName, json } = await exportBackup(serviceContext, reportProgress);
    const isSaved = await fileSharing.saveJsonFile?.(fileName, json);
    if (isSaved) showToast('success', t('backup.savedToast'));
  }

  async function restoreFile() {
    const file = await filePicker.pickFile();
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
    showToast('success', (translate) => translate('backup.restoredToast'));
  }

  function reportExportFailure(error: unknown) {
    reportFailure(error, t('backup.exportFailed'));
  }

  function reportRestoreFailure(error: unknown) {
    const reason = error instanceof DocumentError ? error.reason : 'unknown';
    showFailureDialog(error, t('backup.restoreFailedTitle'), t(`backup.errors.${reason}`));
  }

  const runTask = (task: BackupTask, operation: () => Promise<void>, onError: (error: unknown) => void) =>
    runExclusively(async () => {
      setPercent(0);
      setActiveTask(task);
      await operation().catch(onError);
      setActiveTask(null);
    });

  return {
    isBusy: activeTask !== null,
    /** Returns null unless `task` is running. */
    getPercent: (task: BackupTask) => (task === activeTask ? percent : null),
    canSaveExport: fileSharing.saveJsonFile !== undefined,
    shareExport: () => runTask('export', shareExport, reportExportFailure),
    saveExport: () => runTask('export', saveExport, reportExportFailure),
    restoreFile: () => runTask('restore', restoreFile, reportRestoreFailure),
  };
}
