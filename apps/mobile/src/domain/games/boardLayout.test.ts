import { estimateLongestWordEm } from '../wordWidth';
import { getBoardFontScale, getMatchLayout, getTileFontScale } from './boardLayout';

const SMALL_WINDOW = { width: 320, height: 568, fontScale: 2 };
const LARGE_WINDOW = { width: 390, height: 844, fontScale: 2 };
const LONG_WORD = 'hypercholesterolaemia';
const SHORT_TEXTS = { termTexts: ['pain'], meaningTexts: ['dolor'], hasDefinitions: false };
const LONG_TEXTS = {
  termTexts: ['pain', 'capillary refill'],
  meaningTexts: ['Schmerz', 'Rekapillarisierung'],
  hasDefinitions: false,
};

describe('getTileFontScale', () => {
  test('fits the longest word of all texts inside the tile', () => {
    const fontScale = getTileFontScale(['pain', LONG_WORD], 280);

    expect(estimateLongestWordEm(LONG_WORD) * 16 * fontScale).toBeCloseTo(260);
  });

  test('is at least 1', () => {
    expect(getTileFontScale([LONG_WORD], 100)).toBe(1);
  });
});

describe('getBoardFontScale', () => {
  test('allows the maximum font scale in a large window', () => {
    expect(getBoardFontScale(['pain'], LARGE_WINDOW)).toBe(2);
  });

  test('is limited by the height of a small window', () => {
    expect(getBoardFontScale(['pain'], SMALL_WINDOW)).toBeCloseTo(1.5, 1);
  });

  test('is limited by a word that is wider than the board', () => {
    expect(getBoardFontScale([LONG_WORD], LARGE_WINDOW)).toBeLessThan(2);
  });
});

describe('getMatchLayout', () => {
  test('widens the column with the longer word at the default font scale', () => {
    const { flexByColumn } = getMatchLayout(LONG_TEXTS, { ...SMALL_WINDOW, fontScale: 1 });

    expect(flexByColumn).toEqual({ term: 7, meaning: estimateLongestWordEm('Rekapillarisierung') });
  });

  test('keeps two columns for enlarged words that fit them', () => {
    expect(getMatchLayout(SHORT_TEXTS, SMALL_WINDOW)).toEqual({
      maximumFontScale: 2,
      flexByColumn: { term: 7, meaning: 7 },
    });
  });

  test('has no columns for enlarged words that need the full width', () => {
    expect(getMatchLayout(LONG_TEXTS, SMALL_WINDOW)).toEqual({
      maximumFontScale: expect.closeTo(1.5, 1),
    });
  });
});
