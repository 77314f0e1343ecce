import { screen } from '@testing-library/react-native';

import { createLearnedCards } from '../factories';
import { pressButton, pressTestId, renderApp } from '../renderApp';

async function renderGamesTab(learnedCount: number): Promise<void> {
  await renderApp({ cards: createLearnedCards(learnedCount) });
  await pressTestId('tab-games');
}

test('7: a free learner with 10 learned terms can open the Game of the Day', async () => {
  await renderGamesTab(10);

  await pressButton('Play');

  expect(screen.getByText('Choose the missing term')).toBeOnTheScreen();
});

test('7: another game opens the Paywall', async () => {
  await renderGamesTab(10);

  await pressButton(/Crossword/);

  expect(screen.getByTestId('paywall')).toBeOnTheScreen();
});

test('8: with 3 learned terms, Games asks for 3 more', async () => {
  await renderGamesTab(3);

  expect(screen.getByText('Learn 3 more words to play')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /Crossword/ })).toBeDisabled();
});

test('8: the request for more terms starts a session', async () => {
  await renderGamesTab(3);

  await pressButton('Start session');

  expect(screen.getByTestId('card-term')).toBeOnTheScreen();
});
