import { StyleSheet } from 'react-native';

import { PAGE_GUTTER, SPACING } from './metrics';

/** Layout styles that many components share. */
export const LAYOUT = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  shrink: { flexShrink: 1, minWidth: 0 },
  center: { alignItems: 'center', justifyContent: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  wrappingRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
  spaceBetween: { justifyContent: 'space-between' },
  stack: { gap: SPACING.md },
  tightStack: { gap: SPACING.xs },
  pageContent: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: PAGE_GUTTER, paddingBottom: SPACING.xxl },
});
