import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { defineConfig } from '@playwright/test';

const chromiumOnPath = (process.env.PATH ?? '')
  .split(delimiter)
  .flatMap(folder =>
    ['chromium', 'chromium-browser', 'google-chrome'].map(name =>
      join(folder, name),
    ),
  )
  .find(existsSync);

const executablePath = process.env.CHROMIUM_PATH || chromiumOnPath;
if (!executablePath) {
  throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
}

// Playwright empties its folder on starting, so each run has its own. Workers inherit it.
process.env.BROWSER_TEST_OUTPUT ??= `test-results/run-${process.pid}`;

export default defineConfig({
  testDir: 'test/browser',
  testMatch: '*.spec.ts',
  outputDir: process.env.BROWSER_TEST_OUTPUT,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 2 : 0,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    viewport: { width: 360, height: 740 },
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath,
      args: [
        '--disable-gpu',
        '--disable-quic',
        '--no-first-run',
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-sync',
      ],
    },
  },
});
