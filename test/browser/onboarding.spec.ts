import { type AppDriver } from '../../scripts/web/appDriver';
import { MINUTE } from '../../src/engine/zonedTime';
import { expect, test } from './support/fixtures';

async function openLocationStep(app: AppDriver) {
  await app.tapButton('I understand');
  await app.selectRadio(/Type 2/);
  await app.tapButton('Continue');
}

test('check 1: a fresh install leads to Today with the UV, level and peak', async ({ app, page }) => {
  await page.goto('/?uv=8');
  await openLocationStep(app);
  await app.tapButton('Allow location');

  await expect(page.getByTestId('uv-now')).toHaveText('8');
  const levelTag = page.getByRole('group', { name: /UV index now/ }).getByText('Very high');
  await expect(levelTag.locator('..')).toHaveCSS('background-color', 'rgb(203, 58, 47)');
  await expect(app.getText('Today’s peak').locator('..')).toContainText('8');
  expect(await app.queryRows('SELECT name, lat, lon, timezone, isCurrent FROM places')).toEqual([
    ['Sydney', -33.87, 151.21, 'Australia/Sydney', 1],
  ]);
});

test('no skin type is preselected', async ({ app, page }) => {
  await page.goto('/');
  await app.tapButton('I understand');

  await expect(page.getByRole('radio', { checked: false })).toHaveCount(6);
  await expect(app.getButton('Continue')).toBeDisabled();
});

test('a new user completes a session on the bundled forecast, across a reload', async ({ app, page }) => {
  await page.emulateMedia({ reducedMotion: 'no-preference' });
  await page.goto('/');
  await openLocationStep(app);
  await app.tapButton('Allow location');
  await expect(app.getButton('Sydney, open Places')).toBeVisible();
  await expect(page.getByTestId('uv-now')).toHaveText(/^1[1-3]$/);

  await app.tapButton('Start session');
  await app.tapButton('Buy');
  await expect(page.getByTestId('estimate')).toHaveText(/^1[2-5] min$/);
  await app.tapButton('Start');
  await app.advanceClock(5 * MINUTE);
  await page.reload();
  await expect(page.getByTestId('dose')).toHaveText(/^[34]\d%/);

  await app.advanceClock(11 * MINUTE);
  await expect(app.getHeading('Limit reached')).toBeVisible();
  await app.tapButton('Done');
  await expect(app.getText('100% of your burn dose')).toBeVisible();
});

test.describe('with location denied', () => {
  test.beforeEach(async ({ context }) => {
    await context.clearPermissions();
    await context.grantPermissions([]);
  });

  test('check 9: a typed place shows its UV on Today', async ({ app, page }) => {
    await page.goto('/');
    await openLocationStep(app);
    await app.tapButton('Allow location');
    await app.pickSearchResult('byron bay', /^Byron Bay/);

    await expect(app.getButton('Byron Bay, open Places')).toBeVisible();
    await expect(page.getByTestId('uv-now')).toHaveText(/^1[1-4]$/);
    await expect(app.getText('Location is off')).toBeVisible();
    await expect(app.getButton('Open settings')).toBeVisible();
  });
});
