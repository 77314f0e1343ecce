import { loadArtFile } from '../artFiles';
import {
  CARD,
  createBox,
  createCentredBox,
  fitGraphic,
  getBottom,
  insetBox,
  moveGraphic,
} from '../geometry';
import type { Box, Point } from '../graphic';
import type { Item } from '../items/item';
import { placeItem } from '../items/placement';
import { defineChoice } from '../options';
import { COLOURS, WHITE } from '../palette';
import { drawCircle, drawPolygon, drawRect } from '../svg/shapes';
import { placeGrid, placeRow, STATUS_COLOURS } from './layoutHelpers';
import { defineTemplate } from './template';

const SPEAKER_BOX = createBox(4, 36, 156, 192);

/** Places an item in the lower left or right corner, with its head clear of the bubbles. */
function placeParticipant(item: Item | undefined, side: 'left' | 'right', top: number): string {
  if (!item) return '';
  const width = item.isCropped ? 156 : 184;
  const box = createBox(0, top, width, (item.isCropped ? CARD.height : CARD.height - 8) - top);
  const fitted = fitGraphic(item, item.isFigure ? box : { ...box, width: 124 }, true);
  const margin = Math.max(6, 60 - fitted.bounds.width / 2);
  const x = side === 'left' ? margin : CARD.width - margin - fitted.bounds.width;
  return moveGraphic(fitted, fitted.bounds, { x, y: fitted.bounds.y }, 1).markup;
}

function drawComponent(name: string, box: Box): string {
  return fitGraphic(loadArtFile('component', name), box).markup;
}

/** Draws a speech bubble whose tail runs from `tailX` on its lower edge to `tip`. */
function drawBubble(box: Box, tailX: number, tip: Point): string {
  const tailBase = [-13, 13].map((offset) => ({ x: tailX + offset, y: getBottom(box) - 6 }));
  return drawRect(box, WHITE, 22) + drawPolygon([...tailBase, tip], WHITE);
}

function drawConversation([speaker, listener, ...contents]: readonly Item[]): string[] {
  const bubble =
    contents.length > 1
      ? createCentredBox({ x: 160, y: 48 }, contents.length * 80 + 12, 84)
      : createBox(102, 6, 116, 104);
  const top = contents.length > 1 ? 88 : 72;
  return [
    placeParticipant(speaker, 'left', top),
    placeParticipant(listener, 'right', top),
    drawBubble(bubble, 138, { x: 116, y: getBottom(bubble) + 22 }),
    contents.length > 0
      ? placeRow(contents, insetBox(bubble, 8))
      : drawComponent('page-text', insetBox(bubble, 16)),
  ];
}

export const talk = defineTemplate({
  itemNames: ['speaker', 'listener', 'content?', 'content?', 'content?'],
  options: {},
  figureDefaults: [{ face: 'talk' }, { facing: 'left' }],
  examples: ['talk nurse doctor(face=worried) heart', 'talk doctor patient pill scalpel'],
  render: drawConversation,
});

export const phone = defineTemplate({
  itemNames: ['caller', 'receiver', 'content?', 'content?'],
  options: {},
  figureDefaults: [
    { face: 'talk', hand: 'phone' },
    { facing: 'left', hand: 'phone' },
  ],
  examples: ['phone nurse doctor heart+warning'],
  render: (items, _options, background) => [
    drawPolygon(
      [
        { x: 184, y: 0 },
        { x: 320, y: 0 },
        { x: 320, y: 240 },
        { x: 150, y: 240 },
      ],
      background.disc,
    ),
    ...drawConversation(items),
    drawComponent('handset', createCentredBox({ x: 160, y: 174 }, 62)),
  ],
});

export const dialogue = defineTemplate({
  itemNames: ['left', 'right', 'leftContent', 'rightContent'],
  options: {},
  figureDefaults: [{ face: 'talk' }, { face: 'talk', facing: 'left' }],
  examples: ['dialogue doctor nurse label(text=5_mg) label(text=5_mg)+tick'],
  render: ([left, right, leftContent, rightContent]) => {
    const [leftBubble, rightBubble] = [createBox(46, 6, 110, 82), createBox(164, 6, 110, 82)];
    return [
      drawBubble(leftBubble, 126, { x: 114, y: 114 }),
      drawBubble(rightBubble, 194, { x: 206, y: 114 }),
      placeParticipant(left, 'left', 90),
      placeParticipant(right, 'right', 90),
      placeItem(leftContent, insetBox(leftBubble, 7)),
      placeItem(rightContent, insetBox(rightBubble, 7)),
    ];
  },
});

export const say = defineTemplate({
  itemNames: ['speaker', 'content', 'content?', 'content?', 'content?'],
  options: {},
  figureDefaults: [{ face: 'talk' }],
  isSamePerson: true,
  examples: ['say nurse lungs+up', 'say doctor pill wine-glass+prohibited'],
  render: ([speaker, ...contents]) => {
    const bubble = createBox(144, 12, 168, contents.length === 2 ? 116 : 146);
    return [
      drawBubble(bubble, 178, { x: 150, y: getBottom(bubble) + 18 }),
      placeItem(speaker, SPEAKER_BOX),
      placeGrid(contents, insetBox(bubble, 10)),
    ];
  },
});

const THOUGHT_CIRCLES = [
  [190, 56, 40],
  [236, 46, 40],
  [274, 62, 39],
  [276, 108, 38],
  [234, 124, 40],
  [190, 108, 39],
  [232, 86, 50],
  [143, 44, 9],
  [124, 36, 5.5],
] as const;

export const think = defineTemplate({
  itemNames: ['thinker', 'content', 'content?', 'content?', 'content?'],
  options: {},
  figureDefaults: [{ face: 'think' }],
  isSamePerson: true,
  examples: ['think patient cigarette'],
  render: ([thinker, ...contents]) => [
    ...THOUGHT_CIRCLES.map(([x, y, radius]) => drawCircle({ x, y }, radius, WHITE)),
    placeItem(thinker, SPEAKER_BOX),
    placeGrid(contents, createBox(166, 28, 134, 114)),
  ],
});

export const document = defineTemplate({
  itemNames: ['content?', 'left?', 'right?'],
  options: {
    body: defineChoice(
      Object.fromEntries(
        ['text', 'ticks', 'boxes', 'signature', 'chart', 'table', 'stamp'].map((name) => [
          name,
          `page-${name}`,
        ]),
      ),
    ),
    colour: defineChoice(STATUS_COLOURS),
  },
  examples: ['document scalpel patient body=signature', 'document pill hospital house body=ticks'],
  render: ([content, left, right], { body, colour }) => {
    const page = createBox(left && !right ? 150 : 80, 15, 160, 210);
    const sheet = loadArtFile('component', 'page');
    const contentBox = createBox(page.x + 14, page.y + 32, 130, 92);
    return [
      fitGraphic({ ...sheet, markup: sheet.markup.replaceAll(COLOURS.blue.base, colour) }, page)
        .markup,
      content ? placeItem(content, contentBox) : drawComponent('page-text', contentBox),
      drawComponent(body, createBox(page.x + 14, page.y + 126, 128, 72)),
      placeItem(
        left,
        right ? createBox(4, 96, 88, 132) : { ...SPEAKER_BOX, width: 144, height: 184 },
      ),
      placeItem(right, createBox(228, 96, 88, 132)),
    ];
  },
});
