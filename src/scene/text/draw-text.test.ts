import { drawText } from './draw-text';

const WIDTH = 200;
const HEIGHT = 60;
const OPTIONS = {
  centerX: 100,
  centerY: 30,
  heightPixels: 24,
  maxWidthPixels: 160,
  color: '#FF8040',
};

function renderText(text, optionOverrides = {}) {
  const pixels = new Uint8Array(4 * WIDTH * HEIGHT);
  drawText({ pixels, width: WIDTH, height: HEIGHT }, text, { ...OPTIONS, ...optionOverrides });
  return pixels;
}

function measureDrawnBounds(pixels) {
  const indices = [...Array(WIDTH * HEIGHT).keys()].filter((index) => pixels[4 * index] > 127);
  const columns = indices.map((index) => index % WIDTH);
  const rows = indices.map((index) => Math.floor(index / WIDTH));
  return {
    left: Math.min(...columns),
    right: Math.max(...columns) + 1,
    top: Math.min(...rows),
    bottom: Math.max(...rows) + 1,
  };
}

test('a full-height glyph has the requested height and centre', () => {
  expect(measureDrawnBounds(renderText('T'))).toEqual({
    left: 91,
    right: 109,
    top: 18,
    bottom: 42,
  });
});

test('the middle of a stroke has the requested colour', () => {
  const offset = 4 * (OPTIONS.centerY * WIDTH + OPTIONS.centerX);

  expect([...renderText('T').subarray(offset, offset + 3)]).toEqual([0xff, 0x80, 0x40]);
});

test('every character of normalized notation has its own glyph', () => {
  const characters = [...'0123456789abcdefxT()[],*'];

  const images = new Set(characters.map((character) => renderText(character).join()));

  expect(images.size).toBe(characters.length);
});

test.each([12, 256])('text of %d characters stays within maxWidthPixels', (characterCount) => {
  const { left, right } = measureDrawnBounds(renderText('4'.repeat(characterCount)));

  expect(right - left).toBeLessThanOrEqual(OPTIONS.maxWidthPixels);
});

test('text that is too long to shrink keeps half its height', () => {
  const { top, bottom } = measureDrawnBounds(renderText('0'.repeat(256)));

  expect(bottom - top).toBeGreaterThanOrEqual(OPTIONS.heightPixels / 2);
});

test('text past the left edge does not wrap to the right edge', () => {
  expect(measureDrawnBounds(renderText('888', { centerX: 0 })).right).toBeLessThan(WIDTH / 2);
});

test('a character without a glyph throws', () => {
  expect(() => renderText('5z')).toThrow('character has no glyph, received "z"');
});
