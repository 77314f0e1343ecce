import { expect } from '@playwright/test';

import { finishSession, openApp, test } from './appDriver';

test('a newcomer picks Spanish, finishes a session and keeps the progress after a restart', async ({
  page,
}) => {
  await openApp(page);
  for (const testId of [
    'language-option-es',
    'onboarding-continue',
    'role-option-nurse',
    'onboarding-continue',
    'onboarding-continue',
    'onboarding-continue',
    'disclaimer-accept',
    'start-session',
  ]) {
    await page.getByTestId(testId).click();
  }
  await expect(page.getByTestId('card-term')).toHaveText('blood pressure');
  await expect(page.getByText('presión arterial')).toBeVisible();
  await expect(page.getByTestId('term-picture').locator('img').last()).toHaveJSProperty(
    'naturalWidth',
    800,
  );

  await finishSession(page, 'good');
  await expect(page.getByTestId('session-summary')).toBeVisible();

  await page.reload();
  await expect(page.getByTestId('streak-count')).toHaveText('1');
  await expect(page.getByTestId('topic-row-vital-signs')).toContainText('5/');
});

test('a downloaded clip plays to its end', async ({ page }) => {
  await page.addInitScript(() => {
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function playAndReport() {
      this.addEventListener('ended', () => (document.title = 'Clip ended'));
      return play.call(this);
    };
  });
  await openApp(page, { learner: 'first-day' });

  await page.getByTestId('start-session').click();

  await expect(page).toHaveTitle('Clip ended');
});

test('a swipe to the right grades the card', async ({ page }) => {
  await openApp(page, { learner: '3-learned' });
  for (const testId of ['start-session', 'know-term', 'reveal-answer'])
    await page.getByTestId(testId).click();
  await page.getByTestId('grade-good').click({ trial: true });
  const gradedTerm = await page.getByTestId('card-term').innerText();

  await page.mouse.move(80, 680);
  await page.mouse.down();
  await page.mouse.move(300, 680, { steps: 12 });
  await page.mouse.up();

  await expect(page.getByTestId('reveal-answer')).toBeVisible();
  await expect(page.getByRole('heading', { name: gradedTerm, exact: true })).toBeHidden();
});

test('a double tap on a row opens its sheet without closing it again', async ({ page }) => {
  await openApp(page, { learner: 'first-day' });
  await page.getByTestId('tab-profile').click();

  await page.getByTestId('setting-dailyGoalMin').dblclick();

  await page.getByTestId('sheet-close').click({ trial: true });
  await expect(page.getByRole('radiogroup')).toBeVisible();
});
