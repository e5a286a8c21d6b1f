import { createDefaultSettings } from '@/domain/simulation';
import { requireSiteswap } from '@/domain/siteswap';

import { captureScreenshot, expect, openApp, test } from '../browser/fixture';

const KEYBOARD_HEIGHT_RATIO = 0.32;
const EASING_FRAME_COUNT = 3;

function buildRecent(notation, ageMinutes, { name, ...settings } = {}) {
  return {
    notation,
    name,
    settings: { ...createDefaultSettings(requireSiteswap(notation)), ...settings },
    viewedAt: new Date(Date.now() - ageMinutes * 60_000).toISOString(),
  };
}

const recents = [
  buildRecent('531', 5),
  buildRecent('3', 200, { name: 'Mills Mess', handStyle: 'mills-mess' }),
  buildRecent('534', 1500, { objectType: 'club' }),
  buildRecent('(6x,4)*', 5000, { objectType: 'ring' }),
  buildRecent('555555522[54][22]2[54][22]2[54][22]2[52][52][52]', 30_000),
];

/** Waits for frames instead of a duration, because the camera eases only when a frame is drawn. */
async function enterText(page, text) {
  await page.getByRole('textbox', { name: 'Siteswap' }).fill(text);
  for (let frameIndex = 0; frameIndex < EASING_FRAME_COUNT; frameIndex++) {
    await page.evaluate(() => new Promise(requestAnimationFrame));
  }
}

async function captureEntry(page, text, name) {
  await enterText(page, text);
  await captureScreenshot(page, name);
}

test('first launch, valid notation and errors', async ({ page }) => {
  await openApp(page);
  await page.getByText('Enter a siteswap such as 3 or 531').waitFor();
  await captureScreenshot(page, 'patterns-empty');
  await captureEntry(page, '441', 'patterns-valid');
  await captureEntry(page, '432', 'patterns-collision');
  await captureEntry(page, '33 4', 'patterns-average');
  await captureEntry(page, '(4,2x)(2x,4', 'patterns-syntax');
});

test('names, links and long entries', async ({ page }) => {
  await openApp(page);
  await captureEntry(page, 'db97531', 'patterns-over-limit');
  await captureEntry(page, 'mills', 'patterns-trick-search');
  await captureEntry(page, 'chainsaw', 'patterns-unknown-name');
  await captureEntry(page, `${'531441'.repeat(9)}432423`, 'patterns-long');
  await captureEntry(page, '5 3 1 '.repeat(60), 'patterns-scrolling');
  await enterText(page, 'jugglinglab.org/anim');
  await page.keyboard.type('?531');
  await captureScreenshot(page, 'patterns-link');
});

test('the form above a keyboard', async ({ page }) => {
  await openApp(page);
  await page.addStyleTag({ content: `#root { height: ${100 * (1 - KEYBOARD_HEIGHT_RATIO)}% }` });
  await enterText(page, '432');
  await expect(page.getByRole('button', { name: 'Use 423' })).toBeInViewport({ ratio: 1 });
  await captureScreenshot(page, 'patterns-keyboard');
});

test('recent patterns', { tag: ['@tablet'] }, async ({ page }) => {
  await openApp(page, { storedRecords: { recents } });
  await enterText(page, '441');
  await page.getByRole('textbox', { name: 'Siteswap' }).blur();
  await captureScreenshot(page, 'patterns-recents');
  await page.getByRole('button', { name: 'Remove 531 from Recent' }).click();
  await page.getByRole('button', { name: /^5555555/ }).scrollIntoViewIfNeeded();
  await captureScreenshot(page, 'patterns-recent-removed');
});
