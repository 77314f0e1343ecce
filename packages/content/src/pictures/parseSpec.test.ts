import { describe, expect, it } from 'vitest';
import { parseItem, parseTokens } from './parseSpec';

describe('parseItem', () => {
  it('parses the name, options, part and modifiers', () => {
    expect(parseItem('patient(pose=sit,face=pain).knee+pain+swollen@ankle')).toEqual({
      name: 'patient',
      options: { pose: 'sit', face: 'pain' },
      part: 'knee',
      modifiers: [{ name: 'pain' }, { name: 'swollen', part: 'ankle' }],
    });
  });

  it('keeps dots and plus signs in an option value', () => {
    expect(parseItem('label(text=+38.5°)').options).toEqual({ text: '+38.5°' });
  });

  it('parses a modifier argument as an item', () => {
    expect(parseItem('liver+with(pill(count=2)+cross)').modifiers[0]?.argument).toEqual({
      name: 'pill',
      options: { count: '2' },
      modifiers: [{ name: 'cross' }],
    });
  });

  it.each([
    ['patient(pose=sit', 'Invalid item "patient(pose=sit"'],
    ['patient(sit)', 'Invalid option "sit"'],
    ['liver+', 'Invalid modifier "+"'],
    ['patient(face=sad,face=cry)', 'Option "face" is set more than once'],
  ])('rejects %s', (text, expectedMessage) => {
    expect(() => parseItem(text)).toThrow(expectedMessage);
  });
});

describe('parseTokens', () => {
  it('separates trailing options from items that have options', () => {
    expect(parseTokens(['pill(count=2)', 'days=1,3'])).toMatchObject({
      items: [{ name: 'pill' }],
      options: { days: '1,3' },
    });
  });
});
