import { synthesizeTone } from './tone-synthesis';

const SAMPLE_RATE = 48000;
const samples = Array.from(synthesizeTone(880, SAMPLE_RATE));

test('has the requested pitch', () => {
  const tail = samples.slice(-SAMPLE_RATE / 10);
  const cycleCount = tail.filter((sample, index) => sample > 0 && tail[index - 1] <= 0).length;
  expect(cycleCount).toBe(88);
});

test('starts and ends in silence', () => {
  expect(samples[0]).toBeCloseTo(0, 4);
  expect(samples.at(-1)).toBeCloseTo(0, 4);
});

test('leaves headroom for a second tone', () => {
  expect(Math.max(...samples.map(Math.abs))).toBeLessThan(0.5);
});
