import type { Product, ProductType } from '../../types/billing';
import { getYearlySavingRatio, sortProducts } from './products';

function createProduct(type: ProductType, price = 1): Product {
  return { id: type, type, price, displayPrice: String(price) };
}

test.each([
  { monthlyPrice: 4.99, yearlyPrice: 29.99, expected: 0.49 },
  { monthlyPrice: 10, yearlyPrice: 96, expected: 0.2 },
  { monthlyPrice: 99_000, yearlyPrice: 594_000, expected: 0.5 },
  { monthlyPrice: 5, yearlyPrice: 60, expected: undefined },
  { monthlyPrice: 5, yearlyPrice: 70, expected: undefined },
  { monthlyPrice: 0, yearlyPrice: 30, expected: undefined },
])(
  'the saving at $monthlyPrice a month and $yearlyPrice a year is $expected',
  ({ monthlyPrice, yearlyPrice, expected }) => {
    const products = [createProduct('monthly', monthlyPrice), createProduct('yearly', yearlyPrice)];
    expect(getYearlySavingRatio(products)).toBe(expected);
  },
);

test('the saving is undefined without a monthly product', () => {
  expect(getYearlySavingRatio([createProduct('yearly')])).toBeUndefined();
});

test('products sort as yearly, monthly, lifetime', () => {
  const products = [createProduct('lifetime'), createProduct('monthly'), createProduct('yearly')];
  expect(sortProducts(products).map(({ type }) => type)).toEqual(['yearly', 'monthly', 'lifetime']);
});
