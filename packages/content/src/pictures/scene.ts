import type { Element } from '@xmldom/xmldom';
import type { ArtFile } from './artFiles';
import { CARD, createBox, fitGraphic, getBottom } from './geometry';
import { createVariation, renderItem } from './items/renderItem';
import { parseItem } from './parseSpec';
import { getAttributes, listDescendants } from './svg/dom';
import { createElement, prefixIds } from './svg/markup';
import { measureShape } from './svg/shapeSize';
import { clipMarkup, drawRect } from './svg/shapes';

function renderPlaceholder(placeholder: Element, index: number, termId: string): string {
  const {
    'data-item': itemText = '',
    'data-person': personKey = index,
    transform,
    opacity,
  } = getAttributes(placeholder);
  const box = measureShape(placeholder);
  if (!box?.width || !box.height) {
    throw new Error(`Scene placeholder "${itemText}" requires a non-zero width and height.`);
  }
  const item = fitGraphic(
    renderItem(parseItem(itemText), createVariation(`${termId}/${personKey}`)),
    box,
  );
  const aboveCropLine = createBox(
    -CARD.width,
    -CARD.height,
    3 * CARD.width,
    CARD.height + getBottom(box),
  );
  const markup = item.isCropped
    ? clipMarkup(item.markup, drawRect(aboveCropLine, 'white'))
    : item.markup;
  return createElement('g', { transform, opacity }, prefixIds(markup, `item${index}-`));
}

/** Returns the markup of `scene` with each `data-item` placeholder replaced by its item. */
export function renderScene(scene: ArtFile, termId: string): string {
  return listDescendants(scene.root)
    .filter((element) => element.hasAttribute('data-item'))
    .reduce(
      (markup, placeholder, index) =>
        markup.replace(String(placeholder), () => renderPlaceholder(placeholder, index, termId)),
      scene.markup,
    );
}
