import type { Page } from '@playwright/test';

import { chooseDevOption } from '../appDriver';
import { captureFlow } from './captureFlow';

async function openPaywall(page: Page): Promise<void> {
  await page.getByTestId('tab-profile').click();
  await page.getByTestId('open-paywall').click();
}

captureFlow('premium: purchase', { learner: '10-learned' }, async ({ page, captureScreen }) => {
  await page.getByTestId('tab-profile').click();
  await captureScreen('premium-free-plan');
  await page.getByTestId('open-paywall').click();
  await captureScreen('paywall');
  for (const name of ['terms', 'privacy']) {
    await page.getByTestId(`paywall-${name}`).click();
    await captureScreen(`document-${name}`);
    await page.getByTestId('navigation-back').click();
  }
  await page.getByTestId('plan-monthly').click();
  await page.getByTestId('paywall-purchase').click();
  await captureScreen('premium-purchased');
});

captureFlow('premium: subscriber', { learner: 'premium' }, async ({ page, captureScreen }) => {
  await page.getByTestId('tab-profile').click();
  for (const name of ['disclaimer', 'credits']) {
    await page.getByTestId(`open-${name}`).click();
    await captureScreen(`document-${name}`);
    await page.getByTestId('navigation-back').click();
  }
  await page.getByTestId('open-paywall').click();
  await page.getByTestId('plan-lifetime').click();
  await captureScreen('paywall-change-plan');
  await page.getByTestId('paywall-purchase').click();
  await captureScreen('premium-lifetime');
});

captureFlow(
  'premium: store states',
  { learner: '10-learned', billing: 'delay' },
  async ({ page, captureScreen }) => {
    await openPaywall(page);
    await captureScreen('paywall-loading');
    for (const [outcome, testId, name] of [
      ['pending', 'paywall-purchase', 'pending'],
      ['succeed', 'paywall-restore', 'nothing-to-restore'],
      ['network-error', 'paywall-purchase', 'failed'],
      ['delay', 'paywall-purchase', 'purchasing'],
    ] as const) {
      await chooseDevOption(page, 'Billing outcome', outcome);
      await page.getByTestId(testId).click();
      await captureScreen(`paywall-${name}`);
    }
  },
);

captureFlow(
  'premium: products unavailable',
  { learner: '10-learned', billing: 'network-error' },
  async ({ page, captureScreen }) => {
    await openPaywall(page);
    await captureScreen('paywall-unavailable');
  },
);
