// Writes the README's screenshots from the exported dev entry.
import { chromium } from '@playwright/test';
import { join } from 'node:path';
import { MINUTE } from '../../src/engine/zonedTime';
import { AppDriver, PHONE_CONTEXT_OPTIONS, START_TIME } from './appDriver';
import { findChromiumExecutable } from './chromium';
import { startStaticServer } from './staticServer';

const OUTPUT_DIRECTORY = 'docs/screenshots';
const ANIMATION_WAIT_MS = 600;

async function saveScreenshot({ page }: AppDriver, name: string): Promise<void> {
  await page.waitForTimeout(ANIMATION_WAIT_MS);
  await page.screenshot({ path: join(OUTPUT_DIRECTORY, `${name}.png`) });
}

async function captureScreens(app: AppDriver): Promise<void> {
  await app.page.clock.install({ time: START_TIME - 100 * MINUTE });
  await app.launch({ skin: '2', store: 'pro' });
  await saveScreenshot(app, 'today');

  await app.tapButton('Start session');
  await app.selectRadio('SPF 30');
  await app.toggleSwitch('Beach');
  await saveScreenshot(app, 'setup');

  await app.tapButton('Start');
  await app.advanceClock(70 * MINUTE);
  await saveScreenshot(app, 'session');

  await app.tapButton('End');
  await app.tapButton('Done');
  await app.openTab('Forecast');
  await app.page.emulateMedia({ colorScheme: 'dark' });
  await saveScreenshot(app, 'forecast');
}

async function main(): Promise<void> {
  const server = await startStaticServer();
  const browser = await chromium.launch({ executablePath: findChromiumExecutable() });
  try {
    const page = await browser.newPage({
      ...PHONE_CONTEXT_OPTIONS,
      baseURL: server.url,
      deviceScaleFactor: 1.5,
    });
    await captureScreens(new AppDriver(page));
  } finally {
    await browser.close();
    server.close();
  }
}

void main();
