import { PRO_USER } from '../../scripts/web/appDriver';
import { expect, test } from './support/fixtures';

test.use({ regionOptions: { timezoneId: 'Europe/London', locale: 'en-GB' } });

test.describe('on a phone set to London and 24-hour time', () => {
  test.beforeEach(({ app }) => app.launch({ ...PRO_USER, uv: 'real' }));

  test('Today shows Sydney’s time and names its zone', async ({ app }) => {
    await expect(app.getText(/12:0\d Sydney time/)).toBeVisible();
    await expect(app.getText(/at 13:00/)).toBeVisible();
  });

  test('no screen shows AM or PM', async ({ app, page }) => {
    await app.openTab('Forecast');
    await expect(app.getHeading('Next 7 days')).toBeVisible();
    await app.openTab('Settings');
    await app.openTab('Today');
    await app.startSession({ spf: 'SPF 30' });

    // Visited tabs stay mounted, so `textContent` covers all four screens.
    expect(await page.locator('#root').textContent()).not.toMatch(/\d\s[AP]M/);
  });
});
