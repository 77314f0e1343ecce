import { getPolarPoint } from '../geometry';
import type { Point } from '../graphic';
import { createElement, formatNumbers } from '../svg/markup';
import { drawCircle } from '../svg/shapes';
import type { Tone } from './colours';
import { getBearing, interpolatePoints } from './frame';

/** A cross-section of a limb. */
export interface Section extends Point {
  radius: number;
}

const SHADE_INSET = 1.7;
const SHADE_OFFSET = { x: -0.7, y: -0.9 };

export function interpolateSections(start: Section, end: Section, ratio: number): Section {
  const radius = start.radius + (end.radius - start.radius) * ratio;
  return { ...interpolatePoints(start, end, ratio), radius };
}

function drawSegment(start: Section, end: Section, fill: string): string {
  const normal = getBearing(start, end) + 90;
  const corners = [
    getPolarPoint(start, start.radius, normal),
    getPolarPoint(end, end.radius, normal),
    getPolarPoint(end, -end.radius, normal),
    getPolarPoint(start, -start.radius, normal),
  ];
  const d = `M${corners.map(({ x, y }) => formatNumbers`${x} ${y}`).join('L')}Z`;
  return drawCircle(start, start.radius, fill) + createElement('path', { d, fill });
}

function drawSegments(sections: readonly Section[], fill: string): string {
  return sections
    .map((start, index) => {
      const end = sections[index + 1];
      return end ? drawSegment(start, end, fill) : '';
    })
    .join('');
}

/**
 * Draws a tapered, shaded limb through `sections`, with round joints and a flat end.
 * The first section has no shade band, so that it merges with the torso.
 */
export function drawLimb(sections: readonly Section[], tone: Tone): string {
  const litSections = sections.map((section, index) =>
    index === 0
      ? { ...section, radius: section.radius + 0.3 }
      : {
          x: section.x + SHADE_OFFSET.x,
          y: section.y + SHADE_OFFSET.y,
          radius: section.radius - SHADE_INSET,
        },
  );
  return drawSegments(sections, tone.shade) + drawSegments(litSections, tone.base);
}
