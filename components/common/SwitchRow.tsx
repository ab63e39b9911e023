import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { RADIUS } from '@/components/theme/metrics';
import type { Palette } from '@/components/theme/palette';
import { useStyles } from '@/components/theme/usePalette';
import { useTransitionValue } from '@/components/theme/useTransitionValue';

import { ListRow, type ListRowProps } from './ListRow';

const THUMB_TRAVEL = 20;

type SwitchRowProps = ListRowProps & { isOn: boolean; onChange(isOn: boolean): void };

/** The whole row is the switch, which gives it a full-size touch target. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps) {
  const styles = useStyles(createStyles);
  const thumbOffset = useTransitionValue(isOn ? THUMB_TRAVEL : 0);
  const thumbStyle = useAnimatedStyle(() => ({ transform: [{ translateX: thumbOffset.get() }] }));
  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <View style={[styles.track, isOn && styles.activeTrack]}>
          <Animated.View style={[styles.thumb, thumbStyle]} />
        </View>
      }
      {...rowProps}
    />
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    track: { width: 48, padding: 2, borderRadius: RADIUS.pill, backgroundColor: palette.fill.neutral },
    activeTrack: { backgroundColor: palette.fill.accent },
    thumb: { width: 24, height: 24, borderRadius: RADIUS.pill, backgroundColor: palette.switchThumb },
  });
