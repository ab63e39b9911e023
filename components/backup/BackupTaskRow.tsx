import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ListRow, type ListRowProps } from '@/components/common/ListRow';
import { ProgressBar } from '@/components/common/ProgressBar';
import { SPACING } from '@/components/theme/metrics';

type BackupTaskRowProps = Pick<ListRowProps, 'icon' | 'title' | 'subtitle' | 'onPress'> & {
  /** Null unless the task is running. */
  percent: number | null;
};

export function BackupTaskRow({ percent, subtitle, ...rowProps }: BackupTaskRowProps) {
  const { t } = useTranslation();
  return (
    <ListRow {...rowProps} subtitle={percent === null ? subtitle : t('backup.progress', { percent })}>
      {percent !== null && <ProgressBar fraction={percent / 100} style={styles.progressBar} />}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  progressBar: { marginTop: SPACING.xs },
});
