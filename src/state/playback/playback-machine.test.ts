import { createActor } from 'xstate';

import { playbackMachine } from './playback-machine';

function startPlayback({ beat = 0, isVisible = true, isInitiallyPaused = false } = {}) {
  const clock = {
    beat,
    targetBeat: NaN,
    isRunning: false,
    startClock: () => (clock.isRunning = true),
    stopClock: () => (clock.isRunning = false),
    getBeat: () => clock.beat,
    animateToBeat: (targetBeat) => (clock.targetBeat = targetBeat),
  };
  const actor = createActor(playbackMachine, {
    input: { clock, speed: 1, isInitiallyPaused },
  }).start();
  actor.send({ type: 'SET_VISIBLE', isVisible });
  return { actor, clock };
}

test('runs the clock once the screen is visible', () => {
  expect(startPlayback().clock.isRunning).toBe(true);
});

test('does not run the clock before the screen is visible', () => {
  expect(startPlayback({ isVisible: false }).clock.isRunning).toBe(false);
});

test('does not run the clock when isInitiallyPaused is true', () => {
  expect(startPlayback({ isInitiallyPaused: true }).clock.isRunning).toBe(false);
});

test('TOGGLE stops a running clock', () => {
  const { actor, clock } = startPlayback();
  actor.send({ type: 'TOGGLE' });
  expect(clock.isRunning).toBe(false);
});

test('a second TOGGLE restarts the clock', () => {
  const { actor, clock } = startPlayback();
  actor.send({ type: 'TOGGLE' });
  actor.send({ type: 'TOGGLE' });
  expect(clock.isRunning).toBe(true);
});

test('hiding the screen stops the clock without pausing', () => {
  const { actor, clock } = startPlayback();
  actor.send({ type: 'SET_VISIBLE', isVisible: false });
  expect(clock.isRunning).toBe(false);
  expect(actor.getSnapshot().value).toEqual({ playing: 'suspended' });
});

test('a paused pattern stays paused when the screen is shown again', () => {
  const { actor, clock } = startPlayback();
  actor.send({ type: 'TOGGLE' });
  actor.send({ type: 'SET_VISIBLE', isVisible: false });
  actor.send({ type: 'SET_VISIBLE', isVisible: true });
  expect(clock.isRunning).toBe(false);
});

test.each([
  [0.25, 0.25],
  [0, 0.1],
  [5, 2],
])('speed %d is stored as %d', (speed, expectedSpeed) => {
  const { actor } = startPlayback();
  actor.send({ type: 'SET_SPEED', speed });
  expect(actor.getSnapshot().context.speed).toBe(expectedSpeed);
});

test.each([{ type: 'STEP', beatCount: 1 }, { type: 'START_SCRUB' }])('$type pauses', (event) => {
  const { actor, clock } = startPlayback();
  actor.send(event);
  expect(actor.getSnapshot().value).toBe('paused');
  expect(clock.isRunning).toBe(false);
});

test.each([
  [2.4, 1, 3],
  [3, 1, 4],
  [2.4, -1, 2],
  [3, -1, 2],
  [0, -1, -1],
  [2.4, 2, 4],
  [5.5, -2, 4],
])('a step from beat %d by %d ends on beat %d', (beat, beatCount, expectedBeat) => {
  const { actor, clock } = startPlayback({ beat });
  actor.send({ type: 'STEP', beatCount });
  expect(clock.targetBeat).toBe(expectedBeat);
});

test('a step made before the previous one ends adds to it', () => {
  const { actor, clock } = startPlayback({ beat: 2.4 });
  actor.send({ type: 'STEP', beatCount: 1 });
  actor.send({ type: 'STEP', beatCount: 1 });
  expect(clock.targetBeat).toBe(4);
});

test.each(['TOGGLE', 'START_SCRUB'])('a step after %s starts from the current beat', (type) => {
  const { actor, clock } = startPlayback();
  actor.send({ type: 'STEP', beatCount: 1 });
  actor.send({ type });
  clock.beat = 10.5;
  actor.send({ type: 'STEP', beatCount: 1 });
  expect(clock.targetBeat).toBe(11);
});
