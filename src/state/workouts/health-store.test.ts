import { createFakeServices } from '@test/fakes/services';
import { loadStores } from '@test/load-stores';

let services;

beforeEach(() => {
  services = createFakeServices();
  jest.spyOn(services.health, 'requestPermission');
  jest.spyOn(services.health, 'openSettings');
});

async function launchAndRefreshStores() {
  const stores = await loadStores(services);
  await stores.health.refreshStatus();
  return stores;
}

it('does not prompt at launch', async () => {
  await launchAndRefreshStores();

  expect(services.health.requestPermission).not.toHaveBeenCalled();
});

it('prompts once for concurrent requests', async () => {
  const { health } = await launchAndRefreshStores();
  await Promise.all([health.requestPermission(), health.requestPermission()]);

  expect(services.health.requestPermission).toHaveBeenCalledTimes(1);
});

describe.each(['Apple Health', 'Health Connect'])('after a refusal in %s', (displayName) => {
  beforeEach(async () => {
    Object.assign(services.health, { displayName, promptResult: 'denied' });
    const { health } = await launchAndRefreshStores();
    await health.requestPermission();
  });

  it('is denied at the next launch', async () => {
    const { health } = await launchAndRefreshStores();

    expect(health.getState().status).toBe('denied');
  });

  it('does not prompt again', async () => {
    const { health } = await launchAndRefreshStores();
    await health.requestPermission();

    expect(services.health.requestPermission).toHaveBeenCalledTimes(1);
  });

  it('opens the system settings', async () => {
    const { health } = await launchAndRefreshStores();
    await health.managePermission();

    expect(services.health.openSettings).toHaveBeenCalledTimes(1);
  });
});

it('keeps the previous status when a check rejects', async () => {
  services.health.status = 'granted';
  const { health } = await launchAndRefreshStores();
  jest.spyOn(services.health, 'getStatus').mockRejectedValue(new Error('getStatus failed'));
  await health.refreshStatus();

  expect(health.getState().status).toBe('granted');
});

it('stays undetermined when the prompt rejects', async () => {
  services.health.requestPermission.mockRejectedValue(new Error('requestPermission failed'));
  const { health } = await launchAndRefreshStores();
  await health.requestPermission();

  expect(health.getState().status).toBe('undetermined');
});

it.each([
  ['requestPermission', 'undetermined'],
  ['openSettings', 'denied'],
])('shows an error toast when %s rejects', async (methodName, status) => {
  services.health.status = status;
  services.health[methodName].mockRejectedValue(new Error(`${methodName} failed`));
  const { health, toasts } = await launchAndRefreshStores();
  await health.managePermission();

  expect(toasts.getState().toast).toMatchObject({
    message: 'Apple Health could not be opened',
    tone: 'error',
  });
});
