import { expect, type Page } from '@playwright/test';

import type { LanguageCode } from '../src/constants/languages';
import { GAME_TYPES } from '../src/constants/study';
import type { GameType } from '../src/types/learner';
import { openApp, test } from './appDriver';
import {
  createGameDriver,
  findBankTile,
  findSentenceWords,
  findWordEnds,
  finishGame,
  type GameDriver,
  getCenter,
  openGame,
  selectBlankChoice,
  startDrag,
  tapWords,
} from './gamesDriver';

/** By answer count. */
const PERFECT_SCORES: Record<string, string> = {
  5: '600',
  6: '750',
  7: '900',
  8: '1,050',
  15: '2,100',
};
const CONTROL_TEST_ID_PATTERN = /^(match-|blank-choice|grid-cell-|key-|bank-tile)/;

async function startGame(
  page: Page,
  gameType: GameType,
  language: LanguageCode,
  fontScale = 1,
): Promise<GameDriver> {
  await openApp(page, { learner: 'premium', language, fontScale });
  await openGame(page, gameType);
  return createGameDriver(page, language);
}

/** Counts the controls whose centre is outside the viewport or behind another element. */
function countUnreachableControls(page: Page): Promise<number> {
  return page.getByTestId(CONTROL_TEST_ID_PATTERN).evaluateAll(
    (elements) =>
      elements.filter((element) => {
        const { x, y, width, height } = element.getBoundingClientRect();
        return !element.contains(document.elementFromPoint(x + width / 2, y + height / 2));
      }).length,
  );
}

test.describe('in Arabic at 320 × 568', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  for (const gameType of GAME_TYPES) {
    test(`${gameType} fits the screen and plays to a perfect score`, async ({ page }) => {
      const driver = await startGame(page, gameType, 'ar');
      await page.getByTestId(CONTROL_TEST_ID_PATTERN).first().waitFor();
      await expect.poll(() => countUnreachableControls(page)).toBe(0);

      const answerCount = await finishGame(driver, gameType);

      const expectedScore = String(PERFECT_SCORES[answerCount]);
      await expect(page.getByTestId('result-score')).toHaveText(expectedScore);
      await page.getByTestId('result-back').click();
      await expect(page.getByTestId('games-screen')).toContainText(expectedScore);
    });
  }

  test('the first word of a sentence is the leftmost tile', async ({ page }) => {
    const words = await findSentenceWords(await startGame(page, 'build', 'ar'));

    await tapWords(page, words.slice(0, 2));

    const firstCenter = await getCenter(page.getByTestId('sentence-tile-0'));
    const secondCenter = await getCenter(page.getByTestId('sentence-tile-1'));
    expect(firstCenter.x).toBeLessThan(secondCenter.x);
  });

  test('column 0 of the word search is leftmost, and its letter is drawn there', async ({
    page,
  }) => {
    await startGame(page, 'wordsearch', 'ar');

    const firstCenter = await getCenter(page.getByTestId('grid-cell-0-0'));
    const secondCenter = await getCenter(page.getByTestId('grid-cell-0-1'));
    const letterBox = await page
      .getByTestId('word-search-grid')
      .locator('text')
      .first()
      .boundingBox();

    expect(firstCenter.x).toBeLessThan(secondCenter.x);
    expect(letterBox?.x).toBeLessThan(firstCenter.x);
  });
});

test.describe('at 200% text size and 320 × 568', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  test('all match tiles have the same enlarged font size', async ({ page }) => {
    await startGame(page, 'match', 'de', 2);

    const fontSizes = await page
      .getByTestId(/^match-/)
      .getByText(/./)
      .evaluateAll((elements) =>
        elements.map((element) => parseFloat(getComputedStyle(element).fontSize)),
      );

    expect(new Set(fontSizes).size).toBe(1);
    expect(fontSizes[0]).toBeGreaterThan(22);
  });

  test('the word bank starts in the viewport', async ({ page }) => {
    await startGame(page, 'build', 'de', 2);

    await expect(page.getByTestId('bank-tile').first()).toBeInViewport({ ratio: 1 });
  });

  test('a definition fits below the word search grid', async ({ page }) => {
    await startGame(page, 'wordsearch', 'en', 2);
    const definition = page.getByTestId('word-meaning').first();

    await definition.evaluate((element) => element.scrollIntoView({ block: 'center' }));

    await expect(definition).toBeInViewport({ ratio: 1 });
  });

  test('the next question starts at scroll offset 0', async ({ page }) => {
    await selectBlankChoice(await startGame(page, 'blank', 'de', 2));
    await page.getByTestId('blank-choice').last().scrollIntoViewIfNeeded();

    await page.getByTestId('game-continue').click();

    await expect(page.getByTestId('game-content')).toHaveJSProperty('scrollTop', 0);
  });

  test('Start session is in the viewport of the locked Games tab', async ({ page }) => {
    await openApp(page, { learner: '3-learned', language: 'de', fontScale: 2 });

    await page.getByTestId('tab-games').click();

    await expect(page.getByTestId('games-start-session')).toBeInViewport({ ratio: 1 });
  });
});

test('the crossword clue doubles at 200% text size on a large phone', async ({ page }) => {
  await page.setViewportSize({ width: 430, height: 932 });

  await startGame(page, 'crossword', 'en', 2);

  await expect(page.getByTestId('crossword-clue')).toHaveCSS('font-size', '26px');
});

test('tapping the first and last letters finds a word', async ({ page }) => {
  const [firstCell, lastCell] = await findWordEnds(await startGame(page, 'wordsearch', 'en'));

  await firstCell.click();
  await lastCell.click();

  await expect(page.getByTestId('word-clue-found').getByLabel('Correct!')).toHaveCount(1);
});

test('the other tiles move aside before a dragged tile is released', async ({ page }) => {
  const [firstWord = '', secondWord = ''] = await findSentenceWords(
    await startGame(page, 'build', 'en'),
  );
  await tapWords(page, [secondWord]);

  await startDrag(findBankTile(page, firstWord), page.getByTestId('sentence-tile-0'));

  await expect(page.getByTestId('sentence-tile-1')).toHaveText(secondWord);
});

test('dragging a tile to the word bank removes it from the sentence', async ({ page }) => {
  const words = await findSentenceWords(await startGame(page, 'build', 'en'));
  await tapWords(page, words.slice(0, 1));

  await startDrag(page.getByTestId('sentence-tile-0'), page.getByTestId('bank-tile').last());
  await page.mouse.up();

  await expect(page.getByTestId('bank-tile')).toHaveCount(words.length);
});
