import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { BottomSheet } from '@/components/common/BottomSheet';
import { RowGroup } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';
import type { BackupControl } from '@/hooks/backup/useBackup';
import { useOverlay } from '@/hooks/common/useOverlay';

import { BackupTaskRow } from './BackupTaskRow';

/** Opens the share sheet. Android's may have no way to keep the file, so there the row offers saving too. */
export function ExportRow({ backup, subtitle }: { backup: BackupControl; subtitle?: string }) {
  const { t } = useTranslation();
  const sheet = useOverlay();

  function startExport() {
    if (!backup.canSaveExport) void backup.shareExport();
    else if (!backup.isBusy) sheet.openOverlay();
  }

  return (
    <>
      <BackupTaskRow
        icon="ios-share"
        title={t('backup.export')}
        subtitle={subtitle}
        percent={backup.getPercent('export')}
        onPress={startExport}
      />
      <BottomSheet title={t('backup.export')} control={sheet}>
        <ScrollView alwaysBounceVertical={false}>
          <RowGroup>
            <ListRow
              icon="save-alt"
              title={t('backup.save')}
              subtitle={t('backup.saveDetail')}
              onPress={() => sheet.closeOverlay(backup.saveExport)}
            />
            <ListRow
              icon="share"
              title={t('backup.share')}
              subtitle={t('backup.shareDetail')}
              onPress={() => sheet.closeOverlay(backup.shareExport)}
            />
          </RowGroup>
        </ScrollView>
      </BottomSheet>
    </>
  );
}
