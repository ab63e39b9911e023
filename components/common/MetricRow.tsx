import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/components/theme/metrics';
import { useFormatters } from '@/hooks/common/useLocalization';

import { AppText } from './AppText';

const MIN_TOTAL_WIDTH_PERCENT = 78;
export const MISSING_VALUE_TEXT = '–';

export type Metric = { value: string | number | null; label: string; detail?: string | null };

type MetricRowProps = { metrics: Metric[]; isCentered?: boolean; isOnHero?: boolean };

export function MetricRow({ metrics, isCentered, isOnHero }: MetricRowProps) {
  const { formatNumber } = useFormatters();
  const valueColor = isOnHero ? 'hero' : 'primary';
  const labelColor = isOnHero ? 'heroSecondary' : 'secondary';
  // The columns are equal, unless a long value needs more of the row.
  const minWidth = `${MIN_TOTAL_WIDTH_PERCENT / metrics.length}%` as const;
  return (
    <View style={[styles.row, isCentered && styles.centeredRow]}>
      {metrics.map(({ value, label, detail }) => (
        <View key={label} accessible style={{ minWidth }}>
          <AppText isCentered={isCentered} variant="title" color={value === null ? labelColor : valueColor}>
            {typeof value === 'number' ? formatNumber(value) : (value ?? MISSING_VALUE_TEXT)}
          </AppText>
          <AppText isCentered={isCentered} variant="caption" color={labelColor}>
            {detail ? `${label}\n${detail}` : label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.xs,
    rowGap: SPACING.sm,
  },
  centeredRow: { justifyContent: 'space-around' },
});
