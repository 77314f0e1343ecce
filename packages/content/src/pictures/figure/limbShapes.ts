import { getBearing, getPolarPoint } from '../geometry';
import type { Point } from '../graphic';
import type { Tone } from '../palette';
import { createElement } from '../svg/markup';
import { drawCircle, formatPathData } from '../svg/shapes';
import { interpolatePoints } from './frame';

/** A cross-section of a limb. */
export interface Section extends Point {
  radius: number;
}

const SHADE_INSET = 1.9;
const SHADE_OFFSET = { x: -0.6, y: -0.8 };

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
  return createElement('path', { d: `${formatPathData(corners)}Z`, fill });
}

function drawSegments(sections: readonly Section[], fill: string): string {
  return sections
    .map((start, index) => {
      const end = sections[index + 1];
      return end ? drawCircle(start, start.radius, fill) + drawSegment(start, end, fill) : '';
    })
    .join('');
}

function getLitSection({ x, y, radius }: Section): Section {
  return { x: x + SHADE_OFFSET.x, y: y + SHADE_OFFSET.y, radius: radius - SHADE_INSET };
}

/** Draws one shaded segment with flat ends, to continue a shape that is already drawn. */
export function drawDistalSegment(start: Section, end: Section, tone: Tone): string {
  // The lit segment starts earlier than the shaded one, so that no seam shows at the joint.
  const litStart = getLitSection(interpolateSections(start, end, -0.04));
  return drawSegment(start, end, tone.shade) + drawSegment(litStart, getLitSection(end), tone.base);
}

/**
 * Draws a tapered, shaded limb through `sections`, with round joints and a flat end.
 * The first section has no shade band, so that it merges with the torso.
 */
export function drawLimb(sections: readonly Section[], tone: Tone): string {
  const litSections = sections.map((section, index) =>
    index === 0 ? { ...section, radius: section.radius + 0.3 } : getLitSection(section),
  );
  return drawSegments(sections, tone.shade) + drawSegments(litSections, tone.base);
}
