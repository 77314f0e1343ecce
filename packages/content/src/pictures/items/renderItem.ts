import { getArtPaths, listArtNames, loadArtFile, type ArtFile } from '../artFiles';
import { FIGURE_OPTION_VALUES, FIGURE_ROLES, renderFigure } from '../figure';
import { flipGraphic, getAnchor } from '../geometry';
import type { Graphic } from '../graphic';
import { memoize } from '../memoize';
import { assertKnownName, createUnknownNameError, getByName } from '../../nameLookup';
import { assertKnownOptions, filterOptions, parseOptionValues } from '../options';
import { mixColours, replaceColours, replaceTone, SKIN_TONES, type Tone } from '../palette';
import type { ItemSpec } from '../parseSpec';
import { createSeed, selectBySeed } from '../seed';
import { createElement } from '../svg/markup';
import { preprocessSvg } from '../svg/preprocess';
import type { Item } from './item';
import { arrangeCopies, ITEM_OPTIONS, padItem, rotateItem } from './itemOptions';
import { LABEL_NAME, LABEL_OPTIONS, renderLabel } from './label';
import { applyModifiers, getModifierPlacement } from './modifiers';
import { addPartRing, emphasizeColour, measurePart, muteColour, recolourPart } from './parts';
import { listPropNames, loadProp } from './props';

const TINT_RATIO = 0.6;

/** Values that a spec leaves unspecified. */
interface Variation {
  /** Determines the appearance of a figure. */
  seed: number;
  /** Key of `SKIN_TONES`, for drawings and props. */
  skinToneName: string;
}

/** A graphic and the long side of its selected part, which is 0 for a location. */
type BaseGraphic = Graphic & { partSize?: number; dominantColour?: string };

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

export const listItemNames = memoize(() => [
  ...listArtNames('drawing'),
  ...FIGURE_ROLES,
  ...listPropNames(),
]);

function renderDrawing(spec: ItemSpec, variation: Variation, tint?: string): BaseGraphic {
  assertItemOptions(spec, ['skin']);
  const skinToneName = spec.options.skin ?? variation.skinToneName;
  const skinTone = getByName<Tone>('skin value', skinToneName, SKIN_TONES);
  const drawing = loadDrawingOrProp(spec.name, skinToneName);
  const part = spec.part ? drawing.parts[spec.part] : undefined;
  const partSize = measurePart(part);
  const applySkinTone = (colour: string): string => replaceTone(colour, SKIN_TONES.light, skinTone);
  const mapColour = (colour: string): string => applyTint(applySkinTone(colour), tint);
  const markup =
    part && partSize > 0
      ? recolourPart(
          drawing,
          part,
          (colour) => mapColour(emphasizeColour(colour)),
          (colour) => muteColour(applySkinTone(colour)),
        )
      : replaceColours(drawing.markup, mapColour);
  const dominantColour = drawing.dominantColour && mapColour(drawing.dominantColour);
  return { markup, bounds: drawing.bounds, anchors: drawing.anchors, partSize, dominantColour };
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

/** Returns the body locations of an uncropped figure. */
export const listFigurePartNames = memoize(() =>
  listPartNames(renderFigure('patient', { crop: 'full' }, 0)),
);

function assertVisiblePart(itemName: string, part: string, graphic: Graphic): void {
  const partNames = listPartNames(graphic);
  if (graphic.isCropped && !partNames.includes(part) && listFigurePartNames().includes(part)) {
    throw new Error(
      `Part "${part}" is below the crop line of "${itemName}"; set crop=full or a pose.`,
    );
  }
  assertKnownName(`${itemName} part`, part, partNames);
}

/** Renders one copy of the item, without its modifiers. */
function renderCopy(spec: ItemSpec, variation: Variation): Item {
  const { flip, rotate, tint } = parseOptionValues(ITEM_OPTIONS, spec.options);
  const { partSize = 0, ...graphic } = renderBaseGraphic(spec, variation, tint);
  for (const { part } of [spec, ...spec.modifiers]) {
    if (part) assertVisiblePart(spec.name, part, graphic);
  }

  let item: Item = {
    ...graphic,
    anchors: { ...graphic.anchors, default: getAnchor(graphic, spec.part) },
    isFigure: isFigureSpec(spec),
    isMirrored: flip !== (spec.options.facing === 'left'),
    hasSelectedPart: spec.part !== undefined,
  };
  const isPartMarked = spec.modifiers.some(
    ({ name, part }) => !part && getModifierPlacement(name) === 'anchor',
  );
  if (spec.part && !isPartMarked) item = addPartRing(item, partSize);
  if (flip) item = flipGraphic(item);
  return rotate === 0 ? item : rotateItem(item, rotate);
}

export function renderItem(spec: ItemSpec, variation: Variation): Item {
  const { count, size } = parseOptionValues(ITEM_OPTIONS, spec.options);
  const otherCopies = Array.from({ length: count - 1 }, (_, index) =>
    renderCopy(
      spec,
      isFigureSpec(spec) ? createVariation(`${variation.seed}/${index}`) : variation,
    ),
  );
  const subject = arrangeCopies(renderCopy(spec, variation), otherCopies);
  const item = applyModifiers(subject, spec, (argument) =>
    renderItem(argument, { ...variation, seed: createSeed(`${variation.seed}/argument`) }),
  );
  return padItem(item, size);
}
