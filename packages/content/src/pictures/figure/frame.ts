import type { Point } from '../graphic';
import { createElement, formatNumbers } from '../svg/markup';

/** A local coordinate system: scaled, then rotated clockwise, then translated to `origin`. */
export interface Frame {
  origin: Point;
  degrees: number;
  scaleX: number;
  scaleY: number;
}

export function createFrame(origin: Point, degrees = 0, scaleX = 1, scaleY = 1): Frame {
  return { origin, degrees, scaleX, scaleY };
}

export function transformPoint({ origin, degrees, scaleX, scaleY }: Frame, point: Point): Point {
  const radians = (degrees * Math.PI) / 180;
  const [x, y] = [point.x * scaleX, point.y * scaleY];
  return {
    x: origin.x + x * Math.cos(radians) - y * Math.sin(radians),
    y: origin.y + x * Math.sin(radians) + y * Math.cos(radians),
  };
}

export function transformMarkup(
  { origin, degrees, scaleX, scaleY }: Frame,
  markup: string,
): string {
  const transform = formatNumbers`translate(${origin.x} ${origin.y}) rotate(${degrees}) scale(${scaleX} ${scaleY})`;
  return markup && createElement('g', { transform }, markup);
}

export function mirrorPoint({ x, y }: Point): Point {
  return { x: -x, y };
}

export function interpolatePoints(start: Point, end: Point, ratio: number): Point {
  return { x: start.x + (end.x - start.x) * ratio, y: start.y + (end.y - start.y) * ratio };
}
