import { loadArtFile, type ArtFile } from '../artFiles';
import {
  createCentredBox,
  fitGraphic,
  flipGraphic,
  getAnchor,
  getBottom,
  getCentre,
  getLongSide,
  getRight,
  mergeBoxes,
  moveGraphic,
} from '../geometry';
import type { Box, Graphic, Point } from '../graphic';
import { getByName } from '../../nameLookup';
import { replaceColours } from '../palette';
import { getNumberAttribute } from '../svg/dom';
import { createElement, joinLayers, MASK_REGION } from '../svg/markup';
import type { Item } from './item';

/** Length that `data-scale` refers to in a head or mouth mark, in head-to-chin distances. */
const HEAD_MARK_RATIO = 3;

export interface ModifierContext {
  /** The item before any modifier was applied. */
  subject: Item;
  /** The part named by `@part`. */
  part: string | undefined;
  /** Number of preceding corner badges on the item. */
  badgeIndex: number;
}

type Placement = (mark: ArtFile, size: number, context: ModifierContext) => Graphic;

/** Returns the bounds of `item` extended to contain `box`, except below a crop line. */
export function extendBounds(item: Graphic, box: Box): Box {
  const bounds = mergeBoxes([item.bounds, box]);
  return item.isCropped ? { ...bounds, height: getBottom(item.bounds) - bounds.y } : bounds;
}

/** Badges occupy the top right, top left, bottom right and bottom left corners, in that order. */
export function getBadgeBox({ subject, badgeIndex }: ModifierContext, size: number): Box {
  const { bounds } = subject;
  const side = badgeIndex % 2 === 0 ? 1 : -1;
  // On a figure the badge must not overlap the face.
  const minOffset = subject.isCropped ? size * 1.15 : size * 0.8;
  const centre: Point = {
    x: getCentre(bounds).x + side * Math.max(minOffset, bounds.width / 2 - size * 0.15),
    y:
      badgeIndex < 2
        ? bounds.y + (bounds.width > 1.5 * bounds.height ? -0.15 : 0.42) * size
        : getBottom(bounds) - size * 0.55,
  };
  return createCentredBox(centre, size);
}

/** Anchored marks are smaller on a figure or a part, where they indicate one location. */
export function getAnchoredScale({ subject, part }: ModifierContext): number {
  if (subject.isFigure) return subject.isCropped ? 0.76 : 0.62;
  return part || subject.hasSelectedPart ? 0.75 : 1;
}

/** Places `mark` at `anchorName`; on a figure it is sized relative to the head. */
function placeAtHead(
  mark: Graphic,
  size: number,
  { subject, part }: ModifierContext,
  anchorName: string,
): Graphic {
  const [head, chin] = [getAnchor(subject, 'head'), getAnchor(subject, 'chin')];
  const headMarkSize = Math.hypot(head.x - chin.x, head.y - chin.y) * HEAD_MARK_RATIO;
  const ratio = subject.isFigure ? headMarkSize / getLongSide(subject.bounds) : 1;
  return moveGraphic(
    mark,
    getAnchor(mark),
    getAnchor(subject, part ?? anchorName),
    (size * ratio) / getLongSide(mark.bounds),
  );
}

const PLACEMENTS: Record<string, Placement> = {
  anchor: (mark, size, context) => {
    const scale = (size * getAnchoredScale(context)) / getLongSide(mark.bounds);
    return moveGraphic(mark, getAnchor(mark), getAnchor(context.subject, context.part), scale);
  },
  head: (mark, size, context) => placeAtHead(mark, size, context, 'head'),
  mouth: (mark, size, context) =>
    placeAtHead(context.subject.isMirrored ? flipGraphic(mark) : mark, size, context, 'mouth'),
  cover: (mark, size, { subject }) =>
    moveGraphic(mark, getAnchor(mark), getCentre(subject.bounds), size / getLongSide(mark.bounds)),
  side: (mark, size, { subject: { bounds } }) =>
    moveGraphic(
      mark,
      { x: mark.bounds.x, y: getCentre(mark.bounds).y },
      { x: getRight(bounds), y: getCentre(bounds).y },
      size / getLongSide(mark.bounds),
    ),
  badge: (mark, size, context) => fitGraphic(mark, getBadgeBox(context, size)),
};

export function getMarkPlacement(name: string): string {
  return loadArtFile('modifier', name).root.getAttribute('data-placement') ?? 'anchor';
}

function maskToSubject(markup: string, subject: Graphic): string {
  const silhouette = joinLayers([replaceColours(subject.markup, () => 'white')]);
  return (
    createElement('mask', { id: 'silhouette', ...MASK_REGION }, silhouette) +
    createElement('g', { mask: 'url(#silhouette)' }, markup)
  );
}

/**
 * Draws modifier file `name` on `item`. The file's `back` part is painted behind the item and
 * its `surface` part is masked to the item's silhouette.
 */
export function applyMark(item: Item, name: string, context: ModifierContext): Item {
  const mark = loadArtFile('modifier', name);
  const placeMark = getByName('data-placement', getMarkPlacement(name), PLACEMENTS);
  const size = getLongSide(context.subject.bounds) * getNumberAttribute(mark.root, 'data-scale');
  const placeLayer = (content: string): Graphic =>
    placeMark(
      { ...mark, markup: createElement('g', mark.paintAttributes, content) },
      size,
      context,
    );

  const [back = '', surface = ''] = [mark.parts.back?.toString(), mark.parts.surface?.toString()];
  const front = placeLayer(mark.markup.replace(back, '').replace(surface, ''));
  return {
    ...item,
    markup: joinLayers([
      back && placeLayer(back).markup,
      item.markup,
      surface && maskToSubject(placeLayer(surface).markup, context.subject),
      front.markup,
    ]),
    bounds: extendBounds(item, front.bounds),
  };
}
