import { animatePattern, pressControl } from '../browser/controls';
import { expect, openApp, test } from '../browser/fixture';
import { dragWithoutRelease } from '../browser/gestures';

/** Shows the scene and no control, on both Patterns and Animation. */
const SCENE_REGION = { x: 70, y: 160, width: 250, height: 130 };

function capturePixels(page) {
  return page.screenshot({ clip: SCENE_REGION });
}

/** Waits until two captures a few frames apart are equal, and returns that picture. */
async function waitForStablePixels(page) {
  let pixels;
  await expect(async () => {
    pixels = await capturePixels(page);
    await page.waitForTimeout(300);
    expect(pixels.equals(await capturePixels(page))).toBe(true);
  }).toPass();
  return pixels;
}

async function expectRedraw(page, performAction) {
  const pixels = await waitForStablePixels(page);
  await performAction();
  await expect.poll(async () => pixels.equals(await capturePixels(page))).toBe(false);
}

async function dragHorizontally(locator) {
  await dragWithoutRelease(locator, { deltaX: -50 });
  await locator.page().mouse.up();
}

test('a pattern plays with sound', async ({ page }) => {
  await openApp(page);
  await animatePattern(page, '531');
  await pressControl(page, 'Sound', 'switch');

  await expect(page.getByTestId('current-throw')).toHaveText('1');
});

test('a paused pattern redraws for a scrub, a camera drag and a setting', async ({ page }) => {
  await openApp(page);
  await animatePattern(page, '531');
  await pressControl(page, 'Pause');

  await expectRedraw(page, () => dragHorizontally(page.getByLabel('Position in the pattern')));
  await expectRedraw(page, () => dragHorizontally(page.getByLabel('Juggler throwing 531')));
  await expectRedraw(page, () => pressControl(page, 'Trace', 'switch'));
});

test('the settings sheet changes the object type', async ({ page }) => {
  await openApp(page);
  await animatePattern(page, '531');
  await pressControl(page, 'Pause');

  await pressControl(page, 'Pattern settings');
  await pressControl(page, 'Clubs', 'radio');
  await page.getByRole('button', { name: 'Close sheet' }).click({ position: { x: 22, y: 22 } });

  await expect(page.getByText('3 clubs · ground state')).toBeVisible();
});

test('the snapshot caption does not overlap the scene', async ({ page }) => {
  await openApp(page);
  await animatePattern(page, '531');

  const captionBox = await page.getByTestId('snapshot-caption').boundingBox();
  const sceneBox = await page.getByLabel('Juggler throwing 531').boundingBox();

  expect(captionBox.y + captionBox.height).toBe(sceneBox.y);
});

test('the preview is a still under reduced motion', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openApp(page);
  await page.locator('canvas').waitFor();
  await expectRedraw(page, () => page.getByRole('textbox', { name: 'Siteswap' }).fill('5'));
});
