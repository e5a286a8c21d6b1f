import { openAr, pinchOut, placeJuggler, setArConditions } from '../browser/ar';
import { pressControl } from '../browser/controls';
import { captureScreenshot, expect, test } from '../browser/fixture';

async function captureMessage(page, text, name) {
  await expect(page.getByText(text)).toBeInViewport();
  await captureScreenshot(page, name);
}

test('placing and resizing with Pro', { tag: ['@tablet', '@landscape'] }, async ({ page }) => {
  await openAr(page, '531', {
    configureServices: ({ ar, purchase }) => {
      purchase.ownershipStatus = 'owned';
      ar.hasSurface = false;
    },
  });
  await captureMessage(page, 'Find a table or the floor', 'ar-scanning');

  await setArConditions(page, { hasSurface: true });
  await captureMessage(page, 'Tap to place the juggler', 'ar-placing');

  await placeJuggler(page, 'table');
  await captureScreenshot(page, 'ar-figurine');

  await pinchOut(page, 6);
  await pressControl(page, 'Speed, 1×');
  await captureMessage(page, '0.5×', 'ar-pinched-slow-motion');

  await pressControl(page, 'Move the juggler');
  await page.getByRole('radio', { name: 'Full size' }).click();
  await placeJuggler(page, 'floor');
  await pressControl(page, 'Pause');
  await captureScreenshot(page, 'ar-full-size-paused');

  await pressControl(page, 'Take a snapshot');
  await captureMessage(page, 'Save to Photos', 'ar-snapshot');
});

test('denied permission, limited tracking and the free limit', async ({ page }) => {
  await openAr(page, '(6x,4)(2,4x)(4,6x)(4x,2)', {
    configureServices: ({ ar }) => Object.assign(ar, { permission: 'denied', hasSurface: false }),
  });
  await captureMessage(page, 'Camera access is off', 'ar-permission-denied');

  await pressControl(page, 'Open Settings');
  await captureMessage(page, 'No surface found yet', 'ar-no-surface');

  await setArConditions(page, { tracking: 'insufficient-features' });
  await captureMessage(page, 'The camera cannot see enough', 'ar-too-dark');

  await setArConditions(page, { tracking: 'excessive-motion' });
  await captureMessage(page, 'Move more slowly', 'ar-too-fast');

  await setArConditions(page, { tracking: 'normal', hasSurface: true });
  await placeJuggler(page, 'table');
  await setArConditions(page, { tracking: 'unavailable' });
  await captureMessage(page, 'Lost track of the room', 'ar-tracking-lost');

  await setArConditions(page, { tracking: 'normal' });
  await pinchOut(page, 4);
  await captureMessage(page, 'Resizing needs Pro', 'ar-free-pinch');

  await page.getByRole('radio', { name: 'Full size' }).click();
  await captureMessage(page, 'stays at figurine size', 'ar-free-unlock');
});

test('a model that fails, and a device without AR', async ({ page }) => {
  await openAr(page, '3', {
    configureServices: ({ ar }) => Object.assign(ar, { isModelFailing: true }),
  });
  await captureMessage(page, 'The juggler could not be loaded', 'ar-model-failed');

  await page.evaluate(() => {
    globalThis.devServices.files.writeTemporaryFile = () => new Promise(() => {});
  });
  await pressControl(page, 'Try again');
  await placeJuggler(page, 'table');
  await captureMessage(page, 'The juggler is warming up', 'ar-preparing');

  await pressControl(page, 'Back');
  await setArConditions(page, { isSupported: false });
  await pressControl(page, 'View in AR');
  await captureMessage(page, 'AR is not available', 'ar-unsupported');
});
