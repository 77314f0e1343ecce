const TILE_GAP = 6;
/** Breaks the tie at the centre of a tile, so that a drop there inserts before that tile. */
const INSERTION_BIAS = 16;

export interface Point {
  x: number;
  y: number;
}

interface BoardMetrics {
  boardWidth: number;
  /** The distance between the tops of consecutive rows. */
  rowHeight: number;
  /** By tile index. */
  tileWidths: readonly number[];
}

interface TileLayout {
  rowCount: number;
  /** The top left corner by tile index. */
  positions: Map<number, Point>;
}

/** Wraps tiles into rows from left to right. */
export function layOutTiles(
  tileIndexes: readonly number[],
  { boardWidth, rowHeight, tileWidths }: BoardMetrics,
  alignment: 'left' | 'center' = 'left',
): TileLayout {
  const rows: { width: number; offsets: Map<number, number> }[] = [];
  for (const tileIndex of tileIndexes) {
    const tileWidth = tileWidths[tileIndex] ?? 0;
    const row = rows[rows.length - 1];
    if (row && row.width + TILE_GAP + tileWidth <= boardWidth) {
      row.offsets.set(tileIndex, row.width + TILE_GAP);
      row.width += TILE_GAP + tileWidth;
    } else {
      rows.push({ width: tileWidth, offsets: new Map([[tileIndex, 0]]) });
    }
  }

  const positions = new Map<number, Point>();
  rows.forEach(({ width, offsets }, rowIndex) => {
    const indent = alignment === 'center' ? (boardWidth - width) / 2 : 0;
    offsets.forEach((offset, tileIndex) =>
      positions.set(tileIndex, { x: indent + offset, y: rowIndex * rowHeight }),
    );
  });
  return { rowCount: rows.length, positions };
}

/**
 * Returns the word index at which the dragged tile would be nearest to `position`. The result does
 * not depend on the tile's current index, so the order cannot oscillate during a drag.
 */
export function findInsertionIndex(
  sentenceTileIndexes: readonly number[],
  draggedTileIndex: number,
  position: Point,
  metrics: BoardMetrics,
): number {
  const otherIndexes = sentenceTileIndexes.filter((tileIndex) => tileIndex !== draggedTileIndex);
  const distances = Array.from({ length: otherIndexes.length + 1 }, (_, wordIndex) => {
    const { positions } = layOutTiles(
      [...otherIndexes.slice(0, wordIndex), draggedTileIndex],
      metrics,
    );
    const { x, y } = positions.get(draggedTileIndex) ?? position;
    const rowDistance = Math.round(Math.abs(y - position.y) / metrics.rowHeight);
    return rowDistance * metrics.boardWidth + Math.abs(x + INSERTION_BIAS - position.x);
  });
  const isBelowSentence =
    position.y > (layOutTiles(otherIndexes, metrics).rowCount - 0.5) * metrics.rowHeight;
  return isBelowSentence ? otherIndexes.length : distances.indexOf(Math.min(...distances));
}
