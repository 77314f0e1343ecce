import { chooseDevOption } from '../appDriver';
import {
  buildSentence,
  createGameDriver,
  dragAcrossWord,
  findBankTile,
  findPair,
  findSentenceWords,
  findWordEnds,
  finishGame,
  matchPair,
  openGame,
  selectBlankChoice,
  solveCrosswordClue,
  startDrag,
  startDragBelow,
  tapWords,
  typeLetters,
} from '../gamesDriver';
import { captureFlow } from './captureFlow';

for (const learner of ['3-learned', '10-learned'] as const) {
  captureFlow(`games: tab, ${learner}`, { learner }, async ({ page, captureScreen }) => {
    await captureScreen(`games-home-${learner}`);
    await page.getByTestId('tab-games').click();
    await captureScreen(`games-${learner}`);
  });
}

captureFlow(
  'games: match pairs',
  { learner: 'premium' },
  async ({ page, language, captureScreen }) => {
    const driver = await createGameDriver(page, language);
    await openGame(page, 'match');
    await matchPair(driver);
    const { term, meaning, otherMeaning } = await findPair(driver);
    for (const tile of [term, otherMeaning, term]) await tile.click();
    await captureScreen('game-match');
    await meaning.click();
    await page.getByTestId('navigation-close').click();
    await captureScreen('game-leave');
    await page.getByTestId('game-keep-playing').click();
    await chooseDevOption(page, 'Storage', 'full');
    await finishGame(driver, 'match');
    await captureScreen('game-save-failed');
    await chooseDevOption(page, 'Storage', 'normal');
    await page.getByTestId('result-retry').click();
    await captureScreen('game-result');
    await page.getByTestId('result-back').click();
    await captureScreen('games-premium');
  },
);

captureFlow(
  'games: fill in the blank',
  { learner: 'premium' },
  async ({ page, language, captureScreen }) => {
    const driver = await createGameDriver(page, language);
    await openGame(page, 'blank');
    await captureScreen('game-blank');
    await selectBlankChoice(driver);
    await captureScreen('game-blank-correct');
    await page.getByTestId('game-continue').click();
    await selectBlankChoice(driver, false);
    await captureScreen('game-blank-incorrect');
  },
);

captureFlow(
  'games: crossword',
  { learner: 'premium' },
  async ({ page, language, captureScreen }) => {
    const driver = await createGameDriver(page, language);
    await openGame(page, 'crossword');
    await solveCrosswordClue(driver);
    await solveCrosswordClue(driver);
    await page.getByTestId('crossword-reveal').click();
    await captureScreen('game-crossword');
    await typeLetters(page, 'Q');
    await page.getByTestId('game-check').click();
    await captureScreen('game-crossword-checked');
  },
);

captureFlow(
  'games: word search',
  { learner: 'premium' },
  async ({ page, language, captureScreen }) => {
    const driver = await createGameDriver(page, language);
    await openGame(page, 'wordsearch');
    await dragAcrossWord(driver);
    await page.getByTestId('word-clue-found').waitFor();
    await page.getByTestId('word-hint').first().click();
    await startDrag(...(await findWordEnds(driver)));
    await captureScreen('game-word-search');
  },
);

captureFlow(
  'games: build the sentence',
  { learner: 'premium' },
  async ({ page, language, captureScreen }) => {
    const driver = await createGameDriver(page, language);
    await openGame(page, 'build');
    await buildSentence(driver);
    await captureScreen('game-build-correct');
    await page.getByTestId('game-continue').click();
    const [firstWord = '', secondWord = '', thirdWord = '', ...otherWords] =
      await findSentenceWords(driver);
    await tapWords(page, [firstWord, thirdWord]);
    await startDragBelow(findBankTile(page, secondWord), page.getByTestId('sentence-tile-1'));
    await captureScreen('game-build');
    await page.mouse.up();
    for (const word of otherWords) await findBankTile(page, word).click();
    await page.getByTestId('game-check').click();
    await captureScreen('game-build-incorrect');
  },
);
