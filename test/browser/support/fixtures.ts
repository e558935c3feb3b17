import { test as baseTest, expect } from '@playwright/test';
import { AppDriver, START_TIME } from '../../../scripts/web/appDriver';

/** Provides `app`, and fails any test that logs a console error or sends a request to another origin. */
export const test = baseTest.extend<{ app: AppDriver; startTime: number }>({
  startTime: [START_TIME, { option: true }],
  // A temporary profile on disk: the default incognito context imports the place list five times slower.
  async context({ playwright, launchOptions }, runTest) {
    const context = await playwright.chromium.launchPersistentContext('', launchOptions);
    await runTest(context);
    await context.close();
  },
  page: ({ context }, runTest) => runTest(context.pages()[0]),
  async app({ page, context, baseURL, startTime }, runTest) {
    const consoleErrors: string[] = [];
    const externalUrls: string[] = [];
    page.on('pageerror', (error) => consoleErrors.push(error.message));
    page.on('console', (message) => {
      if (message.type() === 'error') consoleErrors.push(message.text());
    });
    context.on('request', (request) => {
      if (new URL(request.url()).origin !== baseURL) externalUrls.push(request.url());
    });
    await page.clock.install({ time: startTime });

    await runTest(new AppDriver(page));

    expect(consoleErrors).toEqual([]);
    expect(externalUrls).toEqual([]);
  },
});

export { expect };
