import { deriveEntitlement, isSameEntitlement } from './entitlement';
import { PRODUCT_IDS } from './products';

const NOW = new Date('2027-01-09T10:00:00.000Z');
const PAST_TIMESTAMP = '2027-01-01T10:00:00.000Z';

test('an unknown productId does not grant premium', () => {
  expect(deriveEntitlement([{ productId: 'unknown' }], NOW)).toEqual({
    premium: false,
    checkedAt: NOW.toISOString(),
  });
});

test('lifetime takes precedence over a subscription and has no expiresAt', () => {
  const purchases = [PRODUCT_IDS.monthly, PRODUCT_IDS.lifetime].map((productId) => ({
    productId,
    expiresAt: PAST_TIMESTAMP,
  }));
  expect(deriveEntitlement(purchases, NOW)).toEqual({
    premium: true,
    productType: 'lifetime',
    checkedAt: NOW.toISOString(),
  });
});

test('an active subscription with a past expiresAt grants premium', () => {
  const purchase = { productId: PRODUCT_IDS.monthly, expiresAt: PAST_TIMESTAMP };
  expect(deriveEntitlement([purchase], NOW)).toMatchObject({
    premium: true,
    expiresAt: PAST_TIMESTAMP,
  });
});

test.each([
  [{ checkedAt: PAST_TIMESTAMP }, true],
  [{ premium: false }, false],
  [{ productType: 'monthly' }, false],
  [{ expiresAt: PAST_TIMESTAMP }, false],
] as const)('isSameEntitlement after the change %j is %s', (change, expected) => {
  const entitlement = deriveEntitlement([{ productId: PRODUCT_IDS.yearly }], NOW);
  expect(isSameEntitlement(entitlement, { ...entitlement, ...change })).toBe(expected);
});
