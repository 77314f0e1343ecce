import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';

import { AppText } from '../../../components/common/AppText';
import { Icon } from '../../../components/common/Icon';
import { RADII, SPACING } from '../../../constants/theme';
import { type GameAnswer, summarizeAnswers } from '../../../domain/games/scoring';
import { createStyles } from '../../../hooks/createStyles';
import { useFormatters } from '../../../hooks/useFormatters';
import { useMountProgress } from '../../../hooks/useMountProgress';
import { FeedbackMotion } from './FeedbackMotion';

const INCREMENT_DURATION_MS = 1800;
/** Exceeds the counter's height at `MAXIMUM_FIXED_AREA_FONT_SCALE`. */
const INCREMENT_EXIT_OFFSET = 40;

interface ScoreIncrementProps {
  points: number;
}

/** Covers the counter with the points just scored, then slides out. */
function ScoreIncrement({ points }: ScoreIncrementProps): ReactElement {
  const styles = useStyles();
  const progress = useMountProgress(INCREMENT_DURATION_MS);
  const slideStyle = useAnimatedStyle(() => ({
    transform: [
      {
        translateY:
          -INCREMENT_EXIT_OFFSET * interpolate(progress.get(), [0, 0.8, 0.92, 1], [0, 0, 1, 1]),
      },
    ],
  }));
  return (
    <Animated.View aria-hidden style={[styles.increment, slideStyle]}>
      <AppText
        variant="small"
        weight="700"
        color="onPrimary"
        language="en"
        align="language"
      >{`+${points}`}</AppText>
    </Animated.View>
  );
}

interface ScoreCounterProps {
  answers: readonly GameAnswer[];
}

export function ScoreCounter({ answers }: ScoreCounterProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatNumber } = useFormatters();
  const { score, lastPoints, comboLength } = summarizeAnswers(answers);
  return (
    <FeedbackMotion pulseTrigger={score} style={styles.container}>
      <View accessible role="img" aria-label={t('game.score', { score })} style={styles.counter}>
        <Icon name={comboLength > 1 ? 'flash' : 'star'} size={14} color="flame" />
        <AppText variant="small" weight="700" color="warning" language="en">
          {formatNumber(score)}
        </AppText>
      </View>
      {lastPoints > 0 && <ScoreIncrement key={answers.length} points={lastPoints} />}
    </FeedbackMotion>
  );
}

const useStyles = createStyles((colors) => ({
  container: { borderRadius: RADII.pill, overflow: 'hidden' },
  counter: {
    minWidth: 64,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    backgroundColor: colors.warningTint,
  },
  increment: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.success,
  },
}));
