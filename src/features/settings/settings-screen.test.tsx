import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createFakeServices } from '@test/fakes/services';
import { buildFavorite } from '@test/fixtures/favorite';
import { seedFavorites } from '@test/fixtures/stored-favorites';
import { advanceTime, pressControl, renderApp } from '@test/render-app';

let services;

function openSettings() {
  return renderApp({ services, initialUrl: '/settings' });
}

beforeEach(() => {
  services = createFakeServices();
});

test('a purchase replaces the offer with a confirmation', async () => {
  await openSettings();

  await pressControl('Unlock all features');
  await pressControl('Unlock for £4.99');

  expect(screen.getByRole('heading', { name: 'Pro is unlocked' })).toBeOnTheScreen();
});

test.each([
  ['online', /No purchase found/],
  ['offline', /The store cannot be reached/],
])('an unsuccessful restore is explained while %s', async (connection, expectedText) => {
  services.purchase.connection = connection;
  await openSettings();

  await pressControl('Restore purchases');

  expect(screen.getByRole('alert')).toHaveTextContent(expectedText);
});

test.each([
  ['radio', 'Clubs'],
  ['switch', 'Sound'],
  ['switch', 'Haptics'],
  ['radio', 'Teal'],
])('the %s %s stays checked after a relaunch', async (role, name) => {
  const { relaunchApp } = await openSettings();

  await pressControl(name, role);
  await relaunchApp();

  expect(screen.getByRole(role, { name })).toBeChecked();
});

test('the widget preview shows the selected total', async () => {
  await openSettings();

  await pressControl('Workout count', 'radio');

  expect(screen.getByLabelText('Today’s Workouts widget, Juggling: 0 workouts')).toBeOnTheScreen();
});

describe('the widget favorite', () => {
  /** Returns the distinct captions of the widget's timeline. */
  async function selectOption(name) {
    const favorites = [buildFavorite('Tower', { isWidgetFavorite: true }), buildFavorite('Box')];
    await seedFavorites(services, favorites);
    await openSettings();
    await pressControl('Favourite to show, Tower');
    await pressControl(name, 'radio');
    await advanceTime(250);
    return new Set(services.widgets.timelines.TodaysFavorite.map(({ card }) => card.caption));
  }

  test('can be another favorite', async () => {
    expect(await selectOption('Box')).toEqual(new Set(['Box']));
  });

  test('can rotate daily', async () => {
    expect(await selectOption('A different one each day')).toEqual(new Set(['Tower', 'Box']));
  });
});

describe('the health row', () => {
  test('requests permission and shows the result', async () => {
    await openSettings();

    await pressControl(/Not connected/);

    expect(screen.getByText('Connected')).toBeOnTheScreen();
  });

  test('shows a denied permission', async () => {
    services.health.status = 'denied';
    await openSettings();

    expect(screen.getByRole('button', { name: /Access is off/ })).toBeOnTheScreen();
  });

  test('is plain text on a device without a health store', async () => {
    services.health.status = 'unavailable';
    await openSettings();

    expect(screen.getByText('Not available on this device')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Not available/ })).toBeNull();
  });
});

test.each([
  ['android', /diagnostics to Google/],
  ['android', /can see what a widget/],
  ['ios', /your iCloud backup/],
])('only on %s, the privacy page contains %s', async (platform, disclosureText) => {
  await openSettings();

  await pressControl(/Privacy/);

  expect(screen.getByText(/It collects nothing about you/)).toBeOnTheScreen();
  expect(screen.queryAllByText(disclosureText)).toHaveLength(Platform.OS === platform ? 1 : 0);
});
