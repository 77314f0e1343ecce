import { fireEvent, screen, within } from '@testing-library/react-native';

import {
  CATALOG,
  createCatalog,
  createLearnedCards,
  createTerm,
  TODAY,
  YESTERDAY,
} from '../../../test/factories';
import { createTermWithExamples } from '../../../test/gameFactories';
import { advanceTime, pressButton, pressTestId, renderApp } from '../../../test/renderApp';
import type { TestDevice, TestDeviceOptions } from '../../../test/testDevice';
import type { Catalog } from '../../types/catalog';
import type { GameType } from '../../types/learner';
import { FEEDBACK_DELAY_MS } from './hooks/useFeedbackDelay';

/** They have neither an example span nor a grid answer, so they serve only as distractors. */
const DISTRACTOR_TERMS = ['B1', 'B2', 'B3', 'B6', 'B9', 'B12'].map((text) =>
  createTerm(text, { exampleDetails: undefined }),
);
const FEVER_TERM = {
  ...createTermWithExamples('fever', 'He has a [fever] today.'),
  translations: { es: 'fiebre' },
};
const ONE_QUESTION_CATALOG = createCatalog([FEVER_TERM, ...DISTRACTOR_TERMS]);

function renderHome(catalog: Catalog, options: TestDeviceOptions = {}): Promise<TestDevice> {
  return renderApp({ catalog, cards: createLearnedCards(Infinity, catalog), ...options });
}

async function renderGame(
  gameType: GameType,
  options: TestDeviceOptions = {},
): Promise<TestDevice> {
  const device = await renderHome(options.catalog ?? ONE_QUESTION_CATALOG, {
    isPremium: true,
    ...options,
  });
  await pressTestId('tab-games');
  await pressTestId(`open-game-${gameType}`);
  return device;
}

async function finishBlankGame(choice = 'fever'): Promise<void> {
  await pressButton(choice);
  await pressButton('Continue');
}

/** Activates a button as a screen reader does. */
function activateButton(name: string | RegExp): void {
  fireEvent(screen.getByLabelText(name), 'accessibilityAction', {
    nativeEvent: { actionName: 'activate' },
  });
}

function getLabels(testId: string | RegExp): string[] {
  return screen
    .getAllByTestId(testId)
    .map(({ props }) => props.accessibilityLabel ?? props['aria-label']);
}

describe('a finished game', () => {
  test('is stored and extends the streak', async () => {
    const device = await renderGame('blank', {
      streak: { current: 4, longest: 4, lastActiveDate: YESTERDAY },
    });

    await finishBlankGame();

    expect([...device.readStoredLearner().gameResults.values()]).toMatchObject([
      { gameType: 'blank', date: TODAY, score: 100, termIds: ['fever'], isGameOfDay: true },
    ]);
    expect(screen.getByText('5-day streak')).toBeOnTheScreen();
  });

  test('opened from Home leads to Games, which shows it as played with its best score', async () => {
    await renderHome(ONE_QUESTION_CATALOG);
    await pressTestId('home-game-of-day');
    await finishBlankGame();

    await pressButton('Back to Games');

    const gamesScreen = within(screen.getByTestId('games-screen'));
    expect(gamesScreen.getByText('Played')).toBeOnTheScreen();
    expect(gamesScreen.getByText('Best: 100')).toBeOnTheScreen();
  });

  test('lists the missed terms', async () => {
    await renderGame('blank');

    await finishBlankGame(getLabels('blank-choice').find((label) => label !== 'fever'));

    expect(screen.getByTestId('term-row-fever')).toBeOnTheScreen();
  });

  test('shows a failed save, and a repeated retry stores one result', async () => {
    const device = await renderGame('blank');
    device.storage.multiSet.mockRejectedValueOnce(new Error('SQLITE_FULL'));
    await finishBlankGame();
    expect(device.readStoredLearner().gameResults.size).toBe(0);

    fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
    await pressButton('Retry');

    expect(device.readStoredLearner().gameResults.size).toBe(1);
    expect(screen.queryByText(/could not be saved/)).toBeNull();
  });

  test('can be replayed by a free learner on the same day', async () => {
    const device = await renderGame('blank', { isPremium: false });
    await finishBlankGame();

    await pressButton('Play again');
    await finishBlankGame();

    expect(device.readStoredLearner().gameResults.size).toBe(2);
  });

  test('needs premium for a replay after midnight', async () => {
    await renderGame('blank', { isPremium: false, now: new Date(`${TODAY}T23:59:58`) });
    await advanceTime(3000);
    await finishBlankGame();

    await pressButton('Play again');

    expect(screen.getByTestId('paywall')).toBeOnTheScreen();
  });
});

