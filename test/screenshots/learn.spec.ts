import { LESSONS } from '@/domain/library';

import { pressControl } from '../browser/controls';
import { captureScreenshot, openApp, test } from '../browser/fixture';

test('library, lessons and guide', { tag: '@tablet' }, async ({ page }) => {
  await openApp(page);
  await page.getByRole('radio', { name: 'Library' }).click();
  await page.getByRole('radio', { name: 'Library' }).evaluate((tab) => tab.scrollIntoView());
  await captureScreenshot(page, 'learn-1-library');

  await page.getByRole('radio', { name: '6+' }).click();
  await captureScreenshot(page, 'learn-2-library-locked');

  await page.getByRole('button', { name: 'Learn to juggle' }).click();
  await captureScreenshot(page, 'learn-3-lessons');

  await page.getByRole('button', { name: 'Start with one ball' }).click();
  await captureScreenshot(page, 'learn-4-lesson');

  await page.getByRole('button', { name: 'Mark as learned' }).click();
  await captureScreenshot(page, 'learn-5-lesson-learned');

  await pressControl(page, 'Back');
  await captureScreenshot(page, 'learn-6-lessons-progress');

  await pressControl(page, 'Back');
  await page.getByRole('button', { name: 'What is a siteswap?' }).click();
  await captureScreenshot(page, 'learn-7-guide');

  await page.getByRole('radio', { name: 'Play 5:' }).click();
  await captureScreenshot(page, 'learn-8-guide-heights');
});

test('all lessons learned', async ({ page }) => {
  const storedRecords = { 'learned-lessons': LESSONS.map(({ id }) => id) };
  await openApp(page, { path: '/lessons', storedRecords });
  await page.getByRole('progressbar').waitFor();
  await captureScreenshot(page, 'learn-9-lessons-complete');
});
