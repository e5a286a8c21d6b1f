import { screen } from '@testing-library/react-native';

import { buildFavorite } from '@test/fixtures/favorite';
import { launchWithFavorites, listVisibleNames } from '@test/flows/favorites';
import { animatePattern } from '@test/flows/patterns';
import { pressControl, renderApp } from '@test/render-app';

test('reports a failed write instead of confirming the save', async () => {
  const { services } = await renderApp();
  await animatePattern('441');
  services.storage.failingOperation = 'write';

  await pressControl('Save to Favourites');

  expect(screen.getByText('Changes not saved yet')).toBeOnTheScreen();
  expect(screen.queryByText('Saved to Favourites')).toBeNull();
});

describe('removal', () => {
  beforeEach(async () => {
    await launchWithFavorites([
      buildFavorite('Tower'),
      buildFavorite('Shower', { notation: '51' }),
    ]);
    await pressControl(/^Shower,/);
    await pressControl('Remove from Favourites');
  });

  test('names the favorite in the toast', () => {
    expect(screen.getByText('Removed “Shower”')).toBeOnTheScreen();
  });

  test('ignores the second tap of a double tap', async () => {
    await pressControl('Save to Favourites');
    await pressControl('Back');

    expect(listVisibleNames()).toEqual(['Tower']);
  });

  test('restores the favorite on Undo', async () => {
    await pressControl('Undo');

    expect(screen.getByRole('button', { name: 'Remove from Favourites' })).toBeOnTheScreen();
  });
});
