import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { buildFavorite } from '@test/fixtures/favorite';
import { launchWithFavorites } from '@test/flows/favorites';
import { advanceTime, pressControl, renderApp } from '@test/render-app';

const FILE_URI = 'file:///temporary/1/juggling-4-2x.png';

async function openAnimation() {
  const app = await launchWithFavorites([buildFavorite('Box', { notation: '(4,2x)*' })]);
  await pressControl(/^Box,/);
  return app;
}

async function takeSnapshot() {
  fireEvent(screen.getByRole('button', { name: 'Maximise' }), 'longPress');
  await advanceTime();
}

async function openPreview() {
  const app = await openAnimation();
  await takeSnapshot();
  return app;
}

test('the captured view has the notation as its caption', async () => {
  await openAnimation();

  const caption = screen.getByTestId('snapshot-caption', { includeHiddenElements: true });

  expect(caption).toHaveTextContent('(4,2x)*');
});

test('saves once on a double tap', async () => {
  const { services } = await openPreview();
  const saveButton = screen.getByRole('button', { name: 'Save to Photos' });

  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await advanceTime();

  expect(services.photoLibrary.savedUris).toEqual([FILE_URI]);
});

describe.each(['Save to Photos', 'Discard'])('%s', (label) => {
  test('closes the preview', async () => {
    const { getPathname } = await openPreview();

    await pressControl(label);

    expect(getPathname()).toBe('/animation');
  });

  test('deletes the file', async () => {
    const { services } = await openPreview();

    await pressControl(label);

    expect(services.files.temporaryFiles.size).toBe(0);
  });
});

test('the back gesture deletes the file', async () => {
  const { services } = await openPreview();

  act(() => router.back());

  expect(services.files.temporaryFiles.size).toBe(0);
});

test('shares the file as a PNG', async () => {
  const { services } = await openPreview();

  await pressControl('Share');

  expect(services.systemShare.sharedFiles).toEqual([{ fileUri: FILE_URI, mimeType: 'image/png' }]);
});

test('keeps a shared file for the receiving app after the preview closes', async () => {
  const { services } = await openPreview();

  await pressControl('Share');
  await pressControl('Done');

  expect(services.files.temporaryFiles.has(FILE_URI)).toBe(true);
});

test.each([
  ['Save to Photos', 'Could not save to Photos'],
  ['Share', 'Could not share this picture'],
])('keeps the picture when %s fails', async (label, expectedMessage) => {
  const { services } = await openPreview();
  services.photoLibrary.isFailing = true;
  services.systemShare.isFailing = true;

  await pressControl(label);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(services.files.temporaryFiles.has(FILE_URI)).toBe(true);
});

test('saves after permission is granted in the system settings', async () => {
  const { services } = await openPreview();
  services.photoLibrary.permission = 'denied';
  await pressControl('Save to Photos');

  await pressControl('Turn on');
  await pressControl('Save to Photos');

  expect(services.photoLibrary.savedUris).toEqual([FILE_URI]);
});

test('reports a failed capture', async () => {
  const { services } = await openAnimation();
  services.viewCapture.isFailing = true;

  await takeSnapshot();

  expect(screen.getByText(/snapshot could not be taken/)).toBeOnTheScreen();
});

test('a launch deletes the files that a killed process left', async () => {
  const { services, relaunchApp } = await launchWithFavorites([]);
  await services.files.writeTemporaryFile('juggling-441.png', 'pixels');

  await relaunchApp();

  expect(services.files.temporaryFiles.size).toBe(0);
});

test('redirects to Patterns without a snapshot', async () => {
  const { getPathname } = await renderApp({ initialUrl: '/snapshot' });

  expect(getPathname()).toBe('/');
});
