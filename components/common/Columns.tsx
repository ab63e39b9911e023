import { Children, isValidElement } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';

import { SPACING } from '@/components/theme/metrics';
import { MAX_FONT_SCALE } from '@/components/theme/typography';

type ColumnsProps = ViewProps & {
  /** In dp at 100% text size. A row holds fewer columns when they would be narrower. */
  minColumnWidth: number;
  /** Defaults to the number of children. */
  maxColumnCount?: number;
};

/** Lays its children out in equal columns that wrap on a narrow screen or at a large text size. */
export function Columns({ minColumnWidth, maxColumnCount, children, style, ...viewProps }: ColumnsProps) {
  const { fontScale } = useWindowDimensions();
  const cells = Children.toArray(children).filter(isValidElement);
  // With the gap, this basis leaves no room for one more column; flexGrow then fills the row.
  const flexBasis = `${100 / ((maxColumnCount ?? cells.length) + 1)}%` as const;
  const minWidth = minColumnWidth * Math.min(fontScale, MAX_FONT_SCALE);
  return (
    <View style={[styles.columns, style]} {...viewProps}>
      {cells.map((cell) => (
        <View key={cell.key} style={{ flexGrow: 1, flexBasis, minWidth }}>
          {cell}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
