import { useEffect } from 'react';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

import { MOTION_DURATION_MS } from './metrics';

/** Animates from `initialValue` to each new `targetValue`. Under Reduce Motion, withTiming jumps to the target. */
export function useTransitionValue(targetValue: number, initialValue = targetValue): SharedValue<number> {
  const sharedValue = useSharedValue(initialValue);
  useEffect(() => {
    sharedValue.set(withTiming(targetValue, { duration: MOTION_DURATION_MS }));
  }, [sharedValue, targetValue]);
  return sharedValue;
}
