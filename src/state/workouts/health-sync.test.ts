import { createFakeServices } from '@test/fakes/services';
import {
  buildWorkout,
  flushPromises,
  launchWorkoutStores,
  runWorkout,
} from '@test/fixtures/workout';

import { MAX_DELETION_ATTEMPT_COUNT } from './health-outbox';

let services;
let stores;

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date('2027-01-08T10:00Z'), doNotFake: ['setImmediate'] });
  services = createFakeServices();
  stores = await launchWorkoutStores(services);
});

function getLatestWorkout() {
  return stores.workouts.getState().workouts[0];
}

async function recordWorkout() {
  await runWorkout(stores, services.clock, 900);
  await stores.activeWorkout.saveWorkout();
  await flushPromises();
}

async function deleteLatestWorkout() {
  await stores.workouts.deleteWorkout(getLatestWorkout());
  await flushPromises();
}

/** Suspends the next health write until the returned function is called. */
function suspendNextWrite() {
  const { saveWorkout } = services.health;
  let resumeWrite;
  const resumed = new Promise((resolve) => (resumeWrite = resolve));
  jest
    .spyOn(services.health, 'saveWorkout')
    .mockImplementationOnce((workout) => resumed.then(() => saveWorkout(workout)));
  return resumeWrite;
}

/** Rejects each storage write for which `shouldReject(key, text)` is true. Returns the spy. */
function rejectWrites(shouldReject) {
  const { setItem } = services.storage;
  return jest.spyOn(services.storage, 'setItem').mockImplementation(async (key, text) => {
    if (shouldReject(key, text)) throw new Error(`write of key "${key}" failed`);
    await setItem(key, text);
  });
}

describe('writing', () => {
  it('writes the active time as one interval, with its energy', async () => {
    await runWorkout(stores, services.clock, 600);
    services.clock.offsetMs += 3_600_000;
    stores.activeWorkout.actor.send({ type: 'RESUME' });
    await runWorkout(stores, services.clock, 300);
    await stores.activeWorkout.saveWorkout();
    await flushPromises();

    expect(services.health.workouts).toMatchObject([
      {
        startDate: new Date('2027-01-08T10:00Z'),
        endDate: new Date('2027-01-08T10:15Z'),
        kcal: 70,
      },
    ]);
  });

  it.each(['before-write', 'after-write'])(
    'retries a %s failure at the next launch',
    async (mode) => {
      services.health.failureMode = mode;
      await recordWorkout();
      expect(getLatestWorkout().healthSampleId).toBeNull();

      services.health.failureMode = 'none';
      stores = await launchWorkoutStores(services);

      expect(getLatestWorkout().healthSampleId).not.toBeNull();
      expect(services.health.workouts).toHaveLength(1);
    },
  );

  it('does not write a confirmed workout again', async () => {
    await recordWorkout();
    const saveWorkout = jest.spyOn(services.health, 'saveWorkout');
    await launchWorkoutStores(services);

    expect(saveWorkout).not.toHaveBeenCalled();
  });

  it('writes a workout of an old month when permission is granted later', async () => {
    services.health.promptResult = 'denied';
    await recordWorkout();
    services.clock.setCurrentDate(new Date('2027-06-15T10:00'));
    stores = await launchWorkoutStores(services);
    expect(services.health.workouts).toEqual([]);

    services.health.status = 'granted';
    await stores.health.refreshStatus();

    expect(services.health.workouts).toHaveLength(1);
  });

  it('writes a workout that is saved while another write is in flight', async () => {
    const resumeWrite = suspendNextWrite();
    await recordWorkout();
    await recordWorkout();
    resumeWrite();
    await flushPromises();

    expect(services.health.workouts).toHaveLength(2);
  });

  it('writes a workout whose outbox entry was not stored', async () => {
    services.health.promptResult = 'denied';
    rejectWrites((key) => key === 'health-outbox');
    await recordWorkout();

    services.health.status = 'granted';
    await launchWorkoutStores(services);

    expect(services.health.workouts).toHaveLength(1);
  });

  it('keeps a month pending while a sample ID has not reached storage', async () => {
    const setItem = rejectWrites((_, text) => text.includes('"healthSampleId":"'));
    await recordWorkout();

    setItem.mockRestore();
    services.clock.setCurrentDate(new Date('2027-06-15T10:00'));
    stores = await launchWorkoutStores(services);

    expect(getLatestWorkout().healthSampleId).toEqual(expect.any(String));
  });

  it('writes nothing to storage when nothing is pending', async () => {
    await recordWorkout();
    const setItem = jest.spyOn(services.storage, 'setItem');
    await stores.health.refreshStatus();

    expect(setItem).not.toHaveBeenCalled();
  });

  it('skips an imported workout in a pending month', async () => {
    await stores.workouts.addWorkouts([buildWorkout('2027-01-02T10:00', { isImported: true })]);
    await recordWorkout();

    expect(services.health.workouts).toMatchObject([{ workoutId: getLatestWorkout().id }]);
  });
});

