import { expect, type Locator, type Page } from '@playwright/test';

import type { LanguageCode } from '../src/constants/languages';
import { findGridWord } from '../src/domain/games/gridWords';
import { getMeaning, listExamples } from '../src/domain/termText';
import type { Term } from '../src/types/catalog';
import { catalogSchema } from '../src/types/catalogSchemas';
import type { GameType } from '../src/types/learner';

/** Keeps each step shorter than half a tile: the browser build can miss a longer pointer move. */
const DRAG_STEP_COUNT = 20;

/** Derives every answer from the text on the page and from the served catalog. */
export interface GameDriver {
  page: Page;
  terms: Term[];
  language: LanguageCode;
}

function requireValue<Value>(value: Value | null | undefined, description: string): Value {
  if (value === undefined || value === null) throw new Error(`Not found: ${description}.`);
  return value;
}

export async function createGameDriver(page: Page, language: LanguageCode): Promise<GameDriver> {
  const urls = await page.evaluate(() =>
    performance.getEntriesByType('resource').map((entry) => entry.name),
  );
  const catalogUrl = requireValue(
    urls.find((url) => url.endsWith('/catalog')),
    'the catalog request',
  );
  const response = await page.request.get(catalogUrl);
  return { page, language, terms: catalogSchema.parse(await response.json()).terms };
}

export async function openGame(page: Page, gameType: GameType): Promise<void> {
  await page.getByTestId('tab-games').click();
  await page.getByTestId(`open-game-${gameType}`).click();
  await page.getByTestId(`game-${gameType}`).waitFor();
}

/** Waits until `locator` has stopped moving. */
export async function getCenter(locator: Locator): Promise<{ x: number; y: number }> {
  await locator.hover({ trial: true });
  const { x, y, width, height } = requireValue(
    await locator.boundingBox(),
    `the box of ${locator}`,
  );
  return { x: x + width / 2, y: y + height / 2 };
}

/** Ends `offsetY` below the centre of `target`, and leaves the mouse button pressed. */
export async function startDrag(source: Locator, target: Locator, offsetY = 0): Promise<void> {
  const { mouse } = source.page();
  const start = await getCenter(source);
  const end = await getCenter(target);
  await mouse.move(start.x, start.y);
  await mouse.down();
  await mouse.move(end.x, end.y + offsetY, { steps: DRAG_STEP_COUNT });
}

function filterByText(locator: Locator, text: string): Locator {
  return locator.filter({ has: locator.page().getByText(text, { exact: true }) }).first();
}

export async function findPair({
  page,
  terms,
  language,
}: GameDriver): Promise<Record<'term' | 'meaning' | 'otherMeaning', Locator>> {
  const enabledButtons = page.getByRole('button', { disabled: false });
  const termText = await page.getByTestId('match-term').and(enabledButtons).first().innerText();
  const meaningTiles = page.getByTestId('match-meaning').and(enabledButtons);
  const visibleMeanings = await meaningTiles.allInnerTexts();
  const meanings = terms
    .filter((term) => term.term === termText)
    .map((term) => getMeaning(term, language).text);
  const meaningIndex = visibleMeanings.findIndex((text) => meanings.includes(text));
  return {
    term: filterByText(page.getByTestId('match-term'), termText),
    meaning: meaningTiles.nth(meaningIndex),
    otherMeaning: meaningTiles.nth((meaningIndex + 1) % visibleMeanings.length),
  };
}

export async function matchPair(driver: GameDriver): Promise<void> {
  const { term, meaning } = await findPair(driver);
  await term.click();
  await meaning.click();
}

export async function selectBlankChoice(
  { page, terms }: GameDriver,
  isCorrect = true,
): Promise<void> {
  const sentence = await page.getByTestId('blank-sentence').filter({ hasText: '___' }).innerText();
  const choices = await page.getByTestId('blank-choice').allInnerTexts();
  const hasSentence = (term: Term): boolean =>
    listExamples(term).some(
      ({ parts }) =>
        parts &&
        sentence.endsWith(`_${parts.after}`) &&
        sentence.includes(parts.before.replace(/\ban? $/i, '')),
    );
  const answer = requireValue(
    terms.find((term) => choices.includes(term.term) && hasSentence(term)),
    `the term for "${sentence}"`,
  );
  await page
    .getByTestId('blank-choice')
    .nth(choices.findIndex((choice) => (choice === answer.term) === isCorrect))
    .click();
}

async function findCrosswordAnswer({ page, terms }: GameDriver): Promise<string> {
  const clue = await page.getByTestId('crossword-clue').innerText();
  const term = terms.find(({ definition }) => definition === clue);
  return requireValue(term && findGridWord(term), `the answer to "${clue}"`).letters;
}

