import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { Icon } from '../../../components/common/Icon';
import { RADII } from '../../../constants/theme';
import { useLayoutDirection } from '../../../context/AppearanceContext';
import { createStyles } from '../../../hooks/createStyles';

const THUMB_DIAMETER = 24;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 3;
const ANIMATION_DURATION_MS = 160;

interface SwitchIndicatorProps {
  isOn: boolean;
}

/** The state of a row that has the switch role. It mirrors with the interface language. */
export function SwitchIndicator({ isOn }: SwitchIndicatorProps): ReactElement {
  const styles = useStyles();
  const onOffset = useLayoutDirection() === 'rtl' ? -THUMB_TRAVEL : THUMB_TRAVEL;
  const targetOffset = isOn ? onOffset : 0;
  const offset = useSharedValue(targetOffset);
  const thumbStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  useEffect(
    () => offset.set(withTiming(targetOffset, { duration: ANIMATION_DURATION_MS })),
    [offset, targetOffset],
  );

  return (
    <View style={[styles.track, isOn && styles.activeTrack]} testID="switch-indicator">
      <Animated.View style={[styles.thumb, thumbStyle]}>
        {isOn && <Icon name="checkmark" size={16} color="primary" />}
      </Animated.View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  track: {
    width: THUMB_DIAMETER + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: RADII.pill,
    backgroundColor: colors.outline,
  },
  activeTrack: { backgroundColor: colors.primary },
  thumb: {
    width: THUMB_DIAMETER,
    height: THUMB_DIAMETER,
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.onPrimary,
  },
}));