describe('deleting', () => {
  it('removes the sample of a partially failed write', async () => {
    services.health.failureMode = 'after-write';
    await recordWorkout();
    services.health.failureMode = 'none';
    await deleteLatestWorkout();

    expect(services.health.workouts).toEqual([]);
  });

  it('removes the sample of a write that is still in flight', async () => {
    const resumeWrite = suspendNextWrite();
    await recordWorkout();
    await deleteLatestWorkout();
    resumeWrite();
    await flushPromises();

    expect(services.health.workouts).toEqual([]);
    expect(getLatestWorkout()).toBeUndefined();
  });

  it.each([{ failureMode: 'before-write' }, { status: 'denied' }])(
    'retries at the next launch after %j',
    async (condition) => {
      await recordWorkout();
      Object.assign(services.health, condition);
      await deleteLatestWorkout();
      expect(services.health.workouts).toHaveLength(1);

      Object.assign(services.health, { failureMode: 'none', status: 'granted' });
      await launchWorkoutStores(services);

      expect(services.health.workouts).toEqual([]);
    },
  );

  it.each(['health-outbox', 'workouts/2027-01'])(
    'keeps the workout and its sample when key "%s" cannot be written',
    async (failingKey) => {
      await recordWorkout();
      rejectWrites((key) => key === failingKey);

      expect(await stores.workouts.deleteWorkout(getLatestWorkout())).toBe(false);
      await flushPromises();
      expect(services.health.workouts).toMatchObject([{ workoutId: getLatestWorkout().id }]);
    },
  );

  it('removes the sample when a flush starts during the deletion', async () => {
    await recordWorkout();
    await Promise.all([stores.health.refreshStatus(), deleteLatestWorkout()]);

    expect(services.health.workouts).toEqual([]);
  });

  it('does not call the health store for an imported workout', async () => {
    services.health.status = 'granted';
    const deleteWorkout = jest.spyOn(services.health, 'deleteWorkout');
    await stores.workouts.addWorkouts([buildWorkout('2027-01-02T10:00', { isImported: true })]);
    await deleteLatestWorkout();

    expect(deleteWorkout).not.toHaveBeenCalled();
  });

  it('stops retrying at the attempt limit', async () => {
    await recordWorkout();
    services.health.failureMode = 'before-write';
    const deleteWorkout = jest.spyOn(services.health, 'deleteWorkout');
    await deleteLatestWorkout();
    for (let index = 0; index < 2 * MAX_DELETION_ATTEMPT_COUNT; index++) {
      await stores.health.refreshStatus();
    }

    expect(deleteWorkout).toHaveBeenCalledTimes(MAX_DELETION_ATTEMPT_COUNT);
  });

  it('keeps the sample when the process is killed before the history changes', async () => {
    await recordWorkout();
    const { setItem } = services.storage;
    jest
      .spyOn(services.storage, 'setItem')
      .mockImplementationOnce(setItem)
      .mockReturnValueOnce(new Promise(() => {}));
    void stores.workouts.deleteWorkout(getLatestWorkout());
    await flushPromises();
    stores = await launchWorkoutStores(services);

    expect(services.health.workouts).toMatchObject([{ workoutId: getLatestWorkout().id }]);
  });
});
