import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const HALF_FLIP_DURATION_MS = 130;

interface FlipViewProps {
  isFlipped: boolean;
  front: ReactNode;
  back: ReactNode;
}

/** Mounts one face at a time, so that a screen reader cannot reach the hidden answer. */
export function FlipView({ isFlipped, front, back }: FlipViewProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const [isBackMounted, setIsBackMounted] = useState(isFlipped);
  // 0 shows the front, 0.5 is edge-on, 1 shows the back.
  const progress = useSharedValue(isFlipped ? 1 : 0);

  useEffect(() => {
    const isTurningAway = isFlipped !== isBackMounted;
    progress.set(
      withTiming(isTurningAway ? 0.5 : Number(isFlipped), {
        duration: HALF_FLIP_DURATION_MS,
        easing: isTurningAway ? Easing.in(Easing.quad) : Easing.out(Easing.quad),
        reduceMotion: ReduceMotion.Never,
      }),
    );
    if (!isTurningAway) return undefined;
    const timer = setTimeout(() => setIsBackMounted(isFlipped), HALF_FLIP_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isFlipped, isBackMounted, progress]);

  const flipStyle = useAnimatedStyle(() => {
    if (isMotionReduced) return { opacity: interpolate(progress.get(), [0, 0.5, 1], [1, 0, 1]) };
    const degrees = (progress.get() <= 0.5 ? progress.get() : progress.get() - 1) * 180;
    return { transform: [{ perspective: 1400 }, { rotateY: `${degrees}deg` }] };
  });

  return (
    <Animated.View style={[styles.face, flipStyle]}>{isBackMounted ? back : front}</Animated.View>
  );
}

const styles = StyleSheet.create({ face: { flex: 1 } });
