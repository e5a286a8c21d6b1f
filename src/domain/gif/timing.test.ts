import { computeGifTiming } from './timing';

test('uses 30 ms frames for a short loop', () => {
  expect(computeGifTiming(3000)).toEqual({ frameCount: 100, frameDelayMs: 30 });
});

test('lengthens the frames of a long loop to stay within 300', () => {
  expect(computeGifTiming(20_000)).toEqual({ frameCount: 286, frameDelayMs: 70 });
});
