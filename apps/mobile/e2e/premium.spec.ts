import { expect, type Page } from '@playwright/test';

import type { UrlOptions } from '../dev/browser/urlOptions';
import { chooseDevOption, openApp, test } from './appDriver';

async function openPaywallAtLimit(page: Page, options: UrlOptions = {}): Promise<void> {
  await openApp(page, { learner: 'limit-reached', ...options });
  await page.getByTestId('start-session').click();
  await page.getByTestId('limit-premium').click();
}

test('a purchase removes the daily limit and persists across a reload', async ({ page }) => {
  await openPaywallAtLimit(page);

  await page.getByTestId('paywall-purchase').click();
  await expect(page.getByTestId('paywall')).toBeHidden();
  await page.reload();
  await page.getByTestId('start-session').click();

  await expect(page.getByTestId('introduction-continue')).toBeVisible();
});

test('the approval of a pending purchase closes the Paywall', async ({ page }) => {
  await openPaywallAtLimit(page, { billing: 'pending' });
  await page.getByTestId('paywall-purchase').click();
  await expect(page.getByText(/Waiting for approval/)).toBeVisible();

  await chooseDevOption(page, 'Store event', 'approve-yearly');

  await expect(page.getByTestId('paywall')).toBeHidden();
  await expect(page.getByText('new terms today')).toBeVisible();
});

test.describe('at 320 × 568', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  test('the plans, renewal terms, Restore and Close are in the viewport', async ({ page }) => {
    await openPaywallAtLimit(page);

    for (const locator of [
      page.getByTestId('navigation-close'),
      page.getByTestId('paywall-restore'),
      page.getByTestId('plan-lifetime'),
      page.getByText('Renews at $29.99 a year until you cancel in the store.'),
    ]) {
      await expect(locator).toBeInViewport({ ratio: 1 });
    }
  });

  test('the renewal terms stay in the viewport at 200% text size', async ({ page }) => {
    await openPaywallAtLimit(page, { fontScale: 2 });

    await expect(page.getByText(/^Renews at \$29\.99 a year/)).toBeInViewport({ ratio: 1 });
  });

  test('a purchase error scrolls into the viewport', async ({ page }) => {
    await openPaywallAtLimit(page);
    await page.getByTestId('plan-yearly').waitFor();
    await chooseDevOption(page, 'Billing outcome', 'network-error');

    await page.getByTestId('paywall-purchase').click();

    await expect(page.getByText(/The purchase did not go through/)).toBeInViewport({ ratio: 1 });
  });
});