export async function typeLetters(page: Page, letters: string): Promise<void> {
  for (const letter of letters) await page.getByTestId(`key-${letter}`).click();
}

export async function solveCrosswordClue(driver: GameDriver): Promise<void> {
  const { page } = driver;
  const progress = await page.getByTestId('game-progress').innerText();
  for (const letter of await findCrosswordAnswer(driver)) {
    // Crossing entries can supply the last letters.
    if ((await page.getByTestId('game-progress').innerText()) !== progress) return;
    await typeLetters(page, letter);
  }
}

/** Locates the first unsolved word. It searches no direction that runs from right to left. */
export async function findWordEnds({
  page,
  terms,
  language,
}: GameDriver): Promise<[Locator, Locator]> {
  const meaning = await page
    .getByTestId('word-clue')
    .first()
    .getByTestId('word-meaning')
    .innerText();
  const words = terms
    .filter((term) => getMeaning(term, language).text === meaning)
    .flatMap((term) => findGridWord(term)?.letters ?? []);
  const letters = await page.getByTestId('word-search-grid').locator('text').allTextContents();
  const columnCount = await page.getByTestId(/^grid-cell-0-/).count();

  for (const word of words.sort((first, second) => second.length - first.length)) {
    for (const startIndex of letters.keys()) {
      const row = Math.floor(startIndex / columnCount);
      const column = startIndex % columnCount;
      for (const [rowStep, columnStep] of [
        [0, 1],
        [1, 0],
        [1, 1],
        [-1, 1],
      ] as const) {
        const endRow = row + rowStep * (word.length - 1);
        const endColumn = column + columnStep * (word.length - 1);
        const indexStep = rowStep * columnCount + columnStep;
        if (
          endColumn < columnCount &&
          [...word].every((letter, index) => letters[startIndex + index * indexStep] === letter)
        ) {
          return [
            page.getByTestId(`grid-cell-${row}-${column}`),
            page.getByTestId(`grid-cell-${endRow}-${endColumn}`),
          ];
        }
      }
    }
  }
  throw new Error(`The grid has no word with the meaning "${meaning}".`);
}

export async function dragAcrossWord(driver: GameDriver): Promise<void> {
  await startDrag(...(await findWordEnds(driver)));
  await driver.page.mouse.up();
}

export async function findSentenceWords({ page, terms }: GameDriver): Promise<string[]> {
  await page.getByTestId('bank-tile').first().waitFor();
  const tileTexts = (await page.getByTestId('bank-tile').allInnerTexts()).sort().join(' ');
  const sentence = terms
    .flatMap((term) => term.examples)
    .find((example) => example.split(' ').sort().join(' ') === tileTexts);
  return requireValue(sentence, `an example with the words "${tileTexts}"`).split(' ');
}

export function findBankTile(page: Page, word: string): Locator {
  return filterByText(page.getByTestId('bank-tile'), word);
}

export async function tapWords(page: Page, words: readonly string[]): Promise<void> {
  for (const [wordIndex, word] of words.entries()) {
    await findBankTile(page, word).click();
    await expect(page.getByTestId(`sentence-tile-${wordIndex}`)).toHaveText(word);
  }
}

/** Holds `source` over the row below `target`. */
export async function startDragBelow(source: Locator, target: Locator): Promise<void> {
  const { height } = requireValue(await target.boundingBox(), `the box of ${target}`);
  await startDrag(source, target, height);
}

/** Taps every word but the first, then drags the first in front of the others. */
export async function buildSentence(driver: GameDriver): Promise<void> {
  const { page } = driver;
  const [firstWord = '', ...otherWords] = await findSentenceWords(driver);
  await tapWords(page, otherWords);
  await startDrag(findBankTile(page, firstWord), page.getByTestId('sentence-tile-0'));
  await page.mouse.up();
  await page.getByTestId('game-check').click();
}

const ANSWER_ACTIONS: Record<GameType, (driver: GameDriver) => Promise<void>> = {
  match: matchPair,
  blank: selectBlankChoice,
  crossword: solveCrosswordClue,
  wordsearch: dragAcrossWord,
  build: buildSentence,
};

/** Answers the remaining questions correctly, until the result shows. Returns the answer count. */
export async function finishGame(driver: GameDriver, gameType: GameType): Promise<number> {
  const { page } = driver;
  const progress = page.getByTestId('game-progress');
  const [initialCount = 0, total = 0] = (await progress.innerText()).split('/').map(Number);
  for (let answerCount = initialCount; answerCount < total; answerCount += 1) {
    await expect(progress).toHaveText(`${answerCount}/${total}`);
    await ANSWER_ACTIONS[gameType](driver);
    if (gameType === 'blank' || gameType === 'build')
      await page.getByTestId('game-continue').click();
  }
  await page.getByTestId('game-result').waitFor();
  return total;
}
