import { captureScreenshot, expect, test } from '../browser/fixture';
import { openWithQuery } from '../browser/generator';

test('vanilla results', { tag: ['@tablet', '@landscape'] }, async ({ page }) => {
  await openWithQuery(
    page,
    '/autoplay',
    { maxThrow: 5, periodMin: 2 },
    { cycleCount: 8, traceOn: true },
  );
  await expect(page.getByText(/cycle [2-8] of 8/)).toBeVisible({ timeout: 60_000 });
  await captureScreenshot(page, 'autoplay-playing');

  await expect(page.getByText('Throw 4, then')).toBeVisible({ timeout: 60_000 });
  await page.getByRole('button', { name: 'Pause' }).click({ force: true });
  await captureScreenshot(page, 'autoplay-announcement');

  await page.getByRole('button', { name: 'Cycles' }).click();
  await captureScreenshot(page, 'autoplay-cycles');
  await page.getByRole('button', { name: 'Done' }).click();

  await page.getByRole('button', { name: 'Maximise' }).click();
  await captureScreenshot(page, 'autoplay-full-screen');
});

test('shuffled synchronous results', async ({ page }) => {
  await openWithQuery(
    page,
    '/autoplay',
    { objectCount: 4, rhythm: 'sync', periodMin: 6, periodMax: 6 },
    { isShuffled: true },
  );
  await page.getByRole('button', { name: 'Pause' }).click();
  await captureScreenshot(page, 'autoplay-shuffled');
});

test('a single result', async ({ page }) => {
  await openWithQuery(page, '/autoplay', { periodMax: 1 });
  await expect(page.getByText('No other result')).toBeVisible();
  await captureScreenshot(page, 'autoplay-single-result');
});

test('searching', async ({ page }) => {
  // With this clock, each time slice of the search ends before its first step.
  await page.addInitScript(() => {
    let timeMs = 0;
    performance.now = () => (timeMs += 4);
  });
  await openWithQuery(page, '/autoplay', {});
  await expect(page.getByText('Searching…')).toBeVisible();
  await captureScreenshot(page, 'autoplay-searching');
});
