import { fireEvent, screen } from '@testing-library/react-native';

import { buildFavorite } from '../fixtures/favorite';
import {
  enterFavoriteName,
  launchWithFavorites,
  listVisibleNames,
  selectMenuAction,
} from '../flows/favorites';
import { animatePattern } from '../flows/patterns';
import { advanceTime, pressControl, renderApp } from '../render-app';

const EMPTY_HINT = 'Save a pattern from the animation or generator';
const FIVE_NAMES = ['a', 'b', 'c', 'd', 'e'];

async function saveSixthFavorite() {
  const favorites = FIVE_NAMES.map((name) => buildFavorite(name));
  const app = await launchWithFavorites(favorites, '/');
  await animatePattern('531');
  await pressControl('Save to Favourites');
  return app;
}

test('acceptance 1: a fresh install shows the empty hint in Favourites', async () => {
  await renderApp();

  await pressControl('Favourites', 'tab');

  expect(screen.getByText(EMPTY_HINT)).toBeOnTheScreen();
});

test('acceptance 7: a saved and renamed favorite survives a relaunch', async () => {
  const { relaunchApp } = await renderApp();
  await animatePattern('441');

  await pressControl('Save to Favourites');
  await pressControl('Rename');
  await enterFavoriteName('Tower');
  await relaunchApp({ initialUrl: '/favorites' });

  expect(listVisibleNames()).toEqual(['Tower']);
});

test('acceptance 7: deleting the only favorite empties the list', async () => {
  await launchWithFavorites([buildFavorite('Tower')]);

  await selectMenuAction('Tower', 'Delete');
  await pressControl('Delete favourite');

  expect(screen.getByText(EMPTY_HINT)).toBeOnTheScreen();
});

test('acceptance 8: a sixth favorite in the free tier opens the unlock sheet', async () => {
  await saveSixthFavorite();

  expect(screen.getByRole('heading', { name: 'Unlock all features' })).toBeOnTheScreen();
});

test('acceptance 8: a sixth favorite in the free tier is not stored', async () => {
  const { relaunchApp } = await saveSixthFavorite();

  await relaunchApp({ initialUrl: '/favorites' });

  expect(listVisibleNames()).toEqual(FIVE_NAMES);
});

test('acceptance 9: a snapshot is kept when photo permission is denied', async () => {
  const { services } = await renderApp();
  services.photoLibrary.permission = 'denied';
  await animatePattern('531');

  fireEvent(screen.getByRole('button', { name: 'Maximise' }), 'longPress');
  await advanceTime(200);
  await pressControl('Save to Photos');

  expect(screen.getByText('Photos access is off')).toBeOnTheScreen();
  const { source } = screen.getByRole('img', { name: 'Snapshot of the juggler' }).props;
  expect(services.files.temporaryFiles.has(source.uri)).toBe(true);
});
