import { readFile } from 'node:fs/promises';

import { expect, type Locator } from '@playwright/test';

import { openApp, test } from './appDriver';
import { BACKUP_V1_TEXT, openFromProfile, pickBackupFile } from './profileDriver';

function getBounds(locator: Locator): Promise<DOMRect> {
  return locator.evaluate((element) => element.getBoundingClientRect().toJSON() as DOMRect);
}

test('settings persist after a reload', async ({ page }) => {
  await openApp(page, { learner: '3-learned' });
  await openFromProfile(page, 'setting-cardStyle');
  await page.getByRole('radio', { name: 'Mixed' }).click();
  await page.getByTestId('setting-translationLanguage').click();
  await page.getByTestId('language-option-es').click();
  await page.getByTestId('sheet-close').waitFor({ state: 'hidden' });

  await page.reload();
  await page.getByTestId('tab-profile').click();

  await expect(page.getByRole('button', { name: 'Card style, Mixed' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Translation language, Español' })).toBeVisible();
});

test('reminders turn on after the permission is granted in the system settings', async ({
  page,
}) => {
  await openApp(page, { learner: '3-learned', notifications: 'deny' });
  await page.getByTestId('tab-profile').click();

  await page.getByRole('button', { name: 'Enable in system settings' }).click();

  await expect(page.getByRole('switch', { name: 'Daily reminder' })).toBeChecked();
});

test('downloaded media has a size until it is cleared', async ({ page }) => {
  await openApp(page, { learner: '3-learned' });
  await page.getByTestId('tab-profile').click();
  const mediaRow = page.getByTestId('open-media-cache');
  await expect(mediaRow).toHaveAccessibleName(/, [1-9]/);

  await mediaRow.click();
  await page.getByRole('button', { name: 'Clear downloads' }).click();

  await expect(mediaRow).toHaveAccessibleName(/, 0\s/);
});

test('Progress opens from the streak and leads to a missed term', async ({ page }) => {
  await openApp(page, { learner: 'six-months' });

  await page.getByTestId('streak-count').click();
  await expect(page.getByRole('heading', { name: '182-day streak' })).toBeVisible();
  await expect(
    page.getByRole('img', { name: /^Terms learned: 0 before .+, 720 today$/ }),
  ).toBeVisible();
  await expect(page.getByTestId('exam-progress-OET')).toContainText('terms learned');
  await page.getByTestId('progress-missed').getByRole('button').first().click();

  await expect(page.getByTestId('card-term')).toBeVisible();
});

for (const [language, expectedSide] of [
  ['en', 'right'],
  ['ar', 'left'],
] as const) {
  test(`${language}: the learned chart ends on the ${expectedSide}`, async ({ page }) => {
    await openApp(page, { learner: 'six-months', language });
    await page.getByTestId('streak-count').click();
    const chart = page.getByTestId('progress-learned').getByRole('img');
    await chart.hover();

    const { left, width } = await getBounds(chart);
    const endMarker = await getBounds(chart.locator('circle'));

    expect(endMarker.left < left + width / 2 ? 'left' : 'right').toBe(expectedSide);
  });
}

test('an exported backup restores the progress after a reset', async ({ page }) => {
  await openApp(page, { learner: 'premium' });
  await openFromProfile(page, 'open-backup');
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export backup' }).click();
  const backupText = await readFile(await (await download).path(), 'utf8');
  await page.getByTestId('navigation-back').click();

  await page.getByRole('button', { name: 'Reset progress' }).click();
  await page.getByRole('textbox', { name: 'Type RESET to confirm' }).fill(' reset ');
  await page.getByRole('button', { name: 'Delete my progress' }).click();
  await page.getByTestId('tab-home').click();
  await expect(page.getByTestId('streak-count')).toHaveText('0');

  await openFromProfile(page, 'open-backup');
  await pickBackupFile(page, backupText);
  await expect(page.getByLabel('Terms learned. On this phone: 0. In the backup: 62')).toBeVisible();
  await page.getByRole('button', { name: 'Replace and restore' }).click();
  await page.getByTestId('sheet-close').waitFor({ state: 'hidden' });
  await page.reload();

  await expect(page.getByTestId('streak-count')).toHaveText('12');
});

test('a truncated backup is reported as damaged', async ({ page }) => {
  await openApp(page, { learner: '3-learned' });
  await openFromProfile(page, 'open-backup');

  await pickBackupFile(page, BACKUP_V1_TEXT.slice(0, 500));

  await expect(page.getByRole('heading', { name: 'This backup is damaged' })).toBeVisible();
});

test.describe('at font scale 2 in a small window', () => {
  test.use({ viewport: { width: 320, height: 568 } });
  test.beforeEach(({ page }) => openApp(page, { learner: 'six-months', fontScale: 2 }));

  test('a switch is below its label', async ({ page }) => {
    await page.getByTestId('tab-profile').click();
    const row = page.getByTestId('setting-autoplayAudio');

    const label = await getBounds(row.getByText('Autoplay audio'));
    const indicator = await getBounds(row.getByTestId('switch-indicator'));

    expect(indicator.top).toBeGreaterThan(label.bottom);
  });

  test('the options of a setting precede its hint', async ({ page }) => {
    await openFromProfile(page, 'setting-cardStyle');

    await expect(page.getByRole('dialog')).toContainText(/Mixed.*Only the front of a card/);
  });

  test('the reset button is visible without scrolling', async ({ page }) => {
    await openFromProfile(page, 'open-reset');

    await expect(page.getByTestId('reset-confirm')).toBeInViewport();
  });

  test('a wrong reset word and its error are visible without scrolling', async ({ page }) => {
    await openFromProfile(page, 'open-reset');

    await page.getByTestId('reset-input').fill('REST');
    await page.getByTestId('reset-input').press('Enter');

    await expect(page.getByTestId('reset-input')).toBeInViewport({ ratio: 1 });
    await expect(page.getByRole('alert').filter({ hasText: /RESET/ })).toBeInViewport({ ratio: 1 });
  });

  test('the text of a Progress card takes its full width', async ({ page }) => {
    await openFromProfile(page, 'open-progress');
    const card = await getBounds(page.getByTestId('progress-streak'));

    for (const text of ['182-day streak', 'Study calendar', /^720 of .+ terms learned$/]) {
      const { width } = await getBounds(page.getByTestId('progress-screen').getByText(text));
      expect(width).toBeGreaterThan(0.8 * card.width);
    }
  });
});
