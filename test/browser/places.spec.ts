import { HOUR } from '../../src/engine/zonedTime';
import { expect, test } from './support/fixtures';

test.beforeEach(({ app }) => app.launch({ skin: '2', store: 'pro' }));

test('the selected place survives a restart', async ({ app }) => {
  await app.addPlace('Auckland');

  await app.restart();

  await expect(app.getButton('Auckland, open Places')).toBeVisible();
});

test('a search with no match says what to try', async ({ app, page }) => {
  await app.tapButton(/open Places$/);

  await page.getByRole('textbox').fill("'; DROP TABLE places");

  await expect(app.getText("No place matches “'; DROP TABLE places”")).toBeVisible();
});

test('after travel, Today shows the new place and History keeps the old one', async ({ app, context }) => {
  await context.setGeolocation({ latitude: 39.7392, longitude: -104.9903 });

  await app.restart({ downtimeMs: 18 * HOUR });

  await expect(app.getButton('Denver, open Places')).toBeVisible();
  await app.openTab('History');
  await expect(app.getButton(/^Sydney/)).toBeVisible();
});

test('a long list of saved places shows 8 rows until it is expanded', async ({ app }) => {
  await app.setOption('sample', 'decade');
  await app.tapButton(/open Places$/);
  await expect(app.getButton(/^Rename or delete/)).toHaveCount(8);

  await app.tapButton('Show all 50 places');

  await expect(app.getButton(/^Rename or delete/)).toHaveCount(50);
});

test.describe('editing a saved place', () => {
  test.beforeEach(async ({ app }) => {
    await app.addPlace('Auckland');
    await app.tapButton(/open Places$/);
    await app.tapButton('Rename or delete Auckland');
  });

  test('a new name is trimmed and saved', async ({ app, page }) => {
    await page.getByRole('textbox', { name: 'Name' }).fill('  The bach ');
    await app.tapButton('Rename');
    await app.tapButton('Back');

    await expect(app.getButton('The bach, open Places')).toBeVisible();
  });

  test('a 60-character name with no spaces wraps inside its row', async ({ app, page }) => {
    const name = 'w'.repeat(60);
    await page.getByRole('textbox', { name: 'Name' }).fill(name);
    await app.tapButton('Rename');

    await expect(app.getText(name)).toBeInViewport({ ratio: 1 });
  });

  test('an empty name is refused with an error beside the field', async ({ app, page }) => {
    await page.getByRole('textbox', { name: 'Name' }).fill('   ');
    await app.tapButton('Rename');

    await expect(page.getByRole('dialog').getByRole('alert')).toContainText(/name/i);
    expect(await app.queryValue('SELECT name FROM places WHERE isSaved')).toBe('Auckland');
  });

  test('deleting the active place selects the current location', async ({ app }) => {
    await app.tapButton('Delete place');
    await app.tapButton('Back');

    await expect(app.getButton('Sydney, open Places')).toBeVisible();
  });
});
