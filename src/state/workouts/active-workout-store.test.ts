import { getActiveSeconds, NO_PATTERN } from '@/domain/workout';
import { createFakeServices } from '@test/fakes/services';
import { flushPromises, launchWorkoutStores, runWorkout } from '@test/fixtures/workout';

let services;
let stores;

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date('2027-01-08T10:00'), doNotFake: ['setImmediate'] });
  services = createFakeServices();
  stores = await launchWorkoutStores(services);
});

async function relaunchStores() {
  await flushPromises();
  stores = await launchWorkoutStores(services);
  await flushPromises();
}

function getActiveWorkout() {
  return stores.activeWorkout.actor.getSnapshot().context.workout;
}

describe('after a relaunch', () => {
  it.each([
    ['running', 'TICK', 360],
    ['paused', 'PAUSE', 60],
    ['ended', 'END', 60],
  ])('a %s workout continues', async (expectedState, eventType, expectedSeconds) => {
    await stores.activeWorkout.startWorkout(NO_PATTERN);
    services.clock.offsetMs += 60_000;
    stores.activeWorkout.actor.send({ type: eventType });
    services.clock.offsetMs += 300_000;
    await relaunchStores();

    expect(stores.activeWorkout.actor.getSnapshot().value).toBe(expectedState);
    stores.activeWorkout.actor.send({ type: 'END' });
    expect(getActiveSeconds(getActiveWorkout())).toBe(expectedSeconds);
  });

  it('unsaved notes remain', async () => {
    await runWorkout(stores, services.clock, 60);
    stores.activeWorkout.actor.send({ type: 'UPDATE', changes: { notes: 'Windy' } });
    await relaunchStores();

    expect(getActiveWorkout().notes).toBe('Windy');
  });

  it.each([
    ['SAVE', 1],
    ['DISCARD', 0],
  ])('%s leaves %d in the history and nothing active', async (eventType, expectedCount) => {
    await runWorkout(stores, services.clock, 60);
    stores.activeWorkout.actor.send({ type: eventType });
    await relaunchStores();

    expect(getActiveWorkout()).toBeNull();
    expect(stores.workouts.getState().workouts).toHaveLength(expectedCount);
  });
});

describe('saveWorkout', () => {
  // Saving makes five writes: outbox, month, active workout, month with the sample ID, outbox.
  it.each([0, 1, 2, 3, 4, 5])(
    'saves once when the process is killed after %d writes',
    async (writeCount) => {
      await runWorkout(stores, services.clock, 60);
      await flushPromises();
      let remainingWriteCount = writeCount;
      const storage = {
        ...services.storage,
        setItem: (key, value) =>
          remainingWriteCount-- > 0 ? services.storage.setItem(key, value) : new Promise(() => {}),
      };
      void (await launchWorkoutStores({ ...services, storage })).activeWorkout.saveWorkout();

      await relaunchStores();
      expect(getActiveWorkout() === null).toBe(stores.workouts.getState().workouts.length === 1);
      await stores.activeWorkout.saveWorkout();
      await relaunchStores();

      expect(stores.workouts.getState().workouts).toMatchObject([
        { healthSampleId: expect.any(String) },
      ]);
      expect(services.health.workouts).toHaveLength(1);
    },
  );

  it('saves once for a double tap', async () => {
    await runWorkout(stores, services.clock, 60);
    await Promise.all([stores.activeWorkout.saveWorkout(), stores.activeWorkout.saveWorkout()]);

    expect(stores.workouts.getState().workouts).toHaveLength(1);
  });

  it('keeps the workout active and out of the history when the write fails', async () => {
    await runWorkout(stores, services.clock, 60);
    services.storage.failingOperation = 'write';

    expect(await stores.activeWorkout.saveWorkout()).toBe(false);
    expect(getActiveWorkout().state).toBe('ended');
    expect(stores.workouts.getState().workouts).toEqual([]);
  });
});

describe('body mass', () => {
  it.each([
    ['granted', 55, 55],
    ['granted', null, 70],
    ['denied', 55, 70],
  ])(
    'with permission %s and a stored %s kg is %d kg',
    async (promptResult, bodyMassKg, expected) => {
      Object.assign(services.health, { promptResult, bodyMassKg });
      await stores.activeWorkout.startWorkout(NO_PATTERN);
      await flushPromises();

      expect(getActiveWorkout().bodyMassKg).toBe(expected);
    },
  );

  it('is 70 kg when the read fails', async () => {
    jest.spyOn(services.health, 'getBodyMassKg').mockRejectedValue(new Error('read failed'));
    await stores.activeWorkout.startWorkout(NO_PATTERN);
    await flushPromises();

    expect(getActiveWorkout().bodyMassKg).toBe(70);
  });
});
