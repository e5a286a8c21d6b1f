import { createFakeServices } from '@test/fakes/services';
import { launchWorkoutStores } from '@test/workout-fixtures';

let services;

beforeEach(() => {
  services = createFakeServices();
  jest.spyOn(services.health, 'requestPermission');
  jest.spyOn(services.health, 'openSettings');
});

it('does not prompt at launch', async () => {
  await launchWorkoutStores(services);

  expect(services.health.requestPermission).not.toHaveBeenCalled();
});

it('prompts once for concurrent requests', async () => {
  const { health } = await launchWorkoutStores(services);
  await Promise.all([health.requestPermission(), health.requestPermission()]);

  expect(services.health.requestPermission).toHaveBeenCalledTimes(1);
});

it('remembers a refusal that the platform reports as undetermined', async () => {
  services.health.promptResult = 'denied';
  await (await launchWorkoutStores(services)).health.requestPermission();
  services.health.status = 'undetermined';

  expect((await launchWorkoutStores(services)).health.getState().status).toBe('denied');
});

it('opens the system settings after a refusal', async () => {
  services.health.status = 'denied';
  await (await launchWorkoutStores(services)).health.managePermission();

  expect(services.health.openSettings).toHaveBeenCalledTimes(1);
});

it('stays undetermined when the prompt fails', async () => {
  services.health.requestPermission.mockRejectedValue(new Error('prompt failed'));
  const { health } = await launchWorkoutStores(services);
  await health.requestPermission();

  expect(health.getState().status).toBe('undetermined');
});
