import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Line, Rect } from 'react-native-svg';

import { AppText } from '@/components/common/AppText';
import { Touchable } from '@/components/common/Touchable';
import { LAYOUT } from '@/components/theme/layout';
import { OPACITY, RADIUS, SPACING } from '@/components/theme/metrics';
import { usePalette } from '@/components/theme/usePalette';
import { useTransitionValue } from '@/components/theme/useTransitionValue';
import { useFormatters } from '@/hooks/common/useLocalization';
import { calculateAxisMaximum } from '@/lib/calculateAxisMaximum';

const PLOT_HEIGHT = 112;
const BAR_WIDTH_RATIO = 0.62;
const GRID_FRACTIONS = [1, 0.5, 0];

const AnimatedRect = Animated.createAnimatedComponent(Rect);

type ChartBar = { value: number; axisLabel: string | null; accessibilityLabel: string };
type BarChartProps = { bars: ChartBar[]; selectedIndex: number; onSelect(index: number): void };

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
          {bars.map(({ value }, index) => (
            <Bar
              key={index}
              index={index}
              slotPercent={slotPercent}
              fraction={value / axisMaximum}
              isSelected={index === selectedIndex}
            />
          ))}
        </Svg>
        <View style={[StyleSheet.absoluteFill, styles.slots]}>
          {bars.map(({ axisLabel, accessibilityLabel }, index) => (
            <Touchable
              key={index}
              role="radio"
              label={accessibilityLabel}
              aria-checked={index === selectedIndex}
              onPress={() => onSelect(index)}
              style={[LAYOUT.fill, styles.slot]}
            >
              {axisLabel !== null && (
                <AppText isCentered isCompact variant="caption" color="secondary" style={styles.axisLabel}>
                  {axisLabel}
                </AppText>
              )}
            </Touchable>
          ))}
        </View>
      </View>
    </View>
  );
}

type BarProps = { index: number; slotPercent: number; fraction: number; isSelected: boolean };

function Bar({ index, slotPercent, fraction, isSelected }: BarProps) {
  const height = useTransitionValue(fraction * PLOT_HEIGHT, 0);
  const animatedProps = useAnimatedProps(() => ({ y: PLOT_HEIGHT - height.get(), height: height.get() }));
  return (
    <AnimatedRect
      animatedProps={animatedProps}
      x={`${(index + (1 - BAR_WIDTH_RATIO) / 2) * slotPercent}%`}
      width={`${BAR_WIDTH_RATIO * slotPercent}%`}
      rx={RADIUS.bar}
      fill={usePalette().fill.accent}
      opacity={isSelected ? 1 : OPACITY.inactiveBar}
    />
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: SPACING.sm },
  valueAxis: { height: PLOT_HEIGHT + SPACING.lg, alignItems: 'flex-end', justifyContent: 'space-between' },
  plot: { flex: 1, paddingTop: SPACING.sm, paddingBottom: SPACING.xxl },
  slots: { flexDirection: 'row' },
  slot: { alignItems: 'center', justifyContent: 'flex-end' },
  axisLabel: { width: 40 },
});
