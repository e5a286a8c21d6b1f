import { GifReader } from 'omggif';

import { encodeGif } from './encode-gif';

const WIDTH = 256;
/** The first frame takes one full and one partial step. */
const HEIGHT = 128;
const FRAME_COUNT = 8;
const SQUARE_SIZE = 16;
const RED = [255, 92, 92];

/** A dark horizontal gradient, like the stage. */
function getBackgroundColor(x: number) {
  return [22 + x * 0.1, 19 + x * 0.08, 47 + x * 0.2].map(Math.round);
}

/** A red square that moves along the top edge. */
function drawFrame(frameIndex: number) {
  const pixels = new Uint8Array(WIDTH * HEIGHT * 4);
  for (let y = 0; y < HEIGHT; y++) {
    for (let x = 0; x < WIDTH; x++) {
      const isInSquare = y < SQUARE_SIZE && Math.floor(x / SQUARE_SIZE) === frameIndex;
      pixels.set([...(isInSquare ? RED : getBackgroundColor(x)), 255], (y * WIDTH + x) * 4);
    }
  }
  return pixels;
}

function encodeSample() {
  const steps = encodeGif({
    width: WIDTH,
    height: HEIGHT,
    frameCount: FRAME_COUNT,
    frameDelayMs: 30,
    readFrame: drawFrame,
  });
  const progressValues = [];
  let step = steps.next();
  for (; !step.done; step = steps.next()) progressValues.push(step.value);
  return { reader: new GifReader(step.value), progressValues };
}

const { reader, progressValues } = encodeSample();

function decodeFrame(frameIndex: number) {
  const pixels = new Uint8Array(WIDTH * HEIGHT * 4);
  for (let index = 0; index <= frameIndex; index++) reader.decodeAndBlitFrameRGBA(index, pixels);
  return pixels;
}

function computeMaxError(values: ArrayLike<number>, expectedValues: ArrayLike<number>) {
  return Array.from(values).reduce(
    (maxError, value, index) => Math.max(maxError, Math.abs(value - expectedValues[index])),
    0,
  );
}

/** The mean blue of each 4 × 4 block in a row of the background. */
function listBlockMeans(pixels: Uint8Array) {
  const means = new Array(WIDTH / 4).fill(0);
  for (let offset = 32 * WIDTH; offset < 36 * WIDTH; offset++) {
    means[Math.floor((offset % WIDTH) / 4)] += pixels[offset * 4 + 2] / 16;
  }
  return means;
}

test('loops indefinitely', () => {
  expect(reader.loopCount()).toBe(0);
});

test('writes every frame with frameDelayMs', () => {
  const delays = Array.from(
    { length: reader.numFrames() },
    (_, index) => reader.frameInfo(index).delay,
  );

  expect(delays).toEqual(new Array(FRAME_COUNT).fill(3));
});

test.each([0, 1, FRAME_COUNT - 1])('frame %i decodes to its source', (frameIndex) => {
  expect(computeMaxError(decodeFrame(frameIndex), drawFrame(frameIndex))).toBeLessThanOrEqual(10);
});

test('keeps a dark gradient free of bands', () => {
  const means = listBlockMeans(decodeFrame(0));

  // The source rises by 0.8 a block; without dithering the largest step is about 7.
  expect(computeMaxError(means.slice(1), means)).toBeLessThan(2.5);
});

test('stores only the pixels that changed', () => {
  expect(reader.frameInfo(1).data_length).toBeLessThan(reader.frameInfo(0).data_length / 4);
});

test('reports progress before each frame', () => {
  expect(progressValues.slice(-FRAME_COUNT)).toEqual([
    0, 0.125, 0.25, 0.375, 0.5, 0.625, 0.75, 0.875,
  ]);
});
