import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { RADIUS } from '@/components/theme/metrics';
import type { Tone } from '@/components/theme/palette';
import { usePalette } from '@/components/theme/usePalette';
import { useTransitionValue } from '@/components/theme/useTransitionValue';

type ProgressBarProps = { fraction: number; tone?: Tone; isReversed?: boolean; style?: StyleProp<ViewStyle> };

/** Decorative: the caller shows the value as text. */
export function ProgressBar({ fraction, tone = 'accent', isReversed, style }: ProgressBarProps) {
  const palette = usePalette();
  const percent = useTransitionValue(fraction * 100);
  const widthStyle = useAnimatedStyle(() => ({ width: `${percent.get()}%` }));
  return (
    <View
      style={[
        styles.track,
        isReversed && styles.reversedTrack,
        { backgroundColor: palette.controlBackground },
        style,
      ]}
    >
      <Animated.View style={[styles.bar, { backgroundColor: palette.fill[tone] }, widthStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: RADIUS.bar, overflow: 'hidden' },
  reversedTrack: { alignItems: 'flex-end' },
  bar: { height: 8, borderRadius: RADIUS.bar },
});
