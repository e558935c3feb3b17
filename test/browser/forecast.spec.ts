import { expect, test } from './support/fixtures';
import { dragTouch } from './support/touch';

test.beforeEach(async ({ app }) => {
  await app.launch({ skin: '2', store: 'pro' });
  await app.openTab('Forecast');
});

test('Forecast has 24 hourly bars, 7 days and 12 months', async ({ app, page }) => {
  await expect(page.getByRole('img', { name: /^UV for the next 24 hours/ }).locator('rect')).toHaveCount(24);
  await expect(app.getButton(/Extreme.*Protect.*Gentle/)).toHaveCount(7);
  await expect(page.getByRole('img', { name: /^Typical peak UV by month/ }).locator('rect')).toHaveCount(12);
});

test('dragging across the bars shows the hour under the finger and its burn time', async ({ page }) => {
  await dragTouch(page.getByRole('img', { name: /^UV for the next 24 hours/ }), 0.6, 0.25);

  await expect(page.getByRole('slider', { name: /next 24 hours/ })).toHaveText(
    /^4\sPM.*Your skin lasts \d\d min/,
  );
});

test('tapping a day opens its hourly curve', async ({ app, page }) => {
  await app.tapButton(/^Tomorrow/);

  await expect(page.getByRole('img', { name: /^Hourly UV on Saturday/ })).toBeVisible();
});

test('a chart’s accessible name has its peak, the peak’s time and each value', async ({ page }) => {
  const chart = page.getByRole('img', { name: /^UV for the next 24 hours/ });

  const accessibleName = await chart.getAttribute('aria-label');

  expect(accessibleName).toMatch(/Peak UV 1\d, Extreme, 1\sPM\./);
  expect(accessibleName.match(/[AP]M( tomorrow)?: \d+\./g)).toHaveLength(24);
});

test('a chart’s values can be stepped through without touch', async ({ page }) => {
  const slider = page.getByRole('slider', { name: /next 24 hours/ });

  await slider.press('ArrowRight');

  await expect(slider).toHaveAttribute('aria-valuetext', /^1\sPM: UV 1\d, Extreme/);
});
