import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/common/Badge';
import { SectionLabel } from '@/components/common/SectionHeader';
import { SegmentedControl, type SegmentedControlProps } from '@/components/common/SegmentedControl';
import { LAYOUT } from '@/components/theme/layout';
import { SPACING } from '@/components/theme/metrics';
import { useAnnouncement } from '@/hooks/common/useAnnouncement';

type ResultFieldProps<Value> = SegmentedControlProps<Value> & {
  /** Says that the other fields suggest another result. It does not prevent a save. */
  hint?: string;
};

/** The result of a bout or a grading. `hint` is above the control, where the action bar cannot cover it. */
export function ResultField<Value extends string>({ hint, ...controlProps }: ResultFieldProps<Value>) {
  useAnnouncement(hint);
  return (
    <View style={LAYOUT.tightStack}>
      <View style={[LAYOUT.wrappingRow, LAYOUT.spaceBetween, styles.header]}>
        <SectionLabel text={controlProps.label} />
        {hint !== undefined && <Badge icon="info-outline" tone="warning" label={hint} />}
      </View>
      <SegmentedControl {...controlProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: SPACING.xxl, alignContent: 'center' },
});
