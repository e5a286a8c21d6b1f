import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createFakeServices } from '@test/fakes/services';
import { buildFavorite } from '@test/fixtures/favorite';
import { seedFavorites } from '@test/fixtures/stored-favorites';
import { advanceTime, pressControl, renderApp } from '@test/render-app';

const FAVORITES = [
  buildFavorite('Box', { notation: '(4,2x)*' }),
  buildFavorite('Tower', { isWidgetFavorite: true }),
];

/** Launches the app from the link that an earlier run gave to the widget. */
async function launchFromWidget(widgetName, favorites = FAVORITES) {
  const services = createFakeServices();
  await seedFavorites(services, favorites);
  const { relaunchApp } = await renderApp({ services, initialUrl: '/settings' });
  await advanceTime(250);
  const { url } = services.widgets.timelines[widgetName][0].card;
  const app = await relaunchApp({ initialUrl: url.replace('jugglingpatterns:/', '') });
  await advanceTime();
  return app;
}

async function openLink(href) {
  act(() => router.navigate(href));
  await advanceTime();
}

test('the favorite widget opens that favorite in Animation', async () => {
  const { getPathname } = await launchFromWidget('TodaysFavorite');

  expect(getPathname()).toBe('/animation');
  expect(screen.getByText('Tower')).toBeOnTheScreen();
});

test('Back from the linked Animation returns to Favourites', async () => {
  const { getPathname } = await launchFromWidget('TodaysFavorite');

  await pressControl('Back');

  expect(getPathname()).toBe('/favorites');
});

test('a link replaces the pattern that is already playing', async () => {
  const { getPathname } = await launchFromWidget('TodaysFavorite');

  await openLink('/open-favorite?id=Box');

  expect(getPathname()).toBe('/animation');
  expect(screen.getByText('Box')).toBeOnTheScreen();
});

test('a link to a deleted favorite shows a toast', async () => {
  await renderApp({ initialUrl: '/open-favorite?id=deleted' });

  expect(screen.getByText('That favourite is no longer saved')).toBeOnTheScreen();
});

test('a link does not report a deletion when storage cannot be read', async () => {
  const services = createFakeServices();
  services.storage.failingOperation = 'read';
  await renderApp({ services, initialUrl: '/open-favorite?id=Tower' });

  expect(screen.queryByText('That favourite is no longer saved')).toBeNull();
});

test('a favorite over a free limit opens the unlock sheet', async () => {
  await launchFromWidget('TodaysFavorite', [buildFavorite('Six', { notation: '6' })]);

  expect(screen.getByRole('heading', { name: 'Unlock all features' })).toBeOnTheScreen();
});

test.each([
  ['TodaysFavorite', '/favorites'],
  ['TodaysWorkouts', '/workouts'],
])('the empty %s widget opens %s', async (widgetName, expectedPathname) => {
  const { getPathname } = await launchFromWidget(widgetName, []);

  expect(getPathname()).toBe(expectedPathname);
});
