import { GifReader } from 'omggif';

import { buildFavorite } from '@test/fixtures/favorite';

import { renderGif } from './render-gif';

/** Three objects return to their hands after 6 beats, which is 1.5 s at 240 bpm. */
const CASCADE = buildFavorite('Cascade', { notation: '3', settings: { bpm: 240 } });
const OPAQUE_BLACK = 0xff000000;

function createScene({ speed = 1, colors = CASCADE.settings.colors } = {}) {
  const recording = {
    readFramePixels: jest.fn(
      (_beat, { width, height }) =>
        new Uint8Array(new Uint32Array(width * height).fill(OPAQUE_BLACK).buffer),
    ),
    stopRecording: jest.fn(),
  };
  return { speed, colors, recording, startRecording: jest.fn((_colors) => recording) };
}

function getRecordedColors(pattern, displayedColors = pattern.settings.colors) {
  const scene = createScene({ colors: displayedColors });
  renderGif(pattern, scene).next();
  return scene.startRecording.mock.lastCall[0];
}

describe('a complete export at double speed', () => {
  const scene = createScene({ speed: 2 });
  let reader;

  beforeAll(() => {
    const steps = renderGif(CASCADE, scene);
    let step = steps.next();
    while (!step.done) step = steps.next();
    reader = new GifReader(step.value);
  });

  test('lasts one color cycle at the playback speed', () => {
    expect(reader.numFrames() * reader.frameInfo(0).delay * 10).toBe(750);
  });

  test('ends one frame before the loop closes', () => {
    expect(scene.recording.readFramePixels.mock.lastCall[0]).toBeCloseTo(6 - 6 / 25);
  });

  test('draws the caption above the juggler', () => {
    const pixels = new Uint8Array(reader.width * reader.height * 4);
    reader.decodeAndBlitFrameRGBA(0, pixels);

    const lastBrightOffset = pixels.findLastIndex(
      (value, offset) => offset % 4 === 0 && value > 200,
    );

    expect(lastBrightOffset).toBeGreaterThan(0);
    expect(lastBrightOffset).toBeLessThan(60 * reader.width * 4);
  });

  test('stops the recording', () => {
    expect(scene.recording.stopRecording).toHaveBeenCalledTimes(1);
  });
});

test('records the displayed colors, not those of the settings', () => {
  const displayedColors = ['#5B9DFF', '#5B9DFF', '#5B9DFF'];

  expect(getRecordedColors(CASCADE, displayedColors)).toEqual(displayedColors);
});

test('keeps the colors when their cycle is within 64 beats', () => {
  // Five objects in one orbit return to their hands after 50 beats.
  const pattern = buildFavorite('66661', { notation: '66661' });

  expect(getRecordedColors(pattern)).toEqual(pattern.settings.colors);
});

test('colors by orbit when the color cycle exceeds 64 beats', () => {
  // Seven objects in one orbit return to their hands after 98 beats.
  const pattern = buildFavorite('8888881', { notation: '8888881' });

  expect(new Set(getRecordedColors(pattern)).size).toBe(1);
});

test('returns null for a loop of more than 64 beats', () => {
  const pattern = buildFavorite('Routine', { notation: `${'3'.repeat(64)}42` });

  expect(renderGif(pattern, createScene()).next()).toEqual({ done: true, value: null });
});
