import { existsSync } from 'node:fs';
import path from 'node:path';

import { defineConfig } from '@playwright/test';

const API_PORT = '8123';
const PREVIEW_PORT = '8124';
const STARTUP_TIMEOUT_MS = 600_000;
const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** The address of a running `npm run dev`, to use instead of starting servers. */
const runningPreviewUrl = process.env.PREVIEW_URL;

function findChromium(): string {
  const directories: string[] = (process.env.PATH ?? '').split(path.delimiter);
  const candidatePaths = CHROMIUM_NAMES.flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  );
  const executablePath =
    process.env.CHROMIUM_PATH ?? candidatePaths.find((candidatePath) => existsSync(candidatePath));
  if (!executablePath) throw new Error('Chromium is not on PATH. Install it or set CHROMIUM_PATH.');
  return executablePath;
}

export default defineConfig({
  timeout: 180_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  use: {
    baseURL: runningPreviewUrl ?? `http://localhost:${PREVIEW_PORT}`,
    viewport: { width: 390, height: 844 },
    actionTimeout: 30_000,
    launchOptions: {
      executablePath: findChromium(),
      args: ['--autoplay-policy=no-user-gesture-required'],
    },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', testDir: 'e2e/screenshots', testMatch: '*.capture.ts' },
  ],
  webServer: runningPreviewUrl
    ? []
    : [
        {
          command: `tsx ../../scripts/startTestApi.ts ${API_PORT}`,
          url: `http://127.0.0.1:${API_PORT}/health`,
          timeout: STARTUP_TIMEOUT_MS,
        },
        {
          command: `expo export dev --platform web && expo serve dev/dist --port ${PREVIEW_PORT}`,
          url: `http://localhost:${PREVIEW_PORT}`,
          timeout: STARTUP_TIMEOUT_MS,
          env: { EXPO_PUBLIC_API_PORT: API_PORT, EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' },
        },
      ],
});
