import type { Element } from '@xmldom/xmldom';
import { svgPathBbox } from 'svg-path-bbox';
import svgpath from 'svgpath';
import { createBox, getBottom, insetBox, mergeBoxes } from '../geometry';
import type { Box } from '../graphic';
import { getNumberAttribute, listDescendants, parseElement } from '../svg/dom';

function getPathData(element: Element): string | null {
  const getNumber = (name: string) => getNumberAttribute(element, name);
  if (element.tagName === 'rect') {
    const width = getNumber('width');
    return `M${getNumber('x')} ${getNumber('y')}h${width}v${getNumber('height')}h${-width}Z`;
  }
  if (element.tagName === 'circle' || element.tagName === 'ellipse') {
    const [rx, ry] = [getNumber('r') || getNumber('rx'), getNumber('r') || getNumber('ry')];
    const arc = `a${rx} ${ry} 0 0 0`;
    return `M${getNumber('cx') - rx} ${getNumber('cy')}${arc} ${2 * rx} 0${arc} ${-2 * rx} 0`;
  }
  return element.getAttribute('d');
}

function getCumulativeTransform(element: Element | null): string {
  if (!element) return '';
  return `${getCumulativeTransform(element.parentElement)} ${element.getAttribute('transform') ?? ''}`;
}

// Figures share most of their shapes, and measuring them dominates the time to compose a picture.
const boxesByShape = new Map<string, Box>();

function measurePath(pathData: string, transform: string): Box {
  const key = `${transform}/${pathData}`;
  let box = boxesByShape.get(key);
  if (!box) {
    const path = svgpath(pathData).unarc().transform(transform);
    const [left, top, right, bottom] = svgPathBbox(path.toString());
    box = createBox(left, top, right - left, bottom - top);
    boxesByShape.set(key, box);
  }
  return box;
}

/** Returns the bounding box of the shapes of `markup`, including strokes, above y = `maxY`. */
export function measureMarkup(markup: string, maxY = Infinity): Box {
  const boxes = listDescendants(parseElement(`<g>${markup}</g>`)).flatMap((element) => {
    const pathData = getPathData(element);
    if (!pathData) return [];
    const box = measurePath(pathData, getCumulativeTransform(element));
    return box.y < maxY ? [insetBox(box, -getNumberAttribute(element, 'stroke-width') / 2)] : [];
  });
  const bounds = mergeBoxes(boxes);
  return { ...bounds, height: Math.min(getBottom(bounds), maxY) - bounds.y };
}
