import { simplifyKeyframes } from './simplify-keyframes';

function sampleBeats(endBeat, readValue) {
  return Array.from({ length: endBeat + 1 }, (_, beat) => ({
    beat,
    x: 0,
    y: 0,
    z: 0,
    w: 0,
    ...readValue(beat),
  }));
}

function createRotationAboutX(degrees) {
  const halfAngle = (degrees * Math.PI) / 360;
  return { x: Math.sin(halfAngle), w: Math.cos(halfAngle) };
}

function listKeptBeats(samples, path) {
  return simplifyKeyframes(samples, { path, tolerance: 0.001 }).map(({ beat }) => beat);
}

test('keeps only the corner and the end of two straight segments', () => {
  const samples = sampleBeats(10, (beat) => ({ x: Math.abs(beat - 3) }));

  expect(listKeptBeats(samples, 'translation')).toEqual([3, 10]);
});

test('splits a constant rotation before each half turn', () => {
  const samples = sampleBeats(12, (beat) => createRotationAboutX(30 * beat));

  expect(listKeptBeats(samples, 'rotation')).toEqual([5, 10, 12]);
});

test('keeps the middle of an arc that Viro would interpolate linearly', () => {
  const samples = sampleBeats(2, (beat) => createRotationAboutX(15 * beat));

  expect(listKeptBeats(samples, 'rotation')).toEqual([1, 2]);
});
