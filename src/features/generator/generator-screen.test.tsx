import { fireEvent, screen } from '@testing-library/react-native';

import { buildFavorite } from '@test/fixtures/favorite';
import { listResults, SMALL_QUERY } from '@test/fixtures/generator';
import { launchWithFavorites, listVisibleNames } from '@test/flows/favorites';
import { listResultRows, renderWithQuery } from '@test/flows/generator';
import { advanceTimeOnEachRead } from '@test/mocks/performance-clock';
import { advanceTime, pressControl } from '@test/render-app';

async function generateResults(fields = {}) {
  const app = await renderWithQuery({ ...SMALL_QUERY, ...fields });
  await pressControl('Generate');
  return app;
}

afterEach(() => jest.restoreAllMocks());

describe('the query', () => {
  test('the count follows the inputs without a press of Generate', async () => {
    await renderWithQuery(SMALL_QUERY);
    await pressControl('Exclude 0 and 2', 'switch');
    expect(screen.getByRole('heading', { name: '4 patterns' })).toBeOnTheScreen();
  });

  test('a change clears the results of the earlier query', async () => {
    await generateResults();
    await pressControl('Ground state only', 'switch');
    expect(listResultRows()).toEqual([]);
  });

  test('the last query is restored after a relaunch', async () => {
    const { relaunchApp } = await renderWithQuery(SMALL_QUERY);
    await pressControl('Increase objects');
    await relaunchApp();
    expect(screen.getByLabelText('Objects: 4')).toBeOnTheScreen();
  });

  test('required and excluded throws narrow the results', async () => {
    await renderWithQuery(SMALL_QUERY);
    await pressControl('More options');
    await pressControl('Must include 5', 'checkbox');
    await pressControl('Exclude 1', 'checkbox');
    await pressControl('Show 2');
    expect(listResultRows()).toEqual(['450', '522']);
  });

  test('Reset clears the extra options', async () => {
    await renderWithQuery({ ...SMALL_QUERY, rhythm: 'sync', primeOnly: true });
    await pressControl('More options, Synchronous, Prime');
    await pressControl('Reset these options');
    expect(screen.getByRole('button', { name: 'Show 8' })).toBeOnTheScreen();
  });
});

describe('the list', () => {
  test('the stored query is listed when the screen opens', async () => {
    await renderWithQuery(SMALL_QUERY);
    expect(listResultRows()).toEqual(listResults(SMALL_QUERY));
  });

  test('a stored query over a free limit is not listed when the screen opens', async () => {
    await renderWithQuery({ maxThrow: 10 });
    expect(listResultRows()).toEqual([]);
  });

  test('a query without results shows the reason', async () => {
    await generateResults({ maxThrow: 2 });
    expect(screen.getByRole('heading', { name: 'No patterns fit these limits' })).toBeOnTheScreen();
    expect(screen.getByText('That many objects need higher throws.')).toBeOnTheScreen();
  });

  test('reaching the end of a page loads the rest', async () => {
    await generateResults({ maxThrow: 6, periodMax: 5 });
    expect(screen.queryByText('That is every pattern within these limits.')).toBeNull();
    fireEvent(screen.getByTestId('generator-results'), 'endReached');
    expect(screen.getByText('That is every pattern within these limits.')).toBeOnTheScreen();
  });

  test('the footer searches again with wider limits', async () => {
    await generateResults();
    await pressControl('Widen the limits');
    expect(listResultRows()).toContain('60');
  });

  test('the footer stays within the free limits while the period can grow', async () => {
    await generateResults({ maxThrow: 9, periodMax: 1 });
    expect(screen.getByText('Tries throws up to 9 and periods up to 2')).toBeOnTheScreen();
  });

  test('a search over a free limit continues after the purchase', async () => {
    await generateResults({ objectCount: 6, maxThrow: 7, periodMax: 2 });
    await pressControl(/^Unlock for/);
    expect(listResultRows()).toEqual(['6', '75']);
  });
});

describe('a row', () => {
  test('opens its pattern', async () => {
    await generateResults();
    await pressControl(/^441,/);
    expect(screen.getByRole('img', { name: 'Juggler throwing 441' })).toBeOnTheScreen();
  });

  test('is saved by a long press', async () => {
    await generateResults();
    fireEvent(screen.getByRole('button', { name: /^441,/ }), 'longPress');
    await advanceTime();
    expect(screen.getByRole('button', { name: 'Remove 441 from Favourites' })).toBeOnTheScreen();
  });

  test('is saved by its heart', async () => {
    await generateResults();
    await pressControl('Save 51 to Favourites');
    expect(screen.getByRole('button', { name: 'Remove 51 from Favourites' })).toBeOnTheScreen();
  });

  test('is saved beside a favorite that has its notation and other settings', async () => {
    const settings = { handStyle: 'mills-mess' };
    const { relaunchApp } = await launchWithFavorites(
      [buildFavorite('Mills Mess', { notation: '3', settings })],
      '/generator',
    );
    await pressControl('Save 3 to Favourites');
    await relaunchApp({ initialUrl: '/favorites' });
    expect(listVisibleNames().sort()).toEqual(['Cascade', 'Mills Mess']);
  });

  test('opens as its favorite when it is saved', async () => {
    await launchWithFavorites([buildFavorite('Tower', { notation: '441' })], '/generator');
    await pressControl(/^441,/);
    expect(screen.getByRole('button', { name: 'Remove from Favourites' })).toBeOnTheScreen();
  });
});

describe('Random', () => {
  test('opens one of the results', async () => {
    await renderWithQuery(SMALL_QUERY);
    await pressControl('Random');
    const name = new RegExp(`^Juggler throwing (${listResults(SMALL_QUERY).join('|')})$`);
    expect(screen.getByRole('img', { name })).toBeOnTheScreen();
  });

  test('is hidden without results', async () => {
    await renderWithQuery({ maxThrow: 2 });
    expect(screen.queryByRole('button', { name: 'Random' })).toBeNull();
  });

  test('shows a toast when it draws from an incomplete count', async () => {
    await renderWithQuery({ objectCount: 5, maxThrow: 9, periodMax: 8 });
    advanceTimeOnEachRead();
    await pressControl('More options');
    await pressControl('Up to 3', 'radio');
    await pressControl('Close sheet');
    await advanceTime(200);

    await pressControl('Random');

    expect(screen.getByText(/^Picked from the [\d,]+ patterns found so far$/)).toBeOnTheScreen();
  });
});

test.each(['Random', 'Autoplay'])('%s opens the unlock sheet over a free limit', async (name) => {
  await renderWithQuery({ maxThrow: 10 });
  await pressControl(name);
  expect(screen.getByRole('heading', { name: 'Unlock all features' })).toBeOnTheScreen();
});
