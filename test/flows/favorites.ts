import { screen } from '@testing-library/react-native';

import type { Favorite } from '@/domain/favorites';

import { createFakeServices } from '../fakes/services';
import { seedFavorites } from '../fixtures/stored-favorites';
import { pressControl, renderApp } from '../render-app';
import { fillField } from './text-field';

const MENU_LABEL_PREFIX = 'More actions for ';

export async function launchWithFavorites(favorites: Favorite[], initialUrl = '/favorites') {
  const services = createFakeServices();
  await seedFavorites(services, favorites);
  return renderApp({ services, initialUrl });
}

/** Returns the names in the Favourites tab, from top to bottom. */
export function listVisibleNames() {
  return screen
    .queryAllByLabelText(MENU_LABEL_PREFIX, { exact: false })
    .map(({ props }) => props.accessibilityLabel.slice(MENU_LABEL_PREFIX.length));
}

export async function selectMenuAction(favoriteName: string, actionLabel: string) {
  await pressControl(MENU_LABEL_PREFIX + favoriteName);
  await pressControl(actionLabel);
}

/** Types `name` in the open rename sheet and confirms it. */
export async function enterFavoriteName(name: string) {
  await fillField('Name', name);
  await pressControl('Done');
}
