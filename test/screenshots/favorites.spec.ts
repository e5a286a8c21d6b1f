import { captureScreenshot, expect, openApp, test } from '../browser/fixture';
import { dragWithoutRelease, waitForSheetButton } from '../browser/gestures';
import { buildFavorite } from '../fixtures/favorite';

const FAVORITES = [
  buildFavorite('Tower', { isWidgetFavorite: true }),
  buildFavorite('Friday class warm-up', { notation: '534', settings: { objectType: 'club' } }),
  buildFavorite('97531', { notation: '97531', settings: { objectType: 'ring' } }),
  buildFavorite('Shower', { notation: '51' }),
];

const MANY_FAVORITES = [
  buildFavorite('The one Marguerite showed us in Budapest', {
    notation: '55500441531'.repeat(4),
    isWidgetFavorite: true,
  }),
  buildFavorite('Seven-ball tower', { notation: 'db97531' }),
  buildFavorite('Box', { notation: '(4,2x)*' }),
  buildFavorite('Five-ball splits', { notation: '[54][22]2' }),
  buildFavorite('Snake', { notation: '50505' }),
  buildFavorite('Half-box', { notation: '441' }),
  ...FAVORITES.slice(1),
];

test('empty', async ({ page }) => {
  await openApp(page, { path: '/favorites' });
  await expect(page.getByText('No favourites yet')).toBeVisible();
  await captureScreenshot(page, 'favorites-empty');
});

test('failed read', async ({ page }) => {
  await openApp(page, {
    path: '/favorites',
    configureServices: (services) => {
      services.storage.failingOperation = 'read';
    },
  });
  await expect(page.getByText('Favourites did not load')).toBeVisible();
  await captureScreenshot(page, 'favorites-not-loaded');
});

test('list and its sheets', { tag: ['@tablet'] }, async ({ page }) => {
  await openApp(page, { path: '/favorites', storedRecords: { favorites: FAVORITES } });
  await expect(page.getByText('4 of 5')).toBeVisible();
  await captureScreenshot(page, 'favorites-list');

  await dragWithoutRelease(page.getByRole('button', { name: /^Shower/ }), { deltaX: -130 });
  await page.mouse.up();
  await captureScreenshot(page, 'favorites-swipe');

  await page.getByRole('button', { name: 'More actions for Friday' }).click();
  await waitForSheetButton(page, 'Delete');
  await captureScreenshot(page, 'favorites-menu');
  await page.getByRole('button', { name: 'Rename' }).click();
  await waitForSheetButton(page, 'Done');
  await captureScreenshot(page, 'favorites-rename');
  await page
    .getByRole('textbox', { name: 'Name' })
    .fill('The warm-up for the Friday class, left hand first');
  await captureScreenshot(page, 'favorites-rename-too-long');
  await page.getByRole('button', { name: 'Cancel' }).click();

  await page.getByRole('button', { name: 'More actions for Tower' }).click();
  await page.getByRole('button', { name: 'Delete' }).click();
  await waitForSheetButton(page, 'Cancel');
  await captureScreenshot(page, 'favorites-delete');
  await page.getByRole('button', { name: 'Delete favourite' }).click();
  await captureScreenshot(page, 'favorites-deleted');
});

test('free limit and Pro', async ({ page }) => {
  const favorites = [...FAVORITES, buildFavorite('Snake', { notation: '50505' })];
  await openApp(page, { path: '/favorites', storedRecords: { favorites } });
  await page.getByRole('button', { name: 'More actions for Tower' }).click();
  await page.getByRole('button', { name: 'Duplicate' }).click();
  await expect(page.getByRole('heading', { name: 'Unlock all features' })).toBeInViewport();
  await captureScreenshot(page, 'favorites-limit');

  await page.evaluate(() => globalThis.devServices.purchase.emitOwnership('owned'));
  await expect(page.getByRole('button', { name: /^Tower copy/ })).toBeVisible();
  await captureScreenshot(page, 'favorites-pro');
});

test('long list and search', async ({ page }) => {
  await openApp(page, { path: '/favorites', storedRecords: { favorites: MANY_FAVORITES } });
  const searchField = page.getByRole('textbox', { name: 'Search favourites' });
  await expect(searchField).toBeVisible();
  await captureScreenshot(page, 'favorites-long');

  await dragWithoutRelease(page.getByRole('button', { name: /^Box/ }), {
    deltaY: -60,
    holdMs: 700,
  });
  await captureScreenshot(page, 'favorites-drag');
  await page.mouse.up();

  await searchField.fill('box');
  await captureScreenshot(page, 'favorites-search');
  await searchField.fill('diabolo');
  await captureScreenshot(page, 'favorites-search-empty');
});
