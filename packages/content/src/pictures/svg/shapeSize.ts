import type { Element } from '@xmldom/xmldom';
import { svgPathBbox } from 'svg-path-bbox';
import { createBox, createCentredBox } from '../geometry';
import type { Box } from '../graphic';
import { memoize } from '../memoize';
import { getNumberAttribute } from './dom';

export function getPathBounds(pathData: string): Box {
  const [left, top, right, bottom] = svgPathBbox(pathData);
  return createBox(left, top, right - left, bottom - top);
}

const measurePath = memoize(getPathBounds);

/** Returns the untransformed bounding box of a shape element; undefined for other elements. */
export function measureShape(element: Element): Box | undefined {
  const getNumber = (name: string): number => getNumberAttribute(element, name);
  const centre = { x: getNumber('cx'), y: getNumber('cy') };
  switch (element.tagName) {
    case 'rect':
      return createBox(getNumber('x'), getNumber('y'), getNumber('width'), getNumber('height'));
    case 'circle':
      return createCentredBox(centre, 2 * getNumber('r'));
    case 'ellipse':
      return createCentredBox(centre, 2 * getNumber('rx'), 2 * getNumber('ry'));
    case 'polygon':
      return measurePath(`M${element.getAttribute('points')}`);
    case 'path':
      return measurePath(element.getAttribute('d') ?? '');
    default:
      return undefined;
  }
}
