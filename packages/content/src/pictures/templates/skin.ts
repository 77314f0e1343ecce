import { loadArtFile } from '../artFiles';
import { createBox, getAnchor, moveGraphic } from '../geometry';
import type { Point } from '../graphic';
import { placeInDisc } from '../items/placement';
import { defineChoice } from '../options';
import { COLOURS, getShadeColour, INK, SKIN_TONES, WHITE } from '../palette';
import { createElement } from '../svg/markup';
import { clipMarkup, drawArrow, drawLine, drawRect } from '../svg/shapes';
import { defineTemplate } from './template';

/** Vertical distance from the skin surface to the tip of the syringe's own needle. */
const NEEDLE_OVERLAP = 14;

const section = loadArtFile('component', 'skin-layers');
const surface = getAnchor(section, 'surface');

function drawEllipse(centre: Point, rx: number, ry: number, fill: string): string {
  return createElement('ellipse', {
    cx: centre.x,
    cy: centre.y,
    rx,
    ry,
    fill,
    stroke: getShadeColour(fill),
    'stroke-width': 6,
  });
}

function drawCavity(halfWidth: number, depth: Point, fill: string): string {
  return clipMarkup(
    drawEllipse(surface, halfWidth, depth.y - surface.y, fill),
    drawRect(createBox(0, surface.y, 320, 240), WHITE),
  );
}

const LESIONS: Record<string, (depth: Point, fill: string) => string> = {
  none: () => '',
  crater: (depth, fill) => drawCavity(68, depth, fill),
  cut: (depth, fill) => drawCavity(13, depth, fill),
  bump: (_depth, fill) =>
    clipMarkup(
      drawEllipse(surface, 56, 44, fill),
      drawRect(createBox(0, 0, 320, surface.y + 6), WHITE),
    ),
  patch: (_depth, fill) => drawEllipse({ ...surface, y: surface.y + 2 }, 72, 9, fill),
  pocket: (depth, fill) => drawEllipse(depth, 46, 24, fill),
  needle: (depth) => {
    const needle = loadArtFile('modifier', 'needle');
    const halfDepth = (depth.y - surface.y) / 2;
    const tip = { x: depth.x - halfDepth, y: depth.y };
    const entry = { x: depth.x + halfDepth - NEEDLE_OVERLAP, y: surface.y + NEEDLE_OVERLAP };
    const syringe = { ...needle, markup: needle.markup.replace(String(needle.parts.surface), '') };
    return (
      drawEllipse(tip, 26, 12, COLOURS.gown.base) +
      moveGraphic(syringe, getAnchor(needle), entry, 1.1).markup +
      drawLine([tip, { x: entry.x + 21, y: entry.y - 21 }], INK, 3.5)
    );
  },
  arrow: (depth) => drawArrow([{ x: depth.x, y: 22 }, depth], COLOURS.blue.base, 13),
};

export const skin = defineTemplate({
  itemNames: ['inset?', 'inset?'],
  options: {
    lesion: defineChoice(LESIONS),
    depth: defineChoice(
      Object.fromEntries(
        ['dermis', 'epidermis', 'fat', 'muscle'].map((name) => [name, getAnchor(section, name)]),
      ),
    ),
    fill: defineChoice({
      red: COLOURS.red.base,
      pink: COLOURS.pink.shade,
      yellow: COLOURS.amber.highlight,
      green: COLOURS.green.highlight,
      clear: COLOURS.gown.highlight,
      purple: COLOURS.purple.base,
      brown: SKIN_TONES.dark.shade,
      black: INK,
    }),
  },
  examples: [
    'skin bed lesion=crater depth=fat',
    'skin lesion=needle depth=muscle',
    'skin fire lesion=bump fill=clear',
  ],
  render: (insets, { lesion, depth, fill }) => [
    section.markup,
    lesion(depth, fill),
    ...insets.map((item, index) => placeInDisc(item, { x: 50 + index * 220, y: 48 }, 43)),
  ],
});
