import { defineConfig } from '@playwright/test';
import { findChromiumExecutable } from './scripts/web/chromium';

export default defineConfig({
  testDir: 'test/browser',
  globalSetup: './test/browser/support/globalSetup.ts',
  outputDir: 'test-results/browser',
  reporter: [['list'], ['junit', { outputFile: 'test-results/browser.xml' }]],
  fullyParallel: true,
  forbidOnly: true,
  workers: 3,
  timeout: 90_000,
  expect: { timeout: 20_000 },
  use: {
    launchOptions: { executablePath: findChromiumExecutable() },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
