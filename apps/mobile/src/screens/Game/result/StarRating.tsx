import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSpring,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { STAR_COLOR } from '../../../constants/gameColors';
import { SPACING } from '../../../constants/theme';
import { useTheme } from '../../../context/AppearanceContext';

const STAR_PATH =
  'M24 5l5.9 12.2 13.1 1.9-9.5 9.4 2.3 13.3L24 35.5l-11.8 6.3 2.3-13.3L5 19.1l13.1-1.9z';
const STAR_SIZE_RATIOS = [0.75, 1, 0.75];
const STAR_DELAY_MS = 160;

interface StarProps {
  size: number;
  isFilled: boolean;
  delayMs: number;
}

function Star({ size, isFilled, delayMs }: StarProps): ReactElement {
  const { colors } = useTheme();
  const scale = useSharedValue(0);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  useEffect(
    () => scale.set(withDelay(delayMs, withSpring(1, { duration: 400, dampingRatio: 0.5 }))),
    [scale, delayMs],
  );
  return (
    <Animated.View style={scaleStyle}>
      <Svg aria-hidden width={size} height={size} viewBox="0 0 48 48">
        <Path
          d={STAR_PATH}
          fill={isFilled ? STAR_COLOR : 'none'}
          stroke={isFilled ? STAR_COLOR : colors.onHeroFaint}
          strokeWidth={4}
          strokeLinejoin="round"
        />
      </Svg>
    </Animated.View>
  );
}

interface StarRatingProps {
  starCount: number;
  /** Of the middle star. */
  size: number;
}

export function StarRating({ starCount, size }: StarRatingProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="img"
      aria-label={t('gameResult.stars', { count: starCount })}
      style={styles.row}
    >
      {STAR_SIZE_RATIOS.map((ratio, index) => (
        <Star
          key={index}
          size={size * ratio}
          isFilled={index < starCount}
          delayMs={index * STAR_DELAY_MS}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.xs },
});
