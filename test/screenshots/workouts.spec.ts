import { format, subDays } from 'date-fns';

import { groupByMonth } from '@/domain/workout';

import { pressControl } from '../browser/controls';
import { captureScreenshot, openApp, test } from '../browser/fixture';
import { buildFavorite } from '../fixtures/favorite';
import { buildWorkout } from '../fixtures/workout';

/** Days ago, start time, active seconds and details. */
const HISTORY = [
  [0, '08:10', 900, { patternNotation: '531', bestRunCatches: 86 }],
  [0, '07:45', 540, { patternNotation: '441', patternName: 'Tower' }],
  [
    1,
    '18:20',
    630,
    {
      patternNotation: '5',
      bestRunCatches: 14,
      pausedSeconds: 95,
      notes: 'Left hand still throws forward. Better once I slowed down and stood facing the wall.',
    },
  ],
  [2, '19:05', 1260, { patternNotation: '5', bestRunCatches: 22 }],
  [3, '12:30', 780, {}],
  [
    5,
    '10:00',
    960,
    { patternNotation: '(4,2x)*', patternName: 'The box that opens the Friday class show' },
  ],
  [6, '17:40', 480, { patternNotation: 'db97531db97531db97531db97531' }],
  [400, '17:40', 4510, { patternNotation: '3' }],
];

const FAVORITES = [
  buildFavorite('Tower'),
  buildFavorite('Finale', { notation: '97531', settings: { objectType: 'ring' } }),
];
const RECENTS = ['5', '531'].map((notation) => ({
  ...buildFavorite(notation, { notation }),
  viewedAt: '2027-01-01T09:00:00.000Z',
}));

function buildHistoryRecords() {
  const workouts = HISTORY.map(([ageDays, time, activeSeconds, details]) =>
    buildWorkout(`${format(subDays(new Date(), ageDays), 'yyyy-MM-dd')}T${time}`, {
      activeSeconds,
      healthSampleId: 'sample',
      ...details,
    }),
  );
  return Object.fromEntries(
    [...groupByMonth(workouts)].map(([yearMonth, records]) => [`workouts/${yearMonth}`, records]),
  );
}

function advanceClock(page, seconds) {
  return page.evaluate(
    (offsetMs) => (globalThis.devServices.clock.offsetMs += offsetMs),
    seconds * 1000,
  );
}

test('first workout', async ({ page }) => {
  await openApp(page, {
    path: '/workouts',
    configureServices: ({ health }) => (health.promptResult = 'denied'),
  });
  await page.getByText('No workouts yet').waitFor();
  await captureScreenshot(page, 'workouts-empty');
  await pressControl(page, 'Start');
  await captureScreenshot(page, 'workouts-live-free-practice');
  await pressControl(page, 'End');
  await captureScreenshot(page, 'workouts-ended-too-short');
  await pressControl(page, 'Discard');
  await captureScreenshot(page, 'workouts-discard');
  await pressControl(page, 'Cancel');
  await pressControl(page, 'Minimise');
  await captureScreenshot(page, 'workouts-health-denied');
});

test('live workout', { tag: ['@tablet'] }, async ({ page }) => {
  await openApp(page, {
    path: '/workouts',
    storedRecords: buildHistoryRecords(),
    configureServices: ({ health }) => (health.status = 'granted'),
  });
  await page.getByText('5 earlier workouts').waitFor();
  await captureScreenshot(page, 'workouts-history-free');
  await pressControl(page, 'Start');
  await advanceClock(page, 760);
  await pressControl(page, /^Best run/);
  await page.getByLabel('Catches', { exact: true }).fill('104');
  await page.getByRole('button', { name: 'Done' }).click({ trial: true });
  await captureScreenshot(page, 'workouts-best-run');
  await pressControl(page, 'Done');
  await captureScreenshot(page, 'workouts-live');
  await pressControl(page, 'Minimise');
  await captureScreenshot(page, 'workouts-live-bar');
  await pressControl(page, 'Back to workout');
  await advanceClock(page, 36_000);
  await pressControl(page, 'Pause');
  await captureScreenshot(page, 'workouts-live-paused');
  await pressControl(page, 'End');
  await captureScreenshot(page, 'workouts-ended-left-running');
  await pressControl(page, 'Shorten');
  await page.getByLabel('Minutes', { exact: true }).fill('2500');
  await captureScreenshot(page, 'workouts-shorten-invalid');
  await page.getByLabel('Minutes', { exact: true }).fill('25');
  await pressControl(page, 'Done');
  await captureScreenshot(page, 'workouts-ended');
  await page.evaluate(() => (globalThis.devServices.storage.failingOperation = 'write'));
  await pressControl(page, 'Save');
  await captureScreenshot(page, 'workouts-save-failed');
  await page.evaluate(() => {
    globalThis.devServices.storage.failingOperation = 'none';
    globalThis.devServices.health.failureMode = 'before-write';
  });
  await pressControl(page, 'Save');
  await captureScreenshot(page, 'workouts-save-succeeded');
  await pressControl(page, /104 catches/);
  await captureScreenshot(page, 'workouts-health-pending');
});

test('saved workouts', async ({ page }) => {
  await openApp(page, {
    path: '/workouts',
    storedRecords: { ...buildHistoryRecords(), favorites: FAVORITES, recents: RECENTS },
    configureServices: ({ health, purchase }) => {
      health.status = 'unavailable';
      purchase.ownershipStatus = 'owned';
    },
  });
  await page.getByText('Workouts stay in this app').waitFor();
  await captureScreenshot(page, 'workouts-health-unavailable');
  await page
    .getByRole('heading', { name: 'History' })
    .evaluate((heading) => heading.scrollIntoView());
  await captureScreenshot(page, 'workouts-history-pro');
  await pressControl(page, /Yesterday/);
  await captureScreenshot(page, 'workouts-saved');
  await pressControl(page, /^Notes/);
  await captureScreenshot(page, 'workouts-notes');
  await pressControl(page, 'Done');
  await pressControl(page, /^Pattern/);
  await captureScreenshot(page, 'workouts-pattern');
  await page.getByLabel('Siteswap or name').fill('432');
  await captureScreenshot(page, 'workouts-pattern-invalid');
  await page.getByRole('radio', { name: '423' }).click();
  await pressControl(page, 'Delete workout');
  await captureScreenshot(page, 'workouts-delete');
});

test('loading history', async ({ page }) => {
  await openApp(page, {
    path: '/workouts',
    configureServices: ({ storage }) => (storage.getAllKeys = () => new Promise(() => {})),
  });
  await page.getByLabel('Loading workouts').waitFor();
  await captureScreenshot(page, 'workouts-history-loading');
});

test('unreadable month', async ({ page }) => {
  await openApp(page, {
    path: '/workouts',
    storedRecords: buildHistoryRecords(),
    configureServices: ({ storage }) => storage.setItem('workouts/2020-01', 'not JSON'),
  });
  await page.getByText('Some workouts did not load').evaluate((title) => title.scrollIntoView());
  await captureScreenshot(page, 'workouts-history-failed');
});
