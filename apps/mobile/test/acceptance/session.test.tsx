import { screen } from '@testing-library/react-native';

import { toLocalDate } from '../../src/domain/localDate';
import { createLearningCard } from '../../src/domain/scheduler';
import {
  CATALOG,
  createDueCards,
  createLearnedCards,
  createReviewCard,
  LIMIT_REACHED_LOG,
  NOW,
  YESTERDAY,
} from '../factories';
import {
  completeOnboarding,
  getCurrentTerm,
  gradeCurrentCard,
  pressButton,
  pressTestId,
  renderApp,
  renderSession,
  restartApp,
} from '../renderApp';

test('1: onboarding saves Spanish and the session shows Spanish translations', async () => {
  const device = await renderApp({ isFreshInstall: true });

  await pressTestId('language-option-es');
  await completeOnboarding();
  await pressTestId('start-session');

  expect(device.readStoredLearner().settings).toMatchObject({
    uiLanguage: 'es',
    translationLanguage: 'es',
  });
  expect(screen.getByText('presión arterial')).toBeOnTheScreen();
});

test('2: a free learner with five new terms today gets only reviews', async () => {
  await renderSession({ cards: createDueCards(2), logs: [LIMIT_REACHED_LOG] });

  await gradeCurrentCard('good');
  await gradeCurrentCard('good');

  expect(screen.getByTestId('session-summary')).toBeOnTheScreen();
});

test('3: a premium learner with five new terms today gets a sixth', async () => {
  const device = await renderSession({
    isPremium: true,
    cards: createLearnedCards(5),
    logs: [LIMIT_REACHED_LOG],
  });

  await pressButton('Continue');

  expect(device.readStoredLearner().logs.get(LIMIT_REACHED_LOG.date)?.newLearned).toBe(6);
});

test('4: a learning card graded Again returns after three other cards', async () => {
  await renderSession({
    cards: CATALOG.terms.slice(0, 6).map((term) => createLearningCard(term.id, NOW)),
  });

  const shownTerms = [getCurrentTerm()];
  for (const grade of ['again', 'easy', 'easy', 'easy'] as const) {
    await gradeCurrentCard(grade);
    shownTerms.push(getCurrentTerm());
  }

  expect(shownTerms).toEqual([
    'blood pressure',
    'tachycardia',
    'pulse',
    'temperature',
    'blood pressure',
  ]);
});

test('5: Good at interval 10 and ease 2.5 schedules the card 25 days ahead', async () => {
  const device = await renderSession({
    cards: [createReviewCard('pulse', { intervalDays: 10, easeFactor: 2.5 })],
    logs: [LIMIT_REACHED_LOG],
  });

  await gradeCurrentCard('good');

  const card = device.readStoredLearner().cards.get('pulse')!;
  expect(card.intervalDays).toBe(25);
  expect(toLocalDate(card.dueAt)).toBe('2027-02-03');
});

test.each([
  { lastActiveDate: YESTERDAY, expectedStreak: '5' },
  { lastActiveDate: '2027-01-07', expectedStreak: '1' },
])(
  '6: a streak of 4 last active on $lastActiveDate becomes $expectedStreak',
  async ({ lastActiveDate, expectedStreak }) => {
    await renderSession({
      cards: createDueCards(2),
      logs: [LIMIT_REACHED_LOG],
      streak: { current: 4, longest: 4, lastActiveDate },
    });

    await gradeCurrentCard('good');
    await pressButton('Close');

    expect(screen.getByTestId('streak-count')).toHaveTextContent(expectedStreak);
  },
);

test('9: offline, a session plays the cached audio of its topic', async () => {
  const device = await renderSession();
  device.server.isReachable = false;
  await restartApp(device);

  await pressTestId('start-session');
  await pressButton('Play pronunciation');

  expect(device.services.audioPlayer.playClip).toHaveBeenCalledWith(
    expect.stringMatching(/^file:.*blood-pressure\.mp3$/),
    1,
  );
});

test('9: offline, an uncached topic shows the placeholder and the offline audio message', async () => {
  const device = await renderApp({ cards: createLearnedCards(1) });
  device.server.isReachable = false;
  await restartApp(device);

  await pressTestId('start-session');

  expect(screen.getByTestId('term-picture-placeholder')).toBeOnTheScreen();
  expect(screen.getByText('Audio unavailable offline')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Audio unavailable offline' })).toBeDisabled();
});
