import { expect, type Page, test as baseTest } from '@playwright/test';

import type { UrlOptions } from '../dev/browser/urlOptions';
import type { Grade } from '../src/types/learner';

/** Fails a test on an uncaught exception in the page. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const pageErrors: Error[] = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    // With PREVIEW_URL, this keeps Fast Refresh from reloading the page during a test.
    await page.routeWebSocket(/\/(hot|message)/, () => undefined);
    // A game is seeded by its UUID, so sequential UUIDs make each run play the same games.
    await page.addInitScript(() => {
      let uuidCount = 0;
      crypto.randomUUID = () => `00000000-0000-4000-8000-${String(++uuidCount).padStart(12, '0')}`;
    });
    await runTest(page);
    expect(pageErrors).toEqual([]);
  },
});

export async function openApp(page: Page, options: UrlOptions = {}): Promise<void> {
  const query = new URLSearchParams(
    Object.entries(options).map(([name, value]) => [name, String(value)]),
  );
  await page.goto(`/?${query}`);
  await page
    .getByTestId(options.learner ? 'tab-home' : 'onboarding-continue')
    .waitFor({ timeout: 90_000 });
}

export async function chooseDevOption(
  page: Page,
  groupName: string,
  choice: string,
): Promise<void> {
  await page.getByTestId('dev-panel-handle').click();
  await page
    .getByRole('group', { name: groupName })
    .getByRole('button', { name: choice, exact: true })
    .click();
  await page.getByTestId('sheet-close').last().click();
}

export async function gradeCard(page: Page, grade: Grade): Promise<void> {
  await page.getByTestId('reveal-answer').click();
  await page.getByTestId(`grade-${grade}`).click();
}

/** Continues past each introduction and gives each quiz `grade`, until the summary shows. */
export async function finishSession(page: Page, grade: Grade): Promise<void> {
  const mainButton = page.getByTestId(/^(introduction-continue|reveal-answer|summary-done)$/);
  for (;;) {
    // The trial click waits until the double-tap guard has ended.
    await mainButton.click({ trial: true });
    const testId = await mainButton.getAttribute('data-testid');
    if (testId === 'summary-done') return;
    if (testId === 'reveal-answer') await gradeCard(page, grade);
    else await mainButton.click();
  }
}
