import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useMountProgress } from '../../../hooks/useMountProgress';

const SLIDE_DISTANCE = 16;

/** Fades in and slides up on mount. */
export function EntranceView({ style, ...viewProps }: ViewProps): ReactElement {
  const progress = useMountProgress();
  const entranceStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * SLIDE_DISTANCE }],
  }));
  return <Animated.View style={[style, entranceStyle]} {...viewProps} />;
}
