import { expect } from '@playwright/test';

import { chooseDevOption, openApp, test } from './appDriver';

test('filters the topics, downloads one and studies it offline', async ({ page }) => {
  await openApp(page, { learner: '10-learned' });
  await page.getByTestId('tab-topics').click();
  await page.getByRole('radio', { name: 'Symptoms' }).click();
  const topicsScreen = page.getByTestId('topics-screen');
  await expect(topicsScreen.getByTestId('topic-row-vital-signs')).toHaveCount(0);
  await topicsScreen.getByTestId('topic-row-describing-pain').click();

  await expect(page.getByText(/Pictures and audio, [\d.]+\s[kM]B/)).toBeVisible();
  await page.getByRole('button', { name: 'Download for offline use' }).click();
  await page.getByText('Available offline').waitFor();

  await chooseDevOption(page, 'Catalog server', 'offline');
  await page.getByRole('button', { name: 'Study this topic' }).click();
  await expect(page.getByTestId('card-term')).toHaveText('pain');
  await expect(page.getByRole('button', { name: 'Play pronunciation' })).toBeEnabled();
});

test('at font scale 2, a topic downloads from a button with a visible label', async ({ page }) => {
  await openApp(page, { learner: '10-learned', fontScale: 2 });
  await page.getByTestId('tab-topics').click();
  await page.getByRole('radio', { name: 'Symptoms' }).click();
  await page.getByTestId('topics-screen').getByTestId('topic-row-describing-pain').click();

  await page.getByText('Download for offline use').click();

  await expect(page.getByTestId(/^topic-download-(downloading|complete)$/)).toBeVisible();
});

test('finds a term, adds it to today and keeps the search after a reload', async ({ page }) => {
  await openApp(page, { learner: 'first-day' });
  await page.getByTestId('tab-search').click();
  await page.getByRole('searchbox').pressSequentially('tachy');
  await page.getByTestId('term-row-tachycardia').click();
  await page.getByRole('button', { name: 'Add to today' }).click();
  await expect(page.getByText('You will meet it in your next session.')).toBeVisible();

  await page.reload();
  await page.getByTestId('tab-search').click();
  await page.getByRole('button', { name: 'tachy', exact: true }).click();
  await expect(page.getByTestId('term-row-tachycardia')).toContainText('Up next');
  await page.getByRole('button', { name: 'Clear', exact: true }).click();
  await expect(page.getByTestId('recent-searches')).toBeHidden();
});

test('searches the published catalog by variant, translation and near spelling', async ({
  page,
}) => {
  await openApp(page, { learner: 'first-day', language: 'es' });
  await page.getByTestId('tab-search').click();

  for (const [query, termId] of Object.entries({
    'racing heart': 'tachycardia',
    PRESION: 'blood-pressure',
    taquicardia: 'tachycardia',
    edema: 'oedema',
    tachicardia: 'tachycardia',
    diarea: 'diarrhoea',
  })) {
    await page.getByRole('searchbox').fill(query);
    await expect(page.getByTestId(`term-row-${termId}`)).toBeInViewport();
  }
});

test('"Add to today" at the limit opens Limit reached', async ({ page }) => {
  await openApp(page, { learner: 'limit-reached' });
  await page.getByTestId('tab-search').click();
  await page.getByRole('searchbox').fill('throbbing');
  await page.getByTestId('term-row-throbbing').click();
  await page.getByRole('button', { name: 'Add to today' }).click();

  await expect(page.getByRole('heading', { name: 'Limit reached' })).toBeVisible();
});
