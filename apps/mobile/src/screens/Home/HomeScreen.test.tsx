import { screen } from '@testing-library/react-native';

import { TODAY } from '../../../test/factories';
import { renderApp } from '../../../test/renderApp';
import { setSmallWindow } from '../../../test/renderComponent';
import { GameArtwork } from '../../components/games/GameArtwork';
import { addDays } from '../../domain/localDate';

function listTexts(pattern: RegExp): string[] {
  return screen.getAllByText(pattern).map((text) => text.props.children);
}

test.each([
  [1, ['new terms left', 'Start session']],
  [2, ['Start session', 'new terms left']],
])('at font scale %i the session card has the order %j', async (fontScale, expectedTexts) => {
  setSmallWindow(fontScale);
  await renderApp();
  expect(listTexts(/Start session|new terms left/)).toEqual(expectedTexts);
});

test('in a short window the session card precedes the broken streak banner', async () => {
  setSmallWindow(1);
  await renderApp({ streak: { current: 4, longest: 4, lastActiveDate: addDays(TODAY, -3) } });
  expect(listTexts(/^Start /)).toEqual(['Start session', 'Start a new streak today']);
});

test.each([
  [1, 1],
  [2, 0],
])('at font scale %i the game card has %i pictures', async (fontScale, expectedCount) => {
  setSmallWindow(fontScale);
  await renderApp();
  expect(screen.UNSAFE_queryAllByType(GameArtwork)).toHaveLength(expectedCount);
});

test('a topic row announces its progress once', async () => {
  await renderApp();
  expect(screen.getAllByRole('button', { name: /terms learned/ })).not.toHaveLength(0);
  expect(screen.queryByRole('progressbar')).toBeNull();
});
