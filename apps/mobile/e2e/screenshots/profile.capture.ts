import type { Page } from '@playwright/test';

import { BACKUP_V1_TEXT, openFromProfile, pickBackupFile } from '../profileDriver';
import { captureFlow } from './captureFlow';

const SHEET_TEST_IDS = {
  'daily-goal': 'setting-dailyGoalMin',
  'card-style': 'setting-cardStyle',
  role: 'setting-role',
  exams: 'setting-exams',
  'reminder-time': 'setting-reminderTime',
  language: 'setting-translationLanguage',
  theme: 'setting-theme',
  accent: 'setting-speechAccent',
  media: 'open-media-cache',
  reset: 'open-reset',
};

async function scrollToTestId(
  page: Page,
  testId: string,
  block: ScrollLogicalPosition = 'start',
): Promise<void> {
  await page
    .getByTestId(testId)
    .evaluate((element, position) => element.scrollIntoView({ block: position }), block);
}

captureFlow('profile settings', { learner: '10-learned' }, async ({ page, captureScreen }) => {
  await page.getByTestId('tab-profile').click();
  await captureScreen('profile');
  await scrollToTestId(page, 'setting-uiLanguage', 'center');
  await captureScreen('profile-settings');
  await scrollToTestId(page, 'content-version');
  await captureScreen('profile-about');
});

captureFlow('profile sheets', { learner: '10-learned' }, async ({ page, captureScreen }) => {
  await page.getByTestId('tab-profile').click();
  for (const [name, testId] of Object.entries(SHEET_TEST_IDS)) {
    await page.getByTestId(testId).click();
    await captureScreen(`profile-${name}`);
    await page.getByTestId('sheet-close').click();
  }
  await page.getByTestId('open-reset').click();
  await page.getByTestId('reset-input').fill('REST');
  await page.getByTestId('reset-input').press('Enter');
  await captureScreen('profile-reset-mismatch');
});

captureFlow(
  'profile without notification permission',
  { learner: '10-learned', notifications: 'deny' },
  async ({ page, captureScreen }) => {
    await page.getByTestId('tab-profile').click();
    await scrollToTestId(page, 'open-system-settings', 'center');
    await captureScreen('profile-notifications-denied');
  },
);

captureFlow('progress: six-months', { learner: 'six-months' }, async ({ page, captureScreen }) => {
  await openFromProfile(page, 'open-progress');
  await captureScreen('progress');
  await scrollToTestId(page, 'progress-learned');
  await captureScreen('progress-charts');
  await scrollToTestId(page, 'progress-missed');
  await captureScreen('progress-missed');
});

for (const learner of ['first-day', 'broken-streak'] as const) {
  captureFlow(`progress: ${learner}`, { learner }, async ({ page, captureScreen }) => {
    await openFromProfile(page, 'open-progress');
    await captureScreen(`progress-${learner}`);
  });
}

captureFlow('backup', { learner: 'six-months' }, async ({ page, captureScreen }) => {
  const contentsByName = {
    confirmation: BACKUP_V1_TEXT,
    damaged: BACKUP_V1_TEXT.slice(0, 500),
    foreign: 'Ward rota',
    'newer-format': JSON.stringify({ format: 'wardspeak-backup', formatVersion: 999 }),
    oversized: ' '.repeat(20_000_001),
  };
  await openFromProfile(page, 'open-backup');
  await captureScreen('backup');
  for (const [name, content] of Object.entries(contentsByName)) {
    await pickBackupFile(page, content);
    await page.getByTestId('sheet-close').waitFor();
    await captureScreen(`backup-${name}`);
    await page.getByTestId('sheet-close').click();
  }
});
