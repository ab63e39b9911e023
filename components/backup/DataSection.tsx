import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RowGroup } from '@/components/common/Card';
import type { IconName } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import { ProgressBar } from '@/components/common/ProgressBar';
import { SectionLabel } from '@/components/common/SectionHeader';
import { SyncRow } from '@/components/sync/SyncRow';
import { SPACING } from '@/components/theme/metrics';
import { useBackup, type BackupTask } from '@/hooks/backup/useBackup';

import { DeleteAllButton } from './DeleteAllButton';

export function DataSection() {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const { activeTask, percent, runTask } = useBackup();

  const renderTaskRow = (task: BackupTask, icon: IconName) => (
    <ListRow
      icon={icon}
      title={t(`backup.${task}`)}
      subtitle={task === activeTask ? t('backup.progress', { percent }) : null}
      onPress={() => runTask(task)}
    >
      {task === activeTask && <ProgressBar fraction={percent / 100} style={styles.progressBar} />}
    </ListRow>
  );

  return (
    <>
      <SectionLabel text={t('settings.yourData')} />
      <RowGroup>
        <SyncRow />
        {renderTaskRow('export', 'ios-share')}
        {renderTaskRow('restore', 'history')}
        <ListRow
          icon="lock-outline"
          title={t('privacy.title')}
          onPress={() => navigation.navigate('Privacy')}
        />
      </RowGroup>
      <DeleteAllButton disabled={activeTask !== null} />
    </>
  );
}

const styles = StyleSheet.create({
  progressBar: { marginTop: SPACING.xs },
});
