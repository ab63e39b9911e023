import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { RADIUS, SPACING } from '@/components/theme/metrics';
import type { Palette } from '@/components/theme/palette';
import { useStyles } from '@/components/theme/usePalette';

type CardProps = ViewProps & { variant?: 'padded' | 'rows' | 'listItem' | 'bare' };

export function Card({ variant = 'padded', style, ...viewProps }: CardProps) {
  const styles = useStyles(createStyles);
  return <View style={[styles.card, styles[variant], style]} {...viewProps} />;
}

export function Divider() {
  return <View style={useStyles(createStyles).divider} />;
}

/** A card with a divider between its children. */
export function RowGroup({ children }: { children: ReactNode }) {
  return (
    <Card variant="rows">
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    card: {
      backgroundColor: palette.cardBackground,
      borderColor: palette.border,
      borderWidth: 1,
      borderRadius: RADIUS.card,
      boxShadow: palette.cardShadow,
    },
    padded: { padding: SPACING.lg, gap: SPACING.md },
    rows: { paddingHorizontal: SPACING.lg },
    listItem: { padding: SPACING.md, borderRadius: RADIUS.listCard },
    bare: {},
    divider: { alignSelf: 'stretch', height: 1, backgroundColor: palette.border },
  });
