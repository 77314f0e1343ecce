import { getArtPaths, listArtNames, loadArtFile, type ArtFile } from '../artFiles';
import { FIGURE_OPTION_VALUES, FIGURE_ROLES, renderFigure } from '../figure';
import { flipGraphic, getAnchor, rotateGraphic } from '../geometry';
import type { Graphic } from '../graphic';
import { assertKnownName, createUnknownNameError, getByName } from '../nameLookup';
import { assertKnownOptions, filterOptions, parseOptionValues } from '../options';
import { mixColours, replaceColours, replaceSkinTone, SKIN_TONES, type SkinTone } from '../palette';
import type { ItemSpec } from '../parseSpec';
import { createSeed, selectBySeed } from '../seed';
import { createElement } from '../svg/markup';
import { preprocessSvg } from '../svg/preprocess';
import type { Item } from './item';
import { ITEM_OPTIONS, padItem, repeatItem } from './itemOptions';
import { LABEL_NAME, LABEL_OPTIONS, renderLabel } from './label';
import { applyModifiers, getModifierPlacement } from './modifiers';
import { addPartRing, measurePart, muteColour, recolourPart } from './parts';
import { listPropNames, loadProp } from './props';

const TINT_RATIO = 0.6;

/** Values that a spec leaves unspecified. */
export interface Variation {
  /** Determines the appearance of a figure. */
  seed: number;
  /** Key of `SKIN_TONES`, for drawings and props. */
  skinToneName: string;
}

/** A graphic and the long side of its selected part, which is 0 for a location. */
type BaseGraphic = Graphic & { partSize?: number };

export function createVariation(key: string): Variation {
  return {
    seed: createSeed(key),
    skinToneName: selectBySeed(Object.keys(SKIN_TONES), createSeed(`${key}/skin`)),
  };
}

export function isFigureSpec(spec: ItemSpec): boolean {
  return FIGURE_ROLES.includes(spec.name);
}

export function listPartNames(graphic: Graphic): string[] {
  return Object.keys(graphic.anchors).filter((name) => name !== 'default');
}

function assertItemOptions(spec: ItemSpec, specificNames: readonly string[]): void {
  assertKnownOptions(spec.name, spec.options, [...specificNames, ...Object.keys(ITEM_OPTIONS)]);
}

function applyTint(colour: string, tint: string | undefined): string {
  return tint ? mixColours(colour, tint, TINT_RATIO) : colour;
}

function loadDrawingOrProp(name: string, skinToneName: string): ArtFile {
  if (Object.hasOwn(getArtPaths('drawing'), name)) return loadArtFile('drawing', name);
  if (listPropNames().includes(name)) return loadProp(name, skinToneName);
  throw createUnknownNameError('drawing', name, listItemNames());
}

export function listItemNames(): string[] {
  return [...listArtNames('drawing'), ...FIGURE_ROLES, ...listPropNames()];
}

function renderDrawing(spec: ItemSpec, variation: Variation, tint?: string): BaseGraphic {
  assertItemOptions(spec, ['skin']);
  const skinToneName = spec.options.skin ?? variation.skinToneName;
  const skinTone = getByName<SkinTone>('skin value', skinToneName, SKIN_TONES);
  const drawing = loadDrawingOrProp(spec.name, skinToneName);
  const part = spec.part ? drawing.parts[spec.part] : undefined;
  const partSize = measurePart(part);
  const mapSelected = (colour: string) => applyTint(replaceSkinTone(colour, skinTone), tint);
  const mapUnselected = (colour: string) => muteColour(replaceSkinTone(colour, skinTone));
  const markup =
    part && partSize > 0
      ? recolourPart(drawing, part, mapSelected, mapUnselected)
      : replaceColours(drawing.markup, mapSelected);
  return { markup, bounds: drawing.bounds, anchors: drawing.anchors, partSize };
}

function renderBaseGraphic(spec: ItemSpec, variation: Variation, tint?: string): BaseGraphic {
  if (isFigureSpec(spec)) {
    assertItemOptions(spec, Object.keys(FIGURE_OPTION_VALUES));
    const options = filterOptions(spec.options, (name) => !(name in ITEM_OPTIONS));
    const figure = renderFigure(
      spec.name,
      { skin: variation.skinToneName, ...options },
      variation.seed,
    );
    const markup = String(preprocessSvg(createElement('g', {}, figure.markup)));
    return { ...figure, markup: replaceColours(markup, (colour) => applyTint(colour, tint)) };
  }
  if (spec.name === LABEL_NAME && 'text' in spec.options) {
    assertItemOptions(spec, Object.keys(LABEL_OPTIONS));
    const { text, colour } = parseOptionValues(LABEL_OPTIONS, spec.options);
    return renderLabel(text, applyTint(colour, tint));
  }
  return renderDrawing(spec, variation, tint);
}

export function renderItem(spec: ItemSpec, variation: Variation): Item {
  const { flip, rotate, count, size, tint } = parseOptionValues(ITEM_OPTIONS, spec.options);
  const { partSize = 0, ...graphic } = renderBaseGraphic(spec, variation, tint);
  for (const { part } of [spec, ...spec.modifiers]) {
    if (part) assertKnownName(`${spec.name} part`, part, listPartNames(graphic));
  }

  let item: Item = {
    ...graphic,
    anchors: { ...graphic.anchors, default: getAnchor(graphic, spec.part) },
    isFigure: isFigureSpec(spec),
    hasSelectedPart: spec.part !== undefined,
  };
  const isPartMarked = spec.modifiers.some(
    ({ name, part }) => !part && getModifierPlacement(name) === 'anchor',
  );
  if (spec.part && !isPartMarked) item = addPartRing(item, partSize);
  if (flip) item = flipGraphic(item);
  if (rotate !== 0) item = rotateGraphic(item, rotate);
  item = applyModifiers(repeatItem(item, count), spec, (argument) =>
    renderItem(argument, { ...variation, seed: createSeed(`${variation.seed}/argument`) }),
  );
  return padItem(item, size);
}
