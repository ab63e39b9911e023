import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { SwitchRow } from '@/components/common/SwitchRow';
import { LAYOUT } from '@/components/theme/layout';
import { SPACING } from '@/components/theme/metrics';
import { useIsLargeText } from '@/components/theme/useFontScale';
import { useFormatters } from '@/hooks/common/useLocalization';
import { useSync } from '@/hooks/sync/useSync';
import { toIsoDate, toIsoTime } from '@/lib/dates';

import { SyncPausedText } from './SyncPausedLine';

export function SyncRow() {
  const { t } = useTranslation();
  const { formatRelativeDay, formatShortDate, formatTime, joinList } = useFormatters();
  const { status, setSyncEnabled, retrySync, formatPauseReason } = useSync();
  const isLargeText = useIsLargeText();
  const rowProps = {
    icon: 'cloud-queue',
    title: t('sync.title'),
    isOn: status.state !== 'off',
    onChange: setSyncEnabled,
  } as const;

  function formatLastSync(lastSyncAt: number): string {
    const date = toIsoDate(lastSyncAt);
    const day = formatRelativeDay(date) ?? formatShortDate(date);
    return t('sync.lastSynced', {
      time: t('common.dayWithDetail', { day, detail: formatTime(toIsoTime(lastSyncAt)) }),
    });
  }

  if (status.state !== 'paused') {
    const subtitle =
      status.state === 'synced' ? formatLastSync(status.lastSyncAt) : t(`sync.${status.state}`);
    return <SwitchRow {...rowProps} subtitle={subtitle} />;
  }
  return (
    <>
      <SwitchRow
        {...rowProps}
        label={joinList([rowProps.title, t('sync.paused'), formatPauseReason(status.reason)])}
      >
        <SyncPausedText reason={status.reason} />
      </SwitchRow>
      <View style={[styles.retryLine, isLargeText ? LAYOUT.stack : styles.indentedRow]}>
        <AppText variant="caption" color="secondary" style={LAYOUT.fill}>
          {t('sync.pausedDetail')}
        </AppText>
        <Button size="sm" variant="secondary" label={t('common.retry')} onPress={retrySync} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  indentedRow: { ...LAYOUT.row, marginLeft: 48 },
  retryLine: { marginBottom: SPACING.md },
});
