import type { CellPosition, GridSize, GridWord } from './gridWords';

/** Greater than any column range, so that `row * ROW_STRIDE + column` is unique. */
const ROW_STRIDE = 1000;
/** One more crossing outranks any difference in grid area. */
const CROSSING_SCORE = 1000;

export type EntryDirection = 'across' | 'down';

interface Placement extends CellPosition {
  word: GridWord;
  direction: EntryDirection;
}

interface LayoutCell extends CellPosition {
  letter: string;
  directions: EntryDirection[];
}

/** `row` and `column` locate the top left corner, and can be negative. */
interface Bounds extends CellPosition, GridSize {}

export interface CrosswordLayout {
  sizeLimit: GridSize;
  bounds: Bounds;
  placements: Placement[];
  cellsByKey: Map<number, LayoutCell>;
}

export function createLayout(sizeLimit: GridSize): CrosswordLayout {
  const bounds = { row: 0, column: 0, rowCount: 0, columnCount: 0 };
  return { sizeLimit, bounds, placements: [], cellsByKey: new Map() };
}

export function getLetterPosition(
  { row, column, direction }: Placement,
  letterIndex: number,
): CellPosition {
  return direction === 'across'
    ? { row, column: column + letterIndex }
    : { row: row + letterIndex, column };
}

function getCellKey({ row, column }: CellPosition): number {
  return row * ROW_STRIDE + column;
}

function extendBounds(bounds: Bounds, placement: Placement): Bounds {
  const end = getLetterPosition(placement, placement.word.letters.length - 1);
  const row = Math.min(bounds.row, placement.row);
  const column = Math.min(bounds.column, placement.column);
  return {
    row,
    column,
    rowCount: Math.max(bounds.row + bounds.rowCount, end.row + 1) - row,
    columnCount: Math.max(bounds.column + bounds.columnCount, end.column + 1) - column,
  };
}

function exceedsSize({ rowCount, columnCount }: GridSize, sizeLimit: GridSize): boolean {
  return rowCount > sizeLimit.rowCount || columnCount > sizeLimit.columnCount;
}

/** Returns undefined when `placement` contradicts, overlaps or is adjacent to another entry. */
function countCrossings({ cellsByKey }: CrosswordLayout, placement: Placement): number | undefined {
  const {
    word: { letters },
    direction,
  } = placement;
  const step = direction === 'across' ? 1 : ROW_STRIDE;
  const sideStep = direction === 'across' ? ROW_STRIDE : 1;
  const startKey = getCellKey(placement);
  if (cellsByKey.has(startKey - step) || cellsByKey.has(startKey + letters.length * step))
    return undefined;

  let crossingCount = 0;
  for (let letterIndex = 0; letterIndex < letters.length; letterIndex += 1) {
    const key = startKey + letterIndex * step;
    const cell = cellsByKey.get(key);
    if (cell) {
      if (cell.letter !== letters[letterIndex] || cell.directions.includes(direction))
        return undefined;
      crossingCount += 1;
    } else if (cellsByKey.has(key - sideStep) || cellsByKey.has(key + sideStep)) {
      return undefined;
    }
  }
  return crossingCount;
}

function addPlacement(layout: CrosswordLayout, placement: Placement): void {
  [...placement.word.letters].forEach((letter, letterIndex) => {
    const position = getLetterPosition(placement, letterIndex);
    const key = getCellKey(position);
    const directions = [...(layout.cellsByKey.get(key)?.directions ?? []), placement.direction];
    layout.cellsByKey.set(key, { ...position, letter, directions });
  });
  layout.placements.push(placement);
  layout.bounds = extendBounds(layout.bounds, placement);
}

function listCrossingPlacements({ cellsByKey }: CrosswordLayout, word: GridWord): Placement[] {
  const placements: Placement[] = [];
  for (const { row, column, letter, directions } of cellsByKey.values()) {
    let letterIndex = word.letters.indexOf(letter);
    while (letterIndex >= 0) {
      placements.push(
        directions.includes('across')
          ? { word, direction: 'down', row: row - letterIndex, column }
          : { word, direction: 'across', row, column: column - letterIndex },
      );
      letterIndex = word.letters.indexOf(letter, letterIndex + 1);
    }
  }
  return placements;
}

/** Adds `word` where it crosses the most entries. Does nothing when it cannot cross any. */
export function addCrossingWord(layout: CrosswordLayout, word: GridWord): void {
  let bestPlacement: Placement | undefined;
  let bestScore = -Infinity;
  for (const placement of listCrossingPlacements(layout, word)) {
    const crossingCount = countCrossings(layout, placement);
    if (crossingCount === undefined) continue;
    const bounds = extendBounds(layout.bounds, placement);
    if (exceedsSize(bounds, layout.sizeLimit)) continue;
    const score = crossingCount * CROSSING_SCORE - bounds.rowCount * bounds.columnCount;
    if (score > bestScore) {
      bestPlacement = placement;
      bestScore = score;
    }
  }
  if (bestPlacement) addPlacement(layout, bestPlacement);
}

/** Adds `word` at the first valid position. Does nothing when it has none within the size limit. */
export function addSeparateWord(layout: CrosswordLayout, word: GridWord): void {
  const { bounds, sizeLimit } = layout;
  for (const direction of ['across', 'down'] as const) {
    for (let { row } = bounds; row < bounds.row + sizeLimit.rowCount; row += 1) {
      for (let { column } = bounds; column < bounds.column + sizeLimit.columnCount; column += 1) {
        const placement = { word, direction, row, column };
        if (exceedsSize(extendBounds(bounds, placement), sizeLimit)) continue;
        if (countCrossings(layout, placement) !== undefined) return addPlacement(layout, placement);
      }
    }
  }
}
