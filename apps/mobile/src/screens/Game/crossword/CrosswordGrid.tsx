import { memo, type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Line, Rect } from 'react-native-svg';

import { DirectionView } from '../../../components/common/DirectionView';
import { SvgLabel } from '../../../components/games/SvgLabel';
import { ARTWORK_COLORS, GAME_COLORS } from '../../../constants/gameColors';
import type { ColorName } from '../../../constants/theme';
import { useTheme } from '../../../context/AppearanceContext';
import type { CellInput, CellStatus, CrosswordState } from '../../../domain/games/crosswordState';
import { type CellPosition, getCellPosition } from '../../../domain/games/gridWords';
import { GridCellTarget } from '../components/GridCellTarget';

const MINIMUM_CELL_SIZE = 18;
const MAXIMUM_CELL_SIZE = 44;
/** The side of a cell in the coordinates of the SVG view box. */
const CELL_UNITS = 30;

const CELL_COLORS: Record<CellStatus, Record<'fill' | 'stroke' | 'text', ColorName>> = {
  typed: { fill: 'card', stroke: 'outline', text: 'text' },
  revealed: { fill: 'card', stroke: 'outline', text: 'primary' },
  incorrect: { fill: 'dangerTint', stroke: 'danger', text: 'danger' },
  solved: { fill: 'successTint', stroke: 'complete', text: 'success' },
};

interface CellProps extends CellPosition {
  number: number | undefined;
  input: CellInput | undefined;
  isInSelectedEntry: boolean;
  isSelected: boolean;
}

const Cell = memo(function Cell({
  row,
  column,
  number,
  input,
  isInSelectedEntry,
  isSelected,
}: CellProps): ReactElement {
  const { colors } = useTheme();
  const { fill, stroke, text } = CELL_COLORS[input?.status ?? 'typed'];
  const fillColor = isSelected
    ? GAME_COLORS.crossword.accent
    : colors[isInSelectedEntry ? 'primaryTint' : fill];
  const textColor = isSelected ? ARTWORK_COLORS.text : colors[text];
  return (
    <G transform={`translate(${column * CELL_UNITS} ${row * CELL_UNITS})`}>
      <Rect
        x={1}
        y={1}
        width={28}
        height={28}
        rx={5}
        fill={fillColor}
        stroke={colors[isInSelectedEntry ? 'primary' : stroke]}
        strokeWidth={isInSelectedEntry ? 1.5 : 0.8}
      />
      {number !== undefined && (
        <SvgLabel text={String(number)} x={6} y={7} fontSize={8.5} color={textColor} />
      )}
      {input && <SvgLabel text={input.letter} x={15.5} y={16.5} fontSize={16} color={textColor} />}
      {input?.status === 'incorrect' && (
        <Line x1={5} y1={25} x2={25} y2={5} stroke={textColor} strokeWidth={1.2} />
      )}
    </G>
  );
});

interface CrosswordGridProps {
  state: CrosswordState;
  onSelectCell: (cellIndex: number) => void;
}

/** Scales to the space that its parent leaves, down to `MINIMUM_CELL_SIZE` per row. */
export function CrosswordGrid({
  state: { puzzle, entry, cursorIndex, inputs },
  onSelectCell,
}: CrosswordGridProps): ReactElement {
  const { rowCount, columnCount, entries, solution } = puzzle;
  const [cellSize, setCellSize] = useState(MINIMUM_CELL_SIZE);
  const size = { width: columnCount * cellSize, height: rowCount * cellSize };
  const cellIndexes = [...solution.keys()].sort((first, second) => first - second);
  const selectedCellIndex = entry.cellIndexes[cursorIndex];

  return (
    <View
      style={[styles.container, { minHeight: rowCount * MINIMUM_CELL_SIZE }]}
      onLayout={({ nativeEvent: { layout } }) =>
        setCellSize(
          Math.min(MAXIMUM_CELL_SIZE, layout.width / columnCount, layout.height / rowCount),
        )
      }
    >
      <DirectionView direction="ltr" style={[styles.grid, size]} testID="crossword-grid">
        <Svg
          aria-hidden
          {...size}
          viewBox={`0 0 ${columnCount * CELL_UNITS} ${rowCount * CELL_UNITS}`}
        >
          {cellIndexes.map((cellIndex) => (
            <Cell
              key={cellIndex}
              {...getCellPosition(puzzle, cellIndex)}
              number={entries.find((other) => other.cellIndexes[0] === cellIndex)?.number}
              input={inputs[cellIndex]}
              isInSelectedEntry={entry.cellIndexes.includes(cellIndex)}
              isSelected={cellIndex === selectedCellIndex}
            />
          ))}
        </Svg>
        {cellIndexes.map((cellIndex) => (
          <GridCellTarget
            key={cellIndex}
            {...getCellPosition(puzzle, cellIndex)}
            cellIndex={cellIndex}
            cellSize={cellSize}
            letter={inputs[cellIndex]?.letter}
            isIncorrect={inputs[cellIndex]?.status === 'incorrect'}
            isSelected={cellIndex === selectedCellIndex}
            onActivate={onSelectCell}
          />
        ))}
      </DirectionView>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  // Absolute, so that the size of the grid does not affect the measured container.
  grid: { position: 'absolute' },
});
