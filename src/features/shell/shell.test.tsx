import { screen } from '@testing-library/react-native';

import { createFakeServices } from '@test/fakes/services';
import { advanceTime, pressControl, renderApp } from '@test/render-app';

async function renderWithStoredText(text) {
  const services = createFakeServices();
  await services.storage.setItem('preferences', text);
  return renderApp({ services });
}

function renderWithFailingReads() {
  const services = createFakeServices();
  services.storage.failingOperation = 'read';
  return renderApp({ services });
}

describe('navigation', () => {
  it('opens on the Patterns tab', async () => {
    await renderApp();

    expect(screen.getByRole('tab', { name: 'Patterns' })).toBeSelected();
  });

  it('navigates from an unknown link to Patterns', async () => {
    const { getPathname } = await renderApp({ initialUrl: '/unknown' });

    await pressControl('Go to Patterns');

    expect(getPathname()).toBe('/');
  });
});

describe('storage failure banner', () => {
  it('reports a failed read', async () => {
    await renderWithFailingReads();

    expect(screen.getByText('Saved data did not load')).toBeOnTheScreen();
  });

  it('reports a failed write on a screen without the tab bar', async () => {
    const { services } = await renderApp({ initialUrl: '/lessons/one-ball' });
    services.storage.failingOperation = 'write';

    await pressControl('Mark as learned');

    expect(screen.getByText('Changes not saved yet')).toBeOnTheScreen();
  });

  it('disappears when the automatic retry succeeds', async () => {
    const { services } = await renderWithFailingReads();

    services.storage.failingOperation = 'none';
    await advanceTime(5000);

    expect(screen.queryByText('Saved data did not load')).toBeNull();
  });

  it('asks for an update when data has a newer format version', async () => {
    await renderWithStoredText('{"version":99}');

    expect(screen.getByText('Update the app')).toBeOnTheScreen();
  });

  it('disappears when damaged text is quarantined', async () => {
    await renderWithStoredText('{"vers');

    await pressControl('Skip it');

    expect(screen.queryByText('Some saved data is damaged')).toBeNull();
  });
});

describe('error screen', () => {
  it('restarts the app after a render error', async () => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    const services = createFakeServices();
    const failingCall = jest.spyOn(services.files, 'clearTemporaryFiles').mockImplementation(() => {
      throw new Error('launch failure');
    });
    await renderApp({ services });

    failingCall.mockRestore();
    await pressControl('Try again');

    expect(screen.getByRole('tab', { name: 'Patterns' })).toBeOnTheScreen();
  });
});
