import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
  FadeOut,
  ReduceMotion,
  SlideOutLeft,
  SlideOutRight,
  useReducedMotion,
} from 'react-native-reanimated';

import { RADII, SHADOWS, SPACING } from '../../../constants/theme';
import { createStyles } from '../../../hooks/createStyles';

const EXIT_DURATION_MS = 240;
const LAYER_OFFSET = 8;
const TOP_Z_INDEX = 100_000;

const EXIT_ANIMATIONS = {
  left: SlideOutLeft.duration(EXIT_DURATION_MS),
  right: SlideOutRight.duration(EXIT_DURATION_MS),
  fade: FadeOut.duration(EXIT_DURATION_MS).reduceMotion(ReduceMotion.Never),
};

export type CardExit = keyof typeof EXIT_ANIMATIONS;

interface CardStackProps extends PropsWithChildren {
  termId: string;
  /** The number of answers so far. With `termId` it identifies the top card. */
  cardIndex: number;
  waitingCardCount: number;
  /** How the top card leaves when it is replaced. */
  exit: CardExit;
}

export function CardStack({
  termId,
  cardIndex,
  waitingCardCount,
  exit,
  children,
}: CardStackProps): ReactElement {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const depths = [2, 1].filter((depth) => depth <= waitingCardCount);

  return (
    <View collapsable={false} style={styles.stack}>
      {depths.map((depth) => (
        <View
          key={depth}
          style={[
            styles.waitingCard,
            { left: depth * SPACING.md, right: depth * SPACING.md, bottom: -depth * LAYER_OFFSET },
          ]}
        />
      ))}
      {/* The descending zIndex keeps a leaving card above the card that replaces it. */}
      <Animated.View
        key={`${cardIndex}/${termId}`}
        exiting={EXIT_ANIMATIONS[isMotionReduced ? 'fade' : exit]}
        style={[styles.topCard, { zIndex: TOP_Z_INDEX - cardIndex }]}
      >
        {children}
      </Animated.View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  stack: {
    flex: 1,
    marginHorizontal: SPACING.gutter,
    marginTop: SPACING.sm,
    marginBottom: 2 * LAYER_OFFSET,
  },
  waitingCard: {
    position: 'absolute',
    height: 80,
    borderRadius: RADII.flashcard,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: SHADOWS.card,
  },
  topCard: { flex: 1 },
}));
