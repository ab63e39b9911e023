import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { AppText } from '@/components/common/AppText';
import { LAYOUT } from '@/components/theme/layout';
import { usePalette } from '@/components/theme/usePalette';
import { useFormatters } from '@/hooks/common/useLocalization';

const STROKE_WIDTH_RATIO = 0.09;
const TEXT_VARIANTS = { 44: 'captionStrong', 56: 'label' } as const;

type DanRingProps = { dan: number; fraction: number; size: keyof typeof TEXT_VARIANTS };

/** A progress ring around the dan in kanji, in both languages. Decorative: the caller states the rank as text. */
export function DanRing({ dan, fraction, size }: DanRingProps) {
  const palette = usePalette();
  const { formatDan } = useFormatters();
  const strokeWidth = size * STROKE_WIDTH_RATIO;
  const circle = { cx: size / 2, cy: size / 2, r: (size - strokeWidth) / 2, strokeWidth, fill: 'none' };
  const circumference = 2 * Math.PI * circle.r;
  return (
    <View aria-hidden style={[LAYOUT.center, { width: size, height: size }]}>
      <View style={styles.ring}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={palette.controlBackground} />
          <Circle
            {...circle}
            stroke={palette.fill.accent}
            strokeLinecap="round"
            strokeDasharray={[circumference * fraction, circumference]}
          />
        </Svg>
      </View>
      <AppText allowFontScaling={false} variant={TEXT_VARIANTS[size]}>
        {formatDan(dan, 'ja')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
