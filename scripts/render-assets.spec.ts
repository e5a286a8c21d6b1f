import { openApp, test } from '@test/browser/fixture';
import { createWidgetSampleRecords } from '@test/browser/widget-sample';

import { ICON_FILES } from './icon-artwork';

/** Leaves only the widget previews, so that their rounded corners are transparent. */
const TRANSPARENT_PAGE_STYLE = '* { background: transparent !important }';

test.describe(() => {
  test.use({ viewport: { width: 1024, height: 1024 } });

  test('icons and the splash image', async ({ context }) => {
    const page = await context.newPage();
    for (const { name, sizePx, content } of ICON_FILES) {
      await page.setContent(
        `<body style="margin: 0"><svg width="${sizePx}" viewBox="0 0 1024 1024">${content}</svg>`,
      );
      await page.locator('svg').screenshot({ path: `assets/${name}.png`, omitBackground: true });
    }
  });
});

test.describe(() => {
  test.use({ viewport: { width: 390, height: 844 }, deviceScaleFactor: 2 });

  test("previews for Android's widget picker", async ({ page }) => {
    await openApp(page, { path: '/settings', storedRecords: createWidgetSampleRecords() });
    for (const [name, label] of [
      ['favorite', 'Favourite widget'],
      ['workouts', 'Workouts widget'],
    ]) {
      await page.getByRole('img', { name: label }).screenshot({
        path: `assets/widget-preview-${name}.png`,
        omitBackground: true,
        style: TRANSPARENT_PAGE_STYLE,
      });
    }
  });
});
