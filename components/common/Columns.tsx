import { Children, isValidElement, useState } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';

import { LAYOUT } from '@/components/theme/layout';
import { PAGE_GUTTER, SPACING } from '@/components/theme/metrics';
import { useFontScale } from '@/components/theme/useFontScale';
import { splitIntoBatches } from '@/lib/collections';

const GAP = SPACING.sm;

type ColumnsProps = ViewProps & {
  /** In dp at 100% text size. A row holds fewer columns when they would be narrower. */
  minColumnWidth: number;
  maxColumnCount?: number;
};

/** Lays its children out in equal columns. It computes the rows, because Yoga stretches wrapped flexible cells. */
export function Columns({
  minColumnWidth,
  maxColumnCount = Infinity,
  children,
  style,
  ...viewProps
}: ColumnsProps) {
  const [width, setWidth] = useState(useWindowDimensions().width - 2 * PAGE_GUTTER);
  const fittingCount = Math.floor((width + GAP) / (minColumnWidth * useFontScale() + GAP));
  const columnCount = Math.max(1, Math.min(fittingCount, maxColumnCount));
  const rows = splitIntoBatches(Children.toArray(children).filter(isValidElement), columnCount);
  return (
    <View
      style={[styles.rows, style]}
      onLayout={({ nativeEvent }) => nativeEvent.layout.width > 0 && setWidth(nativeEvent.layout.width)}
      {...viewProps}
    >
      {rows.map((cells, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {cells.map((cell) => (
            <View key={cell.key} style={LAYOUT.fill}>
              {cell}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: GAP },
  row: { flexDirection: 'row', gap: GAP },
});
