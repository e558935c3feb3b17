import { PRO_USER } from '../../scripts/web/appDriver';
import { HOUR } from '../../src/engine/zonedTime';
import { expect, test } from './support/fixtures';

test('check 11: a threshold of 6 with a peak of 9 gives exactly one alert that day', async ({ app }) => {
  await app.launch({ ...PRO_USER, uv: '4,9,7,9,2,0' });
  await app.openTab('Settings');
  await app.toggleSwitch('High UV alert');
  await expect.poll(() => app.getNotifications('pending', 'high-uv')).toHaveLength(1);

  await app.restart({ downtimeMs: HOUR });
  await app.tapButton('Refresh');
  await app.advanceClock(2 * HOUR);
  await app.advanceClock(8 * HOUR);

  expect(await app.getNotifications('delivered', 'high-uv')).toHaveLength(1);
});

test('check 12: Delete all data empties the tables, cancels notifications and restores onboarding', async ({
  app,
}) => {
  await app.launch(PRO_USER);
  await app.startSession({ spf: 'SPF 30' });
  await app.tapButton('Back');
  await app.openTab('Settings');
  await app.toggleSwitch('Daily summary');
  expect(await app.getNotifications('pending')).not.toEqual([]);

  await app.tapButton('Delete all data');
  await expect(app.getText('It does not cancel a subscription')).toBeVisible();
  await app.tapButton('Delete everything');
  await expect(app.getButton('I understand')).toBeVisible();
  await app.restart({ url: `/?${new URLSearchParams(PRO_USER)}` });

  await expect(app.getButton('I understand')).toBeVisible();
  expect(await app.getNotifications('pending')).toEqual([]);
  for (const table of ['places', 'forecastCache', 'uvHistory', 'sessions', 'reapplications']) {
    expect(await app.queryRows(`SELECT * FROM ${table}`), table).toEqual([]);
  }
});

test.describe('on the Settings tab', () => {
  test.beforeEach(async ({ app }) => {
    await app.launch(PRO_USER);
    await app.openTab('Settings');
  });

  test('the profile’s defaults survive a restart and fill in Setup', async ({ app, page }) => {
    await app.tapButton(/^Skin type/);
    await app.selectRadio(/Type 1/);
    await app.selectRadio('SPF 30');
    await app.toggleSwitch('Beach by default');

    await app.restart();
    await app.tapButton('Start session');

    // 200 J/m² ÷ (8 × 1.5 × 1.25 ÷ 15) J/m² a minute.
    await expect(page.getByTestId('estimate')).toHaveText('200 min');
  });

  test('the dark appearance applies at once and survives a restart', async ({ app, page }) => {
    const darkBackground = 'rgb(25, 21, 18)';

    await app.selectRadio('Dark');
    await expect(page.getByRole('main')).toHaveCSS('background-color', darkBackground);

    await app.restart();
    await expect(page.getByRole('main')).toHaveCSS('background-color', darkBackground);
  });

  test('tapping a daily summary opens Today', async ({ app }) => {
    await app.toggleSwitch('Daily summary');
    await app.advanceClock(20 * HOUR);

    await app.tapButton('Open');

    await expect(app.getButton('Start session')).toBeVisible();
  });

  test('the daily summary is scheduled at the chosen time on each remaining forecast day', async ({
    app,
  }) => {
    await app.toggleSwitch('Daily summary');
    await app.selectOption('Summary time', '7:30 AM');

    const summaries = await app.getNotifications('pending', 'summary');

    const expectedTimes = [16, 17, 18, 19, 20, 21].map((day) => Date.parse(`2027-01-${day}T07:30:00+11:00`));
    expect(summaries.map(({ at }) => at)).toEqual(expectedTimes);
  });
});
