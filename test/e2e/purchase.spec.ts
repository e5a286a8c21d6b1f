import { animatePattern } from '../browser/controls';
import { expect, openApp, test } from '../browser/fixture';

test('a purchase continues the refused pattern and survives a relaunch', async ({ page }) => {
  await openApp(page);
  await animatePattern(page, '7');
  await page.getByRole('button', { name: 'Unlock for £4.99' }).click();
  await expect(page).toHaveURL('/animation');

  await page.goto('/settings');
  await expect(page.getByRole('heading', { name: 'Pro is unlocked' })).toBeVisible();
});
