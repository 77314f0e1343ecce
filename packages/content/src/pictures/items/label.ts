import { createBox, getCentre } from '../geometry';
import type { Graphic } from '../graphic';
import { defineChoice, defineText } from '../options';
import { COLOURS, INK, WHITE } from '../palette';
import { drawRect, drawText } from '../svg/shapes';
import { measureTextWidth } from '../svg/text';

const HEIGHT = 100;
const FONT_SIZE = 64;
const HORIZONTAL_PADDING = 24;

export const LABEL_NAME = 'label';

export const LABEL_OPTIONS = {
  text: defineText(),
  colour: defineChoice({
    ink: INK,
    red: COLOURS.red.base,
    amber: COLOURS.amber.shade,
    green: COLOURS.green.shade,
    blue: COLOURS.blue.base,
    purple: COLOURS.purple.base,
    grey: COLOURS.steel.shade,
  }),
};

export function renderLabel(text: string, colour: string): Graphic {
  const width = Math.max(HEIGHT, measureTextWidth(text, FONT_SIZE) + 2 * HORIZONTAL_PADDING);
  const bounds = createBox(0, 0, width, HEIGHT);
  const centre = getCentre(bounds);
  return {
    markup: drawRect(bounds, colour, 32) + drawText(text, centre, FONT_SIZE, WHITE),
    bounds,
    anchors: { default: centre },
  };
}
