import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { LAYOUT } from '@/components/theme/layout';
import { SPACING } from '@/components/theme/metrics';

type LegendItem = { label: string; markerStyle?: StyleProp<ViewStyle>; marker?: ReactNode };
type LegendProps = { items: LegendItem[]; isCentered?: boolean };

export function Legend({ items, isCentered }: LegendProps) {
  return (
    <View style={[LAYOUT.wrappingRow, styles.legend, isCentered && LAYOUT.center]}>
      {items.map(({ label, markerStyle, marker }) => (
        <View key={label} style={[LAYOUT.row, styles.item]}>
          <View style={markerStyle}>{marker}</View>
          <AppText variant="caption" color="secondary">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { columnGap: SPACING.md },
  item: { gap: SPACING.xs },
});
