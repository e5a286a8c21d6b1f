import { captureScreenshot, expect, test } from '../browser/fixture';
import { openWithQuery } from '../browser/generator';

test('vanilla results', { tag: ['@tablet', '@landscape'] }, async ({ page }) => {
  await openWithQuery(
    page,
    '/autoplay',
    { maxThrow: 5, periodMin: 2 },
    { cycleCount: 4, traceOn: true },
  );
  await page.getByRole('button', { name: 'Pause' }).click();
  await captureScreenshot(page, 'autoplay-playing');

  await page.getByRole('button', { name: 'Play' }).click();
  await expect(page.getByText('Next, via 4')).toBeVisible({ timeout: 60_000 });
  await page.getByRole('button', { name: 'Pause' }).click({ force: true });
  await captureScreenshot(page, 'autoplay-announcement');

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
