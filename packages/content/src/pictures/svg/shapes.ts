import { getBearing, getPolarPoint } from '../geometry';
import type { Box, Point } from '../graphic';
import { COLOURS, INK } from '../palette';
import { createElement, formatNumbers, joinLayers, type Attributes } from './markup';
import { measureTextWidth, outlineText } from './text';

const CAP_HEIGHT_RATIO = 0.727;

export function drawRect(box: Box, fill: string, cornerRadius = 0): string {
  return createElement('rect', { ...box, rx: cornerRadius, fill });
}

export function drawCircle(
  centre: Point,
  radius: number,
  fill: string,
  attributes: Attributes = {},
): string {
  return createElement('circle', { cx: centre.x, cy: centre.y, r: radius, fill, ...attributes });
}

export function drawRing(centre: Point, radius: number, stroke: string, width: number): string {
  return drawCircle(centre, radius, 'none', { stroke, 'stroke-width': width });
}

export function formatPathData(points: readonly Point[]): string {
  return `M${points.map(({ x, y }) => formatNumbers`${x} ${y}`).join('L')}`;
}

export function drawLine(
  points: readonly Point[],
  stroke: string,
  width: number,
  attributes: Attributes = {},
): string {
  return createElement('path', {
    d: formatPathData(points),
    fill: 'none',
    stroke,
    'stroke-width': width,
    'stroke-linecap': 'round',
    'stroke-linejoin': 'round',
    ...attributes,
  });
}

/** Draws a filled polygon with rounded corners. */
export function drawPolygon(
  points: readonly Point[],
  fill: string,
  attributes: Attributes = {},
): string {
  return drawLine([...points, ...points.slice(0, 1)], fill, 3, { fill, ...attributes });
}

/** Draws a polyline with an arrowhead whose tip is the last of `points`. */
export function drawArrow(
  points: readonly Point[],
  colour: string = COLOURS.blue.base,
  width = 7,
): string {
  const tip = points.at(-1);
  const headLength = width * 2.2;
  const shaft = points.filter(({ x, y }) => tip && Math.hypot(tip.x - x, tip.y - y) >= headLength);
  const shaftEnd = shaft.at(-1);
  if (!tip || !shaftEnd)
    throw new Error(`An arrow of width ${width} must be longer than its head.`);
  const degrees = getBearing(tip, shaftEnd);
  const corners = [-36, 36].map((offset) => getPolarPoint(tip, headLength, degrees + offset));
  return (
    drawLine([...shaft, getPolarPoint(tip, headLength * 0.7, degrees)], colour, width) +
    drawPolygon([tip, ...corners], colour)
  );
}

/** Returns points on a circular arc, with angles as in `getPolarPoint`. */
export function sampleArc(
  centre: Point,
  radius: number,
  startDegrees: number,
  endDegrees: number,
): Point[] {
  const segmentCount = 24;
  return Array.from({ length: segmentCount + 1 }, (_, index) =>
    getPolarPoint(
      centre,
      radius,
      startDegrees + ((endDegrees - startDegrees) * index) / segmentCount,
    ),
  );
}

/** Draws `text` centred on `centre`, reducing `fontSize` until it fits `maxWidth`. */
export function drawText(
  text: string,
  centre: Point,
  fontSize: number,
  fill: string = INK,
  maxWidth = Infinity,
): string {
  const size = Math.min(fontSize, maxWidth / measureTextWidth(text, 1));
  const origin = {
    x: centre.x - measureTextWidth(text, size) / 2,
    y: centre.y + (size * CAP_HEIGHT_RATIO) / 2,
  };
  return createElement('path', { d: outlineText(text, origin, size), fill });
}

export function clipMarkup(markup: string, clipShape: string): string {
  return (
    createElement('clipPath', { id: 'clip' }, clipShape) +
    createElement('g', { 'clip-path': 'url(#clip)' }, joinLayers([markup]))
  );
}
