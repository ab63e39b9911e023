import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { LAYOUT } from '@/components/theme/layout';
import { RADIUS, SPACING } from '@/components/theme/metrics';
import type { TextColor, Tone } from '@/components/theme/palette';
import { usePalette } from '@/components/theme/usePalette';
import { useFormatters } from '@/hooks/common/useLocalization';
import type { Rating } from '@/lib/schemas/entities';

const SYMBOL_SIZES = { xs: 13, sm: 14, md: 17 };

export const SELECTABLE_RATINGS: Rating[] = ['achieved', 'soso', 'not'];

export const RATING_APPEARANCE: Record<Rating, { tone: Tone; path: string }> = {
  achieved: { tone: 'accent', path: 'M12 4a8 8 0 1 0 0 16a8 8 0 1 0 0-16Z' },
  soso: { tone: 'warning', path: 'M12 4.5 20.5 19h-17Z' },
  not: { tone: 'danger', path: 'M5 5l14 14M19 5 5 19' },
  none: { tone: 'neutral', path: 'M7 12h10' },
};

export function RatingSymbol({ rating, size, color }: { rating: Rating; size: number; color: TextColor }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
      <Path
        d={RATING_APPEARANCE[rating].path}
        fill="none"
        stroke={usePalette().text[color]}
        strokeWidth={2.75}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}

/** One ○ △ × mark in a tinted square. The caller's label names the rating. */
export function RatingMark({ rating, size = 'sm' }: { rating: Rating; size?: keyof typeof SYMBOL_SIZES }) {
  const { tone } = RATING_APPEARANCE[rating];
  return (
    <View style={[LAYOUT.center, styles[size], { backgroundColor: usePalette().tint[tone] }]}>
      <RatingSymbol rating={rating} size={SYMBOL_SIZES[size]} color={tone} />
    </View>
  );
}

/** A row of small tinted ○ △ × marks. */
export function RatingMarks({ ratings }: { ratings: Rating[] }) {
  const { t } = useTranslation();
  const { joinList } = useFormatters();
  return (
    <View
      accessible
      role="img"
      aria-label={joinList(ratings.map((rating) => t(`rating.${rating}`)))}
      style={[LAYOUT.row, styles.marks]}
    >
      {ratings.map((rating, index) => (
        <RatingMark key={index} rating={rating} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  marks: { gap: SPACING.xs },
  xs: { width: 20, height: 20, borderRadius: RADIUS.mark },
  sm: { width: 22, height: 22, borderRadius: RADIUS.mark },
  md: { width: 28, height: 28, borderRadius: RADIUS.mark },
});
