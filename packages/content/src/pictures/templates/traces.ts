import { loadArtFile } from '../artFiles';
import { createBox, getBottom, getRight, insetBox } from '../geometry';
import type { Graphic } from '../graphic';
import { placeItem } from '../items/placement';
import { defineChoice, defineInteger } from '../options';
import { COLOURS, INK, WHITE } from '../palette';
import { drawArrow, drawLine, drawPolygon, drawRect } from '../svg/shapes';
import { placeRow, plotFunction, SIDE_SUBJECT_BOX, STATUS_COLOURS } from './layoutHelpers';
import { defineTemplate } from './template';
import { BREATHING_PATTERNS, ECG_RHYTHMS, GRAPH_SHAPES, type Waveform } from './waveforms';

function drawTraceCard(items: readonly Graphic[], waveform: Waveform, colour: string): string[] {
  const screen = createBox(16, 128, 288, 100);
  return [
    placeRow(items, createBox(16, 8, 288, 114)),
    drawRect(screen, INK, 18),
    drawLine(plotFunction(waveform, insetBox(screen, 13), 500), colour, 3.5),
  ];
}

export const ecg = defineTemplate({
  itemNames: ['item?', 'item?'],
  options: {
    rhythm: defineChoice(ECG_RHYTHMS),
    rate: defineInteger(20, 220, 75),
    organ: defineChoice({ heart: ['heart'], none: [] }),
  },
  examples: ['ecg rabbit rate=150', 'ecg heart+shake rhythm=af organ=none'],
  render: (items, { rhythm, rate, organ }) =>
    drawTraceCard(
      [...organ.map((name) => loadArtFile('drawing', name)), ...items],
      (time) => rhythm(time, rate),
      COLOURS.green.highlight,
    ),
});

export const breathing = defineTemplate({
  itemNames: ['item?', 'item?'],
  options: {
    pattern: defineChoice(BREATHING_PATTERNS),
    organ: defineChoice({ lungs: ['lungs'], none: [] }),
  },
  examples: ['breathing rabbit pattern=fast'],
  render: (items, { pattern, organ }) =>
    drawTraceCard(
      [...organ.map((name) => loadArtFile('drawing', name)), ...items],
      pattern,
      COLOURS.gown.base,
    ),
});

export const graph = defineTemplate({
  itemNames: ['subject?'],
  options: {
    shape: defineChoice(GRAPH_SHAPES),
    colour: defineChoice(STATUS_COLOURS),
    guide: defineChoice({ none: 'none', range: 'range', limit: 'limit' }),
  },
  examples: [
    'graph patient(face=pain) shape=intermittent colour=red',
    'graph shape=fluctuating guide=range',
  ],
  render: ([subject], { shape, colour, guide }) => {
    const panel = subject ? createBox(126, 30, 186, 172) : createBox(18, 18, 284, 204);
    const axes = insetBox(panel, 15);
    const plot = insetBox(axes, 8);
    const points = plotFunction(shape, plot, 160);
    const origin = { x: axes.x, y: getBottom(axes) };
    const limitY = plot.y + plot.height * 0.3;
    const limitLine = [
      { x: axes.x, y: limitY },
      { x: getRight(axes), y: limitY },
    ];
    return [
      drawRect(panel, WHITE, 18),
      guide === 'range'
        ? drawRect({ ...axes, y: limitY, height: plot.height * 0.4 }, COLOURS.green.highlight)
        : drawPolygon(
            [{ ...origin, x: plot.x }, ...points, { ...origin, x: getRight(plot) }],
            colour,
            { opacity: 0.14 },
          ),
      guide === 'limit' ? drawLine(limitLine, INK, 3, { 'stroke-dasharray': '6 8' }) : '',
      drawLine([axes, origin, { ...origin, x: getRight(axes) }], COLOURS.steel.base, 4),
      drawArrow(points, colour, 6.5),
      placeItem(subject, { ...SIDE_SUBJECT_BOX, x: 4, width: subject?.isCropped ? 132 : 118 }),
    ];
  },
});
