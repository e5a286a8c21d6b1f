import { DEFAULT_WIDGET_OPTIONS } from '@/domain/widgets';
import { buildFavorite } from '@test/fixtures/favorite';
import { buildWorkout } from '@test/fixtures/workout';
import { createIosWidgetRuntime } from '@test/mocks/ios-widget-runtime';

import { createWidgetService } from './widget-service.ios';

const mockStoredWidgets = {};
jest.mock('expo-widgets', () => ({
  createWidget: (name, layout) => ({
    updateTimeline: (entries) => Object.assign(mockStoredWidgets, { [name]: { layout, entries } }),
  }),
}));
jest.mock('@expo/ui/swift-ui', () => ({}));
jest.mock('@expo/ui/swift-ui/modifiers', () => ({}));

const NOW = new Date('2027-03-10T18:00');
const EMPTY_SOURCE = { favorites: [], workouts: [], options: DEFAULT_WIDGET_OPTIONS };
const FULL_SOURCE = {
  ...EMPTY_SOURCE,
  favorites: [buildFavorite('Tower')],
  workouts: [buildWorkout('2027-03-10T08:00')],
};
const FAMILIES = [
  'systemSmall',
  'systemMedium',
  'accessoryRectangular',
  'accessoryCircular',
  'accessoryInline',
];
/** Cases of `WidgetsDynamicView` in expo-widgets; it draws nothing for an unknown type. */
const SUPPORTED_VIEW_TYPE =
  /^(Text|[HVZ]Stack|Capsule|Image|Spacer|AccessoryWidgetBackground)View$/;

const evaluateLayout = createIosWidgetRuntime();

function listNodes(node) {
  return node ? [node, ...[node.props.children].flat().flatMap(listNodes)] : [];
}

function getText(tree) {
  return listNodes(tree)
    .flatMap((node) => node.props.text ?? [])
    .join('|');
}

async function storeWidget(name, source) {
  await createWidgetService().updateWidget(name, source, NOW);
  return mockStoredWidgets[name];
}

async function renderWidget(name, source, environment) {
  const { layout, entries } = await storeWidget(name, source);
  return evaluateLayout(layout, entries[0].props, { widgetContentMargins: {}, ...environment });
}

test.each([
  ['TodaysFavorite', 'systemSmall', 'Today’s Favourite|441|Tower'],
  ['TodaysFavorite', 'systemMedium', 'Today’s Favourite|441|Tower|3 balls · 210 bpm'],
  ['TodaysFavorite', 'accessoryRectangular', 'Today’s Favourite|441|Tower'],
  ['TodaysFavorite', 'accessoryCircular', '441'],
  ['TodaysFavorite', 'accessoryInline', 'Tower · 441'],
  ['TodaysWorkouts', 'systemSmall', 'Today’s Workouts|10|min|1 workout'],
  ['TodaysWorkouts', 'systemMedium', 'Today’s Workouts|10|min|1 workout|10 min in 7 days'],
  ['TodaysWorkouts', 'accessoryRectangular', 'Today’s Workouts|10|min|1 workout'],
  ['TodaysWorkouts', 'accessoryCircular', '10|min'],
  ['TodaysWorkouts', 'accessoryInline', 'Juggling: 10 min'],
])('%s in %s shows %s', async (name, widgetFamily, expectedText) => {
  expect(getText(await renderWidget(name, FULL_SOURCE, { widgetFamily }))).toBe(expectedText);
});

describe.each(FAMILIES)('%s', (widgetFamily) => {
  test('shows the empty favorite state', async () => {
    const tree = await renderWidget('TodaysFavorite', EMPTY_SOURCE, { widgetFamily });

    expect(JSON.stringify(tree)).toMatch(/"text":"No favourite yet"|"systemName":"heart/);
  });

  test('shows 0 min without a workout', async () => {
    const tree = await renderWidget('TodaysWorkouts', EMPTY_SOURCE, { widgetFamily });

    expect(getText(tree)).toMatch(/\b0.min/);
  });

  test('draws a placeholder from empty props', async () => {
    const { layout } = await storeWidget('TodaysFavorite', EMPTY_SOURCE);

    expect(getText(evaluateLayout(layout, {}, { widgetFamily }))).toBe('Juggling');
  });

  test('uses only views that the extension can draw', async () => {
    const tree = await renderWidget('TodaysFavorite', FULL_SOURCE, { widgetFamily });

    expect(listNodes(tree).filter(({ type }) => !SUPPORTED_VIEW_TYPE.test(type))).toEqual([]);
  });

  test('links to the favorite', async () => {
    const tree = await renderWidget('TodaysFavorite', FULL_SOURCE, { widgetFamily });

    expect(tree.props.modifiers).toContainEqual({
      $type: 'widgetURL',
      url: 'jugglingpatterns://open-favorite?id=Tower',
    });
  });
});

test.each([
  ['iOS 16', undefined, 'background'],
  ['iOS 17', {}, 'containerBackground'],
])('%s gets the background modifier that it supports', async (_, widgetContentMargins, $type) => {
  const environment = { widgetFamily: 'systemSmall', widgetContentMargins };
  const tree = await renderWidget('TodaysFavorite', FULL_SOURCE, environment);

  expect(tree.props.modifiers[0]).toMatchObject({ $type, style: { type: 'linearGradient' } });
});

test.each(['TodaysFavorite', 'TodaysWorkouts'])(
  'the empty props of %s contain no null, which UserDefaults rejects',
  async (name) => {
    const { entries } = await storeWidget(name, EMPTY_SOURCE);

    expect(JSON.stringify(entries)).not.toContain('null');
  },
);

test('the stored timeline resets the total at midnight', async () => {
  const { entries } = await storeWidget('TodaysWorkouts', FULL_SOURCE);

  expect(entries[1]).toMatchObject({
    date: new Date('2027-03-11T00:00'),
    props: { card: { value: '0' } },
  });
});
