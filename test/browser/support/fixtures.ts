import { test as baseTest, type BrowserContext, expect } from '@playwright/test';
import { AppDriver, PHONE_CONTEXT_OPTIONS, START_TIME } from '../../../scripts/web/appDriver';

interface WorkerFixtures {
  /** Context options that cannot change after launch. Tests with other values get their own worker. */
  regionOptions: { locale?: string; timezoneId?: string };
  workerContext: BrowserContext;
}

export const test = baseTest.extend<{ app: AppDriver }, WorkerFixtures>({
  regionOptions: [{}, { scope: 'worker', option: true }],

  // One temporary on-disk profile per worker. It keeps the compiled bundle between tests, and imports the
  // place list several times faster than Playwright's default incognito context.
  workerContext: [
    async ({ playwright, launchOptions, regionOptions }, runTests) => {
      const context = await playwright.chromium.launchPersistentContext('', {
        ...launchOptions,
        ...PHONE_CONTEXT_OPTIONS,
        ...regionOptions,
        reducedMotion: 'reduce',
      });
      await context.clock.install();
      await runTests(context);
      await context.close();
    },
    { scope: 'worker' },
  ],

  /** Resets the worker's context to a fresh install in Sydney at START_TIME. */
  async context({ workerContext: context, baseURL }, runTest) {
    const [blankPage] = context.pages();
    const cdpSession = await context.newCDPSession(blankPage);
    await cdpSession.send('Storage.clearDataForOrigin', { origin: baseURL, storageTypes: 'all' });
    await context.clock.setSystemTime(START_TIME);
    await context.grantPermissions(PHONE_CONTEXT_OPTIONS.permissions);
    await context.setGeolocation(PHONE_CONTEXT_OPTIONS.geolocation);
    await context.setOffline(false);

    await runTest(context);

    await Promise.all(
      context
        .pages()
        .filter((page) => page !== blankPage)
        .map((page) => page.close()),
    );
  },

  /** Fails any test that logs a console error or sends a request to another origin. */
  async app({ page, baseURL }, runTest) {
    const consoleErrors: string[] = [];
    const externalUrls: string[] = [];
    page.on('pageerror', (error) => consoleErrors.push(error.message));
    page.on('console', (message) => {
      if (message.type() === 'error') consoleErrors.push(message.text());
    });
    page.on('request', (request) => {
      if (new URL(request.url()).origin !== baseURL) externalUrls.push(request.url());
    });

    await runTest(new AppDriver(page));

    expect(consoleErrors).toEqual([]);
    expect(externalUrls).toEqual([]);
  },
});

export { expect };
