import type { ReactElement } from 'react';
import { Line } from 'react-native-svg';

import { BAND_COLORS } from '../../../constants/gameColors';
import { getCellPosition, type GridSize } from '../../../domain/games/gridWords';

const BAND_WIDTH_RATIO = 0.8;
const BAND_OPACITY = 0.42;

/** `foundIndex` is the index of a word in the order in which the words were found. */
export function getBandColor(foundIndex: number): string {
  return BAND_COLORS[foundIndex % BAND_COLORS.length] ?? BAND_COLORS[0];
}

export function getCellCenter(
  size: GridSize,
  cellIndex: number,
  cellSize: number,
): { x: number; y: number } {
  const { row, column } = getCellPosition(size, cellIndex);
  return { x: (column + 0.5) * cellSize, y: (row + 0.5) * cellSize };
}

interface WordBandProps {
  size: GridSize;
  cellIndexes: readonly number[];
  cellSize: number;
  color: string;
}

/** A rounded line behind the letters of `cellIndexes`. */
export function WordBand({
  size,
  cellIndexes,
  cellSize,
  color,
}: WordBandProps): ReactElement | null {
  const centers = cellIndexes.map((cellIndex) => getCellCenter(size, cellIndex, cellSize));
  const [start] = centers;
  const end = centers[centers.length - 1];
  if (!start || !end) return null;
  return (
    <Line
      x1={start.x}
      y1={start.y}
      x2={end.x}
      y2={end.y}
      stroke={color}
      strokeOpacity={BAND_OPACITY}
      strokeWidth={cellSize * BAND_WIDTH_RATIO}
      strokeLinecap="round"
    />
  );
}
