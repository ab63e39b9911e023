import { StyleSheet, Text, type TextProps } from 'react-native';

import type { TextColor } from '@/components/theme/palette';
import {
  getMaxFontScale,
  MAX_COMPACT_FONT_SCALE,
  TYPOGRAPHY,
  type TextVariant,
} from '@/components/theme/typography';
import { usePalette } from '@/components/theme/usePalette';

type AppTextProps = TextProps & {
  variant?: TextVariant;
  color?: TextColor;
  isCentered?: boolean;
  /** Limits font scaling, for text inside a fixed grid or shape. */
  isCompact?: boolean;
};

export function AppText({
  variant = 'body',
  color = 'primary',
  isCentered,
  isCompact,
  style,
  ...textProps
}: AppTextProps) {
  const palette = usePalette();
  return (
    <Text
      maxFontSizeMultiplier={isCompact ? MAX_COMPACT_FONT_SCALE : getMaxFontScale(variant)}
      style={[styles[variant], { color: palette.text[color] }, isCentered && styles.centered, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({ ...TYPOGRAPHY, centered: { textAlign: 'center' } });
