import { screen } from '@testing-library/react-native';

import { createLog, createReviewCard, YESTERDAY } from '../../../test/factories';
import {
  getCurrentTerm,
  pressButton,
  pressElement,
  pressTestId,
  renderApp,
} from '../../../test/renderApp';
import type { TestDeviceOptions } from '../../../test/testDevice';

async function renderProgress(overrides?: TestDeviceOptions): Promise<void> {
  await renderApp({
    cards: [
      createReviewCard('pulse', { lapses: 3 }),
      createReviewCard('cough', {
        learnedOn: YESTERDAY,
        dueAt: new Date('2027-01-11T12:00').toISOString(),
      }),
    ],
    logs: ['2026-12-20', YESTERDAY].map((date) => createLog(date, { isStudyDay: true })),
    streak: { current: 1, longest: 12, lastActiveDate: YESTERDAY },
    ...overrides,
  });
  await pressTestId('streak-count');
}

test('the first-day state starts a session', async () => {
  await renderApp();
  await pressTestId('tab-profile');
  await pressTestId('open-progress');
  expect(screen.getByText('Your progress starts today')).toBeOnTheScreen();

  await pressTestId('progress-start-session');

  expect(getCurrentTerm()).toBe('blood pressure');
});

test('shows the current and the longest streak', async () => {
  await renderProgress();

  expect(screen.getByTestId('progress-streak')).toHaveTextContent(/1-day streak.*12Longest streak/);
});

test('a broken streak keeps the longest streak', async () => {
  await renderProgress({ streak: { current: 12, longest: 12, lastActiveDate: '2026-12-20' } });

  expect(screen.getByTestId('progress-streak')).toHaveTextContent(/No streak.*12Longest streak/);
});

test('the calendar labels each day', async () => {
  await renderProgress();

  expect(screen.getByLabelText('8 January: studied')).toBeOnTheScreen();
  expect(screen.getByLabelText('7 January: not studied')).toBeOnTheScreen();
});

test('the calendar goes back to the first month with a study day', async () => {
  await renderProgress();

  await pressTestId('calendar-previous');

  expect(screen.getByLabelText('20 December: studied')).toBeOnTheScreen();
  expect(screen.getByTestId('calendar-previous')).toBeDisabled();
});

test('the text equivalent of the learned chart follows the period', async () => {
  await renderProgress();
  expect(screen.getByLabelText('Terms learned: 0 before 20 Dec 2026, 2 today')).toBeOnTheScreen();

  await pressTestId('chart-period-week');

  expect(screen.getByLabelText('Terms learned: 1 before 3 Jan 2027, 2 today')).toBeOnTheScreen();
});

test('the forecast has a text equivalent for each day', async () => {
  await renderProgress();

  expect(screen.getAllByLabelText(/day: \d reviews?$/)).toHaveLength(7);
  expect(screen.getByLabelText('Today: 1 review')).toBeOnTheScreen();
  expect(screen.getByLabelText('Monday: 1 review')).toBeOnTheScreen();
});

test('choosing an exam shows its progress', async () => {
  await renderProgress();

  await pressButton('Choose exams');
  await pressElement(screen.getByRole('checkbox', { name: 'OET' }));
  await pressButton('Done');

  expect(screen.getByTestId('exam-progress-OET')).toHaveTextContent(/2 of 16 terms learned/);
});

test('a missed term opens its card', async () => {
  await renderProgress();

  await pressElement(screen.getByLabelText('Missed 3 times'));

  expect(getCurrentTerm()).toBe('pulse');
});
