import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { TileStatus } from '../components/TileSurface';
import type { Point } from './tileLayout';
import { WordTileFace } from './WordTileFace';

const DRAG_ACTIVATION_DISTANCE = 6;
const MOVE_SPRING = { duration: 220, dampingRatio: 0.85 };
const PRESS_TIMING = { duration: 110 };

interface WordTileProps {
  word: string;
  /** Undefined in the word bank. */
  wordIndex: number | undefined;
  /** The top left corner, when the tile is not being dragged. */
  position: Point;
  status: TileStatus;
  isDisabled: boolean;
  onTap: () => void;
  onDrag: (position: Point) => void;
}

export function WordTile({
  word,
  wordIndex,
  position: { x, y },
  status,
  isDisabled,
  onTap,
  onDrag,
}: WordTileProps): ReactElement {
  const { t } = useTranslation();
  const [isDragging, setIsDragging] = useState(false);
  const offsetX = useSharedValue(x);
  const offsetY = useSharedValue(y);
  /** The tile's position minus the pointer's window position, at the start of the touch. */
  const pointerOffset = useSharedValue({ x: 0, y: 0 });
  const pressProgress = useSharedValue(0);

  useEffect(() => {
    if (isDragging) return;
    offsetX.set(withSpring(x, MOVE_SPRING));
    offsetY.set(withSpring(y, MOVE_SPRING));
  }, [isDragging, x, y, offsetX, offsetY]);

  const panGesture = Gesture.Pan()
    .enabled(!isDisabled)
    .minDistance(DRAG_ACTIVATION_DISTANCE)
    .onBegin(({ absoluteX, absoluteY }) => {
      pointerOffset.set({ x: offsetX.get() - absoluteX, y: offsetY.get() - absoluteY });
      pressProgress.set(withTiming(1, PRESS_TIMING));
    })
    .onStart(() => scheduleOnRN(setIsDragging, true))
    .onUpdate(({ absoluteX, absoluteY }) => {
      const offset = pointerOffset.get();
      const dragPosition = { x: offset.x + absoluteX, y: offset.y + absoluteY };
      offsetX.set(dragPosition.x);
      offsetY.set(dragPosition.y);
      scheduleOnRN(onDrag, dragPosition);
    })
    .onEnd(() => {
      // The effect does not run when React batches the start and the end of a short drag.
      offsetX.set(withSpring(x, MOVE_SPRING));
      offsetY.set(withSpring(y, MOVE_SPRING));
      scheduleOnRN(setIsDragging, false);
    })
    .onFinalize(() => pressProgress.set(withTiming(0, PRESS_TIMING)));

  const tapGesture = Gesture.Tap()
    .enabled(!isDisabled)
    .onStart(() => scheduleOnRN(onTap));

  const motionStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: 1 + pressProgress.get() * 0.06 },
      { rotate: `${pressProgress.get() * -4}deg` },
    ],
  }));

  const isInSentence = wordIndex !== undefined;
  const text = isInSentence
    ? t('buildSentence.wordInSentence', { word, position: wordIndex + 1 })
    : word;
  return (
    <GestureDetector gesture={Gesture.Race(panGesture, tapGesture)}>
      <Animated.View
        accessible
        role="button"
        aria-label={status === 'incorrect' ? t('game.incorrectTile', { text }) : text}
        aria-disabled={isDisabled}
        accessibilityLanguage={isInSentence ? undefined : 'en'}
        accessibilityHint={
          isInSentence ? t('buildSentence.removeHint') : t('buildSentence.addHint')
        }
        accessibilityActions={[{ name: 'activate' }]}
        onAccessibilityAction={onTap}
        style={[styles.tile, isDragging && styles.draggedTile, motionStyle]}
        testID={isInSentence ? `sentence-tile-${wordIndex}` : 'bank-tile'}
      >
        <WordTileFace word={word} status={isDragging ? 'selected' : status} />
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  tile: { position: 'absolute', top: 0, left: 0 },
  draggedTile: { zIndex: 1 },
});
