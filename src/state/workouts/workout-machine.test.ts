import { createActor, waitFor } from 'xstate';

import { getActiveSeconds, NO_PATTERN } from '@/domain/workout';
import { createFakeClock } from '@test/fakes/clock';
import { createFakeIdGenerator } from '@test/fakes/id-generator';

import { workoutMachine } from './workout-machine';

const saveWorkout = jest.fn();

beforeEach(() => {
  jest.useFakeTimers();
  saveWorkout.mockReset().mockResolvedValue(true);
});

/** Starts a workout. Each step is an event, an event type, or seconds to add to the clock. */
function runSteps(steps) {
  const clock = createFakeClock();
  const input = { clock, idGenerator: createFakeIdGenerator(), saveWorkout };
  const actor = createActor(workoutMachine, { input }).start();
  actor.send({ type: 'START', pattern: NO_PATTERN });
  for (const step of steps) {
    if (typeof step === 'number') clock.offsetMs += step * 1000;
    else actor.send(typeof step === 'string' ? { type: step } : step);
  }
  return actor;
}

function getSecondsAfter(steps) {
  return getActiveSeconds(runSteps(steps).getSnapshot().context.workout);
}

function waitUntilSettled(actor) {
  return waitFor(actor, (snapshot) => !snapshot.matches('saving'));
}

it.each([
  [[], 'running'],
  [['PAUSE'], 'paused'],
  [['PAUSE', 'RESUME'], 'running'],
  [['END'], 'ended'],
  [['PAUSE', 'END'], 'ended'],
  [['END', 'RESUME'], 'running'],
  [['END', 'DISCARD'], 'idle'],
  [['DISCARD'], 'running'],
  [[60, 'SAVE'], 'running'],
  [[29, 'END', 'SAVE'], 'ended'],
  [[30, 'END', 'SAVE'], 'saving'],
])('after %j is %s', (steps, expectedState) => {
  expect(runSteps(steps).getSnapshot().value).toBe(expectedState);
});

it('ignores a second START', () => {
  expect(getSecondsAfter([40, { type: 'START', pattern: NO_PATTERN }, 'END'])).toBe(40);
});

it('measures time without any TICK, as in the background', () => {
  expect(getSecondsAfter([600, 'END'])).toBe(600);
});

it('excludes the time between END and RESUME', () => {
  expect(getSecondsAfter([20, 'END', 300, 'RESUME', 15, 'END'])).toBe(35);
});

it('keeps the measured time when the clock is set back', () => {
  expect(getSecondsAfter([60, 'TICK', -3600, 'TICK', 10, 'END'])).toBe(70);
});

it('returns to the measured duration when a shortened workout resumes', () => {
  const shorten = { type: 'SHORTEN', activeSeconds: 60 };

  expect(getSecondsAfter([600, 'END', shorten, 'RESUME', 'END'])).toBe(600);
});

it('saves the details and the shortened duration', async () => {
  const update = { type: 'UPDATE', changes: { bestRunCatches: 86, notes: 'Windy' } };
  await waitUntilSettled(
    runSteps([7200, update, 'END', { type: 'SHORTEN', activeSeconds: 900 }, 'SAVE']),
  );

  expect(saveWorkout).toHaveBeenCalledWith(
    expect.objectContaining({ activeSeconds: 900, bestRunCatches: 86, notes: 'Windy' }),
  );
});

it('saves once for two SAVE events', async () => {
  await waitUntilSettled(runSteps([60, 'END', 'SAVE', 'SAVE']));

  expect(saveWorkout).toHaveBeenCalledTimes(1);
});

it.each([
  [true, 'idle'],
  [false, 'ended'],
])('when saveWorkout resolves %s becomes %s', async (isStored, expectedState) => {
  saveWorkout.mockResolvedValue(isStored);

  expect((await waitUntilSettled(runSteps([60, 'END', 'SAVE']))).value).toBe(expectedState);
});
