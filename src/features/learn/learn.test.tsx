import { screen } from '@testing-library/react-native';

import { LESSONS } from '@/domain/library';
import { parseSiteswap } from '@/domain/siteswap';
import { pressControl, renderApp } from '@test/render-app';

import { GUIDE_SECTIONS } from './guide-sections';

async function openLibrary() {
  const app = await renderApp();
  await pressControl('Library', 'radio');
  return app;
}

describe('library', () => {
  it('opens a trick in Animation with its hand style', async () => {
    await openLibrary();

    await pressControl(/^Reverse cascade,/);
    await pressControl('Pattern settings');

    expect(screen.getByRole('radio', { name: /^Reverse( cascade)?$/ })).toBeChecked();
  });

  it('opens the unlock sheet for a trick over the free limit', async () => {
    await openLibrary();

    await pressControl('6+', 'radio');
    await pressControl(/^Seven-ball cascade,/);

    expect(screen.getByRole('heading', { name: 'Unlock all features' })).toBeOnTheScreen();
  });
});

describe('lessons', () => {
  it('plays the one-ball lesson three presses after the first launch', async () => {
    await openLibrary();

    await pressControl(/^Learn to juggle/);
    await pressControl('Start with one ball');

    expect(screen.getByRole('img', { name: 'Juggler throwing 300' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
  });

  it('keeps a learned mark after a relaunch', async () => {
    const { relaunchApp } = await renderApp({ initialUrl: '/lessons/one-ball' });

    await pressControl('Mark as learned');
    await relaunchApp({ initialUrl: '/lessons' });

    expect(screen.getByText(`1 of ${LESSONS.length} learned`)).toBeOnTheScreen();
  });

  it('removes a learned mark', async () => {
    await renderApp({ initialUrl: '/lessons/one-ball' });
    await pressControl('Mark as learned');

    await pressControl('Learned. Remove the mark');

    expect(screen.getByRole('button', { name: 'Mark as learned' })).toBeOnTheScreen();
  });

  it('continues to the next lesson', async () => {
    await renderApp({ initialUrl: '/lessons/one-ball' });
    await pressControl('Mark as learned');

    await pressControl('Next lesson');

    expect(screen.getByRole('heading', { name: 'Two balls' })).toBeOnTheScreen();
  });

  it('redirects an unknown lesson ID to the list', async () => {
    const { getPathname } = await renderApp({ initialUrl: '/lessons/unknown' });

    expect(getPathname()).toBe('/lessons');
  });
});

describe('siteswap guide', () => {
  it('plays the chosen example', async () => {
    await renderApp({ initialUrl: '/siteswap-guide' });

    await pressControl('Play (4,2x)*: Box', 'radio');

    expect(screen.getByRole('img', { name: 'Juggler throwing (4,2x)*' })).toBeOnTheScreen();
  });

  it.each(GUIDE_SECTIONS.flatMap((section) => section.examples))(
    'has a valid example $notation',
    ({ notation }) => {
      expect(parseSiteswap(notation).siteswap.notation).toBe(notation);
    },
  );
});
