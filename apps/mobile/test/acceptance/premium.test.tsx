import { screen } from '@testing-library/react-native';

import { type BillingOutcome, RESPONSE_DELAY_MS } from '../../dev/standIns/fakeBilling';
import { createLearnedCards, LIMIT_REACHED_LOG, NOW } from '../factories';
import {
  advanceTime,
  launchApp,
  pressButton,
  pressTestId,
  renderApp,
  renderProfile,
  restartApp,
  resumeApp,
  triggerDeviceEvent,
} from '../renderApp';
import { createTestDevice, type TestDevice } from '../testDevice';

async function renderPaywall(billingOutcome?: BillingOutcome): Promise<TestDevice> {
  const device = await renderApp({ logs: [LIMIT_REACHED_LOG], billingOutcome });
  await pressTestId('start-session');
  await pressTestId('limit-premium');
  return device;
}

test('11: after a yearly purchase and a reinstall, Restore purchases sets premium', async () => {
  const firstDevice = await renderPaywall();
  await pressTestId('plan-yearly');
  await pressButton('Continue');
  screen.unmount();
  const device = createTestDevice();
  jest.spyOn(device.billing, 'restore').mockImplementation(firstDevice.billing.restore);
  await launchApp(device);
  expect(device.readStoredLearner().entitlement.premium).toBe(false);

  await pressTestId('tab-profile');
  await pressButton('Restore purchases');

  expect(device.readStoredLearner().entitlement.premium).toBe(true);
  expect(screen.getByText('Yearly plan')).toBeOnTheScreen();
});

