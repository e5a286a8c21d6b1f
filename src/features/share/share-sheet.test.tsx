import { screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { buildFavorite } from '@test/fixtures/favorite';
import { layOutScene, setAppState } from '@test/flows/animation';
import { launchWithFavorites, selectMenuAction } from '@test/flows/favorites';
import { glContexts } from '@test/mocks/gl-view';
import { advanceTime, pressControl } from '@test/render-app';

describe('opened from Favourites', () => {
  async function openShareSheet(notation = '441') {
    const app = await launchWithFavorites([buildFavorite('Tower', { notation })]);
    await selectMenuAction('Tower', 'Share');
    return app;
  }

  test('sends a message with the link', async () => {
    const { services } = await openShareSheet();

    await pressControl('Send link');

    expect(services.systemShare.sharedTexts).toEqual([
      expect.stringContaining('jugglingpatterns://pattern?v=1&notation=441&name=Tower'),
    ]);
  });

  test('reports a failure of the system share sheet', async () => {
    const { services } = await openShareSheet();
    services.systemShare.isFailing = true;

    await pressControl('Send link');

    expect(screen.getByText(/Could not share the link/)).toBeOnTheScreen();
  });

  test('shows a QR code', async () => {
    await openShareSheet();

    expect(screen.getByRole('img', { name: 'QR code of the link' })).toBeOnTheScreen();
  });

  test('explains that a link is too long for a QR code', async () => {
    await openShareSheet('(4,4)'.repeat(60));

    expect(screen.getByText('Too long for a QR code')).toBeOnTheScreen();
  });
});

describe('opened from Animation', () => {
  const EXPORT_DURATION_MS = 100;

  /** The default is a two-beat loop, which keeps the export short. */
  async function openShareSheet(notation = '1') {
    const app = await launchWithFavorites([
      buildFavorite('Pass', { notation, settings: { bpm: 240 } }),
    ]);
    await pressControl(/^Pass,/);
    await layOutScene();
    await pressControl('Share');
    return app;
  }

  afterEach(() => {
    AppState.currentState = 'active';
  });

  test('takes a snapshot', async () => {
    await openShareSheet();

    await pressControl('Snapshot');

    expect(screen.getByRole('img', { name: 'Snapshot of the juggler' })).toBeOnTheScreen();
  });

  test('shows the progress of a GIF', async () => {
    await openShareSheet();

    await pressControl('Make GIF');

    expect(screen.getByRole('progressbar', { name: 'Making your GIF' })).toBeOnTheScreen();
  });

  test('opens a finished GIF in the preview', async () => {
    await openShareSheet();

    await pressControl('Make GIF');
    await advanceTime(EXPORT_DURATION_MS);

    expect(screen.getByRole('img', { name: 'Looping GIF of the juggler' })).toHaveProp('source', {
      uri: 'file:///temporary/1/juggling-1.gif',
    });
  });

  test.each(['Cancel', 'Close sheet'])('writes no GIF after %s', async (label) => {
    const { services } = await openShareSheet();

    await pressControl('Make GIF');
    await pressControl(label);
    await advanceTime(EXPORT_DURATION_MS);

    expect(services.files.temporaryFiles.size).toBe(0);
  });

  test('resumes drawing after a cancelled GIF', async () => {
    await openShareSheet();
    await pressControl('Make GIF');
    const { frameCount } = glContexts.at(-1);

    await pressControl('Cancel');
    await advanceTime(100);

    expect(glContexts.at(-1).frameCount).toBeGreaterThan(frameCount);
  });

  test('reports a failed GIF when the app enters the background', async () => {
    await openShareSheet();
    await pressControl('Make GIF');

    await setAppState('background');
    await advanceTime(EXPORT_DURATION_MS);

    expect(screen.getByText('Could not make the GIF')).toBeOnTheScreen();
  });

  test('refuses a GIF of a loop that is too long', async () => {
    await openShareSheet(`${'3'.repeat(64)}42`);

    await pressControl('Make GIF');

    expect(screen.getByText('Too long for a GIF')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Make GIF' })).toBeDisabled();
  });

  test('reports a GIF that cannot be written', async () => {
    const { services } = await openShareSheet();
    services.files.isFailing = true;

    await pressControl('Make GIF');
    await advanceTime(EXPORT_DURATION_MS);

    expect(screen.getByText('Could not make the GIF')).toBeOnTheScreen();
  });
});
