import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Line, Rect } from 'react-native-svg';

import { AppText } from '@/components/common/AppText';
import { Touchable } from '@/components/common/Touchable';
import { OPACITY, RADIUS, SPACING } from '@/components/theme/metrics';
import type { Tone } from '@/components/theme/palette';
import { usePalette } from '@/components/theme/usePalette';
import { useTransitionValue } from '@/components/theme/useTransitionValue';
import { useFormatters } from '@/hooks/common/useLocalization';
import { calculateAxisMaximum } from '@/lib/calculateAxisMaximum';
import { sumBy } from '@/lib/collections';

const PLOT_HEIGHT = 112;
const BAR_WIDTH_RATIO = 0.62;
const SEGMENT_GAP = 2;
const GRID_FRACTIONS = [1, 0.5, 0];

const AnimatedRect = Animated.createAnimatedComponent(Rect);

type BarSegment = { value: number; tone: Tone };

type ChartBar = {
  value: number;
  /** The parts of `value`, from the bottom up. By default the bar is one accent segment. */
  segments?: BarSegment[];
  axisLabel: string | null;
  accessibilityLabel: string;
};

/** The bars are selectable when `onSelect` is set. */
type BarChartProps = { bars: ChartBar[]; selectedIndex?: number; onSelect?(index: number): void };

export function BarChart({ bars, selectedIndex, onSelect }: BarChartProps) {
  const palette = usePalette();
  const { formatNumber } = useFormatters();
  const axisMaximum = calculateAxisMaximum(Math.max(...bars.map((bar) => bar.value)));
  const slotPercent = 100 / bars.length;

  return (
    <View style={styles.chart}>
      <View aria-hidden style={styles.valueAxis}>
        {GRID_FRACTIONS.map((fraction) => (
          <AppText key={fraction} isCompact variant="caption" color="secondary">
            {formatNumber(axisMaximum * fraction)}
          </AppText>
        ))}
      </View>
      <View style={styles.plot}>
        <Svg aria-hidden width="100%" height={PLOT_HEIGHT + 1}>
          {GRID_FRACTIONS.map((fraction) => {
            const y = PLOT_HEIGHT * fraction + 0.5;
            return <Line key={fraction} x1="0%" x2="100%" y1={y} y2={y} stroke={palette.border} />;
          })}
          {bars.map(({ value, segments = [{ value, tone: 'accent' }] }, index) =>
            segments.map((segment, segmentIndex) => (
              <Segment
                key={`${index}/${segment.tone}`}
                barIndex={index}
                slotPercent={slotPercent}
                baseFraction={sumBy(segments.slice(0, segmentIndex), (lower) => lower.value) / axisMaximum}
                fraction={segment.value / axisMaximum}
                tone={segment.tone}
                isDimmed={onSelect !== undefined && index !== selectedIndex}
              />
            )),
          )}
        </Svg>
        <View style={[StyleSheet.absoluteFill, styles.slots]}>
          {bars.map((bar, index) => (
            <BarSlot
              key={index}
              bar={bar}
              isSelected={index === selectedIndex}
              onPress={onSelect && (() => onSelect(index))}
            />
          ))}
        </View>
      </View>
    </View>
  );
}

type BarSlotProps = { bar: ChartBar; isSelected: boolean; onPress?(): void };

/** Lies over one bar. It holds the axis label, the bar's text equivalent and its touch target. */
function BarSlot({ bar: { axisLabel, accessibilityLabel }, isSelected, onPress }: BarSlotProps) {
  const axisText = axisLabel !== null && (
    <AppText isCentered isCompact variant="caption" color="secondary" style={styles.axisLabel}>
      {axisLabel}
    </AppText>
  );
  if (!onPress) {
    return (
      <View accessible role="img" aria-label={accessibilityLabel} style={styles.slot}>
        {axisText}
      </View>
    );
  }
  // Adjacent slots are so close that a quick tap on the next one would count as a double tap.
  return (
    <Touchable
      isRepeatable
      role="radio"
      label={accessibilityLabel}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.slot}
    >
      {axisText}
    </Touchable>
  );
}

type SegmentProps = {
  barIndex: number;
  slotPercent: number;
  baseFraction: number;
  fraction: number;
  tone: Tone;
  isDimmed: boolean;
};

function Segment({ barIndex, slotPercent, baseFraction, fraction, tone, isDimmed }: SegmentProps) {
  const bottomGap = baseFraction > 0 ? SEGMENT_GAP : 0;
  const y = useTransitionValue((1 - baseFraction - fraction) * PLOT_HEIGHT, PLOT_HEIGHT);
  const height = useTransitionValue(Math.max(0, fraction * PLOT_HEIGHT - bottomGap), 0);
  const animatedProps = useAnimatedProps(() => ({ y: y.get(), height: height.get() }));
  return (
    <AnimatedRect
      animatedProps={animatedProps}
      x={`${(barIndex + (1 - BAR_WIDTH_RATIO) / 2) * slotPercent}%`}
      width={`${BAR_WIDTH_RATIO * slotPercent}%`}
      rx={RADIUS.bar}
      fill={usePalette().fill[tone]}
      opacity={isDimmed ? OPACITY.inactiveBar : 1}
    />
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: SPACING.sm },
  valueAxis: { height: PLOT_HEIGHT + SPACING.lg, alignItems: 'flex-end', justifyContent: 'space-between' },
  plot: { flex: 1, paddingTop: SPACING.sm, paddingBottom: SPACING.xxl },
  slots: { flexDirection: 'row' },
  slot: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  axisLabel: { width: 40 },
});