describe('the Paywall', () => {
  test('lists the store prices with the saving, and preselects yearly', async () => {
    await renderPaywall();

    expect(screen.getByRole('radio', { name: /^Yearly, \$29.99, .*Save 49%$/ })).toBeChecked();
    expect(screen.getByRole('radio', { name: /^Monthly, \$4.99/ })).not.toBeChecked();
    expect(screen.getByRole('radio', { name: /^Lifetime, \$69.99/ })).not.toBeChecked();
  });

  test.each([
    ['monthly', 'Renews at $4.99 a month until you cancel in the store.'],
    ['lifetime', 'One payment of $69.99. Nothing renews.'],
  ])('shows the terms of %s and purchases it', async (productType, expectedTerms) => {
    const device = await renderPaywall();

    await pressTestId(`plan-${productType}`);
    expect(screen.getByText(expectedTerms)).toBeOnTheScreen();
    await pressButton('Continue');

    expect(device.readStoredLearner().entitlement).toMatchObject({ premium: true, productType });
  });

  test('loading: disables the purchase and keeps Close and Restore enabled', async () => {
    await renderPaywall('delay');

    expect(screen.getByRole('button', { name: 'Loading prices…' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Close' })).toBeEnabled();
    expect(screen.getByRole('button', { name: 'Restore purchases' })).toBeEnabled();
  });

  test('loading: announces the purchase button as busy', async () => {
    await renderPaywall('delay');

    expect(screen.getByRole('button', { name: 'Loading prices…' })).toBeBusy();
  });

  test('products unavailable: Retry loads the prices', async () => {
    const device = await renderPaywall('network-error');
    expect(screen.getByText('Prices are unavailable')).toBeOnTheScreen();

    device.billingOutcome = 'succeed';
    await pressButton('Retry');

    expect(screen.getAllByRole('radio')).toHaveLength(3);
  });

  test('purchasing: disables the purchase and Restore', async () => {
    const device = await renderPaywall();
    device.billingOutcome = 'delay';

    await pressButton('Continue');

    expect(screen.getByRole('button', { name: 'Waiting for the store…' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Restore purchases' })).toBeDisabled();
  });

  test('purchasing: a purchase that completes after Close is granted', async () => {
    const device = await renderPaywall();
    device.billingOutcome = 'delay';

    await pressButton('Continue');
    await pressButton('Close');
    await advanceTime(RESPONSE_DELAY_MS);

    expect(device.readStoredLearner().entitlement.premium).toBe(true);
  });

  test('pending: stays open without premium until the store reports the approval', async () => {
    const device = await renderPaywall('pending');
    await pressButton('Continue');
    expect(screen.getByText(/^Waiting for approval/)).toBeOnTheScreen();
    expect(device.readStoredLearner().entitlement.premium).toBe(false);

    await triggerDeviceEvent(() => device.billing.setOwnedProduct('yearly'));

    expect(screen.queryByTestId('paywall')).not.toBeOnTheScreen();
    expect(screen.getByText(/^Premium is on/)).toBeOnTheScreen();
  });

  test('pending: an approval does not close the Terms screen above the Paywall', async () => {
    const device = await renderPaywall('pending');
    await pressButton('Continue');
    await pressButton('Terms');

    await triggerDeviceEvent(() => device.billing.setOwnedProduct('yearly'));
    await pressButton('Back');

    expect(screen.getByTestId('start-session')).toBeOnTheScreen();
  });

  test('cancelled: shows no error', async () => {
    await renderPaywall('cancel');

    await pressButton('Continue');

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Continue' })).toBeEnabled();
  });

  test.each([
    ['Continue', /^The purchase did not go through/],
    ['Restore purchases', /^Purchases could not be restored/],
  ])('failed: %s shows an error and keeps the entitlement', async (buttonName, expectedMessage) => {
    const device = await renderPaywall();
    const { entitlement } = device.readStoredLearner();
    device.billingOutcome = 'network-error';

    await pressButton(buttonName);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    expect(device.readStoredLearner().entitlement).toEqual(entitlement);
  });

  test('nothing to restore: shows a message', async () => {
    await renderPaywall();

    await pressButton('Restore purchases');

    expect(screen.getByText('This store account has no purchase to restore.')).toBeOnTheScreen();
  });

  test.each([
    ['Continue', 'succeed'],
    ['Restore purchases', 'restore-yearly'],
  ] as const)('success: %s returns to Home with the limit removed', async (buttonName, outcome) => {
    await renderPaywall(outcome);

    await pressButton(buttonName);
    await pressTestId('start-session');

    expect(screen.getByTestId('introduction-continue')).toBeOnTheScreen();
  });

  test.each([
    ['Terms', /renew automatically unless you cancel/],
    ['Privacy', /saved on your phone and never sent to us/],
  ])('opens %s in the app', async (linkName, expectedText) => {
    await renderPaywall();

    await pressButton(linkName);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('Profile', () => {
  test('opens the subscription page of the store', async () => {
    const device = await renderProfile({ isPremium: true });

    await pressButton('Manage subscriptions');

    expect(device.services.device.openUrl).toHaveBeenCalledWith(
      device.billing.subscriptionManagementUrl,
    );
  });

  test('shows the expiry date that the store reports', async () => {
    const device = await renderProfile();
    jest.spyOn(device.billing, 'getEntitlement').mockResolvedValue({
      premium: true,
      productType: 'monthly',
      expiresAt: new Date('2027-02-09T10:00:00').toISOString(),
      checkedAt: NOW.toISOString(),
    });

    await resumeApp(device);

    expect(screen.getByText('Current period ends on 9 February 2027')).toBeOnTheScreen();
  });

  test('reports a failed restore and keeps the plan', async () => {
    await renderProfile({ isPremium: true, billingOutcome: 'network-error' });

    await pressButton('Restore purchases');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Purchases could not be restored/);
    expect(screen.getByText('Yearly plan')).toBeOnTheScreen();
  });

  test('changes to lifetime after a warning that the subscription still renews', async () => {
    await renderProfile({ isPremium: true });
    await pressButton('Change plan');
    expect(screen.getByRole('radio', { name: /^Yearly.*Your plan$/ })).toBeDisabled();

    await pressTestId('plan-lifetime');
    expect(screen.getByText(/Your subscription keeps renewing/)).toBeOnTheScreen();
    await pressButton('Continue');

    expect(screen.getByText('Lifetime access')).toBeOnTheScreen();
  });
});

describe('the cached entitlement', () => {
  test('is kept after a year without a store response', async () => {
    const device = await renderApp({ isPremium: true, billingOutcome: 'network-error' });

    jest.setSystemTime(new Date('2028-02-01T10:00:00'));
    await restartApp(device);

    expect(screen.getByText('new terms today')).toBeOnTheScreen();
  });

  test('returns to free on a refund and keeps all progress', async () => {
    const device = await renderApp({ isPremium: true, cards: createLearnedCards(8) });

    await triggerDeviceEvent(() => device.billing.setOwnedProduct(undefined));

    expect(screen.getByText('new terms left')).toBeOnTheScreen();
    expect(device.readStoredLearner().cards.size).toBe(8);
  });
});
