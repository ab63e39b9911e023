import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CloudError } from '@/adapters/sync/CloudFileStore';
import { useRuntime } from '@/hooks/common/useRuntime';
import { useSync } from '@/hooks/sync/useSync';
import { deleteAllData } from '@/services/backup/deleteAllData';
import { reportFailure, showToast } from '@/store/toastStore';

export function useDeleteAllData() {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const { adapters, serviceContext, syncEngine, reloadData } = useRuntime();
  const { formatPauseReason } = useSync();
  const [isDeleting, setIsDeleting] = useState(false);

  async function deleteData(includesCloudCopy: boolean) {
    setIsDeleting(true);
    try {
      await deleteAllData(serviceContext, {
        syncEngine,
        fileSharing: adapters.fileSharing,
        includesCloudCopy,
      }).finally(reloadData);
      showToast('success', t('backup.deletedToast'));
      navigation.navigate('Tabs', { screen: 'Home' });
    } catch (error) {
      if (error instanceof CloudError)
        showToast('error', t('backup.cloudDeleteFailed', { reason: formatPauseReason(error.reason) }));
      else reportFailure(error, t('backup.deleteFailed'));
    }
    setIsDeleting(false);
  }

  return { isDeleting, deleteData };
}
