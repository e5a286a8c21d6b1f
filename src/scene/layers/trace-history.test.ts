import { computePose } from '@/domain/simulation';
import { simulatePattern } from '@test/motion/samples';

import { TraceHistory } from './trace-history';

const TRACE_BEATS = 2;
const simulation = simulatePattern('531');

function playBeats(beats, history = new TraceHistory(3, TRACE_BEATS), source = simulation) {
  for (const beat of beats) history.advanceTo(source, beat, computePose(source, beat));
  return history;
}

function readRows({ points }) {
  return Array.from(points);
}

function readPoint({ points, objectCount }, objectIndex, row) {
  const offset = 3 * (row * objectCount + objectIndex);
  return Array.from(points.subarray(offset, offset + 3));
}

function matchApproximately(values) {
  return values.map((value) => expect.closeTo(value, 5));
}

function matchObjectPosition(objectIndex, beat) {
  const { x, y, z } = computePose(simulation, beat).objects[objectIndex].position;
  return matchApproximately([x, y, z]);
}

test('a trace ends at its object, between two samples too', () => {
  const history = playBeats([3.007]);

  expect(readPoint(history, 1, history.sampleCount)).toEqual(matchObjectPosition(1, 3.007));
});

test('a trace starts where its object was traceBeats earlier', () => {
  expect(readPoint(playBeats([3]), 2, 1)).toEqual(matchObjectPosition(2, 3 - TRACE_BEATS));
});

test.each([
  ['playing', [0, 0.05, 0.051, 0.4]],
  ['scrubbing backwards past beat 0', [1, 0.7, -0.3]],
  ['jumping further than the trace', [0, 500.2]],
])('%s gives the rows of a new history', (_, beats) => {
  const expectedRows = readRows(playBeats(beats.slice(-1)));

  expect(readRows(playBeats(beats))).toEqual(matchApproximately(expectedRows));
});

test('a new simulation replaces every sample', () => {
  const history = playBeats([1], undefined, simulatePattern('441'));

  expect(readRows(playBeats([1], history))).toEqual(readRows(playBeats([1])));
});
