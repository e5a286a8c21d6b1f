import { screen } from '@testing-library/react-native';

import { SMALL_QUERY } from '@test/fixtures/generator';
import { renderWithQuery } from '@test/flows/generator';
import { advanceTime, pressControl } from '@test/render-app';

import { REPLACEMENT_DELAY_MS } from './autoplay-run';

function renderAutoplay(fields = {}) {
  return renderWithQuery({ ...SMALL_QUERY, ...fields }, '/autoplay');
}

test('starts from the Generator with the first result and announces the second', async () => {
  await renderWithQuery(SMALL_QUERY);
  await pressControl('Autoplay');
  expect(screen.getByText('No. 1 of 8 · cycle 1 of 8')).toBeOnTheScreen();
  expect(screen.getByLabelText('Up next: 42')).toBeOnTheScreen();
});

test('moves to the next result after its cycles', async () => {
  await renderAutoplay();
  await advanceTime(4300);
  expect(screen.getByRole('heading', { name: '42' })).toBeOnTheScreen();
});

test('skips forward and back', async () => {
  await renderAutoplay();
  await pressControl('Next pattern');
  await pressControl('Next pattern');
  await pressControl('Previous pattern');
  expect(screen.getByRole('heading', { name: '42' })).toBeOnTheScreen();
});

test('restores the cycle count after a relaunch', async () => {
  const { relaunchApp } = await renderAutoplay();
  await pressControl('Cycles');
  await pressControl('Increase cycles');
  await relaunchApp();
  await pressControl('Cycles');
  expect(screen.getByLabelText('Cycles: 9')).toBeOnTheScreen();
});

test('keeps the sound on when the pattern changes', async () => {
  const { services } = await renderAutoplay();
  await pressControl('Sound', 'switch');
  await pressControl('Next pattern');
  await advanceTime(REPLACEMENT_DELAY_MS);
  expect(services.audio.isRunning).toBe(true);
});

test('plays ticks after Haptics is switched on', async () => {
  const { services } = await renderAutoplay();
  await pressControl('Haptics', 'switch');
  await advanceTime(400);
  expect(services.haptics.ticks).toContain('left');
});

test('opens the playing pattern in the Animation screen', async () => {
  await renderAutoplay();
  await pressControl('Open this pattern');
  expect(screen.getByRole('heading', { name: 'Cascade' })).toBeOnTheScreen();
});

test('completes the count of results during a shuffle', async () => {
  await renderAutoplay({ primeOnly: true });
  await pressControl('Shuffle', 'switch');
  expect(screen.getByText(/^No\. 1 of 7 ·/)).toBeOnTheScreen();
});

test('pauses in full screen', async () => {
  await renderAutoplay();
  await pressControl('Maximise');
  await pressControl('Pause');
  expect(screen.getByRole('button', { name: 'Play' })).toBeOnTheScreen();
});

test('saves a favorite in full screen', async () => {
  await renderAutoplay();
  await pressControl('Maximise');
  await pressControl('Save to Favourites');
  expect(screen.getByRole('button', { name: 'Remove from Favourites' })).toBeOnTheScreen();
});

test.each([
  ['is over a free limit', { maxThrow: 10 }],
  ['has no results', { maxThrow: 2 }],
])('a link leads to the Generator when the query %s', async (_condition, fields) => {
  await renderAutoplay(fields);
  expect(screen.getByRole('heading', { name: 'Generator' })).toBeOnTheScreen();
});
