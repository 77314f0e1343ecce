import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { interpolate, type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { BAND_COLORS } from '../../../constants/gameColors';
import { useMountProgress } from '../../../hooks/useMountProgress';

const PARTICLE_COUNT = 24;
const DURATION_MS = 2200;
const FALL_DISTANCE = 50;

interface ParticleProps {
  index: number;
  progress: SharedValue<number>;
}

function Particle({ index, progress }: ParticleProps): ReactElement {
  const angle = (index / PARTICLE_COUNT) * 2 * Math.PI;
  const radius = 90 + (index % 4) * 26;
  const motionStyle = useAnimatedStyle(() => {
    const ratio = progress.get();
    return {
      opacity: interpolate(ratio, [0, 0.1, 0.85, 1], [0, 1, 1, 0]),
      transform: [
        { translateX: Math.cos(angle) * radius * ratio },
        { translateY: Math.sin(angle) * radius * ratio * 0.7 + FALL_DISTANCE * ratio ** 3 },
        { rotate: `${angle + ratio * 8}rad` },
      ],
    };
  });
  return (
    <Animated.View
      style={[
        styles.particle,
        { backgroundColor: BAND_COLORS[index % BAND_COLORS.length] },
        motionStyle,
      ]}
    />
  );
}

/** One burst from the centre of its parent. It is invisible with reduced motion. */
export function Confetti(): ReactElement {
  const progress = useMountProgress(DURATION_MS);
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.container]}>
      {Array.from({ length: PARTICLE_COUNT }, (_, index) => (
        <Particle key={index} index={index} progress={progress} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  particle: { position: 'absolute', width: 10, height: 6, borderRadius: 2 },
});
