import { captureScreenshot, expect, openApp, test } from '../browser/fixture';
import { buildFavorite } from '../fixtures/favorite';

function setStoreConditions(page, conditions) {
  return page.evaluate((fields) => {
    Object.assign(globalThis.devServices.purchase, fields);
  }, conditions);
}

function openFavorite(page, notation, configureServices) {
  return openApp(page, {
    path: '/open-favorite?id=Finale',
    storedRecords: { favorites: [buildFavorite('Finale', { notation })] },
    configureServices,
  });
}

test('unlock sheet for a high throw', { tag: ['@tablet', '@landscape'] }, async ({ page }) => {
  await openFavorite(page, 'd11');
  await expect(page.getByText('Your whole workout history')).toBeInViewport();
  await captureScreenshot(page, 'unlock-throw-limit');
});

test('unlock sheet with each store outcome', async ({ page }) => {
  await openFavorite(page, '6', (services) => {
    services.purchase.connection = 'offline';
  });
  await expect(page.getByRole('button', { name: 'Restore purchases' })).toBeInViewport();
  await captureScreenshot(page, 'unlock-offline');
  for (const [connection, name] of [
    ['unavailable', 'unlock-unavailable'],
    ['online', 'unlock-limit'],
  ]) {
    await setStoreConditions(page, { connection });
    await page.getByRole('button', { name: 'Try again' }).click();
    await captureScreenshot(page, name);
  }
  for (const paymentOutcome of ['cancelled', 'failed', 'pending', 'owned']) {
    await setStoreConditions(page, { paymentOutcome });
    await page.getByRole('button', { name: 'Unlock for £4.99' }).click();
    await captureScreenshot(page, `unlock-${paymentOutcome}`);
  }
});

test('unlock sheet with an unresponsive store', async ({ page }) => {
  await openApp(page, {
    path: '/settings',
    configureServices: (services) => {
      services.purchase.connection = 'unresponsive';
    },
  });
  await page.getByRole('button', { name: 'Unlock all features' }).click();
  await captureScreenshot(page, 'unlock-loading');
  await setStoreConditions(page, { connection: 'online' });
  await page.getByRole('button', { name: 'Close sheet' }).click({ position: { x: 9, y: 9 } });
  await expect(page.getByText('Getting the price')).toBeHidden();
  await page.getByRole('button', { name: 'Unlock all features' }).click();
  await expect(page.getByRole('button', { name: 'Unlock for £4.99' })).toBeVisible();
  await setStoreConditions(page, { connection: 'unresponsive' });
  await page.getByRole('button', { name: 'Unlock for £4.99' }).click();
  await captureScreenshot(page, 'unlock-purchasing');
  await expect(page.getByText('The store is taking a while')).toBeVisible();
  await captureScreenshot(page, 'unlock-timeout');
});
