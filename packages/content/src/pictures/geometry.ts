import type { Box, Graphic, Point } from './graphic';
import { createElement, formatNumbers } from './svg/markup';

export const CARD: Box = { x: 0, y: 0, width: 320, height: 240 };

export function createBox(x: number, y: number, width: number, height: number): Box {
  return { x, y, width, height };
}

export function createCentredBox(centre: Point, width: number, height = width): Box {
  return { x: centre.x - width / 2, y: centre.y - height / 2, width, height };
}

export function insetBox(box: Box, margin: number): Box {
  return createCentredBox(getCentre(box), box.width - 2 * margin, box.height - 2 * margin);
}

export function getCentre(box: Box): Point {
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

export function getRight(box: Box): number {
  return box.x + box.width;
}

export function getBottom(box: Box): number {
  return box.y + box.height;
}

/** Returns the point at `radius` from `centre`; `degrees` runs clockwise from 12 o'clock. */
export function getPolarPoint(centre: Point, radius: number, degrees: number): Point {
  const radians = (degrees * Math.PI) / 180;
  return { x: centre.x + radius * Math.sin(radians), y: centre.y - radius * Math.cos(radians) };
}

/** Returns the direction from `start` to `end` in degrees, clockwise from 12 o'clock. */
export function getBearing(start: Point, end: Point): number {
  return (Math.atan2(end.x - start.x, start.y - end.y) * 180) / Math.PI;
}

/** Returns column `index` of `box` divided into `count` columns separated by `gap`. */
export function getColumn(box: Box, index: number, count: number, gap: number): Box {
  const width = (box.width - gap * (count - 1)) / count;
  return { ...box, x: box.x + index * (width + gap), width };
}

function listCorners(box: Box): Point[] {
  return [box.x, getRight(box)].flatMap((x) => [box.y, getBottom(box)].map((y) => ({ x, y })));
}

function getBoundingBox(points: readonly Point[]): Box {
  const xs = points.map(({ x }) => x);
  const ys = points.map(({ y }) => y);
  const [x, y] = [Math.min(...xs), Math.min(...ys)];
  return { x, y, width: Math.max(...xs) - x, height: Math.max(...ys) - y };
}

export function mergeBoxes(boxes: readonly Box[]): Box {
  return getBoundingBox(boxes.flatMap(listCorners));
}

/** Returns anchor `name` of `graphic`, or its default anchor when it has no such anchor. */
export function getAnchor(graphic: Graphic, name = 'default'): Point {
  return graphic.anchors[name] ?? graphic.anchors.default ?? getCentre(graphic.bounds);
}

type Matrix = [a: number, b: number, c: number, d: number, e: number, f: number];

function transformGraphic<Subject extends Graphic>(graphic: Subject, matrix: Matrix): Subject {
  const [a, b, c, d, e, f] = matrix;
  const mapPoint = ({ x, y }: Point): Point => ({ x: a * x + c * y + e, y: b * x + d * y + f });
  const transform = formatNumbers`matrix(${a} ${b} ${c} ${d} ${e} ${f})`;
  return {
    ...graphic,
    markup: createElement('g', { transform }, graphic.markup),
    bounds: getBoundingBox(listCorners(graphic.bounds).map(mapPoint)),
    anchors: Object.fromEntries(
      Object.entries(graphic.anchors).map(([name, point]) => [name, mapPoint(point)]),
    ),
  };
}

export function flipGraphic<Subject extends Graphic>(graphic: Subject): Subject {
  return transformGraphic(graphic, [-1, 0, 0, 1, 2 * getCentre(graphic.bounds).x, 0]);
}

/** Rotates `graphic` clockwise about the origin. */
export function rotateGraphic<Subject extends Graphic>(graphic: Subject, degrees: number): Subject {
  const radians = (degrees * Math.PI) / 180;
  const [cos, sin] = [Math.cos(radians), Math.sin(radians)];
  return transformGraphic(graphic, [cos, sin, -sin, cos, 0, 0]);
}

/** Scales `graphic` by `scale` and translates its point `source` to `target`. */
export function moveGraphic<Subject extends Graphic>(
  graphic: Subject,
  source: Point,
  target: Point,
  scale: number,
): Subject {
  const [x, y] = [target.x - source.x * scale, target.y - source.y * scale];
  return transformGraphic(graphic, [scale, 0, 0, scale, x, y]);
}

/** Scales `graphic` to fit `box`, centred unless `alignsToBottom`. */
export function fitGraphic<Subject extends Graphic>(
  graphic: Subject,
  box: Box,
  alignsToBottom = graphic.isCropped,
): Subject {
  const { bounds } = graphic;
  const scale = Math.min(box.width / bounds.width, box.height / bounds.height);
  const target = getCentre(box);
  if (alignsToBottom) target.y = getBottom(box) - (bounds.height * scale) / 2;
  return moveGraphic(graphic, getCentre(bounds), target, scale);
}

export function getLongSide(box: Box): number {
  return Math.max(box.width, box.height);
}
