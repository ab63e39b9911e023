import type { GestureResponderEvent } from 'react-native';

const DOUBLE_TAP_INTERVAL_MS = 400;
const DOUBLE_TAP_RADIUS = 24;

// Shared by all controls: the first tap can move the layout, so that the second hits another row, screen or dialog.
let lastTap = { time: -Infinity, x: 0, y: 0 };

/**
 * Returns a press handler that calls `onPress`, except for the second tap of a double tap. With `isRepeatable`,
 * a tap never starts a double tap, but is still ignored when it ends one that started on another control.
 */
export function ignoreDoubleTap(
  onPress: ((event: GestureResponderEvent) => void) | null | undefined,
  { isRepeatable = false } = {},
) {
  return (event: GestureResponderEvent) => {
    // An activation by TalkBack or a keyboard has no position; its distance is NaN, so it always counts.
    const tap = { time: event.timeStamp, x: event.nativeEvent.pageX, y: event.nativeEvent.pageY };
    const distance = Math.hypot(tap.x - lastTap.x, tap.y - lastTap.y);
    if (Math.abs(tap.time - lastTap.time) < DOUBLE_TAP_INTERVAL_MS && distance < DOUBLE_TAP_RADIUS) return;
    if (!isRepeatable) lastTap = tap;
    onPress?.(event);
  };
}
