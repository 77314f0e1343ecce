import { memo, type ReactElement, useCallback, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import Svg from 'react-native-svg';
import { scheduleOnRN } from 'react-native-worklets';

import { DirectionView } from '../../../components/common/DirectionView';
import { SvgLabel } from '../../../components/games/SvgLabel';
import { useServices } from '../../../context/AppContext';
import { useTheme } from '../../../context/AppearanceContext';
import { snapToLine } from '../../../domain/games/gridLines';
import { getCellPosition } from '../../../domain/games/gridWords';
import type { WordSearchPuzzle } from '../../../domain/games/wordSearch';
import type { WordSearchState } from '../../../domain/games/wordSearchState';
import { GridCellTarget } from '../components/GridCellTarget';
import { getBandColor, getCellCenter, WordBand } from './WordBand';

const FONT_SIZE_RATIO = 0.54;

interface GridLettersProps {
  puzzle: WordSearchPuzzle;
  cellSize: number;
}

const GridLetters = memo(function GridLetters({
  puzzle,
  cellSize,
}: GridLettersProps): ReactElement[] {
  const { colors } = useTheme();
  return puzzle.letters.map((letter, cellIndex) => (
    <SvgLabel
      key={cellIndex}
      text={letter}
      {...getCellCenter(puzzle, cellIndex, cellSize)}
      fontSize={cellSize * FONT_SIZE_RATIO}
      color={colors.text}
    />
  ));
});

interface WordSearchGridProps {
  state: WordSearchState;
  cellSize: number;
  /** A tap passes equal indexes. */
  onSelectCells: (startIndex: number, endIndex: number) => void;
}

export function WordSearchGrid({
  state: { puzzle, anchorIndex, foundWords },
  cellSize,
  onSelectCells,
}: WordSearchGridProps): ReactElement {
  const { colors } = useTheme();
  const { haptics } = useServices();
  const { rowCount, columnCount } = puzzle;
  const [draggedCells, setDraggedCells] = useState<number[]>([]);
  const dragStartIndex = useSharedValue(0);
  const dragEndIndex = useSharedValue(0);
  const size = { width: columnCount * cellSize, height: rowCount * cellSize };
  const activateCell = useCallback(
    (cellIndex: number) => onSelectCells(cellIndex, cellIndex),
    [onSelectCells],
  );

  const previewLine = (startIndex: number, endIndex: number): void => {
    setDraggedCells(snapToLine(puzzle, startIndex, endIndex));
    haptics.playFeedback('selection');
  };

  const submitLine = (startIndex: number, endIndex: number): void => {
    setDraggedCells([]);
    onSelectCells(startIndex, endIndex);
  };

  const getCellIndex = (x: number, y: number): number => {
    'worklet';
    const row = Math.min(rowCount - 1, Math.max(0, Math.floor(y / cellSize)));
    const column = Math.min(columnCount - 1, Math.max(0, Math.floor(x / cellSize)));
    return row * columnCount + column;
  };

  // onBegin and onFinalize also run for a touch that never moves, which is a tap.
  const panGesture = Gesture.Pan()
    .withTestId('word-search-drag')
    .minDistance(1)
    .maxPointers(1)
    .onBegin(({ x, y }) => {
      const cellIndex = getCellIndex(x, y);
      dragStartIndex.set(cellIndex);
      dragEndIndex.set(cellIndex);
      scheduleOnRN(previewLine, cellIndex, cellIndex);
    })
    .onUpdate(({ x, y }) => {
      const cellIndex = getCellIndex(x, y);
      if (cellIndex === dragEndIndex.get()) return;
      dragEndIndex.set(cellIndex);
      scheduleOnRN(previewLine, dragStartIndex.get(), cellIndex);
    })
    .onFinalize(() => scheduleOnRN(submitLine, dragStartIndex.get(), dragEndIndex.get()));

  const bandProps = { size: puzzle, cellSize };
  return (
    <DirectionView direction="ltr">
      <GestureDetector gesture={panGesture}>
        <View collapsable={false} style={size} testID="word-search-grid">
          <Svg aria-hidden {...size}>
            {foundWords.map(({ term, cellIndexes }, foundIndex) => (
              <WordBand
                key={term.id}
                {...bandProps}
                cellIndexes={cellIndexes}
                color={getBandColor(foundIndex)}
              />
            ))}
            {anchorIndex !== undefined && (
              <WordBand {...bandProps} cellIndexes={[anchorIndex]} color={colors.primary} />
            )}
            <WordBand {...bandProps} cellIndexes={draggedCells} color={colors.primary} />
            <GridLetters puzzle={puzzle} cellSize={cellSize} />
          </Svg>
          {puzzle.letters.map((letter, cellIndex) => (
            <GridCellTarget
              key={cellIndex}
              {...getCellPosition(puzzle, cellIndex)}
              cellIndex={cellIndex}
              cellSize={cellSize}
              letter={letter}
              isSelected={cellIndex === anchorIndex}
              isPressable={false}
              onActivate={activateCell}
            />
          ))}
        </View>
      </GestureDetector>
    </DirectionView>
  );
}
