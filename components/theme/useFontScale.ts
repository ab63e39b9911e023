import { useWindowDimensions } from 'react-native';

import { MAX_FONT_SCALE } from './typography';

// A 320 dp window falls below this at about 135% text size, and a 390 dp window at about 165%.
const MIN_REGULAR_EFFECTIVE_WIDTH = 240;

/** Returns the factor by which the device's text size setting scales the app's text. */
export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
}

/** Returns the width in dp of a window that fits as much text per line at 100% text size. */
export function useEffectiveWindowWidth(): number {
  return useWindowDimensions().width / useFontScale();
}

/** Returns true when text needs the full width of its card, so rows stack and omit decorative tiles. */
export function useIsLargeText(): boolean {
  return useEffectiveWindowWidth() < MIN_REGULAR_EFFECTIVE_WIDTH;
}
