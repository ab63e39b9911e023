import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Dialog } from '@/components/common/Dialog';
import { SelectableRow } from '@/components/common/SelectableRow';
import { useDeleteAllData } from '@/hooks/backup/useDeleteAllData';
import { useOverlay } from '@/hooks/common/useOverlay';
import { useSync } from '@/hooks/sync/useSync';

export function DeleteAllButton({ disabled }: { disabled: boolean }) {
  const { t } = useTranslation();
  const { provider } = useSync();
  const { isDeleting, hasCloudCopy, deleteData } = useDeleteAllData();
  const dialog = useOverlay();
  const [includesCloudCopy, setIncludesCloudCopy] = useState(false);

  function openDialog() {
    setIncludesCloudCopy(false);
    dialog.openOverlay();
  }

  return (
    <>
      <Button
        variant="danger"
        icon="delete-outline"
        label={isDeleting ? t('backup.deleting') : t('backup.deleteAll')}
        disabled={disabled || isDeleting}
        onPress={openDialog}
      />
      <Dialog
        icon="delete-forever"
        tone="danger"
        title={t('backup.deleteTitle')}
        message={t('backup.deleteMessage')}
        confirmLabel={t('common.delete')}
        control={dialog}
        onChoice={(choice) => choice === 'confirm' && deleteData(includesCloudCopy)}
      >
        {hasCloudCopy && (
          <>
            <AppText isCentered color="secondary">
              {t('backup.cloudCopyRemains', { provider })}
            </AppText>
            <Card variant="rows" style={styles.option}>
              <SelectableRow
                role="checkbox"
                title={t('backup.deleteCloudCopy')}
                subtitle={t('backup.deleteCloudCopyDetail')}
                isSelected={includesCloudCopy}
                onPress={() => setIncludesCloudCopy(!includesCloudCopy)}
              />
            </Card>
          </>
        )}
      </Dialog>
    </>
  );
}

const styles = StyleSheet.create({
  option: { alignSelf: 'stretch' },
});
