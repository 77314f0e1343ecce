import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { findFocusOrderFaults } from './focusOrderFaults';
import { findTextLayoutFaults } from './textLayoutFaults';

/** The axe rules that apply to native views as they do to a web page. */
const ACCESSIBILITY_RULES = [
  'aria-command-name',
  'aria-progressbar-name',
  'aria-toggle-field-name',
  'button-name',
  'color-contrast',
  'label',
  'nested-interactive',
  'role-img-alt',
];

/** Records the faults without ending the test, so that the flow's later screens are captured. */
export async function checkLayout(page: Page, screenName: string): Promise<void> {
  const frontmostLayer = page.locator('#root, [aria-modal="true"]:visible').last();
  const faults = [
    ...(await frontmostLayer.evaluate(findTextLayoutFaults)),
    ...(await frontmostLayer.evaluate(findFocusOrderFaults)),
  ];
  expect.soft(faults, `Layout of ${screenName}`).toEqual([]);
}

export async function checkLabelsAndContrast(page: Page, screenName: string): Promise<void> {
  const { violations } = await new AxeBuilder({ page })
    // The default mode opens a second page, which would send the app to the background.
    .setLegacyMode()
    .withRules(ACCESSIBILITY_RULES)
    .analyze();
  const faults = violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.failureSummary} ${node.html}`),
  );
  expect.soft(faults, `Labels and contrast of ${screenName}`).toEqual([]);
}
