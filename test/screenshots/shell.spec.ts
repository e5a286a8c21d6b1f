import { captureScreenshot, openApp, test } from '../browser/fixture';

test('unknown link and failed read', async ({ page }) => {
  await openApp(page, {
    path: '/unknown',
    configureServices: (services) => {
      services.storage.failingOperation = 'read';
    },
  });
  await captureScreenshot(page, 'shell-unknown-link');

  await page.getByRole('button', { name: 'Go to Patterns' }).click();
  await captureScreenshot(page, 'shell-read-failed');
});

test('failed write', { tag: ['@landscape'] }, async ({ page }) => {
  await openApp(page, { path: '/generator' });
  await page.getByRole('button', { name: 'Generate' }).click();
  await page
    .getByRole('button', { name: /Favourites/ })
    .first()
    .click();
  await captureScreenshot(page, 'shell-toast');

  await page.evaluate(() => {
    globalThis.devServices.storage.failingOperation = 'write';
  });
  await page.getByRole('button', { name: 'Random' }).click();
  await captureScreenshot(page, 'shell-write-failed');
});

test.describe(() => {
  test.use({ expectedError: /launch failure/ });

  test('error screen', async ({ page }) => {
    await openApp(page, {
      configureServices: (services) => {
        services.files.clearTemporaryFiles = () => {
          throw new Error('Simulated launch failure');
        };
      },
    });
    await page.addStyleTag({ content: 'body > :not(#root) { display: none !important }' });
    await captureScreenshot(page, 'shell-error');
  });
});
