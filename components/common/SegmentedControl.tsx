import { StyleSheet, View } from 'react-native';

import { LAYOUT } from '@/components/theme/layout';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/components/theme/metrics';
import type { Tone } from '@/components/theme/palette';
import { usePalette } from '@/components/theme/usePalette';
import { playSelectionHaptic } from '@/hooks/common/haptics';

import { AppText } from './AppText';
import type { SingleSelectProps } from './SingleSelectProps';
import { Touchable } from './Touchable';

export type SegmentedControlProps<Value> = SingleSelectProps<Value> & {
  selectedTone?: Tone;
  /** Limits font scaling, for a control in a fixed header, where a second row would take height from the list. */
  isCompact?: boolean;
};

export function SegmentedControl<Value extends string>({
  label,
  options,
  getOptionLabel,
  value,
  onChange,
  selectedTone = 'accent',
  isCompact,
}: SegmentedControlProps<Value>) {
  const palette = usePalette();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: palette.controlBackground }]}
    >
      {options.map((option) => {
        const isSelected = option === value;
        return (
          <Touchable
            key={option}
            role="radio"
            label={getOptionLabel(option)}
            aria-checked={isSelected}
            onPress={() => {
              playSelectionHaptic();
              onChange(option);
            }}
            style={styles.touchTarget}
          >
            <View
              style={[
                LAYOUT.center,
                styles.segment,
                isSelected && { backgroundColor: palette.fill[selectedTone] },
              ]}
            >
              <AppText
                isCentered
                isCompact={isCompact}
                variant="bodyStrong"
                color={isSelected ? 'onFill' : 'secondary'}
              >
                {getOptionLabel(option)}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', maxWidth: '100%', borderRadius: RADIUS.card },
  touchTarget: { flexGrow: 1, minHeight: MIN_TOUCH_SIZE, padding: SPACING.xs },
  segment: {
    minWidth: 56,
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.control,
    overflow: 'hidden',
  },
});
