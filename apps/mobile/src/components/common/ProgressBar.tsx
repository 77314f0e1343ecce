import { type ReactElement, useEffect } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { RADII } from '../../constants/theme';
import { useTheme } from '../../context/AppearanceContext';
import { createStyles } from '../../hooks/createStyles';

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  /** The name for screen readers. */
  label: string;
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({ progress, label, style }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const fillColor = progress >= 1 ? colors.complete : colors.primary;
  const animatedProgress = useSharedValue(progress);
  const fillStyle = useAnimatedStyle(() => ({ width: `${animatedProgress.get() * 100}%` }));

  useEffect(() => animatedProgress.set(withTiming(progress)), [progress, animatedProgress]);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(progress * 100)}
      style={[styles.track, style]}
    >
      <Animated.View style={[styles.fill, { backgroundColor: fillColor }, fillStyle]} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  track: {
    height: 7,
    borderRadius: RADII.pill,
    backgroundColor: colors.border,
    overflow: 'hidden',
  },
  fill: { height: '100%', borderRadius: RADII.pill },
}));
