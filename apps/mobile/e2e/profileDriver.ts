import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { Page } from '@playwright/test';

export const BACKUP_V1_TEXT = readFileSync(
  path.resolve(__dirname, '../test/fixtures/backup-v1.json'),
  'utf8',
);

/** Presses "Restore from a file" and picks a file that contains `content`. */
export async function pickBackupFile(page: Page, content: string): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByTestId('backup-restore').click();
  const file = { name: 'backup.json', mimeType: 'application/json', buffer: Buffer.from(content) };
  await (await fileChooser).setFiles(file);
}

export async function openFromProfile(page: Page, testId: string): Promise<void> {
  await page.getByTestId('tab-profile').click();
  await page.getByTestId(testId).click();
}
