import { pressControl } from '../browser/controls';
import { captureScreenshot, expect, openApp, test } from '../browser/fixture';
import { waitForSheetButton } from '../browser/gestures';
import { buildFavorite } from '../fixtures/favorite';

const GIF_TIMEOUT_MS = 90_000;

/** For the browser's own services, which have no `isFailing`. */
async function stubRejection(page, serviceName, methodName) {
  await page.evaluate(
    ([service, method]) => {
      globalThis.devServices[service][method] = () => Promise.reject(new Error(`${method} failed`));
    },
    [serviceName, methodName],
  );
}

async function openShareSheet(page, favorite) {
  await openApp(page, { path: '/favorites', storedRecords: { favorites: [favorite] } });
  await pressControl(page, new RegExp(`^${favorite.name},`));
  await pressControl(page, 'Pause');
  await pressControl(page, 'Share');
}

test('from Favourites', async ({ page }) => {
  await openApp(page, {
    path: '/favorites',
    storedRecords: { favorites: [buildFavorite('Tower')] },
  });
  await pressControl(page, 'More actions for Tower');
  await pressControl(page, 'Share');
  await waitForSheetButton(page, 'Send link');
  await captureScreenshot(page, 'share-favorite');
});

test('snapshot', { tag: ['@tablet', '@landscape'] }, async ({ page }) => {
  await openShareSheet(page, buildFavorite('Tower', { settings: { traceOn: true } }));
  await waitForSheetButton(page, 'Send link');
  await captureScreenshot(page, 'share-animation');

  await pressControl(page, 'Snapshot');
  await expect(page.getByRole('heading', { name: 'Snapshot' })).toBeVisible();
  await captureScreenshot(page, 'share-snapshot');

  await page.evaluate(() =>
    Object.assign(globalThis.devServices.photoLibrary, { isFailing: true }),
  );
  await pressControl(page, 'Save to Photos');
  await captureScreenshot(page, 'share-snapshot-failed');

  await page.evaluate(() =>
    Object.assign(globalThis.devServices.photoLibrary, { permission: 'denied' }),
  );
  await pressControl(page, 'Save to Photos');
  await captureScreenshot(page, 'share-snapshot-denied');

  await pressControl(page, 'Share');
  await captureScreenshot(page, 'share-snapshot-shared');

  await stubRejection(page, 'systemShare', 'shareFile');
  await pressControl(page, 'Share');
  await captureScreenshot(page, 'share-snapshot-share-failed');

  await page.evaluate(() =>
    Object.assign(globalThis.devServices.photoLibrary, { permission: 'granted', isFailing: false }),
  );
  await pressControl(page, 'Save to Photos');
  await captureScreenshot(page, 'share-snapshot-saved');
});

test('GIF', async ({ page }) => {
  await openShareSheet(
    page,
    buildFavorite('Cascade', { notation: '3', settings: { traceOn: true } }),
  );

  await pressControl(page, 'Make GIF');
  await expect(page.getByText(/^\d\d%$/)).toBeVisible();
  await captureScreenshot(page, 'share-gif-progress');

  await expect(page.getByRole('heading', { name: 'Looping GIF' })).toBeVisible({
    timeout: GIF_TIMEOUT_MS,
  });
  await captureScreenshot(page, 'share-gif');

  const pendingDownload = page.waitForEvent('download');
  await pressControl(page, 'Share');
  await (await pendingDownload).saveAs('screenshots/loop.gif');
});

test('failed export', async ({ page }) => {
  await openShareSheet(page, buildFavorite('Pass', { notation: '1', settings: { bpm: 240 } }));
  await stubRejection(page, 'files', 'writeTemporaryFile');

  await pressControl(page, 'Make GIF');
  await expect(page.getByText('Could not make the GIF')).toBeVisible({ timeout: GIF_TIMEOUT_MS });
  await captureScreenshot(page, 'share-gif-failed');
});

test('long pattern', async ({ page }) => {
  await openShareSheet(
    page,
    buildFavorite('Routine', { notation: `${'(4,4)'.repeat(40)}(4x,4x)` }),
  );

  await pressControl(page, 'Make GIF');
  await expect(page.getByText('Too long for a GIF')).toBeVisible();
  await captureScreenshot(page, 'share-too-long');
});
