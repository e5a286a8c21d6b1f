import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createLinkIntakeHref } from '@/components/link-intake-href';
import { encodePatternLink } from '@/domain/sharing';
import { createFakeServices } from '@test/fakes/services';
import { buildFavorite } from '@test/fixtures/favorite';
import { seedFavorites } from '@test/fixtures/stored-favorites';
import { listVisibleNames } from '@test/flows/favorites';
import { pressControl, renderApp } from '@test/render-app';

import { redirectSystemPath } from './redirect-system-path';

const TOWER = buildFavorite('Tower', { settings: { objectType: 'club', bpm: 150 } });
const TOWER_LINK = encodePatternLink(TOWER);

/** Delivers `link` as each platform does on a cold start, so that `+native-intent` receives it. */
function launchFromLink(link: string, services = createFakeServices()) {
  jest.spyOn(jest.requireMock('expo-linking'), 'getLinkingURL').mockReturnValue(link);
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(link);
  return renderApp({ services, initialUrl: null });
}

test('shows the settings of a link on a cold start', async () => {
  await launchFromLink(TOWER_LINK);

  expect(screen.getByText('3 clubs')).toBeOnTheScreen();
  expect(screen.getByText('150 bpm')).toBeOnTheScreen();
});

test.each(['A&bpm=61 + 100% #1?', '%26 %2525 _0041 [a] (b)', '🤹🏽‍♀️ お手玉 شلال'])(
  'keeps the name %j through the router',
  async (name) => {
    await launchFromLink(encodePatternLink(buildFavorite(name, { notation: '(4,2x)*' })));

    expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
  },
);

test('adds the pattern to the favorites', async () => {
  const { relaunchApp } = await launchFromLink(TOWER_LINK);

  await pressControl('Add to Favourites');
  await relaunchApp({ initialUrl: '/favorites' });

  expect(listVisibleNames()).toEqual(['Tower']);
});

test('does not offer to add a pattern that is already saved', async () => {
  const services = createFakeServices();
  await seedFavorites(services, [TOWER]);

  await launchFromLink(TOWER_LINK, services);

  expect(screen.getByText('In your Favourites')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add to Favourites' })).toBeNull();
});

test('animates the pattern', async () => {
  await launchFromLink(TOWER_LINK);

  await pressControl('Animate');

  expect(screen.getByRole('img', { name: 'Juggler throwing 441' })).toBeOnTheScreen();
});

test('opens the unlock sheet to animate a pattern over the free limits', async () => {
  await launchFromLink('jugglingpatterns://pattern?v=1&notation=7');

  await pressControl('Animate');

  expect(screen.getByRole('heading', { name: 'Unlock all features' })).toBeOnTheScreen();
});

test('closes to Patterns after a cold start', async () => {
  const { getPathname } = await launchFromLink(TOWER_LINK);

  await pressControl('Close');

  expect(getPathname()).toBe('/');
});

describe.each([
  ['damaged', 'v=1&notation=441&name=%E0%A4'],
  ['out-of-range', 'v=1&notation=441&bpm=999'],
  ['oversized', `v=1&notation=${'3'.repeat(20_000)}`],
  ['unknown-version', 'v=2&notation=441'],
])('%s link', (_, query) => {
  const link = `jugglingpatterns://pattern?${query}`;

  test('is rejected', async () => {
    await launchFromLink(link);

    expect(screen.getByText('This pattern could not be read')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Add to Favourites' })).toBeNull();
  });

  test('writes nothing to storage', async () => {
    const { services } = await launchFromLink(link);

    expect(await services.storage.getAllKeys()).toEqual([]);
  });
});

test('says which movements of a Juggling Lab link were left out', async () => {
  const link = 'https://jugglinglab.org/anim?pattern=3;hands=(10)(32).';

  await renderApp({ initialUrl: createLinkIntakeHref(link) });

  expect(screen.getByText(/hand movements were left out/)).toBeOnTheScreen();
});

test('names the cause when it declines a Juggling Lab link', async () => {
  await renderApp({ initialUrl: createLinkIntakeHref('https://jugglinglab.org/anim?5B') });

  expect(screen.getByText(/bounce throws/)).toBeOnTheScreen();
});

test('leaves links to other screens to the router', () => {
  const path = 'jugglingpatterns://workouts';

  expect(redirectSystemPath({ path })).toBe(path);
});
