import type { Element } from '@xmldom/xmldom';
import { getShadeColour, INK, WHITE } from '../palette';
import {
  getAttributes,
  getInheritedAttribute,
  getNumberAttribute,
  listDescendants,
  parseElement,
  replaceElement,
} from './dom';
import { createElement, formatNumbers, MASK_REGION } from './markup';
import { measureShape } from './shapeSize';
import { measureTextWidth, outlineText } from './text';

const SHADE_BAND = { sizeRatio: 0.085, minWidth: 2, maxWidth: 7 };
const TEXT_ANCHOR_RATIOS: Record<string, number> = { middle: 0.5, end: 1 };

/** Rewrites colours as upper-case `#RRGGBB`, and removes comments and namespaces. */
function normalizeSource(source: string): string {
  return source
    .replace(/<!--.*?-->|\sxmlns(:xlink)?="[^"]*"|xlink:/gs, '')
    .replace(/(?<=(?:fill|stroke)=")(?:white|#[0-9a-f]{3,6})(?=")/gi, (colour) => {
      if (colour === 'white') return WHITE;
      return (colour.length === 4 ? colour.replace(/\w/g, '$&$&') : colour).toUpperCase();
    });
}

/** Paints the shape in its shade colour, then in its fill colour offset up and left and clipped. */
function createShadedShape(element: Element, clipId: string): string {
  const { id, transform, opacity, mask, ...attributes } = getAttributes(element);
  const { 'data-anchor': anchor, 'clip-path': clipPath, ...geometry } = attributes;
  const fill = getInheritedAttribute(element, 'fill');
  const bounds = measureShape(element);
  if (!bounds || !fill?.startsWith('#')) {
    throw new Error(
      `class="shaded" requires a shape with a hex fill; got <${element.tagName} fill="${fill}">.`,
    );
  }
  const stroke = getInheritedAttribute(element, 'stroke') ?? 'none';
  const includesStroke = stroke === fill;
  const paintShape = (colour: string, overrides: Record<string, string> = {}): string =>
    createElement(element.tagName, {
      ...geometry,
      class: undefined,
      fill: colour,
      stroke: includesStroke ? colour : 'none',
      ...overrides,
    });

  const { sizeRatio, minWidth, maxWidth } = SHADE_BAND;
  const shortSide = Math.min(bounds.width, bounds.height);
  const bandWidth = Math.min(maxWidth, Math.max(minWidth, shortSide * sizeRatio));
  const litShape = paintShape(fill, {
    transform: formatNumbers`translate(${-0.8 * bandWidth} ${-bandWidth})`,
  });
  // A clipPath ignores strokes, so a shape that is stroked in its fill colour needs a mask.
  const [clipTag, clipAttribute] = includesStroke ? ['mask', 'mask'] : ['clipPath', 'clip-path'];
  const layers = [
    createElement(clipTag, { id: clipId, ...(includesStroke && MASK_REGION) }, paintShape('white')),
    paintShape(getShadeColour(fill)),
    createElement('g', { [clipAttribute]: `url(#${clipId})` }, litShape),
    includesStroke || stroke === 'none' ? '' : paintShape('none', { stroke }),
  ];
  return createElement(
    'g',
    { id, transform, opacity, mask, 'data-anchor': anchor, 'clip-path': clipPath },
    layers.join(''),
  );
}

function createOutlinedText(element: Element): string {
  const text = (element.textContent ?? '').trim();
  const fontSize = parseFloat(getInheritedAttribute(element, 'font-size') ?? '16');
  const anchorRatio = TEXT_ANCHOR_RATIOS[getInheritedAttribute(element, 'text-anchor') ?? ''] ?? 0;
  const origin = {
    x: getNumberAttribute(element, 'x') - anchorRatio * measureTextWidth(text, fontSize),
    y: getNumberAttribute(element, 'y'),
  };
  const { transform, opacity } = getAttributes(element);
  const fill = getInheritedAttribute(element, 'fill') ?? INK;
  return createElement('path', {
    d: outlineText(text, origin, fontSize),
    fill,
    transform,
    opacity,
  });
}

/** Parses `source`, expands `class="shaded"` shapes and converts `<text>` to paths. */
export function preprocessSvg(source: string): Element {
  const root = parseElement(normalizeSource(source));
  listDescendants(root).forEach((element, index) => {
    if (element.tagName === 'text') {
      replaceElement(element, createOutlinedText(element));
    } else if (element.getAttribute('class') === 'shaded') {
      replaceElement(element, createShadedShape(element, `shade${index}`));
    }
  });
  return root;
}
