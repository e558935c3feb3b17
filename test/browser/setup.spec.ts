import { type AppDriver, PRO_USER } from '../../scripts/web/appDriver';
import { MINUTE } from '../../src/engine/zonedTime';
import { expect, test } from './support/fixtures';

test.describe('under a constant UV of 8', () => {
  test.beforeEach(async ({ app }) => {
    await app.launch(PRO_USER);
    await app.tapButton('Start session');
  });

  test('check 2: the burn estimate is 21 min', async ({ page }) => {
    await expect(page.getByTestId('estimate')).toHaveText('21 min');
  });

  test('check 3: the estimate with SPF 30 on a beach is 250 min', async ({ app, page }) => {
    await app.selectRadio('SPF 30');
    await app.toggleSwitch('Beach');

    await expect(page.getByTestId('estimate')).toHaveText('250 min');
  });

  test('check 4: the tan estimate is 10 min', async ({ app, page }) => {
    await app.selectRadio('Tan');

    await expect(page.getByTestId('estimate')).toHaveText('10 min');
  });

  test('sunscreen applied 45 min earlier is due 75 min into the session', async ({ app }) => {
    await app.selectRadio('SPF 30');
    await app.selectOption('Applied', '45 min ago');
    await app.tapButton('Start');

    await expect(app.getText('Reapply in 1 h 15 min')).toBeVisible();
  });
});

test('check 5: falling UV gives a longer estimate than a constant UV of 6', async ({ app, page }) => {
  await app.launch({ ...PRO_USER, uv: '6,2,0' });
  await app.tapButton('Start session');

  // A constant UV of 6 gives 28 min. The falling curve gives 34.32 min, which grows as the clock runs.
  await expect(page.getByTestId('estimate')).toHaveText(/^3[45] min$/);
});

test('Setup says when UV is negligible', async ({ app, page }) => {
  await app.launch({ ...PRO_USER, uv: '0' });
  await app.tapButton('Start session');

  await expect(page.getByTestId('estimate')).toHaveText('No burn expected today');
  await expect(app.getText('UV is negligible now')).toBeVisible();
});

test('Setup says when no location fix has confirmed the place', async ({ app, context }) => {
  await app.launch(PRO_USER);
  await context.setGeolocation(null);

  await app.restart({ url: '/setup' });

  await expect(app.getText('This is for Sydney, your last known place')).toBeVisible();
});

test.describe('after an earlier session on the same day', () => {
  async function completeSessionAndOpenSetup(app: AppDriver, mode: string) {
    await app.launch(PRO_USER);
    await app.startSession({ mode });
    await app.advanceClock(25 * MINUTE);
    await app.tapButton('Done');
    await app.tapButton('Start session');
  }

  test('Setup shows the shortened estimate and the one for rested skin', async ({ app, page }) => {
    await completeSessionAndOpenSetup(app, 'Tan');

    await expect(page.getByTestId('estimate')).toHaveText('10 min');
    await expect(app.getText('On rested skin: 21 min')).toBeVisible();
  });

  test('with no dose left, Start is enabled only once the switch is off', async ({ app }) => {
    await completeSessionAndOpenSetup(app, 'Burn limit');
    await expect(app.getButton('Start')).toBeDisabled();

    await app.toggleSwitch('Count today’s sun');

    await expect(app.getButton('Start')).toBeEnabled();
  });
});
