import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LAYOUT } from '@/components/theme/layout';
import { MIN_TOUCH_SIZE, SPACING } from '@/components/theme/metrics';

import { AppText } from './AppText';

export function SectionHeader({ title, action }: { title: string; action?: ReactNode }) {
  return (
    <View style={[LAYOUT.wrappingRow, LAYOUT.spaceBetween, styles.header]}>
      <AppText role="heading" variant="heading" style={LAYOUT.shrink}>
        {title}
      </AppText>
      {action}
    </View>
  );
}

/** The small capital heading above a group of fields or rows. */
export function SectionLabel({ text }: { text: string }) {
  return (
    <AppText role="heading" variant="captionStrong" color="secondary" style={styles.label}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_TOUCH_SIZE,
    alignContent: 'center',
    marginTop: -SPACING.xs,
    marginBottom: -SPACING.sm,
  },
  label: { marginTop: SPACING.xs, marginBottom: -SPACING.xs, textTransform: 'uppercase', letterSpacing: 0.6 },
});
