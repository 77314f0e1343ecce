import { useEffect } from 'react';
import { Easing, type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';

/** Returns a value that eases from 0 to 1 on mount. With reduced motion it is 1 at once. */
export function useMountProgress(durationMs = 260): SharedValue<number> {
  const progress = useSharedValue(0);
  useEffect(
    () => progress.set(withTiming(1, { duration: durationMs, easing: Easing.out(Easing.cubic) })),
    [progress, durationMs],
  );
  return progress;
}
