import { openAr, pinchOut, placeJuggler } from '../browser/ar';
import { pressControl } from '../browser/controls';
import { expect, test } from '../browser/fixture';

test('places the juggler, unlocks full size from a pinch and takes a snapshot', async ({
  page,
}) => {
  await openAr(page, '531');
  await placeJuggler(page, 'floor');
  await expect(page.getByRole('button', { name: 'Speed, 1×' })).toHaveText('1×');

  await pinchOut(page, 4);
  await pressControl(page, 'Unlock');
  await page.getByRole('button', { name: /^Unlock for/ }).click();
  await expect(page.getByRole('radio', { name: 'Full size' })).toBeChecked();

  await pressControl(page, 'Take a snapshot');
  await pressControl(page, 'Save to Photos');
  await expect(page.getByRole('button', { name: 'Move the juggler' })).toBeVisible();
});
