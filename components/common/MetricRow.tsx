import { StyleSheet, View } from 'react-native';

import { LAYOUT } from '@/components/theme/layout';
import { SPACING } from '@/components/theme/metrics';
import { useIsLargeText } from '@/components/theme/useFontScale';
import { useFormatters } from '@/hooks/common/useLocalization';

import { AppText } from './AppText';

const MIN_TOTAL_WIDTH_PERCENT = 78;
export const MISSING_VALUE_TEXT = '–';

export type Metric = { value: string | number | null; label: string; detail?: string | null };

type MetricRowProps = { metrics: Metric[]; isCentered?: boolean; isOnHero?: boolean };

/** Shows the metrics in columns, or with large text one per line. */
export function MetricRow({ metrics, isCentered, isOnHero }: MetricRowProps) {
  const { formatNumber } = useFormatters();
  const isLargeText = useIsLargeText();
  const valueColor = isOnHero ? 'hero' : 'primary';
  const labelColor = isOnHero ? 'heroSecondary' : 'secondary';
  // The columns are equal, unless a long value needs more of the row.
  const minWidth = `${MIN_TOTAL_WIDTH_PERCENT / metrics.length}%` as const;
  return (
    <View style={isLargeText ? styles.lines : [styles.row, isCentered && styles.centeredRow]}>
      {metrics.map(({ value, label, detail }) => (
        <View key={label} accessible style={isLargeText ? styles.line : { minWidth }}>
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
  lines: { alignSelf: 'stretch', gap: SPACING.xs },
  line: { ...LAYOUT.wrappingRow, alignItems: 'baseline', rowGap: 0 },
});
