import { listArtNames, loadArtFile } from '../artFiles';
import {
  createBox,
  createCentredBox,
  fitGraphic,
  getAnchor,
  getCentre,
  getLongSide,
} from '../geometry';
import { assertKnownName } from '../../nameLookup';
import { replaceColours, WHITE } from '../palette';
import type { ItemSpec, ModifierSpec } from '../parseSpec';
import { createElement, joinLayers } from '../svg/markup';
import { drawArrow, sampleArc } from '../svg/shapes';
import type { Item } from './item';
import {
  applyMark,
  extendBounds,
  getAnchoredScale,
  getBadgeBox,
  getMarkPlacement,
  type ModifierContext,
} from './marks';
import { placeInDisc } from './placement';

interface ComputedModifier {
  placement: string;
  hasArgument?: boolean;
  apply: (item: Item, context: ModifierContext, argument: Item) => Item;
}

/** Shows the item's silhouette, and the item itself moved to a dish. */
function applyRemoved(item: Item): Item {
  const silhouette = { ...item, markup: replaceColours(item.markup, () => WHITE) };
  const specimen = fitGraphic(item, createBox(150, 42, 132, 132));
  return {
    ...specimen,
    markup: joinLayers([
      fitGraphic(silhouette, createBox(0, 42, 120, 120)).markup,
      drawArrow(sampleArc({ x: 135, y: 92 }, 82, -44, 46)),
      specimen.markup,
      fitGraphic(loadArtFile('component', 'dish'), createBox(142, 154, 148, 46)).markup,
      fitGraphic(loadArtFile('component', 'blade'), createBox(6, 166, 110, 36)).markup,
    ]),
    bounds: createBox(0, 0, 290, 204),
    isCropped: false,
  };
}

/** Modifiers that transform the item or embed another. All others are files in marks/modifiers. */
const COMPUTED_MODIFIERS: Record<string, ComputedModifier> = {
  removed: { placement: 'cover', apply: applyRemoved },
  faded: {
    placement: 'cover',
    apply: (item) => ({ ...item, markup: createElement('g', { opacity: 0.35 }, item.markup) }),
  },
  with: {
    placement: 'badge',
    hasArgument: true,
    apply: (item, context, argument) => {
      const box = getBadgeBox(context, getLongSide(context.subject.bounds) * 0.5);
      const badge = placeInDisc(argument, getCentre(box), box.width / 2);
      return { ...item, markup: joinLayers([item.markup, badge]), bounds: extendBounds(item, box) };
    },
  },
  on: {
    placement: 'anchor',
    hasArgument: true,
    apply: (item, context, argument) => {
      const size = getLongSide(context.subject.bounds) * 0.5 * getAnchoredScale(context);
      const overlay = fitGraphic(
        argument,
        createCentredBox(getAnchor(context.subject, context.part), size),
      );
      return {
        ...item,
        markup: joinLayers([item.markup, overlay.markup]),
        bounds: extendBounds(item, overlay.bounds),
      };
    },
  },
};

export function listModifierNames(): string[] {
  return [...listArtNames('modifier'), ...Object.keys(COMPUTED_MODIFIERS)];
}

export function hasModifierArgument(name: string): boolean {
  return COMPUTED_MODIFIERS[name]?.hasArgument ?? false;
}

export function getModifierPlacement(name: string): string {
  assertKnownName('modifier', name, listModifierNames());
  return COMPUTED_MODIFIERS[name]?.placement ?? getMarkPlacement(name);
}

function assertModifierArgument({ name, argument }: ModifierSpec): void {
  if (hasModifierArgument(name) && !argument) {
    throw new Error(`Modifier "${name}" requires an item argument, such as +${name}(pill).`);
  }
  if (!hasModifierArgument(name) && argument) {
    throw new Error(`Modifier "${name}" takes no argument.`);
  }
}

export function applyModifiers(
  subject: Item,
  spec: ItemSpec,
  renderArgument: (argument: ItemSpec) => Item,
): Item {
  let item = subject;
  let badgeIndex = 0;
  for (const modifier of spec.modifiers) {
    const context = { subject, part: modifier.part, badgeIndex };
    if (getModifierPlacement(modifier.name) === 'badge') badgeIndex += 1;
    assertModifierArgument(modifier);
    const computed = COMPUTED_MODIFIERS[modifier.name];
    item = computed
      ? computed.apply(item, context, modifier.argument ? renderArgument(modifier.argument) : item)
      : applyMark(item, modifier.name, context);
  }
  return item;
}
