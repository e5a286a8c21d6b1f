import { createFakeAudioOutput } from '@test/fakes/audio';
import { createFakeHaptics } from '@test/fakes/haptics';

import { createCueScheduler } from './cue-scheduler';

const FRAME_MS = 20;

function listAlternatingHands(beatIndex) {
  return [beatIndex % 2 === 0 ? 'right' : 'left'];
}

function startScheduler({ beatsPerSecond = 4, listReleasingHands = listAlternatingHands } = {}) {
  const audio = createFakeAudioOutput();
  const haptics = createFakeHaptics();
  audio.isRunning = true;
  const scheduler = createCueScheduler({ audio, haptics, beatsPerSecond, listReleasingHands });
  const originSeconds = performance.now() / 1000;
  let elapsedMs = 0;

  function runFrame(frameMs, deliveryDelayMs = 0) {
    jest.advanceTimersByTime(frameMs);
    elapsedMs += frameMs;
    scheduler.advanceToBeat(((elapsedMs - deliveryDelayMs) / 1000) * beatsPerSecond);
  }

  function runFrames(durationMs) {
    for (let index = 0; index < durationMs / FRAME_MS; index++) runFrame(FRAME_MS);
  }

  function listToneTimesMs() {
    return audio.tones.map(({ startSeconds }) => Math.round((startSeconds - originSeconds) * 1000));
  }

  scheduler.advanceToBeat(0);
  return { audio, haptics, scheduler, runFrame, runFrames, listToneTimesMs };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('plays the tone of the releasing hand on each beat', () => {
  const { audio, runFrames } = startScheduler();
  runFrames(500);
  expect(audio.tones.map(({ hand }) => hand)).toEqual(['right', 'left', 'right']);
});

test('queues a tone 100 ms before its beat and no earlier', () => {
  const { runFrames, listToneTimesMs } = startScheduler();
  runFrames(140);
  expect(listToneTimesMs()).toEqual([0]);
  runFrames(20);
  expect(listToneTimesMs()).toEqual([0, 250]);
});

test('follows a slowed tempo', () => {
  const { runFrames, listToneTimesMs } = startScheduler({ beatsPerSecond: 0.4 });
  runFrames(5000);
  expect(listToneTimesMs()).toEqual([0, 2500, 5000]);
});

test('spaces tones evenly when frames arrive with jitter', () => {
  const { runFrame, listToneTimesMs } = startScheduler();
  for (let index = 0; index < 50; index++) runFrame(FRAME_MS, (index * 7) % 16);
  expect(listToneTimesMs()).toEqual([0, 250, 500, 750, 1000]);
});

test('realigns with a beat clock that has fallen behind', () => {
  const { runFrames, listToneTimesMs } = startScheduler();
  jest.advanceTimersByTime(300);
  runFrames(200);
  expect(listToneTimesMs()).toEqual([0, 550]);
});

test('cancelTones removes a queued tone', () => {
  const { scheduler, runFrames, listToneTimesMs } = startScheduler();
  runFrames(200);
  scheduler.cancelTones();
  expect(listToneTimesMs()).toEqual([0]);
});

test.each([-3.5, 10.25])('a seek to beat %d cancels a queued tone', (beat) => {
  const { scheduler, runFrames, listToneTimesMs } = startScheduler();
  runFrames(200);
  scheduler.advanceToBeat(beat);
  expect(listToneTimesMs()).toEqual([0]);
});

test('drops the tones that passed while the audio clock was stopped', () => {
  const { audio, runFrames, listToneTimesMs } = startScheduler();
  audio.isRunning = false;
  runFrames(860);
  audio.isRunning = true;
  runFrames(100);
  expect(listToneTimesMs()).toEqual([0, 1000]);
});

test('plays a tick on the frame that reaches the beat', () => {
  const { haptics, runFrames } = startScheduler();
  runFrames(240);
  expect(haptics.ticks).toEqual(['right']);
  runFrames(20);
  expect(haptics.ticks).toEqual(['right', 'left']);
});

test('drops a tick that is more than 50 ms late', () => {
  const { haptics, runFrame, runFrames } = startScheduler();
  runFrames(240);
  runFrame(80);
  expect(haptics.ticks).toEqual(['right']);
});

test('a synchronous throw has two tones and one tick', () => {
  const { audio, haptics } = startScheduler({ listReleasingHands: () => ['right', 'left'] });
  expect(audio.tones).toHaveLength(2);
  expect(haptics.ticks).toHaveLength(1);
});

test('a beat without a release has no cue', () => {
  const { audio, haptics, runFrames } = startScheduler({ listReleasingHands: () => [] });
  runFrames(500);
  expect([...audio.tones, ...haptics.ticks]).toEqual([]);
});
