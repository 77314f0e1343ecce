import path from 'node:path';

import type { Page } from '@playwright/test';

import type { UrlOptions } from '../../dev/browser/urlOptions';
import type { LanguageCode } from '../../src/constants/languages';
import { openApp, test } from '../appDriver';
import { checkLabelsAndContrast, checkLayout } from './checkScreen';
import { VARIANTS, VIEWPORTS } from './variants';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../../../screenshots');
const ANIMATION_DURATION_MS = 700;

interface Flow {
  page: Page;
  language: LanguageCode;
  /** Writes `screenshots/<name>/<variant>.png`, and checks the screen. */
  captureScreen: (name: string) => Promise<void>;
}

/** Runs `runFlow` once for each of `VARIANTS`. */
export function captureFlow(
  title: string,
  options: UrlOptions,
  runFlow: (flow: Flow) => Promise<void>,
): void {
  for (const [variantName, variant] of Object.entries(VARIANTS)) {
    const { size, language, colorScheme = 'light', fontScale = 1 } = variant;
    // The small viewport also covers reduced motion.
    const reducedMotion = size === 'small' ? 'reduce' : 'no-preference';
    test.describe(variantName, () => {
      test.use({
        viewport: VIEWPORTS[size],
        colorScheme,
        locale: language,
        contextOptions: { reducedMotion },
      });
      test(title, async ({ page }) => {
        async function captureScreen(name: string): Promise<void> {
          await page.waitForTimeout(ANIMATION_DURATION_MS);
          await page.screenshot({
            path: path.join(OUTPUT_DIRECTORY, name, `${variantName}.png`),
            style: '[data-testid="dev-panel-handle"] { display: none; }',
          });
          await checkLayout(page, name);
          if (variant.checksLabelsAndContrast) await checkLabelsAndContrast(page, name);
        }
        await openApp(page, { ...options, language, fontScale });
        await runFlow({ page, language, captureScreen });
      });
    });
  }
}
