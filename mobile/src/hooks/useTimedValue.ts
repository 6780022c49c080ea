import { useEffect } from 'react';
import { Easing, type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';

import { durations } from '../theme';

/** A shared value that starts at 0 and eases to `target` on mount and on every change. */
export function useTimedValue(target: number): SharedValue<number> {
  const value = useSharedValue(0);
  useEffect(() => {
    value.set(withTiming(target, { duration: durations.slow, easing: Easing.out(Easing.cubic) }));
  }, [target, value]);
  return value;
}
