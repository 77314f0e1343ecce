import {
  createBox,
  createCentredBox,
  fitGraphic,
  getBottom,
  getCentre,
  getLongSide,
  mergeBoxes,
  rotateGraphic,
} from '../geometry';
import { defineChoice, defineInteger, makeOptional } from '../options';
import { COLOURS, INK, WHITE } from '../palette';
import { joinLayers } from '../svg/markup';
import type { Item } from './item';

const MAX_ROTATED_SIDE_RATIO = 1.2;

/** Options that every item accepts. */
export const ITEM_OPTIONS = {
  flip: defineChoice({ no: false, yes: true, false: false, true: true }),
  rotate: defineInteger(-180, 180, 0),
  count: defineInteger(1, 12),
  size: defineChoice({ full: 1, medium: 0.8, small: 0.6, tiny: 0.4 }),
  tint: makeOptional(
    defineChoice({
      red: COLOURS.red.base,
      pink: COLOURS.pink.base,
      orange: COLOURS.orange.base,
      yellow: COLOURS.amber.base,
      green: COLOURS.green.base,
      blue: COLOURS.blue.base,
      purple: COLOURS.purple.base,
      brown: '#7A4A2B',
      grey: COLOURS.steel.shade,
      dark: INK,
      pale: WHITE,
    }),
  ),
};

/** Rotates `item` clockwise. Its corners are assumed empty, which limits the growth of its bounds. */
export function rotateItem(item: Item, degrees: number): Item {
  const rotated = rotateGraphic(item, degrees);
  const maxSide = getLongSide(item.bounds) * MAX_ROTATED_SIDE_RATIO;
  const { width, height } = rotated.bounds;
  const bounds = createCentredBox(
    getCentre(rotated.bounds),
    Math.min(width, maxSide),
    Math.min(height, maxSide),
  );
  return { ...rotated, bounds };
}

/** Arranges `item` and `otherCopies` in centred rows; cropped figures form a single row. */
export function arrangeCopies(item: Item, otherCopies: readonly Item[]): Item {
  const count = otherCopies.length + 1;
  if (count === 1) return item;
  const { width, height } = item.bounds;
  const maxColumnCount = item.isCropped ? count : Math.ceil(Math.sqrt((count * height) / width));
  const columnCount = Math.ceil(count / Math.ceil(count / maxColumnCount));
  const copies = [item, ...otherCopies].map((copy, index) => {
    const rowIndex = Math.floor(index / columnCount);
    const rowLength = Math.min(columnCount, count - rowIndex * columnCount);
    const x = ((index % columnCount) - rowLength / 2) * width;
    return fitGraphic(copy, createBox(x, rowIndex * height, width, height));
  });
  const bounds = mergeBoxes(copies.map((copy) => copy.bounds));
  return {
    ...item,
    markup: joinLayers(copies.map((copy) => copy.markup)),
    bounds,
    anchors: { ...copies[0]?.anchors, default: getCentre(bounds) },
  };
}

/** Pads the bounds of `item` so that it fills `ratio` of any box it is fitted in. */
export function padItem(item: Item, ratio: number): Item {
  const { bounds } = item;
  const padded = createCentredBox(getCentre(bounds), bounds.width / ratio, bounds.height / ratio);
  if (item.isFigure) padded.y = getBottom(bounds) - padded.height;
  return { ...item, bounds: padded };
}
