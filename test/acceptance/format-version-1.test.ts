/*
 * Phones, backup files and chat messages hold text in these formats. Never edit a literal to make a
 * test pass: add a migration or a new format version instead.
 */
import { decodePatternLink } from '@/domain/sharing';
import { createFakeServices } from '@test/fakes/services';
import { importBackupText } from '@test/flows/backup';
import { loadStores } from '@test/load-stores';

const SETTINGS_JSON = `{"objectType":"club","colors":["#111111","#222222","#333333"],
  "heightFactor":1.5,"dwellRatio":0.5,"traceBeats":8,"bpm":120,"handStyle":"reverse",
  "startHand":"left","lighting":"glow","traceOn":true,"soundOn":true,"hapticOn":true}`;

const FAVORITE_JSON = `{"id":"favorite-1","name":"Café & co 🤹","notation":"(4,2x)*",
  "settings":${SETTINGS_JSON},"isWidgetFavorite":true,
  "createdAt":"2026-11-01T09:00:00.000Z","updatedAt":"2026-11-02T09:00:00.000Z"}`;

const RECENT_JSON = `{"notation":"441","name":"Tower","settings":${SETTINGS_JSON},
  "viewedAt":"2026-11-03T09:00:00.000Z"}`;

const WORKOUT_FIELDS_JSON = `"id":"workout-1","startedAt":"2026-11-04T17:00:00.000Z",
  "endedAt":"2026-11-04T17:11:00.000Z","localDate":"2026-11-04","activeSeconds":600,
  "pausedSeconds":60,"kcal":46.7,"patternNotation":"3","patternName":"Mills Mess",
  "handStyle":"mills-mess","bestRunCatches":86,"notes":"Windy"`;

const STORED_WORKOUT_JSON = `{${WORKOUT_FIELDS_JSON},"healthSampleId":null,"isImported":false}`;

const ACTIVE_WORKOUT_JSON = `{"id":"workout-2","state":"paused",
  "startedAt":"2026-11-05T17:00:00.000Z","localDate":"2026-11-05",
  "checkpointAt":"2026-11-05T17:03:00.000Z","activeMs":120000,"pausedMs":60000,
  "shortenedSeconds":null,"bodyMassKg":62.5,"patternNotation":"531","patternName":null,
  "handStyle":"normal","bestRunCatches":12,"notes":"Indoors"}`;

const QUERY_JSON = `{"objectCount":4,"maxThrow":8,"periodMin":2,"periodMax":6,
  "excludeZeroTwo":true,"groundOnly":true,"rhythm":"sync","maxMultiplexSize":2,"primeOnly":true,
  "requiredThrows":[6],"excludedThrows":[8]}`;

const STORED_TEXT_BY_KEY = {
  'active-workouts': `{"version":1,"records":[${ACTIVE_WORKOUT_JSON}]}`,
  autoplay: `{"version":1,"records":[{"name":"cycleCount","value":2},
    {"name":"isShuffled","value":true},{"name":"traceOn","value":true}]}`,
  entitlement: `{"version":1,"records":[{"name":"pro","value":true},
    {"name":"purchasedAt","value":"2026-03-14T12:00:00.000Z"},
    {"name":"lastVerifiedAt","value":"2026-11-01T12:00:00.000Z"},
    {"name":"absentSince","value":"2026-11-02T12:00:00.000Z"}]}`,
  favorites: `{"version":1,"records":[${FAVORITE_JSON}]}`,
  generator: `{"version":1,"records":[{"name":"query","value":${QUERY_JSON}}]}`,
  'health-outbox': `{"version":1,"records":[{"name":"pendingMonths","value":["2026-11"]},
    {"name":"pendingDeletions","value":[{"workoutId":"workout-0","yearMonth":"2026-10","attemptCount":2}]}]}`,
  'health-permission': '{"version":1,"records":[{"name":"wasDenied","value":true}]}',
  'learned-lessons': '{"version":1,"records":["one-ball","shower"]}',
  preferences: `{"version":1,"records":[{"name":"objectType","value":"ring"},
    {"name":"soundOn","value":true},{"name":"hapticOn","value":true}]}`,
  recents: `{"version":1,"records":[${RECENT_JSON}]}`,
  'widget-options': `{"version":1,"records":[{"name":"workoutMetric","value":"count"},
    {"name":"accent","value":"teal"}]}`,
  'workouts/2026-11': `{"version":1,"records":[${STORED_WORKOUT_JSON}]}`,
};

const BACKUP_TEXT = `{"format":"juggling-patterns-backup","version":1,
  "favorites":[${FAVORITE_JSON}],"workouts":[{${WORKOUT_FIELDS_JSON}}],
  "learnedLessons":["one-ball","shower"],
  "preferences":{"objectType":"ring","soundOn":true,"hapticOn":true},
  "widgetOptions":{"workoutMetric":"count","accent":"teal"}}`;

