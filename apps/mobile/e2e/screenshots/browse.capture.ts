import { expect, type Page } from '@playwright/test';

import { readBuiltCatalog } from '../../benchmarks/catalogs';
import { getMeaning } from '../../src/domain/termText';
import type { Term } from '../../src/types/catalog';
import { chooseDevOption } from '../appDriver';
import { captureFlow } from './captureFlow';

async function waitForPictures(page: Page): Promise<void> {
  const placeholders = page.getByTestId('term-picture-placeholder').filter({ visible: true });
  await expect(placeholders).toHaveCount(0);
}

captureFlow('browse topics', { learner: 'premium' }, async ({ page, captureScreen }) => {
  const topicsScreen = page.getByTestId('topics-screen');
  await page.getByTestId('tab-topics').click();
  await waitForPictures(page);
  await captureScreen('topics');
  await page.getByTestId('topic-filter-recommended').click();
  await waitForPictures(page);
  await captureScreen('topics-for-you');
  await page.getByTestId('topic-filter-all').click();
  await topicsScreen.getByTestId('topic-row-vital-signs').click();
  await waitForPictures(page);
  await captureScreen('topic-finished');
  await page.getByTestId('next-topic').click();
  await waitForPictures(page);
  await captureScreen('topic-detail');
  await chooseDevOption(page, 'Catalog server', 'offline');
  await captureScreen('topic-offline');
  await chooseDevOption(page, 'Catalog server', '500');
  await page.getByTestId('download-topic').click();
  await page.getByTestId('topic-download-failed').waitFor();
  await captureScreen('topic-download-failed');
  await chooseDevOption(page, 'Catalog server', 'delay');
  await captureScreen('topic-downloading');
  await chooseDevOption(page, 'Catalog server', 'normal');
  await page.getByTestId('topic-download-complete').hover();
  await captureScreen('topic-downloaded');
  await page.mouse.wheel(0, 600);
  await captureScreen('topic-terms');
});

captureFlow(
  'browse search',
  { learner: '10-learned' },
  async ({ page, language, captureScreen }) => {
    const input = page.getByTestId('search-input');
    const term = readBuiltCatalog().terms.find(({ id }) => id === 'blood-pressure');
    await page.getByTestId('tab-search').click();
    await captureScreen('search-empty');
    for (const [name, query] of Object.entries({
      'no-results': 'xylophone (',
      'near-spellings': 'tachicardia',
      translation: term?.translations[language]?.slice(0, 5) ?? 'blood',
      'lay-term': 'heart',
      // The list is virtualized, so the row clicked below must rank first in every language.
      results: 'tachy',
    })) {
      await input.fill(query);
      await input.press('Enter');
      await input.focus();
      await captureScreen(`search-${name}`);
    }
    await page.getByTestId('term-row-tachycardia').click();
    await captureScreen('term-learned');
    await page.getByTestId('navigation-back').click();
    await page.getByTestId('search-clear').click();
    await captureScreen('search-recent');
    await input.fill('throbbing');
    await page.getByTestId('term-row-throbbing').click();
    await captureScreen('term-new');
    await page.getByTestId('add-to-today').click();
    await page
      .getByTestId('term-detail')
      .getByTestId(/^topic-row-/)
      .scrollIntoViewIfNeeded();
    await captureScreen('term-added');
  },
);

captureFlow(
  'browse longest texts',
  { learner: 'first-day' },
  async ({ page, language, captureScreen }) => {
    const { terms } = readBuiltCatalog();
    const lengthGetters: Record<string, (term: Term) => number> = {
      term: (term) => term.term.length,
      word: (term) => Math.max(...term.term.split(/[ -]/).map((word) => word.length)),
      translation: (term) => getMeaning(term, language).text.length,
      example: (term) => Math.max(...term.examples.map((example) => example.length)),
    };
    await page.getByTestId('tab-search').click();
    for (const [name, getLength] of Object.entries(lengthGetters)) {
      const longestTerm = terms.reduce((first, second) =>
        getLength(second) > getLength(first) ? second : first,
      );
      await page.getByTestId('search-input').fill(longestTerm.term);
      await page.getByTestId(`term-row-${longestTerm.id}`).click();
      if (name === 'example') {
        await page
          .getByTestId('term-detail')
          .getByTestId(/^topic-row-/)
          .scrollIntoViewIfNeeded();
      }
      await captureScreen(`term-longest-${name}`);
      await page.getByTestId('navigation-back').click();
    }
  },
);
