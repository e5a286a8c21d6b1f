import { expect, openApp, test } from '../browser/fixture';
import { openWithQuery } from '../browser/generator';

test('the list loads further pages as it scrolls, and a row opens its pattern', async ({
  page,
}) => {
  await openApp(page, { path: '/generator' });
  await page.getByRole('button', { name: 'Generate' }).click();

  const lastRow = page.getByRole('button', { name: /^75300,/ });
  await expect(async () => {
    await page.mouse.wheel(0, 4000);
    await expect(lastRow).toBeVisible({ timeout: 300 });
  }).toPass({ intervals: [0] });
  await lastRow.click();

  await expect(page.getByRole('img', { name: 'Juggler throwing 75300' })).toBeVisible();
});

test('Autoplay advances to the next result', async ({ page }) => {
  await openWithQuery(page, '/generator', { maxThrow: 5, periodMax: 3 }, { cycleCount: 2 });
  await page.getByRole('button', { name: 'Autoplay' }).click();

  await expect(page.getByRole('img', { name: 'Juggler throwing 42', exact: true })).toBeVisible({
    timeout: 30_000,
  });
});
