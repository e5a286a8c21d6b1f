import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeServices } from '@test/fakes/services';
import { buildFavorite } from '@test/fixtures/favorite';
import {
  enterFavoriteName,
  launchWithFavorites,
  listVisibleNames,
  selectMenuAction,
} from '@test/flows/favorites';
import { fillField } from '@test/flows/text-field';
import { advanceTime, pressControl, renderApp } from '@test/render-app';

const FAVORITES = [buildFavorite('Tower'), buildFavorite('Shower', { notation: '51' })];
const MANY_FAVORITES = [...FAVORITES, ...[...'abcdef'].map((name) => buildFavorite(name))];

function getRow(name: string) {
  return screen.getByRole('button', { name: new RegExp(`^${name},`) });
}

describe('list', () => {
  test('shows how many free favorites are used', async () => {
    await launchWithFavorites(FAVORITES);

    expect(screen.getByText('2 of 5 used')).toBeOnTheScreen();
  });

  test('distinguishes a failed read from an empty list', async () => {
    const services = createFakeServices();
    services.storage.failingOperation = 'read';

    await renderApp({ services, initialUrl: '/favorites' });

    expect(screen.getByText('Favourites did not load')).toBeOnTheScreen();
  });

  test('marks a pattern over the free limits', async () => {
    await launchWithFavorites([buildFavorite('Seven', { notation: '7' })]);

    expect(getRow('Seven')).toHaveAccessibleName('Seven, 7 balls · siteswap 7, Pro');
  });

  test('opens a favorite in Animation', async () => {
    await launchWithFavorites(FAVORITES);

    await pressControl(/^Shower,/);

    expect(screen.getByRole('img', { name: 'Juggler throwing 51' })).toBeOnTheScreen();
  });

  test('duplicates once on a double tap of the swipe action', async () => {
    await launchWithFavorites([buildFavorite('Tower')]);
    const swipeAction = screen.getByLabelText('Duplicate', { includeHiddenElements: true });

    fireEvent.press(swipeAction);
    fireEvent.press(swipeAction);
    await advanceTime();

    expect(listVisibleNames()).toEqual(['Tower', 'Tower copy']);
  });

  test('keeps a favorite whose deletion is cancelled', async () => {
    await launchWithFavorites(FAVORITES);

    await selectMenuAction('Tower', 'Delete');
    await pressControl('Cancel');

    expect(listVisibleNames()).toEqual(['Tower', 'Shower']);
  });

  test('marks the widget favorite', async () => {
    await launchWithFavorites(FAVORITES);

    await selectMenuAction('Tower', 'Show in widget');

    expect(getRow('Tower')).toHaveAccessibleName('Tower, 3 balls · 441, Widget');
  });

  test('reorders through a screen-reader action', async () => {
    await launchWithFavorites(FAVORITES);

    fireEvent(getRow('Tower'), 'accessibilityAction', { nativeEvent: { actionName: 'moveDown' } });
    await advanceTime();

    expect(listVisibleNames()).toEqual(['Shower', 'Tower']);
  });
});

describe('search', () => {
  test('is absent from a short list', async () => {
    await launchWithFavorites(FAVORITES);

    expect(screen.queryByLabelText('Search favourites')).toBeNull();
  });

  test('filters a long list', async () => {
    await launchWithFavorites(MANY_FAVORITES);

    await fillField('Search favourites', 'show');

    expect(listVisibleNames()).toEqual(['Shower']);
  });

  test('offers no reordering of its results', async () => {
    await launchWithFavorites(MANY_FAVORITES);

    await fillField('Search favourites', 'ower');
    await pressControl('More actions for Tower');

    expect(screen.queryByRole('button', { name: 'Move down' })).toBeNull();
  });
});

describe('rename sheet', () => {
  beforeEach(async () => {
    await launchWithFavorites([buildFavorite('Tower')]);
    await selectMenuAction('Tower', 'Rename');
  });

  test('accepts 40 emoji', async () => {
    await enterFavoriteName('🤹🏽‍♀️'.repeat(40));

    expect(listVisibleNames()).toEqual(['🤹🏽‍♀️'.repeat(40)]);
  });

  test('refuses 41 characters', async () => {
    await fillField('Name', 'a'.repeat(41));

    expect(screen.getByText('Use 40 characters or fewer.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Done' })).toBeDisabled();
  });

  test('keeps the typed name after a tap outside', async () => {
    await fillField('Name', 'Half-box');
    await pressControl('Close sheet');

    expect(listVisibleNames()).toEqual(['Half-box']);
  });
});
