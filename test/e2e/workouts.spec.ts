import { pressControl } from '../browser/controls';
import { expect, openApp, test } from '../browser/fixture';
import { waitForSheetButton } from '../browser/gestures';

test('a workout survives a reload, is saved, and returns from a backup', async ({ page }) => {
  await openApp(page, { path: '/workouts' });
  await page.getByRole('button', { name: 'Start' }).click();
  await page.evaluate(() => (globalThis.devServices.clock.offsetMs += 120_000));
  await pressControl(page, 'Pause');
  await page.reload();
  await page.getByRole('button', { name: 'End' }).click();
  await page.getByRole('button', { name: /^Pattern,/ }).click();
  await page.getByLabel('Siteswap or name').fill('5 3 1');
  await page.keyboard.press('Enter');
  await pressControl(page, 'Save');
  const workoutRow = page.getByRole('button', { name: /^531, 2 minutes/ });
  await expect(workoutRow).toBeVisible();

  await page.getByRole('tab', { name: 'Settings' }).click();
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: /^Export backup/ }).click();
  const backupPath = await (await download).path();

  await page.getByRole('tab', { name: 'Workouts' }).click();
  await workoutRow.click();
  await pressControl(page, 'Delete workout');
  await waitForSheetButton(page, 'Cancel');
  await pressControl(page, 'Delete workout');
  await expect(page.getByText('No workouts yet')).toBeVisible();

  await page.getByRole('tab', { name: 'Settings' }).click();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /^Import backup/ }).click();
  await (await fileChooser).setFiles(backupPath);
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('tab', { name: 'Workouts' }).click();
  await expect(workoutRow).toBeVisible();
});
