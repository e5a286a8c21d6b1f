import { expect, openApp, test } from '../browser/fixture';

test('a pattern typed with the symbol keys plays and becomes a recent', async ({ page }) => {
  await openApp(page);
  const field = page.getByRole('textbox', { name: 'Siteswap' });

  await field.click();
  await page.getByRole('button', { name: 'Open pair' }).click();
  await page.keyboard.type('64');
  await page.keyboard.press('ArrowLeft');
  await page.getByRole('button', { name: 'Comma' }).click();
  await page.keyboard.press('End');
  await page.getByRole('button', { name: 'Close pair' }).click();
  await expect(field).toHaveValue('(6,4)');

  await page.keyboard.press('Enter');
  await expect(page.getByRole('img', { name: 'Juggler throwing (6,4)' })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('button', { name: '(6,4), 5 balls · just now' })).toBeVisible();
});

test('a swap on the ladder changes the playing pattern', async ({ page }) => {
  await openApp(page);
  await page.getByRole('textbox', { name: 'Siteswap' }).fill('513');
  await page.getByRole('button', { name: 'Use 531' }).click();
  await page.getByRole('button', { name: 'Animate' }).click();

  await page.getByRole('switch', { name: 'Diagram' }).click();
  await page.getByRole('img', { name: 'Ladder diagram of 5 3 1' }).click();
  await page.getByRole('checkbox', { name: 'Beat 1, right hand, 5' }).click();
  await page.getByRole('checkbox', { name: 'Beat 2, left hand, 3' }).click();

  await expect(page.getByRole('img', { name: 'Juggler throwing 441' })).toBeVisible();
});
