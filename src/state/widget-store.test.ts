import { createFakeServices } from '@test/fakes/services';
import { buildFavorite } from '@test/fixtures/favorite';
import { seedFavorites } from '@test/fixtures/stored-favorites';
import { buildWorkout } from '@test/fixtures/workout';
import { launchStores } from '@test/launch-stores';

import { refreshStores } from './stores';

let services;
let stores;

function waitForUpdate() {
  return jest.advanceTimersByTimeAsync(250);
}

function getCard(name) {
  return services.widgets.timelines[name][0].card;
}

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date('2027-03-10T18:00') });
  services = createFakeServices();
  await seedFavorites(services, [
    buildFavorite('Tower', { isWidgetFavorite: true }),
    buildFavorite('Box'),
  ]);
  stores = await launchStores(services);
  await waitForUpdate();
});

test('both widgets are updated at launch', () => {
  expect([getCard('TodaysFavorite').caption, getCard('TodaysWorkouts').value]).toEqual([
    'Tower',
    '0',
  ]);
});

test('marking another favorite updates its widget', async () => {
  stores.favorites.setWidgetFavorite('Box');
  await waitForUpdate();

  expect(getCard('TodaysFavorite').caption).toBe('Box');
});

test('workouts beyond the three that the free tier shows are counted', async () => {
  await stores.workouts.addWorkouts(
    [10, 11, 12, 13].map((hour) => buildWorkout(`2027-03-10T${hour}:00`)),
  );
  await waitForUpdate();

  expect(getCard('TodaysWorkouts').value).toBe('40');
});

test('a burst of changes causes one update per widget', async () => {
  services.widgets.updateCount = 0;
  for (const accent of ['red', 'blue', 'teal']) stores.widgets.setOptions({ accent });
  await waitForUpdate();

  expect(services.widgets.updateCount).toBe(2);
});

test('a return to the app on the same day causes no update', async () => {
  services.widgets.updateCount = 0;
  refreshStores(stores);
  await waitForUpdate();

  expect(services.widgets.updateCount).toBe(0);
});

test('a failed update is repeated on the next return to the app', async () => {
  services.widgets.isFailing = true;
  stores.favorites.setWidgetFavorite('Box');
  await waitForUpdate();
  services.widgets.isFailing = false;
  refreshStores(stores);
  await waitForUpdate();

  expect(getCard('TodaysFavorite').caption).toBe('Box');
});

test('a return to the app after midnight resets the total', async () => {
  await stores.workouts.addWorkouts([buildWorkout('2027-03-10T10:00')]);
  await waitForUpdate();
  services.clock.setCurrentDate(new Date('2027-03-11T00:01'));
  refreshStores(stores);
  await waitForUpdate();

  expect(getCard('TodaysWorkouts').value).toBe('0');
});

describe('after a launch that cannot read storage', () => {
  beforeEach(async () => {
    await seedFavorites(services, [buildFavorite('Shower')]);
    services.storage.failingOperation = 'read';
    stores = await launchStores(services);
    await waitForUpdate();
  });

  test('the widget keeps its previous card', () => {
    expect(getCard('TodaysFavorite').caption).toBe('Tower');
  });

  test('a successful retry updates the widget', async () => {
    services.storage.failingOperation = 'none';
    await stores.persistence.retryFailures();
    await waitForUpdate();

    expect(getCard('TodaysFavorite').caption).toBe('Shower');
  });
});
