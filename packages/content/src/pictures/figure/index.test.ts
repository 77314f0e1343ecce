import sharp, { type OutputInfo } from 'sharp';
import { describe, expect, it } from 'vitest';
import { getBottom, getCentre, insetBox } from '../geometry';
import type { Graphic } from '../graphic';
import { getByName } from '../../nameLookup';
import { SKIN_TONES } from '../palette';
import { GLOVE_TONE, PLACEHOLDERS } from './colours';
import { FIGURE_OPTION_VALUES, FIGURE_ROLES, renderFigure } from './index';

const POSE_NAMES = getByName('option', 'pose', FIGURE_OPTION_VALUES);

function renderPatient(options: Record<string, string> = {}, seed = 1): Graphic {
  return renderFigure('patient', options, seed);
}

function measureAnchorDistance(
  { anchors }: Graphic,
  firstName: string,
  secondName: string,
): number {
  const first = getByName('anchor', firstName, anchors);
  const second = getByName('anchor', secondName, anchors);
  return Math.hypot(first.x - second.x, first.y - second.y);
}

async function measurePaintedSize({ markup, bounds }: Graphic): Promise<OutputInfo> {
  const { x, y, width, height } = insetBox(bounds, -20);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${x} ${y} ${width} ${height}">${markup}</svg>`;
  const { info } = await sharp(Buffer.from(svg)).trim().toBuffer({ resolveWithObject: true });
  return info;
}

describe('appearance', { timeout: 60_000 }, () => {
  it('renders each role differently', () => {
    const markups = FIGURE_ROLES.map((role) => renderFigure(role, {}, 1).markup);
    expect(new Set(markups).size).toBe(FIGURE_ROLES.length);
  });

  it.each(Object.entries(FIGURE_OPTION_VALUES))(
    'renders each value of %s differently',
    (name, values) => {
      const markups = values.map((value) => renderPatient({ [name]: value }).markup);
      expect(new Set(markups).size).toBe(values.length);
    },
  );

  it('is deterministic for a seed', () => {
    expect(renderPatient({}, 7)).toEqual(renderPatient({}, 7));
  });

  it('varies the skin tone with the seed', () => {
    const markup = Array.from({ length: 20 }, (_, seed) => renderPatient({}, seed).markup).join('');
    for (const { base } of Object.values(SKIN_TONES)) expect(markup).toContain(base);
  });

  it('substitutes every placeholder colour', () => {
    const { markup } = renderPatient({ skin: 'dark', hairColour: 'grey', pose: 'walk' });
    const placeholders = Object.values(PLACEHOLDERS).flatMap((tone) => Object.values(tone));
    expect(placeholders.filter((colour) => markup.includes(colour))).toEqual([]);
  });

  it('lets an option override a role default', () => {
    expect(renderFigure('surgeon', {}, 1).markup).toContain(GLOVE_TONE.shade);
    expect(renderFigure('surgeon', { gloves: 'no' }, 1).markup).not.toContain(GLOVE_TONE.shade);
  });

  it('uses the default face of the pose', () => {
    expect(renderPatient({ pose: 'fall' })).toEqual(
      renderPatient({ pose: 'fall', face: 'scared' }),
    );
  });

  it('positions the arm in a sling in any pose', () => {
    const options = { pose: 'walk', wear: 'sling' };
    expect(renderPatient(options)).toEqual(renderPatient({ ...options, hand: 'sling' }));
  });
});

describe('crop and bounds', () => {
  it('defaults to a cropped bust', () => {
    expect(renderPatient()).toEqual({ ...renderPatient({ crop: 'bust' }), isCropped: true });
  });

  it('renders the whole body when an accessory is on the leg', () => {
    expect(renderPatient({ wear: 'leg-cast' }).isCropped).toBe(false);
  });

  it('renders the whole body when pose is given', () => {
    expect(renderPatient({ pose: 'stand' }).isCropped).toBe(false);
  });

  it.each([...POSE_NAMES.map((pose) => ({ pose })), { hand: 'point' }, { crop: 'head' }])(
    'has tight bounds for %o',
    async (options) => {
      const graphic = renderPatient(options);
      const { width, height } = await measurePaintedSize(graphic);
      expect(graphic.bounds.width / width).toBeCloseTo(1, 1);
      expect(graphic.bounds.height / height).toBeCloseTo(1, 1);
    },
  );
});

describe('anchors', () => {
  it.each(POSE_NAMES)('defines the same anchors for pose=%s', (pose) => {
    const expected = Object.keys(renderPatient({ pose: 'stand' }).anchors).sort();
    expect(Object.keys(renderPatient({ pose }).anchors).sort()).toEqual(expected);
  });

  describe.each(['stand', 'sit', 'propped-up', 'supine'])('pose=%s', (pose) => {
    it.each(['forehead', 'eye', 'ear', 'mouth', 'cheek', 'throat', 'chest', 'abdomen'])(
      'puts the hand on the %s',
      (hand) => {
        expect(measureAnchorDistance(renderPatient({ pose, hand }), 'hand', hand)).toBeLessThan(25);
      },
    );
  });

  it('names sides anatomically in the front and back views', () => {
    const getOffset = (pose: string): number | undefined =>
      renderPatient({ pose }).anchors['left-knee']?.x;
    expect(getOffset('stand')).toBeGreaterThan(0);
    expect(getOffset('stand-back')).toBeLessThan(0);
  });

  it('omits anchors below the crop line', () => {
    const { anchors, bounds } = renderPatient();
    expect(Object.values(anchors).filter(({ y }) => y > getBottom(bounds))).toEqual([]);
  });

  it('mirrors anchors for facing=left', () => {
    const { anchors, bounds } = renderPatient({ hand: 'point', facing: 'left' });
    expect(anchors.finger?.x).toBeLessThan(getCentre(bounds).x);
  });
});

describe('invalid input', () => {
  it('suggests the nearest role', () => {
    expect(() => renderFigure('nurze', {}, 1)).toThrow('Did you mean "nurse"?');
  });

  it('suggests the nearest option name', () => {
    expect(() => renderPatient({ pos: 'sit' })).toThrow('Did you mean "pose"?');
  });

  it('suggests the nearest option value', () => {
    expect(() => renderPatient({ face: 'woried' })).toThrow('Did you mean "worried"?');
  });

  it('rejects a crop of a horizontal pose', () => {
    expect(() => renderPatient({ pose: 'supine', crop: 'bust' })).toThrow(
      'requires an upright pose',
    );
  });
});
