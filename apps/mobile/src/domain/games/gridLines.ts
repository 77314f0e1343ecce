import { type CellPosition, getCellPosition, type GridSize } from './gridWords';

const SNAP_ANGLE = Math.PI / 4;

/** No word runs from right to left. */
export const WORD_STEPS: readonly CellPosition[] = [
  { row: 0, column: 1 },
  { row: 1, column: 0 },
  { row: 1, column: 1 },
  { row: -1, column: 1 },
];

/** Lists up to `length` cell indexes from `startIndex`, stopping at the edge of the grid. */
export function listLineCells(
  size: GridSize,
  startIndex: number,
  step: CellPosition,
  length: number,
): number[] {
  const cellIndexes: number[] = [];
  let { row, column } = getCellPosition(size, startIndex);
  while (
    cellIndexes.length < length &&
    row >= 0 &&
    row < size.rowCount &&
    column >= 0 &&
    column < size.columnCount
  ) {
    cellIndexes.push(row * size.columnCount + column);
    row += step.row;
    column += step.column;
  }
  return cellIndexes;
}

/** Returns the cells of the horizontal, vertical or diagonal line from `startIndex` that ends nearest to `endIndex`. */
export function snapToLine(size: GridSize, startIndex: number, endIndex: number): number[] {
  const start = getCellPosition(size, startIndex);
  const end = getCellPosition(size, endIndex);
  const rowOffset = end.row - start.row;
  const columnOffset = end.column - start.column;
  const angle = Math.round(Math.atan2(rowOffset, columnOffset) / SNAP_ANGLE) * SNAP_ANGLE;
  const step = { row: Math.round(Math.sin(angle)), column: Math.round(Math.cos(angle)) };
  const stepCount =
    (rowOffset * step.row + columnOffset * step.column) / (step.row ** 2 + step.column ** 2);
  return listLineCells(size, startIndex, step, Math.round(stepCount) + 1);
}
