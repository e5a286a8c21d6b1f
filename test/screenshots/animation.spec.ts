import { pressControl } from '../browser/controls';
import { captureScreenshot, expect, openApp, test } from '../browser/fixture';
import { buildFavorite } from '../fixtures/favorite';
import { buildWorkout } from '../fixtures/workout';

const PERSONAL_BEST = buildWorkout('2026-03-01T10:00', {
  patternNotation: '3',
  handStyle: 'mills-mess',
  bestRunCatches: 86,
});

/** Opens the pattern from the recents, where a library trick keeps its name and tip. */
async function openPattern(page, { name, ...pattern }) {
  const { notation, settings } = buildFavorite('Recent', pattern);
  const recent = { notation, name, settings, viewedAt: '2027-01-01T09:00:00.000Z' };
  // Software WebGL is too slow for panels and the camera to settle before a capture.
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openApp(page, {
    storedRecords: { recents: [recent], 'workouts/2026-03': [PERSONAL_BEST] },
    configureServices: ({ purchase }) => (purchase.ownershipStatus = 'owned'),
  });
  await page
    .getByText(name ?? notation, { exact: true })
    .last()
    .click();
  await expect(page.getByRole('button', { name: 'Pause' })).toBeVisible();
}

async function openSheet(page, buttonName, firstOptionName) {
  await pressControl(page, buttonName);
  await expect(page.getByRole('radio', { name: firstOptionName })).toBeInViewport({ ratio: 1 });
}

function openSettings(page) {
  return openSheet(page, 'Pattern settings', 'Balls');
}

function openViewOptions(page) {
  return openSheet(page, 'View options', 'Front');
}

function closeSheet(page) {
  return page.getByRole('button', { name: 'Close sheet' }).click({ position: { x: 22, y: 22 } });
}

test('animation', { tag: ['@tablet', '@landscape'] }, async ({ page }) => {
  await openPattern(page, { notation: '531', settings: { traceOn: true } });
  await captureScreenshot(page, 'animation-playing');
  await pressControl(page, 'Pause');
  await captureScreenshot(page, 'animation-paused');

  await openViewOptions(page);
  await pressControl(page, 'Throw numbers', 'switch');
  await pressControl(page, 'Object 1, Red', 'radio');
  await captureScreenshot(page, 'animation-view-options');
  await pressControl(page, 'Object 1, Red', 'radio');
  await closeSheet(page);

  await pressControl(page, 'Diagram', 'switch');
  await captureScreenshot(page, 'animation-diagram');
  await pressControl(page, 'Diagram', 'switch');

  await openSettings(page);
  await pressControl(page, 'Clubs', 'radio');
  await captureScreenshot(page, 'animation-settings');
  await pressControl(page, 'Object 2, Yellow', 'radio');
  await pressControl(page, 'Purple', 'radio');
  await captureScreenshot(page, 'animation-settings-colors');
  await pressControl(page, 'Glow', 'radio');
  await pressControl(page, 'Reverse cascade', 'radio');
  await captureScreenshot(page, 'animation-settings-hand-style');
  await closeSheet(page);

  await pressControl(page, 'Maximise');
  await captureScreenshot(page, 'animation-full-screen');
});

test('library trick with a personal best', async ({ page }) => {
  await openPattern(page, {
    name: 'Mills Mess',
    notation: '3',
    settings: { handStyle: 'mills-mess' },
  });
  await captureScreenshot(page, 'animation-trick');

  await openViewOptions(page);
  await pressControl(page, 'Juggler', 'radio');
  await closeSheet(page);
  await captureScreenshot(page, 'animation-juggler-view');
});

test('changed favorite on a phone without AR', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openApp(page, {
    path: '/favorites',
    storedRecords: { favorites: [buildFavorite('Tower', { settings: { lighting: 'glow' } })] },
    configureServices: ({ ar }) => (ar.isSupported = false),
  });
  await page.getByRole('button', { name: /^Tower/ }).click();
  await page.getByLabel('Speed').click({ position: { x: 60, y: 40 } });
  await captureScreenshot(page, 'animation-glow-slow-motion');

  await openViewOptions(page);
  await pressControl(page, 'Side', 'radio');
  await closeSheet(page);
  await openSettings(page);
  await pressControl(page, 'Rings', 'radio');
  await closeSheet(page);
  await captureScreenshot(page, 'animation-undo');
});

test.describe(() => {
  test.use({ expectedError: /SceneView failed to draw/ });

  test('failed frame', async ({ page }) => {
    await openPattern(page, { notation: '441' });
    await page.evaluate(() => {
      WebGL2RenderingContext.prototype.useProgram = () => {
        throw new Error('Simulated GL failure');
      };
    });
    await captureScreenshot(page, 'animation-draw-failure');
  });
});

test('long synchronous pattern with many objects', async ({ page }) => {
  const notation = '(c,c)(8,8)(ax,ax)(e,e)(a,a)(6,6)';
  await openPattern(page, { name: 'The finale of the Friday class show', notation });
  await pressControl(page, 'Pause');
  await captureScreenshot(page, 'animation-long-pattern');
  await openSettings(page);
  await captureScreenshot(page, 'animation-settings-many-objects');
});
