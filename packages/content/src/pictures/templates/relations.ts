import { loadArtFile } from '../artFiles';
import {
  CARD,
  createBox,
  fitGraphic,
  getAnchor,
  getCentre,
  getColumn,
  getPolarPoint,
} from '../geometry';
import type { Point } from '../graphic';
import { placeInDisc, placeItem } from '../items/placement';
import { defineChoice, defineInteger } from '../options';
import { COLOURS, INK, WHITE } from '../palette';
import {
  drawArrow,
  drawCircle,
  drawLine,
  drawRect,
  drawRing,
  drawText,
  sampleArc,
} from '../svg/shapes';
import { assertItemNumber, drawBadge, SIDE_SUBJECT_BOX } from './layoutHelpers';
import { defineTemplate } from './template';

export const change = defineTemplate({
  itemNames: ['before', 'after', 'agent?'],
  options: {},
  examples: ['change liver+inflamed liver pill', 'change patient(face=sad) patient(face=happy)'],
  isSamePerson: true,
  render: ([before, after, agent]) => [
    placeItem(before, createBox(6, 62, 148, 164)),
    placeItem(after, createBox(166, 62, 148, 164)),
    drawArrow(
      agent
        ? sampleArc({ x: 160, y: 170 }, 140, -33, 35)
        : sampleArc({ x: 160, y: 110 }, 84, -42, 44),
      COLOURS.blue.base,
      8,
    ),
    placeInDisc(agent, { x: 158, y: 44 }, 38),
  ],
});

export const cause = defineTemplate({
  itemNames: ['cause', 'effect'],
  options: { link: defineChoice({ causes: '', prevents: 'blocked', maybe: 'question' }) },
  examples: ['cause cigarette lungs+inflamed', 'cause microbe patient link=prevents'],
  render: ([source, effect], { link }) => [
    placeInDisc(source, { x: 62, y: 80 }, 56),
    placeItem(effect, createBox(140, 22, 174, 200)),
    drawArrow(sampleArc({ x: 122, y: 124 }, 66, 250, 168), COLOURS.red.base, 9),
    link && drawBadge(link, { x: 82, y: 174 }, 46),
  ],
});

export const choice = defineTemplate({
  itemNames: ['subject', 'alternative', 'alternative', 'alternative?'],
  options: { pick: defineInteger(0, 3) },
  examples: ['choice patient pill scalpel pick=1', 'choice doctor heart lungs stomach'],
  render: ([subject, ...alternatives], { pick }) => {
    assertItemNumber('pick', pick, alternatives.length);
    const spacing = 228 / alternatives.length;
    const radius = spacing / 2 - 4;
    return [
      placeItem(subject, { ...SIDE_SUBJECT_BOX, width: 146 }),
      ...alternatives.flatMap((alternative, index) => {
        const offset = (index - (alternatives.length - 1) / 2) * spacing;
        const centre = { x: 256, y: 120 + offset };
        const isPicked = index + 1 === pick;
        const unpickedColour = pick === 0 ? COLOURS.blue.base : COLOURS.steel.shade;
        const arrowPoints = [
          { x: 156, y: 120 + offset * 0.3 },
          { x: 248 - radius, y: 120 + offset * 0.75 },
        ];
        return [
          drawArrow(arrowPoints, isPicked ? COLOURS.green.shade : unpickedColour),
          isPicked ? drawRing(centre, radius, COLOURS.green.base, 10) : '',
          placeInDisc(alternative, centre, radius),
        ];
      }),
    ];
  },
});

export const balance = defineTemplate({
  itemNames: ['left', 'right'],
  options: { heavier: defineChoice({ neither: 0, left: -13, right: 13 }) },
  examples: ['balance thumbs-up thumbs-down heavier=left'],
  render: (items, { heavier: tiltDegrees }) => {
    const stand = loadArtFile('component', 'balance-stand');
    const pivot = getAnchor(stand);
    return [
      stand.markup,
      ...items.flatMap((item, index) => {
        const end = getPolarPoint(pivot, 90, tiltDegrees + (index === 0 ? -90 : 90));
        const panY = end.y - 22;
        const itemBox = createBox(end.x - 58, panY - 118, 116, 116);
        return [
          drawLine([pivot, end, { x: end.x, y: panY }], INK, 8),
          fitGraphic(item, itemBox, true).markup,
          drawRect(createBox(end.x - 60, panY - 4, 120, 11), COLOURS.amber.shade, 5.5),
        ];
      }),
      drawCircle(pivot, 10, COLOURS.amber.base),
    ];
  },
});

