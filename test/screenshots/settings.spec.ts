import { pressControl } from '../browser/controls';
import { captureScreenshot, expect, openApp, test } from '../browser/fixture';
import { createWidgetSampleRecords } from '../browser/widget-sample';

function scrollToHeading(page, name) {
  return page.getByRole('heading', { name }).evaluate((element) => element.scrollIntoView());
}

test('settings on first use', async ({ page }) => {
  await openApp(page, { path: '/settings' });
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
  await captureScreenshot(page, 'settings-free');
  await page.getByRole('button', { name: 'Restore purchases' }).click();
  await captureScreenshot(page, 'settings-restore-not-found');
  await page.evaluate(() => {
    globalThis.devServices.purchase.ownershipStatus = 'owned';
  });
  await page.getByRole('button', { name: 'Restore purchases' }).click();
  await captureScreenshot(page, 'settings-restored');
  await scrollToHeading(page, 'Widgets');
  await captureScreenshot(page, 'settings-widgets-empty');
  await page.getByRole('button', { name: 'Favourite to show' }).click();
  await captureScreenshot(page, 'settings-widget-favorite-empty');
});

test('settings in use', { tag: ['@tablet'] }, async ({ page }) => {
  await openApp(page, {
    path: '/settings',
    storedRecords: createWidgetSampleRecords(),
    configureServices: (services) => {
      services.purchase.ownershipStatus = 'owned';
    },
  });
  await page.getByRole('switch', { name: 'Sound' }).click();
  await captureScreenshot(page, 'settings-pro');
  await scrollToHeading(page, 'Widgets');
  await captureScreenshot(page, 'settings-widgets');
  await page.getByRole('button', { name: 'Favourite to show' }).click();
  await page.getByRole('radio', { name: 'Friday class' }).click();
  await captureScreenshot(page, 'settings-widget-favorite');
  await pressControl(page, 'Back');
  await page.getByRole('radio', { name: 'Workout count' }).click();
  await page.getByRole('radio', { name: 'Teal' }).click();
  await scrollToHeading(page, 'Widgets');
  await captureScreenshot(page, 'settings-widgets-customized');
  await page.getByRole('button', { name: 'Not connected' }).click();
  await scrollToHeading(page, 'Your data');
  await captureScreenshot(page, 'settings-data');
  await page.getByRole('button', { name: 'Privacy' }).click();
  await captureScreenshot(page, 'settings-privacy');
  await scrollToHeading(page, 'Purchases');
  await captureScreenshot(page, 'settings-privacy-end');
});
