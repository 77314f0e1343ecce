import { loadArtFile } from '../artFiles';
import {
  createBox,
  createCentredBox,
  fitGraphic,
  getBottom,
  getCentre,
  getColumn,
  getPolarPoint,
  insetBox,
} from '../geometry';
import { placeInDisc, placeItem } from '../items/placement';
import { defineChoice, defineInteger, defineText, makeOptional } from '../options';
import { COLOURS, INK, replaceTone, WHITE, type Tone } from '../palette';
import { drawCircle, drawLine, drawPolygon, drawRect, drawText, sampleArc } from '../svg/shapes';
import { plotFunction, SIDE_SUBJECT_BOX } from './layoutHelpers';
import { defineTemplate } from './template';
import { getSinusRhythm } from './waveforms';

/** Positions on a scale from 0 to 1 whose middle third is the normal range. */
const LEVELS = {
  normal: 0.5,
  'very-low': 0.02,
  low: 0.15,
  borderline: 0.67,
  high: 0.85,
  'very-high': 0.98,
};
const ZONE_COLOURS = [COLOURS.gown.shade, COLOURS.green.base, COLOURS.red.base];
const SEVERITY_COLOURS = [
  COLOURS.green.base,
  COLOURS.amber.base,
  COLOURS.orange.base,
  COLOURS.red.base,
  COLOURS.red.shade,
];

export const gauge = defineTemplate({
  itemNames: ['subject?'],
  options: { level: defineChoice(LEVELS), text: defineText() },
  examples: ['gauge patient level=high text=180/110'],
  render: ([subject], { level, text }) => {
    const centre = { x: subject ? 228 : 160, y: subject ? 112 : 120 };
    const radius = subject ? 84 : 106;
    const needleDegrees = -108 + 216 * level;
    return [
      placeItem(subject, SIDE_SUBJECT_BOX),
      drawCircle(centre, radius, COLOURS.steel.shade),
      drawCircle(centre, radius - 8, WHITE),
      ...ZONE_COLOURS.map((colour, index) =>
        drawLine(
          sampleArc(centre, radius * 0.7, -106 + index * 77, -48 + index * 77),
          colour,
          radius * 0.17,
        ),
      ),
      drawPolygon(
        [
          getPolarPoint(centre, radius * 0.66, needleDegrees),
          getPolarPoint(centre, 5, needleDegrees + 90),
          getPolarPoint(centre, 5, needleDegrees - 90),
        ],
        INK,
      ),
      drawCircle(centre, 11, INK),
      drawText(text, { x: centre.x, y: centre.y + radius * 0.5 }, radius * 0.3, INK, radius * 1.1),
    ];
  },
});

export const monitor = defineTemplate({
  itemNames: ['subject?'],
  options: {
    text: defineText(),
    colour: defineChoice({
      green: COLOURS.green.highlight,
      red: COLOURS.red.highlight,
      amber: COLOURS.amber.base,
      blue: COLOURS.gown.base,
    }),
    trace: defineChoice({ no: false, yes: true }),
  },
  examples: ['monitor lungs text=88% colour=red', 'monitor text=120/80 trace=yes'],
  render: ([subject], { text, colour, trace }) => {
    const housing = subject ? createBox(142, 40, 170, 134) : createBox(36, 18, 248, 178);
    const screen = insetBox(housing, 9);
    const centre = getCentre(screen);
    const traceBox = insetBox(
      { ...screen, height: text ? screen.height * 0.52 : screen.height },
      12,
    );
    const textCentre = { x: centre.x, y: centre.y + (trace ? screen.height * 0.23 : 0) };
    return [
      placeItem(subject, { ...SIDE_SUBJECT_BOX, width: 132 }),
      drawRect(
        createCentredBox({ x: centre.x, y: getBottom(housing) + 8 }, 34, 24),
        COLOURS.steel.shade,
      ),
      drawRect(
        createCentredBox({ x: centre.x, y: getBottom(housing) + 23 }, 100, 12),
        COLOURS.steel.shade,
        6,
      ),
      drawRect(housing, WHITE, 20),
      drawRect(screen, INK, 13),
      trace
        ? drawLine(
            plotFunction((time) => getSinusRhythm(time, 60), traceBox, 300),
            colour,
            3,
          )
        : '',
      drawText(text, textCentre, screen.height * (trace ? 0.38 : 0.55), colour, screen.width - 20),
    ];
  },
});

export const level = defineTemplate({
  itemNames: ['subject?'],
  options: { value: defineInteger(0, 5, 3), text: defineText() },
  examples: ['level patient(face=pain) value=4 text=8/10'],
  render: ([subject], { value, text }) => {
    const panel = subject ? createBox(144, 34, 168, 168) : createBox(36, 20, 248, 200);
    const chart = insetBox(panel, 14);
    return [
      placeItem(subject, SIDE_SUBJECT_BOX),
      drawRect(panel, WHITE, 18),
      ...SEVERITY_COLOURS.map((colour, index) => {
        const height = (chart.height * (index + 1)) / SEVERITY_COLOURS.length;
        const bar = getColumn(
          { ...chart, y: getBottom(chart) - height, height },
          index,
          SEVERITY_COLOURS.length,
          5,
        );
        return drawRect(bar, index < value ? colour : COLOURS.steel.highlight, 8);
      }),
      drawText(
        text,
        { x: chart.x + chart.width * 0.27, y: chart.y + 20 },
        34,
        INK,
        chart.width * 0.54,
      ),
    ];
  },
});

export const lab = defineTemplate({
  itemNames: ['analyte'],
  options: {
    level: makeOptional(defineChoice(LEVELS)),
    sample: defineChoice<Tone>({
      blood: COLOURS.red,
      urine: COLOURS.amber,
      clear: COLOURS.gown,
      green: COLOURS.green,
    }),
  },
  examples: ['lab label(text=K+,colour=purple) level=high', 'lab kidney sample=urine'],
  render: ([analyte], { level: position, sample }) => {
    const tube = loadArtFile('component', 'lab-tube');
    const markup = replaceTone(tube.markup, COLOURS.red, sample);
    const hasScale = position !== undefined;
    const tubeLayer = fitGraphic(
      { ...tube, markup },
      createBox(hasScale ? 14 : 28, 20, 70, 200),
    ).markup;
    if (!hasScale) return [tubeLayer, placeInDisc(analyte, { x: 208, y: 120 }, 92)];
    const markerY = 212 - 184 * position;
    return [
      tubeLayer,
      placeInDisc(analyte, { x: 168, y: 120 }, 74),
      ...ZONE_COLOURS.map((colour, index) =>
        drawRect(createBox(278, 153 - index * 63, 28, 60), colour, 9),
      ),
      drawPolygon(
        [
          { x: 276, y: markerY },
          { x: 250, y: markerY - 15 },
          { x: 250, y: markerY + 15 },
        ],
        INK,
      ),
    ];
  },
});
