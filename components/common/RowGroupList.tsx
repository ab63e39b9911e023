import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '@/components/theme/metrics';
import type { Palette } from '@/components/theme/palette';
import { useStyles } from '@/components/theme/usePalette';

import { Divider } from './Card';
import { ScreenList } from './ScreenList';

type RowGroupListProps<Item> = Omit<ComponentProps<typeof ScreenList<Item>>, 'data' | 'renderItem'> & {
  data: Item[];
  renderRow(item: Item): ReactNode;
};

/** A virtualized RowGroup: each row draws its own part of one card. */
export function RowGroupList<Item>({ data, renderRow, ...listProps }: RowGroupListProps<Item>) {
  const styles = useStyles(createStyles);
  return (
    <ScreenList
      data={data}
      ItemSeparatorComponent={null}
      renderItem={({ item, index }) => (
        <View
          style={[styles.row, index === 0 && styles.firstRow, index === data.length - 1 && styles.lastRow]}
        >
          {index > 0 && <Divider />}
          {renderRow(item)}
        </View>
      )}
      {...listProps}
    />
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    row: {
      paddingHorizontal: SPACING.lg,
      borderLeftWidth: 1,
      borderRightWidth: 1,
      borderColor: palette.border,
      backgroundColor: palette.cardBackground,
    },
    firstRow: {
      borderTopWidth: 1,
      borderTopLeftRadius: RADIUS.card,
      borderTopRightRadius: RADIUS.card,
    },
    lastRow: {
      borderBottomWidth: 1,
      borderBottomLeftRadius: RADIUS.card,
      borderBottomRightRadius: RADIUS.card,
    },
  });
