import { findInsertionIndex, layOutTiles } from './tileLayout';

const METRICS = { boardWidth: 200, rowHeight: 50, tileWidths: [60, 100, 80, 40] };

test('a tile that does not fit wraps to the next row', () => {
  expect([...layOutTiles([0, 1, 2], METRICS).positions.values()]).toEqual([
    { x: 0, y: 0 },
    { x: 66, y: 0 },
    { x: 0, y: 50 },
  ]);
});

test('centre alignment indents a row by half its free width', () => {
  expect(layOutTiles([1], METRICS, 'center').positions.get(1)).toEqual({ x: 50, y: 0 });
});

test.each([
  [{ x: -20, y: -10 }, 0],
  [{ x: 40, y: 0 }, 0],
  [{ x: 70, y: 10 }, 1],
  [{ x: 150, y: 55 }, 3],
  [{ x: 0, y: 110 }, 3],
])('a tile dragged to %j is inserted at index %i', (position, expectedIndex) => {
  expect(findInsertionIndex([0, 1, 2], 3, position, METRICS)).toBe(expectedIndex);
});
