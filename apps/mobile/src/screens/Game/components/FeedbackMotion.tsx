import { type ReactElement, useEffect } from 'react';
import type { ViewProps } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

const SHAKE_OFFSETS = [-8, 8, -5, 5, 0];
const SHAKE_STEP_MS = 55;
const PULSE_SCALE = 1.06;
const PULSE_STEP_MS = 130;

interface FeedbackMotionProps extends ViewProps {
  /** Each change to a value other than 0 starts a shake. */
  shakeTrigger?: number;
  /** Each change to a value other than 0 starts a pulse. */
  pulseTrigger?: number;
}

/** With reduced motion, Reanimated skips both animations. */
export function FeedbackMotion({
  shakeTrigger = 0,
  pulseTrigger = 0,
  style,
  ...viewProps
}: FeedbackMotionProps): ReactElement {
  const offsetX = useSharedValue(0);
  const scale = useSharedValue(1);
  const motionStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offsetX.get() }, { scale: scale.get() }],
  }));

  useEffect(() => {
    if (shakeTrigger === 0) return;
    offsetX.set(
      withSequence(
        ...SHAKE_OFFSETS.map((offset) => withTiming(offset, { duration: SHAKE_STEP_MS })),
      ),
    );
  }, [shakeTrigger, offsetX]);

  useEffect(() => {
    if (pulseTrigger === 0) return;
    const timing = { duration: PULSE_STEP_MS };
    scale.set(withSequence(withTiming(PULSE_SCALE, timing), withTiming(1, timing)));
  }, [pulseTrigger, scale]);

  return <Animated.View style={[style, motionStyle]} {...viewProps} />;
}
