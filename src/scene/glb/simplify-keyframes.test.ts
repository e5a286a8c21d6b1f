import { simplifyKeyframes } from './simplify-keyframes';

function sampleBeats(endBeat, readValue) {
  return Array.from({ length: endBeat + 1 }, (_, beat) => ({ beat, value: readValue(beat) }));
}

function createRotationAboutX(degrees) {
  const halfAngle = (degrees * Math.PI) / 360;
  return [Math.sin(halfAngle), 0, 0, Math.cos(halfAngle)];
}

function listKeptBeats(samples) {
  return simplifyKeyframes(samples, 0.001).map(({ beat }) => beat);
}

test('keeps only the corner and the end of two straight segments', () => {
  expect(listKeptBeats(sampleBeats(10, (beat) => [Math.abs(beat - 3), 0, 0]))).toEqual([3, 10]);
});

test('splits a steady spin before each half turn', () => {
  expect(listKeptBeats(sampleBeats(12, (beat) => createRotationAboutX(30 * beat)))).toEqual([
    5, 10, 12,
  ]);
});

test('keeps the middle of an arc that Viro would interpolate linearly', () => {
  expect(listKeptBeats(sampleBeats(2, (beat) => createRotationAboutX(15 * beat)))).toEqual([1, 2]);
});
