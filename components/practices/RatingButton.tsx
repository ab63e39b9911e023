import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { AppText } from '@/components/common/AppText';
import { Touchable } from '@/components/common/Touchable';
import { RADIUS, SPACING } from '@/components/theme/metrics';
import { useIsLargeText } from '@/components/theme/useFontScale';
import { usePalette } from '@/components/theme/usePalette';
import { useTransitionValue } from '@/components/theme/useTransitionValue';
import type { Rating } from '@/lib/schemas/entities';

import { RATING_APPEARANCE, RatingSymbol } from './RatingMark';

const SELECTED_SYMBOL_SCALE = 1.15;
// In a narrower window, the longest Japanese label would fill its button.
const MIN_REGULAR_WINDOW_WIDTH = 350;

type RatingButtonProps = { rating: Rating; isSelected: boolean; onPress(): void };

export function RatingButton({ rating, isSelected, onPress }: RatingButtonProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const scale = useTransitionValue(isSelected ? SELECTED_SYMBOL_SCALE : 1);
  const symbolStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  const fillColor = palette.fill[RATING_APPEARANCE[rating].tone];
  const colorStyle = isSelected
    ? { backgroundColor: fillColor, borderColor: fillColor }
    : { borderColor: palette.border };
  const isNarrow = useWindowDimensions().width < MIN_REGULAR_WINDOW_WIDTH;
  const isLargeText = useIsLargeText();
  const contentColor = isSelected ? 'onFill' : 'secondary';

  return (
    <Touchable
      role="radio"
      label={t(`rating.${rating}`)}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.button, isLargeText ? styles.horizontal : styles.vertical, colorStyle]}
    >
      <Animated.View style={symbolStyle}>
        <RatingSymbol rating={rating} size={22} color={contentColor} />
      </Animated.View>
      <AppText isCentered variant={isNarrow ? 'badge' : 'captionStrong'} color={contentColor}>
        {t(`rating.${rating}`)}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
  vertical: { gap: SPACING.xs, paddingTop: SPACING.md, paddingBottom: SPACING.sm },
  horizontal: { flexDirection: 'row', gap: SPACING.md, padding: SPACING.md },
});
