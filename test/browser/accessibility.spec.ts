import type { Page } from '@playwright/test';
import { source as axeSource } from 'axe-core';
import { FREE_USER, PRO_USER } from '../../scripts/web/appDriver';
import { HOUR } from '../../src/engine/zonedTime';
import { expect, test } from './support/fixtures';

/** Waits for `visibleText`, then expects axe to report no violation on the page. */
async function expectNoViolations(page: Page, visibleText: string) {
  await expect(page.getByText(visibleText).filter({ visible: true }).first()).toBeVisible();
  const { violations } = await page.evaluate(() => window.axe.run({ resultTypes: ['violations'] }));
  const summaries = violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  expect.soft(summaries, `axe violations on the screen with "${visibleText}"`).toEqual([]);
}

for (const colorScheme of ['light', 'dark'] as const) {
  test.describe(`axe in the ${colorScheme} appearance`, () => {
    test.beforeEach(async ({ page }) => {
      await page.emulateMedia({ colorScheme });
      await page.addInitScript(axeSource);
    });

    test('finds nothing in onboarding', async ({ app, page }) => {
      await page.goto('/');
      await expectNoViolations(page, 'I understand');
      await app.tapButton('I understand');
      await app.selectRadio(/Type 2/);
      await expectNoViolations(page, 'Your skin in the sun');
      await app.tapButton('Continue');
      await expectNoViolations(page, 'Allow location');
      await app.tapButton('Type a place instead');
      await page.getByRole('textbox').fill('bali');
      await expectNoViolations(page, 'Indonesia');
    });

    test('finds nothing on Today and the session screens', async ({ app, page }) => {
      await app.launch(PRO_USER);
      await expectNoViolations(page, 'UV index now');
      await app.tapButton('Start session');
      await app.selectRadio('SPF 30');
      await expectNoViolations(page, 'Applied');
      await app.tapButton('Start');
      await expectNoViolations(page, 'Time left');
      await app.advanceClock(2.1 * HOUR);
      await expectNoViolations(page, 'sunscreen is overdue');
      await app.tapButton('End');
      await expectNoViolations(page, 'Session ended');
    });

    test('finds nothing on Places, Forecast and History', async ({ app, page }) => {
      await app.launch({ ...PRO_USER, uv: 'real', sample: 'week' });
      await app.tapButton(/open Places$/);
      await expectNoViolations(page, 'Saved places');
      await app.tapButton('Rename Sydney');
      await expectNoViolations(page, 'Edit place');
      await app.tapButton('Close');
      await app.tapButton('Back');
      await app.openTab('Forecast');
      await expectNoViolations(page, 'Next 7 days');
      await app.openTab('History');
      await expectNoViolations(page, 'Swipe left to delete');
      await app.tapButton(/^Sydney Current location/);
      await expectNoViolations(page, 'Highest peak');
    });

    test('finds nothing on Settings, its sheets and pages, and the paywall', async ({ app, page }) => {
      await app.launch(FREE_USER);
      await app.openTab('Settings');
      await expectNoViolations(page, 'Your sun profile');
      await app.tapButton(/^Skin type/);
      await expectNoViolations(page, 'Type 6');
      await app.tapButton('Close');
      await app.tapButton('Delete all data');
      await expectNoViolations(page, 'Delete all data?');
      await app.tapButton('Cancel');
      await app.tapButton(/^Get Noonglass Pro/);
      await expectNoViolations(page, 'a year');
      await app.tapButton('Privacy');
      await expectNoViolations(page, 'Privacy');
      await app.restart({ url: '/no/such/route' });
      await expectNoViolations(page, 'There is no such page');
    });
  });
}

test.describe('the Setup sheet', () => {
  test.beforeEach(async ({ app, page }) => {
    await app.launch(PRO_USER);
    await app.tapButton('Start session');
    await expect(page.getByRole('dialog')).toBeVisible();
  });

  test('keeps keyboard focus inside itself', async ({ page }) => {
    const tabPressCount = 15;
    for (let pressIndex = 0; pressIndex < tabPressCount; pressIndex += 1) {
      await page.keyboard.press('Tab');
      await expect(page.getByRole('dialog').locator(':focus')).toHaveCount(1);
    }
  });

  test('closes with Escape', async ({ page }) => {
    await page.keyboard.press('Escape');

    await expect(page.getByRole('dialog')).toBeHidden();
  });

  test('closes with Back', async ({ app, page }) => {
    await page.goBack();

    await expect(page.getByRole('dialog')).toBeHidden();
    await expect(app.getButton('Start session')).toBeVisible();
  });
});

test('keyboard focus never enters an inactive tab', async ({ app, page }) => {
  await app.launch(PRO_USER);
  await app.openTab('History');

  const tabPressCount = 15;
  for (let pressIndex = 0; pressIndex < tabPressCount; pressIndex += 1) {
    await page.keyboard.press('Tab');
    await expect(page.locator('[aria-hidden="true"] :focus')).toHaveCount(0);
  }
});
