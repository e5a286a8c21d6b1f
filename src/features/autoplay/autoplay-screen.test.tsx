import { screen } from '@testing-library/react-native';

import { SMALL_QUERY } from '@test/generator-fixtures';
import { renderWithQuery } from '@test/generator-flows';
import { advanceTime, pressControl } from '@test/render-app';

function renderAutoplay(fields = {}) {
  return renderWithQuery({ ...SMALL_QUERY, ...fields }, '/autoplay');
}

test('starts from the Generator with the first result and announces the second', async () => {
  await renderWithQuery(SMALL_QUERY);
  await pressControl('Autoplay');
  expect(screen.getByText('Pattern 1 of 8 · cycle 1 of 6')).toBeOnTheScreen();
  expect(screen.getByLabelText('Up next: 42')).toBeOnTheScreen();
});

test('moves to the next result after its cycles', async () => {
  await renderAutoplay();
  await advanceTime(1800);
  expect(screen.getByRole('heading', { name: '42' })).toBeOnTheScreen();
});

test('skips forward and back', async () => {
  await renderAutoplay();
  await pressControl('Next pattern');
  await pressControl('Next pattern');
  await pressControl('Previous pattern');
  expect(screen.getByRole('heading', { name: '42' })).toBeOnTheScreen();
});

test('remembers the cycle count after a relaunch', async () => {
  const { relaunchApp } = await renderAutoplay();
  await pressControl('Increase cycles');
  await relaunchApp();
  expect(screen.getByLabelText('Cycles: 7')).toBeOnTheScreen();
});

test('keeps the heart in full screen', async () => {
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
