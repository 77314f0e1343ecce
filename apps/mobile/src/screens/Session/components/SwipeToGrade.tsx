import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { AppText } from '../../../components/common/AppText';
import { RADII, SPACING } from '../../../constants/theme';
import { createStyles } from '../../../hooks/createStyles';
import type { Grade } from '../../../types/learner';

const ACTIVATION_DISTANCE = 16;
const GRADE_DISTANCE = 96;
const DEGREES_PER_POINT = 0.035;

interface SwipeToGradeProps extends PropsWithChildren {
  isEnabled: boolean;
  onGrade: (grade: Grade) => void;
}

/** A swipe to the left is Again and a swipe to the right is Good, in every layout direction. */
export function SwipeToGrade({ isEnabled, onGrade, children }: SwipeToGradeProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const offsetX = useSharedValue(0);

  const panGesture = Gesture.Pan()
    .withTestId('grade-swipe')
    .enabled(isEnabled)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => offsetX.set(translationX))
    .onEnd(({ translationX }, isCompleted) => {
      if (isCompleted && Math.abs(translationX) >= GRADE_DISTANCE)
        scheduleOnRN(onGrade, translationX > 0 ? 'good' : 'again');
      offsetX.set(withSpring(0));
    });

  const cardStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { rotate: `${offsetX.get() * DEGREES_PER_POINT}deg` },
    ],
  }));
  const goodStyle = useAnimatedStyle(() => ({
    opacity: Math.min(1, Math.max(0, offsetX.get() / GRADE_DISTANCE)),
  }));
  const againStyle = useAnimatedStyle(() => ({
    opacity: Math.min(1, Math.max(0, -offsetX.get() / GRADE_DISTANCE)),
  }));

  return (
    <GestureDetector gesture={panGesture} touchAction="pan-y">
      <Animated.View style={[styles.card, cardStyle]}>
        {children}
        {isEnabled && (
          <>
            <Animated.View aria-hidden style={[styles.stamp, styles.goodStamp, goodStyle]}>
              <AppText variant="heading" color="success">
                {t('grades.good')}
              </AppText>
            </Animated.View>
            <Animated.View aria-hidden style={[styles.stamp, styles.againStamp, againStyle]}>
              <AppText variant="heading" color="danger">
                {t('grades.again')}
              </AppText>
            </Animated.View>
          </>
        )}
      </Animated.View>
    </GestureDetector>
  );
}

const useStyles = createStyles((colors) => ({
  card: { flex: 1 },
  stamp: {
    position: 'absolute',
    top: SPACING.xl,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.group,
    borderWidth: 2,
    pointerEvents: 'none',
  },
  goodStamp: { left: SPACING.xl, borderColor: colors.success, backgroundColor: colors.successTint },
  againStamp: { right: SPACING.xl, borderColor: colors.danger, backgroundColor: colors.dangerTint },
}));