export const cycle = defineTemplate({
  itemNames: ['stage', 'stage?', 'stage?', 'stage?'],
  options: {},
  examples: [
    'cycle pill',
    'cycle patient(face=happy) patient(face=sad)',
    'cycle egg bug butterfly',
  ],
  isSamePerson: true,
  render: (items) => {
    const centre = getCentre(CARD);
    if (items.length === 1) {
      const arrows = [15, 195].map((start) =>
        drawArrow(sampleArc(centre, 98, start, start + 158), COLOURS.blue.base, 10),
      );
      return [placeInDisc(items[0], centre, 80), ...arrows];
    }
    const isPair = items.length === 2;
    const stepDegrees = 360 / items.length;
    const [discRadius, gapDegrees] = isPair ? [66, 48] : [48, 33];
    const horizontalStretch = isPair ? 1 : 1.22;
    const ringCentre = { x: centre.x, y: items.length === 3 ? 98 : centre.y };
    const stretchPoint = ({ x, y }: Point): Point => ({
      x: centre.x + (x - centre.x) * horizontalStretch,
      y,
    });
    return items.flatMap((item, index) => {
      const degrees = (index - 0.5) * stepDegrees;
      return [
        drawArrow(
          sampleArc(ringCentre, 86, degrees + gapDegrees, degrees + stepDegrees - gapDegrees).map(
            stretchPoint,
          ),
        ),
        placeInDisc(
          item,
          stretchPoint(getPolarPoint(ringCentre, 86, degrees)),
          items.length === 4 ? 44 : discRadius,
        ),
      ];
    });
  },
});

export const steps = defineTemplate({
  itemNames: ['step', 'step', 'step?', 'step?'],
  options: { slope: defineChoice({ up: 1, down: -1, flat: 0 }), pick: defineInteger(0, 4) },
  examples: ['steps pill syringe scalpel pick=1'],
  isSamePerson: true,
  render: (items, { slope, pick }) => {
    assertItemNumber('pick', pick, items.length);
    return items.flatMap((item, index) => {
      const top = 158 - slope * (index / (items.length - 1) - 0.5) * 76;
      const step = getColumn(createBox(8, top, 304, 260 - top), index, items.length, 5);
      const unpickedColour = pick === 0 ? COLOURS.blue.base : COLOURS.steel.shade;
      return [
        drawRect(step, index + 1 === pick ? COLOURS.green.shade : unpickedColour, 12),
        drawText(String(index + 1), { x: getCentre(step).x, y: top + 23 }, 30, WHITE),
        fitGraphic(item, createBox(step.x, top - 110, step.width, item.isFigure ? 110 : 106), true)
          .markup,
      ];
    });
  },
});

export const drug = defineTemplate({
  itemNames: ['medicine', 'target'],
  options: {
    effect: defineChoice({
      treats: '',
      blocks: 'blocked',
      lowers: 'down',
      raises: 'up',
      protects: 'shield',
      heals: 'tick',
      harms: 'warning',
    }),
  },
  examples: ['drug pill microbe+prohibited', 'drug tablet heart effect=lowers'],
  render: ([medicine, target], { effect }) => [
    placeInDisc(target, { x: 220, y: 128 }, 92),
    placeItem(medicine, createBox(8, 92, 114, 122)),
    drawArrow(sampleArc({ x: 124, y: 122 }, 72, -58, 14), COLOURS.blue.base, 8),
    effect && drawCircle({ x: 276, y: 46 }, 39, WHITE) + drawBadge(effect, { x: 276, y: 46 }, 62),
  ],
});
