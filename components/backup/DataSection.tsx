import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';
import { SectionLabel } from '@/components/common/SectionHeader';
import { SyncRow } from '@/components/sync/SyncRow';
import { useBackup } from '@/hooks/backup/useBackup';

import { BackupTaskRow } from './BackupTaskRow';
import { DeleteAllButton } from './DeleteAllButton';
import { ExportRow } from './ExportRow';

export function DataSection() {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const backup = useBackup();

  return (
    <>
      <SectionLabel text={t('settings.yourData')} />
      <RowGroup>
        <SyncRow />
        <ExportRow backup={backup} />
        <BackupTaskRow
          icon="history"
          title={t('backup.restore')}
          percent={backup.getPercent('restore')}
          onPress={backup.restoreFile}
        />
        <ListRow
          icon="lock-outline"
          title={t('privacy.title')}
          onPress={() => navigation.navigate('Privacy')}
        />
      </RowGroup>
      <DeleteAllButton disabled={backup.isBusy} />
    </>
  );
}
