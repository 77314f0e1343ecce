import { TEXT_VARIANTS } from '../constants/typography';

/** At 1, every heading would gain as many points as body text. Above 2, sizes would swap order. */
const HEADING_DAMPING_EXPONENT = 1.5;

/** Returns the multiplier of `fontSize`. As on iOS and Android, headings grow less than body text. */
export function getTextScale(fontSize: number, fontScale: number): number {
  const sizeRatio = Math.min(1, TEXT_VARIANTS.body.fontSize / fontSize);
  return 1 + (fontScale - 1) * sizeRatio ** HEADING_DAMPING_EXPONENT;
}
