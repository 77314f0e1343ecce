import {
  createBox,
  createCentredBox,
  fitGraphic,
  getBottom,
  getCentre,
  mergeBoxes,
} from '../geometry';
import { defineChoice, defineInteger, makeOptional } from '../options';
import { COLOURS, INK, WHITE } from '../palette';
import { joinLayers } from '../svg/markup';
import type { Item } from './item';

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

/** Arranges `count` copies of `item` in centred rows; figures form a single row. */
export function repeatItem(item: Item, count: number): Item {
  if (count === 1) return item;
  const { width, height } = item.bounds;
  const maxColumnCount = item.isFigure ? count : Math.ceil(Math.sqrt((count * height) / width));
  const columnCount = Math.ceil(count / Math.ceil(count / maxColumnCount));
  const copies = Array.from({ length: count }, (_, index) => {
    const rowIndex = Math.floor(index / columnCount);
    const rowLength = Math.min(columnCount, count - rowIndex * columnCount);
    const x = ((index % columnCount) - rowLength / 2) * width;
    return fitGraphic(item, createBox(x, rowIndex * height, width, height));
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
