import path from 'node:path';

import { expect, type Page } from '@playwright/test';

import type { UrlOptions } from '../../dev/browser/urlOptions';
import type { LanguageCode } from '../../src/constants/languages';
import { openApp, test } from '../appDriver';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../../../screenshots');
const ANIMATION_DURATION_MS = 700;

const VIEWPORTS = { large: { width: 390, height: 844 }, small: { width: 320, height: 568 } };

const APPEARANCES = {
  light: { language: 'en', colorScheme: 'light' },
  dark: { language: 'es', colorScheme: 'dark' },
  arabic: { language: 'ar', colorScheme: 'light' },
  german: { language: 'de', colorScheme: 'light' },
} as const;

interface Flow {
  page: Page;
  language: LanguageCode;
  /** Writes `screenshots/<name>/<viewport>-<appearance>.png`. */
  captureScreen: (name: string) => Promise<void>;
}

/** Runs `runFlow` once for each viewport and appearance. */
export function captureFlow(
  title: string,
  options: UrlOptions,
  runFlow: (flow: Flow) => Promise<void>,
): void {
  for (const [viewportName, viewport] of Object.entries(VIEWPORTS)) {
    for (const [appearanceName, { language, colorScheme }] of Object.entries(APPEARANCES)) {
      const variantName = `${viewportName}-${appearanceName}`;
      // The small viewport also covers reduced motion.
      const reducedMotion = viewportName === 'small' ? 'reduce' : 'no-preference';
      test.describe(variantName, () => {
        test.use({ viewport, colorScheme, locale: language, contextOptions: { reducedMotion } });
        test(title, async ({ page }) => {
          async function captureScreen(name: string): Promise<void> {
            await page.waitForTimeout(ANIMATION_DURATION_MS);
            await expect(
              page.getByRole('button', { name: /^$/ }),
              'unlabelled buttons',
            ).toHaveCount(0);
            await page.screenshot({
              path: path.join(OUTPUT_DIRECTORY, name, `${variantName}.png`),
              style: '[data-testid="dev-panel-handle"] { display: none; }',
            });
          }
          await openApp(page, { ...options, language });
          await runFlow({ page, language, captureScreen });
        });
      });
    }
  }
}
