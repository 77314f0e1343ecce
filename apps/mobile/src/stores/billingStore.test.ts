import { createTestDevice, type TestDevice, type TestDeviceOptions } from '../../test/testDevice';
import type { Product } from '../types/billing';
import type { Entitlement } from '../types/learner';
import { type BillingState, createBillingStore } from './billingStore';
import { createLearnerStore } from './learnerStore';
import { createNoticeStore, type NoticeStore } from './noticeStore';

const MONTHLY: Product = { id: 'monthly', type: 'monthly', displayPrice: '$4.99', price: 4.99 };

interface Fixture extends BillingState {
  device: TestDevice;
  noticeStore: NoticeStore;
}

async function createFixture(options?: TestDeviceOptions): Promise<Fixture> {
  const device = createTestDevice(options);
  const noticeStore = createNoticeStore();
  const learnerStore = createLearnerStore(device.services, noticeStore);
  await learnerStore.getState().loadLearner();
  const billingStore = createBillingStore(device.services, learnerStore, noticeStore);
  return { device, noticeStore, ...billingStore.getState() };
}

/** Starts a refresh, and returns the function that delivers its response. */
function startDelayedRefresh(fixture: Fixture): (premium: boolean) => Promise<void> {
  let resolveResponse: (entitlement: Entitlement) => void;
  jest
    .spyOn(fixture.device.billing, 'getEntitlement')
    .mockReturnValueOnce(new Promise((resolve) => (resolveResponse = resolve)));
  const refresh = fixture.refreshEntitlement();
  return (premium) => {
    resolveResponse({ premium, checkedAt: new Date().toISOString() });
    return refresh;
  };
}

describe('an out-of-order refresh response', () => {
  test('does not overwrite a later purchase', async () => {
    const fixture = await createFixture();
    const deliverResponse = startDelayedRefresh(fixture);

    await fixture.purchaseProduct(MONTHLY);
    await deliverResponse(false);

    expect(fixture.device.readStoredLearner().entitlement.premium).toBe(true);
  });

  test('does not overwrite a later refund', async () => {
    const fixture = await createFixture({ isPremium: true });
    fixture.observeEntitlement();
    const deliverResponse = startDelayedRefresh(fixture);

    fixture.device.billing.setOwnedProduct(undefined);
    await deliverResponse(true);

    expect(fixture.device.readStoredLearner().entitlement.premium).toBe(false);
  });

  test('is applied when the later refresh failed', async () => {
    const fixture = await createFixture({ billingOutcome: 'network-error' });
    const deliverResponse = startDelayedRefresh(fixture);

    await fixture.refreshEntitlement();
    await deliverResponse(true);

    expect(fixture.device.readStoredLearner().entitlement.premium).toBe(true);
  });
});

describe('when storage writes fail', () => {
  let fixture: Fixture;

  beforeEach(async () => {
    fixture = await createFixture();
    fixture.device.storage.multiSet.mockRejectedValue(new Error('SQLITE_FULL'));
    jest.advanceTimersByTime(60_000);
  });

  test('an unchanged entitlement shows no notice', async () => {
    await fixture.refreshEntitlement();
    expect(fixture.noticeStore.getState().notice).toBeUndefined();
  });

  test('a changed entitlement shows the save error', async () => {
    fixture.device.billing.setOwnedProduct('yearly');
    await fixture.refreshEntitlement();
    expect(fixture.noticeStore.getState().notice?.messageKey).toBe('errors.saveFailed');
  });

  test('a paid purchase resolves to saveFailed, not purchaseFailed', async () => {
    expect(await fixture.purchaseProduct(MONTHLY)).toBe('saveFailed');
  });
});

test('a refresh updates checkedAt', async () => {
  const { device, refreshEntitlement } = await createFixture();
  jest.advanceTimersByTime(60_000);

  await refreshEntitlement();

  expect(device.readStoredLearner().entitlement.checkedAt).toBe(new Date().toISOString());
});

test('concurrent purchase calls send one request', async () => {
  const { device, purchaseProduct } = await createFixture();
  const purchaseSpy = jest.spyOn(device.billing, 'purchase');

  await Promise.all([purchaseProduct(MONTHLY), purchaseProduct(MONTHLY)]);

  expect(purchaseSpy).toHaveBeenCalledTimes(1);
});

test('a purchase that returns the current plan resolves to planChangeScheduled', async () => {
  const { device, purchaseProduct } = await createFixture({ isPremium: true });
  const entitlement = await device.billing.getEntitlement();
  jest.spyOn(device.billing, 'purchase').mockResolvedValue({ status: 'purchased', entitlement });

  expect(await purchaseProduct(MONTHLY)).toBe('planChangeScheduled');
});
