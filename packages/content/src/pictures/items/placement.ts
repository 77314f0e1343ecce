import { CARD, createBox, createCentredBox, fitGraphic, getBottom, getCentre } from '../geometry';
import type { Box, Graphic, Point } from '../graphic';
import { selectDiscColour, WHITE } from '../palette';
import { clipMarkup, drawCircle, drawRect } from '../svg/shapes';
import type { Item } from './item';

/** A cropped figure whose box ends within this distance of the card's lower edge is moved to it. */
const EDGE_SNAP_DISTANCE = 24;

/** Draws `item` in a disc. The lower half of a cropped figure is clipped to the disc. */
export function placeInDisc(
  item: (Graphic & Pick<Item, 'dominantColour'>) | undefined,
  centre: Point,
  radius: number,
  fill?: string,
): string {
  if (!item) return '';
  const disc = drawCircle(centre, radius, fill ?? selectDiscColour(item.dominantColour, WHITE));
  if (item.isCropped) {
    const upperHalf = drawRect(
      createBox(centre.x - 2 * radius, centre.y - 2 * radius, 4 * radius, 2.3 * radius),
      WHITE,
    );
    const box = createBox(
      centre.x - 1.05 * radius,
      centre.y - 0.92 * radius,
      2.1 * radius,
      2.12 * radius,
    );
    return disc + clipMarkup(fitGraphic(item, box).markup, disc + upperHalf);
  }
  const { width, height } = item.bounds;
  const scale = Math.min(
    (2.1 * radius) / Math.hypot(width, height),
    (1.72 * radius) / Math.max(width, height),
  );
  return disc + fitGraphic(item, createCentredBox(centre, width * scale, height * scale)).markup;
}

/** Fits `item` in `box`; a cropped figure extends to the card's lower edge. */
export function fitToCard<Subject extends Graphic>(item: Subject, box: Box): Subject {
  return fitGraphic(item, item.isCropped ? { ...box, height: CARD.height - box.y } : box);
}

/** Fits `item` in `box`. A cropped figure is put on the card's lower edge, or else in a disc. */
export function placeItem(item: Graphic | undefined, box: Box): string {
  if (!item) return '';
  if (item.isCropped && getBottom(box) < CARD.height - EDGE_SNAP_DISTANCE) {
    return placeInDisc(item, getCentre(box), Math.min(box.width, box.height) / 2);
  }
  return fitToCard(item, box).markup;
}
