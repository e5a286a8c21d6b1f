import { screen } from '@testing-library/react-native';

import { LESSONS } from '@/domain/library';
import { parseSiteswap } from '@/domain/siteswap';
import { advanceTime, pressControl, renderApp } from '@test/render-app';

import { GUIDE_SECTIONS } from './guide-sections';

const DOUBLE_TAP_TIMEOUT_MS = 500;

describe('lessons', () => {
  it('plays the one-ball lesson two presses after a launch', async () => {
    await renderApp();

    await pressControl('Learn');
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
    await advanceTime(DOUBLE_TAP_TIMEOUT_MS);

    await pressControl('Learned. Remove the mark');

    expect(screen.getByRole('button', { name: 'Mark as learned' })).toBeOnTheScreen();
  });

  it('sets the learned mark on a double tap', async () => {
    await renderApp({ initialUrl: '/lessons/one-ball' });

    await pressControl('Mark as learned');
    await pressControl('Learned. Remove the mark');

    expect(screen.getByText('Learned')).toBeOnTheScreen();
  });

  it('opens the next lesson without requiring a learned mark', async () => {
    await renderApp({ initialUrl: '/lessons/one-ball' });

    await pressControl('Next lesson');

    expect(screen.getByRole('heading', { name: 'Two balls' })).toBeOnTheScreen();
  });

  it('advances one lesson on a double tap', async () => {
    await renderApp({ initialUrl: '/lessons/one-ball' });

    await pressControl('Next lesson');
    await pressControl('Next lesson');

    expect(screen.getByRole('heading', { name: 'Two balls' })).toBeOnTheScreen();
  });

  it('opens the full player with the title of the lesson', async () => {
    const { getPathname } = await renderApp({ initialUrl: '/lessons/one-ball' });

    await pressControl('Open in the full player');

    expect(getPathname()).toBe('/animation');
    expect(screen.getByRole('heading', { name: 'One ball' })).toBeOnTheScreen();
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
