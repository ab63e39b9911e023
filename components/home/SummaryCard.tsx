import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Touchable, type TouchableProps } from '@/components/common/Touchable';
import { LAYOUT } from '@/components/theme/layout';
import { SPACING } from '@/components/theme/metrics';
import type { TextVariant } from '@/components/theme/typography';
import { useFormatters } from '@/hooks/common/useLocalization';

type SummaryCardProps = Pick<TouchableProps, 'accessibilityHint' | 'onPress' | 'style'> & {
  caption: string;
  value: string;
  valueVariant: TextVariant;
  /** Sits beside the value, below the caption. */
  valueGraphic?: ReactNode;
  /** Sits beside both lines. */
  graphic?: ReactNode;
};

export function SummaryCard({
  caption,
  value,
  valueVariant,
  valueGraphic,
  graphic,
  style,
  ...touchableProps
}: SummaryCardProps) {
  const { joinList } = useFormatters();
  return (
    <Touchable
      label={joinList([caption, value])}
      style={[LAYOUT.grow, LAYOUT.shrink, style]}
      {...touchableProps}
    >
      <Card style={[LAYOUT.row, styles.card]}>
        <View style={[LAYOUT.grow, LAYOUT.shrink]}>
          <AppText variant="caption" color="secondary">
            {caption}
          </AppText>
          <View style={[LAYOUT.row, LAYOUT.spaceBetween]}>
            <AppText variant={valueVariant} style={LAYOUT.shrink}>
              {value}
            </AppText>
            {valueGraphic}
          </View>
        </View>
        {graphic}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, minHeight: 74, gap: SPACING.xs, padding: SPACING.md },
});
