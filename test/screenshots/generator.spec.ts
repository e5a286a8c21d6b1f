import { captureScreenshot, expect, test } from '../browser/fixture';
import { openWithQuery } from '../browser/generator';

const LONGEST_PERIOD = { periodMin: 8, periodMax: 8 };

test('query and results', { tag: ['@tablet'] }, async ({ page }) => {
  await openWithQuery(page, '/generator', { periodMin: 3, excludeZeroTwo: true });
  await expect(page.getByText('19 patterns')).toBeAttached();
  await captureScreenshot(page, 'generator-opened');

  await page.getByRole('button', { name: 'Increase highest throw' }).click();
  await captureScreenshot(page, 'generator-idle');
  await page.getByRole('button', { name: 'Decrease highest throw' }).click();

  await page.getByRole('button', { name: 'Generate' }).click();
  await expect(page.getByText('711', { exact: true })).toBeInViewport();
  await captureScreenshot(page, 'generator-results');
  await page.getByRole('button', { name: 'Save 441 to Favourites' }).click();
  await captureScreenshot(page, 'generator-saved');

  await page.mouse.wheel(0, 5000);
  await expect(page.getByText('75111')).toBeVisible();
  await page.mouse.wheel(0, 5000);
  await expect(page.getByText('Saved to Favourites')).toBeHidden({ timeout: 15_000 });
  await captureScreenshot(page, 'generator-end');
});

test('more options', async ({ page }) => {
  await openWithQuery(page, '/generator', { objectCount: 5, maxThrow: 9, ...LONGEST_PERIOD });
  await page.getByRole('button', { name: 'More options' }).click();
  await captureScreenshot(page, 'generator-options');

  await page.getByRole('radio', { name: 'Synchronous' }).click();
  await page.getByRole('radio', { name: 'Up to 3' }).click();
  await page.getByRole('checkbox', { name: 'Must include 6' }).click();
  await page.getByRole('checkbox', { name: 'Exclude 0' }).click();
  await captureScreenshot(page, 'generator-options-chosen');

  await page.getByRole('button', { name: /^Show / }).click();
  await expect(page.getByText(/^Period 8/).nth(1)).toBeInViewport();
  await captureScreenshot(page, 'generator-long-results');
});

test('no results', async ({ page }) => {
  await openWithQuery(page, '/generator', { objectCount: 5, maxThrow: 4 });
  await page.getByRole('button', { name: 'Generate' }).click();
  await captureScreenshot(page, 'generator-empty');
});

test('free limit and a long search', async ({ page }) => {
  await openWithQuery(page, '/generator', {
    objectCount: 9,
    maxThrow: 15,
    ...LONGEST_PERIOD,
    maxMultiplexSize: 3,
    requiredThrows: [0, 1, 3, 4, 5, 6, 7, 8, 9, 10],
  });
  await page.getByText(/^The free version/).scrollIntoViewIfNeeded();
  await captureScreenshot(page, 'generator-locked');

  await page.getByRole('button', { name: 'Generate' }).click();
  await page.getByRole('button', { name: /^Unlock for/ }).click();
  await expect(page.getByText('Searching…')).toBeVisible();
  await captureScreenshot(page, 'generator-searching');
});
