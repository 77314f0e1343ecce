import type { Element } from '@xmldom/xmldom';
import type { ArtFile } from '../artFiles';
import { createCentredBox, getAnchor, getLongSide, mergeBoxes } from '../geometry';
import { COLOURS, mixColours, replaceColours, replaceTone, WHITE } from '../palette';
import { listDescendants } from '../svg/dom';
import { measureShape } from '../svg/shapeSize';
import { drawCircle, drawRing } from '../svg/shapes';
import type { Item } from './item';
import { extendBounds } from './marks';

const MUTED_COLOUR = '#B9C3DD';
const MUTED_RATIO = 0.72;
/** Ring diameters, as ratios of the item's long side. A larger part is not ringed. */
const RING_DIAMETER = { min: 0.24, max: 0.5 };

/** Returns the long side of the shapes of `part`, or 0 for a part that is only a location. */
export function measurePart(part: Element | undefined): number {
  const elements = part ? [part, ...listDescendants(part)] : [];
  const boxes = elements.flatMap((element) => measureShape(element) ?? []);
  return boxes.length > 0 ? getLongSide(mergeBoxes(boxes)) : 0;
}

/** Bone colours are too pale to distinguish a selected part, so they become amber. */
export function emphasizeColour(colour: string): string {
  return replaceTone(colour, COLOURS.bone, COLOURS.amber);
}

export function muteColour(colour: string): string {
  return mixColours(colour, MUTED_COLOUR, MUTED_RATIO);
}

/** Maps the colours inside and outside `part` separately, preserving paint order. */
export function recolourPart(
  drawing: ArtFile,
  part: Element,
  mapInside: (colour: string) => string,
  mapOutside: (colour: string) => string,
): string {
  const partMarkup = String(part);
  return drawing.markup
    .split(partMarkup)
    .map((segment) => replaceColours(segment, mapOutside))
    .join(replaceColours(partMarkup, mapInside));
}

/** Draws a ring around the selected part of `item`, whose long side is `partSize`. */
export function addPartRing(item: Item, partSize: number): Item {
  const itemSize = getLongSide(item.bounds);
  const diameter = Math.max(partSize * 1.3, itemSize * RING_DIAMETER.min);
  if (diameter > itemSize * RING_DIAMETER.max) return item;
  const centre = getAnchor(item);
  const ring = [
    partSize === 0 ? drawCircle(centre, diameter / 2, WHITE, { opacity: 0.25 }) : '',
    drawRing(centre, diameter / 2, WHITE, itemSize * 0.04),
    drawRing(centre, diameter / 2, COLOURS.blue.base, itemSize * 0.022),
  ];
  return {
    ...item,
    markup: item.markup + ring.join(''),
    bounds: extendBounds(item, createCentredBox(centre, diameter)),
  };
}
