import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { LAYOUT } from '@/components/theme/layout';
import { SPACING } from '@/components/theme/metrics';
import { useIsLargeText } from '@/components/theme/useFontScale';

import { DanRing } from './DanRing';
import type { RankDescription } from './useCountdownDescription';

export function RankCard({
  caption,
  value,
  detail,
  ring,
  trailing,
}: RankDescription & { trailing?: ReactNode }) {
  const isLargeText = useIsLargeText();
  return (
    <Card style={[LAYOUT.row, styles.card]}>
      {ring && !isLargeText && <DanRing {...ring} size={56} />}
      <View style={LAYOUT.fill}>
        <AppText variant="caption" color="secondary">
          {caption}
        </AppText>
        <AppText variant="title">{value}</AppText>
        <AppText variant="caption" color="secondary">
          {detail}
        </AppText>
      </View>
      {trailing}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.md },
});
