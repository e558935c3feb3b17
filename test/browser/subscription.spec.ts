import { FREE_USER, PRO_USER } from '../../scripts/web/appDriver';
import { MINUTE } from '../../src/engine/zonedTime';
import { expect, test } from './support/fixtures';

const PAYWALL_TITLE = 'Noonglass Pro';
const LOCKED_ROUTES = ['/forecast', '/history', '/setup', '/session', '/past/1', '/peaks/1'];

test('check 10: Forecast opens the paywall for a free user, and opens after a purchase', async ({ app }) => {
  await app.launch(FREE_USER);

  await app.openTab('Forecast');
  await expect(app.getText('$1.99 a week')).toBeVisible();
  await expect(app.getText('$19.99 a year')).toBeVisible();
  await app.tapButton('Buy');

  await expect(app.getHeading('Next 24 hours')).toBeVisible();
});

test('each locked route shows the paywall when it is opened directly', async ({ app }) => {
  await app.launch(FREE_USER);

  for (const url of LOCKED_ROUTES) {
    await app.restart({ url });
    await expect(app.getHeading(PAYWALL_TITLE), url).toBeVisible();
  }
});

test('a purchase from an alert switch returns to Settings with that alert on', async ({ app, page }) => {
  await app.launch(FREE_USER);
  await app.openTab('Settings');

  await app.toggleSwitch('Daily summary');
  await app.tapButton('Buy');

  await expect(page.getByRole('switch', { name: 'Daily summary' })).toBeChecked();
});

test('Restore unlocks a subscription bought on another phone', async ({ app }) => {
  await app.launch({ ...FREE_USER, store: 'restorable' });
  await app.openTab('History');

  await app.tapButton('Restore');

  await expect(app.getText('No sessions yet')).toBeVisible();
});

for (const { store, button, expectedMessage } of [
  { store: 'free', button: 'Restore', expectedMessage: 'Nothing to restore' },
  { store: 'fail', button: 'Buy', expectedMessage: 'The purchase failed' },
  { store: 'pending', button: 'Buy', expectedMessage: 'Waiting for approval' },
]) {
  test(`${button} with store=${store} says "${expectedMessage}"`, async ({ app }) => {
    await app.launch({ ...FREE_USER, store });
    await app.openTab('Forecast');

    await app.tapButton(button);

    await expect(app.getText(expectedMessage)).toBeVisible();
  });
}

test('a cancelled purchase shows no message', async ({ app, page }) => {
  await app.launch({ ...FREE_USER, store: 'cancel' });
  await app.openTab('Forecast');

  await app.tapButton('Buy');
  await app.waitUntilIdle();

  await expect(app.getButton('Buy')).toBeEnabled();
  await expect(page.getByRole('alert').or(page.getByRole('status'))).toHaveCount(0);
});

test('the paywall offers a retry while the store is unreachable', async ({ app }) => {
  await app.launch({ ...FREE_USER, store: 'offline' });
  await app.openTab('Forecast');
  await expect(app.getText('The store can’t be reached')).toBeVisible();

  await app.setOption('store', 'free');
  await app.tapButton('Try again');

  await expect(app.getButton('Buy')).toBeEnabled();
});

test('an unreachable store leaves Pro unlocked', async ({ app }) => {
  await app.launch(PRO_USER);

  await app.restart({ url: '/forecast?store=offline' });

  await expect(app.getHeading('Next 24 hours')).toBeVisible();
});

test('expiry locks History and keeps its data', async ({ app }) => {
  await app.launch(PRO_USER);
  await app.startSession();
  await app.tapButton('End');
  await app.tapButton('Done');

  await app.restart({ url: '/history?store=expired' });
  await expect(app.getHeading(PAYWALL_TITLE)).toBeVisible();
  await app.tapButton('Buy');

  await expect(app.getButton(/^Sydney.*Burn limit/)).toBeVisible();
});

test('a session that is running at expiry finishes with its alert and summary', async ({ app, page }) => {
  await app.launch(PRO_USER);
  await app.startSession();

  await app.restart({ url: '/session?store=expired' });
  await expect(page.getByRole('timer')).toBeVisible();
  await app.advanceClock(21 * MINUTE);

  await expect(app.getHeading('Limit reached')).toBeVisible();
  expect(await app.getNotifications('delivered', 'limit')).toHaveLength(1);
});
