import { PRO_USER } from '../../scripts/web/appDriver';
import { expect, test } from './support/fixtures';

test.beforeEach(async ({ app, page }) => {
  await page.setViewportSize({ width: 1280, height: 900 });
  await app.launch(PRO_USER);
});

test('the dev panel shows what the widgets and the live activity were handed', async ({ app, page }) => {
  await app.startSession();
  const panel = page.getByRole('complementary', { name: 'Dev panel' });

  await panel.getByText('Widget timeline').click();
  await panel.getByText('Live activity').click();

  await expect(panel).toContainText('Sydney: 8 Very high');
  await expect(panel).toContainText(/Sun limit at 12:2[01]\sPM/);
});

test('a second tab shows a notice until the first tab closes', async ({ context, page }) => {
  const secondPage = await context.newPage();

  await secondPage.goto('/');

  await expect(secondPage.getByRole('alert')).toContainText('Noonglass is open in another tab');

  await page.close();

  await expect(secondPage.getByTestId('uv-now')).toHaveText('8');
});
