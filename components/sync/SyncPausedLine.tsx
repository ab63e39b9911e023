import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { LAYOUT } from '@/components/theme/layout';
import { SPACING } from '@/components/theme/metrics';
import { useSync } from '@/hooks/sync/useSync';
import type { SyncPauseReason } from '@/services/sync/SyncStatus';

export function SyncPausedText({ reason }: { reason: SyncPauseReason }) {
  const { t } = useTranslation();
  return (
    <AppText variant="caption" color="secondary" style={LAYOUT.shrink}>
      <AppText variant="captionStrong" color="warning">
        {t('sync.paused')}
      </AppText>
      {t('common.detailSeparator')}
      {useSync().formatPauseReason(reason)}
    </AppText>
  );
}

/** The line below a tab's header while sync is paused. */
export function SyncPausedLine() {
  const { status } = useSync();
  if (status.state !== 'paused') return null;
  return (
    <View style={[LAYOUT.row, styles.line]}>
      <Icon name="cloud-off" size="xs" color="warning" />
      <SyncPausedText reason={status.reason} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { gap: SPACING.xs, marginTop: -SPACING.sm },
});
