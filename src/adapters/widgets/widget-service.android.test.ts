import { AppRegistry, NativeModules } from 'react-native';

import { DEFAULT_WIDGET_OPTIONS } from '@/domain/widgets';
import { writeStoredValue } from '@/storage/stored-value';
import { WIDGET_OPTIONS_FORMAT } from '@/storage/widget-options-format';
import { defineWorkoutMonthFormat } from '@/storage/workout-formats';
import { createFakeClock } from '@test/fakes/clock';
import { createFakeStorage } from '@test/fakes/storage';
import { buildFavorite } from '@test/fixtures/favorite';
import { seedFavorites } from '@test/fixtures/stored-favorites';
import { buildWorkout, flushPromises } from '@test/fixtures/workout';

import { createWidgetService } from './widget-service.android';

// Only the native module is replaced, so the library builds and validates the real view tree.
jest.mock('react-native-android-widget', () => {
  const reactNative = jest.requireActual('react-native');
  reactNative.Platform.OS = 'android';
  reactNative.NativeModules.AndroidWidget = { drawWidgetById: jest.fn(), getWidgetInfo: jest.fn() };
  return jest.requireActual('react-native-android-widget');
});
const { AndroidWidget } = NativeModules;

const SMALL_SIZE = { widgetId: 1, width: 170, height: 190 };
const WIDE_SIZE = { widgetId: 2, width: 350, height: 190 };

let services;
let service;
let runHeadlessTask;

function listNodes(node) {
  return [node, ...node.children.flatMap(listNodes)];
}

function getText(tree) {
  return listNodes(tree)
    .flatMap((node) => node.props.text || [])
    .join('|');
}

function storeValue(format, value) {
  return writeStoredValue(services.storage, format, { value, unreadableRecords: [] });
}

async function drawFromStorage(
  widgetName,
  { widgetAction = 'WIDGET_UPDATE', size = SMALL_SIZE } = {},
) {
  await runHeadlessTask({ ...size, widgetName, widgetAction });
  return AndroidWidget.drawWidgetById.mock.lastCall?.[0].light;
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation((_, getTask) => {
    runHeadlessTask = getTask();
  });
  services = { clock: createFakeClock(), storage: createFakeStorage() };
  services.clock.setCurrentDate(new Date('2027-03-31T18:00'));
  service = createWidgetService(services);
});

describe('the headless task', () => {
  test.each(['WIDGET_ADDED', 'WIDGET_UPDATE', 'WIDGET_RESIZED'])(
    'draws the stored favorite on %s',
    async (widgetAction) => {
      await seedFavorites(services, [buildFavorite('Tower')]);

      expect(getText(await drawFromStorage('TodaysFavorite', { widgetAction }))).toBe(
        'Today’s Favourite|441|Tower',
      );
    },
  );

  test.each([
    ['TodaysFavorite', 'Today’s Favourite|No favourite yet'],
    ['TodaysWorkouts', 'Today’s Workouts|0|min|Time to practise?'],
  ])('draws %s from empty storage', async (widgetName, expectedText) => {
    expect(getText(await drawFromStorage(widgetName))).toBe(expectedText);
  });

  test('draws nothing when storage cannot be read', async () => {
    services.storage.failingOperation = 'read';
    await drawFromStorage('TodaysFavorite');

    expect(AndroidWidget.drawWidgetById).not.toHaveBeenCalled();
  });

  test('links to the favorite', async () => {
    await seedFavorites(services, [buildFavorite('Tower')]);

    expect((await drawFromStorage('TodaysFavorite')).props).toMatchObject({
      clickAction: 'OPEN_URI',
      clickActionData: { uri: 'jugglingpatterns://open-favorite?id=Tower' },
    });
  });

  test('passes a name with markup as text', async () => {
    await seedFavorites(services, [buildFavorite('</svg> & "x"')]);

    expect(getText(await drawFromStorage('TodaysFavorite'))).toContain('|</svg> & "x"');
  });

  describe('with a workout on the last day of the month', () => {
    beforeEach(() =>
      storeValue(defineWorkoutMonthFormat('2027-03'), [buildWorkout('2027-03-31T08:00')]),
    );

    test('applies the stored options', async () => {
      await storeValue(WIDGET_OPTIONS_FORMAT, { workoutMetric: 'count', accent: 'teal' });

      expect(getText(await drawFromStorage('TodaysWorkouts'))).toContain('|1|workout|10 min');
    });

    test('resets the day after midnight and keeps the week', async () => {
      services.clock.setCurrentDate(new Date('2027-04-01T00:10'));
      const tree = await drawFromStorage('TodaysWorkouts', { size: WIDE_SIZE });

      expect(getText(tree)).toBe('Today’s Workouts|0|min|Time to practise?|10 min in 7 days');
    });
  });
});

test('updateWidget draws every instance in the layout for its size', async () => {
  AndroidWidget.getWidgetInfo.mockResolvedValue([SMALL_SIZE, WIDE_SIZE]);
  const source = {
    favorites: [buildFavorite('Tower')],
    workouts: [],
    options: DEFAULT_WIDGET_OPTIONS,
  };
  await service.updateWidget('TodaysFavorite', source, new Date());
  await flushPromises();

  expect(AndroidWidget.drawWidgetById.mock.calls.map(([{ light }]) => getText(light))).toEqual([
    'Today’s Favourite|441|Tower',
    'Today’s Favourite|441|Tower|3 balls · 210 bpm',
  ]);
});
