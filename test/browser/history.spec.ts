import { PRO_USER } from '../../scripts/web/appDriver';
import { DAY, MINUTE } from '../../src/engine/zonedTime';
import { expect, test } from './support/fixtures';
import { dragTouch } from './support/touch';

const SESSION_ROW = /^Auckland.*Burn limit/;
const PLACE_ROW = /^Auckland.*New Zealand/;

test.describe('with one finished session at a saved place', () => {
  test.beforeEach(async ({ app }) => {
    await app.launch(PRO_USER);
    await app.addPlace('Auckland');
    await app.startSession();
    await app.advanceClock(10 * MINUTE);
    await app.tapButton('End');
    await app.tapButton('Done');
    await app.openTab('History');
  });

  test('the session is listed under its day’s total and opens its summary', async ({ app, page }) => {
    await expect(app.getHeading('Today').locator('..')).toContainText(/4[89]% of your burn dose/);

    await app.tapButton(SESSION_ROW);

    await expect(page.getByTestId('dose')).toHaveText(/^4[89]%/);
  });

  test('a swipe deletes the session, and Undo restores it', async ({ app }) => {
    await dragTouch(app.getButton(SESSION_ROW), 0.9, 0.4);
    await app.tapButton('Delete');
    await expect(app.getText('No sessions yet')).toBeVisible();

    await app.tapButton('Undo');

    await expect(app.getButton(SESSION_ROW)).toBeVisible();
  });

  test('a swipe deletes the place with its cache and history, and keeps its session', async ({ app }) => {
    await dragTouch(app.getButton(PLACE_ROW), 0.9, 0.4);
    await app.tapButton('Delete');

    await expect(app.getButton(PLACE_ROW)).toBeHidden();
    await expect(app.getButton(SESSION_ROW)).toBeVisible();
    // Only Sydney's rows remain.
    expect(await app.queryValue('SELECT count(*) FROM uvHistory')).toBe(1);
    expect(await app.queryValue('SELECT count(*) FROM forecastCache')).toBe(1);
  });

  test('the session can be deleted without a swipe', async ({ app }) => {
    await app.tapButton(SESSION_ROW);
    await app.tapButton('Delete session');

    await expect(app.getText('No sessions yet')).toBeVisible();
  });
});

test('the place of a running session cannot be deleted', async ({ app }) => {
  await app.launch(PRO_USER);
  await app.startSession();
  await app.tapButton('Back');
  await app.openTab('History');
  await app.tapButton(/^Sydney Current location/);

  await app.tapButton('Delete place');

  await expect(app.getText('Sydney can’t be deleted while a session is running there')).toBeVisible();
  expect(await app.queryValue('SELECT count(*) FROM places')).toBe(1);
});

test('a place’s chart has a bar for each checked day and none for the days between', async ({
  app,
  page,
}) => {
  await app.launch(PRO_USER);
  await app.restart({ downtimeMs: 3 * DAY });
  await expect(page.getByTestId('uv-now')).toBeVisible();
  await app.openTab('History');

  await app.tapButton(/^Sydney Current location/);

  await expect(page.getByRole('img', { name: /^Daily peak UV/ }).locator('rect')).toHaveCount(2);
});
