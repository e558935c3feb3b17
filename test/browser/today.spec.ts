import { PRO_USER } from '../../scripts/web/appDriver';
import { HOUR } from '../../src/engine/zonedTime';
import { expect, test } from './support/fixtures';

const NO_DATA_MESSAGE = 'No UV data — connect to update';

test('check 8: a failing provider shows a 2 h old cache with the stale badge', async ({ app, page }) => {
  await app.launch(PRO_USER);

  await app.restart({ url: '/?uv=fail', downtimeMs: 2 * HOUR });

  await expect(app.getText('Stale')).toBeVisible();
  await expect(app.getText('updated 2 h ago')).toBeVisible();
  await expect(page.getByTestId('uv-now')).toHaveText('8');
});

test('check 8: a failing provider with no cache shows the empty message', async ({ app, page }) => {
  await page.goto('/?skin=2&store=pro&uv=fail');

  await expect(app.getText(NO_DATA_MESSAGE)).toBeVisible();
  await expect(app.getButton('Start session')).toBeDisabled();
  await expect(page.getByTestId('uv-now')).toHaveCount(0);
});

test('the bundled forecast refreshes in airplane mode', async ({ app, context }) => {
  await app.launch({ skin: '2' });
  await context.setOffline(true);
  await app.advanceClock(HOUR / 4);
  await expect(app.getText('updated 15 min ago')).toBeVisible();

  await app.tapButton('Refresh');

  await expect(app.getText('Clear-sky forecast · updated just now')).toBeVisible();
});

test('the UV value follows the clock and is 0 at night', async ({ app, page }) => {
  await app.launch({ skin: '2' });

  await app.advanceClock(10 * HOUR);

  await expect(page.getByTestId('uv-now')).toHaveText('0');
  await expect(app.getText(/Tomorrow peaks at 1\d, Extreme/)).toBeVisible();
});
