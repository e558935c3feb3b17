import { PRO_USER } from '../../scripts/web/appDriver';
import { HOUR, MINUTE } from '../../src/engine/zonedTime';
import { expect, test } from './support/fixtures';

test.describe('with SPF 30', () => {
  test.beforeEach(async ({ app }) => {
    await app.launch(PRO_USER);
    await app.startSession({ spf: 'SPF 30' });
  });

  test('check 6: Reapplied moves the reminder to 2 h after the tap', async ({ app }) => {
    const startedAt = await app.queryValue('SELECT startedAt FROM sessions');
    const [initialReminder] = await app.getNotifications('pending', 'reapply');
    expect(initialReminder.at).toBe(startedAt + 2 * HOUR);

    await app.advanceClock(30 * MINUTE);
    await app.tapButton('Reapplied');
    await expect(app.getText('Reapply in 2 h')).toBeVisible();

    const reappliedAt = await app.queryValue('SELECT at FROM reapplications');
    const [updatedReminder] = await app.getNotifications('pending', 'reapply');
    expect(reappliedAt).toBeGreaterThanOrEqual(startedAt + 30 * MINUTE);
    expect(updatedReminder.at).toBe(reappliedAt + 2 * HOUR);
  });

  test('once bare skin would be at its limit, the screen says to find shade now', async ({ app }) => {
    await app.advanceClock(135 * MINUTE);

    await expect(app.getText(/^Find shade now$/)).toBeVisible();
    await expect(app.getText('Leave the sun by')).toBeHidden();
  });

  test('the notification’s Reapplied action clears the overdue warning', async ({ app, page }) => {
    await app.advanceClock(2 * HOUR + MINUTE);
    await expect(app.getText('sunscreen is overdue')).toBeVisible();

    await page.getByRole('region', { name: 'Notification' }).getByRole('button', { name: 'Reapplied' }).tap();

    await expect(app.getText('Reapply in 2 h')).toBeVisible();
    expect(await app.queryValue('SELECT count(*) FROM reapplications')).toBe(1);
  });
});

test.describe('with no sunscreen', () => {
  test.beforeEach(async ({ app }) => {
    await app.launch(PRO_USER);
    await app.startSession();
  });

  test('check 7: the limit completes the session, alerts and opens the summary', async ({ app, page }) => {
    await app.advanceClock(21 * MINUTE);

    await expect(app.getHeading('Limit reached')).toBeVisible();
    await expect(page.getByTestId('dose')).toHaveText(/^100%/);
    expect(await app.queryValue('SELECT state FROM sessions')).toBe('completed');
    expect(await app.getNotifications('delivered', 'limit')).toHaveLength(1);
  });

  test('a limit that passed while the app was closed opens the summary once', async ({ app }) => {
    await app.restart({ downtimeMs: 40 * MINUTE });
    await expect(app.getText(/Completed at 12:2[01]\sPM/)).toBeVisible();

    await app.restart();

    await expect(app.getButton('Start session')).toBeVisible();
  });

  test('the summary opens at the limit even when the session cannot be saved', async ({ app }) => {
    await app.queryRows('PRAGMA query_only = ON');

    await app.advanceClock(21 * MINUTE);

    await expect(app.getHeading('Limit reached')).toBeVisible();
    await expect(app.getText('could not save')).toBeVisible();
  });

  test('a pause adds no dose', async ({ app, page }) => {
    await app.advanceClock(5 * MINUTE);
    await app.tapButton('Pause');
    await expect(app.getButton('Resume')).toBeVisible();

    await app.advanceClock(30 * MINUTE);
    await app.tapButton('Resume');

    await expect(page.getByTestId('dose')).toHaveText(/^2[45]%/);
    await expect(app.getText(/Leave the sun by 12:5[01]\sPM/)).toBeVisible();
  });

  test('a change of SPF applies from that moment', async ({ app, page }) => {
    await app.advanceClock(10 * MINUTE);
    await app.selectRadio('SPF 30');

    await expect(page.getByTestId('dose')).toHaveText(/^4[89]%/);
    await expect(page.getByRole('timer')).toHaveAccessibleName(/^1(5[89]|6[0-3]) min left/);
  });

  test('the bar above the tabs leads back to the session', async ({ app, page }) => {
    await app.tapButton('Back');
    await app.openTab('Settings');
    await app.tapButton(/^Active session/);

    await expect(page.getByRole('timer')).toBeVisible();
  });

  test('the 80% warning opens the session from another tab', async ({ app }) => {
    await app.tapButton('Back');
    await app.openTab('Settings');
    await app.advanceClock(17 * MINUTE);

    await app.tapButton('Open');

    await expect(app.getButton('Pause')).toBeVisible();
  });

  test('the countdown’s accessible name does not change each second', async ({ app, page }) => {
    const timer = page.getByRole('timer');
    await expect(timer).toHaveAccessibleName('21 min left');

    await app.advanceClock(25_000);

    await expect(timer).toContainText(/20:[0-2]\d/);
    await expect(timer).toHaveAccessibleName('21 min left');
  });
});

test('the reminders banner shows while notifications are denied', async ({ app }) => {
  await app.launch({ ...PRO_USER, notifications: 'denied' });
  await app.startSession();
  await expect(app.getText('Reminders are off')).toBeVisible();

  await app.setOption('notifications', 'granted');

  await expect(app.getText('Reminders are off')).toBeHidden();
  expect(await app.getNotifications('pending', 'limit')).toHaveLength(1);
});
