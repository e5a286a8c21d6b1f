import { captureScreenshot, openApp, test } from '../browser/fixture';

test('unknown link and storage failure', async ({ page }) => {
  await openApp(page, {
    path: '/unknown',
    configureServices: (services) => {
      services.storage.failingOperation = 'read';
    },
  });
  await captureScreenshot(page, 'shell-unknown-link');

  await page.getByRole('button', { name: 'Go to Patterns' }).click();
  await captureScreenshot(page, 'shell-storage-failure');
});
