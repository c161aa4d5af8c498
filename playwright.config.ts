import os from 'node:os';
import {defineConfig} from '@playwright/test';
import which from 'which';

const executablePath =
  process.env.CHROMIUM_PATH ??
  which.sync('chromium', {nothrow: true}) ??
  which.sync('chromium-browser', {nothrow: true});
if (!executablePath) {
  throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');
}

export default defineConfig({
  globalSetup: './e2e/support/globalSetup.ts',
  timeout: 180_000,
  expect: {timeout: 20_000},
  fullyParallel: true,
  forbidOnly: true,
  // A test that passes only on a retry is reported as flaky.
  retries: process.env.CI ? 2 : 0,
  workers: Math.min(3, Math.ceil(os.availableParallelism() / 2)),
  reporter: 'list',
  use: {
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {executablePath, args: ['--disable-gpu', '--disable-quic']},
  },
  projects: [
    {name: 'flows', testDir: 'e2e/flows'},
    {name: 'screenshots', testDir: 'e2e/screenshots', timeout: 600_000},
  ],
});
