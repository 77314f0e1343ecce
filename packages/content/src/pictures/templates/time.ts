import {
  CARD,
  createBox,
  createCentredBox,
  getCentre,
  getColumn,
  getPolarPoint,
  insetBox,
} from '../geometry';
import type { Box } from '../graphic';
import { placeInDisc, placeItem } from '../items/placement';
import { loadProp } from '../items/props';
import {
  defineChoice,
  defineInteger,
  defineIntegerList,
  defineText,
  makeOptional,
} from '../options';
import { COLOURS, INK, mixColours, WHITE } from '../palette';
import { createElement } from '../svg/markup';
import {
  clipMarkup,
  drawArrow,
  drawCircle,
  drawLine,
  drawPolygon,
  drawRect,
  drawRing,
  drawText,
  sampleArc,
} from '../svg/shapes';
import {
  assertItemNumber,
  drawBadge,
  getGridCell,
  SIDE_SUBJECT_BOX,
  STATUS_COLOURS,
} from './layoutHelpers';
import { defineTemplate } from './template';

const DAYS_PER_WEEK = 7;
const CALENDAR_WEEK_COUNT = 4;
const DEGREES_PER_HOUR = 30;
const DEGREES_PER_MINUTE = 6;

const DAY_PERIODS = {
  morning: { prop: 'sunrise', fill: WHITE },
  noon: { prop: 'sun', fill: WHITE },
  evening: { prop: 'sunset', fill: WHITE },
  night: { prop: 'crescent-moon', fill: '#3D4494' },
};
const { morning, noon, evening, night } = DAY_PERIODS;
const PERIODS_BY_DOSE_COUNT = [
  [noon],
  [noon, night],
  [morning, noon, night],
  [morning, noon, evening, night],
];

export const timeline = defineTemplate({
  itemNames: ['event', 'event?', 'event?', 'event?'],
  options: { pick: defineInteger(0, 4), text: defineText() },
  examples: ['timeline pill scalpel bed pick=1', 'timeline microbe patient(face=sick) text=14_d'],
  isSamePerson: true,
  render: (items, { pick, text }) => {
    assertItemNumber('pick', pick, items.length);
    const radius = Math.min(70, 152 / items.length - 3);
    const axisY = (text ? 118 : 130) + radius;
    return [
      drawArrow(
        [
          { x: 14, y: axisY },
          { x: 310, y: axisY },
        ],
        INK,
      ),
      ...items.flatMap((item, index) => {
        const { x } = getCentre(getColumn(insetBox(CARD, 8), index, items.length, 0));
        const centre = { x, y: axisY - radius - 28 };
        const isPicked = index + 1 === pick;
        const colour = isPicked ? COLOURS.red.base : COLOURS.blue.base;
        return [
          drawLine([centre, { x, y: axisY }], colour, 5),
          drawCircle({ x, y: axisY }, isPicked ? 13 : 10, colour, {
            stroke: WHITE,
            'stroke-width': 3,
          }),
          isPicked ? drawRing(centre, radius, colour, 10) : '',
          placeInDisc(item, centre, radius),
        ];
      }),
      drawText(text, { x: 160, y: axisY + 29 }, 28),
    ];
  },
});

