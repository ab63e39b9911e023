import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Badge } from '@/components/common/Badge';
import { Card, Divider } from '@/components/common/Card';
import { Footnote } from '@/components/common/Footnote';
import type { IconName } from '@/components/common/Icon';
import { MetricRow, type Metric } from '@/components/common/MetricRow';
import { LAYOUT } from '@/components/theme/layout';
import { RADIUS, SPACING } from '@/components/theme/metrics';

type ProfileCardProps = {
  tile: ReactNode;
  name: string;
  phoneticName?: string | null;
  /** A badge with a null label is omitted. */
  badges: { icon: IconName; label: string | null }[];
  memo: string;
  metrics: Metric[];
};

/** The head of a person's or a dojo's screen. */
export function ProfileCard({ tile, name, phoneticName, badges, memo, metrics }: ProfileCardProps) {
  return (
    <Card style={styles.card}>
      <View style={LAYOUT.center}>{tile}</View>
      <View style={LAYOUT.tightStack}>
        {phoneticName ? <Footnote text={phoneticName} /> : null}
        <AppText isCentered role="heading" variant="title">
          {name}
        </AppText>
        <View style={[LAYOUT.wrappingRow, LAYOUT.center]}>
          {badges.map(({ icon, label }) => label !== null && <Badge key={icon} icon={icon} label={label} />)}
        </View>
      </View>
      {memo !== '' && (
        <AppText isCentered color="secondary">
          {memo}
        </AppText>
      )}
      <Divider />
      <MetricRow isCentered metrics={metrics} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.xl, borderRadius: RADIUS.listCard },
});
