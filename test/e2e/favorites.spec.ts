import { animatePattern } from '../browser/controls';
import { expect, openApp, test } from '../browser/fixture';
import { dragWithoutRelease } from '../browser/gestures';
import { buildFavorite } from '../fixtures/favorite';

function getRows(page) {
  return page.getByRole('button', { name: /, \d (balls|clubs)( · \S+)?$/ });
}

test('a saved pattern is renamed with a swipe and survives a reload', async ({ page }) => {
  await openApp(page);
  await animatePattern(page, '441');
  await page.getByRole('button', { name: 'Save to Favourites' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('tab', { name: 'Favourites' }).click();

  await dragWithoutRelease(getRows(page), { deltaX: -150 });
  await page.mouse.up();
  await page.locator('[aria-hidden]').getByLabel('Rename').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Tower');
  await page.keyboard.press('Enter');
  await expect(getRows(page)).toHaveText([/^Tower/]);
  await page.reload();

  await expect(getRows(page)).toHaveText([/^Tower/]);
});

test('dragging after a long press reorders the list', async ({ page }) => {
  const favorites = ['First', 'Second', 'Third'].map((name) => buildFavorite(name));
  await openApp(page, { path: '/favorites', storedRecords: { favorites } });

  await dragWithoutRelease(getRows(page).first(), { deltaY: 180, holdMs: 700 });
  await page.mouse.up();

  await expect(getRows(page)).toHaveText([/^Second/, /^Third/, /^First/]);
});

test('a shared message is imported on an empty installation', async ({ page }) => {
  const name = 'Tom & Zoë’s 100% #1 + 🤹';
  const favorite = buildFavorite(name, { notation: '(4,2x)*', settings: { objectType: 'club' } });
  await openApp(page, { path: '/favorites', storedRecords: { favorites: [favorite] } });
  const pendingMessage = page.waitForEvent('dialog').then(async (dialog) => {
    await dialog.dismiss();
    return dialog.defaultValue();
  });
  await page.getByRole('button', { name: 'More actions' }).click();
  await page.getByRole('button', { name: 'Share' }).click();
  await page.getByRole('button', { name: 'Send link' }).click();
  const message = await pendingMessage;

  await page.evaluate(() => localStorage.setItem('favorites', '{"version":1,"records":[]}'));
  await page.goto('/');
  await page.getByRole('textbox', { name: 'Siteswap' }).fill(message);
  await page.getByRole('button', { name: 'Add to Favourites' }).click();
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('tab', { name: 'Favourites' }).click();

  await expect(getRows(page)).toHaveAccessibleName(`${name}, 3 clubs · (4,2x)*`);
});