export const calendar = defineTemplate({
  itemNames: ['subject?'],
  options: {
    days: defineIntegerList(DAYS_PER_WEEK * CALENDAR_WEEK_COUNT),
    crossed: defineIntegerList(DAYS_PER_WEEK * CALENDAR_WEEK_COUNT),
    colour: defineChoice(STATUS_COLOURS),
    text: defineText(),
  },
  examples: ['calendar days=1-14 text=14', 'calendar doctor days=19 crossed=9 colour=green'],
  render: ([subject], { days, crossed, colour, text }) => {
    const page = subject ? createBox(134, 40, 178, 164) : createBox(34, 24, 252, 200);
    const header = { ...page, height: 44 };
    const body = insetBox(
      { ...page, y: page.y + header.height, height: page.height - header.height },
      9,
    );
    const rowHeight = body.height / CALENDAR_WEEK_COUNT;
    const dayCells = Array.from({ length: DAYS_PER_WEEK * CALENDAR_WEEK_COUNT }, (_, index) => {
      const week = {
        ...body,
        y: body.y + Math.floor(index / DAYS_PER_WEEK) * rowHeight,
        height: rowHeight,
      };
      const cell = getColumn(week, index % DAYS_PER_WEEK, DAYS_PER_WEEK, 0);
      if (crossed.includes(index + 1))
        return drawBadge('cross', getCentre(cell), cell.width * 1.15);
      return drawRect(
        insetBox(cell, 2),
        days.includes(index + 1) ? colour : COLOURS.steel.highlight,
        6,
      );
    });
    return [
      drawRect(page, WHITE, 18),
      clipMarkup(drawRect(header, colour), drawRect(page, WHITE, 18)),
      ...[0.16, 0.84].map((ratio) =>
        drawRect(
          createCentredBox({ x: page.x + page.width * ratio, y: page.y + 2 }, 10, 26),
          INK,
          5,
        ),
      ),
      drawText(text, getCentre(header), 28, WHITE, page.width * 0.56),
      ...dayCells,
      placeItem(subject, { ...SIDE_SUBJECT_BOX, x: 4, width: subject?.isCropped ? 136 : 126 }),
    ];
  },
});

export const clock = defineTemplate({
  itemNames: ['subject?'],
  options: {
    hour: defineInteger(0, 23, 10),
    minute: defineInteger(0, 59),
    span: defineInteger(0, 12),
    colour: defineChoice(STATUS_COLOURS),
  },
  examples: ['clock pill hour=4 span=4'],
  render: ([subject], { hour, minute, span, colour }) => {
    const centre = { x: subject ? 228 : 160, y: subject ? 112 : 120 };
    const radius = subject ? 84 : 106;
    const sector = [centre, ...sampleArc(centre, radius - 14, 0, span * DEGREES_PER_HOUR)];
    return [
      placeItem(subject, SIDE_SUBJECT_BOX),
      drawCircle(centre, radius, colour),
      drawCircle(centre, radius - 11, WHITE),
      span > 0 ? drawPolygon(sector, mixColours(colour, WHITE, 0.6)) : '',
      ...Array.from({ length: 12 }, (_, index) =>
        drawLine(
          [19, index % 3 === 0 ? 28 : 23].map((offset) =>
            getPolarPoint(centre, radius - offset, index * DEGREES_PER_HOUR),
          ),
          COLOURS.steel.shade,
          4,
        ),
      ),
      drawLine(
        [centre, getPolarPoint(centre, radius * 0.42, (hour + minute / 60) * DEGREES_PER_HOUR)],
        INK,
        9,
      ),
      drawLine([centre, getPolarPoint(centre, radius * 0.62, minute * DEGREES_PER_MINUTE)], INK, 6),
      drawCircle(centre, 8, COLOURS.red.base),
    ];
  },
});

export const dose = defineTemplate({
  itemNames: ['medicine'],
  options: {
    doseCount: defineInteger(1, 4),
    at: makeOptional(defineChoice(DAY_PERIODS)),
    missed: defineInteger(0, 4),
  },
  examples: ['dose pill doseCount=2', 'dose pill doseCount=4 missed=3', 'dose pill at=night'],
  render: ([medicine], { doseCount, at, missed }) => {
    const periods = at ? [at] : (PERIODS_BY_DOSE_COUNT[doseCount - 1] ?? []);
    assertItemNumber('missed', missed, periods.length);
    return periods.flatMap(({ prop, fill }, index) => {
      const getPanel = periods.length === 4 ? getGridCell : getColumn;
      const panel = getPanel(insetBox(CARD, 16), index, periods.length, 8);
      const content = insetBox(panel, 10);
      const getHalf = (halfIndex: number): Box =>
        panel.width > panel.height
          ? getColumn(content, halfIndex, 2, 6)
          : insetBox(
              {
                ...content,
                y: content.y + (halfIndex * content.height) / 2,
                height: content.height / 2,
              },
              3,
            );
      const isMissed = index + 1 === missed;
      return [
        drawRect(panel, fill, 18),
        placeItem(loadProp(prop, 'light'), getHalf(0)),
        createElement('g', { opacity: isMissed ? 0.3 : 1 }, placeItem(medicine, getHalf(1))),
        isMissed ? drawBadge('crossed-out', getCentre(getHalf(1)), 54) : '',
      ];
    });
  },
});
