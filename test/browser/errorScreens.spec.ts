import { PRO_USER } from '../../scripts/web/appDriver';
import { expect, test } from './support/fixtures';

test.beforeEach(({ app }) => app.launch(PRO_USER));

test('an unknown route offers a way back to Today', async ({ app, page }) => {
  await app.restart({ url: '/no/such/route' });

  await app.tapButton('Go to Today');

  await expect(page.getByTestId('uv-now')).toBeVisible();
});

test('a database from a newer version is reported and left intact', async ({ app }) => {
  await app.queryRows('PRAGMA user_version = 99');

  await app.restart();

  await expect(app.getHeading('Update Noonglass to go on')).toBeVisible();
  expect(await app.queryValue('SELECT name FROM places')).toBe('Sydney');
});

test('an unreadable database is erased only after a confirmation', async ({ app }) => {
  await app.queryRows('DROP TABLE sessions');
  await app.restart();
  await expect(app.getHeading('Your data could not be opened')).toBeVisible();
  expect(await app.queryValue('SELECT name FROM places')).toBe('Sydney');

  await app.tapButton('Erase and start again');
  await app.tapButton('Erase everything');

  await expect(app.getButton('I understand')).toBeVisible();
});

for (const url of ['/summary', '/paywall']) {
  test(`a launch at ${url} with nothing to show there opens Today once`, async ({ app, page }) => {
    await app.restart({ url });

    await expect(page).toHaveURL('/');
    await expect(page.getByTestId('uv-now')).toHaveCount(1);
  });
}

test('a screen that crashes offers a way back to Today', async ({ app, page }) => {
  await app.setOption('sample', 'week');
  // History renders the oldest session, and Today does not.
  await app.queryRows(
    "UPDATE sessions SET timezone = 'Invalid/Zone' WHERE startedAt = (SELECT min(startedAt) FROM sessions)",
  );
  await app.restart();
  // React logs the caught error, which would otherwise fail the test.
  await page.evaluate(() => (console.error = () => undefined));
  await app.openTab('History');
  await expect(app.getHeading('This screen ran into a problem')).toBeVisible();

  await app.tapButton('Go to Today');

  await expect(app.getButton('Start session')).toBeVisible();
});
