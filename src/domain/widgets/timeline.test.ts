import { buildFavorite } from '@test/fixtures/favorite';
import { buildWorkout } from '@test/fixtures/workout';

import { DEFAULT_WIDGET_OPTIONS } from './options';
import { createTimeline, createWidgetCard } from './timeline';

const NOW = new Date('2027-03-26T18:00');
const FAVORITES = ['A', 'B', 'C'].map((name) => buildFavorite(name));

function createSource(fields) {
  return { favorites: [], workouts: [], options: DEFAULT_WIDGET_OPTIONS, ...fields };
}

function listCaptions(favorites) {
  const timeline = createTimeline('TodaysFavorite', createSource({ favorites }), NOW);
  return timeline.map(({ card }) => card.caption);
}

describe('Today’s Favourite', () => {
  test('is the marked favorite on every day, in one entry', () => {
    const favorites = [...FAVORITES, buildFavorite('Marked', { isWidgetFavorite: true })];

    expect(listCaptions(favorites)).toEqual(['Marked']);
  });

  test('rotates in list order when none is marked, across a daylight-saving change', () => {
    const captions = listCaptions(FAVORITES).join('');

    expect(['ABCABCAB', 'BCABCABC', 'CABCABCA']).toContain(captions);
  });

  test('is the same from the first minute of a local day to the last', () => {
    const source = createSource({ favorites: FAVORITES });

    expect(createWidgetCard('TodaysFavorite', source, new Date('2027-03-26T00:00'))).toEqual(
      createWidgetCard('TodaysFavorite', source, new Date('2027-03-26T23:59')),
    );
  });

  test('describes an unnamed favorite by its objects', () => {
    expect(listCaptions([buildFavorite('441')])).toEqual(['3 balls']);
  });

  test('percent-encodes the ID in its link', () => {
    const source = createSource({ favorites: [buildFavorite('A', { id: 'a&b#c' })] });

    expect(createWidgetCard('TodaysFavorite', source, NOW).url).toMatch(/\?id=a%26b%23c$/);
  });
});

describe('Today’s Workouts', () => {
  const workouts = ['2027-03-26T08:00', '2027-03-26T07:00', '2027-03-25T23:55'].map((startTime) =>
    buildWorkout(startTime),
  );

  test.each([
    ['minutes', { value: '20', unit: 'min', caption: '2 workouts', detail: '30 min in 7 days' }],
    ['count', { value: '2', unit: 'workouts', caption: '20 min', detail: '3 workouts in 7 days' }],
  ])('totals the workouts that started today, in %s', (workoutMetric, expectedText) => {
    const source = createSource({
      workouts,
      options: { ...DEFAULT_WIDGET_OPTIONS, workoutMetric },
    });

    expect(createWidgetCard('TodaysWorkouts', source, NOW)).toMatchObject(expectedText);
  });

  test('changes at local midnight on both sides of a daylight-saving change', () => {
    const timeline = createTimeline('TodaysWorkouts', createSource({ workouts }), NOW);

    expect(timeline.slice(2, 4).map(({ date }) => date.toISOString())).toEqual([
      '2027-03-27T23:00:00.000Z',
      '2027-03-28T22:00:00.000Z',
    ]);
  });

  test('ends on the empty card, which stays correct while the app is not opened', () => {
    const timeline = createTimeline('TodaysWorkouts', createSource({ workouts }), NOW);

    expect(timeline.at(-1).card).toEqual(createWidgetCard('TodaysWorkouts', createSource(), NOW));
  });
});
