import { PRODUCT_TYPES } from '../../constants/study';
import type { Product, ProductType } from '../../types/billing';

/** The product identifiers, which are the same in App Store Connect and Play Console. */
export const PRODUCT_IDS: Record<ProductType, string> = {
  monthly: 'wardspeak.premium.monthly',
  yearly: 'wardspeak.premium.yearly',
  lifetime: 'wardspeak.premium.lifetime',
};

const DISPLAY_ORDER: ProductType[] = ['yearly', 'monthly', 'lifetime'];
const MONTHS_PER_YEAR = 12;
const FLOATING_POINT_TOLERANCE = 1e-9;

export function findProductType(productId: string): ProductType | undefined {
  return PRODUCT_TYPES.find((productType) => PRODUCT_IDS[productType] === productId);
}

export function isSubscription(productType: ProductType | undefined): boolean {
  return productType === 'monthly' || productType === 'yearly';
}

export function sortProducts(products: Product[]): Product[] {
  return DISPLAY_ORDER.flatMap((type) => products.filter((product) => product.type === type));
}

/**
 * Returns the saving of the yearly plan over 12 monthly payments, rounded down to a whole percent
 * so that it is never overstated. Returns undefined when a plan is missing or there is no saving.
 */
export function getYearlySavingRatio(products: Product[]): number | undefined {
  const monthlyPrice = products.find((product) => product.type === 'monthly')?.price;
  const yearlyPrice = products.find((product) => product.type === 'yearly')?.price;
  if (!monthlyPrice || !yearlyPrice) return undefined;
  const exactRatio = 1 - yearlyPrice / (monthlyPrice * MONTHS_PER_YEAR);
  const savingPercent = Math.floor(exactRatio * 100 + FLOATING_POINT_TOLERANCE);
  return savingPercent > 0 ? savingPercent / 100 : undefined;
}
