import { useWindowDimensions } from 'react-native';

import { MAX_FONT_SCALE } from './typography';

/** Returns the factor by which the device's text size setting scales the app's text. */
export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
}
