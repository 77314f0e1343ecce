import { SaxesParser, type SaxesTagPlain } from 'saxes';
import svgpath from 'svgpath';
import { getBottom, insetBox, mergeBoxes } from '../geometry';
import type { Box } from '../graphic';
import { memoize } from '../memoize';
import { getPathBounds } from '../svg/shapeSize';

function getPathData({ name: tagName, attributes }: SaxesTagPlain): string | undefined {
  const getNumber = (name: string): number => parseFloat(attributes[name] ?? '0');
  if (tagName === 'rect') {
    const width = getNumber('width');
    return `M${getNumber('x')} ${getNumber('y')}h${width}v${getNumber('height')}h${-width}Z`;
  }
  if (tagName === 'circle' || tagName === 'ellipse') {
    const [rx, ry] = [getNumber('r') || getNumber('rx'), getNumber('r') || getNumber('ry')];
    const arc = `a${rx} ${ry} 0 0 0`;
    return `M${getNumber('cx') - rx} ${getNumber('cy')}${arc} ${2 * rx} 0${arc} ${-2 * rx} 0`;
  }
  return attributes.d;
}

const measureTransformedPath = memoize((pathData: string, transform: string) =>
  getPathBounds(svgpath(pathData).unarc().transform(transform).toString()),
);

/**
 * Returns the bounding box of the shapes of `markup`, including strokes, above y = `maxY`.
 * It runs for every figure, so it uses a streaming parser instead of building a DOM.
 */
export function measureMarkup(markup: string, maxY: number): Box {
  const boxes: Box[] = [];
  const transformStack: string[] = [];
  const parser = new SaxesParser({ fragment: true, xmlns: false });
  parser.on('opentag', (tag) => {
    const { transform = '', 'stroke-width': strokeWidth = '0' } = tag.attributes;
    transformStack.push(transform);
    const pathData = getPathData(tag);
    if (!pathData) return;
    const box = measureTransformedPath(pathData, transformStack.join(' '));
    if (box.y < maxY) boxes.push(insetBox(box, -parseFloat(strokeWidth) / 2));
  });
  parser.on('closetag', () => transformStack.pop());
  parser.write(markup).close();
  const bounds = mergeBoxes(boxes);
  return { ...bounds, height: Math.min(getBottom(bounds), maxY) - bounds.y };
}
