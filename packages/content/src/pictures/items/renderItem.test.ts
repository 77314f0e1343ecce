import { describe, expect, it } from 'vitest';
import { getAnchor, getCentre, getRight } from '../geometry';
import { COLOURS, SKIN_TONES } from '../palette';
import { parseItem } from '../parseSpec';
import type { Item } from './item';
import { muteColour } from './parts';
import { createVariation, renderItem } from './renderItem';

function renderItemText(text: string): Item {
  return renderItem(parseItem(text), createVariation('term'));
}

describe('renderItem', () => {
  it('replaces the skin tone of a drawing', () => {
    const { markup } = renderItemText('hand(skin=dark)');
    expect(markup).toContain(SKIN_TONES.dark.base);
    expect(markup).not.toContain(SKIN_TONES.light.base);
  });

  it('mutes the colours outside the selected part', () => {
    expect(renderItemText('heart.vena-cava').markup).toContain(muteColour(COLOURS.red.base));
  });

  it('moves the default anchor to the selected part', () => {
    expect(getAnchor(renderItemText('heart.apex'))).toEqual(renderItemText('heart').anchors.apex);
  });

  it('mirrors anchors with flip=yes', () => {
    const heart = renderItemText('heart');
    const expectedX = 2 * getCentre(heart.bounds).x - getAnchor(heart, 'apex').x;
    expect(getAnchor(renderItemText('heart(flip=yes)'), 'apex').x).toBeCloseTo(expectedX);
  });

  it('extends the bounds to contain a modifier', () => {
    expect(getRight(renderItemText('heart+up').bounds)).toBeGreaterThan(
      getRight(renderItemText('heart').bounds),
    );
  });

  it('renders count copies', () => {
    expect(renderItemText('label(text=1,count=5)').markup.match(/<rect/g)).toHaveLength(5);
  });

  it.each(['grinning-face', 'health-worker', 'anatomical-heart'])(
    'excludes the prop %s',
    (name) => {
      expect(() => renderItemText(name)).toThrow(`Unknown drawing "${name}"`);
    },
  );

  it.each([
    ['patient(crop=bust).knee', 'below the crop line'],
    ['heart+with', 'requires an item argument'],
    ['heart+pain(pill)', 'takes no argument'],
    ['heart+pain@apx', 'Did you mean "apex"?'],
  ])('rejects %s', (text, expectedMessage) => {
    expect(() => renderItemText(text)).toThrow(expectedMessage);
  });
});