describe('closing a game', () => {
  test('needs no confirmation before the first input', async () => {
    await renderGame('blank');

    await pressTestId('navigation-close');

    expect(screen.queryByTestId('game-blank')).toBeNull();
  });

  test.each([
    ['Keep playing', 1],
    ['Leave game', 0],
  ])('midway asks first, and "%s" leaves %i game open', async (buttonName, expectedCount) => {
    await renderGame('crossword');
    await pressButton('F');

    await pressTestId('navigation-close');
    await pressButton(buttonName);

    expect(screen.queryAllByTestId('game-crossword')).toHaveLength(expectedCount);
  });
});

test('a game without a suitable term says so', async () => {
  await renderGame('crossword', { catalog: createCatalog(DISTRACTOR_TERMS) });

  expect(screen.getByText('This game needs more words')).toBeOnTheScreen();
});

test('a matched pair plays the pronunciation of its term', async () => {
  const device = await renderGame('match', { catalog: CATALOG, settings: { autoplayAudio: true } });
  const term = CATALOG.terms.find((candidate) => getLabels('match-term').includes(candidate.term));

  await pressButton(term?.term ?? '');
  await pressButton(term?.translations.es ?? '');

  expect(device.services.audioPlayer.playClip).toHaveBeenCalledWith(
    expect.stringContaining(`${term?.id}.mp3`),
    1,
  );
});

test('an answered blank shows the completed sentence and the meaning', async () => {
  await renderGame('blank');
  expect(screen.getByText(/^He has a\/an _+ today\.$/)).toBeOnTheScreen();

  await pressButton('fever');

  expect(screen.getByText('He has a fever today.')).toBeOnTheScreen();
  expect(screen.getByText('fiebre')).toBeOnTheScreen();
});

test.each([
  [
    'next question',
    createCatalog([
      FEVER_TERM,
      createTermWithExamples('rash', 'It is a [rash].'),
      ...DISTRACTOR_TERMS,
    ]),
  ],
  ['result', ONE_QUESTION_CATALOG],
])('Continue moves the screen reader focus to the %s', async (_, catalog) => {
  const { services } = await renderGame('blank', { catalog });
  await pressButton(getLabels('blank-choice')[0] ?? '');
  jest.mocked(services.device.moveScreenReaderFocus).mockClear();

  await pressButton('Continue');

  expect(services.device.moveScreenReaderFocus).toHaveBeenCalledTimes(1);
});

test('a crossword entry corrected with Check and Reveal scores 50', async () => {
  await renderGame('crossword');
  for (const name of ['F', 'E', 'V', 'E', 'X', 'Check']) await pressButton(name);
  expect(screen.getByText('1 wrong letter')).toBeOnTheScreen();

  await pressButton('Reveal a letter');
  await advanceTime(FEEDBACK_DELAY_MS);

  expect(screen.getByTestId('result-score')).toHaveTextContent('50');
});

describe('the word search', () => {
  test('shows a word only after its hint', async () => {
    await renderGame('wordsearch');
    expect(screen.queryByText('FEVER')).toBeNull();

    await pressButton('Show the word');

    expect(screen.getByText('FEVER')).toBeOnTheScreen();
  });

  test('lets a screen reader select a first letter', async () => {
    await renderGame('wordsearch');

    activateButton(/row 1, column 1$/);

    expect(screen.getByTestId('grid-cell-0-0')).toBeSelected();
  });
});

test('adding and removing one of five sentence tiles ten times leaves five tiles', async () => {
  await renderGame('build');
  const layoutEvent = { nativeEvent: { layout: { width: 80, height: 44 } } };
  for (const view of screen.getAllByTestId(/^(sentence-board|bank-slot)$/, {
    includeHiddenElements: true,
  }))
    fireEvent(view, 'layout', layoutEvent);

  for (let repeatIndex = 0; repeatIndex < 10; repeatIndex += 1) {
    activateButton('He');
    activateButton('He, word 1 of the sentence');
  }

  expect(getLabels(/^(bank|sentence)-tile/).sort()).toEqual(['He', 'a', 'fever', 'has', 'today.']);
});
