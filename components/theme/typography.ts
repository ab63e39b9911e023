import type { TextStyle } from 'react-native';

/** Embedded in the native build by the expo-font config plugin. Japanese falls back to the system font. */
export const FONT_FAMILY = 'Plus Jakarta Sans';

export const MAX_FONT_SCALE = 2;
/** For text inside a fixed grid or shape, such as a calendar cell, a tab or a chart axis. */
export const MAX_COMPACT_FONT_SCALE = 1.25;
/** Headlines scale less than body text, as in the text styles of iOS and Android, so that a word fits on a line. */
const MAX_SCALED_FONT_SIZE = 38;

function createTextStyle(fontSize: number, lineHeight: number, fontWeight: '500' | '700' | '800') {
  return { fontFamily: FONT_FAMILY, fontSize, lineHeight, fontWeight } satisfies TextStyle;
}

export const TYPOGRAPHY = {
  watermark: createTextStyle(56, 68, '800'),
  display: createTextStyle(28, 34, '800'),
  title: createTextStyle(22, 28, '800'),
  heading: createTextStyle(17, 24, '700'),
  label: createTextStyle(15, 20, '700'),
  body: createTextStyle(14, 20, '500'),
  bodyStrong: createTextStyle(14, 20, '700'),
  caption: createTextStyle(12, 16, '500'),
  captionStrong: createTextStyle(12, 16, '700'),
  badge: createTextStyle(11, 16, '700'),
};

export type TextVariant = keyof typeof TYPOGRAPHY;

/** Returns the `maxFontSizeMultiplier` of `variant`. React Native ignores a multiplier below 1. */
export function getMaxFontScale(variant: TextVariant): number {
  return Math.max(1, Math.min(MAX_FONT_SCALE, MAX_SCALED_FONT_SIZE / TYPOGRAPHY[variant].fontSize));
}
