import { loadArtFile } from '../artFiles';
import { createBox, createCentredBox, fitGraphic, getColumn } from '../geometry';
import type { Box, Graphic, Point } from '../graphic';
import { placeItem } from '../items/placement';
import { COLOURS } from '../palette';
import { joinLayers } from '../svg/markup';

/** Box of the subject at the left of a panel or an instrument. */
export const SIDE_SUBJECT_BOX = createBox(6, 26, 136, 196);

export const STATUS_COLOURS = {
  blue: COLOURS.blue.base,
  red: COLOURS.red.base,
  amber: COLOURS.amber.shade,
  green: COLOURS.green.base,
  purple: COLOURS.purple.base,
};

export function placeRow(items: readonly Graphic[], box: Box, gap = 6): string {
  const width = Math.min(box.width, items.length * (box.height * 1.35 + gap));
  const rowBox = items.length > 1 ? { ...box, x: box.x + (box.width - width) / 2, width } : box;
  return joinLayers(
    items.map((item, index) => placeItem(item, getColumn(rowBox, index, items.length, gap))),
  );
}

/** Returns cell `index` of `count` cells in one or two centred rows that fill `box`. */
export function getGridCell(box: Box, index: number, count: number, gap: number): Box {
  const rowCount = count > 2 ? 2 : 1;
  const columnCount = Math.ceil(count / rowCount);
  const rowIndex = Math.floor(index / columnCount);
  const columnOffset = rowIndex === 1 && count % 2 === 1 ? 0.5 : 0;
  const height = (box.height - gap * (rowCount - 1)) / rowCount;
  const row = { ...box, y: box.y + rowIndex * (height + gap), height };
  return getColumn(row, (index % columnCount) + columnOffset, columnCount, gap);
}

export function placeGrid(items: readonly Graphic[], box: Box): string {
  return joinLayers(
    items.map((item, index) => placeItem(item, getGridCell(box, index, items.length, 4))),
  );
}

/** Draws the file of modifier `name` on its own. */
export function drawBadge(name: string, centre: Point, size: number): string {
  return fitGraphic(loadArtFile('modifier', name), createCentredBox(centre, size)).markup;
}

/** Samples `getValue` on [0, 1] across `box`; value 0 is the lower edge and 1 the upper edge. */
export function plotFunction(
  getValue: (time: number) => number,
  box: Box,
  sampleCount: number,
): Point[] {
  return Array.from({ length: sampleCount + 1 }, (_, index) => ({
    x: box.x + (box.width * index) / sampleCount,
    y: box.y + box.height * (1 - getValue(index / sampleCount)),
  }));
}

export function assertItemNumber(optionName: string, itemNumber: number, itemCount: number): void {
  if (itemNumber > itemCount) {
    throw new Error(`Option ${optionName}=${itemNumber} exceeds the item count of ${itemCount}.`);
  }
}
