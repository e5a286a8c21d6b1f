import { cleanup, renderHook } from '@testing-library/react-native';

import { useBeatClock } from './use-beat-clock';

async function startClock(beatsPerSecond) {
  const useClockSpy = jest.fn(useBeatClock);
  const clock = renderHook(() => useClockSpy()).result.current;
  clock.setRate(beatsPerSecond);
  clock.startClock();
  await jest.advanceTimersByTimeAsync(1000);
  return { clock, useClockSpy };
}

beforeAll(() => jest.useFakeTimers());
afterEach(() => {
  cleanup();
  jest.runOnlyPendingTimers();
});

test('advances at its rate', async () => {
  const { clock } = await startClock(3);
  const startBeat = clock.getBeat();
  await jest.advanceTimersByTimeAsync(2000);
  expect(clock.getBeat() - startBeat).toBeCloseTo(6, 1);
});

test('advances without a React render', async () => {
  const { useClockSpy } = await startClock(3);
  expect(useClockSpy).toHaveBeenCalledTimes(1);
});

test('applies a seek synchronously', async () => {
  const { clock } = await startClock(3);
  clock.seekToBeat(100);
  expect(clock.getBeat()).toBe(100);
});

test('continues from a seek', async () => {
  const { clock } = await startClock(3);
  clock.seekToBeat(100);
  await jest.advanceTimersByTimeAsync(1000);
  expect(clock.getBeat()).toBeCloseTo(103, 1);
});