const FULL_LINK =
  'jugglingpatterns://pattern?v=1&notation=%284%2C2x%29%2A' +
  '&name=Caf%C3%A9%20%26%20co%20%F0%9F%A4%B9&objectType=club&colors=111111-222222-333333' +
  '&heightFactor=1.5&dwellRatio=0.5&traceBeats=8&bpm=120&handStyle=reverse&startHand=left' +
  '&lighting=glow&traceOn=true&soundOn=true&hapticOn=true';

/** The expected value of each store that both `STORED_TEXT_BY_KEY` and `BACKUP_TEXT` fill. */
const PORTABLE_STORE_VALUES: [string, object][] = [
  ['favorites', [JSON.parse(FAVORITE_JSON)]],
  ['learnedLessons', ['one-ball', 'shower']],
  ['preferences', { objectType: 'ring', soundOn: true, hapticOn: true }],
  ['widgets', { workoutMetric: 'count', accent: 'teal' }],
];

let services;
let stores;

beforeEach(() => {
  services = createFakeServices();
});

describe('version 1 storage', () => {
  beforeEach(async () => {
    for (const [key, text] of Object.entries(STORED_TEXT_BY_KEY)) {
      await services.storage.setItem(key, text);
    }
    stores = await loadStores(services);
  });

  test.each([
    ...PORTABLE_STORE_VALUES,
    ['generator', { query: JSON.parse(QUERY_JSON) }],
    ['recents', [JSON.parse(RECENT_JSON)]],
  ])('loads the %s store', (storeName, expectedValue) => {
    expect(stores[storeName].getState().value).toMatchObject(expectedValue);
  });

  test('loads the entitlement', () => {
    expect(stores.entitlement.getState().value).toMatchObject({
      pro: true,
      purchasedAt: '2026-03-14T12:00:00.000Z',
      lastVerifiedAt: '2026-11-01T12:00:00.000Z',
      absentSince: '2026-11-02T12:00:00.000Z',
    });
  });

  test('loads the Autoplay options', () => {
    expect(stores.generator.autoplayOptions.getState().value).toMatchObject({
      cycleCount: 2,
      isShuffled: true,
      traceOn: true,
    });
  });

  test('loads a month of workouts', async () => {
    await stores.workouts.loadAllMonths();

    expect(stores.workouts.getState().workouts).toMatchObject([JSON.parse(STORED_WORKOUT_JSON)]);
  });

  test('restores the active workout', () => {
    expect(stores.activeWorkout.actor.getSnapshot()).toMatchObject({
      value: 'paused',
      context: { workout: JSON.parse(ACTIVE_WORKOUT_JSON) },
    });
  });

  test('restores the denial of the health permission', async () => {
    await stores.health.refreshStatus();

    expect(stores.health.getState().status).toBe('denied');
  });

  test.each([
    ['saveWorkout', expect.objectContaining({ workoutId: 'workout-1' })],
    ['deleteWorkout', 'workout-0'],
  ])('resumes the pending health.%s call', async (methodName, expectedArgument) => {
    services.health.status = 'granted';
    const methodSpy = jest.spyOn(services.health, methodName);

    await stores.health.refreshStatus();

    expect(methodSpy.mock.calls).toEqual([[expectedArgument]]);
  });
});

describe('a version 1 backup', () => {
  beforeEach(async () => {
    stores = await loadStores(services);
    await importBackupText(stores, BACKUP_TEXT);
  });

  test.each(PORTABLE_STORE_VALUES)('fills the %s store', (storeName, expectedValue) => {
    expect(stores[storeName].getState().value).toMatchObject(expectedValue);
  });

  test('fills the workout history', () => {
    const expectedWorkout = JSON.parse(`{${WORKOUT_FIELDS_JSON}}`);

    expect(stores.workouts.getState().workouts).toMatchObject([expectedWorkout]);
  });
});

describe('a version 1 link', () => {
  test('decodes with its name and every setting', () => {
    expect(decodePatternLink(FULL_LINK)).toMatchObject({
      pattern: { notation: '(4,2x)*', name: 'Café & co 🤹', settings: JSON.parse(SETTINGS_JSON) },
    });
  });

  // The encoder omits default values, so changing a default changes links that were already sent.
  test('decodes omitted settings as the defaults of version 1', () => {
    const settings = {
      objectType: 'ball',
      colors: ['#FF5D5D', '#FFC53D', '#2DD4BF'],
      heightFactor: 1,
      dwellRatio: 0.75,
      traceBeats: 4,
      bpm: 240,
      handStyle: 'normal',
      startHand: 'right',
      lighting: 'stage',
      traceOn: false,
      soundOn: false,
      hapticOn: false,
    };

    expect(decodePatternLink('jugglingpatterns://pattern?v=1&notation=531')).toMatchObject({
      pattern: { notation: '531', name: '531', settings },
    });
  });
});
