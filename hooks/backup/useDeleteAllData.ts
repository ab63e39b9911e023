import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRuntime } from '@/hooks/common/useRuntime';
import { useServiceQuery } from '@/hooks/common/useServiceQuery';
import { useSync } from '@/hooks/sync/useSync';
import { deleteAllData } from '@/services/backup/deleteAllData';
import { hasEverSynced } from '@/services/sync/checkpoint';
import { CloudDeletionError } from '@/services/sync/deleteCloudCopy';
import { reportFailure, showToast } from '@/store/toastStore';

import { useFailureDialog } from './useFailureDialog';

export function useDeleteAllData() {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const { adapters, serviceContext, syncEngine, reloadData } = useRuntime();
  const { status, formatPauseReason } = useSync();
  const showFailureDialog = useFailureDialog();
  const [isDeleting, setIsDeleting] = useState(false);
  const isSyncOn = status.state !== 'off';
  const { data: hasSynced = false } = useServiceQuery(['hasEverSynced', isSyncOn], hasEverSynced);

  function reportDeletionFailure(error: unknown) {
    if (!(error instanceof CloudDeletionError)) return reportFailure(error, t('backup.deleteFailed'));
    const messageKey = error.hasStarted ? 'backup.cloudDeleteIncomplete' : 'backup.cloudDeleteFailed';
    const reason = formatPauseReason(error.reason);
    showFailureDialog(error, t('backup.cloudDeleteFailedTitle'), t(messageKey, { reason }));
  }

  async function deleteData(includesCloudCopy: boolean) {
    setIsDeleting(true);
    try {
      await deleteAllData(serviceContext, {
        syncEngine,
        fileSharing: adapters.fileSharing,
        includesCloudCopy,
      }).finally(reloadData);
      showToast('success', (translate) => translate('backup.deletedToast'));
      // Remounting the tabs discards their searches, filters and scroll positions.
      navigation.reset({ routes: [{ name: 'Tabs' }] });
    } catch (error) {
      reportDeletionFailure(error);
    }
    setIsDeleting(false);
  }

  return { isDeleting, hasCloudCopy: isSyncOn || hasSynced, deleteData };
}
