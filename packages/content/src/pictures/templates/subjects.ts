import { loadArtFile } from '../artFiles';
import {
  CARD,
  createBox,
  createCentredBox,
  fitGraphic,
  getAnchor,
  getBearing,
  getCentre,
  getColumn,
  getPolarPoint,
  getRight,
  insetBox,
} from '../geometry';
import type { Point } from '../graphic';
import { fitToCard, placeInDisc, placeItem } from '../items/placement';
import { defineChoice, defineInteger, makeOptional } from '../options';
import { COLOURS, selectDiscColour, WHITE } from '../palette';
import { createElement } from '../svg/markup';
import { drawCircle, drawPolygon, drawRect, drawRing, drawText } from '../svg/shapes';
import { assertItemNumber, getGridCell } from './layoutHelpers';
import { defineTemplate } from './template';

/** Draws the translucent triangle that joins `source` to the disc at `centre`. */
function drawZoomCone(source: Point, centre: Point, radius: number): string {
  const degrees = getBearing(centre, source);
  const corners = [-62, 62].map((offset) => getPolarPoint(centre, radius - 2, degrees + offset));
  return drawPolygon([source, ...corners], WHITE, { opacity: 0.5 });
}

export const single = defineTemplate({
  itemNames: ['subject'],
  options: {},
  examples: ['liver+inflamed', 'kidney+removed'],
  render: ([subject], _options, background) => [
    subject?.hasSelectedPart
      ? drawCircle(getCentre(CARD), 110, WHITE, { opacity: 0.6 })
      : drawCircle(
          getCentre(CARD),
          110,
          selectDiscColour(subject?.dominantColour, background.disc),
        ),
    placeItem(subject, createBox(16, 14, 288, 212)),
  ],
});

export const inset = defineTemplate({
  itemNames: ['subject', 'inset', 'inset?'],
  options: {},
  examples: ['patient(face=gasp)+breath lungs', 'patient.abdomen stomach liver'],
  render: ([subject, ...insets]) => {
    const isWide =
      subject !== undefined &&
      !subject.isCropped &&
      subject.bounds.width > 1.35 * subject.bounds.height;
    const fitted =
      subject &&
      fitToCard(subject, isWide ? createBox(10, 92, 250, 140) : createBox(6, 18, 186, 206));
    const radius = isWide || insets.length > 1 ? 52 : 62;
    const discs = insets.map((item, index) => {
      const stackedY = 120 + (index - (insets.length - 1) / 2) * 112;
      return { item, centre: isWide ? { x: 258 - index * 110, y: 58 } : { x: 250, y: stackedY } };
    });
    return [
      fitted?.markup ?? '',
      ...discs.map(({ centre }) =>
        fitted?.hasSelectedPart ? drawZoomCone(getAnchor(fitted), centre, radius) : '',
      ),
      ...discs.map(({ item, centre }) => placeInDisc(item, centre, radius)),
    ];
  },
});

const silhouette = fitGraphic(loadArtFile('component', 'silhouette'), createBox(10, 8, 110, 224));

export const locator = defineTemplate({
  itemNames: ['subject'],
  options: {
    at: defineChoice(silhouette.anchors),
    disc: makeOptional(defineChoice({ white: WHITE, blue: COLOURS.blue.base })),
  },
  examples: ['locator femur at=thigh disc=blue', 'locator spleen at=left-upper-abdomen'],
  render: ([subject], { at, disc }) => {
    const centre = { x: 220, y: 120 };
    return [
      silhouette.markup,
      drawZoomCone(at, centre, 90),
      drawCircle(at, 8, COLOURS.red.base),
      drawRing(at, 9, WHITE, 3),
      placeInDisc(subject, centre, 90, disc),
    ];
  },
});

export const row = defineTemplate({
  itemNames: ['item', 'item', 'item?', 'item?'],
  options: {
    sign: defineChoice({
      none: '',
      plus: '+',
      minus: '−',
      equals: '=',
      unequal: '≠',
      less: '<',
      greater: '>',
      arrow: '→',
      swap: '↔',
      or: '/',
    }),
  },
  examples: ['row pill wine-glass sign=plus', 'row nurse patient'],
  render: (items, { sign }) =>
    items.flatMap((item, index) => {
      const gap = sign ? 34 : 4;
      const box = getColumn(createBox(8, 20, 304, 200), index, items.length, gap);
      const signCentre = { x: box.x - gap / 2, y: 116 };
      return [
        placeItem(item, box),
        index > 0 && sign ? drawText(sign, signCentre, 54, COLOURS.blue.base, gap) : '',
      ];
    }),
});

export const grid = defineTemplate({
  itemNames: ['item', 'item', 'item?', 'item?', 'item?', 'item?'],
  options: { pick: defineInteger(0, 6) },
  examples: ['grid heart lungs liver kidney pick=2'],
  render: (items, { pick }) => {
    assertItemNumber('pick', pick, items.length);
    return items.map((item, index) => {
      const cell = getGridCell(insetBox(CARD, 12), index, items.length, 10);
      const isPicked = index + 1 === pick;
      const outline = isPicked ? drawRect(insetBox(cell, -5), COLOURS.blue.base, 21) : '';
      const itemBox = item.isCropped ? { ...insetBox(cell, 3), y: cell.y + 6 } : insetBox(cell, 6);
      const content =
        outline +
        drawRect(cell, selectDiscColour(item.dominantColour, WHITE), 16) +
        fitGraphic(item, itemBox).markup;
      return createElement('g', { opacity: pick === 0 || isPicked ? 1 : 0.5 }, content);
    });
  },
});

export const group = defineTemplate({
  itemNames: ['member', 'member', 'member?', 'member?', 'member?', 'member?'],
  options: {},
  examples: ['group nurse doctor patient clipboard'],
  render: (items) => {
    const figures = items.filter((item) => item.isFigure);
    const discItems = items.filter((item) => !item.isFigure);
    const top = discItems.length > 0 ? 98 : 30;
    const members = figures.map((figure, index) => ({
      markup: placeItem(
        figure,
        getColumn(createBox(6, top, 308, 232 - top), index, figures.length, -5 * figures.length),
      ),
      centreDistance: Math.abs(index - (figures.length - 1) / 2),
    }));
    const discRow = createCentredBox(
      { x: getRight(CARD) / 2, y: 52 },
      Math.min(304, discItems.length * 98),
      90,
    );
    return [
      ...discItems.map((item, index) => {
        const box = getColumn(discRow, index, discItems.length, 6);
        return placeInDisc(item, getCentre(box), Math.min(box.width, box.height) / 2);
      }),
      ...members.sort((a, b) => b.centreDistance - a.centreDistance).map(({ markup }) => markup),
    ];
  },
});
